import { GAP_TOPIC, type Bus } from './bus';
import type { Caller } from './caller';

type Notice = 'changed' | 'revoked';

/** Carries news from the request that committed a change to the sockets of the users it affects. */
export class ChangeHub {
  constructor(private readonly bus: Bus) {}

  announceChange(userIds: Iterable<string>, author: Caller): void {
    for (const userId of userIds) this.bus.publish(`changed:${userId}`, author.sessionId);
  }

  announceRevocation({ sessionId }: Caller): void {
    this.bus.publish(`revoked:${sessionId}`, '');
  }

  /** Returns how to stop. */
  onRevocation({ sessionId }: Caller, listener: () => void): () => void {
    return this.bus.subscribe(`revoked:${sessionId}`, listener);
  }

  /** Reports other devices' changes, and this device's revocation. Returns how to stop. */
  subscribe({ userId, sessionId }: Caller, on: Record<Notice, () => void>): () => void {
    const stops = [
      this.bus.subscribe(`changed:${userId}`, (author) => {
        if (author !== sessionId) on.changed();
      }),
      this.onRevocation({ userId, sessionId }, on.revoked),
      this.bus.subscribe(GAP_TOPIC, on.changed),
    ];
    return () => {
      for (const stop of stops) stop();
    };
  }
}
