import { createTarDecoder } from 'modern-tar';
import { damageNamed } from './damage';
import { chunksOf, readingAhead, type Bytes, type Entry, type Sink } from './entries';
import type { UnpackingBudget } from './limits';
import type { Spool } from './spool';
import { itemsOf, streamOf } from './streams';

/** A tar has no index, so its files are spooled, to be read in any order. */
export async function unpackTar(
  archive: AsyncIterable<Bytes>,
  spool: Spool,
  budget: UnpackingBudget,
): Promise<Entry[]> {
  const entries: Entry[] = [];
  const read = readingAhead(spool);
  const decoded = streamOf(archive).pipeThrough(createTarDecoder({ strict: true }));
  for await (const { header, body } of damageNamed(itemsOf(decoded))) {
    const { name: path, size, mtime, type } = header;
    budget.admit({ path, size });
    const start = spool.size;
    for await (const chunk of damageNamed(itemsOf(body))) await spool.append(chunk as Bytes);
    if (type !== 'file') continue;
    const modifiedAt = mtime?.getTime();
    entries.push({ path, size, modifiedAt, chunks: () => chunksOf({ read }, start, size) });
  }
  return entries;
}

const BLOCK_BYTES = 512;

/**
 * For ASCII paths of up to 100 characters, which all of a JEX's are. modern-tar would set up a web stream for
 * each entry, and that takes longer than all the rest of an export.
 */
export async function writeTar(entries: AsyncIterable<Entry>, sink: Sink): Promise<void> {
  for await (const entry of entries) {
    await sink(headerOf(entry));
    let size = 0;
    for await (const chunk of entry.chunks()) {
      size += chunk.length;
      await sink(chunk);
    }
    if (size !== entry.size) throw new Error(`${entry.path} is not the size that it should be`);
    await sink(new Uint8Array((BLOCK_BYTES - (size % BLOCK_BYTES)) % BLOCK_BYTES));
  }
  await sink(new Uint8Array(2 * BLOCK_BYTES));
}

/** Where the fields of a ustar header start. */
const FIELDS = {
  name: 0,
  mode: 100,
  uid: 108,
  gid: 116,
  size: 124,
  time: 136,
  checksum: 148,
  type: 156,
  magic: 257,
};
const LATEST_SECONDS = 8 ** 11 - 1;

function headerOf({ path, size, modifiedAt = Date.now() }: Entry): Bytes {
  const header = new Uint8Array(BLOCK_BYTES);
  let checksum = 0;
  const put = (at: number, text: string) => {
    for (let index = 0; index < text.length; index++) {
      header[at + index] = text.charCodeAt(index);
      checksum += text.charCodeAt(index);
    }
  };
  const octal = (value: number, digits: number) => value.toString(8).padStart(digits, '0');
  const seconds = Math.min(Math.max(0, Math.floor(modifiedAt / 1000)), LATEST_SECONDS);
  put(FIELDS.name, path);
  put(FIELDS.mode, octal(0o644, 7));
  put(FIELDS.uid, octal(0, 7));
  put(FIELDS.gid, octal(0, 7));
  put(FIELDS.size, octal(size, 11));
  put(FIELDS.time, octal(seconds, 11));
  put(FIELDS.type, '0');
  put(FIELDS.magic, 'ustar\x0000');
  // The checksum counts its own field as spaces.
  put(FIELDS.checksum, ' '.repeat(8));
  put(FIELDS.checksum, `${octal(checksum, 6)}\0`);
  return header;
}
