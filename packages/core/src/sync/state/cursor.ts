import { DeviceValue, type Queries, type Transaction } from '../../store';
import { requireConnection } from '../../trust';

const stored = new DeviceValue<string>('cursor');

/** Another process on the same profile synced meanwhile, so an answer may be out of date. */
export class CursorMoved extends Error {}

export async function readCursor(db: Queries): Promise<string> {
  return (await stored.get(db)) ?? '';
}

/** Call first in a transaction that takes in the answer to a request made with `cursor`. */
export async function checkAnswerIsCurrent(tx: Transaction, cursor: string): Promise<void> {
  // An answer that arrives after signing out must not refill a device that was just erased.
  await requireConnection(tx);
  if ((await readCursor(tx)) !== cursor) throw new CursorMoved();
}

/** Moves the cursor in the transaction that takes in an answer: both commit, or neither. */
export async function advanceCursor(tx: Transaction, from: string, to: string): Promise<void> {
  await checkAnswerIsCurrent(tx, from);
  await stored.set(tx, to);
}

export function forgetCursor(db: Queries): Promise<void> {
  return stored.set(db, null);
}
