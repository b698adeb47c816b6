import { hasCode } from '../model';
import { markEpochsSpent } from '../trust';
import { convertVersions } from './history/convert';
import { sendVersions } from './history/send';
import { pull } from './pull/pull';
import { retryLocked } from './pull/retry';
import { pushWhatHadNoRoom } from './push/over-quota';
import { push } from './push/push';
import { CursorMoved } from './state/cursor';
import { releaseWithheld } from './state/kept-notes';
import { reopenShutNotes } from './state/shut-notes';
import type { SyncRun } from './state/sync-run';
import {
  convertAgain,
  finishConversion,
  queueConversion,
  sealQuarantined,
} from './upkeep/conversion';
import { acceptAgain } from './upkeep/invitations';
import { revokeLinks, updateLinks } from './upkeep/links';
import { renewRosters } from './upkeep/reissue';
import { publishKeyring } from './upkeep/server-keyring';
import { startOver } from './upkeep/start-over';

/** Each further round means that another device wrote meanwhile; its news starts a new run. */
const MAX_ROUNDS = 20;

/** Pulls and pushes until device and server agree. Safe to cut short at any point. */
export async function runSync(run: SyncRun): Promise<void> {
  const { store, keychain } = run;
  const outcome = await inRounds(run, async () => {
    const serverTime = await pull(run);
    const keys = await keychain.current();
    const { mode, state, outgoing } = keys;
    await retryLocked(store, keys);
    await markEpochsSpent(store);
    if (state.needsPublishing && state.trusted) await publishKeyring(run, state, state.trusted);
    if (!outgoing) return 'cannot-send';
    if (await acceptAgain(run)) return 'behind';

    await run.tidyUp(serverTime, mode === 'on');
    if (mode === 'on') await store.write(releaseWithheld);
    if (state.isConverting) {
      await store.write((tx) => queueConversion(tx, outgoing));
      await sealQuarantined(run, keys);
      // A roster in the clear no longer has the keys that its notes' versions are under.
      if (mode === 'off') await convertVersions(run, keys);
    }
    await revokeLinks(run, keys);
    if ((await renewRosters(run, keys)) === 'behind') return 'behind';
    const pushed = (await push(run)) === 'done' ? await pushWhatHadNoRoom(run) : 'behind';
    await updateLinks(run, keys);
    if (pushed === 'done' && (await reopenShutNotes(run))) await pull(run);
    if (pushed === 'done') await sendVersions(run);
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
