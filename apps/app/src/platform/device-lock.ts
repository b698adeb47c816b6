import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as capture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { log } from './log';
import type { DeviceLock } from './types';

export const deviceLock: DeviceLock | null = {
  async ask(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'not-set-up';
    return (await authenticateAsync({ promptMessage })).success ? 'passed' : 'refused';
  },
  hideFromSwitcher() {
    const failed = log.failed('hiding from the app switcher');
    // Android has one switch for the app switcher and for screenshots.
    if (Platform.OS === 'android') {
      capture.preventScreenCaptureAsync().catch(failed);
      return () => void capture.allowScreenCaptureAsync().catch(failed);
    }
    capture.enableAppSwitcherProtectionAsync(1).catch(failed);
    return () => void capture.disableAppSwitcherProtectionAsync().catch(failed);
  },
};
