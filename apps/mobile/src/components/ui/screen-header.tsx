import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { navigateBack } from '@/navigation/navigate-back';

import { IconButton } from './icon-button';
import { Text } from './text';

interface ScreenHeaderProps {
  title?: string;
  onBack?: () => void;
  backIcon?: LucideIcon;
  backLabel?: string;
  /** A control at the trailing edge, 44 px wide. */
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack = navigateBack,
  backIcon = ChevronLeft,
  backLabel = 'Back',
  trailing,
}: ScreenHeaderProps) {
  return (
    <View className="min-h-[52px] flex-row items-center px-2">
      <IconButton icon={backIcon} iconSize={26} label={backLabel} onPress={onBack} />
      <View className="flex-1">
        {title && (
          <Text role="heading" variant="headline" numberOfLines={1} className="text-center">
            {title}
          </Text>
        )}
      </View>
      <View className="min-w-11 items-end">{trailing}</View>
    </View>
  );
}
