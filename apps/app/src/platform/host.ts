import { reloadAppAsync } from 'expo';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AppState, I18nManager } from 'react-native';
import { log } from './log';
import type { Host } from './types';

function onActivity(isActive: boolean, listener: () => void) {
  const subscription = AppState.addEventListener('change', (state) => {
    if ((state === 'active') === isActive) listener();
  });
  return () => subscription.remove();
}

export const host: Host = {
  ownServerUrl: null,
  isSecure: true,
  hasMouse: false,
  applyTheme: ({ page }) =>
    void setBackgroundColorAsync(page).catch(log.failed('colouring the window')),
  applyLanguage({ isRtl, mayRestart }) {
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    if (mayRestart && isRtl !== I18nManager.isRTL) reloadAppAsync().catch(log.failed('restarting'));
  },
  settleIn: () => undefined,
  enterFullScreen: () => () => undefined,
  onLeave: (leave) => onActivity(false, leave),
  onReturn: (back) => onActivity(true, back),
};
