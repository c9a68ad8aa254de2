import { cx } from 'class-variance-authority';
import { TextInput, View } from 'react-native';

import { Text } from '@/components/ui/text';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** Six boxes under one invisible input, so that paste and autofill behave as in any field. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps) {
  function getBorderClass(index: number): string {
    if (hasError) return 'border-danger';
    return index === code.length ? 'border-accent' : 'border-outline';
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={cx(
              'h-14 flex-1 items-center justify-center rounded-sm border-[1.5px] bg-card',
              getBorderClass(index),
            )}
          >
            <Text variant="heading" maxFontSizeMultiplier={1.3}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      {/* iOS delivers no touches to a view with an opacity below 0.01. No maxLength: it would cut a pasted "123 456". */}
      <TextInput
        aria-label="6-digit code"
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance="dark"
        value={code}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        className="absolute inset-0 text-transparent opacity-[0.02]"
      />
    </View>
  );
}
