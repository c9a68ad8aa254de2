// The entry point of a development build on a phone: the device's adapters, with stand-ins only
// for the store and for Apple and Google sign-in.
import '@expo/metro-runtime';

import Constants from 'expo-constants';

import { createDeviceMediaServices } from '@/services/media/device/device-media-services';
import { deviceSecureStorage } from '@/services/secure-storage';

import { getDevApiUrl, registerDevApp } from './register-dev-app';

const metroHostname = new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;

registerDevApp(getDevApiUrl(metroHostname), {
  media: createDeviceMediaServices(),
  secureStorage: deviceSecureStorage,
});
