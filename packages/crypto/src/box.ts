import { concatBytes } from '@noble/hashes/utils.js';
import { NONCE_BYTES, type AesKey, type Bytes, type Primitives } from './primitives';

const [encoder, decoder] = [new TextEncoder(), new TextDecoder()];

/** What a box is for. It opens under exactly the same label and no other. */
export type Label = [purpose: string, ...details: unknown[]];

export const toJsonBytes = (value: unknown): Bytes => encoder.encode(JSON.stringify(value));
export const fromJsonBytes = (bytes: Bytes): unknown => JSON.parse(decoder.decode(bytes));

/** A random nonce, the cipher text and the tag, in base64. */
export async function sealBox(
  primitives: Primitives,
  key: AesKey,
  label: Label,
  plain: Bytes,
): Promise<string> {
  const nonce = primitives.randomBytes(NONCE_BYTES);
  return primitives.toBase64(
    concatBytes(nonce, await key.encrypt(nonce, plain, toJsonBytes(label))),
  );
}

/** Null if the key or the label is another, or the box has been changed. */
export async function openBox(
  primitives: Primitives,
  key: AesKey,
  label: Label,
  box: string,
): Promise<Bytes | null> {
  try {
    const bytes = primitives.fromBase64(box);
    const [nonce, sealed] = [bytes.subarray(0, NONCE_BYTES), bytes.subarray(NONCE_BYTES)];
    return await key.decrypt(nonce, sealed, toJsonBytes(label));
  } catch {
    return null;
  }
}
