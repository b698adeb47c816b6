import { LIMITS, parseResourceId } from '@shn/protocol';
import type { Context } from '../context/context';
import { DAY_MS } from '../jobs/queue';
import { FileStore } from '../resources/file-store';
import { recountFiles } from '../resources/quota';
import { listUsedFiles } from '../tables/items';
import { listUsers } from '../tables/users';

/** Removes each file, whole or not, that no note of its owner's has listed for 30 days. */
export async function purgeFiles(context: Context): Promise<void> {
  const { db, now, filesFolder } = context;
  const cutoff = new Date(now().getTime() - LIMITS.trashDays * DAY_MS).toISOString();

  for (const { id: user_id } of await listUsers(db)) {
    const [files, used] = [new FileStore(filesFolder, user_id), await listUsedFiles(db, user_id)];
    const rows = await db
      .selectFrom('unused_files')
      .selectAll()
      .where('user_id', '=', user_id)
      .execute();
    const unusedSince = new Map(rows.map(({ id, since }) => [id, since]));

    for (const id of new Set(await files.list())) {
      if (used.has(parseResourceId(id).fileId)) continue;
      const since = unusedSince.get(id);
      if (!since) {
        const row = { user_id, id, since: now().toISOString() };
        await db.insertInto('unused_files').ignore().values(row).execute();
      } else if (since < cutoff) await files.remove(id);
      else unusedSince.delete(id);
    }
    // Those left are gone, or in use again.
    for (const id of unusedSince.keys()) {
      await db
        .deleteFrom('unused_files')
        .where('user_id', '=', user_id)
        .where('id', '=', id)
        .execute();
    }
    await recountFiles(context, user_id);
  }
}
