import { Mutex } from 'async-mutex';

/** Work that runs one at a time, however often it is asked for. */
export class SharedRun {
  private readonly turn = new Mutex();
  private waiting: Promise<void> | null = null;

  constructor(private readonly work: () => Promise<void>) {}

  /** Resolves after a run that began no earlier than this call. Calls that wait share one run. */
  request(): Promise<void> {
    this.waiting ??= this.turn.runExclusive(() => {
      this.waiting = null;
      return this.work();
    });
    return this.waiting;
  }

  /** Runs other work that must not overlap with a run. */
  between<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.turn.runExclusive(work);
  }
}
