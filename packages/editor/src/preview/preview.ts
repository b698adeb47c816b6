import {
  type Block,
  inReadingOrder,
  type ParsedNote,
  renderBlocks,
  taskPosition,
} from '@shn/markdown';
import { type ContentContext, showContent } from '../content/content';
import { element } from '../ui/element';

/** A long note is rendered from the top in slices, so that it opens at once and typing goes on. */
const SLICE_MS = 5;
const FRAME_MS = 17;
const FIRST_SCREENS_LENGTH = 3000;

interface Piece {
  block: Block;
  element: HTMLElement;
  /** What the element shows, and the note's definitions at the time. */
  rendered?: { html: string; definitions: string };
}

interface PreviewOwner {
  context(): ContentContext;
  canTick(): boolean;
  tick(position: number): void;
}

/** The rendered note, as one element for each block. Only blocks that changed are touched. */
export class Preview {
  private readonly page = element('div', { class: 'shn-note shn-page' });
  readonly element = element(
    'div',
    { class: 'shn-preview', role: 'document', tabindex: '0' },
    this.page,
  );
  private pieces: Piece[] = [];
  private note: ParsedNote | undefined;
  private timer: number | undefined;
  private readonly onComplete = new Set<() => void>();

  constructor(private readonly owner: PreviewOwner) {
    this.page.addEventListener('change', ({ target }) => {
      if (!(target instanceof HTMLInputElement)) return;
      const piece = this.pieces.find(({ element }) => element.contains(target));
      const position = piece && taskPosition(piece.block, Number(target.dataset.task));
      if (position !== undefined) owner.tick(position);
    });
  }

  /** Each block's place in the source and its element, in the order of both. */
  get landmarks(): readonly { block: Block; element: HTMLElement }[] {
    return this.pieces.filter(({ block, rendered }) => rendered && block.kind !== 'footnote');
  }

  show(note: ParsedNote): void {
    if (note === this.note) return;
    this.note = note;
    const [old, blocks] = [this.pieces, inReadingOrder(note.blocks, note.definitions)];
    const shared = Math.min(old.length, blocks.length);
    let [start, end] = [0, 0];
    while (start < shared && old[start]?.block.source === blocks[start]?.source) start++;
    while (end < shared - start && old.at(-1 - end)?.block.source === blocks.at(-1 - end)?.source)
      end++;

    // Changed blocks take over the old elements, which hold their place until they are rendered.
    const changed = old.slice(start, old.length - end);
    const fresh = blocks.slice(start, blocks.length - end).map((block): Piece => ({
      block,
      element: changed.shift()?.element ?? element('div', { class: 'shn-block' }),
    }));
    for (const piece of changed) piece.element.remove();
    const following = old[old.length - end]?.element ?? null;
    for (const piece of fresh)
      if (!piece.element.parentNode) this.page.insertBefore(piece.element, following);

    this.pieces = [...old.slice(0, start), ...fresh, ...old.slice(old.length - end)];
    this.pieces.forEach((piece, index) => (piece.block = blocks[index] ?? piece.block));
    this.renderSlice(note, FIRST_SCREENS_LENGTH);
  }

  /** Has the next `show` render everything anew, for a change of colours or wording. */
  invalidate(): void {
    for (const piece of this.pieces) piece.rendered = undefined;
    this.note = undefined;
  }

  /** Calls back once every block has been rendered. */
  whenComplete(callback: () => void): void {
    if (this.timer === undefined) callback();
    else this.onComplete.add(callback);
  }

  destroy(): void {
    clearTimeout(this.timer);
  }

  private renderSlice(note: ParsedNote, leastLength = 1): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    const definitions = JSON.stringify(note.definitions);
    const deadline = performance.now() + SLICE_MS;
    let length = 0;
    for (const piece of this.pieces) {
      if (piece.rendered?.definitions === definitions) continue;
      if (length >= leastLength && performance.now() > deadline) {
        // What the first slice rendered gets its frame before the work goes on.
        this.timer = window.setTimeout(
          () => this.renderSlice(note),
          leastLength > 1 ? FRAME_MS : 0,
        );
        return;
      }
      const html = renderBlocks([piece.block], note.definitions);
      if (html !== piece.rendered?.html) this.fill(piece.element, html);
      piece.rendered = { html, definitions };
      length += piece.block.source.length;
    }
    for (const callback of this.onComplete) callback();
    this.onComplete.clear();
  }

  private fill(container: HTMLElement, html: string): void {
    const boxes = () => [...container.querySelectorAll<HTMLInputElement>('[data-task]')];
    const focused = boxes().findIndex((box) => box === document.activeElement);
    void showContent(container, html, this.owner.context());
    for (const box of boxes()) box.disabled = !this.owner.canTick();
    boxes()[focused]?.focus({ preventScroll: true });
  }
}
