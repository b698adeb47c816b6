import { CoreError, type Ports } from '../../model';
import type { Store } from '../../store';
import { connection, requireConnection, type Connection } from '../../trust';
import { Http } from './http';
import { readToken } from './token';

/** The device's sign-in: whom it syncs as, and whether the server still accepts that. */
export class Session {
  constructor(
    private readonly store: Store,
    private readonly ports: Ports,
  ) {}

  /** Null on a device that keeps its notes to itself. */
  get(): Promise<Connection | null> {
    return this.store.get(connection);
  }

  /** Calls to the server in this account's name. */
  async authorised(): Promise<Http> {
    const current = await this.store.read(requireConnection);
    const stored = await readToken(this.ports);
    // A token is used for the account that it was issued to and no other, even after a crash in `signIn`.
    const isItsOwn =
      stored?.url === current.url && (stored.userId ?? current.userId) === current.userId;
    if (current.isExpired || !isItsOwn) throw new CoreError('unauthorized');
    return new Http(this.ports, stored.url, stored.token);
  }

  serverIfSignedIn(): Promise<Http | undefined> {
    return this.authorised().catch(this.ports.log.failed('finding the session'));
  }

  /** Records that the server refused `token`, unless the user has signed in again since. */
  async expire(token: string | undefined): Promise<void> {
    const [current, server] = [await this.get(), await this.serverIfSignedIn()];
    const isStillInUse = !server || server.token === token;
    if (!current || current.isExpired || !isStillInUse) return;
    await this.store.write(async (tx) => {
      if ((await connection.get(tx))?.userId !== current.userId) return;
      await connection.set(tx, { ...current, isExpired: true });
      tx.announce('account');
    });
  }
}
