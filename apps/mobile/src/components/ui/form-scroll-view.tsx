import { useRef, type ReactNode, type RefObject } from 'react';
import { Platform, ScrollView, TextInput, type LayoutChangeEvent, type View } from 'react-native';

/** Leaves space for the field's error message. */
const INPUT_BOTTOM_MARGIN = 32;

interface FormScrollViewProps {
  contentClassName: string;
  children: ReactNode;
}

/** Keeps the focused input visible when the keyboard shrinks the view. Android does so natively. */
export function FormScrollView({ contentClassName, children }: FormScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent) {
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
      className="flex-1"
      contentContainerClassName={contentClassName}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={scrollToFocusedInput}
    >
      {children}
    </ScrollView>
  );
}
