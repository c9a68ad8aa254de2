import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/stores/context';

import { STACK_OPTIONS } from './stack-options';

const GATE_OPTIONS = { animation: 'fade' } as const;

/** Exactly one guard is open at a time; the router redirects to it when the state changes. */
export function RootNavigator() {
  const { session, ageGate } = useStores();
  const isRestored = useStore(session, (state) => state.isRestored);
  const isSignedIn = useStore(session, (state) => state.userId !== null);
  const ageAnswer = useStore(ageGate, (state) => state.answer);

  useEffect(() => {
    if (isRestored) SplashScreen.hide();
  }, [isRestored]);

  if (!isRestored) return null;
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(signed-in)" options={GATE_OPTIONS} />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn && ageAnswer === 'unanswered'}>
        <Stack.Screen name="welcome" options={GATE_OPTIONS} />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn && ageAnswer === 'confirmed'}>
        <Stack.Screen name="sign-in" options={GATE_OPTIONS} />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn && ageAnswer === 'declined'}>
        <Stack.Screen name="age-restricted" options={GATE_OPTIONS} />
      </Stack.Protected>
    </Stack>
  );
}
