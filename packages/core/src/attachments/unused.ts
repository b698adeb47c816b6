import { LIMITS } from '@shn/protocol';
import sql from 'sql-template-tag';
import { DAY_MS } from '../model/dates';
import type { Files } from '../ports';
import type { Store } from '../store/store';
import { IS_LISTED } from './file-rows';

/** Removes files that no note, in Trash or not, has listed for 30 days. Until then undo finds them. */
export function removeUnusedFiles(store: Store, files: Files): Promise<void> {
  return store.write(async (tx) => {
    await tx.run(sql`
      UPDATE files SET unused_since = ${tx.now} WHERE unused_since IS NULL AND NOT ${IS_LISTED}`);
    const cutoff = new Date(tx.time.getTime() - LIMITS.trashDays * DAY_MS).toISOString();
    const names = await tx.column<string>(sql`
      DELETE FROM files WHERE unused_since < ${cutoff} AND NOT ${IS_LISTED} RETURNING name`);
    for (const name of names) await files.remove(name);
  });
}
