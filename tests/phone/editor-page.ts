// Runs the page that a phone loads into its web view, as `expo export` wrote it, in Chromium. This
// script plays the native side of Expo's bridge.
import { chromium, expect } from '@playwright/test';
import { ENGLISH_LABELS, LIGHT_PALETTE } from '@shn/editor/contract';
import { cpSync, readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { chromiumLaunchOptions } from '../support/chromium';

const exported = resolve(process.argv[2] ?? '');
const folder = join(exported, 'www.bundle');
// A native build puts the public folder beside the page.
cpSync(join(exported, 'vendor'), join(folder, 'vendor'), { recursive: true });

const BODY = '# Title\n\n[[Other]] $x^2$ ![](:/icon)\n\n```mermaid\ngraph LR; A-->B\n```\n\nend';
const icon = {
  kind: 'file',
  id: 'icon',
  name: 'icon.png',
  mime: 'image/png',
  size: 1,
  state: 'ready',
};
const iconUrl = pathToFileURL('apps/app/assets/icon.png').href;
const calls: Record<string, unknown[]> = {};
const ANSWERS: Record<string, (argument: { kind?: string }) => unknown> = {
  load: () => BODY,
  resolve: ({ kind }) => (kind === 'id' ? { ...icon, url: iconUrl } : null),
};
const initialProps = {
  names: ['load', 'resolve', 'onChange', 'onOverview', 'onPrintable', 'onFile', 'onPart'],
  props: {
    page: 'editor',
    offer: null,
    options: {
      ...{
        mode: 'split',
        readOnly: false,
        plainSource: false,
        spellCheck: false,
        measure: 720,
        gutter: 20,
      },
      ...{ palette: LIGHT_PALETTE, fontSize: 17, labels: ENGLISH_LABELS, vendorUrl: 'vendor/' },
    },
  },
};

const browser = await chromium.launch(chromiumLaunchOptions(['--allow-file-access-from-files']));
try {
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
  const faults: string[] = [];
  page.on('pageerror', ({ message }) => faults.push(message));
  await page.exposeFunction('native', (message: string) => {
    const { type, data } = JSON.parse(message) as {
      type: string;
      data: { actionId: string; args: [object] };
    };
    if (type !== '$$native_action') return null;
    calls[data.actionId] = data.args;
    return {
      type: '$$native_action_result',
      data: { ...data, result: ANSWERS[data.actionId]?.(data.args[0]) },
    };
  });
  await page.addInitScript(`window.ReactNativeWebView = {
    injectedObjectJson: () => ${JSON.stringify(JSON.stringify({ EXPO_DOM_HOST_OS: 'android', initialProps }))},
    postMessage: (message) => native(message).then((detail) => detail && dispatchEvent(new CustomEvent('$$dom_event', { detail }))),
  }`);
  const html = readdirSync(folder).find((name) => name.endsWith('.html')) ?? '';
  await page.goto(pathToFileURL(join(folder, html)).href);

  const preview = page.getByRole('document', { name: ENGLISH_LABELS.preview });
  for (const part of ['h1', 'a[data-title=Other]', '.katex', 'img[src^="file:"]']) {
    await expect(preview.locator(part)).toBeVisible({ timeout: 30_000 });
  }

  await page.getByRole('textbox').press('ControlOrMeta+End');
  await page.evaluate("_domRefProxy.run('task')");
  await expect.poll(() => calls.onChange).toEqual([BODY.replace('end', '- [ ] end')]);

  await page.evaluate("_domRefProxy.preparePrint('Title')");
  await expect
    .poll(() => JSON.stringify(calls.onPrintable), { timeout: 30_000 })
    .toMatch(/data:image\/png[^]*svg/);

  await page.getByRole('textbox').evaluate((editor) => {
    const clipboardData = new DataTransfer();
    clipboardData.items.add(new File(['pixels'], 'a.png', { type: 'image/png' }));
    editor.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
  });
  await expect
    .poll(() => calls.onFile)
    .toEqual([0, { filename: 'a.png', mime: 'image/png', size: 6 }]);
  for (const [offset, part] of [
    [3, 'els'],
    [6, ''],
  ] as const) {
    await page.evaluate(`_domRefProxy.sendPart(0, ${offset}, 100)`);
    await expect.poll(() => calls.onPart).toEqual([0, btoa(part)]);
  }

  await expect(page.addScriptTag({ content: 'window.hasRun = true' })).rejects.toThrow(
    /Content Security Policy/,
  );
  expect(faults).toEqual([]);
  console.log("The phone's editor page works in Chromium.");
} finally {
  await browser.close();
}
