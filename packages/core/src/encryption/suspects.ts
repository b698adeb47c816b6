import { buildsOn, type Item } from '@shn/protocol';
import type { Content, Version } from '../model/items';
import { isItemType } from '../model/payloads';
import type { Transaction } from '../store/transaction';
import { offerAgain, recordReceipts } from '../sync/outbox';
import type { SetAsideItem } from '../sync/set-aside';
import { reportIncident, type IncidentKind } from './incidents';
import type { Keys } from './keychain';

export interface Suspect extends SetAsideItem {
  mine: Version | undefined;
  hasUnsentEdit: boolean;
  /** It is someone else's note, which only they can put right. */
  isBorrowed: boolean;
}

type Remedy = 'set-aside' | 'send-mine' | 'overwrite' | 'trash';

/**
 * Deals with items that could not be read or authenticated, and returns those to set aside. None of
 * their content is used, and where the device has a version of its own, it puts that back.
 */
export async function handleSuspects(
  tx: Transaction,
  suspects: Suspect[],
  keys: Keys,
): Promise<SetAsideItem[]> {
  if (!keys.outgoing) return suspects;
  const judged = suspects.map((suspect) => ({ ...suspect, ...judge(suspect, keys) }));
  const given = (...remedies: Remedy[]) => judged.filter(({ remedy }) => remedies.includes(remedy));

  const resent = given('send-mine').map(({ item }) => item);
  await standOn(tx, resent);
  await offerAgain(
    tx,
    resent.map(({ id }) => id),
  );
  await overwrite(
    tx,
    given('overwrite', 'trash').map(({ item, mine, remedy }) => ({
      item,
      mine: remedy === 'trash' && mine ? heldInTrash(mine, tx.now) : mine,
    })),
  );

  for (const kind of new Set(judged.flatMap(({ incident }) => incident ?? []))) {
    const concerned = judged.filter(({ incident }) => incident === kind);
    await reportIncident(
      tx,
      kind,
      concerned.map(({ item }) => item.id),
    );
  }
  return given('set-aside');
}

function judge(
  { item, problem, mine, hasUnsentEdit, isBorrowed }: Suspect,
  { mode, state }: Keys,
): { remedy: Remedy; incident?: IncidentKind } {
  const remedy = mine && buildsOn(mine.lineage, item.lineage[0]) ? 'send-mine' : 'set-aside';
  // A restored backup can hold items under a key that the account has given up since.
  if (mode !== 'on') return { remedy: problem === 'unverified' ? remedy : 'set-aside' };

  const putBack = mine && !isBorrowed ? 'overwrite' : 'set-aside';
  if (problem === 'tampered') return { remedy: putBack, incident: 'tampered-item' };
  if (problem === 'outdated') return { remedy: putBack, incident: 'rolled-back' };
  if (problem !== 'unverified') return { remedy: 'set-aside' };

  // The device that began the conversion holds this version, and will seal it.
  if (state.isConverting) return { remedy };
  if (!item.deleted) return { remedy, incident: item.keyId ? 'tampered-item' : 'plain-item' };
  if (remedy === 'send-mine' || !mine) return { remedy, incident: 'forged-deletion' };
  return { remedy: hasUnsentEdit ? 'overwrite' : 'trash', incident: 'forged-deletion' };
}

/** Replaces each item on the server with a new version of mine, or with a tombstone if I have none. */
export async function overwrite(
  tx: Transaction,
  targets: { item: Item; mine: Content | undefined }[],
): Promise<void> {
  await tx.put(
    targets.flatMap(
      ({ item: { id, type }, mine }) =>
        mine ?? (isItemType(type) ? { id, type, payload: null } : []),
    ),
  );
  await standOn(
    tx,
    targets.map(({ item }) => item),
  );
}

/** Bases the next push of each item on the server's revision, without believing anything else of it. */
function standOn(tx: Transaction, items: Item[]): Promise<void> {
  return recordReceipts(
    tx,
    items.map(({ id, revision }) => ({ id, revision, storedAt: null, keyId: null, noteKey: null })),
  );
}

function heldInTrash(mine: Version, now: string): Content {
  if (!mine.payload || (mine.type !== 'note' && mine.type !== 'notebook')) return mine;
  return { ...mine, payload: { ...mine.payload, deletedAt: now, heldSince: now } } as Content;
}
