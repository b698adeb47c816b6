import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** The browser named by CHROMIUM, or else the first one on the PATH. */
export function findChromium(): string | undefined {
  const names = [process.env.CHROMIUM, 'chromium', 'chromium-browser', 'google-chrome'];
  return (
    names.map((name) => name && which.sync(name, { nothrow: true })).find(Boolean) ?? undefined
  );
}

const DISABLED_FEATURES = [
  // The address bar's pop-ups are pages of their own, which take half the time of a new window.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Nor need a process stand ready for the next site.
  'SpareRendererForSitePerProcess',
  // Chromium heeds only the last such list, so this one repeats Playwright's: what calls other hosts,
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // and what gets in the way of driving a page.
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'PaintHolding',
  'SuppressFullscreenFromUnfocusedView',
  'ThirdPartyStoragePartitioning',
];

export function chromiumLaunchOptions(flags: string[] = []): LaunchOptions {
  const disabled = `--disable-features=${DISABLED_FEATURES.join()}`;
  return {
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', disabled, ...flags],
  };
}
