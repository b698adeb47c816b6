import { parseIds, type Db } from '../database/schema';
import { updateFeeds } from '../shares/feeds';
import { endShares, membersOf, shareIdsOf } from '../shares/members';
import { listAllContacts, putContacts, type ContactRow } from '../tables/contacts';
import { listAllMarks, readHead } from '../tables/feed-marks';
import { listExposedNotes, listPlacedItems, type ExposedNote } from '../tables/items';
import { listAllLinks, removeRevokedLinks, type LinkKey } from '../tables/links';
import type { ItemKey } from '../tables/memberships';
import { findRevoked, listRevoked, recordRevoked } from '../tables/revocations';
import { listAllShutNotes, shutNotes, type ShutNote } from '../tables/shut-notes';
import { listUsers } from '../tables/users';

interface Sharing {
  notes: Map<string, ExposedNote>;
  /** The shared notebook that each item is in. */
  spaceIds: Map<string, string | null>;
  contacts: ContactRow[];
  links: LinkKey[];
  revokedIds: string[];
  shutNotes: ShutNote[];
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

const keyOf = ({ owner_id, id }: ItemKey) => `${owner_id} ${id}`;

/** Who can reach which note before a restore, and who no longer can. */
export async function readSharing(tx: Db): Promise<Sharing> {
  const notes = await listExposedNotes(tx);
  return {
    notes: new Map(notes.map((note) => [keyOf(note), note])),
    spaceIds: new Map((await listPlacedItems(tx)).map((item) => [keyOf(item), item.space_id])),
    contacts: await listAllContacts(tx),
    links: await listAllLinks(tx),
    revokedIds: [
      ...(await listRevoked(tx)),
      ...notes.flatMap((note) => parseIds(note.left_share_ids)),
    ],
    shutNotes: await listAllShutNotes(tx),
    marks: new Set(await listAllMarks(tx)),
  };
}

/**
 * Ends the links and shares that are known to have ended since the backup. Shuts each note to which
 * someone may have lost access in a way that this server cannot repeat.
 */
export async function carrySharingOver(tx: Db, present: Sharing): Promise<SharingReport> {
  const unbroken = await findUnbrokenAccounts(tx, present);
  await recordRevoked(tx, present.revokedIds);
  const endedLinks = await endRevokedLinks(tx, present, unbroken);

  await putContacts(tx, present.contacts);
  const withItemsMovedOut = new Set(
    (await listPlacedItems(tx))
      .filter((item) => present.spaceIds.get(keyOf(item)) !== item.space_id)
      .map(({ owner_id, space_id }) => keyOf({ owner_id, id: space_id ?? '' })),
  );

  const shut = [...present.shutNotes];
  let endedShares = 0;
  for (const note of await listExposedNotes(tx)) {
    endedShares += await endRevokedShares(tx, note);
    const now = present.notes.get(keyOf(note));
    const demoted = findDemoted(note, now);
    const isKnown = unbroken.has(note.owner_id) && now && (note.isDiscarded || !now.isDiscarded);
    if (!isKnown || demoted.length > 0 || withItemsMovedOut.has(keyOf(note)))
      shut.push({
        owner_id: note.owner_id,
        item_id: note.id,
        demoted_ids: JSON.stringify(demoted),
      });
  }
  await shutNotes(tx, shut);
  return { endedLinks, endedShares, shutNotes: (await listAllShutNotes(tx)).length };
}

async function endRevokedLinks(tx: Db, present: Sharing, unbroken: Set<string>): Promise<number> {
  const [restored, presentIds] = [
    await listAllLinks(tx),
    new Set(present.links.map(({ id }) => id)),
  ];
  // Version 1.4.0 kept no record of the links that it revoked.
  const gone = restored.filter(({ id, owner_id }) => unbroken.has(owner_id) && !presentIds.has(id));
  // Links whose note went to Trash after the backup: restoring the note would reopen them.
  const inTrash = new Set((await listExposedNotes(tx)).filter((it) => it.isDiscarded).map(keyOf));
  const paused = present.links.filter(({ owner_id, item_id }) => {
    const key = keyOf({ owner_id, id: item_id });
    return present.notes.get(key)?.isDiscarded && !inTrash.has(key);
  });
  await recordRevoked(
    tx,
    [...gone, ...paused].map(({ id }) => id),
  );
  return removeRevokedLinks(tx);
}

/** The accounts whose present feed continues the backup's, so that no change since is unknown. */
async function findUnbrokenAccounts(tx: Db, { marks }: Sharing): Promise<Set<string>> {
  const unbroken = new Set<string>();
  for (const { id } of await listUsers(tx))
    if (marks.has((await readHead(tx, id)).mark)) unbroken.add(id);
  return unbroken;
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
  await updateFeeds(tx, [await endShares(tx, note, ended)]);
  return ended.length;
}
