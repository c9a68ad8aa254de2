import { createApiClient } from '@whozit/api-client';
import { AxiosError } from 'axios';

function createClient(adapter) {
  const api = createApiClient({ baseUrl: 'https://api.whozit.test', adapter });
  const events = [];
  api.setSessionToken('first-token');
  api.subscribe((event) => events.push(event));
  return { api, events };
}

const rejectWith = (status, data) => () =>
  Promise.reject(new AxiosError('', '', undefined, null, { status, data }));

test('an error response keeps its code and details', async () => {
  const { api } = createClient(rejectWith(409, { code: 'project_in_progress', projectId: 'p1' }));
  await expect(api.createProject({})).rejects.toMatchObject({
    code: 'project_in_progress',
    details: { projectId: 'p1' },
  });
});

test('a proxy’s error page counts as an unavailable service', async () => {
  const { api } = createClient(rejectWith(502, '<html>Bad Gateway</html>'));
  await expect(api.getAccount()).rejects.toMatchObject({ code: 'service_unavailable' });
});

test.each([
  [AxiosError.ERR_NETWORK, 'network'],
  [AxiosError.ETIMEDOUT, 'timeout'],
])('the axios code %s becomes %s', async (axiosCode, code) => {
  const { api, events } = createClient(() => Promise.reject(new AxiosError('', axiosCode)));
  await expect(api.getAccount()).rejects.toMatchObject({ code });
  expect(events).toEqual(['no_response']);
});

test('a response to an earlier session is discarded', async () => {
  const { api } = createClient(async () => ({ status: 200, data: { projects: [] } }));
  const request = api.listProjects();
  api.setSessionToken('second-token');
  await expect(request).rejects.toMatchObject({ code: 'cancelled' });
});

test('a 401 for an earlier session does not end the current one', async () => {
  const { api, events } = createClient(rejectWith(401, { code: 'unauthorized' }));
  const request = api.getAccount();
  api.setSessionToken('second-token');
  await expect(request).rejects.toThrow();
  expect(events).toEqual([]);
});

test('a chunk names its inclusive byte range', async () => {
  const adapter = jest.fn(async () => ({ status: 200, data: {} }));
  await createClient(adapter).api.uploadChunk('p1', new Uint8Array(10), 20, 100);
  expect(adapter.mock.calls[0][0].headers['Content-Range']).toBe('bytes 20-29/100');
});
