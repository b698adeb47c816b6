import { deflateSync } from 'fflate';
import { expect, test } from 'vitest';
import { pack, paddedLength, unpack } from './packing';

const NO_LIMIT = Infinity;

/** One block that claims to hold `length` bytes, and padding up to `size`. */
function claiming(length: number, data: Uint8Array, size: number) {
  const packed = new Uint8Array(size);
  packed.set([1, length >> 8, length, data.length >> 8, data.length, ...data]);
  return packed;
}

test('lengths are padded to 32 bytes, and from 1 KB on to their top bits', () => {
  expect([1, 32, 33, 1000, 1025, 2049, 100_000].map(paddedLength)).toEqual([
    32, 32, 64, 1024, 1088, 2176, 100_352,
  ]);
});

test('what compresses to almost nothing is padded to an eighth of its size', async () => {
  const packed = await pack(1, new Uint8Array(80_000));

  expect(packed.length).toBe(paddedLength(10_000));
  expect(await unpack(packed, 80_000)).toEqual(new Uint8Array(80_000));
  expect(await unpack(packed, 79_999)).toBeNull();
  expect(await unpack(packed.subarray(0, 9000), NO_LIMIT)).toBeNull();
});

test('a block must inflate to exactly the length that it claims', async () => {
  const data = deflateSync(new Uint8Array(1000));

  expect(await unpack(claiming(1000, data, 200), NO_LIMIT)).toHaveLength(1000);
  for (const length of [999, 1001])
    expect(await unpack(claiming(length, data, 200), NO_LIMIT)).toBeNull();
});

test('a block of more than 32 KB is refused', async () => {
  const data = deflateSync(new Uint8Array(40_000));
  expect(await unpack(claiming(40_000, data, 10_000), NO_LIMIT)).toBeNull();
});
