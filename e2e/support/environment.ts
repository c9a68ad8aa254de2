import path from 'node:path';

const DEFAULT_DATABASE_URL = 'postgresql://postgres@127.0.0.1:5432/postgres';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

/** A run on another port also gets its own database and output directory. */
export const API_PORT = process.env.E2E_API_PORT ?? '8100';
export const API_URL = `http://127.0.0.1:${API_PORT}`;

export const APP_PORT = '8101';
/** The address of an Expo server that is already running, to use instead of starting one. */
export const EXISTING_APP_URL = process.env.E2E_APP_URL;
export const APP_URL = EXISTING_APP_URL ?? `http://localhost:${APP_PORT}`;

export const RUN_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'test-results', `e2e-${API_PORT}`);
export const SERVER_LOG_PATH = path.join(RUN_DIRECTORY, 'server.log');
export const SCREENSHOT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'test-results', 'screenshots');

/** The server of DATABASE_URL, with a database of the tests' own. */
export function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = `/whozit_e2e_${API_PORT}`;
  return url.toString();
}
