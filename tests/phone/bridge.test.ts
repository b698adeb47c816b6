// Both real ends of the web view's bridge, joined by a channel that delays, loses and dies.
import { EditorState } from '@codemirror/state';
import { LiveDocument } from '@shn/core/live-document';
import type { BodyOffer, EditorHost } from '@shn/editor/contract';
import fc from 'fast-check';
import { runInNewContext } from 'node:vm';
import { expect, test } from 'vitest';
import { LinkToApp } from '../../apps/app/src/editor/page/link-to-app';
import { LinkToPage } from '../../apps/app/src/editor/page/link-to-page';
import { INBOX } from '../../apps/app/src/editor/page/messages';

type PageProps = EditorHost & { load(): Promise<string>; offer: BodyOffer | null };

const asShown = (text: string) => EditorState.create({ doc: text }).doc.toString();
/** Native code carries text as UTF-8, which spoils half of a surrogate pair. */
const carried = (message: string) => Buffer.from(message).toString();
const nextTurn = () => new Promise(setImmediate);

/** One life of a web view. */
class View {
  readonly toApp: string[] = [];
  readonly toPage: string[] = [];
  readonly page = new LinkToApp((message) => this.toApp.push(carried(message)));
  readonly app = new LinkToPage({
    injectJavaScript: (script) => this.toPage.push(carried(script)),
    requestFocus: () => undefined,
    onRestarted: () => undefined,
  });
  /** Undefined until it has loaded. */
  text: string | undefined;
  /** Every text that it has shown, and so every one that the app may hear of. */
  readonly texts = new Set<string>();
  private readonly seenOffers = new Set<number>();

  constructor() {
    const stop = this.page.subscribe(() => {
      stop();
      void this.props.load().then((text) => this.show(asShown(text)));
    });
    this.page.listen();
  }

  get props(): PageProps {
    return this.page.getProps() as unknown as PageProps;
  }

  type(at: number, removed: number, insert: string): void {
    if (this.text === undefined) return;
    const from = at % (this.text.length + 1);
    const changes = { from, to: Math.min(from + removed, this.text.length), insert };
    const { newDoc } = EditorState.create({ doc: this.text }).update({ changes });
    this.props.onChange(this.show(newDoc.toString()));
  }

  /** A composition holds an offer back, so this may come at any time after the offer has. */
  considerOffer(): void {
    const offer = this.text === undefined ? null : this.props.offer;
    if (!offer || this.seenOffers.has(offer.id)) return;
    this.seenOffers.add(offer.id);
    if (asShown(offer.replaces) === this.text)
      this.props.onFollow(offer.id, this.show(asShown(offer.body)));
  }

  async deliver(to: 'app' | 'page'): Promise<void> {
    const message = (to === 'app' ? this.toApp : this.toPage).shift();
    if (message && to === 'app') this.app.receive(message);
    else if (message) runInNewContext(message, { window: { [INBOX]: this.page.receive } });
    await nextTurn();
  }

  async settle(): Promise<void> {
    while (this.toApp.length + this.toPage.length > 0) {
      await this.deliver('app');
      await this.deliver('page');
    }
  }

  private show(text: string): string {
    this.texts.add(text);
    return (this.text = text);
  }
}

class App {
  view = new View();
  /** Texts that the app was told of, though the page never showed them. */
  readonly invented: string[] = [];
  private readonly offers: BodyOffer[] = [];

  constructor(public body: string) {
    this.render();
  }

  offer(body: string): void {
    this.offers.push({ id: this.offers.length, replaces: this.body, body });
    this.render();
  }

  replaceView(): void {
    const dead = this.view;
    dead.app.close();
    this.view = new View();
    this.render();
    for (const late of dead.toApp) dead.app.receive(late);
  }

  private hear(body: string): void {
    if (!this.view.texts.has(asShown(body))) this.invented.push(body);
    this.body = body;
    this.render();
  }

  private render(): void {
    this.view.app.setProps({
      options: { mode: 'edit' },
      offer: this.offers.at(-1) ?? null,
      load: () => Promise.resolve(this.body),
      onChange: (body: string) => this.hear(body),
      onFollow: (id: number) => this.hear(this.offers[id]?.body ?? 'an unknown offer'),
      onOverview: () => undefined,
    });
  }
}

const PIECES = [
  'a',
  'b',
  '\n',
  '\r\n',
  '\r',
  '😀',
  '😁',
  '\ud83d',
  'に',
  '"',
  '\\',
  '`${',
  '\u2028',
];
const text = fc.string({ unit: fc.constantFrom(...PIECES), maxLength: 8 });

type Step = (app: App) => unknown;
const named = (name: string, step: Step): Step => Object.assign(step, { toString: () => name });
const always = (name: string, step: Step) => fc.constant(named(name, step));
const step = fc.oneof(
  {
    weight: 5,
    arbitrary: fc
      .tuple(fc.nat(40), fc.nat(3), text)
      .map((edit) => named(`type ${JSON.stringify(edit)}`, ({ view }) => view.type(...edit))),
  },
  { weight: 4, arbitrary: always('to app', ({ view }) => view.deliver('app')) },
  { weight: 4, arbitrary: always('to page', ({ view }) => view.deliver('page')) },
  { weight: 2, arbitrary: always('settle', ({ view }) => view.settle()) },
  { weight: 2, arbitrary: always('consider offer', ({ view }) => view.considerOffer()) },
  {
    weight: 2,
    arbitrary: text.map((body) => named(`offer ${JSON.stringify(body)}`, (app) => app.offer(body))),
  },
  always('kill', (app) => app.replaceView()),
  always('lose a change', ({ view }) => view.toApp[0]?.includes('"text"') && view.toApp.shift()),
  always('repeat a change', ({ view: { toApp } }) => {
    if (toApp[0]?.includes('"insert"')) toApp.unshift(toApp[0]);
  }),
);

test('the app hears only texts that the page showed, and ends with the one that it shows', async () => {
  const story = fc.asyncProperty(
    text,
    fc.array(step, { maxLength: 60, size: 'max' }),
    async (body, steps) => {
      const app = new App(body);
      for (const next of steps) await next(app);
      await app.view.settle();
      // The editor sends this whenever typing pauses.
      app.view.props.onOverview({ headings: [], words: 0 });
      await app.view.settle();

      expect(app.invented).toEqual([]);
      expect(asShown(app.body)).toBe(app.view.text);
    },
  );
  await fc.assert(story, { seed: 18, numRuns: 400 });
});

test("a live note's update that goes missing is sent again, and made once", async () => {
  const newCopy = () => new LiveDocument();
  const [pages, apps] = [newCopy(), newCopy()];
  const view = new View();
  view.app.setProps({ load: () => '', onLiveUpdate: (update: string) => apps.apply(update) });
  await view.settle();

  for (const body of ['a', 'a b', 'a b c'])
    view.props.onLiveUpdate(pages.record(() => pages.rewrite(body)) ?? '');
  view.toApp.shift();
  await view.settle();

  expect(apps.body).toBe('a b c');
});

test('a keystroke is small in both directions, after CRLF was loaded and an offer was taken', async () => {
  const long = 'A line of a long note\r\n'.repeat(9000);
  const app = new App(long);
  const { view } = app;
  const costOfKey = async () => {
    view.type(100_000, 0, 'x');
    const sent = view.toApp.join('');
    await view.deliver('app');
    return sent.length + view.toPage.join('').length;
  };
  await view.settle();
  expect(await costOfKey()).toBeLessThan(200);

  app.offer(`First\r\n${long}`);
  await view.settle();
  view.considerOffer();
  await view.settle();

  expect(await costOfKey()).toBeLessThan(200);
  expect(app.body).toMatch(/^First\n[^x]+x[^x]+$/);
});
