import type { Item } from '@shn/protocol';
import { openBox, sealBox, type Label } from './box';
import { openContent, sealContent, type ContentKey, type Opening, type Sealing } from './content';
import { KEY_BYTES, type AesKey, type Primitives } from './primitives';
import type { Vault } from './vault';

/** A key is used with one format, which its keyring vouches for. Any other prefix is tampering. */
const FORMAT = 'AES256GCM';

/** An item's clear fields. Its cipher text opens beside exactly these and no others. */
export type Header = Pick<
  Item,
  'id' | 'type' | 'lineage' | 'generation' | 'updatedAt' | 'deleted' | 'fileIds' | 'epoch'
> & { spaceId?: string | null };

export interface Sealed {
  keyId: string;
  cipherText: string;
  /** A note's own key, wrapped by the master key. Other items are under the master key itself. */
  noteKey: string | null;
}

export interface Opened {
  /** Null in a tombstone. */
  content: unknown;
  noteKey: string | null;
}

export type OpenFailure = 'unknown-key' | 'tampered';

/** A note keeps `noteKey` if the present master key wraps it, and otherwise gets a new one. */
export async function sealItem(
  { primitives, master, keyring: { keyId } }: Vault,
  header: Header,
  content: unknown,
  noteKey: string | null,
  sealing?: Sealing,
): Promise<Sealed> {
  const own =
    header.type === 'note' ? await keyOfNote(primitives, master, header.id, noteKey) : null;
  const box = await sealContent(
    { primitives, key: own?.key ?? master },
    labelOf(header, keyId),
    content,
    { ...sealing, id: header.id },
  );
  const cipherText = own ? `${FORMAT}:${own.wrapped}:${box}` : `${FORMAT}:${box}`;
  return { keyId, cipherText, noteKey: own?.wrapped ?? null };
}

export async function openItem(
  vault: Vault,
  header: Header,
  keyId: string,
  cipherText: string,
  opening?: Opening,
): Promise<Opened | OpenFailure> {
  const { primitives } = vault;
  const [format, first = '', second] = cipherText.split(':', 3);
  const master = await vault.findKey(keyId);
  if (!master) return 'unknown-key';
  if (format !== FORMAT) return 'tampered';

  const [noteKey, box] = second === undefined ? [null, first] : [first, second];
  const key = noteKey === null ? master : await unwrap(primitives, master, header.id, noteKey);
  if (!key) return 'tampered';
  const content = await openContent({ primitives, key }, labelOf(header, keyId), box, {
    ...opening,
    id: header.id,
  });
  return content === undefined ? 'tampered' : { content, noteKey };
}

/** A shared item is under its space's key. `keyId` names its owner's master key. */
export async function sealSharedNote(
  cipher: ContentKey,
  header: Header,
  keyId: string,
  content: unknown,
  sealing?: Sealing,
): Promise<string> {
  const label = labelOf(header, keyId);
  return `${FORMAT}:${await sealContent(cipher, label, content, { ...sealing, id: header.id })}`;
}

export async function openSharedNote(
  cipher: ContentKey,
  header: Header,
  keyId: string,
  cipherText: string,
  opening?: Opening,
): Promise<Opened | OpenFailure> {
  const [format, box = ''] = cipherText.split(':', 2);
  if (format !== FORMAT) return 'tampered';
  const content = await openContent(cipher, labelOf(header, keyId), box, {
    ...opening,
    id: header.id,
  });
  return content === undefined ? 'tampered' : { content, noteKey: null };
}

async function keyOfNote(
  primitives: Primitives,
  master: AesKey,
  id: string,
  wrapped: string | null,
) {
  const key = wrapped && (await unwrap(primitives, master, id, wrapped));
  if (key) return { key, wrapped };
  const raw = primitives.randomBytes(KEY_BYTES);
  return {
    key: await primitives.importKey(raw),
    wrapped: await sealBox(primitives, master, ['note-key', id], raw),
  };
}

async function unwrap(primitives: Primitives, master: AesKey, id: string, wrapped: string) {
  const raw = await openBox(primitives, master, ['note-key', id], wrapped);
  return raw && primitives.importKey(raw);
}

function labelOf(header: Header, keyId: string): Label {
  const { id, type, generation, lineage, updatedAt, deleted = false, fileIds = [] } = header;
  const space = header.spaceId ? [header.spaceId, header.epoch] : [];
  return ['item', id, type, keyId, generation, lineage, updatedAt, deleted, fileIds, ...space];
}
