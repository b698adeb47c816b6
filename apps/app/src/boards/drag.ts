import type { CardPlace, Column } from '@shn/core';
import type { LayoutRectangle } from 'react-native';
import { size } from '../theme/tokens';
import { callOnJsThread, createShared } from '../ui/motion/motion';
import type { PanEvent, Point, Shared } from '../ui/motion/types';
import { Store } from '../ui/store';
import { BOARD, gripAt, placeAt, scrollAtEdge, type ColumnLayout, type Offsets } from './aim';

export interface DragState {
  cardId: string;
  target: CardPlace | null;
}

export interface BoardDrag {
  /** Null between drags. It changes only when the target does. */
  state: Store<DragState | null>;
  /** Of the lifted card, within the board. */
  position: Shared<Point>;
  setColumns: (columns: Column[]) => void;
  setHeight: (cardId: string, height: number) => void;
  /** Where the board is in the window. */
  setFrame: (frame: LayoutRectangle) => void;

  // The rest are worklets. A scroller is a column's id, or `BOARD`.
  lift: (cardId: string, event: PanEvent) => void;
  move: (event: PanEvent) => void;
  /** Ends the drag, and says where it was aimed. */
  end: () => CardPlace | null;
  setOffset: (scroller: string, offset: number) => void;
  /** Where it should scroll to in this frame. */
  steer: (scroller: string) => number | null;
}

/**
 * Dragging cards across one board. Following the pointer, aiming and scrolling at the edges are all
 * worklets, and only the cards at the old and the new target draw again, so a drag costs the same
 * on a board of any size.
 */
export function createBoardDrag(): BoardDrag {
  const state = new Store<DragState | null>(null);
  const announce = state.set;
  const current = createShared<DragState | null>(null);
  const frame = createShared<LayoutRectangle>({ x: 0, y: 0, width: 0, height: 0 });
  const layout = createShared<ColumnLayout[]>([]);
  const offsets = createShared<Offsets>({});
  const pointer = createShared<Point>({ x: 0, y: 0 });
  const grip = createShared<Point>({ x: 0, y: 0 });
  const position = createShared<Point>({ x: 0, y: 0 });

  const update = (next: DragState | null) => {
    'worklet';
    current.set(next);
    callOnJsThread(announce, next);
  };
  const aim = () => {
    'worklet';
    const drag = current.get();
    if (!drag) return;
    const target = placeAt(pointer.get(), drag.cardId, layout.get(), offsets.get());
    if (target?.columnId !== drag.target?.columnId || target?.beforeId !== drag.target?.beforeId)
      update({ cardId: drag.cardId, target });
  };
  const move = ({ at }: PanEvent) => {
    'worklet';
    const [x, y] = [at.x - frame.get().x, at.y - frame.get().y];
    pointer.set({ x, y });
    position.set({ x: x - grip.get().x, y: y - grip.get().y });
    aim();
  };

  return {
    state,
    position,
    ...gatherLayout(layout),
    setFrame: (measured) => frame.set(measured),
    move,
    lift: (cardId, event) => {
      'worklet';
      grip.set(gripAt(event.at.x - event.moved.x - frame.get().x, offsets.get()));
      update({ cardId, target: null });
      move(event);
    },
    end: () => {
      'worklet';
      const target = current.get()?.target ?? null;
      update(null);
      return target;
    },
    setOffset: (scroller, offset) => {
      'worklet';
      offsets.set({ ...offsets.get(), [scroller]: offset });
      aim();
    },
    steer: (scroller) => {
      'worklet';
      const target = current.get()?.target;
      if (!target) return null;
      const [offset, { x, y }] = [offsets.get()[scroller] ?? 0, pointer.get()];
      const { width, height } = frame.get();
      if (scroller === BOARD) return scrollAtEdge(offset, x, 0, width);
      return scroller === target.columnId
        ? scrollAtEdge(offset, y, size.target, height - size.target)
        : null;
    },
  };
}

/** Cards report their heights one by one. The worklets get them together, in a single copy. */
function gatherLayout(layout: Shared<ColumnLayout[]>): Pick<BoardDrag, 'setColumns' | 'setHeight'> {
  const heights = new Map<string, number>();
  let columns: Column[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  const describe = (column: Column): ColumnLayout => ({
    id: column.id,
    cards: column.cards.map(({ id }) => ({ id, height: heights.get(id) ?? size.target })),
  });
  const shareSoon = () => {
    clearTimeout(timer);
    timer = setTimeout(() => layout.set(columns.map(describe)));
  };
  return {
    setColumns(latest) {
      columns = latest;
      shareSoon();
    },
    setHeight(cardId, height) {
      heights.set(cardId, height);
      shareSoon();
    },
  };
}
