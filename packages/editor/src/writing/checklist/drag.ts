import { MapMode, StateEffect, StateField } from '@codemirror/state';
import { BlockType, Direction, type EditorView } from '@codemirror/view';
import { element } from '../../ui/element';
import { makeEdit } from '../commands/edit';
import { moveItem, type Place } from '../commands/move-item';
import { isHidden } from '../folding/folds';
import { isWithin, type Item, itemAt, type List } from '../list-items';
import { placeBetween } from './drop';
import { takeKeyboard } from './menus';
import { foldedAway } from './ticked';

/** In pixels: how far a press may stray and still be one, and how near an edge the note scrolls. */
const [SLACK, EDGE] = [6, 48];
const LEVEL_IN_EM = 1.6;

const lift = StateEffect.define<number | null>();

/** The end of the dragged item's first line, which follows other people's edits. */
export const lifted = StateField.define<number | null>({
  create: () => null,
  update(position, { changes, effects }) {
    for (const effect of effects) if (effect.is(lift)) return effect.value;
    return position === null ? null : changes.mapPos(position, -1, MapMode.TrackDel);
  },
});

/** The top and the bottom of a line's own text, in the window. */
function extentOf(view: EditorView, position: number): { top: number; bottom: number } {
  const block = view.lineBlockAt(position);
  const parts = Array.isArray(block.type) ? (block.type as (typeof block)[]) : [block];
  const { top, bottom } = parts.find(({ type }) => type !== BlockType.WidgetAfter) ?? block;
  return { top: view.documentTop + top, bottom: view.documentTop + bottom };
}

/** One drag, from the moment that the pointer has left the handle. The text changes only at its end. */
class Drag {
  private readonly dropLine = element('div', { class: 'cm-drop-line' });
  private readonly card = element('div', { class: 'cm-dragged', dir: 'auto' });
  /** Of the row as it was lifted: where its bullet starts, its far end, and the way that it indents. */
  private readonly row: { start: number; end: number; level: number };
  private frame = 0;

  constructor(
    private readonly view: EditorView,
    handle: HTMLElement,
    private readonly press: PointerEvent,
    public pointer: PointerEvent,
  ) {
    const [position, line] = [view.posAtDOM(handle), handle.parentElement ?? handle];
    const { left, right } = line.getBoundingClientRect();
    const { fontSize, paddingInlineStart } = getComputedStyle(line);
    const [level, hang] = [parseFloat(fontSize) * LEVEL_IN_EM, parseFloat(paddingInlineStart)];
    this.row =
      view.textDirectionAt(position) === Direction.LTR
        ? { start: left + hang - level, end: right, level }
        : { start: right - hang + level, end: left, level: -level };
    this.card.textContent = line.textContent.replace(/^•/, '').trim() || '…';
    view.dom.append(this.dropLine, this.card);
    view.scrollDOM.classList.add('cm-dragging');
    view.dispatch({ effects: lift.of(view.state.doc.lineAt(position).to) });
    this.draw();
  }

  end(isDropped: boolean): void {
    const target = isDropped ? this.target() : undefined;
    cancelAnimationFrame(this.frame);
    this.dropLine.remove();
    this.card.remove();
    this.view.scrollDOM.classList.remove('cm-dragging');
    this.view.dispatch({ effects: lift.of(null) });
    if (!target) return;
    takeKeyboard(this.view, target.item.from);
    makeEdit(this.view, moveItem(target.item, target.list, target.place));
  }

  private target(): { item: Item; list: List; place: Place; x: number; y: number } | undefined {
    const { view, pointer, row } = this;
    const position = view.state.field(lifted);
    const [item, list] = (position !== null && itemAt(view.state, position)) || [];
    if (!item || !list) return undefined;
    const unseen = [item, ...foldedAway(view.state, list)];
    const rows = list.items.filter(
      (it) => !unseen.some((outer) => isWithin(it, outer)) && !isHidden(view.state, it.from),
    );
    const passed = rows.filter(({ from }) => {
      const { top, bottom } = extentOf(view, from);
      return (top + bottom) / 2 < pointer.clientY;
    }).length;
    const [above, below] = [rows[passed - 1], rows[passed]];
    // A hand that moves down drifts sideways, so it takes a whole level's width to mean one.
    const wanted = item.depth + Math.trunc((pointer.clientX - this.press.clientX) / row.level);
    const place = placeBetween(item, list, [above, below], wanted);

    const isHome = (above?.from ?? -1) < item.from && (below?.from ?? Infinity) > item.from;
    const next = isHome ? item : below;
    const y = next ? extentOf(view, next.from).top : extentOf(view, list.to).bottom;
    return { item, list, place, x: row.start + (place.depth - item.depth) * row.level, y };
  }

  private draw(): void {
    const { view, pointer, row } = this;
    if (!view.dom.isConnected) return;
    const { top, bottom } = view.scrollDOM.getBoundingClientRect();
    const past =
      Math.max(0, pointer.clientY - bottom + EDGE) - Math.max(0, top + EDGE - pointer.clientY);
    // An item that is lifted near an edge does not set the note moving until it is pulled that way.
    if (past * (pointer.clientY - this.press.clientY) > 0) view.scrollDOM.scrollTop += past / 4;

    const [target, frame] = [this.target(), view.dom.getBoundingClientRect()];
    this.dropLine.hidden = !target || target.y < top || target.y > bottom;
    if (target) {
      const [left, width] = [Math.min(target.x, row.end), Math.abs(row.end - target.x)];
      this.dropLine.style.cssText = `top: ${target.y - frame.top}px; left: ${left - frame.left}px; width: ${width}px`;
    }
    // Clear of the finger, and of the start of the line that shows the depth.
    const x = pointer.clientX + row.level * 4 - (row.level < 0 ? this.card.offsetWidth : 0);
    const left = Math.max(0, Math.min(x - frame.left, frame.width - this.card.offsetWidth));
    const y = Math.min(Math.max(pointer.clientY, top + EDGE / 2), bottom - EDGE / 2);
    this.card.style.cssText = `top: ${y - frame.top - this.card.offsetHeight / 2}px; left: ${left}px`;
    this.frame = requestAnimationFrame(() => this.draw());
  }
}

/** Lets a finger or a mouse drag the item that `handle` is on. Escape puts it back. */
export function makeDraggable(view: EditorView, handle: HTMLElement): void {
  let drag: Drag | undefined;
  handle.addEventListener('pointerdown', (press) => {
    if (press.button !== 0 || !press.isPrimary) return;
    drag = undefined;
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    const end = (isDropped: boolean) => {
      listening.abort();
      drag?.end(isDropped);
    };
    // On the document, since the handle's line is no longer drawn once it has scrolled away.
    const follow = (
      name: 'pointermove' | 'pointerup' | 'pointercancel',
      then: (event: PointerEvent) => void,
    ) =>
      document.addEventListener(
        name,
        (event) => event.pointerId === press.pointerId && then(event),
        options,
      );
    follow('pointermove', (event) => {
      if (drag) drag.pointer = event;
      else if (!handle.isConnected) end(false);
      else if (Math.hypot(event.clientX - press.clientX, event.clientY - press.clientY) > SLACK)
        drag = new Drag(view, handle, press, event);
    });
    follow('pointerup', () => end(true));
    follow('pointercancel', () => end(false));
    document.addEventListener(
      'keydown',
      (event) => {
        if (event.key !== 'Escape') return;
        event.stopPropagation();
        end(false);
      },
      options,
    );
  });
  // A drag that ends where it began is no press.
  handle.addEventListener('click', (event) => {
    if (drag) event.stopImmediatePropagation();
    drag = undefined;
  });
}
