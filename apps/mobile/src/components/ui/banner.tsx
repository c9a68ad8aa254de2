import { cx } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { colors } from '@/theme/tokens';

import { Button } from './button';
import { Text } from './text';
import { TINT_CLASSES, type TintTone } from './tint';
import { useAnnouncement } from './use-announcement';

export const TONE_ICONS: Record<TintTone, LucideIcon> = {
  secondary: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

export interface BannerProps {
  title?: string;
  message: string;
  tone?: TintTone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  className?: string;
}

/** An inline notice, announced to screen readers when it appears. */
export function Banner({ title, message, tone = 'accent', icon, action, className }: BannerProps) {
  const Icon = icon ?? TONE_ICONS[tone];
  useAnnouncement(title ? `${title}. ${message}` : message);
  return (
    <View
      role="alert"
      className={cx('flex-row gap-2.5 rounded-md p-3', TINT_CLASSES[tone], className)}
    >
      <View className="pt-px">
        <Icon size={18} color={colors[tone]} />
      </View>
      <View className="flex-1">
        {title && <Text variant="label">{title}</Text>}
        <Text variant="callout" tone={title ? 'secondary' : 'primary'}>
          {message}
        </Text>
        {action && (
          <Button
            variant="link"
            size="compact"
            className="-mb-2.5 -ml-3.5 -mt-1 self-start"
            {...action}
          />
        )}
      </View>
    </View>
  );
}
