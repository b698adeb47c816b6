// Plays react-native-webview in Chromium, under the app's real end of the bridge.
import type { Browser, Page } from '@playwright/test';
import { LinkToPage } from '../../apps/app/src/editor/page/link-to-page';

export interface WebView {
  page: Page;
  link: LinkToPage;
  /** Bytes in both directions, and requests for the native focus. */
  seen: { bytes: number; focusRequests: number };
  faults: string[];
}

/** Expo's own script throws this on Android, which gives it its object only after the page's load. */
const LATE_OBJECT = /^Failed to parse injectedObjectJson/;

export async function openWebView(
  browser: Browser,
  system: 'android' | 'ios',
  url: string,
  props: object,
): Promise<WebView> {
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
  const seen = { bytes: 0, focusRequests: 0 };
  const faults: string[] = [];
  page.on('pageerror', ({ message }) => {
    if (system === 'ios' || !LATE_OBJECT.test(message)) faults.push(message);
  });

  const link = new LinkToPage({
    injectJavaScript(script) {
      seen.bytes += Buffer.byteLength(script);
      page
        .evaluate(script)
        .catch((error: unknown) => page.isClosed() || faults.push(String(error)));
    },
    requestFocus: () => seen.focusRequests++,
    onRestarted: () => faults.push('The page started over'),
  });
  link.setProps(props);
  await page.exposeFunction('postToApp', (message: string) => {
    seen.bytes += Buffer.byteLength(message);
    link.receive(message);
  });

  const object = JSON.stringify({
    EXPO_DOM_HOST_OS: system,
    initialProps: { names: [], props: {} },
  });
  await page.addInitScript(`window.ReactNativeWebView = {
    postMessage: (message) => void postToApp(message),
    ${system === 'ios' ? `injectedObjectJson: () => \`${object}\`` : ''}
  }`);
  await page.goto(url);
  return { page, link, seen, faults };
}
