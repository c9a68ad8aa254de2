const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/react-native-skia',
  '@gorhom',
  'nativewind',
  'mediabunny',
  'lucide-react-native',
];

module.exports = {
  // The first test of a file also transforms the routes.
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/tests/support/environment.js',
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@dev/(.*)$': '<rootDir>/../../dev/$1',
      // The entry that Metro uses. In the CommonJS build, worklets capture all of react-native.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
