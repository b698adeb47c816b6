import type { ServerEvent } from '@shn/protocol';
import { hasCode, MINUTE_MS, type Ports, type Stop } from '../model';
import type { Store } from '../store';
import type { Settings } from '../store/settings';
import type { Transfers } from './file-transfer/transfers';
import type { Session } from './server/session';
import { keepSocketOpen } from './server/socket';
import type { Sync } from './sync';

/** Long enough to gather the writes of one action into one request. */
const PUSH_DELAY_MS = 100;
const FIRST_RETRY_MS = 30_000;
const LONGEST_RETRY_MS = 10 * MINUTE_MS;

interface Parts {
  store: Store;
  session: Session;
  settings: Settings;
  sync: Sync;
  transfers: Transfers;
  ports: Ports;
}

/**
 * Syncs now, after each save, when the server has news, when the network returns, and on a timer
 * that backs off after failures. A device with no server makes no call at all.
 */
export function startAutoSync({ store, session, settings, sync, transfers, ports }: Parts): Stop {
  const { clock, network, log } = ports;
  let isStopped = false;
  let retryMs: number | null = null;
  let cancelTimer: Stop | undefined;
  let cancelPush: Stop | undefined;
  let cancelFileRetry: Stop | undefined;
  let fileRetryMs: number | null = null;
  let stopListening: Stop | undefined;

  // Failures reach the user through the sync's activity.
  const syncNow = () => void sync.now().catch(log.failed('syncing'));

  async function setTimer() {
    const interval = await settings.get().then(({ syncIntervalMinutes }) => syncIntervalMinutes);
    cancelTimer?.();
    if (!isStopped) cancelTimer = clock.after(retryMs ?? interval * MINUTE_MS, syncNow);
  }

  /** Files back off on their own, so that a failing transfer never holds back text. */
  function moveFiles() {
    transfers.run().then(
      () => (fileRetryMs = null),
      (error: unknown) => {
        log.failed('moving files')(error);
        cancelFileRetry?.();
        fileRetryMs = nextRetry(fileRetryMs, error);
        if (fileRetryMs && !isStopped) cancelFileRetry = clock.after(fileRetryMs, syncNow);
      },
    );
  }

  function connect() {
    stopListening?.();
    stopListening = keepSocketOpen(ports, {
      findServer: () => session.authorised(),
      path: '/events',
      onFrame: (frame) => {
        if (frame === ('changed' satisfies ServerEvent)) syncNow();
      },
      // A sync finds out why it closed: the network, the server or a revoked session.
      onLost: syncNow,
    });
    retryMs = null;
    syncNow();
  }

  const subscriptions = [
    network.onReconnect(connect),
    sync.subscribe(() => {
      const { isRunning, error } = sync.getActivity();
      if (isRunning) return;
      retryMs = nextRetry(retryMs, error);
      if (!error) moveFiles();
      setTimer().catch(log.failed('timing the next sync'));
    }),
    store.onChange(({ topics, isLocal }) => {
      if (topics.has('account')) connect();
      else if (topics.has('settings') && !retryMs)
        setTimer().catch(log.failed('timing the next sync'));
      else if (isLocal && !retryMs) {
        cancelPush?.();
        cancelPush = clock.after(PUSH_DELAY_MS, syncNow);
      }
    }),
  ];
  connect();

  return () => {
    isStopped = true;
    for (const stop of [...subscriptions, cancelTimer, cancelPush, cancelFileRetry, stopListening])
      stop?.();
  };
}

/** Null if there was no failure, or one that waiting does not mend. */
function nextRetry(lastMs: number | null, error: unknown): number | null {
  if (!error || hasCode(error, 'offline', 'unauthorized', 'not-connected')) return null;
  return lastMs ? Math.min(lastMs * 2, LONGEST_RETRY_MS) : FIRST_RETRY_MS;
}
