import type { Account, ErrorCode, ErrorResponse, Project } from '@whozit/api-client';

export interface StoredAccount extends Account {
  /** Newest first. */
  projects: Project[];
}

export interface ServerState {
  accountsByEmail: Map<string, StoredAccount>;
  emailsByToken: Map<string, string>;
  codesByEmail: Map<string, { code: string; sentAtMs: number; attemptCount: number }>;
}

export interface RouteRequest<Body> {
  body: Body;
  token: string;
  contentRange: string;
  /** The `:id` segment of the path. */
  id: string;
}

/** Handlers by method and path, such as `GET /projects/:id`. */
export type Routes = Record<string, (request: RouteRequest<never>) => unknown>;

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly details: Partial<ErrorResponse> = {},
  ) {
    super(`HTTP ${status} with code=${code}`);
  }
}

export function authenticate(state: ServerState, token: string): StoredAccount {
  const account = state.accountsByEmail.get(state.emailsByToken.get(token) ?? '');
  if (!account) throw new HttpError(401, 'unauthorized');
  return account;
}
