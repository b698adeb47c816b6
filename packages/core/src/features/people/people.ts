import type { Store } from '../../store';
import type { Session } from '../../sync/server/session';
import { loadNames, takeInNames } from '../../sync/state/names';
import { requireConnection } from '../../trust';

/**
 * The display names of this account and of those whom it shares with, as of the last sync. They change
 * with the topic `people`. Anyone can take any name: where it matters who someone is, show the address.
 */
export class People {
  constructor(
    private readonly store: Store,
    private readonly session: Session,
  ) {}

  /** By email address, in lower case. Those who have no name are left out. */
  list(): Promise<Map<string, string>> {
    return this.store.read(loadNames);
  }

  async nameOf(email: string): Promise<string | null> {
    return (await this.list()).get(email.toLowerCase()) ?? null;
  }

  /** Needs the server. An empty name removes it. */
  async setOwnName(name: string): Promise<void> {
    const { email } = await this.store.read(requireConnection);
    const server = await this.session.authorised();
    await server.send('/account/name', { method: 'PUT', json: { name } });
    await this.store.write((tx) => takeInNames(tx, [{ email: email.toLowerCase(), name }]));
  }
}
