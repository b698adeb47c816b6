import { sealItem } from '@shn/crypto';
import { batchResultSchema } from '@shn/protocol';
import { MINUTE_MS } from '../../model';
import { anyOf, factOf, itemsWhere, sql, type Queries, type Transaction } from '../../store';
import { isUnderKey, ITEM_KEYS } from '../../store/items';
import { offerAgain, retryRefused, STUCK_ITEMS } from '../../store/outbox';
import {
  BORROWED_ITEMS,
  loadQuarantined,
  QUARANTINED_ITEMS,
  quarantinedFor,
  readKeyState,
  reportIncident,
  writeKeyState,
  type Keys,
} from '../../trust';
import { conversionOfFiles } from '../files/file-rows';
import { convertVersions } from '../history/convert';
import type { Progress, SyncRun } from '../state/sync-run';

type Outgoing = NonNullable<Keys['outgoing']>;

/**
 * Queues each item that the server holds under another key, or none. It goes as the same version,
 * so it meets no conflict; and since this is worked out from what the server has confirmed, it
 * resumes by itself.
 */
export async function queueConversion(tx: Transaction, { keyId }: Outgoing): Promise<void> {
  const unconverted = itemsWhere(sql`NOT ${isUnderKey(keyId)} AND id NOT IN ${BORROWED_ITEMS}`);
  await offerAgain(tx, unconverted);
  // The quota does not stop a conversion, so an edit that it turned away goes now.
  const isOnServer = sql`${factOf(sql`refused.id`, 'revision')} > 0`;
  await retryRefused(
    tx,
    sql`problem = 'quota-exceeded' AND ${isOnServer} AND id IN ${unconverted}`,
  );
}

/** Items that this app cannot read must not stay in the clear either: they are sealed as they are. */
export async function sealQuarantined(
  { store, server }: SyncRun,
  { mode, vault }: Keys,
): Promise<void> {
  if (mode !== 'on' || !vault) return;
  const items = await store.read((db) => loadQuarantined(db, ['newer-version', 'unreadable']));
  for (const { content = null, ...header } of items) {
    if (header.cipherText || header.roster || header.spaceId) continue;
    const { keyId, cipherText } = await sealItem(vault, header, content, null);
    const json = { items: [{ ...header, keyId, cipherText }] };
    await server.post('/items/batch', batchResultSchema, json);
  }
}

/** Counts items and files. Those that the server refuses, or has never had, are not waited for. */
export async function measureConversion(
  db: Queries,
  { keyId, fileForm }: Outgoing,
): Promise<Progress> {
  const passedOver = anyOf(STUCK_ITEMS, QUARANTINED_ITEMS, BORROWED_ITEMS);
  const progress = await db.first<Progress>(sql`
    SELECT count(*) AS total, count(*) FILTER (WHERE is_done) AS done FROM (
      ${conversionOfFiles(fileForm)}
      UNION ALL SELECT keyId IS ${keyId} FROM ${ITEM_KEYS} WHERE id NOT IN ${passedOver}
      UNION ALL SELECT FALSE FROM ${quarantinedFor('locked', 'unverified')})`);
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
  const keys = await keychain.current();
  const { state, outgoing } = keys;
  if (!state.isConverting || state.needsPublishing || !outgoing) return;
  const { done, total } = await store.read((db) => measureConversion(db, outgoing));
  if (done < total) return;

  await convertVersions({ store, server }, keys);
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
  const hadKeyring =
    state.isRequired && state.account === account && state.publishedSerial !== null;
  if (hadKeyring) await reportIncident(tx, 'rolled-back');
}
