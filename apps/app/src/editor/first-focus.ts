import { localDate, type NoteDetails, type NoteDraft } from '@shn/core';
import type { Place } from '../navigation/places';
import { host } from '../platform/host';

/** Where typing starts as a note opens. Null if it is opened to be read. */
export function firstFocusOf(
  note: NoteDetails,
  draft: NoteDraft,
  place: Place,
): 'title' | 'body' | null {
  const { title, body } = draft.getState().text;
  // On a phone a thought is jotted down first, and its first line can stand for a title.
  if (place.fresh && !title && !body) return host.hasMouse || note.isTodo ? 'title' : 'body';
  // Today's note is opened to add to it. On a phone, the keyboard would cover it unasked.
  return host.hasMouse && place.day === localDate(new Date()) ? 'body' : null;
}
