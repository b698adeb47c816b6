import { inWorkers } from '@shn/crypto';
import { createNanoEvents } from 'nanoevents';
import { CoreError, hasCode, HOUR_MS, type Ports, type Stop } from '../../model';
import { explainDiskFull, type Store } from '../../store';
import { readSettings } from '../../store/settings';
import { readKeyState, reportIncident, type Keychain } from '../../trust';
import { setFileProblem } from '../files/file-rows';
import { FinishedJobs } from '../files/finished';
import type { Job } from '../files/plan-file';
import { planTransfers, type Goal } from '../files/survey';
import type { Http } from '../server/http';
import type { Session } from '../server/session';
import { SharedRun } from '../state/shared-run';
import { finishConversion } from '../upkeep/conversion';
import { PartSize } from './part-size';
import { download, upload } from './transfer';

export interface TransferActivity {
  /** Files that are queued or moving. */
  remaining: number;
  /** For each file that is moving, by id, how many of its bytes have. */
  moved: Readonly<Record<string, number>>;
  /** Why transfers last stopped short. They resume after the next sync. */
  error: Error | null;
}

const nameOf = ({ direction, row, form, sharedIn }: Job) =>
  [direction, row.file.id, form, ...sharedIn].join();

/** Moves files to and from the server, beside the sync of notes and never in its way. */
export class Transfers {
  private activity: TransferActivity = { remaining: 0, moved: {}, error: null };
  private readonly events = createNanoEvents<{ activity: () => void }>();
  private readonly passes = new SharedRun(
    () => this.pass(),
    (work) => this.store.siblings.inTurn('moving files', work),
  );
  private readonly partSize: PartSize;
  private firstNoteId: string | null = null;
  private readonly askedFor = new Set<string>();
  /** Files that the server said it had, in this pass, and then had not. */
  private readonly vanished = new Set<string>();
  /** Files that the server has turned away in this pass. They hold up no other, and the next pass tries again. */
  private readonly refusals = new Map<string, CoreError>();
  /** By owner, the size of the smallest file that has found no room in this pass. Null is this account. */
  private readonly noRoomFor = new Map<string | null, number>();
  /** The uploads of this pass. A server that goes on lacking one is not sent it again and again. */
  private readonly uploaded = new Set<string>();
  /**
   * No cursor tells that a backup lacks a file, that the server has dropped one that seemed unused,
   * or that a missing one has come. So the device asks when it starts, and then every hour.
   */
  private checkedAt: number | null = null;
  /** Something may have become more urgent, so the queue is to be made afresh. */
  private isPlanStale = false;
  private isCancelled = false;

  constructor(
    private readonly store: Store,
    private readonly session: Session,
    private readonly keychain: Keychain,
    private readonly ports: Ports,
  ) {
    this.partSize = new PartSize(ports.clock);
    store.onChange(({ topics }) => {
      if (topics.has('account')) this.cancel();
      if (topics.has('encryption')) this.isPlanStale = true;
    });
  }

  readonly getActivity = (): TransferActivity => this.activity;
  readonly subscribe = (listener: () => void): Stop => this.events.on('activity', listener);

  /** Resolves once every file that can move has moved. Call it after a sync of the notes. */
  async run(): Promise<void> {
    this.isPlanStale = true;
    await this.passes.request();
  }

  putFirst(noteId: string): void {
    this.firstNoteId = noteId;
    this.isPlanStale = true;
  }

  /** Has the next run fetch this file, whatever the setting for downloads. */
  askFor(fileId: string): void {
    this.askedFor.add(fileId);
  }

  /** Stops after the parts that are under way. */
  cancel(): void {
    this.isCancelled = true;
  }

  /** Stops the files that are moving, and runs `work` before any moves again. */
  whileIdle(work: () => Promise<void>): Promise<void> {
    this.cancel();
    return this.passes.between(work);
  }

  private async pass(): Promise<void> {
    this.isCancelled = false;
    this.vanished.clear();
    this.refusals.clear();
    this.noRoomFor.clear();
    this.uploaded.clear();
    try {
      const server = await this.session.authorised();
      if (!(await this.ports.network.isOnline())) throw new CoreError('offline');
      while (await this.workThroughPlan(server));
      await finishConversion({ store: this.store, server, keychain: this.keychain });
      const [refusal] = this.refusals.values();
      if (refusal) throw refusal;
      this.update({ remaining: 0, error: null });
    } catch (error) {
      this.update({
        remaining: 0,
        error: hasCode(error, 'not-connected') ? null : (error as Error),
      });
      throw error;
    }
  }

  /** Resolves to whether there may be more to do. */
  private async workThroughPlan(server: Http): Promise<boolean> {
    this.isPlanStale = false;
    const now = this.ports.clock.now();
    const asksAbout = this.chooseQuestions(now);
    const planned = await planTransfers(this.store, server, {
      now: now.toISOString(),
      asksAbout,
      wanted: (await this.keychain.current()).outgoing?.fileForm ?? null,
      firstNoteId: this.firstNoteId,
      downloadsAll: await this.downloadsEverything(),
      askedFor: [...this.askedFor],
    });
    if (asksAbout !== 'unsettled') this.checkedAt = now.getTime();
    const jobs = planned.filter((job) => !this.isHopeless(job));
    this.update({ remaining: jobs.length });

    const failures: unknown[] = [];
    const goesOn = () => !this.isPlanStale && !this.isCancelled && failures.length === 0;
    const finished = new FinishedJobs(this.store, this.ports.clock);
    await inWorkers(jobs, async (job, index) => {
      // The first always gets a turn, however often the plan changes.
      if ((index > 0 && !goesOn()) || this.isHopeless(job)) return;
      await this.work(server, job, goesOn, finished).catch((error: unknown) =>
        failures.push(error),
      );
    });
    await finished.record();
    if (failures.length > 0) throw explainDiskFull(failures[0]);
    return jobs.length > 0 && !this.isCancelled;
  }

  /** Where one file has found no room, no new file of its size or more will. */
  private isHopeless(job: Job): boolean {
    const { file, onServer } = job.row;
    const isNew = job.direction === 'up' && (!!job.owner || (onServer ?? 'absent') === 'absent');
    const isTooLarge = isNew && file.size >= (this.noRoomFor.get(job.owner) ?? Infinity);
    return isTooLarge || this.refusals.has(file.id) || this.uploaded.has(nameOf(job));
  }

  private chooseQuestions(now: Date): Goal['asksAbout'] {
    if (this.checkedAt === null) return 'troubled';
    return Math.abs(now.getTime() - this.checkedAt) > HOUR_MS ? 'doubtful' : 'unsettled';
  }

  private async downloadsEverything(): Promise<boolean> {
    const { downloads } = await this.store.read(readSettings);
    return downloads === 'wifi' ? !(await this.ports.network.isCellular()) : downloads === 'always';
  }

  private async work(
    server: Http,
    job: Job,
    goesOn: () => boolean,
    finished: FinishedJobs,
  ): Promise<void> {
    const { ports, partSize } = this;
    const { file, name } = job.row;
    const isUpload = job.direction === 'up';
    const advance = (bytes: number) => {
      this.update({ moved: { ...this.activity.moved, [file.id]: bytes } });
      return goesOn();
    };
    const transfer = {
      ...job,
      ports,
      server,
      partSize,
      advance,
      isCancelled: () => this.isCancelled,
    };

    // Encryption may have been turned on while the server was being asked what it holds.
    const isPlainUpload = isUpload && !job.owner && job.form === 'plain';
    if (isPlainUpload && (await this.keychain.current()).mode !== 'off') return;

    try {
      advance(0);
      if (!(await (isUpload ? upload : download)(transfer))) return;
      finished.add(job);
      if (isUpload) this.uploaded.add(nameOf(job));
    } catch (error) {
      // Another device has had the file converted, or a share has ended. The next plan will know.
      if (hasCode(error, 'not-found') && !this.vanished.has(file.id)) {
        this.vanished.add(file.id);
        return;
      }
      const isTooLarge =
        hasCode(error, 'too-large') || (job.isUnlisted && hasCode(error, 'quota-exceeded'));
      // Another's encryption may be changing, which holds up no file of this account's.
      const isRefused =
        hasCode(error, 'quota-exceeded', 'server-error', 'forbidden') ||
        (!!job.owner && hasCode(error, 'keys-changed'));
      if (isRefused && !isTooLarge) {
        this.refuse(job, error);
        return;
      }
      if (!isTooLarge && !hasCode(error, 'file-damaged')) throw error;
      if (!isUpload) await this.discardDownload(file.id, name);
      await this.store.write((tx) =>
        setFileProblem(tx, file.id, isTooLarge ? 'too-large' : 'damaged'),
      );
    } finally {
      const { [file.id]: ended, ...moved } = this.activity.moved;
      this.update({ moved });
    }
    this.askedFor.delete(file.id);
    this.update({ remaining: this.activity.remaining - 1 });
  }

  private refuse({ row: { file }, owner }: Job, error: CoreError): void {
    const isFull = error.code === 'quota-exceeded';
    if (isFull)
      this.noRoomFor.set(owner, Math.min(this.noRoomFor.get(owner) ?? Infinity, file.size));
    this.refusals.set(
      file.id,
      isFull && owner ? new CoreError('owner-quota-exceeded', { detail: owner }) : error,
    );
  }

  private async discardDownload(id: string, name: string): Promise<void> {
    await this.ports.files.remove(name);
    await this.store.write(async (tx) => {
      if ((await readKeyState(tx)).isRequired) await reportIncident(tx, 'damaged-file', [id]);
    });
  }

  private update(change: Partial<TransferActivity>): void {
    this.activity = { ...this.activity, ...change };
    this.events.emit('activity');
  }
}
