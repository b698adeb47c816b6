import type { ExpoConfig } from 'expo/config';
import reasons from './assets/permission-reasons.json';
import manifest from './package.json';

const APP_ID = 'org.selfhostednotes.app';
const BRAND = '#B4451F';
const MOST_SHARED_FILES = 50;
const { faceId, photos, savePhoto, network } = reasons.en;

/** iOS shows these itself, so they cannot come from the app's translations. */
const locales = Object.fromEntries(
  Object.entries(reasons).map(([language, reason]) => [
    language,
    {
      ios: {
        NSFaceIDUsageDescription: reason.faceId,
        NSCameraUsageDescription: reason.photos,
        NSPhotoLibraryUsageDescription: reason.photos,
        NSPhotoLibraryAddUsageDescription: reason.savePhoto,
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
    infoPlist: {
      NSLocalNetworkUsageDescription: network,
      // The share sheet's Save Image runs under this app's name.
      NSPhotoLibraryAddUsageDescription: savePhoto,
    },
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
    // `tests/phone/permissions.ts` says why no linked code needs each of these.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
      'android.permission.READ_MEDIA_IMAGES',
    ],
  },
  web: { output: 'single' },
  plugins: [
    './plugins/without-push',
    // An app that is built with Xcode 27 does not launch without it.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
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
    './plugins/background-launch',
    './plugins/entry-points',
    './plugins/home-servers',
    './plugins/without-cloud-backup',
  ],
  // The web build names its files relatively, so that it runs under any sub-path.
  experiments: { baseUrl: process.env.SHN_RELATIVE_URLS ? '.' : undefined },
};

export default config;
