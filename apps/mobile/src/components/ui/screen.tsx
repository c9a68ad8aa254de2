import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from './form-scroll-view';

interface ScreenProps {
  header?: ReactNode;
  /** Actions that stay fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls itself or must not scroll. */
  scrollable?: boolean;
  /** False for content that reaches the screen's edges. */
  padded?: boolean;
  /** True inside the tab navigator, whose bar covers the bottom inset. */
  hasTabBar?: boolean;
  contentClassName?: string;
  children: ReactNode;
}

/** The scaffold of every screen: safe areas, side margins and keyboard avoidance. */
export function Screen({
  header,
  footer,
  scrollable = true,
  padded = true,
  hasTabBar = false,
  contentClassName,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const contentClasses = cx(padded && 'px-screen pb-4 pt-2', contentClassName);
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {header}
        {scrollable ? (
          <FormScrollView
            hasDivider={Boolean(footer)}
            contentClassName={cx('grow', contentClasses)}
          >
            {children}
          </FormScrollView>
        ) : (
          <View className={cx('flex-1', contentClasses)}>{children}</View>
        )}
        {footer && <View className="gap-2 px-screen pb-3 pt-2">{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}
