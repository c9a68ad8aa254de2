import { Platform } from 'react-native';

/** Build-time settings, inlined by Expo from `EXPO_PUBLIC_*` environment variables. */
export interface Settings {
  apiUrl: string;
  appleServicesId: string;
  googleClientId: string;
}

function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} was not set when the app was bundled`);
  return value;
}

export function readSettings(): Settings {
  return {
    apiUrl: requireSetting('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL),
    appleServicesId: requireSetting(
      'EXPO_PUBLIC_APPLE_SERVICES_ID',
      process.env.EXPO_PUBLIC_APPLE_SERVICES_ID,
    ),
    googleClientId:
      Platform.OS === 'ios'
        ? requireSetting(
            'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID',
            process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
          )
        : requireSetting(
            'EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID',
            process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
          ),
  };
}
