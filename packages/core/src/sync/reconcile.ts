import { dequal } from 'dequal';
import { createConflictCopy, type LosingVersion } from '../conflicts/copies';
import { reportIncident } from '../encryption/incidents';
import type { Keys } from '../encryption/keychain';
import { handleSuspects, type Suspect } from '../encryption/suspects';
import type { Content, Version } from '../model/items';
import { takeInRosters } from '../sharing/arrivals';
import { markRelisting } from '../sharing/lend-again';
import { isPutAway, keepUnsentEdit, limitComeback } from '../sharing/put-away';
import { loadVersions } from '../store/item-rows';
import type { Transaction } from '../store/transaction';
import type { Incoming } from './codec';
import { holdDeletions, screenDeletions } from './deletion-guard';
import {
  keepLaterBases,
  loadPending,
  markSynced,
  offerAgain,
  rebase,
  recordReceipts,
} from './outbox';
import { findBase, isStepBack, relate, type Relation } from './relation';
import { replaceSetAside } from './set-aside';
import { settle } from './settle';

/** Takes in versions from the server without losing anything that this device has saved. */
export async function reconcile(tx: Transaction, incoming: Incoming[], keys: Keys): Promise<void> {
  if (incoming.length === 0) return;
  const ids = incoming.map(({ item }) => item.id);
  await takeInRosters(tx, incoming);
  const local = await loadVersions(tx, ids);
  const pending = await loadPending(tx, ids);

  const by: Record<Exclude<Relation, 'diverged'>, Version[]> = { same: [], newer: [], older: [] };
  const merged: { version: Version; theirs: Version }[] = [];
  const losers: LosingVersion[] = [];
  const suspects: Suspect[] = [];
  const rolledBack: string[] = [];

  for (const { item, version: theirs, isBorrowed, standing } of incoming) {
    const trustsServer = isBorrowed ? !item.cipherText : keys.mode === 'off';
    const mine = local.get(item.id);
    if (typeof theirs === 'string' || (mine && mine.type !== theirs.type)) {
      const problem = typeof theirs === 'string' ? theirs : 'unreadable';
      suspects.push({ item, problem, mine, isBorrowed, hasUnsentEdit: pending.has(item.id) });
      continue;
    }
    if (!mine) {
      by.newer.push(theirs);
      continue;
    }
    const relation = relate(theirs, mine, pending.has(item.id), trustsServer);
    if (!trustsServer && isStepBack(theirs, relation, pending.get(item.id)))
      rolledBack.push(item.id);
    // A reader has nothing of their own to merge.
    if (relation !== 'diverged' || standing?.role === 'read') {
      by[relation === 'diverged' ? 'newer' : relation].push(theirs);
      continue;
    }

    const base = findBase(theirs, mine, pending.get(item.id) ?? []);
    if (isBorrowed && isPutAway(theirs.payload)) {
      await keepUnsentEdit(tx, { base, mine, theirs });
      by.newer.push(theirs);
      continue;
    }
    // The server's side wins a tie, unless it may be so old a version that my lineage forgot it.
    const mayBeReplay = !trustsServer && !base?.payload && theirs.generation < mine.generation;
    const [winner, loser] = mayBeReplay ? [mine, theirs] : [theirs, mine];
    const { payload: settled, lost } = await settle(tx, base, winner, loser);
    const payload = isBorrowed ? settled : await limitComeback(tx, { base, mine, theirs }, settled);
    if (lost) losers.push(lost);
    // After a conflict, a new version tells whoever else holds the losing one that it is kept.
    if (!lost && dequal(payload, theirs.payload)) by.newer.push(theirs);
    else {
      const content = { id: mine.id, type: mine.type, payload } as Content;
      merged.push({ version: tx.newVersion(content, [theirs, mine]), theirs });
    }
  }

  await replaceSetAside(tx, ids, await handleSuspects(tx, suspects, keys));
  if (rolledBack.length > 0) await reportIncident(tx, 'rolled-back', rolledBack);
  const borrowed = new Set(incoming.filter((it) => it.isBorrowed).map(({ item }) => item.id));
  const held = await screenDeletions(tx, by.newer, local, borrowed);
  const tombstones = new Set(held.map(({ tombstone }) => tombstone));
  by.newer = by.newer.filter((version) => !tombstones.has(version));
  const next = [...by.newer, ...merged.map(({ version }) => version)];
  await markRelisting(
    tx,
    next.filter(({ id }) => borrowed.has(id)),
  );
  await tx.replace(next, local);
  await recordReceipts(tx, by.same);
  await markSynced(
    tx,
    [...by.same, ...by.newer].map(({ id }) => id).filter((id) => pending.has(id)),
  );
  await rebase(tx, [...by.older, ...merged.map(({ theirs }) => theirs)]);
  await keepLaterBases(tx, by.older, pending);
  const inOldForm = [...by.same, ...by.newer].filter(
    ({ id, keyId }) => keys.outgoing && keyId !== keys.outgoing.keyId && !borrowed.has(id),
  );
  await offerAgain(
    tx,
    [...by.older, ...inOldForm].map(({ id }) => id),
  );
  await holdDeletions(tx, held);

  // Copies go into the outbox first, so that no device sees the merge before the text it displaced.
  const existing = await loadVersions(
    tx,
    losers.map(({ copyId }) => copyId),
  );
  for (const loser of losers) if (!existing.has(loser.copyId)) await createConflictCopy(tx, loser);
  await tx.enqueue(merged.map(({ version }) => version.id));
}
