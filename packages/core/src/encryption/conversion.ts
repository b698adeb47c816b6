import { sealItem } from '@shn/crypto';
import { batchResultSchema } from '@shn/protocol';
import sql from 'sql-template-tag';
import { IS_LISTED, isOnServerAs } from '../attachments/file-rows';
import { MINUTE_MS } from '../model/dates';
import { WITHHELD_FILES } from '../sharing/kept';
import { BORROWED_NOTES } from '../sharing/standing';
import type { Queries } from '../store/sql';
import type { Transaction } from '../store/transaction';
import type { Progress, SyncRun } from '../sync/run';
import { loadSetAside } from '../sync/set-aside';
import { reportIncident } from './incidents';
import { readKeyState, writeKeyState } from './key-state';
import type { Keys } from './keychain';

type Outgoing = NonNullable<Keys['outgoing']>;

/**
 * Queues each item that the server holds under another key, or none. It goes as the same version,
 * so it meets no conflict; and since this is worked out from what the server has confirmed, it
 * resumes by itself.
 */
export async function queueConversion(tx: Transaction, { keyId }: Outgoing): Promise<void> {
  await tx.run(sql`
    INSERT OR IGNORE INTO outbox (item_id, was_sent)
    SELECT id, 1 FROM items WHERE key_id IS NOT ${keyId} AND id NOT IN ${BORROWED_NOTES}`);
  // The quota does not stop a conversion, so an edit that it turned away goes now.
  await tx.run(sql`
    UPDATE outbox SET problem = NULL WHERE problem = 'quota-exceeded' AND EXISTS (
      SELECT 1 FROM items WHERE id = item_id AND revision > 0 AND key_id IS NOT ${keyId}
        AND id NOT IN ${BORROWED_NOTES})`);
  tx.announce('sync');
}

/** Items that this app cannot read must not stay in the clear either: they are sealed as they are. */
export async function sealSetAside(
  { store, server }: SyncRun,
  { mode, vault }: Keys,
): Promise<void> {
  if (mode !== 'on' || !vault) return;
  const items = await store.read((db) => loadSetAside(db, ['newer-version', 'unreadable']));
  for (const { content = null, ...header } of items) {
    if (header.cipherText || header.roster) continue;
    const { keyId, cipherText } = await sealItem(vault, header, content, null);
    const json = { items: [{ ...header, keyId, cipherText }] };
    await server.json('/items/batch', batchResultSchema, { method: 'POST', json });
  }
}

/** Counts items and files. Those that the server refuses, or has never had, are not waited for. */
export async function measureConversion(
  db: Queries,
  { keyId, fileForm }: Outgoing,
): Promise<Progress> {
  const progress = await db.first<Progress>(sql`
    SELECT count(*) AS total, count(*) FILTER (WHERE is_done) AS done FROM (
      SELECT key_id IS ${keyId} AS is_done FROM items
      WHERE id NOT IN (SELECT item_id FROM outbox WHERE problem IS NOT NULL)
        AND id NOT IN (SELECT item_id FROM set_aside) AND id NOT IN ${BORROWED_NOTES}
      UNION ALL SELECT FALSE FROM set_aside WHERE problem IN ('locked', 'unverified')
      UNION ALL SELECT ${isOnServerAs(fileForm)} FROM files
      WHERE problem IS NULL AND on_server IS NOT 'absent' AND ${IS_LISTED}
        AND id NOT IN ${WITHHELD_FILES})`);
  return progress as Progress;
}

/** The server rewrites its whole database. */
const SWEEP_TIMEOUT_MS = 10 * MINUTE_MS;

/** Once everything is in its new form, has the server destroy what is left of the old. */
export async function finishConversion({
  store,
  server,
  keychain,
}: Pick<SyncRun, 'store' | 'server' | 'keychain'>): Promise<void> {
  const { state, outgoing } = await keychain.current();
  if (!state.isConverting || state.needsPublishing || !outgoing) return;
  const { done, total } = await store.read((db) => measureConversion(db, outgoing));
  if (done < total) return;

  await server.send('/keyring/sweep', { method: 'POST', timeoutMs: SWEEP_TIMEOUT_MS });
  await store.write(async (tx) => {
    const latest = await readKeyState(tx);
    if (latest.trusted?.secrets !== state.trusted?.secrets) return;
    await writeKeyState(tx, { ...latest, isConverting: false });
    tx.announce('encryption');
  });
}

/** The server has lost part of its past, and may be back to holding things in an earlier form. */
export async function convertAgain(tx: Transaction, account: string): Promise<void> {
  const state = await readKeyState(tx);
  if (!state.trusted) return;
  await writeKeyState(tx, { ...state, isConverting: true });
  const wasPromised =
    state.isRequired && state.account === account && state.publishedSerial !== null;
  if (wasPromised) await reportIncident(tx, 'rolled-back');
}
