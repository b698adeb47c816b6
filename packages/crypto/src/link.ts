import { base64urlnopad } from '@scure/base';
import type { Link } from '@shn/protocol';
import { openBox, sealBox, type Label } from './box';
import type { FileSecret } from './file-cipher';
import { JsonCipher } from './json-cipher';
import { KEY_BYTES, type Bytes, type Primitives } from './primitives';
import type { Vault } from './vault';

/** All that a public link shows of an encrypted note. */
export interface Snapshot {
  title: string;
  body: string;
  files: (FileSecret & { filename: string; mime: string })[];
}

type Terms = Pick<Link, 'noteId' | 'expiresAt'>;

const keyLabel = ({ noteId, expiresAt }: Terms): Label => ['link-key', noteId, expiresAt ?? null];

/** `key` is as it stands in the link's fragment. */
export async function createLinkKey(
  { primitives, master, keyring: { keyId } }: Vault,
  terms: Terms,
): Promise<{ key: string; seal: NonNullable<Link['seal']> }> {
  const key = primitives.randomBytes(KEY_BYTES);
  const wrappedKey = await sealBox(primitives, master, keyLabel(terms), key);
  return { key: base64urlnopad.encode(key), seal: { keyId, wrappedKey } };
}

/** Null unless a holder of the present master key made this link, for this note. */
export async function openLinkKey(
  { primitives, master }: Vault,
  link: Link,
): Promise<string | null> {
  const key =
    link.seal && (await openBox(primitives, master, keyLabel(link), link.seal.wrappedKey));
  return key ? base64urlnopad.encode(key) : null;
}

async function cipherOf(primitives: Primitives, key: string) {
  return new JsonCipher(
    primitives,
    await primitives.importKey(base64urlnopad.decode(key) as Bytes),
  );
}

export async function sealSnapshot(
  primitives: Primitives,
  key: string,
  { title, body, files }: Snapshot,
): Promise<string> {
  return (await cipherOf(primitives, key)).seal(['link'], { title, body, files });
}

/** Null if the key is missing, cut short or another link's. */
export async function openSnapshot(
  primitives: Primitives,
  key: string,
  box: string,
): Promise<Snapshot | null> {
  const cipher = await cipherOf(primitives, key).catch(() => null);
  return ((await cipher?.open(['link'], box)) as Snapshot | undefined) ?? null;
}
