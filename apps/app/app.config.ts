import type { ExpoConfig } from 'expo/config';
import manifest from './package.json';

const APP_ID = 'org.selfhostednotes.app';
const BRAND = '#B4451F';
const LANGUAGES = ['en', 'de', 'es', 'fr', 'ar', 'ja', 'zh-Hans'];
const MOST_SHARED_FILES = 50;
const FACE_ID = 'To unlock your notes.';

const config: ExpoConfig = {
  name: 'Self Hosted Notes',
  slug: 'self-hosted-notes',
  scheme: 'shn',
  version: manifest.version,
  icon: './assets/icon.png',
  orientation: 'default',
  updates: { enabled: false },
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { NSLocalNetworkUsageDescription: 'To sync with a server on your own network.' },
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
        cameraPermission: 'To put a photo in a note.',
        photosPermission: 'To put a photo in a note.',
      },
    ],
    ['expo-secure-store', { faceIDPermission: FACE_ID }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: BRAND }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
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
