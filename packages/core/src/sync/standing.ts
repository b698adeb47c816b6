import type { Refusal } from '@shn/protocol';
import type { ReadProblem } from '../model';
import { ALL_ITEMS, among, DeviceValue, except, factOf, sql, type Queries } from '../store';
import { HELD_ITEMS, PENDING_ITEMS, REFUSALS } from '../store/outbox';
import { tally } from '../store/tallies';
import { lenderOf, quarantinedFor, READ_ONLY_ITEMS, readKeyState } from '../trust';
import { AWAITED_FILES, UNSENT_FILES } from './files/file-rows';
import { WITHHELD_FILES, WITHHELD_NOTES } from './state/kept-notes';
import { countUnsentLinks } from './state/public-links';
import { AWAITING_OWNERS } from './state/shut-notes';
import { UNDECIDED_ITEMS } from './state/waiting';

/** An item that sync has stepped over. */
export interface SyncProblem {
  id: string;
  /** Null unless it is a note that this device has a version of. */
  title: string | null;
  /** The email address of its owner, if that is someone else. */
  owner: string | null;
  problem: Extract<ReadProblem, 'newer-version' | 'unreadable'> | Refusal;
}

/** How the device stands to its server. A change of it is announced as `sync` or `files`. */
export interface SyncStanding {
  /** As far as this device knows, the server has everything: a new device would get it all. */
  isSynced: boolean;
  /** Changes that the server has yet to confirm. A note and its filing count as one. */
  pending: number;
  /** Attachments that the server has yet to confirm. */
  pendingFiles: number;
  /** Attachments that neither this device nor the server has: another device has yet to send them. */
  awaitedFiles: number;
  /** Notes that were deleted for good elsewhere, and stay until `decideDeletions`. */
  heldDeletions: number;
  /** Of `pending`, other people's notes that a restored server has, or takes, once their owners have synced. */
  awaitingOwners: number;
  /** Notes that stay on this device until `Sharing.sendInTheClear`. They and their files are not pending. */
  withheldNotes: number;
  lastSyncAt: string | null;
  problems: SyncProblem[];
}

export const lastSyncAt = new DeviceValue<string>('lastSyncAt');

export async function readStanding(db: Queries): Promise<SyncStanding> {
  const items = await db.count(sql`
    SELECT ${tally('unsent')} - count(DISTINCT id) FROM ${UNDECIDED_ITEMS}
    WHERE 'filing-' || id NOT IN ${PENDING_ITEMS}`);
  const aheadOfServer = await db.count(sql`SELECT count(*) FROM ${READ_ONLY_ITEMS} AS item
    WHERE ${factOf(sql`item.id`, 'storedAt')} IS NULL AND id IN ${ALL_ITEMS} AND id NOT IN ${PENDING_ITEMS}`);
  const counts = {
    pending: items + aheadOfServer + (await countUnsentLinks(db)),
    pendingFiles: await db.size(except(UNSENT_FILES, WITHHELD_FILES)),
    withheldNotes: await db.size(WITHHELD_NOTES),
    awaitedFiles: await db.size(AWAITED_FILES),
    heldDeletions: await db.count(sql`SELECT count(*) FROM notes WHERE id IN ${HELD_ITEMS}`),
    awaitingOwners: aheadOfServer + (await db.size(among(AWAITING_OWNERS, PENDING_ITEMS))),
  };
  const [last, problems] = [await lastSyncAt.get(db), await listProblems(db)];
  const isWaiting = Object.values(counts).some(Boolean) || (await readKeyState(db)).needsPublishing;
  return { ...counts, isSynced: !!last && !isWaiting, lastSyncAt: last, problems };
}

/** What is in quarantine for want of a key, or of trust, is in the status of encryption instead. */
function listProblems(db: Queries): Promise<SyncProblem[]> {
  // Without the `+`, SQLite would walk the whole outbox to have the refusals in order.
  return db.all(sql`
    SELECT id, title, problem, ${lenderOf(sql`item.id`, 'email')} AS owner
    FROM (SELECT * FROM ${quarantinedFor('newer-version', 'unreadable')} UNION ALL SELECT * FROM ${REFUSALS}) AS item
    LEFT JOIN notes USING (id) ORDER BY +id`);
}
