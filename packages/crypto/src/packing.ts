// What is done to bytes before they are sealed: compressing, then padding.
import { concatBytes } from '@noble/hashes/utils.js';
import { LIMITS } from '@shn/protocol';
import { deflateSync, inflateSync } from 'fflate';
import type { Bytes } from './primitives';

/** Lets the screen draw between the steps of long work. */
export type GiveWay = () => Promise<void>;

/** Each block is compressed alone, which bounds the work that a hostile one can cause. */
const BLOCK_BYTES = 32_768;
const BLOCK_HEADER_BYTES = 4;
/** Less than this gains too little to be worth the compressor's start. */
const LEAST_TO_COMPRESS = 256;
const PADDING_STEP = 32;

/** A byte that says what `plain` is, its blocks, and zeros. */
export async function pack(kind: number, plain: Bytes, giveWay?: GiveWay): Promise<Bytes> {
  const parts = [Uint8Array.of(kind)];
  for (let start = 0; start < plain.length; start += BLOCK_BYTES) {
    if (start > 0) await giveWay?.();
    const block = plain.subarray(start, start + BLOCK_BYTES);
    const deflated = block.length < LEAST_TO_COMPRESS ? block : deflateSync(block);
    const data = deflated.length < block.length ? deflated : block;
    parts.push(Uint8Array.of(block.length >> 8, block.length, data.length >> 8, data.length), data);
  }
  const packed = concatBytes(...parts);
  const least = Math.ceil(plain.length / LIMITS.compression);
  const padded = new Uint8Array(paddedLength(Math.max(packed.length, least)));
  padded.set(packed);
  return padded;
}

/** Null if it is malformed, or holds more than `mostBytes`. The kind is the caller's to read. */
export async function unpack(
  packed: Bytes,
  mostBytes: number,
  giveWay?: GiveWay,
): Promise<Bytes | null> {
  const lengthAt = (at: number) => ((packed[at] ?? 0) << 8) | (packed[at + 1] ?? 0);
  const blocks: Uint8Array[] = [];
  let room = Math.min(mostBytes, packed.length * LIMITS.compression);
  for (let at = 1; lengthAt(at) > 0;) {
    const [length, start] = [lengthAt(at), at + BLOCK_HEADER_BYTES];
    const isAfterLast = (blocks.at(-1)?.length ?? BLOCK_BYTES) < BLOCK_BYTES;
    at = start + lengthAt(at + 2);
    room -= length;
    if (isAfterLast || room < 0 || length > BLOCK_BYTES || at > packed.length) return null;
    if (blocks.length > 0) await giveWay?.();
    const data = packed.subarray(start, at);
    const block = data.length < length ? inflate(data, length) : data;
    if (block?.length !== length) return null;
    blocks.push(block);
  }
  return concatBytes(...blocks);
}

function inflate(data: Bytes, length: number): Uint8Array | null {
  try {
    // fflate drops what does not fit, so only a spare byte shows that there was too much.
    return inflateSync(data, { out: new Uint8Array(length + 1) });
  } catch {
    return null;
  }
}

/** Padmé (Nikitin and others, 2019): only the top few bits of a length show, for 12% more at most. */
export function paddedLength(length: number): number {
  const bitsOf = (value: number) => 32 - Math.clz32(value);
  const exponent = bitsOf(length) - 1;
  const step = Math.max(PADDING_STEP, 2 ** (exponent - bitsOf(exponent)));
  return Math.ceil(length / step) * step;
}
