import sql from 'sql-template-tag';
import { connection } from '../account/connection';
import { forgetWhatServerHolds } from '../attachments/file-rows';
import { CoreError } from '../errors';
import { DeviceValue } from '../store/device-value';
import type { Queries } from '../store/sql';
import type { Transaction } from '../store/transaction';
import { offerAgain, retryRefused } from './outbox';

const stored = new DeviceValue<string>('cursor');

/** Another process on the same profile synced meanwhile, so an answer may be out of date. */
export class CursorMoved extends Error {}

export async function readCursor(db: Queries): Promise<string> {
  return (await stored.get(db)) ?? '';
}

/** Call first in a transaction that takes in the answer to a request made with `cursor`. */
export async function checkAnswerIsCurrent(tx: Transaction, cursor: string): Promise<void> {
  // An answer that arrives after signing out must not refill a device that was just erased.
  if (!(await connection.get(tx))) throw new CoreError('not-connected');
  if ((await readCursor(tx)) !== cursor) throw new CursorMoved();
}

/** Moves the cursor in the transaction that takes in an answer: both commit, or neither. */
export async function advanceCursor(tx: Transaction, from: string, to: string): Promise<void> {
  await checkAnswerIsCurrent(tx, from);
  await stored.set(tx, to);
}

/**
 * For a server that lacks things this device saw on it: restored from a backup, emptied, or a
 * different one. Everything counts as unsent until the server shows that it has it.
 */
export async function startOver(tx: Transaction): Promise<void> {
  await stored.set(tx, '');
  await tx.run(sql`UPDATE items SET revision = 0, stored_at = NULL, key_id = NULL`);
  await retryRefused(tx);
  await tx.run(sql`DELETE FROM set_aside`);
  await tx.run(
    sql`UPDATE public_links SET state = 'lost', snapshot_of = NULL WHERE state = 'live'`,
  );
  await tx.run(sql`
    UPDATE rosters SET server_serial = 0, is_stale = role = 'owner' AND roster != 'null'`);
  await offerAgain(tx, 'everything');
  await forgetWhatServerHolds(tx);
}
