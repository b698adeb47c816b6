import sql from 'sql-template-tag';
import type { Queries } from './sql';

/** One JSON value that is kept on this device and never synced. */
export class DeviceValue<Value> {
  constructor(private readonly key: string) {}

  async get(db: Queries): Promise<Value | null> {
    const [json] = await db.column<string>(sql`SELECT value FROM device WHERE key = ${this.key}`);
    return json === undefined ? null : (JSON.parse(json) as Value | null);
  }

  set(db: Queries, value: Value | null): Promise<void> {
    return db.run(sql`REPLACE INTO device VALUES (${this.key}, ${JSON.stringify(value)})`);
  }
}
