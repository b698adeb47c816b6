import { hasCode } from '../errors';
import type { Http } from '../server/http';
import type { Store } from '../store/store';
import { CursorMoved, startOver } from './cursor';
import { pull } from './pull';
import { push } from './push';

export interface Progress {
  done: number;
  total: number;
}

export interface SyncRun {
  store: Store;
  server: Http;
  /** Hears of work that takes more than one request. */
  report: (progress: Progress) => void;
  /** Runs once the device is up to date; what it writes is sent in the same run. */
  tidyUp: (serverTime: Date) => Promise<void>;
}

/** Each further round means that another device wrote meanwhile; its news starts a new run. */
const MAX_ROUNDS = 20;

/** Pulls and pushes until device and server agree. Safe to cut short at any point. */
export async function runSync(run: SyncRun): Promise<void> {
  for (let round = 0; round < MAX_ROUNDS; round++) {
    try {
      await run.tidyUp(await pull(run));
      if ((await push(run)) === 'done') return;
    } catch (error) {
      if (hasCode(error, 'cursor-unknown')) await run.store.write(startOver);
      else if (!(error instanceof CursorMoved)) throw error;
    }
  }
}
