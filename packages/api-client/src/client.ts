import { openProjectStatusSocket, type ProjectStatusListener } from './project-status-socket';
import { createTransport, type TransportOptions } from './transport';
import type {
  Account,
  AppleSignInRequest,
  CodeDelivery,
  CodeSignInRequest,
  Entitlement,
  Health,
  IdentitySignInRequest,
  MaskPreview,
  MaskPreviewRequest,
  PlanList,
  Project,
  ProjectList,
  ProjectRequest,
  SignInResponse,
} from './types';

const HEALTH_TIMEOUT_MS = 8_000;
const UPLOAD_TIMEOUT_MS = 120_000;

/** What a native downloader needs to fetch a private file. */
export interface FileRequest {
  url: string;
  headers: Record<string, string>;
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** One method per route. Each rejects with `ApiError`. */
export function createApiClient(options: TransportOptions) {
  const transport = createTransport(options);
  const { sendRequest } = transport;

  const sendPost = <Body>(url: string, data?: object, signal?: AbortSignal) =>
    sendRequest<Body>({ method: 'POST', url, data, signal });
  const getProjectPath = (projectId: string) => `/projects/${encodeURIComponent(projectId)}`;
  const getFileRequest = (path: string): FileRequest => ({
    url: `${options.baseUrl}${path}`,
    headers: transport.getAuthorizationHeaders(),
  });

  return {
    setSessionToken: transport.setSessionToken,
    subscribe: transport.subscribe,

    getHealth: () => sendRequest<Health>({ url: '/health', timeout: HEALTH_TIMEOUT_MS }, null),

    requestCode: (email: string) => sendPost<CodeDelivery>('/auth/code', { email }),
    verifyCode: (body: CodeSignInRequest) => sendPost<SignInResponse>('/auth/verify', body),
    signInWithApple: (body: AppleSignInRequest) => sendPost<SignInResponse>('/auth/apple', body),
    signInWithGoogle: (body: IdentitySignInRequest) =>
      sendPost<SignInResponse>('/auth/google', body),
    signOut: () => sendPost<void>('/auth/sign-out'),

    getAccount: () => sendRequest<Account>({ url: '/account' }),
    deleteAccount: () => sendRequest<void>({ method: 'DELETE', url: '/account' }),
    listPlans: () => sendRequest<PlanList>({ url: '/plans' }),
    verifyEntitlement: (receipt: string) =>
      sendPost<Entitlement>('/entitlements/verify', { receipt }),

    previewMask: (body: MaskPreviewRequest, signal?: AbortSignal) =>
      sendPost<MaskPreview>('/mask-preview', body, signal),

    listProjects: () => sendRequest<ProjectList>({ url: '/projects' }),
    createProject: (body: ProjectRequest) => sendPost<Project>('/projects', body),
    getProject: (projectId: string) => sendRequest<Project>({ url: getProjectPath(projectId) }),
    deleteProject: (projectId: string) =>
      sendRequest<void>({ method: 'DELETE', url: getProjectPath(projectId) }),

    /** `bytes` must span its whole buffer, because axios sends the buffer. */
    uploadChunk: (
      projectId: string,
      bytes: Uint8Array<ArrayBuffer>,
      startByte: number,
      totalBytes: number,
      signal?: AbortSignal,
    ) =>
      sendRequest<Project>({
        method: 'PUT',
        url: `${getProjectPath(projectId)}/source`,
        data: bytes,
        headers: {
          'Content-Type': 'application/octet-stream',
          'Content-Range': `bytes ${startByte}-${startByte + bytes.length - 1}/${totalBytes}`,
        },
        timeout: UPLOAD_TIMEOUT_MS,
        signal,
      }),

    getResultRequest: (projectId: string) => getFileRequest(`${getProjectPath(projectId)}/result`),
    getThumbnailRequest: (projectId: string) =>
      getFileRequest(`${getProjectPath(projectId)}/thumbnail`),

    watchProjectStatus: (listener: ProjectStatusListener) =>
      openProjectStatusSocket(options.baseUrl, transport.getSessionToken(), listener),
  };
}
