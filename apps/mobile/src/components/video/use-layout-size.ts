import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/lib/frame-geometry';

/** Returns a view's size, which is zero before its first layout, and its `onLayout` handler. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setSize({ width: layout.width, height: layout.height });
  }
  return [size, handleLayout];
}
