import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces Android's back action with `onBack` while `isEnabled` is true and the screen is focused. */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [isEnabled, onBack]),
  );
}
