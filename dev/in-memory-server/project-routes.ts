import type { MaskPreview, Project, ProjectRequest } from '@whozit/api-client';

import { hasSubscription } from '@/lib/entitlement';
import { isInProgress } from '@/lib/project-status';

import { buildProject } from './records';
import {
  authenticate,
  HttpError,
  type RouteRequest,
  type Routes,
  type ServerState,
  type StoredAccount,
} from './route';

function buildSquareOutline(min: number, max: number): number[][][] {
  return [
    [
      [min, min],
      [max, min],
      [max, max],
      [min, max],
    ],
  ];
}

function requireAllowance({ entitlement }: StoredAccount): void {
  if (!hasSubscription(entitlement)) throw new HttpError(402, 'subscription_required');
  if (entitlement.allowanceRemaining === 0) throw new HttpError(402, 'allowance_exhausted');
}

export function createProjectRoutes(state: ServerState): Routes {
  function getProject({ token, id }: RouteRequest<unknown>): Project {
    const project = authenticate(state, token).projects.find((candidate) => candidate.id === id);
    if (!project) throw new HttpError(404, 'not_found');
    return project;
  }

  return {
    'GET /projects': ({ token }) => ({ projects: authenticate(state, token).projects }),
    'GET /projects/:id': getProject,

    'POST /projects'({ token, body }: RouteRequest<ProjectRequest>): Project {
      const account = authenticate(state, token);
      const { consent, targetOutline, ...fields } = body;
      const existingProject = account.projects.find(({ id }) => id === body.id);
      if (existingProject) return existingProject;
      if (!consent.accepted) throw new HttpError(400, 'consent_required');
      requireAllowance(account);
      const projectId = account.projects.find(({ status }) => isInProgress(status))?.id;
      if (projectId) throw new HttpError(409, 'project_in_progress', { projectId });

      const clipDurationSec = body.trimEndSec - body.trimStartSec;
      const project = buildProject({
        ...fields,
        clipDurationSec,
        status: 'draft',
        confirmedBytes: 0,
      });
      account.projects.unshift(project);
      return project;
    },

    'PUT /projects/:id/source'(request: RouteRequest<ArrayBuffer>): Project {
      const project = getProject(request);
      const startByte = Number(/\d+/.exec(request.contentRange)?.[0]);
      const { confirmedBytes, sourceSizeBytes } = project;
      if (startByte > confirmedBytes)
        throw new HttpError(409, 'offset_mismatch', { confirmedBytes });
      project.confirmedBytes = Math.max(confirmedBytes, startByte + request.body.byteLength);
      const isComplete = project.confirmedBytes === sourceSizeBytes;
      project.status = isComplete ? 'queued' : 'uploading';
      project.progress = isComplete ? 0 : project.confirmedBytes / sourceSizeBytes;
      return project;
    },

    'DELETE /projects/:id'(request) {
      const { projects } = authenticate(state, request.token);
      projects.splice(projects.indexOf(getProject(request)), 1);
    },

    'POST /mask-preview'({ token }): MaskPreview {
      requireAllowance(authenticate(state, token));
      return {
        candidates: [
          { extent: 'whole', outline: buildSquareOutline(0.2, 0.8) },
          { extent: 'part', outline: buildSquareOutline(0.4, 0.6) },
        ],
      };
    },
  };
}
