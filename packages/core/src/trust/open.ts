import { inWorkers, JsonCipher, openItem, openSharedNote } from '@shn/crypto';
import type { Opened, OpenFailure } from '@shn/crypto';
import type { Item } from '@shn/protocol';
import { isFilingId, isItemType, PAYLOAD_VERSION, payloadSchemas } from '../model';
import type { ReadProblem, Version } from '../model';
import type { Incoming } from '../model/plan/inputs';
import type { Store } from '../store';
import { admit, gatherKnowledge, isSomeoneElses, type Admission } from './admit';
import { expectsPlain, type Keys } from './keychain';
import { isBorrowing, type Access } from './rosters';

export interface OpenedItem extends Incoming {
  /** What to believe of its roster from now on. */
  access?: Access;
}

export interface OpenOptions {
  /** Takes items in the clear at their word, even with encryption on. */
  trustsPlain?: boolean;
}

const PROBLEMS: Record<OpenFailure, ReadProblem> = {
  'unknown-key': 'unverified',
  tampered: 'tampered',
};

/** Turns items from the wire into versions that the device can trust, or says why not. */
export async function openItems(
  store: Store,
  items: Item[],
  keys: Keys,
  options: OpenOptions = {},
): Promise<OpenedItem[]> {
  const knowledge = await store.read((db) => gatherKnowledge(db, items));
  return inWorkers(items, async (item): Promise<OpenedItem> => {
    await store.giveWay();
    const isBorrowed =
      isSomeoneElses(item, knowledge.userId) || isBorrowing(knowledge.accesses.get(item.id));
    if (keys.mode === 'locked') return { item, isBorrowed, version: 'locked' };
    const { access, reading } = await admit(item, keys, knowledge);
    return { item, isBorrowed, access, version: await read(item, reading, keys, options) };
  });
}

async function read(item: Item, reading: Admission['reading'], keys: Keys, options: OpenOptions) {
  if (reading === 'own') return readOwn(item, keys, options);
  if (reading === 'plain') return toVersion(item, item.content, { keyId: null, noteKey: null });
  if (typeof reading === 'string') return reading;
  const { keyId, cipherText } = item;
  if (!keyId || !cipherText) return 'tampered';
  const cipher = await JsonCipher.of(keys.primitives, reading.noteKey);
  return fromOpened(item, keyId, await openSharedNote(cipher, item, keyId, cipherText));
}

async function readOwn(item: Item, keys: Keys, { trustsPlain }: OpenOptions) {
  const { keyId, cipherText } = item;
  if (keyId && cipherText) {
    if (!keys.vault) return 'locked';
    return fromOpened(item, keyId, await openItem(keys.vault, item, keyId, cipherText));
  }
  if (!expectsPlain(keys) && !trustsPlain) return 'unverified';
  return toVersion(item, item.content, { keyId: null, noteKey: null });
}

function fromOpened(item: Item, keyId: string, opened: Opened | OpenFailure) {
  if (typeof opened === 'string') return PROBLEMS[opened];
  return toVersion(item, opened.content, { keyId, noteKey: opened.noteKey });
}

function toVersion(
  item: Item,
  content: unknown,
  { keyId, noteKey }: Pick<Version, 'keyId' | 'noteKey'>,
): Version | ReadProblem {
  const { id, type, revision, lineage, generation, storedAt, updatedAt: writtenAt } = item;
  if (!isItemType(type)) return 'newer-version';
  if (isFilingId(id) !== (type === 'filing')) return 'unreadable';
  const header = { id, type, revision, lineage, generation, storedAt, writtenAt, keyId, noteKey };
  if (item.deleted) return { ...header, payload: null };

  if (typeof content !== 'object' || !content) return 'unreadable';
  if ('v' in content && Number(content.v) > PAYLOAD_VERSION) return 'newer-version';
  // A script that writes through the API need not date its notes twice.
  const times = { createdAt: storedAt, ...(type === 'note' && { updatedAt: storedAt }) };
  const isDated = type === 'note' || type === 'notebook';
  const { data: payload } = payloadSchemas[type].safeParse(
    isDated ? { ...times, ...content } : content,
  );
  return payload ? ({ ...header, payload } as Version) : 'unreadable';
}
