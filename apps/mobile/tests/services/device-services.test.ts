import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import * as SecureStore from 'expo-secure-store';

import { deviceNetworkMonitor } from '@/services/network-monitor';
import { deviceSecureStorage } from '@/services/secure-storage';
import { readSettings } from '@/settings';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device',
  setItemAsync: jest.fn(),
}));

test('the network monitor reports the current state, then each change', async () => {
  const listener = jest.fn();
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  deviceNetworkMonitor.subscribe(listener);
  await getNetworkStateAsync();
  addNetworkStateListener.mock.lastCall[0]({ isConnected: true });
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('secrets are stored for this device only', async () => {
  await deviceSecureStorage.setItem('key', 'secret');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'secret', {
    keychainAccessible: 'this-device',
  });
});

test('a missing setting is named', () => {
  expect(readSettings).toThrow('EXPO_PUBLIC_API_URL');
});
