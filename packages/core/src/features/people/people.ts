import { anyOf, type Store } from '../../store';
import type { Session } from '../../sync/server/session';
import { loadNames, takeInNames } from '../../sync/state/names';
import { BORROWED_SPACES, LENT_SPACES, loadRosters, membersOf } from '../../trust';
import { readOwner, requireConnection } from '../../trust';

export interface KnownPerson {
  email: string;
  name: string | null;
}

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

  /** Everyone whom this account shares something with, either way, by name. */
  listKnown(): Promise<KnownPerson[]> {
    return this.store.read(async (db) => {
      const [names, self] = [await loadNames(db), (await readOwner(db))?.email.toLowerCase()];
      const accesses = (await loadRosters(db, anyOf(LENT_SPACES, BORROWED_SPACES))).values();
      const emails = [...accesses]
        .flatMap((it) => [it.roster?.owner, ...membersOf(it)])
        .flatMap((it) => it?.email ?? []);
      return [...new Set(emails)]
        .filter((email) => email !== self)
        .map((email) => ({ email, name: names.get(email) ?? null }))
        .sort((a, b) => (a.name ?? a.email).localeCompare(b.name ?? b.email));
    });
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
