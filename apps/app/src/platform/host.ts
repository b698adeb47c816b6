import { setBackgroundColorAsync } from 'expo-system-ui';
import { AppState } from 'react-native';
import type { Host } from './types';

export const host: Host = {
  ownServerUrl: null,
  isSecure: true,
  applyTheme: ({ page }) => void setBackgroundColorAsync(page),
  settleIn: () => undefined,
  enterFullScreen: () => () => undefined,
  onLeave(leave) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') leave();
    });
    return () => subscription.remove();
  },
  // A phone gives an app seconds to finish, which is enough for a real save.
  keepRescued: () => undefined,
  readRescued: () => [],
};
