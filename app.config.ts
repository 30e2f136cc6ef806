import type { ExpoConfig } from 'expo/config';

import english from './src/locales/native/en.json';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
  throw new Error(`A release build needs an https:// EXPO_PUBLIC_API_URL, got "${apiUrl ?? ''}"`);
}

const APP_ID = 'com.sitehour.app';
/** The stores refuse an upload whose number is not higher than the previous one. */
const BUILD_NUMBER = 1;
const BRAND_COLOR = '#5B4CCC';

const config: ExpoConfig = {
  name: 'Sitehour',
  slug: 'sitehour',
  scheme: 'sitehour',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    en: './src/locales/native/en.json',
    'pt-BR': './src/locales/native/pt-BR.json',
    es: './src/locales/native/es.json',
  },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    // Without it the app has no FCM token, and shows notifications only in its own list.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    // The queue and the cache hold personal data.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-font',
    [
      'expo-build-properties',
      // Before Android 10 (API 29), the camera also needs WRITE_EXTERNAL_STORAGE.
      { ios: { enableSceneSupport: true }, android: { minSdkVersion: 29 } },
    ],
    ['expo-localization', { supportedLocales: ['en', 'pt-BR', 'es'] }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'default' },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: english.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: english.ios.NSPhotoLibraryUsageDescription,
        cameraPermission: english.ios.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#FBFCFD',
        dark: { backgroundColor: '#000000' },
      },
    ],
  ],
};

export default config;
