import { inWorkers, openItem, openSharedNote } from '@shn/crypto';
import type { ChunkSource, Opened, OpenFailure, Opening } from '@shn/crypto';
import type { Item } from '@shn/protocol';
import {
  isFilingId,
  isItemType,
  PAYLOAD_VERSION,
  payloadSchemas,
  placeOf,
  withPlace,
} from '../model';
import type { Payload, ReadProblem, Version } from '../model';
import type { Incoming } from '../model/plan/inputs';
import type { Store } from '../store';
import { admit, isSomeoneElses, type Admission, type Reading } from './admit';
import { admitPlaced } from './admit-placed';
import { cachingCiphers, type CipherOf } from './ciphers';
import { expectsPlain, type Keys } from './keychain';
import { gatherKnowledge, type Knowledge } from './knowledge';
import { isBorrowing, membersOf, type Access } from './access';

export interface OpenedItem extends Incoming {
  /** What to believe of its roster from now on. */
  access?: Access;
}

export interface OpenOptions {
  /** Takes items in the clear, and moves into shared notebooks, at their word, even with encryption on. */
  trustsPlain?: boolean;
  /** By item, for those that are outlines. */
  sources?: Map<string, ChunkSource>;
}

type ReadOptions = OpenOptions & Opening;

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
  const admissions = new Map<string, Admission>();
  if (keys.mode !== 'locked') {
    // Every roster comes first, since an item's may be that of a notebook anywhere in the list.
    await inWorkers(items, async (item) => {
      if (item.roster) await store.giveWay();
      admissions.set(item.id, await admit(item, keys, knowledge));
    });
  }
  const spaceNamed = (id: string): Partial<Admission> => {
    const { access = knowledge.rosters.get(id), reading } = admissions.get(id) ?? {};
    return { access, reading };
  };
  const cipherOf = cachingCiphers(keys.primitives);

  return inWorkers(items, async (item): Promise<OpenedItem> => {
    await store.giveWay();
    const space = item.spaceId ? spaceNamed(item.spaceId) : undefined;
    const isBorrowed =
      isSomeoneElses(item, knowledge.userId) ||
      [knowledge.accesses.get(item.id), space?.access].some(isBorrowing);
    const own = admissions.get(item.id);
    if (!own) return { item, isBorrowed, version: 'locked' };

    const reading = space ? admitPlaced(item, space, keys, knowledge) : own.reading;
    const isUnderSpentKey = space
      ? space.access?.spentEpochs.includes(item.epoch ?? '')
      : isUnderDormantKey(item.id, reading, knowledge);
    const source = options.sources?.get(item.id);
    const opening = { ...options, source, giveWay: store.giveWay };
    const version = await read(item, reading, keys, cipherOf, opening);
    // A member is shown no roster of an item in a shared notebook.
    const access = space && isBorrowed ? undefined : own.access;
    return {
      item,
      isBorrowed,
      isUnderSpentKey,
      isMoveVouched: options.trustsPlain,
      access,
      version,
    };
  });
}

/** Only the former members of an item that is now in a shared notebook would use the key that it had. */
function isUnderDormantKey(
  id: string,
  reading: Reading,
  { accesses, rosters }: Knowledge,
): boolean {
  const own = rosters.get(id);
  const hasEnded = own?.state === 'stale' && membersOf(own).length === 0;
  const isPlaced = accesses.get(id)?.spaceId !== id;
  return hasEnded && isPlaced && typeof reading === 'object' && reading.spaceKey === own.spaceKey;
}

async function read(
  item: Item,
  reading: Reading,
  keys: Keys,
  cipherOf: CipherOf,
  options: ReadOptions,
) {
  if (reading === 'own') return readOwn(item, keys, options);
  if (reading === 'plain') return toVersion(item, item.content, { keyId: null, noteKey: null });
  if (typeof reading === 'string') return reading;
  const { keyId, cipherText } = item;
  if (!keyId || !cipherText) return 'tampered';
  const cipher = await cipherOf(reading.spaceKey);
  return fromOpened(item, keyId, await openSharedNote(cipher, item, keyId, cipherText, options));
}

async function readOwn(item: Item, keys: Keys, options: ReadOptions) {
  const { keyId, cipherText } = item;
  if (keyId && cipherText) {
    if (!keys.vault) return 'locked';
    return fromOpened(item, keyId, await openItem(keys.vault, item, keyId, cipherText, options));
  }
  if (!expectsPlain(keys) && !options.trustsPlain) return 'unverified';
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
  const { spaceId = null, epoch = null } = item;
  const header = {
    ...{ id, type, revision, lineage, generation, storedAt, writtenAt },
    ...{ keyId, noteKey, spaceId, epoch, isMadeHere: false },
  };
  if (item.deleted) return { ...header, payload: null };

  if (typeof content !== 'object' || !content) return 'unreadable';
  if ('v' in content && Number(content.v) > PAYLOAD_VERSION) return 'newer-version';
  // A script that writes through the API need not date its notes twice.
  const times = { createdAt: storedAt, ...(type === 'note' && { updatedAt: storedAt }) };
  const isDated = type === 'note' || type === 'notebook';
  const { data: payload } = payloadSchemas[type].safeParse(
    isDated ? { ...times, ...content } : content,
  );
  if (!payload) return 'unreadable';
  return { ...header, payload: inItsSpace(payload, spaceId) } as Version;
}

/**
 * The item's clear field says which space it is in. A script may have left its place out, or behind.
 * A private parent beside a place would have the owner's device move it there, and an editor can write one.
 */
function inItsSpace(given: Payload, spaceId: string | null): Payload {
  const payload = spaceId && given.parentId ? { ...given, parentId: null } : given;
  if ((placeOf(payload)?.spaceId ?? null) === spaceId) return payload;
  return withPlace(payload, spaceId ? { spaceId, notebookId: spaceId } : undefined);
}
