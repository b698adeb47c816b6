import { batchResultSchema, LIMITS, type BatchResult, type WriteResult } from '@shn/protocol';
import { CoreError, hasCode, idsOf, type Version } from '../../model';
import { factOf, setOf, sql, type Transaction } from '../../store';
import { recordReceipts } from '../../store/items';
import { capDates } from '../../store/note-index';
import * as outbox from '../../store/outbox';
import { endOwnShares, ROSTERED_ITEMS } from '../../trust';
import { sealItems, type Outgoing } from '../../trust/seal';
import { findVouchedFiles } from '../files/listings';
import { forgetConflictBases } from '../pull/conflict-copies';
import { advanceCursor, readCursor } from '../state/cursor';
import type { SyncRun } from '../state/sync-run';
import { WAITING_ITEMS } from '../state/waiting';
import { loadBasesOnServer, markingOutline } from './outlines';

/** Sends the outbox. Stops at `behind` when the server has versions that must be merged first. */
export async function push({
  store,
  server,
  keychain,
  report,
}: SyncRun): Promise<'done' | 'behind'> {
  const total = await store.read((db) => outbox.countSendable(db, WAITING_ITEMS));
  if (total === 0) return 'done';
  let maxBytes = LIMITS.batchBytes;
  const mustGoWhole = new Set<string>();

  for (let done = 0; ;) {
    const { batch, cursor } = await store.write(async (tx) => {
      // This device may have written to a note before it heard that another had shared it.
      await forgetConflictBases(tx, outbox.sendableAmong(ROSTERED_ITEMS, WAITING_ITEMS));
      return {
        batch: await outbox.takeBatch(tx, maxBytes, WAITING_ITEMS),
        cursor: await readCursor(tx),
      };
    });
    const [first, second] = batch;
    if (!first) return 'done';

    // Read for each batch, so that none leaves in the clear once encryption is turned on.
    const keys = await keychain.current();
    if (!keys.outgoing || keys.state.needsPublishing) return 'behind';
    const vouched = await store.read((db) => findVouchedFiles(db, batch));
    const bases = await loadBasesOnServer(
      store,
      batch.filter(({ id }) => !mustGoWhole.has(id)),
    );
    const outgoing = await sealItems(store, batch, vouched, keys, bases);

    let answer: BatchResult;
    try {
      const json = { cursor, items: outgoing.map(({ item }) => markingOutline(item)) };
      answer = await server.post('/items/batch', batchResultSchema, json);
    } catch (error) {
      if (!hasCode(error, 'too-large', 'invalid-request')) throw error;
      // Smaller batches pass a strict proxy, and single out an item that spoils its whole batch.
      maxBytes = second ? maxBytes / 4 : LIMITS.batchBytes;
      if (!second) await store.write((tx) => outbox.markRefused(tx, first.id, error.code));
      continue;
    }

    await store.write(async (tx) => {
      await advanceCursor(tx, cursor, answer.cursor);
      await takeResults(tx, outgoing, answer);
    });
    if (answer.results.some(needsPull)) return 'behind';
    const incomplete = idsOf(answer.results.filter(({ status }) => status === 'incomplete'));
    if (incomplete.some((id) => !bases.has(id)))
      throw new CoreError('server-error', { detail: 'it called a whole item incomplete' });
    for (const id of incomplete) mustGoWhole.add(id);
    done += batch.length - incomplete.length;
    if (done < total) report({ done, total });
  }
}

function needsPull(result: WriteResult): boolean {
  // A shared note may have a new roster, and this account no place on it.
  if (result.status === 'refused') return ['keys-changed', 'forbidden'].includes(result.reason);
  return result.status === 'conflict';
}

async function takeResults(tx: Transaction, batch: Outgoing[], { results }: BatchResult) {
  const resultOf = new Map(results.map((result) => [result.id, result]));
  const stored: Version[] = [];
  for (const { version } of batch) {
    const result = resultOf.get(version.id);
    if (!result) throw new CoreError('server-error', { detail: 'an item went unanswered' });
    if (result.status === 'refused') await outbox.markRefused(tx, version.id, result.reason);
    if (result.status === 'stored') {
      stored.push({ ...version, revision: result.revision, storedAt: result.storedAt });
    }
  }

  const placed = idsOf(stored.filter(({ spaceId }) => spaceId));
  if (placed.length > 0) await endOwnShares(tx, placed);

  // An edit made while its push was in flight stays pending.
  const current = new Set(
    await tx.column<string>(
      sql`SELECT id || ${factOf(sql`sent.id`, 'writeId')} FROM ${setOf(idsOf(stored))} AS sent`,
    ),
  );
  const isCurrent = ({ id, lineage }: Version) => current.has(id + lineage[0]);
  const synced = stored.filter(isCurrent);
  await recordReceipts(tx, synced);
  const borrowed = new Set(batch.flatMap(({ item }) => (item.ownerId ? item.id : [])));
  await capDates(
    tx,
    synced.filter(({ id }) => borrowed.has(id)),
  );
  await outbox.markSynced(tx, idsOf(synced));
  const overtaken = stored.filter((version) => !isCurrent(version));
  await outbox.rebase(tx, overtaken);
}
