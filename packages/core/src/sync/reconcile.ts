import { buildsOn, type Item } from '@shn/protocol';
import { dequal } from 'dequal';
import { createConflictCopy, type LosingVersion } from '../conflicts/copies';
import type { Content, Version } from '../model/items';
import type { NotePayload, Payload } from '../model/payloads';
import { loadVersions } from '../store/item-rows';
import type { Transaction } from '../store/transaction';
import { decode } from './codec';
import { merge } from './merge';
import { loadPending, markSynced, offerAgain, rebase, recordReceipts, type Base } from './outbox';
import { replaceSetAside, type SetAsideItem } from './set-aside';

/** How a version from the server stands to the device's own. */
type Relation = 'same' | 'newer' | 'older' | 'diverged';

function relate(theirs: Version, mine: Version, isPending: boolean): Relation {
  if (theirs.lineage[0] === mine.lineage[0]) return 'same';
  if (buildsOn(mine.lineage, theirs.lineage[0])) return 'older';
  // Whatever replaced a synced version passed the server's revision check, so it builds on it.
  return !isPending || buildsOn(theirs.lineage, mine.lineage[0]) ? 'newer' : 'diverged';
}

function findBase(theirs: Version, mine: Version, bases: Base[]): Payload | null {
  const named = bases.filter(({ writeId }) => buildsOn(theirs.lineage, writeId)).pop();
  // A long lineage forgets, but the oldest base is the revision that this device last synced.
  return (named ?? (mine.revision > 0 ? bases[0] : undefined))?.payload ?? null;
}

/** Takes in versions from the server without losing anything that this device has saved. */
export async function reconcile(tx: Transaction, items: Item[]): Promise<void> {
  if (items.length === 0) return;
  const ids = items.map(({ id }) => id);
  const local = await loadVersions(tx, ids);
  const pending = await loadPending(tx, ids);

  const by: Record<Exclude<Relation, 'diverged'>, Version[]> = { same: [], newer: [], older: [] };
  const merged: { version: Version; theirs: Version }[] = [];
  const losers: LosingVersion[] = [];
  const setAside: SetAsideItem[] = [];

  for (const item of items) {
    const [theirs, mine] = [decode(item), local.get(item.id)];
    if (typeof theirs === 'string' || (mine && mine.type !== theirs.type)) {
      setAside.push({ item, problem: typeof theirs === 'string' ? theirs : 'unreadable' });
      continue;
    }
    if (!mine) {
      by.newer.push(theirs);
      continue;
    }
    const relation = relate(theirs, mine, pending.has(item.id));
    if (relation !== 'diverged') {
      by[relation].push(theirs);
      continue;
    }

    const base = findBase(theirs, mine, pending.get(item.id) ?? []);
    const { payload, losesMyText } = merge(mine.type, {
      base,
      mine: mine.payload,
      theirs: theirs.payload,
    });
    if (losesMyText) {
      // Named after the write that it keeps, so two devices holding that write make one copy.
      losers.push({ copyId: mine.lineage[0], noteId: mine.id, note: mine.payload as NotePayload });
    }
    // After a conflict, a new version tells whoever else holds the losing one that it is kept.
    if (!losesMyText && dequal(payload, theirs.payload)) by.newer.push(theirs);
    else {
      const content = { id: mine.id, type: mine.type, payload } as Content;
      merged.push({ version: tx.newVersion(content, [theirs, mine]), theirs });
    }
  }

  await replaceSetAside(tx, ids, setAside);
  await tx.replace([...by.newer, ...merged.map(({ version }) => version)], local, 'received');
  await recordReceipts(tx, by.same);
  await markSynced(
    tx,
    [...by.same, ...by.newer].map(({ id }) => id).filter((id) => pending.has(id)),
  );
  await rebase(tx, [...by.older, ...merged.map(({ theirs }) => theirs)]);
  if (by.older.length > 0)
    await offerAgain(
      tx,
      by.older.map(({ id }) => id),
    );

  // Copies go into the outbox first, so that no device sees the merge before the text it displaced.
  const existing = await loadVersions(
    tx,
    losers.map(({ copyId }) => copyId),
  );
  for (const loser of losers) if (!existing.has(loser.copyId)) await createConflictCopy(tx, loser);
  await tx.enqueue(merged.map(({ version }) => version.id));
}
