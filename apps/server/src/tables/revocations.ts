import { sql } from 'kysely';
import { insertAll } from '../database/insert-all';
import type { Db } from '../database/schema';

/** Remembers that these accounts, links or shares have ended, so that nothing brings one back. */
export function recordRevoked(tx: Db, ids: string[]): Promise<void> {
  const rows = ids.map((id) => ({ id }));
  return insertAll(tx, 'revocations', rows);
}

export async function findRevoked(db: Db, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const rows = await db.selectFrom('revocations').select('id').where('id', 'in', ids).execute();
  return rows.map(({ id }) => id);
}

export async function listRevoked(db: Db): Promise<string[]> {
  return (await db.selectFrom('revocations').select('id').execute()).map(({ id }) => id);
}

/** For a query of another table to select from. */
export const REVOKED_IDS = sql<string>`(SELECT id FROM revocations)`;
