import { LIMITS } from '@shn/protocol';
import type { Files } from '../../model';
import { sql, type Store } from '../../store';
import { withoutShelvedFiles } from '../../store/shelves';
import { readSteadyTime, surelyDaysBefore } from '../../store/steady-time';
import { IS_LISTED } from './file-rows';

/** Removes files that no note, in Trash or not, has listed for 30 days. Until then undo finds them. */
export function removeUnusedFiles(store: Store, files: Files): Promise<void> {
  return store.write(async (tx) => {
    const now = await readSteadyTime(tx);
    await tx.run(sql`
      UPDATE files SET unused_since = ${now} WHERE unused_since IS NULL AND NOT ${IS_LISTED}`);
    const cutoff = surelyDaysBefore(now, LIMITS.trashDays);
    const names = await tx.column<string>(sql`
      DELETE FROM files WHERE unused_since < ${cutoff} AND NOT ${IS_LISTED} RETURNING name`);
    for (const name of await withoutShelvedFiles(tx, names)) await files.remove(name);
  });
}
