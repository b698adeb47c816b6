import type { ServerEvent } from '@shn/protocol';
import type { Ports, Stop } from '../../model/ports';
import type { Http } from './http';
import { keepSocketOpen } from './socket';

/** Keeps a socket open to hear when another device has written. Sync works without it, later. */
export function listenForChanges(
  ports: Pick<Ports, 'network' | 'clock'>,
  findServer: () => Promise<Http>,
  onChange: () => void,
): Stop {
  return keepSocketOpen(ports, {
    findServer,
    path: '/events',
    onFrame(frame) {
      if (frame === ('changed' satisfies ServerEvent)) onChange();
    },
    // A sync finds out why it closed: the network, the server or a revoked session.
    onLost: onChange,
  });
}
