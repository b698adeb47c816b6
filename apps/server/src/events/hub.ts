import { EventEmitter } from 'node:events';
import type { Caller } from '../accounts/sessions';

type Notice = 'changed' | 'revoked';

/** Carries news from the request that committed a change to the sockets of the users it affects. */
export class ChangeHub {
  #byUser = new EventEmitter<Record<string, [Notice, sessionId: string]>>().setMaxListeners(0);

  announceChange(userIds: Iterable<string>, author: Caller): void {
    for (const userId of userIds) this.#byUser.emit(userId, 'changed', author.sessionId);
  }

  announceRevocation({ userId, sessionId }: Caller): void {
    this.#byUser.emit(userId, 'revoked', sessionId);
  }

  /** Reports other devices' changes, and this device's revocation. Returns how to stop. */
  subscribe(caller: Caller, on: Record<Notice, () => void>): () => void {
    const listener = (notice: Notice, sessionId: string) => {
      const isOwn = sessionId === caller.sessionId;
      if (notice === 'revoked' ? isOwn : !isOwn) on[notice]();
    };
    this.#byUser.on(caller.userId, listener);
    return () => this.#byUser.off(caller.userId, listener);
  }
}
