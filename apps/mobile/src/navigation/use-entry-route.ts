import { useStore } from 'zustand';

import { useStores } from '@/stores/context';

const SIGNED_OUT_ROUTES = {
  unanswered: '/welcome',
  confirmed: '/sign-in',
  declined: '/age-restricted',
} as const;

/** The first screen that the session and the age answer allow. */
export function useEntryRoute() {
  const { session, ageGate } = useStores();
  const isSignedIn = useStore(session, (state) => state.userId !== null);
  const ageAnswer = useStore(ageGate, (state) => state.answer);
  return isSignedIn ? '/' : SIGNED_OUT_ROUTES[ageAnswer];
}
