import { keeping } from './keeping.web';
import { log } from './log.web';
import { APP_URL } from './page.web';
import type { Host } from './types';

function onVisibility(isVisible: boolean, listener: () => void) {
  const filter = () => {
    if (document.hidden !== isVisible) listener();
  };
  document.addEventListener('visibilitychange', filter);
  return () => document.removeEventListener('visibilitychange', filter);
}

export const host: Host = {
  ownServerUrl: process.env.EXPO_PUBLIC_DEV_SERVER ?? APP_URL.href.replace(/\/$/, ''),
  isSecure: isSecureContext,
  hasMouse: matchMedia('(pointer: fine)').matches,

  applyTheme({ isDark, page, accent }) {
    const { style } = document.documentElement;
    style.colorScheme = isDark ? 'dark' : 'light';
    style.background = page;
    style.setProperty('--accent', accent);
  },

  applyLanguage({ tag, isRtl }) {
    Object.assign(document.documentElement, { lang: tag, dir: isRtl ? 'rtl' : 'ltr' });
  },

  settleIn() {
    keeping.isAssured().catch(log.failed('asking to keep the notes'));
    // Private windows may refuse; the app then works for as long as it is open.
    if (!__DEV__)
      navigator.serviceWorker
        .register('service-worker.js')
        .catch(log.failed('installing for offline use'));
  },

  onLeave(leave) {
    const stop = onVisibility(false, leave);
    addEventListener('pagehide', leave);
    return () => {
      stop();
      removeEventListener('pagehide', leave);
    };
  },
  onReturn: (back) => onVisibility(true, back),

  enterFullScreen() {
    // An iPhone has no such thing, and any browser may refuse: the slides then fill the window.
    if (document.fullscreenEnabled)
      document.documentElement.requestFullscreen().catch(log.failed('entering full screen'));
    return () => {
      if (document.fullscreenElement)
        document.exitFullscreen().catch(log.failed('leaving full screen'));
    };
  },
};
