import { openPorts } from '../platform/ports';
import type { Handover } from '../platform/types';
import { startSession, type Session } from './session';

export interface Hold {
  session: Promise<Session>;
  /** Refuses, with false, while some typed text cannot be stored. Safe to call twice. */
  release: () => Promise<boolean>;
}

const NO_HANDOVER: Handover = { onWaiting: () => undefined, giveUp: () => Promise.resolve(false) };

const holds = new Set<Hold>();
/** The session as each opening and closing leaves it. They take turns along this chain. */
let latest: Promise<Session | null> = Promise.resolve(null);

/**
 * Opens the device's notes, or joins whoever has them open: on a phone, the screens and a
 * background sync may overlap, and two cores must never share a database. The last to go closes it.
 */
export function holdSession(handover: Handover = NO_HANDOVER): Hold {
  const session = latest.then(async (open) => open ?? startSession(await openPorts(handover)));
  latest = session.catch(() => null);

  const release = async () => {
    holds.delete(hold);
    const isLast = holds.size === 0;
    latest = latest.then(async (open) => (isLast && (await open?.end()) ? null : open));
    return (await latest) === null || !isLast;
  };
  const hold = { session, release };
  holds.add(hold);
  return hold;
}
