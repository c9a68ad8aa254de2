import AsyncStorage from '@react-native-async-storage/async-storage';

// expo-router's testing library installs Reanimated's mock, which crashes the bottom sheet.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => crypto.randomUUID(),
}));

jest.mock('expo-video', () => jest.requireActual('./fake-expo-video'));

beforeEach(() => AsyncStorage.clear());
