import type { Bytes } from './entries';

/** Deflate expands a thousandfold at most, so this bounds what one step can put in memory. */
const STEP_BYTES = 16 * 1024;

type Decompressor = new (onData: (data: Uint8Array) => void) => {
  push(bytes: Uint8Array, isLast?: boolean): void;
};

/** Runs one of fflate's decompressors only as fast as its output is taken. */
export async function* decompress(
  Kind: Decompressor,
  input: AsyncIterable<Bytes>,
): AsyncGenerator<Bytes> {
  const output: Bytes[] = [];
  const decompressor = new Kind((data) => data.length > 0 && output.push(data as Bytes));
  for await (const chunk of input) {
    for (let start = 0; start < chunk.length; start += STEP_BYTES) {
      decompressor.push(chunk.subarray(start, start + STEP_BYTES));
      yield* output.splice(0);
    }
  }
  decompressor.push(new Uint8Array(), true);
  yield* output;
}
