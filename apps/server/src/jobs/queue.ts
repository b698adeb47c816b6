import type { JobStatus } from '@shn/protocol';
import { randomUUID } from 'node:crypto';
import type { Context } from '../context/context';
import { describeSafely } from '../context/log';
import type { Db, Tables } from '../database/schema';

export const DAY_MS = 86_400_000;
export const JOBS_TOPIC = 'jobs';

/** A job whose worker has been silent for this long is taken to have died with it. */
const LEASE_MS = 60_000;
const FIRST_RETRY_MS = 30_000;
const MAX_ATTEMPTS = 6;
const FAILURES_SHOWN = 5;

/** Must be safe to repeat: a replica can die between doing the work and recording it. */
export type JobHandler = (context: Context, payload: unknown) => Promise<void>;

export interface NewJob {
  kind: string;
  /** A job with the id of one that the queue has, or lately had, is dropped. */
  id?: string;
  runAt?: Date;
  payload?: unknown;
}

type Job = Tables['jobs'];

export async function enqueue({ db, bus, now }: Context, job: NewJob): Promise<void> {
  const { kind, id = randomUUID(), runAt = now(), payload = null } = job;
  const times = { run_at: runAt.toISOString(), ended_at: null };
  await db
    .insertInto('jobs')
    .ignore()
    .values({ id, kind, payload: JSON.stringify(payload), state: 'waiting', attempts: 0, ...times })
    .execute();
  if (runAt <= now()) bus.publish(JOBS_TOPIC, kind);
}

/** Does nothing if the same job is yet to start. */
export async function enqueueOnce(
  context: Context,
  { kind, payload = null }: Pick<NewJob, 'kind' | 'payload'>,
): Promise<void> {
  const planned = await context.db
    .selectFrom('jobs')
    .select('id')
    .where((is) => is.and({ kind, payload: JSON.stringify(payload), attempts: 0 }))
    .executeTakeFirst();
  if (!planned) await enqueue(context, { kind, payload });
}

/** Cancels the jobs whose ids start with `prefix`, but for those that are due or have been tried. */
export async function cancelJobs(db: Db, prefix: string, now: Date): Promise<void> {
  const untried = db.deleteFrom('jobs').where('id', 'like', `${prefix}%`).where('attempts', '=', 0);
  await untried.where('run_at', '>', now.toISOString()).execute();
}

/** Frees the job's id, so that it can run again. */
export async function forgetIfDone(db: Db, id: string): Promise<void> {
  await db.deleteFrom('jobs').where('id', '=', id).where('state', '=', 'done').execute();
}

export async function forgetEndedJobs(db: Db, before: Date): Promise<void> {
  const ended = db.deleteFrom('jobs').where('state', 'in', ['done', 'failed']);
  await ended.where('ended_at', '<', before.toISOString()).execute();
}

/** Whether any replica is at work on a job of one of these kinds. */
export async function isAnyRunning({ db, now }: Context, kinds: string[]): Promise<boolean> {
  const running = db
    .selectFrom('jobs')
    .select('id')
    .where('kind', 'in', kinds)
    .where('state', '=', 'running')
    .where('run_at', '>', now().toISOString());
  return (await running.executeTakeFirst()) !== undefined;
}

/** Runs the job of this kind that has waited longest. False if none is due. */
export async function runNext(
  context: Context,
  kind: string,
  handler: JobHandler,
): Promise<boolean> {
  const { db, now, log } = context;
  const after = (milliseconds: number) => new Date(now().getTime() + milliseconds).toISOString();
  const job = await db
    .selectFrom('jobs')
    .selectAll()
    .where('kind', '=', kind)
    .where('state', 'in', ['waiting', 'running'])
    .where('run_at', '<=', after(0))
    .orderBy('run_at')
    .limit(1)
    .executeTakeFirst();
  if (!job) return false;

  // The count of attempts is the claim: of two replicas that raise it, only one finds it unchanged.
  const attempts = job.attempts + 1;
  const update = (expected: number, change: Partial<Job>) =>
    db.updateTable('jobs').set(change).where('id', '=', job.id).where('attempts', '=', expected);
  const claim = await update(job.attempts, { state: 'running', attempts, run_at: after(LEASE_MS) })
    .where('state', '=', job.state)
    .where('run_at', '=', job.run_at)
    .executeTakeFirst();
  if (!claim.numUpdatedRows) return true;

  const renewal = setInterval(() => {
    update(attempts, { run_at: after(LEASE_MS) })
      .where('state', '=', 'running')
      .execute()
      .catch((err: unknown) => log.warn({ err, kind }, 'A job could not renew its lease'));
  }, LEASE_MS / 4);
  let outcome: Partial<Job> = { state: 'done', error: null };
  try {
    if (attempts > MAX_ATTEMPTS) throw new Error('The server stopped during the last attempt');
    await handler(context, JSON.parse(job.payload));
    log.info({ kind }, 'Job done');
  } catch (err) {
    log.error({ err, kind, attempts }, 'Job failed');
    outcome = {
      state: attempts < MAX_ATTEMPTS ? 'waiting' : 'failed',
      run_at: after(FIRST_RETRY_MS * 3 ** (attempts - 1)),
      error: describeSafely(err),
    };
  }
  clearInterval(renewal);
  await update(attempts, { ...outcome, ended_at: after(0) }).execute();
  return true;
}

/** The jobs whose last attempt failed. */
const failing = (db: Db) => db.selectFrom('jobs').where('error', 'is not', null);

export async function hasFailed(db: Db, id: string): Promise<boolean> {
  return !!(await failing(db).select('id').where('id', '=', id).executeTakeFirst());
}

export async function countFailingJobs(db: Db): Promise<number> {
  return (await failing(db).select(db.fn.countAll<number>().as('n')).executeTakeFirstOrThrow()).n;
}

export async function readJobStatus({ db }: Context): Promise<JobStatus[]> {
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
    const failed = await failing(db)
      .select(['ended_at', 'error', 'attempts', 'state'])
      .where('kind', '=', kind)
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
