import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/stores/context';

import { STACK_OPTIONS } from './stack-options';
import { useEntryRoute } from './use-entry-route';

const GATE_OPTIONS = { animation: 'fade' } as const;

/** Exactly one guard is open at a time; the router redirects to it when the state changes. */
export function RootNavigator() {
  const isRestored = useStore(useStores().session, (state) => state.isRestored);
  const entryRoute = useEntryRoute();

  useEffect(() => {
    if (isRestored) SplashScreen.hide();
  }, [isRestored]);

  if (!isRestored) return null;
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Protected guard={entryRoute === '/'}>
        <Stack.Screen name="(signed-in)" options={GATE_OPTIONS} />
      </Stack.Protected>
      <Stack.Protected guard={entryRoute === '/welcome'}>
        <Stack.Screen name="welcome" options={GATE_OPTIONS} />
      </Stack.Protected>
      <Stack.Protected guard={entryRoute === '/sign-in'}>
        <Stack.Screen name="sign-in" options={GATE_OPTIONS} />
      </Stack.Protected>
      <Stack.Protected guard={entryRoute === '/age-restricted'}>
        <Stack.Screen name="age-restricted" options={GATE_OPTIONS} />
      </Stack.Protected>
    </Stack>
  );
}
