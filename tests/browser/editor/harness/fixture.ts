import { test as base, expect, type Locator, type Page } from '@playwright/test';
import type { EditorCommand, EditorOptions, LinkedItem } from '@shn/editor/contract';
import { readFileSync } from 'node:fs';
import { dataUrlOf, pdfOf } from '../../../support/pdf';
import { serveHarness } from './serve';

/** A note that uses every feature. */
export const SAMPLE = readFileSync(new URL('sample.md', import.meta.url), 'utf8');

const HARBOUR = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="240"><path d="M0 0h640v240H0z" fill="#cfe3ee"/><path d="M0 180L150 40l110 100 120-80 260 120z" fill="#56707f"/><path d="M0 180h640v60H0z" fill="#2f5d7c"/></svg>`;
const ITEMS: LinkedItem[] = [
  {
    kind: 'note',
    id: 'packing',
    title: 'Packing',
    body: '# Clothes\n\n- [ ] Wool socks\n\n# Food\n\nOats',
  },
  {
    kind: 'file',
    id: 'tickets',
    name: 'Tickets.pdf',
    mime: 'application/pdf',
    size: '182 KB',
    state: 'ready',
    url: dataUrlOf(pdfOf([['Ferry tickets']])),
  },
  {
    kind: 'file',
    id: 'film',
    name: 'Film.mp4',
    mime: 'video/mp4',
    size: '86 MB',
    state: 'downloading',
    progress: 0.4,
  },
];

export class NotePage {
  readonly source: Locator;
  readonly preview: Locator;

  constructor(private readonly page: Page) {
    this.source = page.getByRole('textbox', { name: 'Note text' });
    this.preview = page.getByRole('document', { name: 'Preview' });
  }

  async open(
    body: string,
    options: Partial<EditorOptions> = {},
    items: LinkedItem[] = [],
  ): Promise<void> {
    await this.page.evaluate(
      (given) => {
        harness.items = given.items;
        harness.store(
          new File([given.picture], 'harbour.svg', { type: 'image/svg+xml' }),
          'harbour',
        );
        harness.open(given.body, given.options);
      },
      { body, options, items: [...ITEMS, ...items], picture: HARBOUR },
    );
  }

  /** Opens a note with the cursor at its end. */
  async write(body: string): Promise<void> {
    await this.open(body);
    await this.page.evaluate(() => harness.editor.focus());
    await this.page.keyboard.press('ControlOrMeta+End');
  }

  configure(options: Partial<EditorOptions>): Promise<void> {
    return this.page.evaluate((given) => harness.configure(given), options);
  }

  run(command: EditorCommand): Promise<void> {
    return this.page.evaluate((given) => harness.editor.run(given), command);
  }

  async press(...keys: string[]): Promise<void> {
    for (const key of keys) await this.page.keyboard.press(key);
  }

  type(text: string): Promise<void> {
    return this.page.keyboard.type(text);
  }

  /** What the host was last told. */
  async expectBody(body: string): Promise<void> {
    await expect.poll(() => this.page.evaluate(() => harness.body)).toBe(body);
  }
}

/** Every test also checks that the page threw nothing and asked no other host for anything. */
export const test = base.extend<{ note: NotePage }, { harnessUrl: string }>({
  harnessUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await serveHarness();
      await use(server.url);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  note: async ({ page, harnessUrl }, use) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    await page.route(
      ({ href }) => href.startsWith('http') && !href.startsWith(harnessUrl),
      (route) => {
        problems.push(`Requested ${route.request().url()}`);
        return route.abort();
      },
    );
    await page.goto(harnessUrl);
    await use(new NotePage(page));
    expect(problems).toEqual([]);
  },
});
