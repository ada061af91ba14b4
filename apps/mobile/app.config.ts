// Lets Expo's config loader import the workspace packages, which are TypeScript source.
import 'tsx/cjs';
import { APP_URL_SCHEME } from '@repo/contracts';
import { DARK_COLORS, LIGHT_COLORS } from '@repo/design-tokens';
import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'com.example.meetingadmin';

if (
  process.env.EAS_BUILD_PROFILE &&
  process.env.EAS_BUILD_PROFILE !== 'development' &&
  !process.env.EXPO_PUBLIC_API_URL
) {
  throw new Error('EXPO_PUBLIC_API_URL is required for a release build');
}

const config: ExpoConfig = {
  name: 'Meetings',
  slug: 'meeting-scheduling-admin',
  scheme: APP_URL_SCHEME,
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    // The offline cache holds client data, which must not travel in a device backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: LIGHT_COLORS.accent,
    },
    blockedPermissions: ['android.permission.WRITE_CONTACTS'],
  },
  plugins: [
    ['expo-router', { root: './src/app' }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-localization',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 96,
        backgroundColor: LIGHT_COLORS.background,
        dark: { backgroundColor: DARK_COLORS.background },
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: LIGHT_COLORS.accent }],
    ['expo-contacts', { contactsPermission: 'Choose people from your contacts to add as clients.' }],
    [
      'expo-media-library',
      {
        photosPermission: false,
        savePhotosPermission: 'Save your booking QR code to your photos.',
        granularPermissions: [],
      },
    ],
  ],
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default config;
