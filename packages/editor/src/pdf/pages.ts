import type { EditorLabels } from '../contract';
import { element } from '../ui/element';
import type { Pdf } from './library';
import { onPinch, type Point } from './pinch';
import { Sheet } from './sheet';

export const LEAST_ZOOM = 0.5;
export const MOST_ZOOM = 5;
/** At a zoom of 1 a page fills the width, up to this. */
const WIDEST = 880;
export const PAGE_GAP = 8;
/** Pages are drawn again once a pinch or a resizing has rested this long. */
const REST_MS = 150;

/** A PDF's pages in a column that scrolls and zooms. Only those in or near view are drawn. */
export class Pages {
  private readonly column = element('div', { class: 'shn-sheets' });
  readonly element: HTMLElement;
  readonly sheets: Sheet[];
  zoom = 1;
  /** The index of the page that is being read. */
  current = 0;
  private width = 0;
  /** Where `turnTo` left the scrolling. The last pages may not reach the top, and are still meant. */
  private turnedAt: number | undefined;
  private readonly near = new Set<Sheet>();
  private redrawing: number | undefined;

  constructor(
    pdf: Pdf,
    labels: EditorLabels,
    signal: AbortSignal,
    private readonly onChange: () => void,
  ) {
    const attributes = { role: 'document', tabindex: '0', 'aria-label': labels.pdf };
    this.element = element('div', { class: 'shn-pages', ...attributes }, this.column);
    const owner = { pdf, labels, keepingPlace: (change: () => void) => this.keepingPlace(change) };
    this.sheets = Array.from(
      { length: pdf.document.numPages },
      (_, index) => new Sheet(index + 1, owner),
    );
    // Until a page is loaded, it is taken to be shaped like the first.
    void pdf.document.getPage(1).then((first) => {
      const { width, height } = first.getViewport({ scale: 1 });
      this.column.style.setProperty('--shape', String(width / height));
    });

    const sheetOf = new Map<Element, Sheet>(this.sheets.map((sheet) => [sheet.element, sheet]));
    const nearing = new IntersectionObserver(
      (entries) => {
        for (const { target, isIntersecting } of entries) {
          const sheet = sheetOf.get(target);
          if (sheet && isIntersecting) {
            this.near.add(sheet);
            void sheet.show(this.width);
          } else if (sheet && this.near.delete(sheet)) sheet.release();
        }
      },
      { root: this.element, rootMargin: '50%' },
    );
    for (const sheet of this.sheets) nearing.observe(this.column.appendChild(sheet.element));
    const resizing = new ResizeObserver(() => this.zoomTo(this.zoom, this.corner()));
    resizing.observe(this.element);
    this.element.addEventListener('scroll', () => this.follow());
    onPinch(this.element, (factor, from, to) => this.zoomTo(this.zoom * factor, from, to));
    signal.addEventListener('abort', () => {
      clearTimeout(this.redrawing);
      nearing.disconnect();
      resizing.disconnect();
      for (const sheet of this.near) sheet.release();
    });
  }

  turnTo(index: number): void {
    this.current = Math.max(0, Math.min(this.sheets.length - 1, index));
    const top = this.sheets[this.current]?.element.getBoundingClientRect().top ?? 0;
    this.element.scrollTop += top - this.corner().y - PAGE_GAP;
    this.turnedAt = this.element.scrollTop;
    this.onChange();
  }

  /** What was at `from` ends at `to`. */
  zoomTo(zoom: number, from = this.middle(), to = from): void {
    this.zoom = Math.max(LEAST_ZOOM, Math.min(MOST_ZOOM, zoom));
    const fitting = Math.min(WIDEST, this.element.clientWidth - 2 * PAGE_GAP);
    const isFirst = this.width === 0;
    this.width = Math.max(1, Math.floor(fitting * this.zoom));
    const resize = () => this.column.style.setProperty('--width', `${this.width}px`);
    if (isFirst) resize();
    else this.keepingPlace(resize, from, to);
    clearTimeout(this.redrawing);
    this.redrawing = window.setTimeout(() => {
      for (const sheet of this.near) void sheet.show(this.width);
    }, REST_MS);
    this.onChange();
  }

  private corner(): Point {
    const { x, y } = this.element.getBoundingClientRect();
    return { x, y: y + this.element.clientTop };
  }

  private middle(): Point {
    const { x, y } = this.corner();
    return { x: x + this.element.clientWidth / 2, y: y + this.element.clientHeight / 2 };
  }

  /** The first page that ends below `y`. */
  private indexAt(y: number): number {
    let [low, high] = [0, this.sheets.length - 1];
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((this.sheets[middle]?.element.getBoundingClientRect().bottom ?? 0) > y) high = middle;
      else low = middle + 1;
    }
    return low;
  }

  private keepingPlace(change: () => void, from = this.corner(), to = from): void {
    const anchor = this.sheets[this.indexAt(from.y)]?.element ?? this.column;
    const wasTurned = this.turnedAt === this.element.scrollTop;
    const before = anchor.getBoundingClientRect();
    change();
    const after = anchor.getBoundingClientRect();
    const growth = after.width / (before.width || 1);
    // The gap above a page does not grow with it.
    const below = from.y - before.y;
    const across = after.x + (from.x - before.x) * growth - to.x;
    const down = after.y + (below > 0 ? below * growth : below) - to.y;
    // On iOS even a scroll by nothing stops one that is under way.
    if (Math.hypot(across, down) >= 0.5) this.element.scrollBy(across, down);
    if (wasTurned && growth === 1 && from === to) this.turnedAt = this.element.scrollTop;
  }

  private follow(): void {
    const { scrollTop, scrollHeight, clientHeight } = this.element;
    if (scrollTop === this.turnedAt) return;
    this.turnedAt = undefined;
    if (scrollTop <= 0) this.current = 0;
    else if (scrollTop + clientHeight >= scrollHeight - 1) this.current = this.sheets.length - 1;
    else this.current = this.indexAt(this.corner().y + clientHeight / 3);
    this.onChange();
  }
}
