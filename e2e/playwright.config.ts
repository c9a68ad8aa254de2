import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { findChromium } from './support/chromium';
import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  EXISTING_APP_URL,
  getDatabaseUrl,
  REPOSITORY_DIRECTORY,
  RUN_DIRECTORY,
  SERVER_LOG_PATH,
} from './support/environment';

// A first start prepares the model and builds the bundle without a cache.
const STARTUP_TIMEOUT_MS = 600_000;

mkdirSync(RUN_DIRECTORY, { recursive: true });

const processOptions = {
  cwd: REPOSITORY_DIRECTORY,
  timeout: STARTUP_TIMEOUT_MS,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
} as const;

const apiServer = {
  ...processOptions,
  command: `uv run --directory server python -m dev --port ${API_PORT} --data-directory "${RUN_DIRECTORY}/data" > "${SERVER_LOG_PATH}" 2>&1`,
  env: { DATABASE_URL: getDatabaseUrl(), PYTHONUNBUFFERED: '1' },
  url: `${API_URL}/health`,
};

const appServer = {
  ...processOptions,
  command: `npm start --workspace @whozit/dev -- --port ${APP_PORT}`,
  env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  url: `${APP_URL}/status`,
};

export default defineConfig({
  outputDir: path.join(RUN_DIRECTORY, 'artifacts'),
  globalSetup: './support/build-bundle.ts',
  workers: 1,
  timeout: 300_000,
  expect: { timeout: 60_000 },
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testMatch: 'flows/**/*.test.ts' },
    {
      name: 'screenshots',
      testMatch: 'screenshots/**/*.capture.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: EXISTING_APP_URL ? [apiServer] : [apiServer, appServer],
});
