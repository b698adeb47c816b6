import type { Upkeep } from '@shn/protocol';
import { backupFolderOf, listBackups } from '../backups/nightly';
import type { Context } from '../context/context';
import { readJobStatus } from '../jobs/queue';

export async function readUpkeep(context: Context): Promise<Upkeep> {
  const [folder, keep] = [backupFolderOf(context), context.config.SHN_BACKUP_KEEP];
  return {
    jobs: await readJobStatus(context),
    backups: keep > 0 ? { folder, keep, files: await listBackups(folder) } : null,
  };
}
