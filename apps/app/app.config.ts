import type { ExpoConfig } from 'expo/config';
import reasons from './assets/permission-reasons.json';
import manifest from './package.json';

const APP_ID = 'org.selfhostednotes.app';
const BRAND = '#B4451F';
const MOST_SHARED_FILES = 50;
const { faceId, photos, network } = reasons.en;

/** iOS shows these itself, so they cannot come from the app's translations. */
const locales = Object.fromEntries(
  Object.entries(reasons).map(([language, reason]) => [
    language,
    {
      ios: {
        NSFaceIDUsageDescription: reason.faceId,
        NSCameraUsageDescription: reason.photos,
        NSPhotoLibraryUsageDescription: reason.photos,
        NSLocalNetworkUsageDescription: reason.network,
      },
    },
  ]),
);

const config: ExpoConfig = {
  name: 'Self Hosted Notes',
  slug: 'self-hosted-notes',
  scheme: 'shn',
  version: manifest.version,
  icon: './assets/icon.png',
  locales,
  orientation: 'default',
  updates: { enabled: false },
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { NSLocalNetworkUsageDescription: network },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BRAND,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.DETECT_SCREEN_CAPTURE',
    ],
  },
  web: { output: 'single' },
  plugins: [
    './plugins/without-push',
    ['expo-router', { sitemap: false }],
    'expo-sqlite',
    [
      'expo-image-picker',
      {
        microphonePermission: false,
        cameraPermission: photos,
        photosPermission: photos,
      },
    ],
    ['expo-secure-store', { faceIDPermission: faceId }],
    ['expo-local-authentication', { faceIDPermission: faceId }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: BRAND }],
    ['expo-localization', { supportedLocales: Object.keys(locales) }],
    'expo-background-task',
    [
      'expo-sharing',
      {
        android: { enabled: true, singleShareMimeTypes: ['*/*'], multipleShareMimeTypes: ['*/*'] },
        ios: {
          enabled: true,
          activationRule: {
            supportsText: true,
            supportsWebUrlWithMaxCount: 1,
            supportsImageWithMaxCount: MOST_SHARED_FILES,
            supportsMovieWithMaxCount: MOST_SHARED_FILES,
            supportsFileWithMaxCount: MOST_SHARED_FILES,
          },
        },
      },
    ],
    './plugins/home-servers',
    './plugins/without-cloud-backup',
  ],
  // The web build names its files relatively, so that it runs under any sub-path.
  experiments: { baseUrl: process.env.SHN_RELATIVE_URLS ? '.' : undefined },
};

export default config;
