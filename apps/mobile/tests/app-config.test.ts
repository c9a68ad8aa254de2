import { execFileSync } from 'node:child_process';

import { APPLE_RETURN_URL, GOOGLE_RETURN_URL } from '@/services/identity/return-urls';

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  }),
);

test('an iOS release asks for photos only', () => {
  // Expo adds its launcher's local-network text, and a build phase that strips it from releases.
  const usageKeys = Object.entries(config.ios.infoPlist)
    .filter(
      ([key, text]) => key.endsWith('UsageDescription') && !text.includes('Expo Dev Launcher'),
    )
    .map(([key]) => key);
  expect(usageKeys.sort()).toEqual([
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('Android asks for no permission to read media, the camera or the microphone', () => {
  const permissions = config._internal.modResults.android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(permissions.sort()).toEqual(['INTERNET', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
});

test('the schemes of both sign-in redirects are registered', () => {
  expect(config.scheme).toEqual(
    expect.arrayContaining([APPLE_RETURN_URL, GOOGLE_RETURN_URL].map((url) => url.split(':')[0])),
  );
});
