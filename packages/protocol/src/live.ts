import * as z from 'zod';
import { eventsHelloSchema } from './events';

/** The first frame on `WS /api/live/:noteId`. The serial names the key that later frames are under. */
export const liveHelloSchema = eventsHelloSchema.extend({
  rosterSerial: z.int(),
  /** Whose roster that is, if not the note's own. */
  spaceId: z.string().max(64).optional(),
});

/**
 * A frame starts with one of these. A device sends `edit` and `presence`, followed by a payload that
 * the relay does not read; the others get the kind, the sender's id, their address and the payload.
 */
export const LIVE_FRAME = {
  edit: 'e',
  presence: 'p',
  /** The sender's socket has closed. */
  left: 'l',
  /** From the relay itself: after the hello, and then as a sign of life. */
  ready: 'r',
} as const;

export const LIVE_LIMITS = {
  /** A larger edit travels by ordinary sync. */
  frameBytes: 256 * 1024,
  /** What one socket may send in one period. */
  period: { ms: 5000, frames: 1500, bytes: 8 * 1024 * 1024 },
  /** A reader who falls this far behind is dropped, and catches up on joining again. */
  backlogBytes: 2 * 1024 * 1024,
  socketsPerNote: 300,
} as const;

export const SOCKET_FORBIDDEN = 4403;
/** The note has another roster: sync, and join again. */
export const SOCKET_OUTDATED = 4409;
export const SOCKET_OVER_LIMIT = 4429;
