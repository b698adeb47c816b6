export type Bytes = Uint8Array<ArrayBuffer>;

export const KEY_BYTES = 32;
export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;

/** What the platform does natively. A phone's JavaScript engine is far too slow for any of it. */
export interface Primitives {
  randomBytes(length: number): Bytes;
  createSha256(): Hash;
  /** PBKDF2-SHA512, giving `KEY_BYTES`, off the main thread. */
  pbkdf2(password: Bytes, salt: Bytes, rounds: number): Promise<Bytes>;
  importKey(raw: Bytes): Promise<AesKey>;
  toBase64(bytes: Bytes): string;
  /** Given anything else than base64, it may throw or return nonsense. */
  fromBase64(text: string): Bytes;
}

export interface Hash {
  update(bytes: Uint8Array): unknown;
  digest(): Uint8Array;
}

/** An AES-256-GCM key that can be used but not read. */
export interface AesKey {
  /** The cipher text, followed by the tag. */
  encrypt(nonce: Bytes, plain: Bytes, associatedData: Bytes): Promise<Bytes>;
  /** Rejects unless everything is exactly as it was encrypted. */
  decrypt(nonce: Bytes, sealed: Bytes, associatedData: Bytes): Promise<Bytes>;
}

/** Keeps keys across restarts, in the safest place that the platform has. */
export interface KeyStore {
  keep(id: string, raw: Bytes): Promise<void>;
  load(id: string): Promise<AesKey | null>;
  forget(id: string): Promise<void>;
}

export function sha256Of(primitives: Primitives, ...parts: Bytes[]): Bytes {
  const hash = primitives.createSha256();
  for (const part of parts) hash.update(part);
  return hash.digest() as Bytes;
}
