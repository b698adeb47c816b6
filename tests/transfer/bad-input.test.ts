import type { InputFile } from '@shn/core/transfer';
import { LIMITS } from '@shn/protocol';
import { randomBytes } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { Device } from '../support/device';
import { file, folder, imported, importInto, notesOn, tarred, zipped } from './support';

const NOTE = { 'A.md': 'text '.repeat(500) };

/** A zip of one note, with a field of its directory entry changed. */
function patched(offset: number, value: number): Buffer {
  const zip = Buffer.from(zipped(NOTE));
  zip.writeUInt32LE(value, zip.indexOf('PK\x01\x02') + offset);
  return zip;
}
const [FLAGS, CHECKSUM, SIZE] = [8, 16, 24];

test.each<[string, string, () => string | Uint8Array | Promise<Uint8Array>]>([
  ['an empty file', 'empty', () => ''],
  ['a picture', 'unrecognised', () => '\x89PNG'],
  ['a zip of other things', 'unrecognised', () => zipped({ 'a.pdf': 'a' })],
  ['an empty zip', 'no-notes', () => zipped({})],
  ['half a zip', 'cut-off', () => zipped(NOTE).subarray(0, 60)],
  ['half a tar', 'cut-off', async () => (await tarred(NOTE)).subarray(0, 1024)],
  ['a tar cut between two files', 'cut-off', async () => (await tarred(NOTE)).subarray(0, 3072)],
  ['a zip with a password', 'password-protected', () => patched(FLAGS, 0x80001)],
  ['a zip that climbs out', 'unsafe-path', () => zipped({ ...NOTE, 'a/../../b.md': 'b' })],
  ['a tar with an absolute path', 'unsafe-path', () => tarred({ '/b.md': 'b' })],
  ['a small zip that claims gigabytes', 'archive-too-large', () => patched(SIZE, 2 ** 31)],
])('%s is refused as %s', async (_, code, make) => {
  const { summary, notes } = await imported([file('input', await make())]);
  expect(summary).toMatchObject({ status: 'failed', failure: { code } });
  expect(notes).toEqual([]);
});

test('the wrong source names the right one', async () => {
  const { summary } = await imported([file('a.enex', '<en-export></en-export>')], {
    source: 'notion',
  });
  expect(summary.failure?.message).toContain('Evernote');
});

test.each([CHECKSUM, SIZE])(
  'an entry that is not what the directory says is listed',
  async (field) => {
    const { summary } = await imported([file('a.zip', patched(field, 7))]);
    expect(summary.skipped[0]).toMatchObject({ item: 'A.md', reason: 'unreadable' });
  },
);

test('an attachment past the limit is left out unread', async () => {
  const read = vi.fn<InputFile['read']>();
  const film = { path: 'film.mp4', size: LIMITS.attachmentBytes + 1, read };
  const { summary } = await imported([file('A.md', '![[film.mp4]]'), film]);
  expect(summary).toMatchObject({
    imported: 1,
    skipped: [{ item: 'film.mp4', reason: 'file-too-large' }],
  });
  expect(read).not.toHaveBeenCalled();
});

test('a cancelled import keeps what it has, and a second run adds the rest', async () => {
  const vault = folder(
    Object.fromEntries(
      Array.from({ length: 50 }, (_, n) => [`${n}.md`, `[next](${(n + 1) % 50}.md)`]),
    ),
  );
  const cancel = new AbortController();
  const { device, summary, notes } = await imported(vault, {
    signal: cancel.signal,
    onProgress: ({ fraction }) => fraction > 0.6 && cancel.abort(),
  });
  expect(summary).toMatchObject({ status: 'cancelled', imported: notes.length });
  expect(notes.length).toBeLessThan(30);

  await importInto(device, vault);
  const all = await notesOn(device);
  expect(all.map(({ linkIds }) => linkIds.length)).toEqual(Array(50).fill(1));
});

test('a full disk stops the import, and temporary files go', async () => {
  const device = await Device.local();
  const write = vi.spyOn(device.ports.files, 'write').mockRejectedValue(new Error('ENOSPC'));
  const remove = vi.spyOn(device.ports.files, 'remove');
  const summary = await importInto(device, [
    file('a.tar', await tarred({ ...NOTE, 'b.bin': randomBytes(9e6) })),
  ]);
  expect(summary.failure?.code).toBe('storage-full');
  expect(remove).toHaveBeenCalledWith(write.mock.calls[0]?.[0]);
});
