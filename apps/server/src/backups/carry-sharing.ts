import { sql } from 'kysely';
import { insertAll } from '../database/insert-all';
import type { Db, Tables } from '../database/schema';
import { readHead } from '../items/feed';
import { membersOf, parseIds, tellMembers, type Audience } from '../shares/members';
import { findRevoked, recordRevoked } from '../shares/revocations';

/** A note that has a roster or a link. */
type ExposedNote = Audience & { bytes: number; isPutAway: boolean };

interface Sharing {
  notes: Map<string, ExposedNote>;
  linkIds: Set<string>;
  revokedIds: string[];
  shutNotes: Tables['shut_notes'][];
  /** Every head that any feed has had. */
  marks: Set<string>;
}

export interface SharingReport {
  /** Links and shares in the backup that have ended since, and stay so. */
  endedLinks: number;
  endedShares: number;
  /** Notes whose links and shares wait for their owner's sync. */
  shutNotes: number;
}

const keyOf = ({ owner_id, id }: Audience) => `${owner_id} ${id}`;

/** Who can reach which note before a restore, and who no longer can. */
export async function readSharing(tx: Db): Promise<Sharing> {
  const listIds = async (table: 'links' | 'revocations') =>
    (await tx.selectFrom(table).select('id').execute()).map(({ id }) => id);
  const notes = await listExposedNotes(tx);
  const marks = await tx.selectFrom('feed_marks').select('mark').execute();
  return {
    notes: new Map(notes.map((note) => [keyOf(note), note])),
    linkIds: new Set(await listIds('links')),
    revokedIds: [
      ...(await listIds('revocations')),
      ...notes.flatMap((note) => parseIds(note.left_share_ids)),
    ],
    shutNotes: await tx.selectFrom('shut_notes').selectAll().execute(),
    marks: new Set(marks.map(({ mark }) => mark)),
  };
}

/** Ends what has ended since the backup, and shuts each note of which more may have been taken away. */
export async function carrySharingOver(tx: Db, present: Sharing): Promise<SharingReport> {
  const followed = await findFollowedAccounts(tx, present);
  const links = await tx.selectFrom('links').select(['id', 'owner_id']).execute();
  // Version 1.4.0 kept no record of the links that it revoked.
  const gone = links.filter((it) => followed.has(it.owner_id) && !present.linkIds.has(it.id));
  await recordRevoked(tx, [...present.revokedIds, ...gone.map(({ id }) => id)]);
  const { numDeletedRows } = await tx
    .deleteFrom('links')
    .where('id', 'in', tx.selectFrom('revocations').select('id'))
    .executeTakeFirst();

  const shut = [...present.shutNotes];
  let endedShares = 0;
  for (const note of await listExposedNotes(tx)) {
    endedShares += await endRevokedShares(tx, note);
    if (!followed.has(note.owner_id) || givesMore(note, present.notes.get(keyOf(note))))
      shut.push({ owner_id: note.owner_id, item_id: note.id });
  }
  await insertAll(tx, 'shut_notes', shut);
  const shutNotes = await tx.selectFrom('shut_notes').select('item_id').execute();
  return { endedLinks: Number(numDeletedRows), endedShares, shutNotes: shutNotes.length };
}

/** The accounts whose whole past since the backup this server has seen. */
async function findFollowedAccounts(tx: Db, { marks }: Sharing): Promise<Set<string>> {
  const followed = new Set<string>();
  for (const { id } of await tx.selectFrom('users').select('id').execute())
    if (marks.has((await readHead(tx, id)).mark)) followed.add(id);
  return followed;
}

/** Whether the note has since gone to Trash or for good, or an editor has been made a reader. */
function givesMore(restored: ExposedNote, present: ExposedNote | undefined): boolean {
  if (!present || (present.isPutAway && !restored.isPutAway)) return true;
  const readers = membersOf(present).filter(({ permission }) => permission === 'read');
  return membersOf(restored).some(
    ({ shareId, permission }) =>
      permission === 'edit' && readers.some((it) => it.shareId === shareId),
  );
}

async function endRevokedShares(tx: Db, note: ExposedNote): Promise<number> {
  const ended = await findRevoked(
    tx,
    membersOf(note).map(({ shareId }) => shareId),
  );
  if (ended.length === 0) return 0;
  const left_share_ids = JSON.stringify([...parseIds(note.left_share_ids), ...ended]);
  await tx
    .updateTable('items')
    .set({ left_share_ids })
    .where((is) => is.and({ owner_id: note.owner_id, id: note.id }))
    .execute();
  await tellMembers(tx, [{ row: { ...note, left_share_ids }, bytes: note.bytes }]);
  return ended.length;
}

function listExposedNotes(tx: Db): Promise<ExposedNote[]> {
  const links = sql`SELECT 1 FROM links WHERE links.owner_id = items.owner_id AND links.item_id = items.id`;
  // Of an encrypted note in Trash, the server sees only that its links have no snapshot.
  const isPutAway = sql<boolean>`(deleted = 1 OR coalesce(content, '') LIKE '%"deletedAt":"%'
    OR EXISTS (${links} AND links.key_id IS NOT NULL AND snapshot IS NULL))`;
  return tx
    .selectFrom('items')
    .innerJoin('memberships', (join) =>
      join.onRef('user_id', '=', 'items.owner_id').onRef('item_id', '=', 'items.id'),
    )
    .select(['id', 'items.owner_id', 'roster', 'left_share_ids', 'bytes'])
    .select(isPutAway.as('isPutAway'))
    .where(sql<boolean>`(roster IS NOT NULL OR EXISTS (${links}))`)
    .execute();
}
