// Checks what `expo prebuild` writes. It works on a copy, to spare a developer's own native folders.
import assert from 'node:assert/strict';
import { cpSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { run } from '../../scripts/run';
import { linkedModules } from './linked-modules';
import { checkPermissions, checkUsageDescriptions } from './permissions';

const COPY = 'apps/app/.expo/prebuild';

rmSync(COPY, { recursive: true, force: true });
for (const name of ['package.json', 'app.config.ts', 'assets', 'plugins']) {
  cpSync(join('apps/app', name), join(COPY, name), { recursive: true });
}
run('expo prebuild --no-install', COPY, { EXPO_NO_GIT_STATUS: '1' });
const read = (path: string) => readFileSync(join(COPY, path), 'utf8');

const manifest = read('android/app/src/main/AndroidManifest.xml');
assert.match(manifest, /android:allowBackup="false"/);
assert.match(manifest, /android:networkSecurityConfig="@xml\/network_security_config"/);
assert.match(read('android/app/src/main/res/xml/network_security_config.xml'), /src="user"/);
for (const permission of ['SYSTEM_ALERT_WINDOW', 'RECORD_AUDIO', 'READ_MEDIA_IMAGES']) {
  assert.match(manifest, new RegExp(`permission\\.${permission}" tools:node="remove"`));
}
assert.match(manifest, /expo\.modules\.updates\.ENABLED" android:value="false"/);
assert.match(manifest, /android:supportsRtl="true"/);
assert.match(manifest, /android:screenOrientation="unspecified"/);
assert.match(manifest, /android:enableOnBackInvokedCallback="false"/);
assert.match(manifest, /action\.SEND"[^]*action\.SEND_MULTIPLE"/);
assert.deepEqual(checkPermissions(manifest), [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
]);
assert.match(manifest, /FirebaseInitProvider" tools:node="remove"/);

const activity = read('android/app/src/main/java/org/selfhostednotes/app/MainActivity.kt');
assert.ok(linkedModules('android').some(({ name }) => name === 'android-system'));
assert.match(activity, /incoming\.onCreate\(savedInstanceState\)[^}]*super\.onCreate/);
assert.match(activity, /incoming\.onNewIntent\(intent\)\s+super\.onNewIntent/);

assert.doesNotMatch(read('ios/SelfHostedNotes/SelfHostedNotes.entitlements'), /aps-environment/);

const infoPlist = read('ios/SelfHostedNotes/Info.plist');
checkUsageDescriptions(infoPlist);
// The system reads these, and no module's source names them.
for (const key of ['NSPhotoLibraryAddUsageDescription', 'NSLocalNetworkUsageDescription']) {
  assert.match(infoPlist, new RegExp(`<key>${key}</key>`));
}
assert.match(infoPlist, /<key>NSAllowsLocalNetworking<\/key>\s*<true\/>/);
assert.match(infoPlist, /<key>UIBackgroundModes<\/key>[^]*<string>processing</);
assert.match(infoPlist, /<key>CFBundleLocalizations<\/key>[^]*<string>ar</);
assert.match(
  infoPlist,
  /<key>BGTaskSchedulerPermittedIdentifiers<\/key>[^]*backgroundtask\.processing</,
);
assert.match(infoPlist, /<key>ExpoShareIntoAppGroupId<\/key>\s*<string>group\./);
assert.match(infoPlist, /<key>UIApplicationSceneManifest<\/key>[^]*>EXExpoAppSceneDelegate</);
assert.match(read('ios/expo-sharing-extension/Info.plist'), /NSExtensionActivationSupportsText/);
assert.match(
  read('ios/SelfHostedNotes/Supporting/de.lproj/InfoPlist.strings'),
  /NSFaceID.*Notizen/,
);
assert.doesNotMatch(infoPlist, /NSMicrophoneUsageDescription/);

// Expo's scene delegate makes the window and starts React Native, and stops the app without a factory.
const appDelegate = read('ios/SelfHostedNotes/AppDelegate.swift');
assert.match(appDelegate, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
assert.doesNotMatch(appDelegate, /UIWindow\(frame|startReactNative/);
assert.match(appDelegate, /connectedScenes\.isEmpty[^]*initializeReactHost/);
assert.match(appDelegate, /performActionFor shortcutItem[^]*"shn:\/\/new\?kind="/);
assert.match(appDelegate, /didFinishLaunchingWithOptions[^]*isExcludedFromBackup = true/);

rmSync(COPY, { recursive: true });
console.log('The native projects are as they should be.');
