import type { Database } from '@shn/core';
import { openDatabaseAsync } from 'expo-sqlite';

export async function openDatabase(name = 'notes.sqlite'): Promise<Database> {
  // FTS5 finalises its own statements on close; Expo doing so as well would free them twice.
  const db = await openDatabaseAsync(name, {
    finalizeUnusedStatementsBeforeClosing: false,
  });
  return {
    query: (sql, params) => db.getAllAsync(sql, params),
    exec: (script) => db.execAsync(script),
    close: () => db.closeAsync(),
  };
}
