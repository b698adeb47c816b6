import { idsOf, ofType, type Content, type NoteFile, type NotePayload } from '../../model';
import { mentionedIds } from '../../model/file-links';
import { fieldOf, setOf, spaceOf, sql, type Before, type Queries } from '../../store';
import { isBorrowing, loadAccessesAfter } from '../../trust';
import { filesWhere, IS_ON_LOAN, loadFiles } from './file-rows';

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
 * from a note outside its space. And a note of this account's own never waits for a file that is on loan.
 */
export async function withLinkedFiles(
  db: Queries,
  edits: Content[],
  before: Before,
): Promise<Content[]> {
  const notes = ofType(edits, 'note');
  const mentions = new Map(notes.map(({ id, payload }) => [id, mentionedIds(payload?.body)]));
  const everyId = notes.flatMap(({ id, payload }) => [
    ...(mentions.get(id) ?? []),
    ...(payload?.files.map((file) => file.id) ?? []),
  ]);
  if (everyId.length === 0) return edits;
  const known = await loadFiles(db, everyId);
  const accessOf = await loadAccessesAfter(db, notes, before);
  const onLoan = new Set(await db.ids(filesWhere(sql`id IN ${setOf(everyId)} AND ${IS_ON_LOAN}`)));
  const isAnyPlaced = notes.some(({ payload }) => payload?.place);
  const inSpaces = new Set(isAnyPlaced ? await findInSpaces(db, everyId) : []);
  const oncePlaced = new Set(
    await db.column<string>(sql`SELECT id FROM ${setOf(idsOf(notes))} AS note
      WHERE ${fieldOf(sql`'filing-' || note.id`, 'movedInto')} IS NOT NULL`),
  );

  return edits.map((edit) => {
    if (edit.type !== 'note' || !edit.payload) return edit;
    const old = (before.get(edit.id)?.payload ?? undefined) as NotePayload | undefined;
    const [linked, wasLinked] = [mentions.get(edit.id) as Set<string>, mentionedIds(old?.body)];
    const isBorrowed = isBorrowing(accessOf.get(edit.id));
    // A body that comes with a new state of its document may hold anybody's typing.
    const isMerged = old?.live?.state !== edit.payload.live?.state;
    const wasShared = !!old?.live || !!old?.place || oncePlaced.has(edit.id);
    const isOwnLink = (id: string) =>
      !isBorrowed && !(wasShared && (isMerged || wasLinked.has(id)));

    const kept = edit.payload.files.filter(
      ({ id, isCut }) => linked.has(id) || !(isCut || wasLinked.has(id)),
    );
    const keptIds = new Set(idsOf(kept));
    const added = [...linked].flatMap((id) => {
      const row = keptIds.has(id) ? undefined : known.get(id);
      const isAttachedHere = (row?.firstNoteId ?? edit.id) === edit.id;
      const isInItsSpace = inSpaces.has(`${edit.payload?.place?.spaceId} ${id}`);
      return row && (isAttachedHere || isInItsSpace || isOwnLink(id)) ? row.file : [];
    });
    const files = [...kept, ...added].filter(({ id }) => isBorrowed || !onLoan.has(id));
    return { ...edit, payload: { ...edit.payload, files } };
  });
}

/** For each shared notebook in which a note lists one of these files, the two ids with a space between. */
function findInSpaces(db: Queries, fileIds: string[]): Promise<string[]> {
  return db.column(sql`
    SELECT ${spaceOf(sql`notes.id`)} || ' ' || file_id FROM note_files JOIN notes ON row = note_row
    WHERE file_id IN ${setOf(fileIds)} AND placed_in IS NOT NULL`);
}
