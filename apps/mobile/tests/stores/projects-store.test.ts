import { createStores } from '@/stores/create-stores';
import { buildProject } from '@dev/in-memory-server/records';

import { createTestDevice } from '../support/test-device';

async function createLoadedStore(projects) {
  const device = createTestDevice();
  const account = device.storeSession({ projects });
  const stores = createStores(device.services);
  await stores.session.getState().restoreSession();
  await stores.projects.getState().refreshProjects();
  return { ...device, account, getState: stores.projects.getState };
}

/** Makes the next list request answer with `projects` once the returned function is called. */
function deferList(api, projects) {
  let respond;
  jest
    .spyOn(api, 'listProjects')
    .mockReturnValueOnce(new Promise((resolve) => (respond = resolve)));
  return () => respond({ projects });
}

test('an older list response does not drop a project created since', async () => {
  const { services, getState } = await createLoadedStore([]);
  const respond = deferList(services.api, []);
  const refresh = getState().refreshProjects();
  getState().upsertProject(buildProject({ status: 'draft' }));
  respond();
  await refresh;
  expect(getState().projects).toHaveLength(1);
});

test('an older list response does not bring back a project deleted since', async () => {
  const project = buildProject();
  const { services, getState } = await createLoadedStore([project]);
  const respond = deferList(services.api, [project]);
  const refresh = getState().refreshProjects();
  await getState().deleteProject(project.id);
  respond();
  await refresh;
  expect(getState().projects).toEqual([]);
});

test('deleting a project that is already gone removes its row', async () => {
  const { account, getState } = await createLoadedStore([buildProject()]);
  await getState().deleteProject(account.projects.pop().id);
  expect(getState().projects).toEqual([]);
});

test('a failed deletion keeps the row', async () => {
  const project = buildProject();
  const { server, getState } = await createLoadedStore([project]);
  server.isReachable = false;
  await expect(getState().deleteProject(project.id)).rejects.toMatchObject({ code: 'network' });
  expect(getState().projects).toHaveLength(1);
});

test('a late progress event does not reopen a finished project', async () => {
  const project = buildProject();
  const { getState } = await createLoadedStore([project]);
  getState().applyStatusEvent({ id: project.id, status: 'rendering', progress: 0.9 });
  expect(getState().projects[0].status).toBe('ready');
});

test('a late poll response does not reopen a finished project', async () => {
  const project = buildProject();
  const { services, getState } = await createLoadedStore([project]);
  jest.spyOn(services.api, 'getProject').mockResolvedValue({ ...project, status: 'rendering' });
  await getState().refreshProject(project.id);
  expect(getState().projects[0].status).toBe('ready');
});

test('a late poll response does not bring back a deleted project', async () => {
  const project = buildProject({ status: 'tracking' });
  const { services, getState } = await createLoadedStore([project]);
  jest.spyOn(services.api, 'getProject').mockResolvedValue(project);
  await getState().deleteProject(project.id);
  await getState().refreshProject(project.id);
  expect(getState().projects).toEqual([]);
});
