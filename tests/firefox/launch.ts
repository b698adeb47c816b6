import type { WebDriver } from 'selenium-webdriver';
import { Driver, Options, ServiceBuilder } from 'selenium-webdriver/firefox.js';
import { findFirefox, findGeckodriver } from '../support/firefox';

export type Preferences = Record<string, string | number | boolean>;

/** With no names to look up, Firefox reaches only loopback. */
const OFF_THE_NETWORK: Preferences = {
  'network.dns.disabled': true,
  'network.trr.mode': 5,
  'network.proxy.type': 0,
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  // Heeded only with MOZ_REMOTE_SETTINGS_DEVTOOLS.
  'services.settings.server': 'data:,#remote-settings-dummy/v1',
};

const FRUGAL: Preferences = {
  'dom.ipc.processPrelaunch.enabled': false,
  'browser.newtab.preload': false,
  'ui.prefersReducedMotion': 1,
};

/** Starting it again with the same `profile` folder is the same browser after a restart. */
export async function launchFirefox(profile: string, preferences: Preferences): Promise<WebDriver> {
  // Given both programs, Selenium never runs its own downloader.
  const [firefox, geckodriver] = [findFirefox(), findGeckodriver()];
  if (!firefox || !geckodriver) throw new Error('These tests need Firefox and geckodriver');
  const options = new Options();
  options.setBinary(firefox);
  options.addArguments('-headless', '-width', '1440', '-height', '900', '-profile', profile);
  for (const [name, value] of Object.entries({ ...OFF_THE_NETWORK, ...FRUGAL, ...preferences }))
    options.setPreference(name, value);
  const service = new ServiceBuilder(geckodriver)
    .setHostname('127.0.0.1')
    .setEnvironment({ ...process.env, MOZ_REMOTE_SETTINGS_DEVTOOLS: '1' });
  const driver = Driver.createSession(options, service.build());
  await driver.getSession();
  return driver;
}
