import { openDatabase } from '@shn/cli/platform';
import type { SqlValue } from '@shn/core';
import { join } from 'node:path';
import { pathOf } from './documents';
import { phone } from './phone';

/** The module passes text as C strings, which end at the first NUL. */
const asBound = (value: SqlValue) =>
  typeof value === 'string' ? value.replace(/\0[^]*/, '') : value;

/** Node's module makes its rows outside Jest's sandbox, from another `Array` and `Object`. */
const asOwn = (rows: unknown[]) => Array.from(rows, (row) => ({ ...(row as object) }));

/** Real SQLite behind Expo's method names. */
export function openDatabaseAsync(
  name: string,
  _options: object,
  folderUri?: string,
): Promise<object> {
  const database = openDatabase(join(folderUri ? pathOf(folderUri) : phone.folder, name));
  return Promise.resolve({
    getAllAsync: (sql: string, params: SqlValue[]) =>
      database.query(sql, params.map(asBound)).then(asOwn),
    execAsync: (script: string) => database.exec(script),
    closeAsync: () => database.close(),
  });
}
