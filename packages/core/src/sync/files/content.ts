import { toHex, type Bytes } from '@shn/crypto';
import type { Files, Ports } from '../../model';

/** Up to `length` bytes from `offset`, and none at the end. It is called in order, once through. */
export type ReadChunk = (offset: number, length: number) => Promise<Uint8Array>;

/** A file's bytes: a function to read them with, or a stream of chunks of any size. */
export type FileContent = ReadChunk | AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** Each write to storage has a price of its own, so small chunks are gathered to this size. */
const BLOCK_BYTES = 1024 * 1024;
/** For a file that is known to fit, since an import may bring thousands. */
const SMALL_BLOCK_BYTES = 64 * 1024;

async function* chunksOf(read: ReadChunk): AsyncGenerator<Uint8Array> {
  for (let offset = 0; ;) {
    const chunk = await read(offset, BLOCK_BYTES);
    if (chunk.length === 0) return;
    offset += chunk.length;
    yield chunk;
  }
}

/** At least one block, the last of which may be empty. Each is valid until the next is asked for. */
export async function* blocksOf(content: FileContent, size = Infinity): AsyncGenerator<Bytes> {
  const block = new Uint8Array(size <= SMALL_BLOCK_BYTES ? SMALL_BLOCK_BYTES : BLOCK_BYTES);
  let filled = 0;
  for await (let chunk of typeof content === 'function' ? chunksOf(content) : content) {
    while (filled + chunk.length > block.length) {
      block.set(chunk.subarray(0, block.length - filled), filled);
      chunk = chunk.subarray(block.length - filled);
      filled = 0;
      yield block;
    }
    block.set(chunk, filled);
    filled += chunk.length;
  }
  yield block.subarray(0, filled);
}

export function readStored(files: Files, name: string): AsyncGenerator<Uint8Array> {
  return chunksOf((offset, length) => files.read(name, offset, length));
}

export async function hashStored(
  { files, crypto, giveWay }: Pick<Ports, 'files' | 'crypto' | 'giveWay'>,
  name: string,
): Promise<string> {
  const hash = crypto.createSha256();
  for await (const chunk of readStored(files, name)) {
    hash.update(chunk);
    await giveWay();
  }
  return toHex(hash.digest());
}
