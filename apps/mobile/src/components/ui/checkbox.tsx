import { cx } from 'class-variance-authority';
import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';

import { colors } from '@/theme/tokens';

import { Text } from './text';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
  className?: string;
}

export function Checkbox({ label, checked, onChange, disabled, className }: CheckboxProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      className={cx(
        'min-h-11 flex-row items-center gap-3 active:opacity-70',
        disabled && 'opacity-50',
        className,
      )}
    >
      <View
        className={cx(
          'size-6 items-center justify-center rounded-xs border-2',
          checked ? 'border-accent bg-accent' : 'border-secondary',
        )}
      >
        {checked && <Check size={16} strokeWidth={3.5} color={colors['on-accent']} />}
      </View>
      <Text variant="callout" className="flex-1">
        {label}
      </Text>
    </Pressable>
  );
}
