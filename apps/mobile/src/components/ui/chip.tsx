import { cx } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { colors } from '@/theme/tokens';

import { Text } from './text';
import { TINT_CLASSES, type TintTone } from './tint';

export interface ChipProps {
  label: string;
  tone?: TintTone;
  icon?: LucideIcon;
  className?: string;
}

/** A non-interactive status label. */
export function Chip({ label, tone = 'secondary', icon: Icon, className }: ChipProps) {
  return (
    <View
      className={cx(
        'flex-row items-center gap-1 rounded-full px-2.5 py-1',
        TINT_CLASSES[tone],
        className,
      )}
    >
      {Icon && <Icon size={12} strokeWidth={2.5} color={colors[tone]} />}
      <Text variant="micro" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
