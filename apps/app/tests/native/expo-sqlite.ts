import { openDatabase } from '@shn/cli/platform';
import type { SqlValue } from '@shn/core';
import { join } from 'node:path';
import { phone } from './phone';

/** Real SQLite behind Expo's method names. */
export function openDatabaseAsync(name: string): Promise<object> {
  const database = openDatabase(join(phone.folder, name));
  return Promise.resolve({
    getAllAsync: (sql: string, params: SqlValue[]) => database.query(sql, params),
    execAsync: (script: string) => database.exec(script),
    closeAsync: () => database.close(),
  });
}
