import { inWorkers, JsonCipher, sealItem, sealSharedNote, type KeyedRoster } from '@shn/crypto';
import type { PushedItem } from '@shn/protocol';
import { CoreError, idsOf, type NoteFile, type Version } from '../model';
import type { Store } from '../store';
import type { Keys } from './keychain';
import { loadAccesses, type Access } from './rosters';

export interface Outgoing {
  item: PushedItem;
  /** With the keys that it is under in `item`. */
  version: Version;
}

/** Turns versions into items for the wire. Of their files, the server is told only of those `vouched` for. */
export async function sealItems(
  store: Store,
  versions: Version[],
  vouched: Set<NoteFile>,
  keys: Keys,
): Promise<Outgoing[]> {
  const { mode, vault, outgoing } = keys;
  if (!outgoing) throw new CoreError('locked');
  const accesses = await store.read((db) => loadAccesses(db, idsOf(versions)));

  return inWorkers(versions, async (version): Promise<Outgoing> => {
    await store.giveWay();
    const access = accesses.get(version.id);
    if (access?.roster) {
      const isInOldForm = (access.roster.seal?.keyId ?? null) !== outgoing.keyId;
      if (access.role === 'owner' && isInOldForm) throw new CoreError('keys-changed');
      return sealShared(version, vouched, keys, { ...access, roster: access.roster });
    }
    const header = headerOf(version, vouched);
    if (mode === 'off') return inTheClear(header, version);
    if (!vault) throw new CoreError('locked');
    const { payload, noteKey: former } = version;
    const { keyId, cipherText, noteKey } = await sealItem(vault, header, payload, former);
    return { item: { ...header, keyId, cipherText }, version: { ...version, keyId, noteKey } };
  });
}

/** Encryption follows the note's owner: its roster decides the form, and not this account's keys. */
export async function sealShared(
  version: Version,
  vouched: Set<NoteFile>,
  { primitives }: Keys,
  { role, roster, noteKey, serverSerial }: KeyedRoster & Pick<Access, 'role' | 'serverSerial'>,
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
  const ids = idsOf(listed.filter((file) => vouched.has(file)));
  const [deleted, fileIds] = [payload ? undefined : true, ids.length > 0 ? ids : undefined];
  return { id, type, revision, lineage, generation, updatedAt, deleted, fileIds };
}

function inTheClear(header: PushedItem, version: Version): Outgoing {
  const item = { ...header, content: version.payload ?? undefined };
  return { item, version: { ...version, keyId: null, noteKey: null } };
}
