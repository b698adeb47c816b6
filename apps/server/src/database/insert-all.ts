import type { Insertable } from 'kysely';
import type { Db, Tables } from './schema';
import { untyped, type Row } from './tables';

const ROWS_AT_ONCE = 200;

/** Inserts any number of small rows, but for those whose key is taken. */
export async function insertAll<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_AT_ONCE) {
    const batch = rows.slice(start, start + ROWS_AT_ONCE) as Row[];
    await untyped(db).insertInto<string>(table).ignore().values(batch).execute();
  }
}
