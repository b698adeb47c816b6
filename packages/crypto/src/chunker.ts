import { CHUNK_NAME_LENGTH } from '@shn/protocol';
import { toJsonBytes } from './box';
import type { GiveWay } from './packing';
import { KEY_BYTES, NONCE_BYTES, sha256Of } from './primitives';
import type { AesKey, Bytes, Primitives } from './primitives';

// Only reuse depends on these: a chunk of any size opens.
const SMALLEST = 512;
const LARGEST = 8192;
/** Beyond the smallest size, a chunk ends after one byte in 2 to the power of this. */
const BOUNDARY_BITS = 10;

const GEAR_BYTES = 256 * 4;
const NAME_BYTES = (CHUNK_NAME_LENGTH * 3) / 4;

export interface PlainChunk {
  name: string;
  bytes: Bytes;
}

/**
 * Cuts one item's bytes where their content says, so that an edit changes only the chunks around it.
 * Boundaries and names depend on the item's key and id, so they match no known text and no other item.
 */
export class Chunker {
  private constructor(
    private readonly primitives: Primitives,
    private readonly gear: Int32Array,
    private readonly nameKey: Bytes,
  ) {}

  static async of(primitives: Primitives, key: AesKey, id: string): Promise<Chunker> {
    // The key cannot be read, so its key stream stands in for a derivation. That never leaves the device.
    const nonce = sha256Of(primitives, toJsonBytes(['chunker', id])).subarray(0, NONCE_BYTES);
    const zeros = new Uint8Array(GEAR_BYTES + KEY_BYTES);
    const secret = await key.encrypt(nonce, zeros, toJsonBytes(['chunker']));
    const words = new DataView(secret.buffer, secret.byteOffset);
    const gear = Int32Array.from({ length: 256 }, (_, index) => words.getInt32(index * 4));
    return new Chunker(primitives, gear, secret.subarray(GEAR_BYTES, zeros.length));
  }

  /** No chunk spans two parts. */
  async cut(parts: Bytes[], giveWay?: GiveWay): Promise<PlainChunk[]> {
    const { primitives, nameKey } = this;
    const chunks: PlainChunk[] = [];
    for (const part of parts) {
      for (let start = 0; start < part.length;) {
        await giveWay?.();
        const bytes = part.subarray(start, this.findEnd(part, start));
        const hash = sha256Of(primitives, nameKey, bytes);
        chunks.push({ name: primitives.toBase64(hash.subarray(0, NAME_BYTES)), bytes });
        start += bytes.length;
      }
    }
    return chunks;
  }

  /** A gear hash, as in FastCDC. It forgets a byte after 32 more. */
  private findEnd(part: Bytes, start: number): number {
    const { gear } = this;
    const [first, last] = [start + SMALLEST, Math.min(start + LARGEST, part.length)];
    let hash = 0;
    for (let at = first - 32; at < last; at++) {
      hash = ((hash << 1) + (gear[part[at] ?? 0] ?? 0)) | 0;
      if (at >= first && hash >>> (32 - BOUNDARY_BITS) === 0) return at + 1;
    }
    return last;
  }
}
