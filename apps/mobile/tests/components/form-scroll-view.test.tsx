import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, ScrollView, TextInput } from 'react-native';

import { FormScrollView } from '@/components/ui/form-scroll-view';

/** Resizes the view around a focused input that spans 300 to 350 px, and returns the scroll calls. */
function resizeViewport(height) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, 300, 280, 50),
  });
  render(<FormScrollView contentClassName="" />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  // React Native's ScrollView mock does not attach this ref.
  scrollView.props.innerViewRef.current = {};
  scrollView.instance.scrollTo.mockClear();
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height } } });
  return scrollView.instance.scrollTo.mock.calls;
}

test('an input behind the keyboard is scrolled into view where the system does not do it', () => {
  expect(resizeViewport(200)).toEqual(Platform.select({ ios: [[{ y: 182 }]], android: [] }));
});

test('a visible input causes no scrolling', () => {
  expect(resizeViewport(500)).toEqual([]);
});
