import { fromJsonBytes, openBox, sealBox, toJsonBytes, type Label } from './box';
import type { AesKey, Primitives } from './primitives';

/** Puts JSON values in boxes under one key, as they are. It is also a key for `sealContent`. */
export class JsonCipher {
  constructor(
    readonly primitives: Primitives,
    readonly key: AesKey,
  ) {}

  /** `key` is in base64. */
  static async of(primitives: Primitives, key: string): Promise<JsonCipher> {
    return new JsonCipher(primitives, await primitives.importKey(primitives.fromBase64(key)));
  }

  seal(label: Label, value: unknown): Promise<string> {
    return sealBox(this.primitives, this.key, label, toJsonBytes(value));
  }

  /** Undefined if the box does not open, or holds no JSON. */
  async open(label: Label, box: string): Promise<unknown> {
    const plain = await openBox(this.primitives, this.key, label, box);
    try {
      return plain ? fromJsonBytes(plain) : undefined;
    } catch {
      return undefined;
    }
  }
}
