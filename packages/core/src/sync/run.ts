import {
  convertAgain,
  finishConversion,
  queueConversion,
  sealSetAside,
} from '../encryption/conversion';
import type { Keychain } from '../encryption/keychain';
import { publish } from '../encryption/server-keyring';
import { distrustServerTime } from '../encryption/trash-expiry';
import { hasCode } from '../errors';
import { revokeLinks, tendLinks } from '../publishing/tend';
import type { Http } from '../server/http';
import { release } from '../sharing/kept';
import { tendRosters } from '../sharing/reissue';
import { reopenShutNotes } from '../sharing/shut-notes';
import type { Store } from '../store/store';
import { CursorMoved, startOver } from './cursor';
import { pushWhatHadNoRoom } from './over-quota';
import { pull } from './pull';
import { push } from './push';
import { reopenLocked } from './reopen';

export interface Progress {
  done: number;
  total: number;
}

export interface SyncRun {
  store: Store;
  server: Http;
  /** The server and email address, as the user gave them. */
  account: string;
  keychain: Keychain;
  /** Hears of work that takes more than one request. */
  report: (progress: Progress) => void;
  /** Runs once the device is up to date; what it writes is sent in the same run. */
  tidyUp: (serverTime: Date) => Promise<void>;
}

/** Each further round means that another device wrote meanwhile; its news starts a new run. */
const MAX_ROUNDS = 20;

/** Pulls and pushes until device and server agree. Safe to cut short at any point. */
export async function runSync(run: SyncRun): Promise<void> {
  const { store, keychain } = run;
  const outcome = await inRounds(run, async () => {
    const serverTime = await pull(run);
    const keys = await keychain.current();
    const { mode, state, outgoing } = keys;
    await reopenLocked(store, keys);
    if (state.needsPublishing && state.trusted) await publish(run, state, state.trusted);
    if (!outgoing) return 'held';

    await run.tidyUp(
      mode === 'on' ? await store.write((tx) => distrustServerTime(tx, serverTime)) : serverTime,
    );
    if (mode === 'on') await store.write(release);
    if (state.isConverting) {
      await store.write((tx) => queueConversion(tx, outgoing));
      await sealSetAside(run, keys);
    }
    await revokeLinks(run, keys);
    if ((await tendRosters(run, keys)) === 'behind') return 'behind';
    const pushed = (await push(run)) === 'done' ? await pushWhatHadNoRoom(run) : 'behind';
    await tendLinks(run, keys);
    if (pushed === 'done' && (await reopenShutNotes(run))) await pull(run);
    return pushed;
  });
  if (outcome === 'done') await finishConversion(run);
}

/** Repeats `round`, which starts with a pull, for as long as it turns out to be behind the server. */
export async function inRounds<Result>(
  { store, account }: SyncRun,
  round: () => Promise<Result | 'behind'>,
): Promise<Result | 'behind'> {
  for (let count = 0; count < MAX_ROUNDS; count++) {
    try {
      const result = await round();
      if (result !== 'behind') return result;
    } catch (error) {
      if (error instanceof CursorMoved || hasCode(error, 'keys-changed')) continue;
      if (!hasCode(error, 'cursor-unknown')) throw error;
      await store.write(async (tx) => {
        await startOver(tx);
        await convertAgain(tx, account);
      });
    }
  }
  return 'behind';
}
