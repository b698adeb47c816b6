// Items are stored whole. Only on the wire may a chunk stand as its name alone.
import { joinChunks, LIMITS, splitChunks, type Chunk } from '@shn/protocol';
import type { Db } from '../database/schema';
import { findItem, type ItemRow } from '../tables/items';
import type { Write } from './rights';

/** Each costs the reader a further request. */
const OUTLINES_PER_PAGE = 16;

/** Leaves out the chunks of large items that the reader may hold an earlier version of. */
export function withOutlines(rows: ItemRow[]): ItemRow[] {
  let outlined = 0;
  return rows.map((row) => {
    const text = row.revision > 1 && splitChunks(row.cipher_text ?? '');
    if (!text || text.chunks.length === 0 || ++outlined > OUTLINES_PER_PAGE) return row;
    const chunks = text.chunks.map(({ name }) => ({ name, box: '' }));
    return { ...row, cipher_text: joinChunks({ ...text, chunks }) };
  });
}

/** Leaves out those that the item does not have, and all if the user cannot see it. */
export async function readChunks(
  db: Db,
  userId: string,
  id: string,
  names: string[],
): Promise<Chunk[]> {
  const boxes = await readBoxes(db, userId, id);
  return [...new Set(names)].flatMap((name) => {
    const box = boxes.get(name);
    return box ? { name, box } : [];
  });
}

/**
 * Makes each outline whole from the item that it would replace. One stays an outline if a chunk is
 * not there, or if the batch would grow larger than a request may be.
 */
export async function fillOutlines(tx: Db, userId: string, writes: Write[]): Promise<Write[]> {
  let room = LIMITS.requestBytes;
  const filled: Write[] = [];
  for (const write of writes) {
    const { item, current } = write;
    const text = item.isOutline && current && room > 0 && splitChunks(item.cipherText ?? '');
    if (!text) {
      filled.push(write);
      continue;
    }
    const boxes = await readBoxes(tx, userId, item.id);
    const chunks = text.chunks.map(({ name, box }) => ({
      name,
      box: box || (boxes.get(name) ?? ''),
    }));
    const length = chunks.reduce((sum, { box }) => sum + box.length, 0);
    const isWhole = length <= room && chunks.every(({ box }) => box);
    room -= Math.max(length, current.bytes);
    const whole = isWhole && { cipherText: joinChunks({ ...text, chunks }), isOutline: false };
    filled.push({ ...write, item: { ...item, ...whole } });
  }
  return filled;
}

async function readBoxes(db: Db, userId: string, id: string): Promise<Map<string, string>> {
  const stored = splitChunks((await findItem(db, userId, id))?.cipher_text ?? '');
  return new Map(stored?.chunks.map(({ name, box }) => [name, box]));
}
