import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { ACCEPTED_CONSENT } from '@/lib/consent';
import { canCreateProject } from '@/lib/entitlement';
import type { Point } from '@/lib/frame-geometry';
import { useIsOnline, useServices, useStores } from '@/stores/context';

export type MaskPreviewStatus =
  'no_tap' | 'no_consent' | 'no_allowance' | 'offline' | 'loading' | 'ready' | 'empty' | 'failed';

/** Fetches the tap's candidates into the draft. The frame is sent only with consent and allowance. */
export function useMaskPreview(): MaskPreviewStatus {
  const { api, media } = useServices();
  const { account, draft } = useStores();
  const { frame, tap, hasConsent, candidates, setCandidates } = useStore(draft);
  const hasAllowance = useStore(account, (state) => canCreateProject(state.account?.entitlement));
  const isOnline = useIsOnline();
  const [failedTap, setFailedTap] = useState<Point | null>(null);

  const shouldFetch = hasConsent && hasAllowance && isOnline && !candidates;
  useEffect(() => {
    if (!shouldFetch || !frame || !tap) return;
    const controller = new AbortController();
    const { signal } = controller;
    const target = { targetX: tap.x, targetY: tap.y, consent: ACCEPTED_CONSENT };
    media.files
      .readBase64(frame.path)
      .then((imageBase64) => api.previewMask({ imageBase64, ...target }, signal))
      .then(
        (preview) => draft.getState().tap === tap && setCandidates(preview.candidates),
        () => !signal.aborted && setFailedTap(tap),
      );
    return () => controller.abort();
  }, [api, media, draft, shouldFetch, frame, tap, setCandidates]);

  if (!tap) return 'no_tap';
  if (candidates) return candidates.length > 0 ? 'ready' : 'empty';
  if (!hasConsent) return 'no_consent';
  if (!hasAllowance) return 'no_allowance';
  if (!isOnline) return 'offline';
  return failedTap === tap ? 'failed' : 'loading';
}
