import { raw, sql, type Queries, type Sql } from './sql';
import { rebuildSearch } from './text-index';
import type { Transaction } from './transaction';

// A shelf is a copy of every table, kept out of use under names such as "shelf 2 items". It stays in
// the schema of the day that it was made, and goes through later migrations when it is taken down.

export interface Shelf<Label> {
  id: number;
  label: Label;
}

const LABEL = 'shelf';
const SCHEMA_VERSION = 'shelf schema';

/** The name of a shelf's copy of a table, for use in a statement. */
export const onShelf = (id: number, table: string): Sql => raw(`"shelf ${id} ${table}"`);

/** In the order of their making. The search index is not among them. */
export function listTablesInUse(db: Queries): Promise<string[]> {
  return db.column(sql`
    SELECT name FROM sqlite_schema
    WHERE name NOT LIKE 'sqlite%' AND name NOT LIKE 'shelf %'
      AND name IN (SELECT name FROM pragma_table_list WHERE schema = 'main' AND type = 'table')
    ORDER BY rowid`);
}

async function listShelfIds(db: Queries): Promise<number[]> {
  return db.column(sql`
    SELECT CAST(substr(name, length('shelf ')) AS INTEGER) FROM sqlite_schema
    WHERE name LIKE 'shelf % device' ORDER BY 1`);
}

async function readOnShelf<Value>(db: Queries, id: number, key: string): Promise<Value> {
  const [json] = await db.column<string>(
    sql`SELECT value FROM ${onShelf(id, 'device')} WHERE key = ${key}`,
  );
  return JSON.parse(json as string) as Value;
}

export async function listShelves<Label>(db: Queries): Promise<Shelf<Label>[]> {
  const shelves = [];
  for (const id of await listShelfIds(db))
    shelves.push({ id, label: await readOnShelf<Label>(db, id, LABEL) });
  return shelves;
}

/** Those of these files that no shelf needs. Files stay where they are while their rows are shelved. */
export async function withoutShelvedFiles(db: Queries, names: string[]): Promise<string[]> {
  if (names.length === 0) return names;
  const needed = new Set<string>();
  for (const id of await listShelfIds(db)) {
    const shelved = await db.column<string>(sql`SELECT name FROM ${onShelf(id, 'files')}`);
    for (const name of shelved) needed.add(name);
  }
  return names.filter((name) => !needed.has(name));
}

/** Leaves the tables in use as they are. */
export async function copyToShelf(tx: Transaction, label: unknown): Promise<void> {
  const id = Math.max(0, ...(await listShelfIds(tx))) + 1;
  for (const table of await listTablesInUse(tx))
    await tx.run(
      sql`CREATE TABLE ${onShelf(id, table)} AS SELECT * FROM ${raw(table)} NOT INDEXED`,
    );
  const version = await tx.count(sql`PRAGMA user_version`);
  await tx.run(sql`
    INSERT INTO ${onShelf(id, 'device')}
    VALUES (${LABEL}, ${JSON.stringify(label)}), (${SCHEMA_VERSION}, ${JSON.stringify(version)})`);
}

/** Replaces the tables in use with a shelf's, and removes the shelf. */
export async function takeFromShelf(
  tx: Transaction,
  id: number,
  migrateTo: (version?: number) => Promise<void>,
): Promise<void> {
  const version = await readOnShelf<number>(tx, id, SCHEMA_VERSION);
  for (const table of ['search', ...(await listTablesInUse(tx))])
    await tx.run(sql`DROP TABLE ${raw(table)}`);
  await tx.run(sql`PRAGMA user_version = 0`);
  await migrateTo(version);

  // Triggers count the rows as they come in, so the tallies are put right last.
  const tables = (await listTablesInUse(tx)).filter((table) => table !== 'tallies');
  for (const table of [...tables, 'tallies']) {
    await tx.run(sql`DELETE FROM ${raw(table)}`);
    await tx.run(sql`INSERT INTO ${raw(table)} SELECT * FROM ${onShelf(id, table)}`);
    await tx.run(sql`DROP TABLE ${onShelf(id, table)}`);
  }
  await tx.run(sql`DELETE FROM device WHERE key IN (${LABEL}, ${SCHEMA_VERSION})`);
  await migrateTo();
  await rebuildSearch(tx);
}
