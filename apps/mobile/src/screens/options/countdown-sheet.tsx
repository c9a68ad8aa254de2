import { View } from 'react-native';
import { CountdownCircleTimer } from 'react-native-countdown-circle-timer';
import { useReducedMotion } from 'react-native-reanimated';

import { Button } from '@/components/ui/button';
import { RadioCard } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { COUNTDOWN_CHOICES } from '@/lib/project-options';
import { colors } from '@/theme/tokens';

import type { OptionProps } from './option-props';

const CHOICE_LABELS = { 3: 'Snappy', 5: 'Classic', 10: 'Suspense' };

interface CountdownSheetProps extends OptionProps {
  visible: boolean;
  onClose: () => void;
}

export function CountdownSheet({ visible, options, onChange, onClose }: CountdownSheetProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Sheet visible={visible} title="Countdown" onClose={onClose}>
      <View aria-hidden className="items-center gap-3">
        <CountdownCircleTimer
          key={options.countdownSeconds}
          isPlaying={!isMotionReduced}
          duration={options.countdownSeconds}
          size={128}
          strokeWidth={10}
          colors={colors.accent}
          trailColor={colors.outline}
          onComplete={() => ({ shouldRepeat: true })}
        >
          {({ remainingTime }) => (
            <Text
              variant="heading"
              allowFontScaling={false}
              style={{ fontSize: 48, lineHeight: 56 }}
            >
              {Math.max(remainingTime, 1)}
            </Text>
          )}
        </CountdownCircleTimer>
        <Text variant="label" tone="secondary">
          Lock in your guess
        </Text>
      </View>
      <View role="radiogroup" aria-label="Countdown length" className="flex-row gap-2.5">
        {COUNTDOWN_CHOICES.map((countdownSeconds) => (
          <RadioCard
            key={countdownSeconds}
            aria-label={`${countdownSeconds} seconds`}
            selected={countdownSeconds === options.countdownSeconds}
            className="flex-1 items-center py-2.5"
            onPress={() => onChange({ countdownSeconds })}
          >
            <Text variant="title">{countdownSeconds} s</Text>
            <Text variant="caption" tone="secondary">
              {CHOICE_LABELS[countdownSeconds]}
            </Text>
          </RadioCard>
        ))}
      </View>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
