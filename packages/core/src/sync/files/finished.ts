import type { Clock, Stop } from '../../model';
import { sql, type Store } from '../../store';
import type { Job } from './plan-file';

const GATHERING_MS = 100;

/**
 * Records finished transfers, those of one moment in one commit. One that goes unrecorded is planned
 * again, and found to be done.
 */
export class FinishedJobs {
  private jobs: Job[] = [];
  private stopWaiting: Stop | undefined;

  constructor(
    private readonly store: Store,
    private readonly clock: Clock,
  ) {}

  add(job: Job): void {
    this.jobs.push(job);
    // If this fails, the same jobs are still there for the next call, whose caller hears of it.
    this.stopWaiting ??= this.clock.after(
      GATHERING_MS,
      () => void this.record().catch(this.store.log.failed('recording downloads')),
    );
  }

  async record(): Promise<void> {
    this.stopWaiting?.();
    this.stopWaiting = undefined;
    const jobs = [...this.jobs];
    if (jobs.length === 0) return;
    await this.store.write(async (tx) => {
      await tx.runBulk(
        jobs.map(({ row, direction, form, owner }) => [
          row.file.id,
          direction === 'down' ? null : owner ? 'borrowed' : form,
        ]),
        (values) => sql`
          UPDATE files SET on_server = iif(column2 IS NULL OR column2 = 'borrowed' AND on_server IN ('plain', 'sealed'), on_server, column2),
            is_local = is_local OR column2 IS NULL
          FROM (VALUES ${values}) WHERE id = column1`,
      );
      tx.announce('files');
    });
    const recorded = new Set(jobs);
    this.jobs = this.jobs.filter((job) => !recorded.has(job));
  }
}
