// Lets Expo's config loader import the workspace packages, which are TypeScript source.
import 'tsx/cjs';
import { ANDROID_CHANNEL_ID, APP_URL_SCHEME } from '@repo/contracts';
import { DARK_COLORS, LIGHT_COLORS } from '@repo/design-tokens';
import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'com.example.meetingadmin';
const SAVE_PHOTOS_TEXT = 'Save your booking QR code to your photos.';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const buildProfile = process.env.EAS_BUILD_PROFILE ?? 'development';
const isReleaseBuild = buildProfile !== 'development' || process.env.NODE_ENV === 'production';

// Both platforms refuse plain HTTP in a release build.
if (isReleaseBuild && !apiUrl.trim().startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https URL in a release build, received "${apiUrl}"`);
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
    // The path of the Firebase configuration, without which Android gets no push token.
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // Libraries and the project template request these, but the app uses none of them.
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
    ],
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
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: LIGHT_COLORS.accent, defaultChannel: ANDROID_CHANNEL_ID },
    ],
    ['expo-contacts', { contactsPermission: 'Choose people from your contacts to add as clients.' }],
    [
      'expo-media-library',
      {
        // The app never asks to read photos, but the App Store requires this text because the library could.
        photosPermission: SAVE_PHOTOS_TEXT,
        savePhotosPermission: SAVE_PHOTOS_TEXT,
        granularPermissions: [],
      },
    ],
  ],
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default config;
