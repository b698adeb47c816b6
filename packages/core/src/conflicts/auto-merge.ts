import { mergeTexts } from '../diff/three-way';
import type { NoteText } from '../model/text';
import { readSettings } from '../settings/settings';
import type { Queries } from '../store/sql';

/** Both edits as one text, if the user has asked for that and they do not overlap. */
export async function mergeUnasked(
  db: Queries,
  base: NoteText | null,
  mine: NoteText,
  theirs: NoteText,
): Promise<NoteText | null> {
  if (!base || !(await readSettings(db)).mergeEdits) return null;
  const { overlaps, ...merged } = mergeTexts(base, mine, theirs);
  return overlaps ? null : merged;
}
