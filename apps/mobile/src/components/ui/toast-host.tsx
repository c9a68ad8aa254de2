import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useStores } from '@/stores/context';
import { colors } from '@/theme/tokens';

import { TONE_ICONS } from './banner';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

const TOAST_DURATION_MS = 4000;

/** Displays the toast store's current message above every screen. */
export function ToastHost() {
  const { toast, hideToast } = useStore(useStores().toast);
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  const Icon = toast && TONE_ICONS[toast.tone];
  return (
    <View
      className="absolute inset-x-screen items-center"
      style={{ top: insets.top + 8, pointerEvents: 'none' }}
    >
      {toast && Icon && (
        <Animated.View
          key={toast.message}
          entering={FadeInUp}
          exiting={FadeOutUp}
          style={{ maxWidth: '100%' }}
        >
          <View
            role="status"
            className="flex-row items-center gap-2.5 rounded-md border border-outline bg-raised px-4 py-3"
          >
            <Icon size={18} color={colors[toast.tone]} />
            <Text variant="label" className="shrink">
              {toast.message}
            </Text>
          </View>
        </Animated.View>
      )}
    </View>
  );
}
