import { isAxiosError, isCancel } from 'axios';

import type { ErrorCode, ErrorResponse } from './types';

/** The server's codes, plus the three ways in which a request ends without a response. */
export type ApiErrorCode = ErrorCode | 'network' | 'timeout' | 'cancelled';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    /** The response body, if the server sent one. */
    readonly details: Partial<ErrorResponse> = {},
  ) {
    super(details.message ?? `Request failed with code=${code}`);
    this.name = 'ApiError';
  }
}

/** With `codes`, also checks that the error has one of them. */
export function isApiError(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && (codes.length === 0 || codes.includes(error.code));
}

export function convertAxiosError(error: unknown): ApiError {
  if (isCancel(error)) return new ApiError('cancelled');
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) throw error;
  if (!error.response) return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network');
  const body = error.response.data;
  // A body without a code comes from a proxy in front of the server.
  return body?.code ? new ApiError(body.code, body) : new ApiError('service_unavailable');
}
