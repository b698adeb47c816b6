import { HEARTBEAT_MS } from '@shn/protocol';
import { hasCode, type Ports, type Stop } from '../../model';
import type { Http } from './http';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

export interface SocketUser {
  findServer: () => Promise<Http>;
  /** Under `/api`. */
  path: string;
  /** What the first frame holds besides the token. */
  hello?: object;
  onFrame: (frame: string, send: (frame: string) => void) => void;
  /** A connection that the server had accepted is gone. */
  onLost: () => void;
}

/** Keeps a socket to the server open, trying again for as long as it takes. */
export function keepSocketOpen(
  { network, clock }: Pick<Ports, 'network' | 'clock'>,
  { findServer, path, hello, onFrame, onLost }: SocketUser,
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
    const socket = network.openSocket(`${url.replace(/^http/, 'ws')}/api${path}`);
    let isOver = false;
    let wasAccepted = false;
    const lose = () => {
      if (isOver) return;
      retry();
      if (wasAccepted) onLost();
    };
    const send = (frame: string) => {
      if (!isOver) socket.send(frame);
    };
    let stopWatchdog = clock.after(2 * HEARTBEAT_MS, lose);
    endAttempt = () => {
      isOver = true;
      stopWatchdog();
      socket.close();
    };

    socket.addEventListener('open', () => send(JSON.stringify({ ...hello, token })));
    socket.addEventListener('message', ({ data }) => {
      if (isOver) return;
      wasAccepted = true;
      retryMs = FIRST_RETRY_MS;
      stopWatchdog();
      stopWatchdog = clock.after(2 * HEARTBEAT_MS, lose);
      onFrame(String(data), send);
    });
    // A close always follows.
    socket.addEventListener('error', () => undefined);
    socket.addEventListener('close', lose);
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
