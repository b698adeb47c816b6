import { produce } from 'immer';
import { createNanoEvents } from 'nanoevents';
import { CoreError, hasCode, type Ports, type Stop } from '../model';
import type { Store } from '../store';
import { retryRefusedVersions } from '../store/history';
import { retryRefused } from '../store/outbox';
import { scrubDeletedText } from '../store/scrub';
import type { Keychain } from '../trust';
import type { Transfers } from './file-transfer/transfers';
import { lacksFilesOf } from './files/file-rows';
import { decideDeletions, forgetOldDeletions } from './pull/deletion-guard';
import { retryQuarantined } from './pull/retry';
import { inRounds, runSync } from './run';
import type { Http } from './server/http';
import type { Session } from './server/session';
import { lastSyncAt, readStanding, type SyncStanding } from './standing';
import { SharedRun } from './state/shared-run';
import type { Progress, SyncRun } from './state/sync-run';

export interface SyncActivity {
  isRunning: boolean;
  progress: Progress | null;
  /** Why the last run failed. */
  error: Error | null;
}

/** Runs one sync at a time and says how it is going. `startAutoSync` decides when. */
export class Sync {
  private activity: SyncActivity = { isRunning: false, progress: null, error: null };
  private readonly events = createNanoEvents<{ activity: () => void }>();
  private readonly runs = new SharedRun(
    () => this.run(),
    (work) => this.store.siblings.inTurn('syncing', work),
  );
  private hasRetriedProblems = false;

  constructor(
    private readonly store: Store,
    private readonly session: Session,
    private readonly keychain: Keychain,
    private readonly transfers: Transfers,
    private readonly ports: Ports,
    private readonly tidyUp: SyncRun['tidyUp'],
  ) {}

  readonly getActivity = (): SyncActivity => this.activity;
  readonly subscribe = (listener: () => void): Stop => this.events.on('activity', listener);

  standing(): Promise<SyncStanding> {
    return this.store.read(readStanding);
  }

  /** Syncs the notes, in a run that begins no earlier than this call. Files follow on their own. */
  now(): Promise<void> {
    return this.runs.request();
  }

  /** Syncs the notes, and then waits for their files too. */
  async withFiles(): Promise<void> {
    await this.now();
    await this.transfers.run();
  }

  /** The same, but a file that cannot move is a failure only if it is one of this note's. */
  async withFilesOf(noteId: string): Promise<void> {
    await this.now();
    await this.transfers.run().catch(async (error: unknown) => {
      const form = (await this.keychain.current()).outgoing?.fileForm;
      if (!form || (await this.store.read((db) => lacksFilesOf(db, noteId, form)))) throw error;
      this.store.log.failed('moving files')(error);
    });
  }

  /** Lets the held notes go, or has the next sync put them back on the server. */
  decideDeletions(choice: 'accept' | 'keep'): Promise<void> {
    return this.store.write((tx) => decideDeletions(tx, choice));
  }

  /** For changes of key, which talk to the server while no sync does. With no server, `run` is null. */
  between<Result>(work: (run: SyncRun | null) => Promise<Result>): Promise<Result> {
    return this.runs.between(async () => {
      if (!(await this.session.get())) return work(null);
      const run = await this.prepare(await this.session.authorised());
      return work({ ...run, report: () => undefined });
    });
  }

  /** Runs `work` while no sync does. */
  whileIdle(work: () => Promise<void>): Promise<void> {
    return this.runs.between(work);
  }

  /** For what counts only once the server has it. `work` is repeated while it finds itself behind. */
  online<Result>(work: (run: SyncRun) => Promise<Result | 'behind'>): Promise<Result> {
    return this.between(async (run) => {
      if (!run) throw new CoreError('not-connected');
      const result = await inRounds(run, () => work(run));
      if (result === 'behind') throw new CoreError('server-error', { detail: 'it kept changing' });
      return result;
    });
  }

  private async prepare(server: Http): Promise<SyncRun> {
    if (!(await this.ports.network.isOnline())) throw new CoreError('offline');
    return {
      store: this.store,
      server,
      account: `${server.url} ${(await this.session.get())?.email.toLowerCase()}`,
      keychain: this.keychain,
      report: (progress) => this.update({ progress }),
      tidyUp: this.tidyUp,
    };
  }

  private async run(): Promise<void> {
    let server: Http | undefined;
    try {
      server = await this.session.authorised();
      const run = await this.prepare(server);
      this.update({ isRunning: true });
      await this.retryProblemsOnce();
      await this.store.write(async (tx) =>
        forgetOldDeletions(tx, (await lastSyncAt.get(tx)) ?? ''),
      );
      await runSync(run);
      await this.store.write(async (tx) => {
        await lastSyncAt.set(tx, tx.now);
        tx.announce('sync');
      });
      this.update({ isRunning: false, progress: null, error: null });
      await scrubDeletedText(this.store);
    } catch (error) {
      const shown = hasCode(error, 'not-connected') ? null : (error as Error);
      this.update({ isRunning: false, progress: null, error: shown });
      if (hasCode(error, 'unauthorized')) await this.session.expire(server?.token);
      throw error;
    }
  }

  /** The app or the server may have been updated since an item was stepped over. */
  private async retryProblemsOnce(): Promise<void> {
    if (this.hasRetriedProblems) return;
    await this.store.write(async (tx) => {
      await retryRefused(tx);
      await retryRefusedVersions(tx);
    });
    const keys = await this.keychain.current();
    if (keys.outgoing) {
      // These were trusted when they came, whether or not encryption has been turned on since.
      await retryQuarantined(this.store, keys, ['newer-version', 'unreadable'], {
        trustsPlain: true,
      });
      await retryQuarantined(this.store, keys, ['locked']);
    }
    this.hasRetriedProblems = true;
  }

  private update(change: Partial<SyncActivity>): void {
    this.activity = produce(this.activity, (activity) => void Object.assign(activity, change));
    this.events.emit('activity');
  }
}
