import { cx } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { colors } from '@/theme/tokens';

import { TINT_CLASSES, type TintTone } from './tint';

interface IconWellProps {
  icon: LucideIcon;
  tone?: TintTone;
  size?: 'small' | 'large';
}

export function IconWell({ icon: Icon, tone = 'accent', size = 'small' }: IconWellProps) {
  const isLarge = size === 'large';
  return (
    <View
      aria-hidden
      className={cx(
        'items-center justify-center',
        isLarge ? 'size-16 rounded-lg' : 'size-9 rounded-sm',
        TINT_CLASSES[tone],
      )}
    >
      <Icon size={isLarge ? 30 : 18} color={colors[tone]} />
    </View>
  );
}
