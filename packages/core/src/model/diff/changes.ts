import type { changeBetween } from '@shn/markdown/text';
import { findHunks, type Hunk } from './hunks';
import { isFormOf, tokensOf, wordsOf } from './words';

export type Change = ReturnType<typeof changeBetween>;

/** Pairing compares each old line with each new one. Past this, they all count as replaced. */
const MOST_COMPARISONS = 10_000;

/**
 * The edits that a person would have made to turn one text into the other, in order: lines come and
 * go whole, and a line that was edited keeps every word that it can, so that what others wrote
 * meanwhile keeps its place.
 */
export function changesBetween(before: string, after: string): Change[] {
  const lines = before.split('\n');
  const starts = offsetsOf(lines, 1);
  const startOf = (line: number) => starts[line] ?? 0;

  return findHunks(lines, after.split('\n'))
    .flatMap((hunk) => pairLines(lines, hunk))
    .flatMap(({ start, end, lines: added, isEdit }): Change[] => {
      const [from, to, insert] = [startOf(start), startOf(end), added.join('\n')];
      if (isEdit) return changesInLine(lines[start] ?? '', insert, from);
      if (start < end && added.length === end - start) return [{ from, to: to - 1, insert }];
      if (end < lines.length) return [{ from, to, insert: added.map((it) => `${it}\n`).join('') }];
      // The last line has no line end, so what is added or removed there takes the one before it.
      if (added.length === 0) return [{ from: Math.max(from - 1, 0), to: to - 1, insert }];
      if (start === end) return [{ from: to - 1, to: to - 1, insert: `\n${insert}` }];
      return [{ from, to: to - 1, insert }];
    });
}

/** Where each part starts, and then where a further one would. */
function offsetsOf(parts: string[], gap: number): number[] {
  let offset = 0;
  return [0, ...parts.map(({ length }) => (offset += length + gap))];
}

type Likeness = (old: string[], added: string[]) => boolean;

/** From the surest sign that one line is an edit of another, to the weakest. */
const LIKENESSES: Likeness[] = [
  (old, added) => old.join(' ') === added.join(' '),
  (old, added) => sharedCount(old, added) > Math.max(old.length, added.length) / 2,
  (old, added) => sharedCount(old, added) >= Math.max(Math.min(old.length, added.length), 1),
  (old, added) => sharedCount(old, added) >= Math.max(Math.min(old.length, added.length) / 2, 1),
  (old, added) => isFormOf(old.join(' '), added.join(' ')),
];

function sharedCount(old: string[], added: string[]): number {
  const known = new Set(old);
  return added.filter((word) => known.has(word)).length;
}

/** Splits a hunk into single lines that were edited, and the lines that came or went between them. */
function pairLines(
  lines: string[],
  hunk: Hunk,
  [isAlike, ...weaker]: Likeness[] = LIKENESSES,
): (Hunk & { isEdit?: boolean })[] {
  const comparisons = (hunk.end - hunk.start) * hunk.lines.length;
  if (!isAlike || comparisons === 0 || comparisons > MOST_COMPARISONS) return lineByLine(hunk);

  const old = lines.slice(hunk.start, hunk.end).map(wordsOf);
  const parts: ReturnType<typeof pairLines> = [];
  let [line, next] = [hunk.start, 0];
  const take = (end: number, count: number): Hunk => {
    const part = { start: line, end, lines: hunk.lines.slice(next, next + count) };
    [line, next] = [end, next + count];
    return part;
  };
  const pairUpTo = (end: number) => {
    while (line < end) parts.push({ ...take(line + 1, 1), isEdit: true });
  };
  for (const unlike of findHunks(old, hunk.lines.map(wordsOf), { isSame: isAlike })) {
    pairUpTo(hunk.start + unlike.start);
    parts.push(...pairLines(lines, take(hunk.start + unlike.end, unlike.lines.length), weaker));
  }
  pairUpTo(hunk.end);
  return parts;
}

/** Lines that give way to as many others keep their line ends, and so any line that is added among them. */
function lineByLine(hunk: Hunk): Hunk[] {
  const { start, end, lines } = hunk;
  if (lines.length !== end - start) return [hunk];
  return lines.map((line, index) => ({
    start: start + index,
    end: start + index + 1,
    lines: [line],
  }));
}

/** A new word borrows no letters from an old one, and a new phrase no spaces: others may delete those. */
function changesInLine(old: string, edited: string, lineStart: number): Change[] {
  const tokens = tokensOf(old);
  const starts = offsetsOf(tokens, 0);
  const changes: Change[] = [];
  for (const { start, end, lines: added } of findHunks(tokens, tokensOf(edited))) {
    const [from, to] = [lineStart + (starts[start] ?? 0), lineStart + (starts[end] ?? 0)];
    const last = changes[changes.length - 1];
    if (last?.to === from - 1 && tokens[start - 1] === ' ')
      Object.assign(last, { to, insert: `${last.insert} ${added.join('')}` });
    else changes.push({ from, to, insert: added.join('') });
  }
  return changes;
}
