import './preview.css';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { createBrowserMediaServices } from '../media';
import { getDevApiUrl, registerDevApp } from '../register-dev-app';

// The end-to-end tests store the address of their own server.
const apiUrl = localStorage.getItem('dev.api-url') ?? getDevApiUrl(window.location.hostname);

registerDevApp(apiUrl, {
  media: createBrowserMediaServices(),
  // A browser has no keychain. AsyncStorage keeps its values in localStorage.
  secureStorage: AsyncStorage,
});
