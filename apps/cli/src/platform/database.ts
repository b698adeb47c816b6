/* eslint-disable @typescript-eslint/require-await -- `async` turns the driver's throws into rejections. */
import type { Database } from '@shn/core';
import Sqlite from 'better-sqlite3';

export function openDatabase(file: string): Database {
  // Another `shn` may be writing to the same profile: wait for it.
  const sqlite = new Sqlite(file, { timeout: 60_000 });
  return {
    async query(sql, params) {
      const statement = sqlite.prepare(sql);
      if (statement.reader) return statement.all(params);
      statement.run(params);
      return [];
    },
    exec: async (script) => void sqlite.exec(script),
    close: async () => void sqlite.close(),
  };
}
