import { createTarDecoder, createTarPacker } from 'modern-tar';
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
    const { name: path, size, mtime: modifiedAt, type } = header;
    budget.admit({ path, size });
    const start = spool.size;
    for await (const chunk of damageNamed(itemsOf(body))) await spool.append(chunk as Bytes);
    if (type !== 'file') continue;
    entries.push({ path, size, modifiedAt, chunks: () => chunksOf({ read }, start, size) });
  }
  return entries;
}

export async function writeTar(entries: AsyncIterable<Entry>, sink: Sink): Promise<void> {
  const { readable, controller } = createTarPacker();
  const pack = async () => {
    for await (const entry of entries) {
      const header = { name: entry.path, size: entry.size, mtime: entry.modifiedAt ?? new Date() };
      const writer = controller.add({ ...header, type: 'file' }).getWriter();
      for await (const chunk of entry.chunks()) await writer.write(chunk);
      await writer.close();
    }
    controller.finalize();
  };
  const drain = async () => {
    for await (const chunk of itemsOf(readable)) await sink(chunk);
  };
  await Promise.all([pack(), drain()]).catch((error: unknown) => {
    controller.error(error);
    throw error;
  });
}
