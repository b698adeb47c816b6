import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as capture from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { DeviceLock } from './types';

export const deviceLock: DeviceLock | null = {
  async ask(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'not-set-up';
    return (await authenticateAsync({ promptMessage })).success ? 'passed' : 'refused';
  },
  hideFromSwitcher() {
    // Android has one switch for the app switcher and for screenshots.
    if (Platform.OS === 'android') {
      void capture.preventScreenCaptureAsync();
      return () => void capture.allowScreenCaptureAsync();
    }
    void capture.enableAppSwitcherProtectionAsync(1);
    return () => void capture.disableAppSwitcherProtectionAsync();
  },
};
