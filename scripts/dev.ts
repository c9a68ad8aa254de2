/** Starts the development server, then Expo. When either one stops, so does the other. */
import path from 'node:path';

import { concurrently } from 'concurrently';

import { copySampleVideo } from './copy-sample-video';

const REPOSITORY_DIRECTORY = path.join(__dirname, '..');
const HEALTH_URL = 'http-get://127.0.0.1:8000/health';

copySampleVideo();

const { result } = concurrently(
  [
    { command: 'uv run --directory server python -m dev', env: { PYTHONUNBUFFERED: '1' } },
    {
      command: `wait-on ${HEALTH_URL} && npm start --silent --workspace @whozit/dev`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ],
  // Raw output leaves the terminal to Expo, which needs it for the QR code and its key commands.
  {
    cwd: REPOSITORY_DIRECTORY,
    raw: true,
    killOthersOn: ['success', 'failure'],
    successCondition: 'first',
  },
);

result.catch(() => {
  process.exitCode = 1;
});
