import sql from 'sql-template-tag';
import { countAwaitedFiles, countUnsentFiles, IS_UNSENT } from '../attachments/file-rows';
import { readKeyState } from '../encryption/key-state';
import { countUnsentLinks } from '../publishing/link-rows';
import { WITHHELD_FILES, WITHHELD_NOTES } from '../sharing/kept';
import { AWAITING_OWNERS } from '../sharing/shut-notes';
import { DeviceValue } from '../store/device-value';
import type { Queries } from '../store/sql';
import { tally } from '../store/tallies';
import { countHeldNotes } from './deletion-guard';
import { IS_HELD_BACK } from './outbox';
import { listProblems, type SyncProblem } from './set-aside';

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
  /** Of `pending`, other people's notes that a restored server takes once their owners have synced. */
  awaitingOwners: number;
  /** Notes that stay on this device until `Sharing.sendInTheClear`. They and their files are not pending. */
  withheldNotes: number;
  lastSyncAt: string | null;
  problems: SyncProblem[];
}

export const lastSyncAt = new DeviceValue<string>('lastSyncAt');

export async function readStanding(db: Queries): Promise<SyncStanding> {
  const items = await db.count(sql`
    SELECT ${tally('unsent')} - count(*) FROM outbox AS held
    WHERE ${IS_HELD_BACK}
      AND NOT EXISTS (SELECT 1 FROM outbox WHERE item_id = 'filing-' || held.item_id)`);
  const withheldFiles = await db.count(
    sql`SELECT count(*) FROM files WHERE id IN ${WITHHELD_FILES} AND ${IS_UNSENT}`,
  );
  const counts = {
    pending: items + (await countUnsentLinks(db)),
    pendingFiles: (await countUnsentFiles(db)) - withheldFiles,
    withheldNotes: await db.count(sql`SELECT count(*) FROM ${WITHHELD_NOTES}`),
    awaitedFiles: await countAwaitedFiles(db),
    heldDeletions: await countHeldNotes(db),
    awaitingOwners: await db.count(
      sql`SELECT count(*) FROM outbox WHERE item_id IN ${AWAITING_OWNERS}`,
    ),
  };
  const [last, problems] = [await lastSyncAt.get(db), await listProblems(db)];
  const isWaiting = Object.values(counts).some(Boolean) || (await readKeyState(db)).needsPublishing;
  return { ...counts, isSynced: !!last && !isWaiting, lastSyncAt: last, problems };
}
