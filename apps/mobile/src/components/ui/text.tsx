import { cva, type VariantProps } from 'class-variance-authority';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_FONT_SCALE } from '@/theme/tokens';

const textVariants = cva('', {
  variants: {
    variant: {
      heading: 'text-heading font-bold tracking-[-0.5px]',
      title: 'text-title font-bold tracking-[-0.3px]',
      headline: 'text-body font-semibold',
      body: 'text-body',
      label: 'text-callout font-semibold',
      callout: 'text-callout',
      caption: 'text-caption',
      micro: 'text-micro font-semibold',
    },
    tone: {
      primary: 'text-primary',
      secondary: 'text-secondary',
      accent: 'text-accent',
      'on-accent': 'text-on-accent',
      danger: 'text-danger',
      success: 'text-success',
      warning: 'text-warning',
      black: 'text-black',
    },
  },
  defaultVariants: { variant: 'body', tone: 'primary' },
});

export type Tone = NonNullable<VariantProps<typeof textVariants>['tone']>;

type TextProps = NativeTextProps & VariantProps<typeof textVariants>;

/** `variant` sets size and weight and `tone` sets color; `className` is for layout only. */
export function Text({ variant, tone, className, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={textVariants({ variant, tone, className })}
      {...props}
    />
  );
}
