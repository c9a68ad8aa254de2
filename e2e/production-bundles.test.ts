import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';

import { REPOSITORY_DIRECTORY } from './support/environment';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/mobile/dist');

function readBundleFile(platform, extension) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith(extension));
  return readFileSync(path.join(directory, fileName), 'utf8');
}

/** Paths from the repository's root, such as /apps/mobile/index.tsx. */
const listBundledSources = (platform) => JSON.parse(readBundleFile(platform, '.map')).sources;

before(() => {
  const options = ['--platform', 'ios', '--platform', 'android', '--source-maps', '--no-bytecode'];
  execFileSync('expo', ['export', ...options], {
    cwd: path.dirname(OUTPUT_DIRECTORY),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
});

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle holds the device services`, () => {
    assert.ok(
      listBundledSources(platform).includes('/apps/mobile/src/services/device-services.ts'),
    );
  });

  test(`the ${platform} bundle holds no module from dev/ or the tests`, () => {
    const sources = listBundledSources(platform).filter((source) =>
      /^\/(dev|e2e|apps\/mobile\/tests)\//.test(source),
    );
    assert.deepEqual(sources, []);
  });

  test(`the ${platform} bundle holds no dev receipt or identity token`, () => {
    assert.equal(/["'`]dev:/.test(readBundleFile(platform, '.js')), false);
  });
}
