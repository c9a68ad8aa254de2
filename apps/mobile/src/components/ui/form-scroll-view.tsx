import { cx } from 'class-variance-authority';
import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { Platform, ScrollView, TextInput, type LayoutChangeEvent, type View } from 'react-native';

/** Leaves space for the field's error message. */
const INPUT_BOTTOM_MARGIN = 32;

interface FormScrollViewProps {
  contentClassName: string;
  /** Draws a line at the bottom edge while the content overflows. */
  hasDivider?: boolean;
  children: ReactNode;
}

/** Keeps the focused input visible when the keyboard shrinks the view. Android does so natively. */
export function FormScrollView({ contentClassName, hasDivider, children }: FormScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isDividerVisible = hasDivider && contentHeight > viewportHeight;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setViewportHeight(layout.height);
    if (Platform.OS !== 'ios' || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, y, _width, height) => {
        const offset = y + height + INPUT_BOTTOM_MARGIN - layout.height;
        if (offset > 0) scrollViewRef.current?.scrollTo({ y: offset });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      innerViewRef={contentRef as RefObject<View>}
      className={cx('flex-1 border-b', isDividerVisible ? 'border-raised' : 'border-transparent')}
      contentContainerClassName={contentClassName}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={handleLayout}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
    >
      {children}
    </ScrollView>
  );
}
