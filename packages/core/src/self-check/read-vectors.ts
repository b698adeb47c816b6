import {
  FileCipher,
  fingerprintOf,
  openItem,
  sealItem,
  toHex,
  unwrapWithPassword,
  unwrapWithRecoveryKey,
  Vault,
  type Header,
  type KeyStore,
  type Primitives,
} from '@shn/crypto';
import type { Keyring } from '@shn/protocol';
import { EXPECTED_HISTORY, readHistoryVectors } from './read-history-vectors';
import { EXPECTED_PACKED, readPackedVectors } from './read-packed-vectors';
import { EXPECTED_SHARING, readSharingVectors } from './read-sharing-vectors';
import vectors from './vectors.json' with { type: 'json' };

/** The vectors were made from docs/security.md with Python's `cryptography`, sharing no code with ours. */
export const EXPECTED_VECTORS = {
  byPassword: vectors.masterKey,
  byRecoveryKey: vectors.masterKey,
  byWrongPassword: null,
  fingerprint: vectors.fingerprint,
  contents: vectors.items.map(({ content }) => content),
  resealed: vectors.items.map(({ content }) => content),
  moved: vectors.items.map(() => 'tampered'),
  sealedFile: vectors.file.sealedSha256,
  isFileIntact: true,
  shortenedTag: null,
  forgottenKey: null,
  sharing: EXPECTED_SHARING,
  history: EXPECTED_HISTORY,
  packed: EXPECTED_PACKED,
};

/** Gives plain data, so that it can also run inside a browser. */
export async function readVectors(crypto: Primitives, keyStore: KeyStore): Promise<object> {
  const keyring = vectors.keyring as Keyring;
  await keyStore.keep(keyring.keyId, crypto.fromBase64(vectors.masterKey));
  const master = await keyStore.load(keyring.keyId);
  const vault = master && (await Vault.open(crypto, keyring, master));
  if (!vault) throw new Error('The keyring did not open');
  await keyStore.forget(keyring.keyId);

  const open = async (item: Header & { keyId: string; cipherText: string }) => {
    const opened = await openItem(vault, item, item.keyId, item.cipherText);
    return typeof opened === 'string' ? opened : opened.content;
  };
  const items = vectors.items.map(({ item, content }) => ({
    ...(item as typeof item & Header),
    content,
  }));
  const byPassword = await unwrapWithPassword(crypto, keyring, vectors.password);
  const byRecoveryKey = await unwrapWithRecoveryKey(crypto, keyring, vectors.recoveryKey);
  return {
    byPassword: byPassword && crypto.toBase64(byPassword.raw),
    byRecoveryKey: byRecoveryKey && crypto.toBase64(byRecoveryKey.raw),
    byWrongPassword: await unwrapWithPassword(crypto, keyring, 'wrong'),
    fingerprint: fingerprintOf(crypto, keyring.publicKeys),
    contents: await Promise.all(items.map(open)),
    resealed: await Promise.all(
      items.map(async (item) =>
        open({ ...item, ...(await sealItem(vault, item, item.content, null)) }),
      ),
    ),
    moved: await Promise.all(items.map((item) => open({ ...item, id: 'other' }))),
    ...(await readFileVector(crypto)),
    forgottenKey: await keyStore.load(keyring.keyId),
    sharing: await readSharingVectors(vault),
    history: await readHistoryVectors(vault),
    packed: await readPackedVectors(vault),
  };
}

async function readFileVector(crypto: Primitives) {
  const cipher = await FileCipher.of(crypto, vectors.file);
  const plain = Uint8Array.from({ length: vectors.file.size }, (_, index) => index % 251);
  const sealed = await cipher.seal(0, plain);
  const hash = crypto.createSha256();
  hash.update(sealed);
  const emptyChunk = await (
    await crypto.importKey(crypto.fromBase64(vectors.file.key))
  ).encrypt(
    new Uint8Array(12),
    new Uint8Array(),
    new TextEncoder().encode(JSON.stringify(['file', vectors.file.id, vectors.file.size])),
  );
  return {
    sealedFile: toHex(hash.digest()),
    isFileIntact: (await cipher.open(0, sealed))?.join() === plain.join(),
    shortenedTag: await cipher.open(0, emptyChunk.subarray(0, 12)),
  };
}
