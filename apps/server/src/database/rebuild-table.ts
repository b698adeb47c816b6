// SQLite zeroes the pages that it frees, but in those that it keeps it leaves stray copies of rows
// that it has moved. VACUUM is rid of them, and stops the server while it runs. Here a table's rows move
// to a new table a moment's work at a time, so that every page of the old one is freed.
import { sql, type RawBuilder } from 'kysely';
import type { Db } from './schema';
import { inSlices, transact } from './transaction';

/** Exists during a rebuild, and after one that was cut short. */
export const SPARE_TABLE = 'spare_items';

const ROWS_AT_ONCE = 32;

const spare = sql.table(SPARE_TABLE);
const EVENTS = ['insert', 'update', 'delete'] as const;
const mirrorOf = (event: string) => sql.id(`mirror_${event}`);

/** The tables that hold users' text, with their keys. A rebuild keeps no other index. */
const KEYS = { items: ['owner_id', 'id'], versions: ['owner_id', 'item_id', 'id'] };
export type TextTable = keyof typeof KEYS;
export const TEXT_TABLES = Object.keys(KEYS) as TextTable[];

/** For SQLite. Only one may run at a time. */
export async function rebuildTable(db: Db, table: TextTable): Promise<void> {
  await dropSpare(db);
  const version = await valueOf(db, sql`PRAGMA data_version`);
  try {
    await createSpare(db, table);
    await fillSpare(db, table);
    await transact(db, async (tx) => {
      if ((await valueOf(tx, sql`PRAGMA data_version`)) !== version) {
        throw new Error('Another process wrote to the database while it was being rebuilt');
      }
      await dropMirrors(tx);
      await tx.schema.alterTable(table).renameTo('swapping').execute();
      await tx.schema.alterTable(SPARE_TABLE).renameTo(table).execute();
      await tx.schema.alterTable('swapping').renameTo(SPARE_TABLE).execute();
    });
  } finally {
    await dropMirrors(db);
    await dropSpare(db);
  }
}

/** With triggers that carry over what is written meanwhile. They end with the process. */
async function createSpare(db: Db, table: TextTable): Promise<void> {
  const definition = await valueOf(db, sql`SELECT sql FROM sqlite_schema WHERE name = ${table}`);
  await sql.raw(String(definition).replace(table, SPARE_TABLE)).execute(db);
  const source = sql.table(table);
  const isOldRow = sql.raw(KEYS[table].map((key) => `${key} = old.${key}`).join(' AND '));
  const insert = sql`REPLACE INTO ${spare} SELECT * FROM ${source} WHERE rowid = new.rowid;`;
  const remove = sql`DELETE FROM ${spare} WHERE ${isOldRow};`;
  const bodies = { insert, update: sql`${remove} ${insert}`, delete: remove };
  for (const event of EVENTS) {
    await sql`CREATE TEMP TRIGGER ${mirrorOf(event)} AFTER ${sql.raw(event)} ON ${source}
      BEGIN ${bodies[event]} END`.execute(db);
  }
}

function fillSpare(db: Db, table: TextTable): Promise<void> {
  let last: unknown = 0;
  return inSlices(db, async (tx) => {
    const next = sql`FROM ${sql.table(table)} WHERE rowid > ${last} ORDER BY rowid LIMIT ${ROWS_AT_ONCE}`;
    await sql`INSERT OR IGNORE INTO ${spare} SELECT * ${next}`.execute(tx);
    last = await valueOf(tx, sql`SELECT max(id) FROM (SELECT rowid AS id ${next})`);
    return last !== null;
  });
}

async function dropMirrors(db: Db): Promise<void> {
  for (const event of EVENTS) await sql`DROP TRIGGER IF EXISTS ${mirrorOf(event)}`.execute(db);
}

export async function dropSpare(db: Db): Promise<void> {
  if (!(await valueOf(db, sql`SELECT 1 FROM sqlite_schema WHERE name = ${SPARE_TABLE}`))) return;
  await inSlices(db, async (tx) => {
    const some = sql`SELECT rowid FROM ${spare} ORDER BY rowid LIMIT ${ROWS_AT_ONCE}`;
    return !!(await sql`DELETE FROM ${spare} WHERE rowid IN (${some})`.execute(tx)).numAffectedRows;
  });
  await db.schema.dropTable(SPARE_TABLE).execute();
  let freePages = Number(await valueOf(db, sql`PRAGMA freelist_count`));
  await inSlices(db, async (tx) => {
    await sql`PRAGMA incremental_vacuum(1)`.execute(tx);
    return --freePages > 0;
  });
}

async function valueOf(db: Db, query: RawBuilder<unknown>): Promise<unknown> {
  return Object.values((await query.execute(db)).rows[0] ?? {})[0];
}
