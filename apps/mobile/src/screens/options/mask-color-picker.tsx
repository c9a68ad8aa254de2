import { cx } from 'class-variance-authority';
import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { colors, maskColors } from '@/theme/tokens';

import type { OptionProps } from './option-props';

const SWATCHES = [
  { maskColor: 'sky', label: 'Sky blue' },
  { maskColor: 'pink', label: 'Pink' },
  { maskColor: 'yellow', label: 'Yellow' },
  { maskColor: 'green', label: 'Green' },
  { maskColor: 'black', label: 'Black' },
] as const;

export function MaskColorPicker({ options, onChange }: OptionProps) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-1">
      <Text variant="label">Mask color</Text>
      <View role="radiogroup" aria-label="Mask color" className="flex-row gap-1">
        {SWATCHES.map(({ maskColor, label }) => {
          const isSelected = maskColor === options.maskColor;
          const isDark = maskColor === 'black';
          return (
            <Pressable
              key={maskColor}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              className={cx(
                'size-11 rounded-full border-2 p-[3px] active:opacity-70',
                isSelected ? 'border-primary' : 'border-transparent',
              )}
              onPress={() => onChange({ maskColor })}
            >
              <View
                className={cx(
                  'flex-1 items-center justify-center rounded-full',
                  isDark && 'border border-secondary/60',
                )}
                style={{ backgroundColor: maskColors[maskColor] }}
              >
                {isSelected && (
                  <Check
                    size={18}
                    strokeWidth={3}
                    color={colors[isDark ? 'primary' : 'on-accent']}
                  />
                )}
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
