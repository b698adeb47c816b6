/** Lines of a note, from `from` up to but not including `to`. */
export interface Span {
  /** Its text and how many before it have the same, so it holds while others move. */
  id: string;
  text: string;
  from: number;
  to: number;
}

export type CardSpan = Span & { isDone: boolean | null };
/** It ends with its last line that is not blank. */
export type ColumnSpan = Span & { cards: CardSpan[] };

export interface Outline {
  columns: ColumnSpan[];
  /** The hashes of a column's heading. */
  hashes: string;
  /** The line after the last one of the board itself that is not blank. */
  end: number;
}

export const BOARD_FRONT_MATTER = '---\n\nkanban-plugin: board\n\n---\n';
export const CARD_MARKER = /^(?:[-*+]|\d+[.)]) +(?:\[(?<box>.)\](?: +|$))?/;
const HEADING = /^(?<hashes>#{1,6})[ \t]+(?<title>.*)$/;
const FENCE = /^(?:`{3,}(?!.*`)|~{3,})/;
/** Obsidian Kanban keeps its archive and its settings below these. */
const BOARD_END = /^(?:\*\*\*\s*$|%% kanban:settings)/;

export function isBoardNote(body: string): boolean {
  return /^---\n(?:(?!---\n).*\n){0,60}?kanban-plugin:/.test(body);
}

/** Finds the columns and cards, stepping over front matter and code. */
export function outlineOf(lines: string[]): Outline {
  const { prose, end } = findProse(lines);
  const levels = [...prose].flatMap((at) => HEADING.exec(lines[at] ?? '')?.groups?.hashes ?? []);
  const hashes = levels.includes('##') ? '##' : (levels.sort()[0] ?? '##');
  const seen = new Map<string, number>();
  const spanAt = (from: number, text: string, kind: string): Span => {
    const count = seen.get(kind + text) ?? 0;
    seen.set(kind + text, count + 1);
    return { id: `${count} ${text}`, text, from, to: from + 1 };
  };

  const columns: ColumnSpan[] = [];
  let column: ColumnSpan | undefined;
  let card: CardSpan | undefined;
  for (const [at, line] of lines.slice(0, end).entries()) {
    if (!line.trim()) continue;
    const heading = prose.has(at) ? HEADING.exec(line)?.groups : undefined;
    const marker = prose.has(at) ? CARD_MARKER.exec(line) : null;
    if (!/^[ \t]/.test(line)) card = undefined;

    if (heading?.hashes === hashes) {
      column = { ...spanAt(at, heading.title?.trim() ?? '', 'column'), cards: [] };
      columns.push(column);
    } else if (heading?.hashes && heading.hashes < hashes) column = undefined;
    else if (marker) {
      const box = marker.groups?.box;
      const span = spanAt(at, line.slice(marker[0].length), 'card');
      card = { ...span, isDone: box ? /x/i.test(box) : null };
      column?.cards.push(card);
    }
    if (column) column.to = at + 1;
    if (card) card.to = at + 1;
  }
  return { columns, hashes, end };
}

function findProse(lines: string[]): { prose: Set<number>; end: number } {
  const hasFrontMatter = lines[0] === '---' && /^\n?[\w-]+:/.test(lines.slice(1, 3).join('\n'));
  const start = hasFrontMatter ? lines.indexOf('---', 1) + 1 : 0;
  const prose = new Set<number>();
  let [fence, end]: [string | undefined, number] = [undefined, start];
  for (const [at, line] of lines.entries()) {
    if (at < start || !line.trim()) continue;
    if (fence) fence = line.startsWith(fence) ? undefined : fence;
    else if (BOARD_END.test(line)) break;
    else if (!(fence = FENCE.exec(line)?.[0])) prose.add(at);
    // Code that never closes is no part of the board, or it would swallow what is put after it.
    if (!fence) end = at + 1;
  }
  return { prose, end };
}
