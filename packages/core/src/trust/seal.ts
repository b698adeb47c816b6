import { inWorkers, sealItem, sealSharedNote, type KeyedRoster, type Sealing } from '@shn/crypto';
import type { PushedItem } from '@shn/protocol';
import { CoreError, idsOf, type NoteFile, type Payload, type Version } from '../model';
import type { Store } from '../store';
import { cachingCiphers, type CipherOf } from './ciphers';
import type { Keys } from './keychain';
import type { Access } from './access';
import { loadRosters } from './rosters';

export interface Outgoing {
  item: PushedItem;
  /** With the keys that it is under in `item`. */
  version: Version;
}

/**
 * Turns versions into items for the wire. Of their files, the server is told only of those `vouched` for.
 * A large item that has a payload in `bases`, which the server holds, may go as an outline.
 */
export async function sealItems(
  store: Store,
  versions: Version[],
  vouched: Set<NoteFile>,
  keys: Keys,
  bases: Map<string, Payload | null>,
): Promise<Outgoing[]> {
  const { mode, vault, outgoing } = keys;
  if (!outgoing) throw new CoreError('locked');
  const spaceIds = new Set(versions.flatMap(({ spaceId }) => spaceId ?? []));
  const rosters = await store.read((db) => loadRosters(db, [...idsOf(versions), ...spaceIds]));
  const cipherOf = cachingCiphers(keys.primitives);

  return inWorkers(versions, async (version): Promise<Outgoing> => {
    await store.giveWay();
    const sealing = { base: bases.get(version.id), giveWay: store.giveWay };
    const access = rosters.get(version.spaceId ?? version.id);
    if (access?.roster) {
      const isInOldForm = (access.roster.seal?.keyId ?? null) !== outgoing.keyId;
      if (access.role === 'owner' && isInOldForm) throw new CoreError('keys-changed');
      const serverSerial = rosters.get(version.id)?.serverSerial ?? 0;
      const space = { ...access, roster: access.roster, serverSerial };
      return sealShared(version, vouched, cipherOf, space, sealing);
    }
    const header = headerOf({ ...version, spaceId: null }, vouched);
    if (mode === 'off') return inTheClear(header, version);
    if (!vault) throw new CoreError('locked');
    const { payload, noteKey: former } = version;
    const { keyId, cipherText, noteKey } = await sealItem(vault, header, payload, former, sealing);
    const sent = { ...version, keyId, noteKey, epoch: null };
    return { item: { ...header, keyId, cipherText }, version: sent };
  });
}

/**
 * Encryption follows a space's owner: its roster decides the form, and not this account's keys.
 * `serverSerial` is that of the item's own roster.
 */
export async function sealShared(
  version: Version,
  vouched: Set<NoteFile>,
  cipherOf: CipherOf,
  { role, roster, spaceKey, serverSerial }: KeyedRoster & Pick<Access, 'role' | 'serverSerial'>,
  sealing?: Sealing,
): Promise<Outgoing> {
  const ownerId = role === 'owner' ? undefined : roster.owner.userId;
  const epoch = version.spaceId ? roster.seal?.epoch : undefined;
  const header = { ...headerOf(version, vouched), ownerId, rosterSerial: serverSerial, epoch };
  if (!roster.seal) return inTheClear(header, version);
  if (!spaceKey) throw new CoreError('locked');
  const { keyId } = roster.seal;
  const cipher = await cipherOf(spaceKey);
  const cipherText = await sealSharedNote(cipher, header, keyId, version.payload, sealing);
  const sent = { ...version, keyId, noteKey: null, epoch: epoch ?? null };
  return { item: { ...header, keyId, cipherText }, version: sent };
}

function headerOf(version: Version, vouched: Set<NoteFile>) {
  const { id, type, revision, lineage, generation, writtenAt: updatedAt, payload } = version;
  const listed = version.type === 'note' ? (version.payload?.files ?? []) : [];
  const ids = idsOf(listed.filter((file) => vouched.has(file)));
  const [deleted, fileIds] = [payload ? undefined : true, ids.length > 0 ? ids : undefined];
  const spaceId = type === 'note' || type === 'notebook' ? version.spaceId : undefined;
  return { id, type, revision, lineage, generation, updatedAt, deleted, fileIds, spaceId };
}

function inTheClear(header: PushedItem, version: Version): Outgoing {
  const item = { ...header, content: version.payload ?? undefined };
  return { item, version: { ...version, keyId: null, noteKey: null, epoch: null } };
}
