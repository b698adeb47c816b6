import { insertAll } from '../database/insert-all';
import type { Db } from '../database/schema';

/** Remembers that these accounts, links or shares have ended, so that nothing brings one back. */
export function recordRevoked(tx: Db, ids: string[]): Promise<void> {
  return insertAll(
    tx,
    'revocations',
    ids.map((id) => ({ id })),
  );
}

export async function findRevoked(db: Db, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const rows = await db.selectFrom('revocations').select('id').where('id', 'in', ids).execute();
  return rows.map(({ id }) => id);
}
