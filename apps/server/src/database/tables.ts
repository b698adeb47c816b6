import type { Kysely } from 'kysely';
import { SPARE_TABLE } from './rebuild-table';
import type { Db } from './schema';

export type Row = Record<string, unknown>;
export type AnyTables = Record<string, Row>;

/** For work on every table alike, so that a new one cannot be forgotten. */
export function untyped(db: Db): Kysely<AnyTables> {
  return db as unknown as Kysely<AnyTables>;
}

/** The columns of each table, but for those that hold no data of their own. */
export async function listTables(db: Db): Promise<Map<string, string[]>> {
  const tables = (await db.introspection.getTables()).filter(({ name }) => name !== SPARE_TABLE);
  return new Map(tables.map(({ name, columns }) => [name, columns.map((column) => column.name)]));
}

/** Deletes an account's rows from all of `tables`: those that name it as their user or owner. */
export async function deleteRowsOf(
  tx: Db,
  tables: Map<string, string[]>,
  userId: string,
): Promise<void> {
  for (const [table, columns] of tables) {
    for (const column of columns.filter((name) => name === 'user_id' || name === 'owner_id'))
      await untyped(tx).deleteFrom(table).where(column, '=', userId).execute();
  }
}
