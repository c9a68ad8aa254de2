import type { ViewProps } from 'react-native';

interface AdjustableOptions {
  label: string;
  valueText: string;
  step: number;
  onAdjust: (delta: number) => void;
}

/** Lets a screen reader's swipe up and swipe down operate a control that others drag. */
export function getAdjustableProps(options: AdjustableOptions): ViewProps {
  const { label, valueText, step, onAdjust } = options;
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onAdjust(nativeEvent.actionName === 'increment' ? step : -step),
  };
}
