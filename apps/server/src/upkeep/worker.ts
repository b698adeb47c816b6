import { DAILY_JOBS, type DailyJob, type JobKind } from '@shn/protocol';
import { backUpNightly } from '../backups/nightly';
import { scrubBackups } from '../backups/scrub';
import type { Context } from '../context/context';
import { scrubDatabase } from '../database/scrub';
import { thinHistories } from '../history/thin';
import {
  DAY_MS,
  enqueue,
  forgetEndedJobs,
  isAnyRunning,
  JOBS_TOPIC,
  runNext,
  type JobHandler,
} from '../jobs/queue';
import { renderPage } from '../public/render-page';
import { renderPdf } from '../public/render-pdf';
import { pruneRenditions } from '../public/renditions';
import { sendPush } from '../push/send';
import { purgeFiles } from './purge-files';
import { purgeTrash } from './purge-trash';

const HANDLERS: Record<JobKind, JobHandler> = {
  'purge-trash': async (context) => {
    await purgeTrash(context);
    await thinHistories(context);
  },
  'purge-files': purgeFiles,
  backup: backUpNightly,
  'scrub-backups': scrubBackups,
  // Deleting rows leaves stray copies of some in the database's pages.
  'scrub-database': ({ db, sweeping }) => sweeping.runExclusive(() => scrubDatabase(db)),
  push: sendPush,
  'render-page': renderPage,
  'render-pdf': renderPdf,
};

/** Each of these would pull files or a table from under another, so they take turns, among replicas too. */
const IN_TURN: JobKind[] = ['purge-files', 'scrub-backups', 'backup', 'scrub-database'];
const SIDE_BY_SIDE = (Object.keys(HANDLERS) as JobKind[]).filter((kind) => !IN_TURN.includes(kind));

const POLL_MS = 5000;
const KEEP_ENDED_MS = 14 * DAY_MS;

/** Runs due jobs. Every replica has one. A long backup delays no reminder and no page. */
export class Worker {
  #running = new Map<string, Promise<void>>();
  #plannedNight = '';
  #stopListening?: () => void;
  #isStopped = false;

  constructor(private readonly context: Context) {}

  start(): void {
    const wake = () => void this.runDue();
    const timer = setInterval(wake, POLL_MS);
    const unsubscribe = this.context.bus.subscribe(JOBS_TOPIC, wake);
    this.#stopListening = () => {
      clearInterval(timer);
      unsubscribe();
    };
    wake();
  }

  /** Resolves when the jobs under way have ended. */
  async stop(): Promise<void> {
    this.#isStopped = true;
    this.#stopListening?.();
    await Promise.all(this.#running.values());
  }

  async runDue(): Promise<void> {
    await Promise.all([
      this.#alone('planning', () => this.#planNight()),
      this.#alone('pruning', () => pruneRenditions(this.context)),
      this.#alone('in turn', async () => {
        for (const kind of IN_TURN) await this.#runAll(kind);
      }),
      ...SIDE_BY_SIDE.map((kind) => this.#alone(kind, () => this.#runAll(kind))),
    ]);
  }

  async #runAll(kind: JobKind): Promise<void> {
    while (!this.#isStopped) {
      if (IN_TURN.includes(kind) && (await isAnyRunning(this.context, IN_TURN))) return;
      if (!(await runNext(this.context, kind, HANDLERS[kind]))) return;
    }
  }

  #alone(name: string, work: () => Promise<void>): Promise<void> {
    const run =
      this.#running.get(name) ??
      work()
        .catch((err: unknown) => this.context.log.error({ err }, 'The job queue cannot be reached'))
        .finally(() => this.#running.delete(name));
    this.#running.set(name, run);
    return run;
  }

  /** The jobs wait in the database, so a server that is off at night runs them when it starts. */
  async #planNight(): Promise<void> {
    const { db, now, config } = this.context;
    const runAt = now();
    const time = runAt.getTime();
    if (runAt.setUTCHours(config.SHN_NIGHTLY_HOUR, 0, 0, 0) <= time) {
      runAt.setUTCDate(runAt.getUTCDate() + 1);
    }
    const night = runAt.toISOString().slice(0, 10);
    if (night === this.#plannedNight) return;

    for (const kind of dailyJobsOf(this.context)) {
      await enqueue(this.context, { kind, id: `${kind}:${night}`, runAt });
    }
    await forgetEndedJobs(db, new Date(time - KEEP_ENDED_MS));
    this.#plannedNight = night;
  }
}

export function dailyJobsOf({ config }: Context): DailyJob[] {
  return DAILY_JOBS.filter((kind) => kind !== 'backup' || config.SHN_BACKUP_KEEP > 0);
}
