import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/navigation/use-android-back';
import { colors, radii, SCREEN_MARGIN } from '@/theme/tokens';

import { IconButton } from './icon-button';
import { Text } from './text';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function renderBackdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.7} />;
}

/** A bottom sheet that is as tall as its content and scrolls beyond the screen's height. */
export function Sheet({ visible, title, onClose, children }: SheetProps) {
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    // dismiss() on a modal that is not presented blocks its next present().
    if (visible === isPresentedRef.current) return;
    isPresentedRef.current = visible;
    if (visible) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else {
      modalRef.current?.dismiss();
    }
  }, [visible]);
  useAndroidBack(visible, onClose);

  function handleDismiss() {
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      topInset={insets.top + SCREEN_MARGIN}
      backdropComponent={renderBackdrop}
      backgroundStyle={{ backgroundColor: colors.card, borderRadius: radii.lg }}
      handleIndicatorStyle={{ backgroundColor: colors.outline, width: 40 }}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <View
          aria-modal
          className="gap-4 px-screen"
          style={{ paddingBottom: insets.bottom + SCREEN_MARGIN }}
        >
          <View className="flex-row items-center gap-2">
            <Text role="heading" variant="title" className="flex-1">
              {title}
            </Text>
            <IconButton
              icon={X}
              label="Close"
              tone="secondary"
              className="-mr-2.5"
              onPress={onClose}
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
