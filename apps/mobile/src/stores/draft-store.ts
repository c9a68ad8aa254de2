import type { MaskCandidate } from '@whozit/api-client';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import type { Point } from '@/lib/frame-geometry';
import type { Polygons } from '@/lib/outline';
import { DEFAULT_OPTIONS, getDefaultShape, type ProjectOptions } from '@/lib/project-options';
import type { SourceRefusal } from '@/lib/source-limits';
import { createInitialRange, getTargetRange, type TimeRange } from '@/lib/trim-range';
import { getDraftsDirectory } from '@/services/media/private-files';
import {
  exportSourceFrame,
  importSourceVideo,
  type SourceFrame,
  type SourceVideo,
} from '@/services/media/source-video';
import type { Services } from '@/services/services';

import { requireUserId, type SessionStore } from './session-store';

export type PickOutcome = 'picked' | 'cancelled' | 'denied' | SourceRefusal;

interface Draft {
  source: SourceVideo | null;
  range: TimeRange;
  /** The scrubber's position; `frame` is the frame on screen at that time, once it has loaded. */
  positionSeconds: number;
  frame: SourceFrame | null;
  tap: Point | null;
  hasConsent: boolean;
  /** The mask preview's answer for `tap`, whole subject first; null until there is one. */
  candidates: MaskCandidate[] | null;
  candidateIndex: number;
  options: ProjectOptions;
  /** The project made from this draft. The draft is kept in case that project fails. */
  projectId: string | null;
}

export interface DraftState extends Draft {
  pickSource: () => Promise<PickOutcome>;
  setRange: (range: TimeRange) => void;
  setPosition: (positionSeconds: number) => void;
  loadFrame: () => Promise<void>;
  setTap: (tap: Point) => void;
  setConsent: (hasConsent: boolean) => void;
  setCandidates: (candidates: MaskCandidate[]) => void;
  selectCandidate: (candidateIndex: number) => void;
  updateOptions: (changes: Partial<ProjectOptions>) => void;
  setProjectId: (projectId: string | null) => void;
  discardDraft: () => Promise<void>;
}

export type CompleteDraft = Draft & { source: SourceVideo; frame: SourceFrame; tap: Point };

// Consent covers one video, one selection and one subject, so a change to any of them clears it.
const NO_TARGET = { tap: null, hasConsent: false, candidates: null, candidateIndex: 0 };

const EMPTY_DRAFT: Draft = {
  ...NO_TARGET,
  source: null,
  range: { start: 0, end: 0 },
  positionSeconds: 0,
  frame: null,
  options: DEFAULT_OPTIONS,
  projectId: null,
};

export function isDraftComplete(draft: Draft): draft is CompleteDraft {
  return draft.source !== null && draft.frame !== null && draft.tap !== null && draft.hasConsent;
}

export function getChosenOutline(draft: Draft): Polygons | undefined {
  return draft.candidates?.[draft.candidateIndex]?.outline;
}

/** The video being made, from Pick Video to Create. It lasts until the app closes. */
export function createDraftStore({ media }: Pick<Services, 'media'>, session: SessionStore) {
  return createStore<DraftState>()((set, get) => {
    async function replaceDraft(draft: Draft): Promise<void> {
      const previousSource = get().source;
      set(draft);
      if (previousSource) await media.files.remove(previousSource.directory);
    }

    return {
      ...EMPTY_DRAFT,

      async pickSource() {
        const userId = requireUserId(session);
        const directory = `${getDraftsDirectory(userId)}/${randomUUID()}`;
        const pickResult = await media.picker.pickVideo().catch(() => null);
        if (!pickResult) return 'unreadable';
        if (pickResult.status !== 'picked') return pickResult.status;

        const importResult = await importSourceVideo(media, pickResult.video, directory);
        if (session.getState().userId !== userId) {
          // The session's cleanup ran before this copy arrived.
          await media.files.remove(directory);
          return 'cancelled';
        }
        if ('refusal' in importResult) return importResult.refusal;
        const { source } = importResult;
        await replaceDraft({
          ...EMPTY_DRAFT,
          source,
          range: createInitialRange(source.durationSeconds),
          options: { ...get().options, shape: getDefaultShape(source.aspectRatio) },
        });
        return 'picked';
      },

      setRange(range) {
        const { positionSeconds, tap, setPosition } = get();
        const { start, end } = getTargetRange(range);
        set({ range, hasConsent: false });
        if (!tap || positionSeconds < start || positionSeconds > end) setPosition(start);
      },

      setPosition(positionSeconds) {
        const { frame } = get();
        set({ ...NO_TARGET, positionSeconds, frame: null });
        if (frame) void media.files.remove(frame.path);
      },

      async loadFrame() {
        const { source, positionSeconds } = get();
        if (!source) return;
        const frame = await exportSourceFrame(media, source, positionSeconds);
        const latest = get();
        const isCurrent = latest.source === source && latest.positionSeconds === positionSeconds;
        if (isCurrent && !latest.frame) set({ frame });
        else await media.files.remove(frame.path);
      },

      setTap: (tap) => set({ ...NO_TARGET, tap }),
      setConsent: (hasConsent) => set({ hasConsent }),
      setCandidates: (candidates) => set({ candidates, candidateIndex: 0 }),
      selectCandidate: (candidateIndex) => set({ candidateIndex }),
      updateOptions: (changes) => set({ options: { ...get().options, ...changes } }),
      setProjectId: (projectId) => set({ projectId }),
      discardDraft: () => replaceDraft(EMPTY_DRAFT),
    };
  });
}

export type DraftStore = ReturnType<typeof createDraftStore>;
