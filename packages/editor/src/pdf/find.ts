import type { EditorLabels } from '../contract';
import { iconButton } from '../ui/controls';
import { element } from '../ui/element';
import { type Pdf, textOf } from './library';
import { type Match, matchesIn, type Run } from './matches';
import type { Pages } from './pages';

const MOST_COUNTED = 999;
/** How long pages whose text is known are searched before typing gets its turn. */
const SLICE_MS = 10;

interface Found {
  page: number;
  match: Match;
}

/** The reader's bar for finding. It searches from the page in view, and counts as it goes. */
export class Finder {
  readonly element: HTMLElement;
  private readonly wanted: HTMLInputElement;
  private readonly tally = element('output');
  private readonly texts = new Map<number, Run[]>();
  /** In the order of the pages. */
  private found: Found[] = [];
  private current: Found | undefined;
  private searching: AbortController | undefined;

  constructor(
    private readonly pdf: Pdf,
    private readonly pages: Pages,
    private readonly labels: EditorLabels,
    signal: AbortSignal,
  ) {
    this.wanted = element('input', {
      'aria-label': labels.find,
      placeholder: labels.find,
      autocapitalize: 'off',
      enterkeyhint: 'search',
      spellcheck: 'false',
      dir: 'auto',
    });
    this.element = element(
      'div',
      { role: 'search', hidden: '' },
      element('label', {}, this.wanted, this.tally),
      iconButton('up', labels.previousMatch, () => this.step(-1)),
      iconButton('down', labels.nextMatch, () => this.step(1)),
    );
    this.wanted.addEventListener('input', () => void this.search(this.wanted.value));
    this.wanted.addEventListener('keydown', ({ key, shiftKey, isComposing }) => {
      if (key === 'Enter' && !isComposing) this.step(shiftKey ? -1 : 1);
    });
    signal.addEventListener('abort', () => this.searching?.abort());
  }

  get isOpen(): boolean {
    return !this.element.hidden;
  }

  open(): void {
    if (!this.isOpen) void this.search(this.wanted.value);
    this.element.hidden = false;
    this.wanted.focus();
    this.wanted.select();
  }

  close(): void {
    void this.search('');
    this.element.hidden = true;
    this.pages.element.focus();
  }

  private async runsOf(index: number): Promise<Run[]> {
    const runs =
      this.texts.get(index) ??
      (await this.pdf.document
        .getPage(index + 1)
        .then(textOf)
        .then(
          ({ items }) =>
            items.flatMap((item) => ('str' in item ? { str: item.str, hasEOL: item.hasEOL } : [])),
          // A damaged page says so itself, and the others can still be searched.
          () => [],
        ));
    this.texts.set(index, runs);
    return runs;
  }

  private async search(wanted: string): Promise<void> {
    this.searching?.abort();
    const { signal } = (this.searching = new AbortController());
    const { sheets, current: start } = this.pages;
    for (const page of new Set(this.found.map(({ page }) => page))) sheets[page]?.mark([]);
    [this.found, this.current, this.tally.value] = [[], undefined, ''];
    if (!wanted.trim()) return;

    let sliceEnd = performance.now() + SLICE_MS;
    for (let step = 0; step < sheets.length && this.found.length <= MOST_COUNTED; step++) {
      const page = (start + step) % sheets.length;
      const runs = await this.runsOf(page);
      if (performance.now() > sliceEnd) {
        await new Promise((resolve) => setTimeout(resolve));
        sliceEnd = performance.now() + SLICE_MS;
      }
      if (signal.aborted) return;
      this.add(matchesIn(runs, wanted).map((match) => ({ page, match })));
      this.showTally(step + 1 < sheets.length && this.found.length <= MOST_COUNTED);
    }
  }

  private add(onOnePage: Found[]): void {
    const [first] = onOnePage;
    if (!first) return;
    this.found = [...this.found, ...onOnePage].sort((a, b) => a.page - b.page);
    if (this.current) this.mark(first.page);
    else this.select(first);
  }

  private step(by: number): void {
    const next =
      this.current && this.found.at((this.found.indexOf(this.current) + by) % this.found.length);
    if (!next) return;
    this.select(next);
    this.showTally(this.tally.ariaBusy === 'true');
  }

  private select(found: Found): void {
    const before = this.current;
    this.current = undefined;
    if (before) this.mark(before.page);
    this.current = found;
    if (found.page !== this.pages.current) this.pages.turnTo(found.page);
    this.mark(found.page);
  }

  private mark(page: number): void {
    this.pages.sheets[page]?.mark(
      this.found.filter((found) => found.page === page).map(({ match }) => match),
      this.current?.page === page ? this.current.match : undefined,
    );
  }

  private showTally(isSearching: boolean): void {
    const { found, current, tally } = this;
    const total = found.length > MOST_COUNTED ? `${MOST_COUNTED}+` : found.length;
    const counted = current ? `${found.indexOf(current) + 1}/${total}` : '';
    tally.ariaBusy = String(isSearching);
    tally.value = isSearching ? `${counted}…` : counted || this.labels.noMatches;
  }
}
