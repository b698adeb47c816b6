import sql from 'sql-template-tag';
import { reportIncident } from '../encryption/incidents';
import { setOf } from '../store/sql';
import type { Transaction } from '../store/transaction';
import { loadFiles, type Listing } from './file-rows';

/**
 * Anyone can share a note, and the server knows the id of every file. So where someone else's note
 * gives an id another key or content, it neither counts as using that file nor stands in for it.
 * Returns the listings that hold.
 */
export async function screenListings<Entry extends Listing>(
  tx: Transaction,
  listings: Entry[],
): Promise<Entry[]> {
  if (listings.length === 0) return listings;
  const others = new Set<string | null>(
    await tx.column<string>(sql`SELECT note_id FROM rosters WHERE role != 'owner'`),
  );
  if (others.size === 0) return listings;
  const known: Map<string, Pick<Listing, 'file'> & { firstNoteId: string | null }> =
    await loadFiles(
      tx,
      listings.map(({ file }) => file.id),
    );

  const [held, disputed, displaced]: [Entry[], string[], string[]] = [[], [], []];
  const ownFirst = [false, true].flatMap((isOthers) =>
    listings.filter(({ noteId }) => others.has(noteId) === isOthers),
  );
  for (const listing of ownFirst) {
    const { noteId, file } = listing;
    const first = known.get(file.id);
    const differs = first && (first.file.key !== file.key || first.file.sha256 !== file.sha256);
    const isDisputed = differs && (others.has(noteId) || others.has(first.firstNoteId));
    if (isDisputed) disputed.push(file.id);
    if (isDisputed && others.has(noteId)) continue;
    if (isDisputed) displaced.push(file.id);
    if (isDisputed || !first) known.set(file.id, { file, firstNoteId: noteId });
    held.push(listing);
  }

  if (disputed.length > 0) {
    await tx.run(sql`DELETE FROM note_files WHERE file_id IN ${setOf(displaced)}`);
    await tx.run(sql`DELETE FROM files WHERE id IN ${setOf(displaced)}`);
    await reportIncident(tx, 'damaged-file', disputed);
  }
  return held;
}
