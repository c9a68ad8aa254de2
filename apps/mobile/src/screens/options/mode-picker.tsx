import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { View } from 'react-native';

import { RadioCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { MODE_LABELS } from '@/lib/project-labels';
import { colors } from '@/theme/tokens';

import type { OptionProps } from './option-props';

const MODES = [
  { mode: 'masked', icon: EyeOff, description: 'Hidden in every frame' },
  { mode: 'game', icon: MessageCircleQuestionMark, description: 'Ask, count down, reveal' },
] as const;

export function ModePicker({ options, onChange }: OptionProps) {
  return (
    <View role="radiogroup" aria-label="Mode" className="flex-row gap-2.5">
      {MODES.map(({ mode, icon: Icon, description }) => (
        <RadioCard
          key={mode}
          aria-label={MODE_LABELS[mode]}
          accessibilityHint={description}
          selected={mode === options.mode}
          className="flex-1 gap-1.5 px-2.5 py-3"
          onPress={() => onChange({ mode })}
        >
          <Icon size={22} color={mode === options.mode ? colors.accent : colors.secondary} />
          <View>
            <Text variant="label">{MODE_LABELS[mode]}</Text>
            <Text variant="caption" tone="secondary">
              {description}
            </Text>
          </View>
        </RadioCard>
      ))}
    </View>
  );
}
