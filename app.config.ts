// Lets Expo's config loader import the TypeScript modules below.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { enPermissionPrompts, ptBrPermissionPrompts } from './config/permissionPrompts';
import { readReleaseEnvironment } from './config/releaseEnvironment';
import { withNotificationIcon } from './config/withNotificationIcon';
import { LANGUAGES } from './domain/catalog';
import { APP_SCHEME, APPLICATION_ID } from './domain/links';
import type { ReleaseSettings } from './src/services/releaseSettings';
import { palettes } from './src/theme/colors';

const environment = readReleaseEnvironment(process.env);
const { SENTRY_ORG, SENTRY_PROJECT, SENTRY_AUTH_TOKEN } = process.env;

const settings: ReleaseSettings = {
  firebase: {
    apiKey: environment.FIREBASE_API_KEY,
    projectId: environment.FIREBASE_PROJECT_ID,
    appId: environment.FIREBASE_APP_ID,
  },
  forceLongPolling: process.env.FIRESTORE_FORCE_LONG_POLLING === 'true',
  sentryDsn: environment.SENTRY_DSN,
  operatorName: environment.OPERATOR_NAME,
  supportEmail: environment.SUPPORT_EMAIL,
  hasIosGoogleMapsKey: true,
};

const plugins: ExpoConfig['plugins'] = [
  ['expo-router', { sitemap: false }],
  ['expo-localization', { supportedLocales: LANGUAGES }],
  ['expo-dev-client', { addGeneratedScheme: false }],
  [
    'expo-splash-screen',
    {
      image: './assets/images/splash-light.png',
      imageWidth: 160,
      backgroundColor: palettes.light.background,
      dark: { image: './assets/images/splash-dark.png', backgroundColor: palettes.dark.background },
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: enPermissionPrompts.NSLocationWhenInUseUsageDescription,
      motionUsagePermission: enPermissionPrompts.NSMotionUsageDescription,
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
    },
  ],
  [
    'expo-image-picker',
    {
      photosPermission: enPermissionPrompts.NSPhotoLibraryUsageDescription,
      cameraPermission: false,
      microphonePermission: false,
    },
  ],
  [
    'react-native-maps',
    {
      androidGoogleMapsApiKey: environment.GOOGLE_MAPS_ANDROID_KEY,
      iosGoogleMapsApiKey: environment.GOOGLE_MAPS_IOS_KEY,
    },
  ],
  [
    'expo-build-properties',
    // Gradle finds app.notifee:core only in the package's own Maven repository.
    { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
  ],
];

// Without credentials, the plugin's source-map upload would fail the native build.
if (SENTRY_ORG && SENTRY_PROJECT && SENTRY_AUTH_TOKEN) {
  plugins.push([
    '@sentry/react-native/expo',
    { organization: SENTRY_ORG, project: SENTRY_PROJECT },
  ]);
}

/** The project template, the image picker and Notifee declare these, and Earshot uses none. */
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'FOREGROUND_SERVICE',
  'READ_EXTERNAL_STORAGE',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

export default withNotificationIcon({
  name: 'Earshot',
  slug: 'earshot',
  scheme: APP_SCHEME,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: { en: { ios: enPermissionPrompts }, 'pt-BR': { ios: ptBrPermissionPrompts } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy the session and the cached chats off the device.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
      backgroundColor: palettes.dark.background,
    },
    permissions: ['android.permission.POST_NOTIFICATIONS'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins,
  experiments: { reactCompiler: true },
  extra: settings,
});
