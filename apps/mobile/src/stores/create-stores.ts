import type { Services } from '@/services/services';

import { createAccountStore } from './account-store';
import { createAgeGateStore } from './age-gate-store';
import { createConnectivityStore } from './connectivity-store';
import { createDraftStore } from './draft-store';
import { createProjectsStore } from './projects-store';
import { createSessionStore } from './session-store';
import { createSubmissionStore } from './submission-store';
import { createToastStore } from './toast-store';
import { createUploadStore } from './upload-store';

export function createStores(services: Services) {
  const ageGate = createAgeGateStore();
  const connectivity = createConnectivityStore(services);
  const session = createSessionStore(services, ageGate);
  const account = createAccountStore(services, session);
  const projects = createProjectsStore(services, session);
  const draft = createDraftStore(services, session);
  const submission = createSubmissionStore(services, { session, account, projects, draft });
  const upload = createUploadStore(services, { session, projects });
  return {
    ageGate,
    connectivity,
    session,
    account,
    projects,
    draft,
    submission,
    upload,
    toast: createToastStore(),
  };
}

export type Stores = ReturnType<typeof createStores>;
