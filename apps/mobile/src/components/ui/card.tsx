import { cx } from 'class-variance-authority';
import { Pressable, View, type PressableProps, type ViewProps } from 'react-native';

/** An outlined surface without padding. */
export function Card({ className, ...props }: ViewProps) {
  return (
    <View
      className={cx('overflow-hidden rounded-lg border border-outline bg-card', className)}
      {...props}
    />
  );
}

/** One option of a radio group. */
export function RadioCard({
  selected,
  className,
  ...props
}: PressableProps & { selected: boolean }) {
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      className={cx(
        'rounded-md border-[1.5px] active:opacity-70',
        selected ? 'border-accent bg-accent/10' : 'border-outline bg-card',
        className,
      )}
      {...props}
    />
  );
}
