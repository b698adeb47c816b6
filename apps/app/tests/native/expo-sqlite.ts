import { openDatabase } from '@shn/cli/platform';
import type { SqlValue } from '@shn/core';
import { join } from 'node:path';
import { phone } from './phone';

/** The module passes text as C strings, which end at the first NUL. */
const asBound = (value: SqlValue) =>
  typeof value === 'string' ? value.replace(/\0[^]*/, '') : value;

/** Real SQLite behind Expo's method names. */
export function openDatabaseAsync(name: string): Promise<object> {
  const database = openDatabase(join(phone.folder, name));
  return Promise.resolve({
    getAllAsync: (sql: string, params: SqlValue[]) => database.query(sql, params.map(asBound)),
    execAsync: (script: string) => database.exec(script),
    closeAsync: () => database.close(),
  });
}
