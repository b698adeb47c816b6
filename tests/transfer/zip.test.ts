import { entryOf, type Entry } from '@shn/core/transfer';
import { portableZips } from '@shn/core/transfer/zip';
import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { file } from './support';

/** Written by one library, and read by another. */
async function throughZip(entries: Entry[]): Promise<Entry[]> {
  const chunks: Uint8Array[] = [];
  await portableZips.write(Readable.from(entries), (chunk) =>
    Promise.resolve(void chunks.push(chunk)),
  );
  return portableZips.open(file('backup.zip', Buffer.concat(chunks)));
}

test.each([65_535, 65_536])('a zip holds %i files, at the edge of Zip64', async (count) => {
  const entries = Array.from({ length: count }, (_, index) => entryOf(file(`${index}`, 'a')));

  const read = await throughZip(entries);

  expect(read).toHaveLength(count);
  expect(read.at(-1)?.path).toBe(`${count - 1}`);
});

test.each(['日記/é.md', 'film.mov'])('%s comes back whole at any size', async (path) => {
  for (const bytes of [0, 1, 2_500_000].map((size) => randomBytes(size))) {
    const [read] = await throughZip([entryOf(file(path, bytes))]);

    expect(read?.path).toBe(path);
    expect(read && (await buffer(read.chunks())).equals(bytes)).toBe(true);
  }
});

test('a time that a zip cannot hold becomes the nearest that it can', async () => {
  const read = await throughZip(
    [1900, 2027, 2200].map((year) => ({
      ...entryOf(file(`${year}.md`, '')),
      modifiedAt: Date.UTC(year, 5),
    })),
  );

  expect(read.map(({ modifiedAt = 0 }) => new Date(modifiedAt).getFullYear())).toEqual([
    1980, 2027, 2099,
  ]);
});
