import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** The browser named by CHROMIUM, or else the first one on the PATH. */
export function findChromium(): string | undefined {
  const names = [process.env.CHROMIUM, 'chromium', 'chromium-browser', 'google-chrome'];
  return (
    names.map((name) => name && which.sync(name, { nothrow: true })).find(Boolean) ?? undefined
  );
}

export function chromiumLaunchOptions(): LaunchOptions {
  return { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] };
}
