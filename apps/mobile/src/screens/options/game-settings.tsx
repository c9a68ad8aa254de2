import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Timer from 'lucide-react-native/icons/timer';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';
import { Pressable, Switch, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconWell } from '@/components/ui/icon-well';
import { Text } from '@/components/ui/text';
import { colors } from '@/theme/tokens';

import { CountdownSheet } from './countdown-sheet';
import type { OptionProps } from './option-props';

export function GameSettings({ options, onChange }: OptionProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <Card>
      <Pressable
        role="button"
        aria-label={`Countdown, ${options.countdownSeconds} seconds`}
        className="flex-row items-center gap-3 p-3 active:bg-raised"
        onPress={() => setIsSheetVisible(true)}
      >
        <IconWell icon={Timer} />
        <Text variant="label" className="flex-1">
          Countdown
        </Text>
        <Text variant="callout" tone="secondary">
          {options.countdownSeconds} seconds
        </Text>
        <ChevronRight size={18} color={colors.secondary} />
      </Pressable>
      <View className="flex-row items-center gap-3 border-t border-outline p-3">
        <IconWell icon={VolumeX} />
        <View className="flex-1">
          <Text variant="label">Mute until the reveal</Text>
          <Text variant="caption" tone="secondary">
            A voice can give it away
          </Text>
        </View>
        <Switch
          aria-label="Mute until the reveal"
          value={options.muteUntilReveal}
          trackColor={{ false: colors.outline, true: colors.accent }}
          thumbColor={colors.white}
          ios_backgroundColor={colors.outline}
          onValueChange={(muteUntilReveal) => onChange({ muteUntilReveal })}
        />
      </View>
      <CountdownSheet
        visible={isSheetVisible}
        options={options}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </Card>
  );
}
