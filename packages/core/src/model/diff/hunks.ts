import { diffArrays } from 'diff';

/** Lines `start` up to `end` of the old text give way to `lines`. */
export interface Hunk<Line = string> {
  start: number;
  end: number;
  lines: Line[];
}

/** Diffing takes time in the square of this. Past it, the whole text counts as replaced. */
const MOST_EDITS = 2000;

interface Comparing<Line> {
  mostEdits?: number;
  isSame?: (old: Line, added: Line) => boolean;
}

export function findHunks<Line>(
  before: Line[],
  after: Line[],
  { mostEdits = MOST_EDITS, isSame }: Comparing<Line> = {},
): Hunk<Line>[] {
  const changes = diffArrays(before, after, { maxEditLength: mostEdits, comparator: isSame });
  if (!changes) return [{ start: 0, end: before.length, lines: after }];

  const hunks: Hunk<Line>[] = [];
  let position = 0;
  let open: Hunk<Line> | null = null;
  for (const { added, removed, value } of changes) {
    if (!added && !removed) open = null;
    else if (!open) hunks.push((open = { start: position, end: position, lines: [] }));
    if (!added) position += value.length;
    if (open && added) open.lines = value;
    if (open) open.end = position;
  }
  return hunks;
}
