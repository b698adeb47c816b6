import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';
import { EMAIL } from '../../support/account';
import { chromiumLaunchOptions } from '../../support/chromium';
import { serve, type Environment, type ServerProcess } from '../../support/command';
import { temporaryFolder } from '../../support/folders';
import { dataFolderWith } from '../../support/on-disk';
import { App } from './app';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };
export const DESKTOP = { viewport: { width: 1440, height: 900 } };

export interface DeviceOptions extends BrowserContextOptions {
  /** Passing the same folder again is the same browser, started again. */
  profile?: string;
  url?: string;
  /** Leaves Chromium to refuse to keep the site's data, which the app then warns of. */
  mayErase?: boolean;
  /** More of Chromium's flags. */
  flags?: string[];
}

interface Fixtures {
  serverSettings: Environment;
  /** `shn serve`, with one account. */
  server: ServerProcess;
  openDevice: (options?: DeviceOptions) => Promise<App>;
}

/** Every test also fails on a script error, a breach of the content policy or a call to another host. */
export const test = base.extend<Fixtures>({
  serverSettings: [{}, { option: true }],

  async server({ serverSettings }, provide) {
    const server = await serve(await dataFolderWith(EMAIL), serverSettings);
    await provide(server);
    await server.stop();
  },

  async openDevice({ playwright, server }, provide) {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await provide(async ({ profile = temporaryFolder(), ...given } = {}) => {
      const { url = server.url, flags = [], mayErase, ...options } = given;
      const context = await playwright.chromium.launchPersistentContext(profile, {
        ...chromiumLaunchOptions(flags),
        // The worker fetches and compiles the whole build, so only tests that need it allow it.
        serviceWorkers: 'block',
        ...DESKTOP,
        ...options,
      });
      contexts.push(context);
      if (!mayErase)
        await context.addInitScript(() => {
          if (isSecureContext) navigator.storage.persist = () => Promise.resolve(true);
        });
      context.on('weberror', (error) => faults.push(error.error().message));
      context.on('console', (message) => {
        if (message.text().includes('Content Security Policy')) faults.push(message.text());
      });
      context.on('request', (request) => {
        const { protocol, origin } = new URL(request.url());
        if (protocol.startsWith('http') && origin !== new URL(url).origin)
          faults.push(request.url());
      });
      return new App(context.pages()[0] ?? (await context.newPage()), url);
    });
    for (const context of contexts) await context.close();
    expect(faults).toEqual([]);
  },
});

export { expect };
