import { log } from './log.web';
import { STORAGE_NAME } from './page.web';
import type { BrowserDatabase } from './storage-worker-types';

const ASK_AGAIN_MS = 500;
/** Passing the database on costs more than a query, so a busy tab keeps it this much longer. */
const LONGEST_DELAY_MS = 100;
/** A tab that is out of sight may be frozen at any time, and could then answer nobody. */
const IDLE_OUT_OF_SIGHT_MS = 2000;

/** Unlike a timer, this is not slowed in a tab that is out of sight. */
function nextTask(): Promise<unknown> {
  const { port1, port2 } = new MessageChannel();
  port2.postMessage(null);
  return new Promise((resolve) => (port1.onmessage = resolve));
}

/**
 * Only one tab can have the database open, so they pass it round: each keeps it until another asks,
 * and never parts with it in the middle of its work. A tab that dies loses its lock by itself.
 */
export class DatabaseTurns {
  private readonly channel = new BroadcastChannel(STORAGE_NAME);
  /** Set while this tab has the database. */
  private unlock: (() => void) | undefined;
  private leaving: Promise<void> = Promise.resolve();
  private wantedSince: number | undefined;
  private isWorking = false;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly database: BrowserDatabase,
    private readonly onWaiting: () => void,
  ) {
    this.channel.onmessage = () => {
      this.wantedSince ??= performance.now();
      this.leaveIfIdle();
    };
    document.addEventListener('visibilitychange', () => this.planToLeave());
  }

  /** Takes one call at a time. */
  async run<Result>(work: (isReopened: boolean) => Promise<Result>): Promise<Result> {
    const isOverdue = performance.now() - (this.wantedSince ?? Infinity) > LONGEST_DELAY_MS;
    if (isOverdue) this.leaveIfIdle();
    this.isWorking = true;
    try {
      const isReopened = !this.unlock;
      if (isReopened) await this.take();
      return await work(isReopened);
    } finally {
      this.isWorking = false;
      this.planToLeave();
    }
  }

  /** Closes the database, and lets the next tab have it. */
  leave(): Promise<void> {
    const { unlock } = this;
    if (!unlock) return this.leaving;
    this.unlock = this.wantedSince = undefined;
    return (this.leaving = this.database
      .close()
      .catch(log.failed('closing the database'))
      .then(unlock));
  }

  private async take(): Promise<void> {
    await this.leaving;
    // Whoever has asked so far is ahead of this tab in the queue.
    this.wantedSince = undefined;
    const locking = new Promise<() => void>((locked, failed) => {
      navigator.locks.request(STORAGE_NAME, () => new Promise<void>(locked)).catch(failed);
    });
    this.channel.postMessage('wanted');
    const asking = setInterval(() => {
      this.onWaiting();
      this.channel.postMessage('wanted');
    }, ASK_AGAIN_MS);
    this.unlock = await locking.finally(() => clearInterval(asking));
    await this.database.open().catch(async (error: unknown) => {
      await this.leave();
      throw error;
    });
  }

  private planToLeave(): void {
    clearTimeout(this.idleTimer);
    // Work that follows at once gets its turn first.
    if (this.wantedSince !== undefined) void nextTask().then(() => this.leaveIfIdle());
    else if (document.hidden)
      this.idleTimer = setTimeout(() => this.leaveIfIdle(), IDLE_OUT_OF_SIGHT_MS);
  }

  private leaveIfIdle(): void {
    if (!this.isWorking) void this.leave();
  }
}
