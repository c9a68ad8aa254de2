/** Writes server/openapi.json and the client's types. With --check, only compares them. */
import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const REPOSITORY_DIRECTORY = path.join(__dirname, '..');

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, {
    cwd: REPOSITORY_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Returns the generated files' paths, keyed by their paths in the repository. */
function generateFiles(outputDirectory: string): Record<string, string> {
  const openApiPath = path.join(outputDirectory, 'openapi.json');
  const typesPath = path.join(outputDirectory, 'schema.ts');
  runCommand('uv', ['run', '--project', 'server', 'whozit', 'export-openapi', openApiPath]);
  // Without the flag, a request field that has a default would be typed as required.
  runCommand('openapi-typescript', [
    openApiPath,
    '--output',
    typesPath,
    '--default-non-nullable=false',
  ]);
  return { 'server/openapi.json': openApiPath, 'packages/api-client/src/schema.ts': typesPath };
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'whozit-api-'));
try {
  for (const [relativePath, generatedPath] of Object.entries(generateFiles(temporaryDirectory))) {
    const committedPath = path.join(REPOSITORY_DIRECTORY, relativePath);
    if (!process.argv.includes('--check')) {
      copyFileSync(generatedPath, committedPath);
    } else if (!readFileSync(generatedPath).equals(readFileSync(committedPath))) {
      console.error(`${relativePath} is out of date; run npm run generate:api`);
      process.exitCode = 1;
    }
  }
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
