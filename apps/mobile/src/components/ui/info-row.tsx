import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { IconWell } from './icon-well';
import { Text } from './text';

export interface InfoRowProps {
  icon: LucideIcon;
  title: string;
  description: string;
}

/** One item of an explanatory list, such as a tip, a rule or a benefit. */
export function InfoRow({ icon, title, description }: InfoRowProps) {
  return (
    <View accessible className="flex-row gap-3">
      <IconWell icon={icon} />
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text variant="caption" tone="secondary">
          {description}
        </Text>
      </View>
    </View>
  );
}
