import { create, type AxiosAdapter, type AxiosRequestConfig } from 'axios';

import { ApiError, convertAxiosError } from './api-error';

const DEFAULT_TIMEOUT_MS = 20_000;

/** `no_response` is a network failure or a timeout; `unauthorized` is a revoked or expired session. */
export type TransportEvent = 'success' | 'no_response' | 'unauthorized';

export interface TransportOptions {
  baseUrl: string;
  adapter?: AxiosAdapter;
}

/** Sends requests with the session's bearer token and reports how each one ended. */
export function createTransport({ baseUrl, adapter }: TransportOptions) {
  const http = create({
    baseURL: baseUrl,
    adapter,
    timeout: DEFAULT_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  const listeners = new Set<(event: TransportEvent) => void>();
  let sessionToken: string | null = null;

  function emitEvent(event: TransportEvent): void {
    listeners.forEach((listener) => listener(event));
  }

  function getAuthorizationHeaders(token = sessionToken): Record<string, string> {
    return token ? { Authorization: `Bearer ${token}` } : {};
  }

  /**
   * Rejects with `ApiError`. A request that outlives its session counts as cancelled, unless
   * `requestToken` is null, which makes it anonymous.
   */
  async function sendRequest<Body>(
    config: AxiosRequestConfig,
    requestToken = sessionToken,
  ): Promise<Body> {
    const outcome = await http
      .request<Body>({
        ...config,
        headers: { ...config.headers, ...getAuthorizationHeaders(requestToken) },
      })
      .catch(convertAxiosError);
    if (requestToken && requestToken !== sessionToken) throw new ApiError('cancelled');

    if (outcome instanceof ApiError) {
      if (outcome.code === 'network' || outcome.code === 'timeout') emitEvent('no_response');
      if (outcome.code === 'unauthorized' && requestToken) emitEvent('unauthorized');
      throw outcome;
    }
    emitEvent('success');
    return outcome.data;
  }

  return {
    sendRequest,
    getAuthorizationHeaders,
    getSessionToken: () => sessionToken,
    setSessionToken(token: string | null): void {
      sessionToken = token;
    },
    /** Returns the unsubscribe function. */
    subscribe(listener: (event: TransportEvent) => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
