// What two people meant by a passage that both of them changed. See `weave.ts` for its parts.
import { findTick, isFormOf, isLetter, isListItem, isPartOfBlock, tokensOf } from './words';

/** A character of the merged text. */
interface Merged {
  text: string;
  /** Its offset in the plain merge, if it is there. */
  at: number | null;
}

/** A character of the weave. */
export interface Cell extends Merged {
  side: 0 | 1 | null;
  isNew: boolean;
  isPutBack: boolean;
  order: number;
}

/** A line as one side sees it. */
interface Line {
  side: 0 | 1;
  number: number;
  cells: Cell[];
  text: string;
  lineEnd: Cell | undefined;
  order: number;
  /** That side wrote in it, or made it as a blank line. A tick is not writing. */
  isWritten: boolean;
}

type Both<Value> = [Value, Value];

const SPACE: Merged = { text: ' ', at: null };

/** The character is not one that its side has typed since the two parted. */
export const wasThere = ({ isNew, isPutBack }: Cell): boolean => isPutBack || !isNew;

const textOf = (cells: Merged[]) => cells.map(({ text }) => text).join('');
const byOrder = (a: { order: number }, b: { order: number }) => a.order - b.order;
const added = (cells: Cell[]) => cells.filter(({ isNew }) => isNew);

/** Lines that share characters merge word by word. Any other line stays or goes whole. */
export function mergeLines(cells: Cell[]): Merged[][] {
  const sides: Both<Line[]> = [linesOf(cells, 0), linesOf(cells, 1)];
  const merged: Merged[][][] = [];
  let done: Both<number> = [0, 0];
  const takeUpTo = (ends: Both<number>): Both<Line[]> => {
    const starts = done;
    done = ends;
    return [sides[0].slice(starts[0], ends[0]), sides[1].slice(starts[1], ends[1])];
  };
  for (const { starts, ends } of findSharedLines(cells)) {
    merged.push(joinRespelled(chooseLines(takeUpTo(starts))), [mergeWords(takeUpTo(ends))]);
  }
  merged.push(joinRespelled(chooseLines(takeUpTo([Infinity, Infinity]))));
  return merged.flat();
}

function linesOf(all: Cell[], side: 0 | 1): Line[] {
  const lines: Line[] = [];
  let [cells, hasMadeRoom] = [[] as Cell[], false];
  const endLine = (lineEnd?: Cell) => {
    const text = textOf(cells);
    const tick = findTick(text);
    const isWritten = text
      ? cells.some(({ isNew }, index) => isNew && index !== tick)
      : hasMadeRoom || !!lineEnd?.isNew;
    const order = (cells[0] ?? lineEnd)?.order ?? all.length;
    lines.push({ side, number: lines.length, cells, text, lineEnd, order, isWritten });
    [cells, hasMadeRoom] = [[], !!lineEnd?.isNew];
  };
  for (const cell of all) {
    if (cell.side !== null && cell.side !== side) hasMadeRoom ||= !cell.isNew;
    else if (cell.text === '\n') endLine(cell);
    else cells.push(cell);
  }
  endLine();
  return lines;
}

/** The ranges of each side's lines that share characters: one line each, unless split or joined. */
function findSharedLines(cells: Cell[]) {
  const ranges: { starts: Both<number>; ends: Both<number> }[] = [];
  let [first, second] = [0, 0];
  for (const { text, side } of cells) {
    if (text === '\n') {
      if (side !== 1) first++;
      if (side !== 0) second++;
    } else if (side === null) {
      const [last, ends] = [ranges[ranges.length - 1], [first + 1, second + 1] as Both<number>];
      if (last && (first < last.ends[0] || second < last.ends[1])) last.ends = ends;
      else ranges.push({ starts: [first, second], ends });
    }
  }
  return ranges;
}

/** Of the lines that stand at one place on one side only: those that were written in, each once. */
function chooseLines(sides: Both<Line[]>): Line[] {
  const lines = sides.flat().sort(byOrder);
  const twins = findTwins(lines);
  const single = lines.filter((line) => line.isWritten && !twins.has(line));
  // Two different tables, or blocks of code, each need the lines that they happen to have in common.
  const isOneBlock =
    single.every(({ side }) => side === single[0]?.side) ||
    single.every(({ text }) => !text || isListItem(text));
  const opening = commonOpening(sides);
  const edited = single.filter(({ cells }) => cells.some(({ isNew }) => !isNew));
  // A paragraph that stays, though the other side removed it, keeps the blank lines around it.
  const isMargin = (line: Line) =>
    !line.text &&
    edited.some((it) => it.side === line.side && Math.abs(it.number - line.number) === 1);

  const dropped = new Set<Line>();
  for (const line of lines) {
    const twin = twins.get(line);
    if (!twin) {
      if (!line.isWritten && !isMargin(line)) dropped.add(line);
    } else if (!dropped.has(line)) {
      const isOneLine = !line.isWritten || !twin.isWritten || line.order === twin.order;
      // A line that was removed and typed again belongs where it was typed.
      if (isOneBlock || isOneLine || opening.includes(line))
        dropped.add(twin.isWritten && !line.isWritten ? line : twin);
    }
  }
  return lines.filter((line) => !dropped.has(line));
}

/** The prose that both sides began with before they went different ways, as when one saw the other type it. */
function commonOpening(sides: Both<Line[]>): Line[] {
  const [first = [], second = []] = sides.map((lines) =>
    lines.filter(({ isWritten }) => isWritten),
  );
  let length = 0;
  for (const [index, { text }] of first.entries()) {
    if (text !== second[index]?.text || isPartOfBlock(text)) break;
    if (text) length = index + 1;
  }
  return [...first.slice(0, length), ...second.slice(0, length)];
}

/**
 * A word is replaced whole, so a line of one word keeps no character when "Go" becomes "Gone". It is
 * still the line in which the other side wrote "Now Go", and merges with that.
 */
function joinRespelled(lines: Line[]): Merged[][] {
  const merged: Merged[][] = [];
  let last: Line | null = null;
  for (const line of lines) {
    if (last && areOneLine(last, line)) {
      merged[merged.length - 1] = mergeWords([[last], [line]]);
      last = null;
    } else {
      merged.push(line.cells);
      last = line;
    }
  }
  return merged;
}

function areOneLine(first: Line, second: Line): boolean {
  const respells = (line: Line, other: Line) => {
    const [word = '', ...more] = tokensOf(textOf(other.cells.filter(wasThere)));
    return more.length === 0 && tokensOf(line.text).some((token) => isFormOf(token, word));
  };
  const isInterwoven = first.cells.some(({ order }) => order + 1 >= second.order);
  return isInterwoven && (respells(first, second) || respells(second, first));
}

/** Pairs lines with lines of the other side that read the same. */
function findTwins(lines: Line[]): Map<Line, Line> {
  const twins = new Map<Line, Line>();
  const waiting = new Map<string, Line[]>();
  for (const line of lines) {
    const same = waiting.get(line.text) ?? [];
    const twin = same[0]?.side === line.side ? undefined : same.shift();
    if (twin) twins.set(line, twin).set(twin, line);
    else same.push(line);
    waiting.set(line.text, same);
  }
  return twins;
}

/** Merges lines that share characters, by settling what each side has between those. */
function mergeWords(sides: Both<Line[]>): Merged[] {
  const cellsOf = (lines: Line[]) =>
    lines.flatMap(({ cells, lineEnd }, index) =>
      lineEnd && index < lines.length - 1 ? [...cells, lineEnd] : cells,
    );
  const merged: Merged[][] = [];
  let [between, previous] = [[] as Cell[], ''];
  for (const cell of [...new Set(sides.flatMap(cellsOf))].sort(byOrder)) {
    if (cell.side !== null) between.push(cell);
    else {
      if (between.length > 0) merged.push(settle(between, previous + cell.text === '[]'));
      merged.push([cell]);
      [between, previous] = [[], cell.text];
    }
  }
  return [...merged, settle(between, false)].flat();
}

/** What becomes of characters that stand at one place in a line, each on one side only. */
function settle(cells: Cell[], isInBrackets: boolean): Merged[] {
  const lead = cells[0]?.side;
  const first = cells.filter(({ side }) => side === lead);
  const second = cells.filter(({ side }) => side !== lead);
  if (isInBrackets && [first, second].every((side) => /^[ xX/-]$/.test(textOf(side))))
    return chooseTick(cells);
  if (textOf(first) === textOf(second)) return first[0]?.isNew ? first : second;

  const [early, late] = [added(first), added(second)];
  if (early.length === 0 || late.length === 0) return added(cells);
  const [earlyText, lateText] = [textOf(early), textOf(late)];
  if (`${earlyText} `.startsWith(`${lateText} `)) return early;
  if (lateText.startsWith(`${earlyText} `)) return late;
  // What starts with a space follows a word, and so also what the other side made of that word.
  const isApart = early.every(({ order }) => order < (late[0]?.order ?? 0));
  if (isApart && /^\s/.test(earlyText) && /^\S/.test(lateText)) return [...late, ...early];
  return cells.flatMap((cell, index) => {
    if (!cell.isNew) return [];
    const [before, after] = [cells[index - 1], cells[index + 1]];
    // The space that an earlier mend set between two words is not needed beside another.
    if (cell.isPutBack && cell.text === ' ' && after?.isNew && after.text === ' ') return [];
    const runsOn = before?.isNew && before.side !== cell.side && isLetter(before.text);
    return runsOn && isLetter(cell.text) ? [SPACE, cell] : [cell];
  });
}

/** A checkbox holds one character: that of the side which changed it, and a tick if both did. */
function chooseTick(cells: Cell[]): Cell[] {
  const weight = ({ isNew, isPutBack, text }: Cell) =>
    (isNew && !isPutBack ? 3 : 0) + Number(text !== ' ') + Number(/x/i.test(text));
  return [cells.reduce((best, cell) => (weight(cell) > weight(best) ? cell : best))];
}
