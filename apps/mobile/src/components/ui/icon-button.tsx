import { cva, type VariantProps } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';

import { colors, type ColorName } from '@/theme/tokens';

const iconButtonVariants = cva(
  'size-11 items-center justify-center rounded-full active:opacity-60',
  {
    variants: {
      variant: { plain: '', raised: 'bg-raised' },
      disabled: { true: 'opacity-40' },
    },
  },
);

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: VariantProps<typeof iconButtonVariants>['variant'];
  tone?: ColorName;
  iconSize?: number;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant,
  tone = 'primary',
  iconSize = 22,
  disabled,
  className,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={iconButtonVariants({ variant, disabled, className })}
    >
      <Icon size={iconSize} color={colors[tone]} />
    </Pressable>
  );
}
