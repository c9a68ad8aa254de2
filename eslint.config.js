const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

module.exports = defineConfig([
  globalIgnores([
    'server/',
    '**/dist/',
    '**/.expo/',
    'dev/public/',
    'test-results/',
    'packages/api-client/src/schema.ts',
  ]),
  expoConfig,
  {
    settings: {
      'import/resolver': {
        typescript: {
          project: [
            'apps/mobile/tests/tsconfig.json',
            'apps/mobile/tsconfig.json',
            'dev/tsconfig.json',
          ],
          noWarnOnMultipleProjects: true,
        },
      },
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [
            { pattern: '@/**', group: 'internal' },
            { pattern: '@dev/**', group: 'internal' },
            { pattern: '@whozit/**', group: 'external' },
          ],
          pathGroupsExcludedImportTypes: [],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['apps/mobile/index.tsx', 'apps/mobile/src/**', 'packages/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Hand a stand-in in from dev/ instead.' },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import an icon by its path; the root import bundles all of them.',
            },
          ],
          patterns: [
            { regex: '(^@|/)dev(/|$)', message: 'Production code must not import from dev/.' },
          ],
        },
      ],
    },
  },
  // A Playwright fixture's `use` callback is not React's hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
