import { Mutex } from 'async-mutex';

type Turn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Work that runs one at a time, however often it is asked for. */
export class SharedRun {
  private readonly turn = new Mutex();
  private waiting: Promise<void> | null = null;

  /** `amongSiblings` waits for other cores on the same database. */
  constructor(
    private readonly work: () => Promise<void>,
    private readonly amongSiblings: Turn,
  ) {}

  /** Resolves after a run that began no earlier than this call. Calls that wait share one run. */
  request(): Promise<void> {
    this.waiting ??= this.between(() => {
      this.waiting = null;
      return this.work();
    });
    return this.waiting;
  }

  /** Runs other work that must not overlap with a run. */
  between<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.turn.runExclusive(() => this.amongSiblings(work));
  }
}
