import { diffWordsWithSpace } from 'diff';
import { findHunks } from './hunks';

export interface Span {
  text: string;
  isChanged: boolean;
}

export type DiffRow =
  | { kind: 'same'; text: string }
  | { kind: 'skipped'; lines: number }
  /** A side is null where it has no such line. */
  | { kind: 'changed'; before: Span[] | null; after: Span[] | null };

const CONTEXT_LINES = 2;
const MOST_WORD_EDITS = 100;

/** Two texts line by line, for showing: changed words marked, and long equal stretches left out. */
export function compareTexts(before: string, after: string): DiffRow[] {
  const lines = before.split('\n');
  const hunks = findHunks(lines, after.split('\n'));
  const rows = hunks.flatMap(({ start, end, lines: added }, index) => [
    ...context(lines.slice(hunks[index - 1]?.end ?? 0, start), index > 0, true),
    ...Array.from({ length: Math.max(end - start, added.length) }, (_, row) =>
      compareLines(start + row < end ? lines[start + row] : undefined, added[row]),
    ),
  ]);
  const last = hunks[hunks.length - 1];
  return last ? [...rows, ...context(lines.slice(last.end), true, false)] : [];
}

function context(lines: string[], followsChange: boolean, leadsToChange: boolean): DiffRow[] {
  const same = (texts: string[]) => texts.map((text): DiffRow => ({ kind: 'same', text }));
  const [head, tail] = [followsChange ? CONTEXT_LINES : 0, leadsToChange ? CONTEXT_LINES : 0];
  const skipped = lines.length - head - tail;
  if (skipped <= CONTEXT_LINES) return same(lines);
  return [
    ...same(lines.slice(0, head)),
    { kind: 'skipped', lines: skipped },
    ...same(lines.slice(head + skipped)),
  ];
}

function compareLines(before: string | undefined, after: string | undefined): DiffRow {
  const words =
    before && after && diffWordsWithSpace(before, after, { maxEditLength: MOST_WORD_EDITS });
  const side = (text: string | undefined, foreign: 'added' | 'removed'): Span[] | null => {
    if (text === undefined) return null;
    if (!words) return [{ text, isChanged: false }];
    return words
      .filter((word) => !word[foreign])
      .map((word) => ({ text: word.value, isChanged: word.added || word.removed }));
  };
  return { kind: 'changed', before: side(before, 'added'), after: side(after, 'removed') };
}
