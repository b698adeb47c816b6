import type { NoteText } from '../../model';
import { splicesBetween } from '../../model/diff/splices';
import { isLetter } from '../../model/diff/words';

type Range = [from: number, to: number];

const asOne = ({ title, body }: NoteText) => `${title}\n${body}`;

const spaced = (text: string) => ` ${text.replace(/\s+/g, ' ').trim()} `;

/** The runs of whole words in `text` that `other` lacks or has cut into. */
function partsNotIn(text: string, other: string): Range[] {
  return splicesBetween(text, other).flatMap(([start, end, insert]): Range[] => {
    // Pasting "1995" over "15" looks like an insertion into it.
    const splitsWord = isLetter(text.charAt(start - 1)) && isLetter(text.charAt(end));
    if (!splitsWord && !/\S/.test(text.slice(start, end))) return [];
    let [from, to] = [start, end];
    while (/\S/.test(text.charAt(from - 1))) from--;
    while (/\S/.test(text.charAt(to))) to++;
    // Typing both before and after some words makes one splice that spans them.
    const replacement = text.slice(from, start) + insert + text.slice(end, to);
    return spaced(replacement).includes(spaced(text.slice(from, to))) ? [] : [[from, to]];
  });
}

/** Whether the edit removes or overwrites anything, however much it adds. */
export function removesText(old: NoteText, next: NoteText): boolean {
  return partsNotIn(asOne(old), asOne(next)).length > 0;
}

/** Whether an earlier version already holds each word that the edit removes or cuts into. */
export function holdsWhatIsRemoved(earlier: NoteText, old: NoteText, next: NoteText): boolean {
  const text = asOne(old);
  const added = partsNotIn(text, asOne(earlier));
  return partsNotIn(text, asOne(next)).every(([from, to]) =>
    added.every(([start, end]) => end <= from || start >= to),
  );
}
