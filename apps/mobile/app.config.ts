import type { ExpoConfig } from 'expo/config';

import { firebaseFiles } from './firebase-files';
import locales from './locales/system.json';
import { version } from './package.json';
import palette from './theme/palette.json';

const APP_ID = process.env.APP_ID || 'com.example.ssamji';

const FONT_WEIGHTS = { Regular: 400, SemiBold: 600, Bold: 700 };
const fonts = Object.entries(FONT_WEIGHTS).map(([name, weight]) => ({
  path: `./assets/fonts/Pretendard-${name}.otf`,
  weight,
}));

/** The template or a library asks for each of these, and the app uses none. */
const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WRITE_CONTACTS',
  'WRITE_EXTERNAL_STORAGE',
];

const FIREBASE_PLUGINS: ExpoConfig['plugins'] = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

const prompts = locales.en.ios;

export default {
  name: 'Ssamji',
  slug: 'ssamji',
  scheme: 'ssamji',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales,
  extra: { crashReports: Boolean(firebaseFiles) },
  web: { output: 'single', favicon: './assets/favicon.png' },
  ios: { bundleIdentifier: APP_ID, googleServicesFile: firebaseFiles?.ios },
  android: {
    package: APP_ID,
    googleServicesFile: firebaseFiles?.android,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: palette.brand },
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true }, sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: palette.brand },
    ],
    [
      'expo-font',
      {
        ios: { fonts: fonts.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Pretendard', fontDefinitions: fonts }] },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: prompts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-contacts', { contactsPermission: prompts.NSContactsUsageDescription }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-build-properties',
      {
        android: { usesCleartextTraffic: false },
        ios: { useFrameworks: 'static', enableSceneSupport: true },
      },
    ],
    ...(firebaseFiles ? FIREBASE_PLUGINS : []),
  ],
} satisfies ExpoConfig;
