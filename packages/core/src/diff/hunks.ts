import { diffArrays } from 'diff';

/** Lines `start` up to `end` of the old text give way to `lines`. */
export interface Hunk {
  start: number;
  end: number;
  lines: string[];
}

/** Diffing takes time in the square of this. Past it, the whole text counts as replaced. */
const MOST_EDITS = 2000;

export function findHunks(before: string[], after: string[], mostEdits = MOST_EDITS): Hunk[] {
  const changes = diffArrays(before, after, { maxEditLength: mostEdits });
  if (!changes) return [{ start: 0, end: before.length, lines: after }];

  const hunks: Hunk[] = [];
  let position = 0;
  let open: Hunk | null = null;
  for (const { added, removed, value } of changes) {
    if (!added && !removed) open = null;
    else if (!open) hunks.push((open = { start: position, end: position, lines: [] }));
    if (!added) position += value.length;
    if (open && added) open.lines = value;
    if (open) open.end = position;
  }
  return hunks;
}
