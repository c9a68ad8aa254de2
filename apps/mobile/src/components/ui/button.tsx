import { cva } from 'class-variance-authority';
import type { ComponentType } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { colors } from '@/theme/tokens';

import { Text, type Tone } from './text';

const buttonVariants = cva('flex-row items-center justify-center gap-2 active:opacity-70', {
  variants: {
    variant: {
      accent: 'bg-accent',
      secondary: 'border border-outline bg-raised',
      white: 'bg-white',
      ghost: '',
      link: '',
      danger: 'bg-danger',
      dangerGhost: '',
      disabled: 'bg-raised',
    },
    size: {
      regular: 'min-h-[52px] rounded-md px-4 py-2',
      compact: 'min-h-11 rounded-sm px-3.5 py-1.5',
    },
    isDimmed: { true: 'opacity-50' },
  },
});

const LABEL_TONES = {
  accent: 'on-accent',
  secondary: 'primary',
  white: 'black',
  ghost: 'secondary',
  link: 'accent',
  danger: 'on-accent',
  dangerGhost: 'danger',
  disabled: 'secondary',
} satisfies Record<string, Tone>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof LABEL_TONES, 'disabled'>;
  size?: 'regular' | 'compact';
  icon?: ComponentType<{ size: number; color: string }>;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  accessibilityHint?: string;
  className?: string;
}

export function Button({
  label,
  variant = 'accent',
  size = 'regular',
  icon: Icon,
  disabled = false,
  busy = false,
  className,
  ...props
}: ButtonProps) {
  const isDimmed = disabled && !busy;
  const isFilled = variant === 'accent' || variant === 'danger';
  const appearance = isDimmed && isFilled ? 'disabled' : variant;
  const tone = LABEL_TONES[appearance];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={buttonVariants({ variant: appearance, size, isDimmed, className })}
      {...props}
    >
      {busy && <ActivityIndicator size="small" color={colors[tone]} />}
      {!busy && Icon && <Icon size={size === 'regular' ? 20 : 16} color={colors[tone]} />}
      <Text
        variant={size === 'regular' ? 'headline' : 'label'}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
