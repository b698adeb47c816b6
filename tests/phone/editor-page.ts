// Runs the page that a phone loads into its web view, as `expo export` wrote it, in Chromium.
import { chromium, expect } from '@playwright/test';
import { LiveDocument } from '@shn/core/live-document';
import { ENGLISH_LABELS, LIGHT_PALETTE } from '@shn/editor/contract';
import { Trail } from '@shn/editor/trail';
import { cpSync, readdirSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { SCRATCH } from '../../apps/app/src/editor/page/scratch';
import { chromiumLaunchOptions } from '../support/chromium';
import { pdfOf } from '../support/pdf';
import { openWebView, type WebView } from './web-view';

const exported = resolve(process.argv[2] ?? '');
const folder = join(exported, 'www.bundle');
// A native build puts the public folder beside the page.
cpSync(join(exported, 'vendor'), join(folder, 'vendor'), { recursive: true });
const html = readdirSync(folder).find((name) => name.endsWith('.html')) ?? '';

const BODY = '# Title\n\n[[Other]] $x^2$ ![](:/icon)\n\n```mermaid\ngraph LR; A-->B\n```\n\nend';
const LONG_BODY = `# Long\r\n\r\n${'A paragraph of a long note, and 😀 too.\r\n\r\n'.repeat(5000)}`;
const ICON = {
  ...{ kind: 'file', id: 'icon', name: 'icon.png', mime: 'image/png', size: '1 B' },
  ...{ state: 'ready', url: pathToFileURL('apps/app/assets/icon.png').href },
};
const OPTIONS = {
  ...{ mode: 'edit', readOnly: false, plainSource: false, spellCheck: false },
  ...{ measure: 720, gutter: 20, fontSize: 17, palette: LIGHT_PALETTE },
  ...{ labels: ENGLISH_LABELS, vendorUrl: 'vendor/' },
};
const HEARD = [
  ...['onChange', 'onFollow', 'onOverview', 'onScrolledAway', 'onCursor', 'onPrintable'],
  ...['onTypingPlace', 'onPosition', 'onFile', 'onPart', 'onSlide', 'onDrawn', 'save', 'view'],
];

const browser = await chromium.launch(chromiumLaunchOptions(['--allow-file-access-from-files']));
const views: WebView[] = [];

/** `calls` has the arguments of the page's last call to each function. */
async function open(system: 'android' | 'ios', body: string, given: object = {}) {
  const calls: Record<string, unknown[] | undefined> = {};
  const propsWith = (more: object) => ({
    page: 'editor',
    offer: null,
    options: { ...OPTIONS },
    load: () => body,
    loadPast: () => null,
    resolve: ({ kind }: { kind: string }) => (kind === 'id' ? ICON : null),
    ...Object.fromEntries(
      HEARD.map((name) => [name, (...args: unknown[]) => void (calls[name] = args)]),
    ),
    ...given,
    ...more,
  });
  const url = pathToFileURL(join(folder, html)).href;
  const view = await openWebView(browser, system, url, propsWith({}));
  views.push(view);
  const render = (more: object = {}) => view.link.setProps(propsWith(more));
  return { ...view, calls, render };
}

async function showsPrintsAndPastes() {
  const options = { ...OPTIONS, mode: 'split' };
  const { page, link, calls, seen } = await open('ios', BODY, { options, heading: '"`${a}\\' });
  const preview = page.getByRole('document', { name: ENGLISH_LABELS.preview });
  for (const part of ['h1', 'a[data-title=Other]', '.katex', 'img[src^="file:"]']) {
    await expect(preview.locator(part)).toBeVisible({ timeout: 30_000 });
  }

  await page.getByRole('textbox').press('ControlOrMeta+End');
  link.call('run', ['task']);
  await expect.poll(() => calls.onChange).toEqual([BODY.replace('end', '- [ ] end')]);
  await expect.poll(() => seen.focusRequests).toBe(1);

  link.call('preparePrint', ['Title']);
  await expect
    .poll(() => JSON.stringify(calls.onPrintable ?? ''), { timeout: 30_000 })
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
    link.call('sendPart', [0, offset, 100]);
    await expect.poll(() => calls.onPart).toEqual([0, btoa(part)]);
  }

  await expect(page.addScriptTag({ content: 'window.hasRun = true' })).rejects.toThrow(
    /Content Security Policy/,
  );
}

async function sendsKeystrokesAsChanges() {
  const { page, link, calls, seen, render } = await open('android', LONG_BODY);
  link.call('focus', ['end']);
  await expect.poll(() => calls.onOverview, { timeout: 30_000 }).toBeDefined();
  const offer = { id: 1, replaces: LONG_BODY, body: `From elsewhere\r\n${LONG_BODY}` };
  const shown = offer.body.replaceAll('\r\n', '\n');
  calls.onOverview = undefined;
  render({ offer });
  await expect.poll(() => calls.onFollow?.[0]).toBe(1);
  await expect.poll(() => calls.onOverview).toBeDefined();

  calls.onOverview = undefined;
  seen.bytes = 0;
  await page.keyboard.type('x');
  await expect.poll(() => calls.onChange?.[0] === `${shown}x`).toBe(true);
  render({ offer });
  await expect.poll(() => calls.onOverview).toBeDefined();
  console.log(`A keystroke in ${Buffer.byteLength(LONG_BODY)} bytes cost ${seen.bytes}.`);
  expect(seen.bytes).toBeLessThan(500);

  // An offer in the middle of a composition must lose to it.
  const keyboard = await page.context().newCDPSession(page);
  const compose = (text: string) =>
    keyboard.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
  await compose('に');
  render({ offer: { id: 2, replaces: `${shown}xに`, body: 'Lost' } });
  await compose('にほん');
  await keyboard.send('Input.insertText', { text: '日本' });
  await expect.poll(() => calls.onChange?.[0] === `${shown}x日本`).toBe(true);
  expect(calls.onFollow?.[0]).toBe(1);
}

async function editsLive() {
  const document = LiveDocument.of(LONG_BODY, 'salt');
  const before = document.body;
  const { page, link, seen, calls } = await open('android', '', {
    isLive: true,
    loadLive: () => ({ update: document.encode() }),
    onLiveUpdate: (update: string) => document.apply(update),
  });
  link.call('receive', [{ update: document.record(() => document.rewrite(`Theirs ${before}`)) }]);
  await expect(page.getByRole('textbox')).toContainText(/^Theirs # ?Long/, { timeout: 30_000 });
  link.call('focus', ['end']);
  await expect.poll(() => calls.onOverview && calls.onCursor).toBeDefined();

  seen.bytes = 0;
  await page.keyboard.type('x');
  await expect.poll(() => document.body === `Theirs ${before}x`).toBe(true);
  console.log(`In a live note it cost ${seen.bytes}.`);
  expect(seen.bytes).toBeLessThan(900);
}

async function undoesWhatAnEarlierPageDid() {
  const trail = new Trail('Go');
  trail.follow('oops', true, 0);
  const { link, calls } = await open('ios', 'oops', { loadPast: () => trail.past });
  link.call('run', ['undo']);
  await expect.poll(() => calls.onChange).toEqual(['Go']);
}

/** What the phone's own check of the bridge expects of the page, at the size that it gives it. */
async function passesThePhonesCheck() {
  const { page, link, calls, seen } = await open('android', SCRATCH.text);
  await page.setViewportSize({ width: 1, height: 1 });
  link.call('insertAttachments', [[SCRATCH.file]]);
  await expect.poll(() => calls.onChange).toEqual([SCRATCH.linkedText]);
  link.call('preparePrint', ['']);
  await expect
    .poll(() => JSON.stringify(calls.onPrintable ?? '').includes(SCRATCH.font), { timeout: 30_000 })
    .toBe(true);
  expect(seen.focusRequests).toBe(0);
}

async function resumesSlidesAndDrawings() {
  const options = { ...OPTIONS, firstSlide: 1, isUnsaved: true };
  const slides = await open('android', 'One\n\n---\n\nTwo', { page: 'slides', options });
  await expect(slides.page.getByRole('document', { name: ENGLISH_LABELS.slides })).toHaveText(
    'Two',
  );
  await slides.page.keyboard.press('ArrowLeft');
  await expect.poll(() => slides.calls.onSlide).toEqual([0]);

  const first = await open('android', '', { page: 'drawing' });
  await first.page.getByRole('img', { name: ENGLISH_LABELS.drawing }).click();
  await expect.poll(() => first.calls.onDrawn?.[0]).toContain('data-points');
  const svg = first.calls.onDrawn?.[0] as string;
  const second = await open('ios', svg, { page: 'drawing', options });
  await second.page.getByRole('button', { name: ENGLISH_LABELS.done }).click();
  await expect.poll(() => second.calls.save).toMatchObject([{ svg }]);
}

async function readsAPdf() {
  const path = join(exported, 'guide.pdf');
  writeFileSync(path, pdfOf([['Guide', '東京'], ['End']]));
  const file = { ...ICON, mime: 'application/pdf', url: pathToFileURL(path).href };
  const editor = await open('android', '[Guide.pdf](:/icon)', { resolve: () => file });
  await editor.page.getByText('1 / 2').click({ timeout: 30_000 });
  await expect.poll(() => editor.calls.view).toMatchObject([{ kind: 'pdf', url: file.url }]);

  const options = { ...OPTIONS, viewed: editor.calls.view?.[0] };
  const { page } = await open('ios', '', { page: 'viewer', options });
  await expect(page.getByRole('group', { name: 'Page 1' })).toHaveText('Guide東京', {
    timeout: 30_000,
  });
}

try {
  await showsPrintsAndPastes();
  await sendsKeystrokesAsChanges();
  await editsLive();
  await undoesWhatAnEarlierPageDid();
  await passesThePhonesCheck();
  await resumesSlidesAndDrawings();
  await readsAPdf();
  expect(views.flatMap(({ faults }) => faults)).toEqual([]);
  console.log("The phone's editor page works in Chromium.");
} finally {
  await browser.close();
}
