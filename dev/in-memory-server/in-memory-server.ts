import {
  createApiClient,
  type ApiClient,
  type Project,
  type ProjectStatusListener,
} from '@whozit/api-client';
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { createAccountRoutes } from './account-routes';
import { createAuthRoutes } from './auth-routes';
import { createProjectRoutes } from './project-routes';
import { HttpError, type RouteRequest, type Routes, type ServerState } from './route';

/** Runs before a route's handler. It can delay the request, or fail it by throwing. */
type Interceptor = () => void | Promise<void>;

/** A stand-in for the API that answers the real client through an axios adapter. */
export function createInMemoryServer(printLine: (line: string) => void = console.log) {
  const state: ServerState = {
    accountsByEmail: new Map(),
    emailsByToken: new Map(),
    codesByEmail: new Map(),
  };
  const routes: Routes = {
    'GET /health': () => ({ status: 'ok' }),
    ...createAuthRoutes(state, printLine),
    ...createAccountRoutes(state),
    ...createProjectRoutes(state),
  };
  const statusListeners = new Set<ProjectStatusListener>();

  async function handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    if (!server.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const path = config.url ?? '';
    const id = /^\/projects\/([^/]+)/.exec(path)?.[1] ?? '';
    const route = `${config.method?.toUpperCase()} ${id ? path.replace(id, ':id') : path}`;
    const request: RouteRequest<unknown> = {
      id,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      token: String(config.headers.Authorization).replace('Bearer ', ''),
      contentRange: String(config.headers['Content-Range']),
    };
    server.requests.push({ route, ...request });

    const response = { config, headers: {}, status: 200, statusText: '' };
    try {
      await server.interceptors[route]?.();
      const handler = routes[route];
      if (!handler) throw new HttpError(404, 'not_found');
      // Serialized, so that the app never holds a reference to the server's records.
      return { ...response, data: JSON.stringify(handler(request as RouteRequest<never>)) };
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      const { status, code, message, details } = error;
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, {
        ...response,
        status,
        data: { code, message, ...details },
      });
    }
  }

  const server = {
    state,
    isReachable: true,
    requests: [] as (RouteRequest<unknown> & { route: string })[],
    interceptors: {} as Record<string, Interceptor | undefined>,

    createClient: (): ApiClient => ({
      ...createApiClient({ baseUrl: 'https://api.whozit.test', adapter: handleRequest }),
      watchProjectStatus(listener) {
        statusListeners.add(listener);
        return () => statusListeners.delete(listener);
      },
    }),

    countOpenSockets: () => statusListeners.size,

    /** Changes a project as the worker would, and publishes its status. */
    updateProject(project: Project, changes: Partial<Project>): void {
      const { id, status, progress } = Object.assign(project, changes);
      statusListeners.forEach((listener) => listener.onStatus({ id, status, progress }));
    },
  };
  return server;
}
