import { cx } from 'class-variance-authority';
import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { colors, MAX_FONT_SCALE, typeScale } from '@/theme/tokens';

import { FieldError } from './field-error';
import { Text } from './text';

interface TextFieldProps extends Omit<TextInputProps, 'className' | 'style'> {
  label: string;
  error?: string;
  /** Short text opposite the label, such as a character count. */
  counter?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, counter, onFocus, onBlur, ...props }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-accent' : 'border-outline';
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {counter && (
          <Text variant="caption" tone="secondary">
            {counter}
          </Text>
        )}
      </View>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={`${colors.secondary}c0`}
        selectionColor={colors.accent}
        className={cx(
          'min-h-[52px] rounded-md border-[1.5px] bg-card px-4 py-3 text-primary',
          error ? 'border-danger' : validBorderClass,
        )}
        // A line height, which the text-body class would add, misaligns single-line inputs on iOS.
        style={{ fontSize: typeScale.body.size }}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {error && <FieldError message={error} />}
    </View>
  );
}
