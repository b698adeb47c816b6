import type { JobStatus, Upkeep } from '@shn/protocol';
import { backupFolderOf, listBackups } from '../backups/nightly';
import type { Context } from '../context';

const FAILURES_SHOWN = 5;

export async function readUpkeep(context: Context): Promise<Upkeep> {
  const [folder, keep] = [backupFolderOf(context), context.config.SHN_BACKUP_KEEP];
  return {
    jobs: await readJobStatus(context),
    backups: keep > 0 ? { folder, keep, files: await listBackups(folder) } : null,
  };
}

async function readJobStatus({ db }: Context): Promise<JobStatus[]> {
  const groups = await db
    .selectFrom('jobs')
    .select(({ fn }) => [
      'kind',
      'state',
      fn.min('run_at').as('first'),
      fn.max('ended_at').as('last'),
    ])
    .groupBy(['kind', 'state'])
    .orderBy('kind')
    .execute();

  const sumUp = async (kind: string): Promise<JobStatus> => {
    const inState = (state: string) =>
      groups.find((group) => group.kind === kind && group.state === state);
    const failed = await db
      .selectFrom('jobs')
      .select(['ended_at', 'error', 'attempts', 'state'])
      .where('kind', '=', kind)
      .where('error', 'is not', null)
      .orderBy('ended_at', 'desc')
      .limit(FAILURES_SHOWN)
      .$narrowType<{ ended_at: string; error: string }>()
      .execute();
    return {
      kind,
      isRunning: inState('running') !== undefined,
      nextRunAt: inState('waiting')?.first ?? null,
      lastDoneAt: inState('done')?.last ?? null,
      failures: failed.map(({ ended_at: at, error, attempts, state }) => {
        return { at, error, attempts, willRetry: state !== 'failed' };
      }),
    };
  };
  return Promise.all([...new Set(groups.map(({ kind }) => kind))].map(sumUp));
}
