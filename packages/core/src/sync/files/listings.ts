import { idsOf, ofType } from '../../model';
import type { Content, NoteFile, NotePayload, Version } from '../../model';
import { among, setOf, sql, type Before, type Queries, type Transaction } from '../../store';
import { findRows } from '../../store/note-index';
import { withNewText } from '../../store/text-index';
import { reportIncident, roleOf, ROSTERED_ITEMS, type Role } from '../../trust';
import { doubtFiles, filesOf, loadFiles, registerFiles, type Listing } from './file-rows';

const isSameFile = (a: NoteFile, b: NoteFile) => a.key === b.key && a.sha256 === b.sha256;

/** Brings the record of which notes list which files into line with these items. */
export async function indexListings(
  tx: Transaction,
  items: Content[],
  before: Before,
): Promise<void> {
  const filesBefore = (id: string) => (before.get(id)?.payload as NotePayload | null)?.files ?? [];
  const notes = withNewText(items, before).filter(
    (it) => it.payload?.files.length || filesBefore(it.id).length,
  );
  if (notes.length === 0) return;
  const rowOf = await findRows(tx, notes);
  await tx.run(sql`DELETE FROM note_files WHERE note_row IN ${setOf(idsOf(notes).map(rowOf))}`);
  notes.sort((a, b) => rowOf(a.id) - rowOf(b.id));
  const listings = await screenListings(
    tx,
    notes.flatMap(({ id, payload }) => payload?.files.map((file) => ({ noteId: id, file })) ?? []),
  );
  await tx.runBulk(
    listings.map(({ noteId, file }) => [rowOf(noteId), file.id]),
    (values) => sql`INSERT OR IGNORE INTO note_files VALUES ${values}`,
  );
  await registerFiles(tx, listings);
  const added = listings.filter(
    ({ noteId, file }) => !filesBefore(noteId).some(({ id }) => id === file.id),
  );
  const sharedNotes = among(setOf(added.map(({ noteId }) => noteId)), ROSTERED_ITEMS);
  if (added.length > 0)
    await doubtFiles(tx, among(filesOf(sharedNotes), setOf(added.map(({ file }) => file.id))));
}

/**
 * Anyone can share a note, editors write the whole of one, and the server knows the id of every
 * file. So where a note that others write gives an id another key or content, it neither counts as
 * using that file nor stands in for it. Returns the listings that count.
 */
async function screenListings(tx: Transaction, listings: Listing[]): Promise<Listing[]> {
  if (listings.length === 0) return listings;
  const shared = await tx.all<{ id: string; role: Role }>(
    sql`SELECT id, ${roleOf(sql`shared.id`)} AS role FROM ${ROSTERED_ITEMS} AS shared`,
  );
  if (shared.length === 0) return listings;
  const roles = new Map<string | null, Role>(shared.map(({ id, role }) => [id, role]));
  /** Lowest for a private note, and highest for someone else's. */
  const doubtOf = (noteId: string | null) =>
    !roles.has(noteId) ? 0 : roles.get(noteId) === 'owner' ? 1 : 2;
  const known: Map<
    string,
    Pick<Listing, 'file'> & { firstNoteId: string | null; isLocal?: boolean }
  > = await loadFiles(
    tx,
    listings.map(({ file }) => file.id),
  );

  const [accepted, disputed, displaced]: [Listing[], string[], string[]] = [[], [], []];
  const ownFirst = [...listings].sort((a, b) => doubtOf(a.noteId) - doubtOf(b.noteId));
  for (const listing of ownFirst) {
    const { noteId, file } = listing;
    const first = known.get(file.id);
    const differs = first && !isSameFile(first.file, file);
    if (differs) {
      disputed.push(file.id);
      // A private note can be a conflict copy of what an editor wrote.
      const isProven = first.isLocal && doubtOf(first.firstNoteId) < 2;
      if (isProven || doubtOf(noteId) >= doubtOf(first.firstNoteId)) continue;
      displaced.push(file.id);
    }
    if (differs || !first) known.set(file.id, { file, firstNoteId: noteId });
    accepted.push(listing);
  }

  if (disputed.length > 0) {
    await tx.run(sql`DELETE FROM note_files WHERE file_id IN ${setOf(displaced)}`);
    await tx.run(sql`DELETE FROM files WHERE id IN ${setOf(displaced)}`);
    await reportIncident(tx, 'damaged-file', disputed);
  }
  return accepted;
}

/**
 * The files to tell the server of, which lets a note's members read them.
 * An entry that an editor has made up must not pass for the writer's own file of that id.
 */
export async function findVouchedFiles(db: Queries, versions: Version[]): Promise<Set<NoteFile>> {
  const files = ofType(versions, 'note').flatMap(({ payload }) => payload?.files ?? []);
  if (files.length === 0) return new Set();
  const known = await loadFiles(db, idsOf(files));
  return new Set(files.filter((file) => isSameFile(known.get(file.id)?.file ?? file, file)));
}
