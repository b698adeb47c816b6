import { matchesIn } from './matches';
import { outsideCode } from './scan';

const TASK = String.raw`^[ \t>]*(?:[-*+]|\d{1,9}[.)]) +\[(?<mark>[ xX/])\](?=\s|$)`;
const SCAN = outsideCode(TASK);
const ANY_BOX = / \[[ xX/]\]/;

/** A note's checklist items, outside its code. One that is cancelled does not count. */
export function countTasks(markdown: string): { done: number; total: number } {
  const count = { done: 0, total: 0 };
  if (!ANY_BOX.test(markdown)) return count;
  for (const { groups } of matchesIn(markdown, SCAN)) {
    if (groups?.mark) count.total++;
    if (groups?.mark?.toLowerCase() === 'x') count.done++;
  }
  return count;
}
