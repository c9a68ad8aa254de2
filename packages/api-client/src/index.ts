export { ApiError, isApiError, type ApiErrorCode } from './api-error';
export { createApiClient, type ApiClient, type FileRequest } from './client';
export type { ProjectStatusListener } from './project-status-socket';
export type { TransportEvent } from './transport';
export type * from './types';
