import { sql, type Kysely } from 'kysely';
import { setImmediate } from 'node:timers/promises';
import { openDatabase } from './open';
import type { Db } from './schema';
import { listTables, untyped, type AnyTables, type Row } from './tables';
import { isMariaDb } from './transaction';

const BATCH = { rows: 500, characters: 2 ** 20 };

/** Makes `target` hold what the database at `source` held at one moment, or changes nothing. */
export function copyDatabase(source: string, target: Db): Promise<void> {
  return target.transaction().execute((tx) => copyTables(source, tx));
}

/** The same, inside a transaction of the caller's. */
export async function copyTables(source: string, tx: Db): Promise<void> {
  const tables = await listTables(tx);
  // A connection of its own, so that a server which is being copied goes on writing.
  const db = await openDatabase(source);
  try {
    await db.connection().execute(async (snapshot) => {
      if (isMariaDb(db))
        await sql`SET TRANSACTION ISOLATION LEVEL REPEATABLE READ`.execute(snapshot);
      await sql`BEGIN`.execute(snapshot);
      for (const table of tables.keys()) await copyTable(untyped(snapshot), untyped(tx), table);
      await sql`ROLLBACK`.execute(snapshot);
    });
  } finally {
    await db.destroy();
  }
}

async function copyTable(from: Kysely<AnyTables>, to: Kysely<AnyTables>, table: string) {
  await to.deleteFrom(table).execute();
  let [rows, characters] = [[] as Row[], 0];
  const flush = async () => {
    if (rows.length > 0) await to.insertInto(table).values(rows).execute();
    [rows, characters] = [[], 0];
    // SQLite never waits, so requests would get no turn.
    await setImmediate();
  };
  for await (const row of from.selectFrom(table).selectAll().stream(1)) {
    const size = Object.values(row).reduce<number>((sum, value) => sum + String(value).length, 0);
    if (rows.length === BATCH.rows || characters + size > BATCH.characters) await flush();
    rows.push(row);
    characters += size;
  }
  await flush();
}
