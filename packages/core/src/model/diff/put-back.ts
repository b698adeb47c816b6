// A document cannot undelete, so a mend that keeps removed text writes it again. Whoever had not
// heard of that mend may have gone on editing the original, which is the same line to a person.
import { findHunks } from './hunks';
import { tokensOf } from './words';
import { wasThere, type Cell } from './woven-lines';

/** What one side has of a line from before its own edits. */
interface OldLine {
  cells: Cell[];
  /** With an empty checkbox, since either side may have ticked it. */
  text: string;
  /** Most of it was put back, and not just a word that a mend moved. */
  isPutBack: boolean;
  /** The line has characters on both sides before these, or after them. */
  beganEarlier: boolean;
  goesOn: boolean;
}

type Likeness = (a: string, b: string) => boolean;

/** From the surest sign that two lines are one, to the weakest: edits since have taken a part away. */
const LIKENESSES: Likeness[] = [(a, b) => a === b, (a, b) => isWithin(a, b) || isWithin(b, a)];

/** The same cells, but that a character which was put back is one with its original. */
export function joinPutBack(cells: Cell[]): Cell[] {
  if (!cells.some(({ isPutBack }) => isPutBack)) return cells;
  const joined: Cell[][] = [];
  let [apart, previous] = [[] as Cell[], '\n'];
  for (const cell of cells) {
    if (cell.side !== null || cell.text === '\n') apart.push(cell);
    else {
      if (apart.length > 0) joined.push(joinSides(apart, previous, cell.text));
      joined.push([cell]);
      [apart, previous] = [[], cell.text];
    }
  }
  joined.push(joinSides(apart, previous, '\n'));
  return joined.flat().map((cell, order) => ({ ...cell, order }));
}

/**
 * Takes the cells between two characters that both sides have. Each side's keep their order. Line
 * ends do not count as such characters, since a line may be put back on the far side of one.
 */
function joinSides(cells: Cell[], previous: string, next: string): Cell[] {
  const lead = cells.find(({ side }) => side !== null)?.side ?? 0;
  const other = lead === 0 ? 1 : 0;
  const first = cells.filter(({ side }) => side !== other);
  const second = cells.filter(({ side }) => side !== lead);
  const pairs = pairLines(
    linesOf(first, previous, next),
    linesOf(second, previous, next),
    LIKENESSES,
  ).flatMap(([a, b]) => pairUp(a.cells, b.cells, (x, y) => x.text === y.text));

  const joined: Cell[][] = [];
  let [doneFirst, doneSecond] = [0, 0];
  const addUpTo = (endFirst: number, endSecond: number) => {
    const ofFirst = new Set(first.slice(doneFirst, endFirst));
    const ofSecond = new Set(second.slice(doneSecond, endSecond));
    // A line end that a joined line has crossed stands at another place for each side.
    const between = [...new Set([...ofFirst, ...ofSecond])].map((cell): Cell =>
      ofFirst.has(cell) && ofSecond.has(cell)
        ? cell
        : { ...cell, side: ofFirst.has(cell) ? lead : other },
    );
    joined.push(between.sort((a, b) => a.order - b.order));
    [doneFirst, doneSecond] = [endFirst + 1, endSecond + 1];
  };
  for (const [a, b] of pairs) {
    addUpTo(first.indexOf(a, doneFirst), second.indexOf(b, doneSecond));
    joined.push([{ ...(a.isPutBack ? a : b), side: null, isNew: false }]);
  }
  addUpTo(Infinity, Infinity);
  return joined.flat();
}

/** Leaves out the lines that are wholly new. */
function linesOf(cells: Cell[], previous: string, next: string): OldLine[] {
  const lines: Cell[][] = [[]];
  for (const cell of cells) {
    if (cell.text === '\n') lines.push([]);
    else if (wasThere(cell)) lines[lines.length - 1]?.push(cell);
  }
  return lines
    .map((line, index) => ({
      cells: line,
      text: line
        .map(({ text }) => text)
        .join('')
        .replace(/(^|\[)[ xX/-]\]/, '$1]'),
      isPutBack: line.filter(({ isPutBack }) => isPutBack).length > line.length / 2,
      beganEarlier: index === 0 && previous !== '\n',
      goesOn: index === lines.length - 1 && next !== '\n',
    }))
    .filter(({ text }) => text);
}

function pairLines(
  first: OldLine[],
  second: OldLine[],
  [isAlike, ...weaker]: Likeness[],
): [OldLine, OldLine][] {
  if (!isAlike) return [];
  const pairs = pairUp(
    first,
    second,
    (a, b) =>
      (a.isPutBack || b.isPutBack) &&
      a.beganEarlier === b.beganEarlier &&
      a.goesOn === b.goesOn &&
      isAlike(a.text, b.text),
  );
  return pairs.length > 0 ? pairs : pairLines(first, second, weaker);
}

/** As many pairs as can be made without changing the order of either list. */
function pairUp<Item>(
  first: Item[],
  second: Item[],
  isSame: (a: Item, b: Item) => boolean,
): [Item, Item][] {
  const hunks = findHunks(first, second, { isSame });
  const unpaired = new Set(
    hunks.flatMap(({ start, end, lines }) => [...first.slice(start, end), ...lines]),
  );
  const partners = second.filter((item) => !unpaired.has(item));
  return first
    .filter((item) => !unpaired.has(item))
    .map((item, index) => [item, partners[index] as Item]);
}

/** Whether `whole` has the words and signs of `part`, in their order. */
function isWithin(part: string, whole: string): boolean {
  const tokens = tokensOf(whole);
  let next = 0;
  return tokensOf(part).every((token) => (next = tokens.indexOf(token, next) + 1) > 0);
}
