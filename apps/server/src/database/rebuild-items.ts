// SQLite zeroes the pages that it frees, but in those that it keeps it leaves stray copies of rows
// that it has moved. VACUUM is rid of them, and stops the server while it runs. Here the items move
// to a new table a moment's work at a time, so that every page of the old one is freed.
import { sql, type RawBuilder } from 'kysely';
import type { Db } from './schema';
import { inSlices, transact } from './transaction';

/** Exists during a rebuild, and after one that was cut short. */
export const SPARE_TABLE = 'spare_items';

const ROWS_AT_ONCE = 32;

const spare = sql.table(SPARE_TABLE);
const addRow = sql`REPLACE INTO ${spare} SELECT * FROM items WHERE rowid = new.rowid;`;
const removeRow = sql`DELETE FROM ${spare} WHERE owner_id = old.owner_id AND id = old.id;`;
/** Triggers that carry over what is written meanwhile. They end with the process. */
const MIRRORS = Object.entries({
  insert: addRow,
  update: sql`${removeRow} ${addRow}`,
  delete: removeRow,
}).map(([event, body]) => ({ name: sql.id(`mirror_${event}`), event: sql.raw(event), body }));

/** For SQLite. Only one may run at a time. */
export async function rebuildItems(db: Db): Promise<void> {
  await dropSpare(db);
  const version = await valueOf(db, sql`PRAGMA data_version`);
  try {
    await createSpare(db);
    await fillSpare(db);
    await transact(db, async (tx) => {
      if ((await valueOf(tx, sql`PRAGMA data_version`)) !== version) {
        throw new Error('Another process wrote to the database while it was being rebuilt');
      }
      await dropMirrors(tx);
      await tx.schema.alterTable('items').renameTo('swapping').execute();
      await tx.schema.alterTable(SPARE_TABLE).renameTo('items').execute();
      await tx.schema.alterTable('swapping').renameTo(SPARE_TABLE).execute();
    });
  } finally {
    await dropMirrors(db);
    await dropSpare(db);
  }
}

async function createSpare(db: Db): Promise<void> {
  const definition = await valueOf(db, sql`SELECT sql FROM sqlite_schema WHERE name = 'items'`);
  await sql.raw(String(definition).replace('items', SPARE_TABLE)).execute(db);
  for (const { name, event, body } of MIRRORS) {
    await sql`CREATE TEMP TRIGGER ${name} AFTER ${event} ON items BEGIN ${body} END`.execute(db);
  }
}

function fillSpare(db: Db): Promise<void> {
  let last: unknown = 0;
  return inSlices(db, async (tx) => {
    const next = sql`FROM items WHERE rowid > ${last} ORDER BY rowid LIMIT ${ROWS_AT_ONCE}`;
    await sql`INSERT OR IGNORE INTO ${spare} SELECT * ${next}`.execute(tx);
    last = await valueOf(tx, sql`SELECT max(id) FROM (SELECT rowid AS id ${next})`);
    return last !== null;
  });
}

async function dropMirrors(db: Db): Promise<void> {
  for (const { name } of MIRRORS) await sql`DROP TRIGGER IF EXISTS ${name}`.execute(db);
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
