import type { NotePayload } from './payloads';

/** Blind to Markdown on purpose: a code fence left open must not drop the files below it. */
export function mentionedIds(body = ''): Set<string> {
  return new Set(body.match(/:\/[0-9a-z-]+/g)?.map((link) => link.slice(2)));
}

/** The ids that `after` links to and `before` does not. */
export function newLinks(before: string, after: string): string[] {
  const old = mentionedIds(before);
  return [...mentionedIds(after)].filter((id) => !old.has(id));
}

/**
 * The note without the files whose links it has lost since these versions. A file that one of them
 * lists with no link stays.
 */
export function withoutUnlinked(note: NotePayload, ...versions: NotePayload[]): NotePayload {
  const unlinked = new Set(versions.flatMap(({ body }) => newLinks(note.body, body)));
  for (const { body, files } of versions) {
    const linked = mentionedIds(body);
    for (const { id, isCut } of files) if (!linked.has(id) && !isCut) unlinked.delete(id);
  }
  return { ...note, files: note.files.filter(({ id }) => !unlinked.has(id)) };
}

/** The same, but those files stay, marked `isCut`: in a live note someone may be about to paste the link. */
export function markingUnlinked(note: NotePayload, ...versions: NotePayload[]): NotePayload {
  const wanted = new Set(withoutUnlinked(note, ...versions).files);
  const files = note.files.map((file) => (wanted.has(file) ? file : { ...file, isCut: true }));
  return { ...note, files };
}

/** The note as its next save will leave it, without the marked files that still have no link. */
export function withoutCut(note: NotePayload): NotePayload {
  const linked = mentionedIds(note.body);
  return { ...note, files: note.files.filter(({ id, isCut }) => linked.has(id) || !isCut) };
}

/** The id of the picture that stands first in a note's text. */
export function firstPictureOf({ body, files }: NotePayload): string | null {
  const pictures = new Set(files.flatMap(({ id, mime }) => (mime.startsWith('image/') ? id : [])));
  if (pictures.size === 0) return null;
  return [...mentionedIds(body)].find((id) => pictures.has(id)) ?? null;
}
