import type { KeyStore, Primitives } from '../primitives';

export interface Secrets {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/** Keeps keys in a store of secret strings, such as a phone's keychain. */
export function keyStoreIn(secrets: Secrets, primitives: Primitives): KeyStore {
  return {
    keep: (id, raw) => secrets.set(`key-${id}`, primitives.toBase64(raw)),
    async load(id) {
      const kept = await secrets.get(`key-${id}`);
      return kept === null ? null : primitives.importKey(primitives.fromBase64(kept));
    },
    forget: (id) => secrets.remove(`key-${id}`),
  };
}
