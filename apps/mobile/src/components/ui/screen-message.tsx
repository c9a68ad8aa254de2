import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconWell } from './icon-well';
import { Text } from './text';
import type { TintTone } from './tint';

interface ScreenMessageProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  tone?: TintTone;
  illustration?: ReactNode;
  /** Actions, shown below the message. */
  children?: ReactNode;
}

/** The empty or error state of a screen, centered in the available space. */
export function ScreenMessage({
  title,
  message,
  icon,
  tone,
  illustration,
  children,
}: ScreenMessageProps) {
  return (
    <View className="grow items-center justify-center gap-5 py-6">
      {illustration}
      {icon && <IconWell icon={icon} tone={tone} size="large" />}
      <View className="max-w-[300px] gap-1.5">
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text variant="callout" tone="secondary" className="text-center">
          {message}
        </Text>
      </View>
      {children && <View className="min-w-[200px] items-stretch gap-2">{children}</View>}
    </View>
  );
}
