import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from '@/components/ui/toast-host';
import { RootNavigator } from '@/navigation/root-navigator';
import { startAppLifecycle } from '@/stores/app-lifecycle';
import { useServices, useStores } from '@/stores/context';
import { colors } from '@/theme/tokens';

export { CrashScreen as ErrorBoundary } from '@/screens/crash/crash-screen';

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } };

void SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const services = useServices();
  const stores = useStores();
  useEffect(() => startAppLifecycle(services, stores), [services, stores]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
      <ThemeProvider value={NAVIGATION_THEME}>
        <BottomSheetModalProvider>
          <RootNavigator />
        </BottomSheetModalProvider>
      </ThemeProvider>
      <ToastHost />
      <StatusBar style="light" />
    </GestureHandlerRootView>
  );
}
