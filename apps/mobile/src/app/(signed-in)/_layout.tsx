import { Stack } from 'expo-router';

import { STACK_OPTIONS } from '@/navigation/stack-options';

// A screen opened by a link still has Home beneath it.
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
      {/* The swipe back on iOS would compete with handles and scrubbers. */}
      <Stack.Screen name="create/trim" options={{ gestureEnabled: false }} />
      <Stack.Screen name="create/target" options={{ gestureEnabled: false }} />
      <Stack.Screen name="projects/[id]" options={{ fullScreenGestureEnabled: false }} />
    </Stack>
  );
}
