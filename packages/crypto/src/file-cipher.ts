import { concatBytes } from '@noble/hashes/utils.js';
import { toJsonBytes } from './box';
import { NONCE_BYTES, TAG_BYTES, type AesKey, type Bytes, type Primitives } from './primitives';
import { inWorkers } from './workers';

export const CHUNK_BYTES = 64 * 1024;

export interface FileSecret {
  id: string;
  size: number;
  /** In base64. It seals this one content and no other, so chunk numbers can be the nonces. */
  key: string;
}

/** Where the chunk that starts at `offset` lies in the sealed file; given a size, the sealed size. */
export function sealedOffset(offset: number): number {
  return offset + Math.ceil(offset / CHUNK_BYTES) * TAG_BYTES;
}

/**
 * Seals a file in numbered chunks. Every device gets the same bytes, so any of them can finish an
 * upload that another began. Each `offset` is into the plain file, at the start of a chunk.
 */
export class FileCipher {
  private constructor(
    private readonly key: AesKey,
    private readonly associatedData: Bytes,
  ) {}

  static async of(primitives: Primitives, { id, size, key }: FileSecret): Promise<FileCipher> {
    return new FileCipher(
      await primitives.importKey(primitives.fromBase64(key)),
      toJsonBytes(['file', id, size]),
    );
  }

  seal(offset: number, plain: Bytes): Promise<Bytes> {
    return this.byChunk('encrypt', offset, plain, CHUNK_BYTES);
  }

  /** Null unless these are the chunks that belong at `offset` of this file. */
  open(offset: number, sealed: Bytes): Promise<Bytes | null> {
    return this.byChunk('decrypt', offset, sealed, CHUNK_BYTES + TAG_BYTES).catch(() => null);
  }

  private async byChunk(step: keyof AesKey, offset: number, bytes: Bytes, length: number) {
    const chunks = Array.from({ length: Math.ceil(bytes.length / length) }, (_, index) =>
      bytes.subarray(index * length, (index + 1) * length),
    );
    const results = await inWorkers(chunks, (chunk, index) =>
      this.key[step](nonceOf(offset / CHUNK_BYTES + index), chunk, this.associatedData),
    );
    return concatBytes(...results);
  }
}

function nonceOf(chunkNumber: number): Bytes {
  const nonce = new Uint8Array(NONCE_BYTES);
  new DataView(nonce.buffer).setUint32(NONCE_BYTES - 4, chunkNumber);
  return nonce;
}
