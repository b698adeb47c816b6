import type { Card, CardPlace, Column } from '@shn/core';
import { Animated, type ScrollView, type View } from 'react-native';
import { size, space } from '../theme/tokens';

export interface Point {
  x: number;
  y: number;
}

export interface DragState {
  card: Card | null;
  target: CardPlace | null;
  /** A finger is on a grip, so the lists must not scroll under it. */
  isHeld: boolean;
}

interface Scroller {
  view?: ScrollView | null;
  offset: number;
}

/** Within this distance of an edge a drag scrolls, faster the nearer it is. */
const EDGE = 56;
const FASTEST = 14;
const IDLE: DragState = { card: null, target: null, isHeld: false };

/**
 * One drag across a board. The pointer moves an animated value, and only the cards at the old and
 * the new target draw again, so a drag costs the same on a board of any size.
 */
export class BoardDrag {
  /** Of the lifted card, within the board. */
  readonly position = new Animated.ValueXY();
  private state = IDLE;
  private readonly listeners = new Set<() => void>();
  private readonly scrollers = new Map<string | null, Scroller>();
  private readonly heights = new Map<string, number>();
  private columns: Column[] = [];
  private board: View | null = null;
  private frame = { x: 0, y: 0, width: 0, height: 0 };
  private pointer: Point = { x: 0, y: 0 };
  private grab: Point = { x: 0, y: 0 };
  private nextFrame = 0;
  private droppedAt = 0;

  readonly getState = (): DragState => this.state;
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** A browser follows the release of a drag with a click, which is no press. */
  get hasJustDropped(): boolean {
    return this.state.card !== null || Date.now() - this.droppedAt < 200;
  }

  setColumns(columns: Column[]): void {
    this.columns = columns;
  }

  setBoard(board: View | null): void {
    this.board = board;
  }

  setHeight(cardId: string, height: number): void {
    this.heights.set(cardId, height);
  }

  /** Null stands for the board itself, which scrolls sideways. */
  setScroller(columnId: string | null, known: Partial<Scroller>): void {
    this.scrollers.set(columnId, { offset: 0, ...this.scrollers.get(columnId), ...known });
  }

  showLastColumn(): void {
    this.scrollers.get(null)?.view?.scrollToEnd({ animated: false });
  }

  /** The board is measured now, so that the answer is in before a drag can start. */
  press(isGrip: boolean): void {
    this.board?.measure((_x, _y, width, height, x, y) => (this.frame = { x, y, width, height }));
    if (isGrip) this.update({ isHeld: true });
  }

  start(card: Card, from: Point): void {
    const along = from.x - this.frame.x + this.offsetOf(null) - space.lg;
    this.grab = { x: (along % (size.column + space.md)) - space.sm, y: size.target / 2 };
    this.update({ card });
    this.move(from);
    this.scrollAtEdges();
  }

  move({ x, y }: Point): void {
    this.pointer = { x: x - this.frame.x, y: y - this.frame.y };
    this.position.setValue({ x: this.pointer.x - this.grab.x, y: this.pointer.y - this.grab.y });
    this.aim();
  }

  /** Ends the drag, and says where it was aimed. */
  end(): CardPlace | null {
    const { card, target } = this.state;
    cancelAnimationFrame(this.nextFrame);
    if (card) this.droppedAt = Date.now();
    if (this.state !== IDLE) this.update(null);
    return target;
  }

  private aim(): void {
    const along = this.pointer.x + this.offsetOf(null) - space.lg + space.md / 2;
    const index = Math.floor(along / (size.column + space.md));
    const column = this.columns[Math.max(0, Math.min(index, this.columns.length - 1))];
    if (!column) return;
    let y = size.target - this.offsetOf(column.id);
    const before = column.cards.find(({ id }) => {
      const height = this.heights.get(id) ?? size.target;
      y += height;
      return id !== this.state.card?.id && this.pointer.y < y - height / 2;
    });
    const [target, beforeId] = [this.state.target, before?.id ?? null];
    if (target?.columnId !== column.id || target.beforeId !== beforeId)
      this.update({ target: { columnId: column.id, beforeId } });
  }

  private readonly scrollAtEdges = (): void => {
    const push = (id: string | null, axis: keyof Point, start: number, end: number) => {
      const at = this.pointer[axis];
      const depth = Math.min(0, at - start - EDGE) + Math.max(0, at - end + EDGE);
      const offset = this.offsetOf(id) + Math.max(-1, Math.min(depth / EDGE, 1)) * FASTEST;
      if (depth)
        this.scrollers.get(id)?.view?.scrollTo({ [axis]: Math.max(0, offset), animated: false });
    };
    push(null, 'x', 0, this.frame.width);
    if (this.state.target)
      push(this.state.target.columnId, 'y', size.target, this.frame.height - size.target);
    this.aim();
    this.nextFrame = requestAnimationFrame(this.scrollAtEdges);
  };

  private offsetOf(columnId: string | null): number {
    return this.scrollers.get(columnId)?.offset ?? 0;
  }

  private update(change: Partial<DragState> | null): void {
    this.state = change ? { ...this.state, ...change } : IDLE;
    for (const listener of this.listeners) listener();
  }
}
