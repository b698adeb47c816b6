import { dequal } from 'dequal';
import { mergeTitles, type NoteText } from '../text';
import { findHunks, type Hunk } from './hunks';

export interface MergedText extends NoteText {
  /** Both sides changed the same lines, or both the title. The body then holds both, theirs first. */
  overlaps: boolean;
}

/** With no base, whatever the two sides do not share is taken as added by one of them. */
export function mergeByLines(base: NoteText | null, mine: NoteText, theirs: NoteText): MergedText {
  const [myLines, theirLines] = [mine.body.split('\n'), theirs.body.split('\n')];
  const baseLines = base?.body.split('\n') ?? sharedLines(theirLines, myLines);
  const { lines, overlaps } = mergeLines(baseLines, myLines, theirLines);
  const titlesClash = new Set([base?.title, mine.title, theirs.title]).size === 3;
  return {
    title: mergeTitles(base?.title, theirs.title, mine.title),
    body: lines.join('\n'),
    overlaps: overlaps || titlesClash,
  };
}

function sharedLines(a: string[], b: string[]): string[] {
  return apply(
    a,
    0,
    a.length,
    findHunks(a, b).map((hunk) => ({ ...hunk, lines: [] })),
  );
}

type SidedHunk = Hunk & { isMine: boolean };

function mergeLines(base: string[], mine: string[], theirs: string[]) {
  const hunks = [
    ...findHunks(base, theirs).map((hunk) => ({ ...hunk, isMine: false })),
    ...findHunks(base, mine).map((hunk) => ({ ...hunk, isMine: true })),
  ].sort((a, b) => a.start - b.start || a.end - b.end);

  let overlaps = false;
  const merged = groupOverlapping(hunks).map(({ start, end, members }): Hunk => {
    const versions = [false, true]
      .map((isMine) => members.filter((hunk) => hunk.isMine === isMine))
      .filter((side) => side.length > 0)
      .map((side) => apply(base, start, end, side));
    const [first = [], second = first] = versions;
    if (dequal(first, second)) return { start, end, lines: first };
    overlaps = true;
    return { start, end, lines: [...first, ...second] };
  });
  return { lines: apply(base, 0, base.length, merged), overlaps };
}

/** Two insertions at one place overlap too: nothing says which goes first. */
function groupOverlapping(hunks: SidedHunk[]) {
  const groups: { start: number; end: number; members: SidedHunk[] }[] = [];
  for (const hunk of hunks) {
    const last = groups[groups.length - 1];
    if (last && (hunk.start < last.end || hunk.end === last.start)) {
      last.end = Math.max(last.end, hunk.end);
      last.members.push(hunk);
    } else {
      groups.push({ start: hunk.start, end: hunk.end, members: [hunk] });
    }
  }
  return groups;
}

/** Lines `from` up to `to`, with the hunks that lie there applied. */
function apply(lines: string[], from: number, to: number, hunks: Hunk[]): string[] {
  const parts = hunks.flatMap((hunk, index) => [
    lines.slice(hunks[index - 1]?.end ?? from, hunk.start),
    hunk.lines,
  ]);
  return [...parts, lines.slice(hunks[hunks.length - 1]?.end ?? from, to)].flat();
}
