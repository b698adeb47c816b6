import { inWorkers, openItem, sealItem, type OpenFailure } from '@shn/crypto';
import type { Item, PushedItem } from '@shn/protocol';
import type { Keys } from '../encryption/keychain';
import { CoreError } from '../errors';
import { isFilingId, type Version } from '../model/items';
import { isItemType, PAYLOAD_VERSION, payloadSchemas } from '../model/payloads';

/**
 * Why an item from the server had to be set aside. `unverified` is one that no key of this device
 * vouches for while encryption is on; `tampered` is one that its key disowns.
 */
export type ReadProblem = 'newer-version' | 'unreadable' | 'locked' | 'unverified' | 'tampered';

export interface Outgoing {
  item: PushedItem;
  /** With the keys that it is under in `item`. */
  version: Version;
}

export interface Incoming {
  item: Item;
  version: Version | ReadProblem;
}

export interface DecodeOptions {
  /** Takes items in the clear at their word, even with encryption on. */
  trustsPlain?: boolean;
}

const PROBLEMS: Record<OpenFailure, ReadProblem> = {
  'unknown-format': 'newer-version',
  'unknown-key': 'unverified',
  tampered: 'tampered',
};

/** This file is the only place where items change between their form on the device and on the wire. */
export function encode(versions: Version[], { mode, vault }: Keys): Promise<Outgoing[]> {
  if (mode !== 'off' && mode !== 'on') throw new CoreError('locked');
  return inWorkers(versions, async (version): Promise<Outgoing> => {
    const { id, type, revision, lineage, generation, writtenAt: updatedAt, payload } = version;
    const files = version.type === 'note' ? (version.payload?.files ?? []) : [];
    const header = {
      ...{ id, type, revision, lineage, generation, updatedAt },
      deleted: payload ? undefined : true,
      fileIds: files.length > 0 ? files.map((file) => file.id) : undefined,
    };
    if (mode === 'off') {
      const item = { ...header, content: payload ?? undefined };
      return { item, version: { ...version, keyId: null, noteKey: null } };
    }
    if (!vault) throw new CoreError('locked');
    const { keyId, cipherText, noteKey } = await sealItem(vault, header, payload, version.noteKey);
    return { item: { ...header, keyId, cipherText }, version: { ...version, keyId, noteKey } };
  });
}

export function decode(
  items: Item[],
  keys: Keys,
  options: DecodeOptions = {},
): Promise<Incoming[]> {
  return inWorkers(items, async (item) => ({
    item,
    version: await decodeOne(item, keys, options),
  }));
}

async function decodeOne(item: Item, { mode, state, vault }: Keys, { trustsPlain }: DecodeOptions) {
  if (mode === 'locked') return 'locked';
  const { keyId, cipherText } = item;
  if (keyId && cipherText) {
    if (!vault) return 'locked';
    const opened = await openItem(vault, item, keyId, cipherText);
    if (typeof opened === 'string') return PROBLEMS[opened];
    return toVersion(item, opened.content, { keyId, noteKey: opened.noteKey });
  }
  // Until the server has accepted the keyring, other devices may rightly write in the clear.
  const isExpected = mode === 'off' || (mode === 'on' && state.publishedSerial === null);
  if (!isExpected && !trustsPlain) return 'unverified';
  return toVersion(item, item.content, { keyId: null, noteKey: null });
}

function toVersion(
  item: Item,
  content: unknown,
  seal: Pick<Version, 'keyId' | 'noteKey'>,
): Version | ReadProblem {
  const { id, type, revision, lineage, generation, storedAt, updatedAt: writtenAt } = item;
  if (!isItemType(type)) return 'newer-version';
  if (isFilingId(id) !== (type === 'filing')) return 'unreadable';
  const envelope = { id, type, revision, lineage, generation, storedAt, writtenAt, ...seal };
  if (item.deleted) return { ...envelope, payload: null };

  if (typeof content !== 'object' || !content) return 'unreadable';
  if ('v' in content && Number(content.v) > PAYLOAD_VERSION) return 'newer-version';
  // A script that writes through the API need not date its notes twice.
  const payload = payloadSchemas[type].safeParse(
    type === 'note' || type === 'notebook' ? withTimes(content, type, storedAt) : content,
  );
  return payload.success ? ({ ...envelope, payload: payload.data } as Version) : 'unreadable';
}

function withTimes(content: object, type: 'note' | 'notebook', time: string): object {
  return { createdAt: time, ...(type === 'note' && { updatedAt: time }), ...content };
}
