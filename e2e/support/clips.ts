import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_DIRECTORY, RUN_DIRECTORY } from './environment';

/** Returns the path of a generated clip of a red disc, which always covers the frame's center. */
export function generateClip(durationSeconds: number, extension = 'mp4'): string {
  const clipPath = path.join(RUN_DIRECTORY, `clip-${durationSeconds}s.${extension}`);
  if (!existsSync(clipPath)) {
    const commandArguments = [
      'python',
      '-m',
      'dev.clips',
      clipPath,
      '--seconds',
      String(durationSeconds),
    ];
    execFileSync('uv', ['run', '--directory', 'server', ...commandArguments], {
      cwd: REPOSITORY_DIRECTORY,
    });
  }
  return clipPath;
}
