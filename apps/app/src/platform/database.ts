import type { Database, SqlValue } from '@shn/core';
import { openDatabaseAsync } from 'expo-sqlite';

/** expo-sqlite cuts text off at a NUL. Markdown shows one as U+FFFD, so that is what is stored. */
const withoutNul = (value: SqlValue) =>
  typeof value === 'string' ? value.replaceAll('\0', '\uFFFD') : value;

export async function openDatabase(name = 'notes.sqlite', folderUri?: string): Promise<Database> {
  // FTS5 finalises its own statements on close; Expo doing so as well would free them twice.
  const db = await openDatabaseAsync(
    name,
    {
      finalizeUnusedStatementsBeforeClosing: false,
    },
    folderUri,
  );
  return {
    query: (sql, params) => db.getAllAsync(sql, params.map(withoutNul)),
    exec: (script) => db.execAsync(script),
    close: () => db.closeAsync(),
  };
}
