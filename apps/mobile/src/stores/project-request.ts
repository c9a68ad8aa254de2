import type { ProjectRequest } from '@whozit/api-client';
import { clamp } from 'react-native-reanimated';

import { ACCEPTED_CONSENT } from '@/lib/consent';
import { normalizeQuestion } from '@/lib/question';
import type { TimeRange } from '@/lib/trim-range';

import { getChosenOutline, type CompleteDraft } from './draft-store';

export interface UploadFile {
  sizeBytes: number;
  durationSeconds: number;
  /** The source time that is time 0 of this file. */
  offsetSeconds: number;
  /** The selection, in this file's time. */
  range: TimeRange;
}

export function buildProjectRequest(
  id: string,
  draft: CompleteDraft,
  file: UploadFile,
): ProjectRequest {
  const { frame, tap, options } = draft;
  const { start, end } = file.range;
  const isGame = options.mode === 'game';
  return {
    id,
    sourceSizeBytes: file.sizeBytes,
    sourceDurationSec: file.durationSeconds,
    trimStartSec: start,
    trimEndSec: end,
    // The frame on screen at the selection's start can begin before it.
    targetFrameSec: clamp(frame.timeSeconds - file.offsetSeconds, start, end),
    targetX: tap.x,
    targetY: tap.y,
    targetOutline: getChosenOutline(draft) ?? null,
    mode: options.mode,
    question: isGame ? normalizeQuestion(options.question) : null,
    countdownSec: isGame ? options.countdownSeconds : null,
    muteUntilReveal: isGame && options.muteUntilReveal,
    shape: options.shape,
    maskColor: options.maskColor,
    consent: ACCEPTED_CONSENT,
  };
}
