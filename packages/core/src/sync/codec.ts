import { inWorkers, JsonCipher, openItem, openSharedNote } from '@shn/crypto';
import { sealItem, sealSharedNote } from '@shn/crypto';
import type { KeyedRoster, Opened, OpenFailure } from '@shn/crypto';
import type { Item, PushedItem } from '@shn/protocol';
import { findVouchedFiles } from '../attachments/listings';
import { expectsPlain, type Keys } from '../encryption/keychain';
import { CoreError } from '../errors';
import { isFilingId, type Version } from '../model/items';
import {
  isItemType,
  PAYLOAD_VERSION,
  payloadSchemas,
  type NoteFile,
  type Payload,
} from '../model/payloads';
import { admit, gatherKnowledge, isSomeoneElses, type Admission } from '../sharing/admit';
import { isGuest, loadStandings, type Standing } from '../sharing/standing';
import type { Store } from '../store/store';

/**
 * Why an item from the server had to be set aside. `unverified` is one that no key of this device
 * vouches for while encryption is on; `tampered` is one that its key disowns; `outdated` is a shared
 * note under a roster that has been replaced; `other-keys` is one shared with this account's former keys.
 */
export type ReadProblem =
  'newer-version' | 'unreadable' | 'locked' | 'unverified' | 'tampered' | 'outdated' | 'other-keys';

export interface Outgoing {
  item: PushedItem;
  /** With the keys that it is under in `item`. */
  version: Version;
}

export interface Incoming {
  item: Item;
  version: Version | ReadProblem;
  /** It is, or claims to be, someone else's note. */
  isBorrowed: boolean;
  /** What to believe of its roster from now on. */
  standing?: Standing;
}

export interface DecodeOptions {
  /** Takes items in the clear at their word, even with encryption on. */
  trustsPlain?: boolean;
}

const PROBLEMS: Record<OpenFailure, ReadProblem> = {
  'unknown-key': 'unverified',
  tampered: 'tampered',
};

/** This file is the only place where items change between their form on the device and on the wire. */
export async function encode(store: Store, versions: Version[], keys: Keys): Promise<Outgoing[]> {
  const { mode, vault, outgoing } = keys;
  if (!outgoing) throw new CoreError('locked');
  const ids = versions.map(({ id }) => id);
  const standings = await store.read((db) => loadStandings(db, ids));
  const vouched = await store.read((db) => findVouchedFiles(db, versions));

  return inWorkers(versions, async (version): Promise<Outgoing> => {
    await store.giveWay();
    const standing = standings.get(version.id);
    if (standing?.roster) {
      const isInOldForm = (standing.roster.seal?.keyId ?? null) !== outgoing.keyId;
      if (standing.role === 'owner' && isInOldForm) throw new CoreError('keys-changed');
      return encodeShared(version, vouched, keys, { ...standing, roster: standing.roster });
    }
    const header = headerOf(version, vouched);
    if (mode === 'off') return inTheClear(header, version);
    if (!vault) throw new CoreError('locked');
    const { keyId, cipherText, noteKey } = await sealItem(
      vault,
      header,
      version.payload,
      version.noteKey,
    );
    return { item: { ...header, keyId, cipherText }, version: { ...version, keyId, noteKey } };
  });
}

/** Encryption follows the note's owner: its roster decides the form, and not this account's keys. */
export async function encodeShared(
  version: Version,
  vouched: Set<NoteFile>,
  { primitives }: Keys,
  { role, roster, noteKey, serverSerial }: KeyedRoster & Pick<Standing, 'role' | 'serverSerial'>,
): Promise<Outgoing> {
  const ownerId = role === 'owner' ? undefined : roster.owner.userId;
  const header = { ...headerOf(version, vouched), ownerId, rosterSerial: serverSerial };
  if (!roster.seal) return inTheClear(header, version);
  if (!noteKey) throw new CoreError('locked');
  const [{ keyId }, cipher] = [roster.seal, await JsonCipher.of(primitives, noteKey)];
  const cipherText = await sealSharedNote(cipher, header, keyId, version.payload);
  return { item: { ...header, keyId, cipherText }, version: { ...version, keyId, noteKey: null } };
}

function headerOf(version: Version, vouched: Set<NoteFile>) {
  const { id, type, revision, lineage, generation, writtenAt: updatedAt, payload } = version;
  const listed = version.type === 'note' ? (version.payload?.files ?? []) : [];
  const files = listed.filter((file) => vouched.has(file));
  return {
    id,
    type,
    revision,
    lineage,
    generation,
    updatedAt,
    deleted: payload ? undefined : true,
    fileIds: files.length > 0 ? files.map((file) => file.id) : undefined,
  };
}

function inTheClear(header: PushedItem, version: Version): Outgoing {
  const item = { ...header, content: version.payload ?? undefined };
  return { item, version: { ...version, keyId: null, noteKey: null } };
}

export async function decode(
  store: Store,
  items: Item[],
  keys: Keys,
  options: DecodeOptions = {},
): Promise<Incoming[]> {
  const knowledge = await store.read((db) => gatherKnowledge(db, items));
  return inWorkers(items, async (item): Promise<Incoming> => {
    await store.giveWay();
    const isBorrowed =
      isSomeoneElses(item, knowledge.userId) || isGuest(knowledge.standings.get(item.id));
    if (keys.mode === 'locked') return { item, isBorrowed, version: 'locked' };
    const { standing, reading } = await admit(item, keys, knowledge);
    return { item, isBorrowed, standing, version: await read(item, reading, keys, options) };
  });
}

async function read(item: Item, reading: Admission['reading'], keys: Keys, options: DecodeOptions) {
  if (reading === 'own') return readOwn(item, keys, options);
  if (reading === 'plain') return toVersion(item, item.content, { keyId: null, noteKey: null });
  if (typeof reading === 'string') return reading;
  const { keyId, cipherText } = item;
  if (!keyId || !cipherText) return 'tampered';
  const cipher = await JsonCipher.of(keys.primitives, reading.noteKey);
  return fromOpened(item, keyId, await openSharedNote(cipher, item, keyId, cipherText));
}

async function readOwn(item: Item, keys: Keys, { trustsPlain }: DecodeOptions) {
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
  const holding = (payload: Payload | null) =>
    ({
      id,
      type,
      revision,
      lineage,
      generation,
      storedAt,
      writtenAt,
      keyId,
      noteKey,
      payload,
    }) as Version;
  if (item.deleted) return holding(null);

  if (typeof content !== 'object' || !content) return 'unreadable';
  if ('v' in content && Number(content.v) > PAYLOAD_VERSION) return 'newer-version';
  // A script that writes through the API need not date its notes twice.
  const payload = payloadSchemas[type].safeParse(
    type === 'note' || type === 'notebook' ? withTimes(content, type, storedAt) : content,
  );
  return payload.success ? holding(payload.data) : 'unreadable';
}

function withTimes(content: object, type: 'note' | 'notebook', time: string): object {
  return { createdAt: time, ...(type === 'note' && { updatedAt: time }), ...content };
}
