import { changeBetween } from '@shn/markdown/text';
import { findHunks } from './hunks';

/** Characters `from` up to `to` give way to `insert`. */
export type Splice = [from: number, to: number, insert: string];

/** Past this many changed lines, one splice covers them all. A save must stay quick. */
const MOST_CHANGED_LINES = 200;

const linesOf = (text: string): string[] => text.match(/[^\n]*\n|[^\n]+/g) ?? [];

/** What turns `before` into `after`, in order, with positions in `before`. */
export function splicesBetween(before: string, after: string): Splice[] {
  const whole = changeBetween(before, after);
  const lines = linesOf(before.slice(whole.from, whole.to));
  let [line, offset] = [0, whole.from];
  return findHunks(lines, linesOf(whole.insert), { mostEdits: MOST_CHANGED_LINES }).map((hunk) => {
    for (; line < hunk.start; line++) offset += lines[line]?.length ?? 0;
    const old = lines.slice(hunk.start, hunk.end).join('');
    const { from, to, insert } = changeBetween(old, hunk.lines.join(''));
    return [offset + from, offset + to, insert];
  });
}

export function applySplices(text: string, splices: Splice[]): string {
  const pieces = splices.map(
    ([from, , insert], index) => text.slice(splices[index - 1]?.[1] ?? 0, from) + insert,
  );
  return pieces.join('') + text.slice(splices.at(-1)?.[1] ?? 0);
}
