import type { PDFPageProxy } from 'pdfjs-dist';
import type { EditorLabels } from '../contract';
import { element } from '../ui/element';
import { discard, drawPage } from './draw';
import { type Pdf, textOf } from './library';
import type { Match } from './matches';

export interface SheetOwner {
  pdf: Pdf;
  labels: EditorLabels;
  /** Runs a change of size so that what is being read stays where it is. */
  keepingPlace(change: () => void): void;
}

/** One page of the reader. It holds a drawing and text only between `show` and `release`. */
export class Sheet {
  readonly element: HTMLElement;
  private page: PDFPageProxy | undefined;
  private drawing: { width: number; stop: AbortController } | undefined;
  private canvas: HTMLCanvasElement | undefined;
  /** The text's elements, one for each run. */
  private runs: HTMLElement[] | undefined;
  private matches: Match[] = [];
  private current: Match | undefined;
  private isCurrentOwed = false;

  constructor(
    private readonly number: number,
    private readonly owner: SheetOwner,
  ) {
    this.element = element('div', {
      class: 'shn-sheet',
      role: 'group',
      'aria-label': `${owner.labels.page} ${number}`,
    });
  }

  /** The drawing before stays, stretched, until the one for this width is ready. */
  async show(width: number): Promise<void> {
    if (this.drawing?.width === width) return;
    this.drawing?.stop.abort();
    const { signal } = (this.drawing = { width, stop: new AbortController() }).stop;
    try {
      const page = (this.page ??= await this.owner.pdf.document.getPage(this.number));
      const paper = page.getViewport({ scale: 1 });
      this.owner.keepingPlace(() =>
        this.element.style.setProperty('--shape', String(paper.width / paper.height)),
      );
      const canvas = await drawPage(page, width, signal);
      if (signal.aborted) {
        discard(canvas);
        return;
      }
      if (this.canvas) discard(this.canvas);
      this.element.prepend((this.canvas = canvas));
      if (!this.runs) await this.addText(page, signal);
    } catch {
      if (!signal.aborted && !this.canvas)
        this.element.replaceChildren(element('p', {}, this.owner.labels.pageFailed));
    }
  }

  release(): void {
    this.drawing?.stop.abort();
    if (this.canvas) discard(this.canvas);
    this.element.replaceChildren();
    this.page?.cleanup();
    this.drawing = this.canvas = this.runs = undefined;
  }

  /** A `current` match that is new is scrolled to, as soon as the text is there. */
  mark(matches: Match[], current?: Match): void {
    this.isCurrentOwed = !!current && (this.isCurrentOwed || current !== this.current);
    [this.matches, this.current] = [matches, current];
    this.paintMarks();
  }

  /** Unseen text over the drawing, for selecting, finding and screen readers. */
  private async addText(page: PDFPageProxy, signal: AbortSignal): Promise<void> {
    const viewport = page.getViewport({ scale: 1 });
    const container = element('div', { class: 'shn-sheet-text' });
    const textContentSource = await textOf(page);
    const layer = new this.owner.pdf.TextLayer({ textContentSource, container, viewport });
    await layer.render();
    if (signal.aborted) return;
    // As a plain number, so that the styles can scale the text with the page.
    for (const { style } of layer.textDivs)
      style.setProperty('--font-points', style.getPropertyValue('--font-height').replace('px', ''));
    container.style.setProperty('--paper-width', String(viewport.width));
    container.style.width = container.style.height = '';
    this.element.append(container);
    this.runs = layer.textDivs;
    this.paintMarks();
  }

  private paintMarks(): void {
    if (!this.runs) return;
    for (const mark of this.element.querySelectorAll('mark')) mark.replaceWith(mark.textContent);
    this.element.normalize();
    // From the end, so that the start of a run is still its first node.
    for (const match of [...this.matches].reverse()) {
      for (const { run, from, to } of match) {
        const text = this.runs[run]?.firstChild;
        if (!(text instanceof Text) || to > text.length) continue;
        const range = new Range();
        range.setStart(text, from);
        range.setEnd(text, to);
        range.surroundContents(element('mark', { 'aria-current': String(match === this.current) }));
      }
    }
    if (this.isCurrentOwed)
      this.element
        .querySelector('[aria-current=true]')
        ?.scrollIntoView({ block: 'center', inline: 'nearest' });
    this.isCurrentOwed = false;
  }
}
