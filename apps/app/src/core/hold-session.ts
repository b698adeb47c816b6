import { log } from '../platform/log';
import { openPorts } from '../platform/ports';
import { startSession, type Session } from './session';

export interface Hold {
  session: Promise<Session>;
  /** Whether the notes are closed: not while another holds them, or typed text cannot be stored. */
  release: () => Promise<boolean>;
}

const holds = new Set<Hold>();
/** The session as each opening and closing leaves it. They take turns along this chain. */
let latest: Promise<Session | undefined> = Promise.resolve(undefined);

/**
 * Opens the device's notes, or joins whoever has them open: on a phone, the screens and a
 * background sync may overlap, and two cores must never share a database. The last to go closes it.
 */
export function holdSession(onWaiting: () => void = () => undefined): Hold {
  const session = latest.then(async (open) => open ?? startSession(await openPorts(onWaiting)));
  latest = session.catch(log.failed('opening the notes'));

  // An answer is kept, since the next opening may be waiting for it.
  let closing: Promise<boolean> | undefined;
  const release = () => {
    holds.delete(hold);
    const isLast = holds.size === 0;
    if (closing) return closing;
    latest = latest.then(async (open) => (isLast && (await open?.end()) ? undefined : open));
    return (closing = latest.then((open) => {
      if (open) closing = undefined;
      return !open;
    }));
  };
  const hold = { session, release };
  holds.add(hold);
  return hold;
}
