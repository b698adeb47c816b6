import { setOf, sql, type Queries, type Sql } from './sql';

/** One JSON value that is kept on this device and never synced. */
export class DeviceValue<Value> {
  constructor(readonly key: string) {}

  /** For use in a query: its JSON, or null if it is not set. */
  get json(): Sql {
    return sql`(SELECT value FROM device WHERE key = ${this.key})`;
  }

  async get(db: Queries): Promise<Value | null> {
    const [json] = await db.column<string | null>(sql`SELECT ${this.json} AS value`);
    return json ? (JSON.parse(json) as Value) : null;
  }

  set(db: Queries, value: Value | null): Promise<void> {
    if (value === null) return DeviceValue.clear(db, [this]);
    return db.run(sql`REPLACE INTO device VALUES (${this.key}, ${JSON.stringify(value)})`);
  }

  static async clear(db: Queries, values: { key: string }[]): Promise<void> {
    if (values.length === 0) return;
    await db.run(sql`DELETE FROM device WHERE key IN ${setOf(values.map(({ key }) => key))}`);
  }
}
