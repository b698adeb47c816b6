import sql from 'sql-template-tag';
import { ofType, type Content } from '../model/items';
import type { NoteFile, NotePayload } from '../model/payloads';
import { isGuest, loadStandings } from '../sharing/standing';
import { setOf, type Queries } from '../store/sql';
import { IS_ON_LOAN, loadFiles } from './file-rows';

/** Blind to Markdown on purpose: a code fence left open must not drop the files below it. */
function mentionedIds(body = ''): Set<string> {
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

/** The same, but those files stay, marked. A link that is cut as soon as it is seen live may be pasted. */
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

/** The note's files, and those of `ids` that it links to and this device knows. */
export async function filesWith(
  db: Queries,
  note: NotePayload,
  ids: string[],
): Promise<NoteFile[]> {
  const linked = mentionedIds(note.body);
  const unlisted = ids.filter((id) => linked.has(id) && !note.files.some((it) => it.id === id));
  if (unlisted.length === 0) return note.files;
  return [...note.files, ...[...(await loadFiles(db, unlisted)).values()].map(({ file }) => file)];
}

/**
 * Keeps each note's list of files in step with its links: a link to a file that this device knows
 * lists it, and removing the last link unlists it. A file that never had a link stays.
 *
 * Listing hands over the file's key, so a link that someone else may have written brings in no file
 * from another note. And a note of this account's own never waits for a file that is on loan.
 */
export async function withLinkedFiles(
  db: Queries,
  edits: Content[],
  before: ReadonlyMap<string, Content>,
): Promise<Content[]> {
  const notes = ofType(edits, 'note');
  const mentions = new Map(notes.map(({ id, payload }) => [id, mentionedIds(payload?.body)]));
  const everyId = notes.flatMap(({ id, payload }) => [
    ...(mentions.get(id) ?? []),
    ...(payload?.files.map((file) => file.id) ?? []),
  ]);
  if (everyId.length === 0) return edits;
  const known = await loadFiles(db, everyId);
  const standings = await loadStandings(db, [...mentions.keys()]);
  const onLoan = new Set(
    await db.column<string>(
      sql`SELECT id FROM files WHERE id IN ${setOf(everyId)} AND ${IS_ON_LOAN}`,
    ),
  );

  return edits.map((edit) => {
    if (edit.type !== 'note' || !edit.payload) return edit;
    const old = (before.get(edit.id)?.payload ?? undefined) as NotePayload | undefined;
    const [linked, wasLinked] = [mentions.get(edit.id) as Set<string>, mentionedIds(old?.body)];
    const isBorrowed = isGuest(standings.get(edit.id));
    // A body that comes with a new state of its document may hold anybody's typing.
    const isMerged = old?.live?.state !== edit.payload.live?.state;
    const isOwnLink = (id: string) =>
      !isBorrowed && !(old?.live && (isMerged || wasLinked.has(id)));

    const kept = edit.payload.files.filter(
      ({ id, isCut }) => linked.has(id) || !(isCut || wasLinked.has(id)),
    );
    const keptIds = new Set(kept.map(({ id }) => id));
    const added = [...linked].flatMap((id) => {
      const row = keptIds.has(id) ? undefined : known.get(id);
      const isAttachedHere = (row?.firstNoteId ?? edit.id) === edit.id;
      return row && (isAttachedHere || isOwnLink(id)) ? row.file : [];
    });
    const files = [...kept, ...added].filter(({ id }) => isBorrowed || !onLoan.has(id));
    return { ...edit, payload: { ...edit.payload, files } };
  });
}
