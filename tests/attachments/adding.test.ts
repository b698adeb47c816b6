import { linkToFile } from '@shn/markdown/text';
import { LIMITS } from '@shn/protocol';
import { createHash, randomBytes } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { DAY } from '../support/clock';
import { Device } from '../support/device';

const MB = 1024 * 1024;

async function noteWithFile() {
  const device = await Device.local();
  const noteId = await device.add('Trip', { body: 'Go' });
  const fileId = await device.attach(noteId, randomBytes(100));
  const listedBy = async (id: string) => (await device.detailsOf(id)).files.map((file) => file.id);
  return { device, noteId, fileId, listedBy };
}

test.each([0, 1, MB, 2.5 * MB])(
  '%i bytes are stored whole from any kind of source',
  async (size) => {
    const device = await Device.local();
    const bytes = randomBytes(size);
    const sources = [
      [bytes.subarray(0, 7), bytes.subarray(7)],
      (offset: number, length: number) => Promise.resolve(bytes.subarray(offset, offset + length)),
    ];
    for (const content of sources) {
      const file = await device.core.attachments.add({ filename: 'a.bin', content });

      expect(file).toMatchObject({
        size,
        sha256: createHash('sha256').update(bytes).digest('hex'),
      });
      expect((await device.bytesOf(file.id)).equals(bytes)).toBe(true);
    }
  },
);

test('a file over the limit is refused unread, or removed once it proves too large', async () => {
  const { core, ports } = await Device.local();
  const content = vi.fn(() => Promise.resolve(new Uint8Array(MB)));
  const refusal = { code: 'file-too-large' };

  const stated = { filename: 'a', size: LIMITS.attachmentBytes + 1, content };
  await expect(core.attachments.add(stated)).rejects.toMatchObject(refusal);
  expect(content).not.toHaveBeenCalled();

  const write = vi.spyOn(ports.files, 'write').mockResolvedValue();
  const remove = vi.spyOn(ports.files, 'remove');
  await expect(core.attachments.add({ filename: 'a', content })).rejects.toMatchObject(refusal);
  expect(remove).toHaveBeenCalledWith(write.mock.lastCall?.[0]);
});

test("a file's name stays text in its link, and out of its path", async () => {
  const { device, noteId } = await noteWithFile();
  const id = await device.attach(noteId, randomBytes(1), '../a](x)\n*b*.PNG');

  expect(await device.bodyOf(noteId)).toContain(`\n\n![../a\\](x) \\*b\\*.PNG](:/${id})\n`);
  expect(await device.core.attachments.describe([id])).toMatchObject([
    { localName: `${id}.png`, state: 'local' },
  ]);
});

test('the list of files follows the links through cut, paste and undo', async () => {
  const { device, noteId, fileId, listedBy } = await noteWithFile();
  const body = await device.bodyOf(noteId);

  await device.edit(noteId, '```\n' + body);
  expect(await listedBy(noteId)).toEqual([fileId]);
  await device.edit(noteId, 'Go');
  expect(await listedBy(noteId)).toEqual([]);
  expect(await listedBy(await device.add('Pasted', { body }))).toEqual([fileId]);
  await device.edit(noteId, body);
  expect(await listedBy(noteId)).toEqual([fileId]);
});

test('a file leaves the device 30 days after the last note stops using it', async () => {
  const { device, noteId, fileId } = await noteWithFile();
  const used = await device.core.attachments.add({ filename: 'b', content: [randomBytes(1)] });
  await device.edit(noteId, linkToFile(used));
  const after = async (days: number) => {
    for (let day = 0; day < days; day++) {
      device.clock.skew(DAY);
      await device.restart();
    }
    return [await device.ports.files.size(`${fileId}.png`), await device.stateOf(used.id)];
  };

  expect(await after(1)).toEqual([100, 'local']);
  expect(await after(30)).toEqual([100, 'local']);
  expect(await after(2)).toEqual([null, 'local']);
});
