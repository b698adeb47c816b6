import type { Db } from '../database/schema';
import { parseIds } from '../shares/members';

/** The ids of the files that one account's notes list, or that anyone's do. */
export async function listUsedFiles(db: Db, ownerId?: string): Promise<Set<string>> {
  const everyones = db.selectFrom('items').select('file_ids').where('file_ids', 'is not', null);
  const lists = await (ownerId ? everyones.where('owner_id', '=', ownerId) : everyones).execute();
  return new Set(lists.flatMap(({ file_ids }) => parseIds(file_ids)));
}
