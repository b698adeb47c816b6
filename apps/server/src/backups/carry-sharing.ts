import { sql } from 'kysely';
import { insertAll } from '../database/insert-all';
import type { Db, Tables } from '../database/schema';
import { readHead } from '../items/feed';
import { IN_TRASH } from '../items/rights';
import {
  endShares,
  membersOf,
  parseIds,
  shareIdsOf,
  tellMembers,
  type Audience,
} from '../shares/members';
import { findRevoked, recordRevoked } from '../shares/revocations';

/** A note that has a roster or a link. */
type ExposedNote = Audience & { bytes: number; isPutAway: boolean };

type LinkRow = Pick<Tables['links'], 'id' | 'owner_id' | 'item_id'>;

interface Sharing {
  notes: Map<string, ExposedNote>;
  links: LinkRow[];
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

const keyOf = ({ owner_id, id }: Pick<Audience, 'owner_id' | 'id'>) => `${owner_id} ${id}`;

/** Who can reach which note before a restore, and who no longer can. */
export async function readSharing(tx: Db): Promise<Sharing> {
  const revocations = await tx.selectFrom('revocations').select('id').execute();
  const notes = await listExposedNotes(tx);
  const marks = await tx.selectFrom('feed_marks').select('mark').execute();
  return {
    notes: new Map(notes.map((note) => [keyOf(note), note])),
    links: await listLinks(tx),
    revokedIds: [
      ...revocations.map(({ id }) => id),
      ...notes.flatMap((note) => parseIds(note.left_share_ids)),
    ],
    shutNotes: await tx.selectFrom('shut_notes').selectAll().execute(),
    marks: new Set(marks.map(({ mark }) => mark)),
  };
}

/** Ends what has ended since the backup, and shuts each note of which more may have been taken away. */
export async function carrySharingOver(tx: Db, present: Sharing): Promise<SharingReport> {
  const followed = await findFollowedAccounts(tx, present);
  await recordRevoked(tx, present.revokedIds);
  const endedLinks = await endRevokedLinks(tx, present, followed);

  const shut = [...present.shutNotes];
  let endedShares = 0;
  for (const note of await listExposedNotes(tx)) {
    endedShares += await endRevokedShares(tx, note);
    const now = present.notes.get(keyOf(note));
    const demoted = findDemoted(note, now);
    const isKnown = followed.has(note.owner_id) && now && (note.isPutAway || !now.isPutAway);
    if (!isKnown || demoted.length > 0)
      shut.push({
        owner_id: note.owner_id,
        item_id: note.id,
        demoted_ids: JSON.stringify(demoted),
      });
  }
  await insertAll(tx, 'shut_notes', shut);
  const shutNotes = await tx.selectFrom('shut_notes').select('item_id').execute();
  return { endedLinks, endedShares, shutNotes: shutNotes.length };
}

async function endRevokedLinks(tx: Db, present: Sharing, followed: Set<string>): Promise<number> {
  const [restored, presentIds] = [await listLinks(tx), new Set(present.links.map(({ id }) => id))];
  // Version 1.4.0 kept no record of the links that it revoked.
  const gone = restored.filter(({ id, owner_id }) => followed.has(owner_id) && !presentIds.has(id));
  // A device that never saw their note go to Trash would open these again.
  const inTrash = new Set((await listExposedNotes(tx)).filter((it) => it.isPutAway).map(keyOf));
  const paused = present.links.filter(({ owner_id, item_id }) => {
    const key = keyOf({ owner_id, id: item_id });
    return present.notes.get(key)?.isPutAway && !inTrash.has(key);
  });
  await recordRevoked(
    tx,
    [...gone, ...paused].map(({ id }) => id),
  );
  const { numDeletedRows } = await tx
    .deleteFrom('links')
    .where('id', 'in', tx.selectFrom('revocations').select('id'))
    .executeTakeFirst();
  return Number(numDeletedRows);
}

/** The accounts whose whole past since the backup this server has seen. */
async function findFollowedAccounts(tx: Db, { marks }: Sharing): Promise<Set<string>> {
  const followed = new Set<string>();
  for (const { id } of await tx.selectFrom('users').select('id').execute())
    if (marks.has((await readHead(tx, id)).mark)) followed.add(id);
  return followed;
}

/** The shares of editors who have since been made readers. */
function findDemoted(restored: ExposedNote, present: ExposedNote | undefined): string[] {
  const readers = present ? shareIdsOf(present, 'read') : [];
  return shareIdsOf(restored, 'edit').filter((id) => readers.includes(id));
}

async function endRevokedShares(tx: Db, note: ExposedNote): Promise<number> {
  const ended = await findRevoked(
    tx,
    membersOf(note).map(({ shareId }) => shareId),
  );
  if (ended.length === 0) return 0;
  await tellMembers(tx, [{ row: await endShares(tx, note, ended), bytes: note.bytes }]);
  return ended.length;
}

function listLinks(tx: Db): Promise<LinkRow[]> {
  return tx.selectFrom('links').select(['id', 'owner_id', 'item_id']).execute();
}

function listExposedNotes(tx: Db): Promise<ExposedNote[]> {
  const links = sql`SELECT 1 FROM links WHERE links.owner_id = items.owner_id AND links.item_id = items.id`;
  // Of an encrypted note in Trash, the server sees only that its links have no snapshot.
  const isPutAway = sql<boolean>`(deleted = 1 OR coalesce(content, '') LIKE ${IN_TRASH}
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
