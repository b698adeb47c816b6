import { chromium } from '@playwright/test';
import { openPorts } from '@shn/cli/platform';
import { EXPECTED_VECTORS, readVectors } from '@shn/core/self-check';
import { keyStoreIn, webPrimitives } from '@shn/crypto';
import { build } from 'esbuild';
import { expect, onTestFinished, test } from 'vitest';
import { chromiumLaunchOptions, findChromium } from '../support/chromium';
import { temporaryFolder } from '../support/folders';

test('the adapter for Node and phones reads the vectors', async () => {
  const { crypto, keyStore } = openPorts(temporaryFolder());
  expect(await readVectors(crypto, keyStore)).toEqual(EXPECTED_VECTORS);
});

test('the WebCrypto adapter reads the vectors', async () => {
  const keyStore = keyStoreIn(openPorts(temporaryFolder()).secrets, webPrimitives);
  expect(await readVectors(webPrimitives, keyStore)).toEqual(EXPECTED_VECTORS);
});

const IN_BROWSER = `
  import { createStore, values } from 'idb-keyval';
  import { cryptoPorts } from './apps/app/src/platform/crypto.web';
  import { STORAGE_NAME } from './apps/app/src/platform/page.web';
  import { readVectors } from '@shn/core/self-check';
  globalThis.results = readVectors(cryptoPorts.crypto, cryptoPorts.keyStore).then(async (read) => {
    await cryptoPorts.keyStore.keep('id', new Uint8Array(32));
    const [kept] = await values(createStore(STORAGE_NAME + ' keys', 'keys'));
    return [read, await crypto.subtle.exportKey('raw', kept).catch(({ name }) => name)];
  });`;

test.runIf(findChromium() ?? process.env.CI)(
  "the web app's adapters read the vectors in Chromium, and its kept key cannot be exported",
  async () => {
    const bundle = await build({
      stdin: { contents: IN_BROWSER, resolveDir: '.' },
      bundle: true,
      write: false,
    });
    const browser = await chromium.launch(chromiumLaunchOptions());
    onTestFinished(() => browser.close());
    const page = await browser.newPage();
    // Answered here and never sent: WebCrypto only needs the page to have a secure origin.
    await page.route('**/*', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
    await page.goto('https://notes.example.org/');

    const results: unknown = await page.evaluate(`${bundle.outputFiles[0]?.text}; results`);

    expect(results).toEqual([EXPECTED_VECTORS, 'InvalidAccessError']);
  },
);
