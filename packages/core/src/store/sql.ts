import sql, { bulk, join, raw, Sql } from 'sql-template-tag';
import type { Database, SqlValue } from '../model';

export { join, raw, sql };
export type { Sql } from 'sql-template-tag';

/** SQLite's limit on the parameters of one statement. */
const MAX_PARAMETERS = 32_766;

/**
 * A set is a subquery with a column `id`, for `IN` or `FROM`. Modules export named sets, such as
 * `PENDING_ITEMS`, so that others need not know their tables. This one is a single parameter.
 */
export function setOf(values: readonly (string | number)[]): Sql {
  return sql`(SELECT value AS id FROM json_each(${JSON.stringify(values)}))`;
}

export function anyOf(...sets: Sql[]): Sql {
  return join(sets, ' UNION ALL SELECT id FROM ', '(SELECT id FROM ', ')');
}

/** The part of `set` that is in none of the others. */
export function except(set: Sql, ...others: Sql[]): Sql {
  const conditions = others.map((other) => sql`id NOT IN ${other}`);
  return sql`(SELECT id FROM ${set} WHERE ${join(conditions, ' AND ')})`;
}

/** The part of `set` that is in `other` too. The smaller one goes first. */
export function among(set: Sql, other: Sql): Sql {
  return sql`(SELECT id FROM ${set} WHERE +id IN ${other})`;
}

/** Runs statements. On a phone each one crosses to native code, so write per batch, not per row. */
export class Queries {
  constructor(private readonly database: Database) {}

  async all<Row>(statement: Sql): Promise<Row[]> {
    return (await this.database.query(statement.sql, statement.values as SqlValue[])) as Row[];
  }

  async first<Row>(statement: Sql): Promise<Row | undefined> {
    return (await this.all<Row>(statement))[0];
  }

  /** The first column of each row. */
  async column<Value>(statement: Sql): Promise<Value[]> {
    const rows = await this.all<Record<string, Value>>(statement);
    return rows.map((row) => Object.values(row)[0] as Value);
  }

  async count(statement: Sql): Promise<number> {
    return (await this.column<number>(statement))[0] ?? 0;
  }

  ids(set: Sql): Promise<string[]> {
    return this.column(sql`SELECT id FROM ${set}`);
  }

  size(set: Sql): Promise<number> {
    return this.count(sql`SELECT count(*) FROM ${set}`);
  }

  /** Whether a set holds an id. */
  async has(set: Sql, id: string): Promise<boolean> {
    return !!(await this.count(sql`SELECT ${id} IN ${set}`));
  }

  async run(statement: Sql): Promise<void> {
    await this.all(statement);
  }

  /** Runs `statement` over `rows` as a VALUES list, in as few calls as SQLite allows. */
  async runBulk(rows: SqlValue[][], statement: (values: Sql) => Sql): Promise<void> {
    const rowsPerCall = Math.floor(MAX_PARAMETERS / (rows[0]?.length ?? 1)) - 10;
    for (let start = 0; start < rows.length; start += rowsPerCall) {
      await this.run(statement(bulk(rows.slice(start, start + rowsPerCall))));
    }
  }
}
