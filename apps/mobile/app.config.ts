import 'tsx/cjs';

import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { colors } from './src/theme/tokens';

const APPLICATION_ID = 'app.whozit';
const PICK_PERMISSION_TEXT =
  'Whozit opens only the video you choose, so you can hide someone in it.';
const SAVE_PERMISSION_TEXT = 'Whozit adds your finished video to Photos when you tap Save.';

// Libraries declare these, but the system picker and an add-only save need none of them.
const BLOCKED_ANDROID_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_AUDIO',
  'SYSTEM_ALERT_WINDOW',
];

// Absolute, so that a config in another directory can extend this one.
const getAssetPath = (fileName: string) => path.join(__dirname, 'assets', fileName);

const config: ExpoConfig = {
  name: 'Whozit',
  slug: 'whozit',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  // Google redirects to the application id, which Android does not register as a scheme by itself.
  scheme: ['whozit', APPLICATION_ID],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.page,
  icon: getAssetPath('icon.png'),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      monochromeImage: getAssetPath('adaptive-icon.png'),
      backgroundColor: colors.page,
    },
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      { image: getAssetPath('splash-icon.png'), imageWidth: 120, backgroundColor: colors.page },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PICK_PERMISSION_TEXT,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PICK_PERMISSION_TEXT,
        savePhotosPermission: SAVE_PERMISSION_TEXT,
        granularPermissions: [],
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
  ],
  experiments: { typedRoutes: true },
};

export default config;
