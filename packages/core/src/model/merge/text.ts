import { mergeByLines } from '../diff/three-way';
import type { LiveDocument } from '../document/document';
import type { NotePayload } from '../payloads';
import { mergeTitles, sameText } from '../text';

// The one merge of a note's text. Sync, saving and an open draft all call it.

/** Two versions made without knowledge of each other, and the last that they share, if it is known. */
export interface Sides<Value> {
  base: Value | null;
  mine: Value;
  /** The side that is already stored, on the server or on this device. It wins a tie. */
  theirs: Value;
}

export type Text = Pick<NotePayload, 'title' | 'body' | 'live' | 'place'>;

/** What a merge needs from outside. It is handed in, so that merging reads and loads nothing. */
export interface MergeTools {
  /** The user's setting: edits to different lines of a private note merge, and make no copy. */
  mergesLines: boolean;
  /** Called only for notes that have a document or a place. */
  documents: () => typeof LiveDocument;
  newSalt: () => string;
}

/**
 * Null if both sides changed the text and one of them needs a conflict copy. The result has `live`
 * only if the two sides' documents were merged.
 */
export function mergeText(sides: Sides<Text>, tools: MergeTools): Text | null {
  const { base, mine, theirs } = sides;
  const merged = mergeDocuments(sides, tools);
  // Where both renamed the note, History keeps the other title.
  if (merged) return { ...merged, title: mergeTitles(base?.title, theirs.title, mine.title) };

  if (base && sameText(base, theirs)) return { title: mine.title, body: mine.body };
  if (sameText(mine, theirs) || (base && sameText(base, mine)))
    return { title: theirs.title, body: theirs.body };
  // In a shared notebook, a note has no document until someone types in it.
  if (base && (theirs.place ?? mine.place)) {
    const body = tools.documents().mergeBodies(base.body, mine.body, theirs.body);
    return { title: mergeTitles(base.title, theirs.title, mine.title), body };
  }
  if (!base || !tools.mergesLines) return null;
  const { overlaps, ...text } = mergeByLines(base, mine, theirs);
  return overlaps ? null : text;
}

function mergeDocuments({ base, mine, theirs }: Sides<Text>, { documents, newSalt }: MergeTools) {
  if (!mine.live || !theirs.live) return null;
  if (base && isSameDocument(base, theirs)) return { body: mine.body, live: mine.live };
  const Document = documents();
  const isReplaced = mine.live.id !== theirs.live.id;
  const document = isReplaced
    ? Document.open(theirs.live, theirs.body)
    : Document.open(mine.live, mine.body);

  if (isReplaced) {
    if (!base) return null;
    document.rewrite(Document.mergeBodies(base.body, mine.body, theirs.body));
  }
  const outcome = isReplaced ? 'by-text' : mergeInto(document, base, theirs, Document);
  if (outcome === 'as-theirs') return { body: theirs.body, live: theirs.live };
  // The document that was not used may have had a newer salt, from an invitation.
  if (outcome === 'by-text') document.salt(newSalt());
  return { body: document.body, live: { id: theirs.live.id, state: document.encode() } };
}

/** Merges `theirs` into my copy of the same document, in place, as an open editor needs it. */
export function mergeInto(
  mine: LiveDocument,
  base: Text | null,
  theirs: Text,
  Document: typeof LiveDocument,
): 'as-mine' | 'as-theirs' | 'merged' | 'mended' | 'by-text' {
  if (!theirs.live || (base && isSameDocument(base, theirs))) return 'as-mine';
  // A script has written the body twice and left the document alone. My copy may hold its first
  // write already, and bringing their document up to the second would add that write again.
  if (base?.live?.state === theirs.live.state && new Document(base.live.state).body !== base.body) {
    mine.rewrite(Document.mergeBodies(base.body, mine.body, theirs.body));
    return 'by-text';
  }
  const other = Document.open(theirs.live, theirs.body);
  if (mine.merge(other).isMended) return 'mended';
  return mine.fingerprint === other.fingerprint ? 'as-theirs' : 'merged';
}

function isSameDocument(a: Text, b: Text): boolean {
  return a.body === b.body && a.live?.id === b.live?.id && a.live?.state === b.live?.state;
}
