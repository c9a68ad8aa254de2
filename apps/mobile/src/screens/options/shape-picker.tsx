import { cx } from 'class-variance-authority';
import { View } from 'react-native';

import { RadioCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { SHAPE_LABELS } from '@/lib/project-labels';

import type { OptionProps } from './option-props';

const SHAPES = [
  { shape: 'tall', glyph: { width: 14, height: 25 } },
  { shape: 'square', glyph: { width: 21, height: 21 } },
  { shape: 'wide', glyph: { width: 30, height: 17 } },
] as const;

export function ShapePicker({ options, onChange }: OptionProps) {
  return (
    <View className="gap-2">
      <Text variant="label">Shape</Text>
      <View role="radiogroup" aria-label="Shape" className="flex-row gap-2.5">
        {SHAPES.map(({ shape, glyph }) => {
          const { name, ratio } = SHAPE_LABELS[shape];
          const isSelected = shape === options.shape;
          return (
            <RadioCard
              key={shape}
              aria-label={`${name} ${ratio}`}
              selected={isSelected}
              className="flex-1 items-center gap-1 py-2.5"
              onPress={() => onChange({ shape })}
            >
              <View className="h-7 justify-center">
                <View
                  className={cx(
                    'rounded-[4px] border-2',
                    isSelected ? 'border-accent bg-accent/25' : 'border-secondary',
                  )}
                  style={glyph}
                />
              </View>
              <Text variant="label" className="text-center">
                {name}{' '}
                <Text variant="caption" tone="secondary" className="font-normal">
                  {ratio}
                </Text>
              </Text>
            </RadioCard>
          );
        })}
      </View>
    </View>
  );
}
