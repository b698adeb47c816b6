// A weave is two texts laid over each other, with each character in the order that their document
// gives it. Its plain merge has what both texts have, and what either added. That knows nothing of
// lines or checkboxes, so it is mended wherever both sides were at work.
import type { Change } from './changes';
import { joinPutBack } from './put-back';
import { mergeLines, type Cell } from './woven-lines';

export interface Strand {
  text: string;
  /** The one side whose text has it. Null if both have it. */
  side: 0 | 1 | null;
  /** That side added it. Otherwise the other side removed it. */
  isNew: boolean;
  /** It is new, but only because a mend wrote it again. */
  isPutBack: boolean;
}

const LINE_END = { text: '\n', at: null };

const isInMerge = ({ side, isNew }: Strand) => side === null || isNew;

const plainMergeOf = (strands: Strand[]) =>
  strands.map((strand) => (isInMerge(strand) ? strand.text : '')).join('');

/**
 * The changes, in order, that turn the plain merge into what the two people meant. They do not
 * depend on which side is which, so two devices that merge the same texts mend them alike.
 */
export function findMends(weave: Strand[]): Change[] {
  const mends: Change[][] = [];
  let [passage, start] = [[] as Strand[], 0];
  const endPassage = (isLast = false) => {
    if (isChangedByBoth(passage)) mends.push(mendPassage(passage, start, isLast));
    start += plainMergeOf(passage).length;
  };
  for (const strand of weave) {
    const { text, side } = strand;
    const [first, last] = [text.indexOf('\n'), text.lastIndexOf('\n')];
    // A passage runs until a whole line that nobody touched.
    if (side !== null || first === last) passage.push(strand);
    else {
      passage.push({ ...strand, text: text.slice(0, first) });
      endPassage();
      start += last + 1 - first;
      passage = [{ ...strand, text: text.slice(last + 1) }];
    }
  }
  endPassage(true);
  return mends.flat();
}

function isChangedByBoth(passage: Strand[]): boolean {
  const authors = passage.flatMap(({ side, isNew }) =>
    side === null ? [] : [isNew ? side : 1 - side],
  );
  return new Set(authors).size === 2;
}

function mendPassage(passage: Strand[], start: number, isLast: boolean): Change[] {
  const cells: Cell[] = [];
  let offset = 0;
  for (const strand of passage) {
    for (const text of strand.text) {
      const at = isInMerge(strand) ? offset : null;
      cells.push({ ...strand, text, order: cells.length, at });
      if (at !== null) offset += text.length;
    }
  }

  const [plain, lines] = [plainMergeOf(passage), mergeLines(joinPutBack(cells))];
  if (lines.length === 0) {
    // With no line left, one of the line ends around the passage goes too.
    const to = start + plain.length + (start === 0 && !isLast ? 1 : 0);
    return [{ from: Math.max(start - 1, 0), to, insert: '' }];
  }

  // Characters that already stand in the right order stay, since others may be typing beside them.
  const merged = lines.flatMap((line, index) => (index === 0 ? line : [LINE_END, ...line]));
  const mends: Change[] = [];
  let [end, wanted] = [plain.length, ''];
  const mendFrom = (from: number) => {
    const found = plain.slice(from, end);
    if (found === wanted) return;
    const mend = replacing(found, wanted);
    mends.push({ ...mend, from: start + from + mend.from, to: start + from + mend.to });
  };
  for (const { text, at } of merged.reverse()) {
    if (at === null || at >= end) wanted = text + wanted;
    else {
      mendFrom(at + text.length);
      [end, wanted] = [at, ''];
    }
  }
  mendFrom(0);
  return mends.reverse();
}

/** Keeps only the line ends at either edge. Letters that happen to agree belong to another line. */
function replacing(found: string, wanted: string): Change {
  const from = found.startsWith('\n') && wanted.startsWith('\n') ? 1 : 0;
  const kept = found.slice(from).endsWith('\n') && wanted.slice(from).endsWith('\n') ? 1 : 0;
  return { from, to: found.length - kept, insert: wanted.slice(from, wanted.length - kept) };
}
