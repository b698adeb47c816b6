import type { ExpoConfig } from 'expo/config';
import manifest from './package.json';

const APP_ID = 'org.selfhostednotes.app';
const FACE_ID = 'To unlock your notes.';

const config: ExpoConfig = {
  name: 'Self Hosted Notes',
  slug: 'self-hosted-notes',
  scheme: 'shn',
  version: manifest.version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { NSLocalNetworkUsageDescription: 'To sync with a server on your own network.' },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
      'android.permission.READ_MEDIA_IMAGES',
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
    './plugins/home-servers',
  ],
  // The web build names its files relatively, so that it runs under any sub-path.
  experiments: { baseUrl: process.env.SHN_RELATIVE_URLS ? '.' : undefined },
};

export default config;
