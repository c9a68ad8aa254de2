import { isApiError, type ProjectRequest } from '@whozit/api-client';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import { canCreateProject, hasSubscription } from '@/lib/entitlement';
import { exceedsUploadLimits } from '@/lib/source-limits';
import { getDuration } from '@/lib/trim-range';
import type { FileStore } from '@/services/media/media-services';
import { getUploadPaths, readFileSize } from '@/services/media/private-files';
import { cutSegment } from '@/services/media/segment-cutter';
import type { Services } from '@/services/services';

import type { AccountStore } from './account-store';
import type { CompleteDraft, DraftStore } from './draft-store';
import { buildProjectRequest, type UploadFile } from './project-request';
import type { ProjectsStore } from './projects-store';
import { requireUserId, type SessionStore } from './session-store';

export type SubmissionRefusal =
  | 'subscription_required'
  | 'allowance_exhausted'
  | 'project_in_progress'
  | 'cannot_cut'
  | 'too_large'
  | 'rate_limited'
  | 'request_failed'
  | 'storage_failed';

/** After these, the next Create repeats the same request with the same cut. */
const RETRYABLE_REFUSALS: SubmissionRefusal[] = [
  'request_failed',
  'rate_limited',
  'storage_failed',
];

type SubmissionResult = { projectId: string } | { refusal: SubmissionRefusal };

/** `whole_file` needs the user's agreement, because it sends footage outside the selection. */
export type UploadScope = 'selection' | 'whole_file';

interface SubmissionState {
  /** The id under which files are prepared, until the server has confirmed the project. */
  pendingProjectId: string | null;
  /** Creates the project, whose row then starts the upload. Never rejects. */
  submitDraft: (draft: CompleteDraft, scope: UploadScope) => Promise<SubmissionResult>;
}

interface Dependencies {
  session: SessionStore;
  account: AccountStore;
  projects: ProjectsStore;
  draft: DraftStore;
}

async function cutSelection(
  files: FileStore,
  draft: CompleteDraft,
  path: string,
): Promise<UploadFile> {
  const { source, range } = draft;
  const offsetSeconds = await cutSegment(files, {
    sourcePath: source.path,
    destinationPath: path,
    range,
  });
  return {
    sizeBytes: await readFileSize(files, path),
    durationSeconds: range.end - offsetSeconds,
    offsetSeconds,
    range: { start: 0, end: getDuration(range) },
  };
}

async function copyWholeFile(
  files: FileStore,
  draft: CompleteDraft,
  path: string,
): Promise<UploadFile> {
  const { source, range } = draft;
  await files.copyFile(source.path, path);
  const { sizeBytes, durationSeconds } = source;
  return { sizeBytes, durationSeconds, offsetSeconds: 0, range };
}

function getRefusal(error: unknown): SubmissionRefusal {
  if (!isApiError(error)) return 'storage_failed';
  switch (error.code) {
    case 'subscription_required':
    case 'allowance_exhausted':
    case 'project_in_progress':
    case 'rate_limited':
      return error.code;
    case 'source_too_large':
    case 'source_too_long':
      return 'too_large';
    default:
      return 'request_failed';
  }
}

export function createSubmissionStore(
  { api, media: { files } }: Pick<Services, 'api' | 'media'>,
  { session, account, projects, draft: draftStore }: Dependencies,
) {
  return createStore<SubmissionState>()((set) => {
    // Repeating a request whose response was lost returns its project instead of a conflict.
    let unconfirmed: { draft: CompleteDraft; request: ProjectRequest } | null = null;

    async function prepareRequest(draft: CompleteDraft, scope: UploadScope) {
      const projectId = randomUUID();
      set({ pendingProjectId: projectId });
      const paths = getUploadPaths(requireUserId(session), projectId);
      const file = await (scope === 'whole_file'
        ? copyWholeFile(files, draft, paths.source)
        : cutSelection(files, draft, paths.source).catch(() => null));
      if (!file) {
        await files.remove(paths.directory);
        return null;
      }
      await files.copyFile(draft.frame.path, paths.frame);
      return buildProjectRequest(projectId, draft, file);
    }

    /** Removes the cut of a request that the server has refused, and that no project will upload. */
    async function discardRequest(): Promise<void> {
      const { userId } = session.getState();
      const projectId = unconfirmed?.request.id;
      unconfirmed = null;
      set({ pendingProjectId: null });
      if (userId && projectId) await files.remove(getUploadPaths(userId, projectId).directory);
    }

    async function createProject(
      draft: CompleteDraft,
      scope: UploadScope,
    ): Promise<SubmissionResult> {
      await account.getState().refreshAccount();
      const entitlement = account.getState().account?.entitlement;
      if (!entitlement) return { refusal: 'request_failed' };
      if (!hasSubscription(entitlement)) return { refusal: 'subscription_required' };
      if (!canCreateProject(entitlement)) return { refusal: 'allowance_exhausted' };

      const request =
        unconfirmed?.draft === draft ? unconfirmed.request : await prepareRequest(draft, scope);
      if (!request)
        return { refusal: exceedsUploadLimits(draft.source) ? 'too_large' : 'cannot_cut' };
      unconfirmed = { draft, request };
      const project = await api.createProject(request);
      unconfirmed = null;
      set({ pendingProjectId: null });
      // A draft that the user has since replaced must not be discarded when this project is ready.
      const { source, setProjectId } = draftStore.getState();
      if (source === draft.source) setProjectId(project.id);
      projects.getState().upsertProject(project);
      return { projectId: project.id };
    }

    return {
      pendingProjectId: null,

      async submitDraft(draft, scope) {
        try {
          return await createProject(draft, scope);
        } catch (error) {
          const refusal = getRefusal(error);
          if (!RETRYABLE_REFUSALS.includes(refusal)) await discardRequest().catch(console.warn);
          if (refusal === 'project_in_progress') await projects.getState().refreshProjects();
          return { refusal };
        }
      },
    };
  });
}
