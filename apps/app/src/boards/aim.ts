// The geometry of a drag. Points are within the board's frame, and every function is a worklet.
import type { CardPlace } from '@shn/core';
import { size, space } from '../theme/tokens';
import type { Point } from '../ui/motion/types';

export interface ColumnLayout {
  id: string;
  cards: { id: string; height: number }[];
}

/** How far the board is scrolled sideways, under `BOARD`, and each column down, under its id. */
export type Offsets = Partial<Record<string, number>>;
export const BOARD = 'the board';

const PITCH = size.column + space.md;
/** Within this distance of an edge a drag scrolls, faster the nearer it is. */
const EDGE = 56;
/** In points a frame. */
const FASTEST = 14;

/** Where on its card a pointer that came down at `x` holds it. */
export function gripAt(x: number, offsets: Offsets): Point {
  'worklet';
  const along = x + (offsets[BOARD] ?? 0) - space.lg;
  return { x: (along % PITCH) - space.sm, y: size.target / 2 };
}

/** Where the card would land. Null on a board without columns. */
export function placeAt(
  pointer: Point,
  cardId: string,
  columns: ColumnLayout[],
  offsets: Offsets,
): CardPlace | null {
  'worklet';
  const along = pointer.x + (offsets[BOARD] ?? 0) - space.lg + space.md / 2;
  const column = columns[Math.max(0, Math.min(Math.floor(along / PITCH), columns.length - 1))];
  if (!column) return null;
  let top = size.target - (offsets[column.id] ?? 0);
  for (const { id, height } of column.cards) {
    if (id !== cardId && pointer.y < top + height / 2) return { columnId: column.id, beforeId: id };
    top += height;
  }
  return { columnId: column.id, beforeId: null };
}

/** The offset for the next frame, or null if the pointer is near neither `start` nor `end`. */
export function scrollAtEdge(
  offset: number,
  pointer: number,
  start: number,
  end: number,
): number | null {
  'worklet';
  const depth = Math.min(0, pointer - start - EDGE) + Math.max(0, pointer - end + EDGE);
  if (depth === 0) return null;
  return Math.max(0, offset + Math.max(-1, Math.min(depth / EDGE, 1)) * FASTEST);
}
