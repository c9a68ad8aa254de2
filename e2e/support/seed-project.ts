import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';
import type { ProjectRequest, ProjectStatus } from '@whozit/api-client';

import { generateClip } from './clips';
import type { TestUser } from './test-user';

const CLIP_DURATION_SECONDS = 6;

/** Creates a project over the API, uploads a generated clip, and returns the project's id. */
export async function seedProject(
  { api }: TestUser,
  fields: Partial<ProjectRequest> = {},
): Promise<string> {
  const bytes = new Uint8Array(readFileSync(generateClip(CLIP_DURATION_SECONDS)));
  const { id } = await api.createProject({
    id: randomUUID(),
    consent: { accepted: true, statementVersion: 1 },
    mode: 'masked',
    shape: 'square',
    sourceDurationSec: CLIP_DURATION_SECONDS,
    sourceSizeBytes: bytes.length,
    trimStartSec: 0,
    trimEndSec: CLIP_DURATION_SECONDS,
    targetFrameSec: 0,
    targetX: 0.5,
    targetY: 0.5,
    ...fields,
  });
  await api.uploadChunk(id, bytes, 0, bytes.length);
  return id;
}

export async function waitForStatus(
  { api }: TestUser,
  projectId: string,
  status: ProjectStatus,
): Promise<void> {
  await expect.poll(async () => (await api.getProject(projectId)).status).toBe(status);
}

/** A ready project whose result is a copy of its source. */
export async function seedReadyProject(
  user: TestUser,
  fields?: Partial<ProjectRequest>,
): Promise<string> {
  await user.setJobOutcome('copy');
  const projectId = await seedProject(user, fields);
  await waitForStatus(user, projectId, 'ready');
  return projectId;
}
