import { HEARTBEAT_MS, type ServerEvent } from '@shn/protocol';
import { hasCode } from '../errors';
import type { Ports, Stop } from '../ports';
import type { Http } from '../server/http';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

/** Keeps a socket open to hear when another device has written. Sync works without it, later. */
export function listenForChanges(
  { network, clock }: Pick<Ports, 'network' | 'clock'>,
  findServer: () => Promise<Http>,
  onChange: () => void,
): Stop {
  let isStopped = false;
  let retryMs = FIRST_RETRY_MS;
  let endAttempt: Stop | undefined;

  function retry() {
    endAttempt?.();
    if (isStopped) return;
    endAttempt = clock.after(retryMs, start);
    retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
  }

  function listen({ url, token }: Http) {
    const socket = network.openSocket(`${url.replace(/^http/, 'ws')}/api/events`);
    let isOver = false;
    let wasAccepted = false;
    let stopWatchdog = clock.after(2 * HEARTBEAT_MS, retry);
    endAttempt = () => {
      isOver = true;
      stopWatchdog();
      socket.close();
    };

    socket.addEventListener('open', () => socket.send(JSON.stringify({ token })));
    socket.addEventListener('message', ({ data }) => {
      if (isOver) return;
      wasAccepted = true;
      retryMs = FIRST_RETRY_MS;
      stopWatchdog();
      stopWatchdog = clock.after(2 * HEARTBEAT_MS, retry);
      if (data === ('changed' satisfies ServerEvent)) onChange();
    });
    // A close always follows.
    socket.addEventListener('error', () => undefined);
    socket.addEventListener('close', () => {
      if (isOver) return;
      // A sync finds out why it closed: the network, the server or a revoked session.
      if (wasAccepted) onChange();
      retry();
    });
  }

  function start() {
    findServer()
      .then((server) => {
        if (!isStopped) listen(server);
      })
      .catch((error: unknown) => {
        if (!hasCode(error, 'not-connected', 'unauthorized')) retry();
      });
  }

  start();
  return () => {
    isStopped = true;
    endAttempt?.();
  };
}
