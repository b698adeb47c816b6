import { pingSchema, sessionSchema, type Setup } from '@shn/protocol';
import { countUnsentFiles, listFileNames } from '../attachments/file-rows';
import { readKeyState } from '../encryption/key-state';
import { CoreError, hasCode } from '../errors';
import type { Ports } from '../ports';
import { parseServerAddress } from '../server/address';
import { Http } from '../server/http';
import { forgetFormerAccount } from '../sharing/withdraw';
import type { Store } from '../store/store';
import { countUnsent } from '../sync/outbox';
import { connection, type Connection } from './connection';
import { Operator } from './operator';
import { ReminderPush } from './push';
import { AccountSecurity } from './security';

export interface Credentials {
  url: string;
  email: string;
  password: string;
  /** Needed once signing in without it has failed with `code-required`. */
  otp?: string;
}

const TOKEN = 'session';

/** Which server this device syncs with. Changing that never touches the notes. */
export class Account {
  readonly security = new AccountSecurity(() => this.authorised());
  readonly push = new ReminderPush(() => this.authorised());

  constructor(
    private readonly store: Store,
    private readonly ports: Ports,
  ) {}

  /** Null on a device that keeps its notes to itself. */
  get(): Promise<Connection | null> {
    return this.store.read((db) => connection.get(db));
  }

  /**
   * Nothing needs resetting for a different server or account: it will not know this device's
   * cursor, and sync then offers it everything.
   */
  async signIn({ email, password, otp, url: address }: Credentials): Promise<void> {
    const { url } = await this.reach(address);
    const { token, userId } = await new Http(this.ports, url).json('/sessions', sessionSchema, {
      method: 'POST',
      json: { email, password, otp, deviceName: this.ports.deviceName },
    });
    await this.ports.secrets.set(TOKEN, JSON.stringify({ url, token }));
    await this.save({ url, email: email.trim(), userId, isExpired: false });
  }

  /** Creates the operator's account on a new server, and signs in with it. */
  async setUpServer({ url, ...setup }: Credentials & Setup): Promise<void> {
    await (await this.reach(url)).send('/setup', { method: 'POST', json: setup });
    await this.signIn({ url, ...setup });
  }

  /** Manages the server that this device syncs with. Null unless its account is an operator's. */
  async asOperator(): Promise<Operator | null> {
    const { isAdmin } = await this.security.summary();
    return isAdmin ? new Operator(await this.authorised(), false) : null;
  }

  /** Manages a server for an hour, without connecting this device's notes to it. */
  async signInAsOperator({ url: address, ...credentials }: Credentials): Promise<Operator> {
    const anonymous = await this.reach(address);
    const json = { ...credentials, deviceName: 'Admin console', isTemporary: true };
    const { token } = await anonymous.json('/sessions', sessionSchema, { method: 'POST', json });
    const operator = new Operator(new Http(this.ports, anonymous.url, token), true);
    await operator.upkeep().catch(async (error: unknown) => {
      await operator.close();
      throw error;
    });
    return operator;
  }

  /** Keeps the notes, unless `erase` is set; that is refused while any change is unsent. */
  async signOut({ erase = false } = {}): Promise<void> {
    const server = await this.serverIfSignedIn();
    await (erase ? this.erase() : this.save(null));
    await this.ports.secrets.remove(TOKEN);
    // Offline, the session lives on at the server, but nothing holds its token any more.
    await server
      ?.send('/sessions/current', { method: 'DELETE' })
      .catch(this.ports.log.failed('ending the session'));
  }

  /** Calls to the server in this account's name. */
  async authorised(): Promise<Http> {
    const current = await this.get();
    if (!current) throw new CoreError('not-connected');
    const secret = await this.ports.secrets.get(TOKEN);
    const { url, token } = JSON.parse(secret ?? '{}') as { url?: string; token?: string };
    // A token goes to the server that issued it and no other, even after a crash in `signIn`.
    if (current.isExpired || url !== current.url) throw new CoreError('unauthorized');
    return new Http(this.ports, url, token);
  }

  private serverIfSignedIn(): Promise<Http | undefined> {
    return this.authorised().catch(this.ports.log.failed('finding the session'));
  }

  /** Records that the server refused `token`, unless the user has signed in again since. */
  async expire(token: string | undefined): Promise<void> {
    const [current, server] = [await this.get(), await this.serverIfSignedIn()];
    const isStillInUse = !server || server.token === token;
    if (current && !current.isExpired && isStillInUse)
      await this.save({ ...current, isExpired: true });
  }

  private async erase(): Promise<void> {
    const { fileNames, keyId } = await this.store.erase(async (tx) => {
      const unsent = (await countUnsent(tx)) + (await countUnsentFiles(tx));
      if (unsent > 0) throw new CoreError('unsent-changes');
      return { fileNames: await listFileNames(tx), keyId: (await readKeyState(tx)).trusted?.keyId };
    });
    if (keyId) await this.ports.keyStore.forget(keyId);
    for (const name of fileNames) await this.ports.files.remove(name);
  }

  private async reach(address: string): Promise<Http> {
    const server = new Http(this.ports, parseServerAddress(address));
    await server.json('/ping', pingSchema).catch((error: unknown) => {
      const isSomethingElse = hasCode(error, 'not-found', 'unauthorized', 'forbidden');
      throw isSomethingElse ? new CoreError('not-a-notes-server', { cause: error }) : error;
    });
    return server;
  }

  private save(value: Connection | null): Promise<void> {
    return this.store.write(async (tx) => {
      await connection.set(tx, value);
      await forgetFormerAccount(tx);
      tx.announce('account');
    });
  }
}
