import { pingSchema, sessionSchema, type Setup } from '@shn/protocol';
import { Mutex } from 'async-mutex';
import { CoreError, hasCode, type Ports } from '../../model';
import type { Store, Transaction } from '../../store';
import { listShelves } from '../../store/shelves';
import type { Transfers } from '../../sync/file-transfer/transfers';
import { forgetFormerAccount } from '../../sync/pull/withdraw';
import { parseServerAddress } from '../../sync/server/address';
import { Http } from '../../sync/server/http';
import type { Session } from '../../sync/server/session';
import { forgetToken, keepToken } from '../../sync/server/token';
import type { Sync } from '../../sync/sync';
import { convertAgain } from '../../sync/upkeep/conversion';
import { startOver } from '../../sync/upkeep/start-over';
import { addressOf, connection, readKeyState, readOwner, writeKeyState } from '../../trust';
import type { Connection, Owner } from '../../trust';
import { prepareToAdd } from './adding';
import { Destination } from './destination';
import { Operator } from './operator';
import { describeNotesInUse, disconnect, type NoteSet } from './ownership';
import { ReminderPush } from './push';
import { confirmServerHoldsAll, refuseIfOnlyHere } from './removal';
import { changeNotes, replaceNotes } from './replacing';
import { AccountSecurity, refuseMasterPassword } from './security';
import { planSignIn, type SignInAnswers, type SignInPlan } from './sign-in-plan';

export interface Credentials {
  url: string;
  email: string;
  password: string;
  /** Needed once signing in without it has failed with `code-required`. */
  otp?: string;
}

/** Notes that wait on this device, out of sight, for their account to sign in again. */
export interface SetAsideNotes {
  id: number;
  owner: Owner | null;
  noteCount: number;
}

/** Which server this device syncs with, and which account its notes belong to. */
export class Account {
  readonly security: AccountSecurity;
  readonly push: ReminderPush;
  private readonly signingOut = new Mutex();

  constructor(
    private readonly store: Store,
    private readonly ports: Ports,
    private readonly session: Session,
    private readonly sync: Sync,
    private readonly transfers: Transfers,
  ) {
    this.security = new AccountSecurity(() => session.authorised(), store, ports);
    this.push = new ReminderPush(() => session.authorised());
  }

  /** Null on a device that keeps its notes to itself. */
  get(): Promise<Connection | null> {
    return this.session.get();
  }

  /** Whose the notes are, also after signing out. Null if they have never been in an account. */
  owner(): Promise<Owner | null> {
    return this.store.read(readOwner);
  }

  /**
   * Notes that have never been in an account are added to this one. Those of another account, and a
   * change of this one's encryption, need `answers`.
   */
  async signIn(
    { email, password, otp, url: address }: Credentials,
    answers: SignInAnswers = {},
  ): Promise<void> {
    const { url } = await this.reach(address, password);
    const { token, userId } = await new Http(this.ports, url).post('/sessions', sessionSchema, {
      email,
      password,
      otp,
      deviceName: this.ports.deviceName,
    });
    const server = new Http(this.ports, url, token);
    const account = { url, email: email.trim(), userId, isExpired: false };
    const destination = new Destination(this.store, server, account);
    const plan = await planSignIn(this.store, destination, answers).catch(
      async (error: unknown) => {
        await this.endSession(server);
        throw error;
      },
    );

    if (plan.notes !== 'stay') await this.signOut();
    await this.whileIdle(async () => {
      await keepToken(this.ports, account, token, password);
      await changeNotes(this.store, this.ports, (tx) => this.connect(tx, account, plan));
    });
    if (plan.notes === 'remove') await this.store.compact();
  }

  /** Creates the operator's account on a new server, and signs in with it. */
  async setUpServer(
    { url, ...setup }: Credentials & Setup,
    answers?: SignInAnswers,
  ): Promise<void> {
    await (await this.reach(url, setup.password)).send('/setup', { method: 'POST', json: setup });
    await this.signIn({ url, ...setup }, answers);
  }

  /** Manages the server that this device syncs with. Null unless its account is an operator's. */
  async asOperator(): Promise<Operator | null> {
    const { isAdmin } = await this.security.summary();
    return isAdmin ? new Operator(await this.session.authorised(), false) : null;
  }

  /** Manages a server for an hour, without connecting this device's notes to it. */
  async signInAsOperator({ url: address, ...credentials }: Credentials): Promise<Operator> {
    const anonymous = await this.reach(address, credentials.password);
    const json = { ...credentials, deviceName: 'Admin console', isTemporary: true };
    const { token } = await anonymous.post('/sessions', sessionSchema, json);
    const operator = new Operator(new Http(this.ports, anonymous.url, token), true);
    await operator.upkeep().catch(async (error: unknown) => {
      await operator.close();
      throw error;
    });
    return operator;
  }

  /** Resolves if the server says, now, that it holds every note and file. Otherwise throws why not. */
  confirmServerHoldsAll(): Promise<void> {
    return this.sync.between(confirmServerHoldsAll);
  }

  /**
   * Keeps the notes, unless `erase` is set. That is refused, and the device stays signed in, unless
   * the server confirms that it holds them all, or the user `wasWarned` that it may not.
   */
  signOut({ erase = false, wasWarned = false } = {}): Promise<void> {
    return this.signingOut.runExclusive(async () => {
      const server = await this.session.serverIfSignedIn();
      await (erase ? this.erase(wasWarned) : this.store.write(disconnect));
      await forgetToken(this.ports);
      if (server) await this.endSession(server);
    });
  }

  async listSetAside(): Promise<SetAsideNotes[]> {
    const shelves = await this.store.read(listShelves<NoteSet>);
    return shelves.map(({ id, label: { owner, noteCount } }) => ({ id, owner, noteCount }));
  }

  /**
   * Opens notes that were set aside, with no need of their server. Signs out, and sets the notes in
   * use aside in their turn.
   */
  async bringBack(id: number): Promise<void> {
    const isThere = async () => (await this.listSetAside()).some((notes) => notes.id === id);
    if (await isThere()) await this.signOut();
    await this.whileIdle(async () => {
      if (!(await isThere())) return;
      await changeNotes(this.store, this.ports, (tx) =>
        replaceNotes(this.store, tx, 'set-aside', id),
      );
    });
  }

  private async erase(wasWarned: boolean): Promise<void> {
    const { isEmpty } = await this.store.read(describeNotesInUse);
    if (!wasWarned && !isEmpty) await this.confirmServerHoldsAll();
    await changeNotes(this.store, this.ports, async (tx) => {
      if (!wasWarned) await refuseIfOnlyHere(tx);
      await this.store.replaceAll(tx);
    });
    await this.store.compact();
  }

  private async connect(tx: Transaction, account: Connection, plan: SignInPlan): Promise<void> {
    const address = addressOf(account);
    if (plan.notes === 'add') await prepareToAdd(tx, this.ports.crypto, account, plan.keyring);
    else if (plan.notes !== 'stay') await replaceNotes(this.store, tx, plan.notes, plan.shelfId);
    if (plan.isSuccessor) {
      // Done now and not at the next sync, so that notes of the ended shares count as unsent and are kept.
      await startOver(tx);
      await convertAgain(tx, address);
    }
    // What the server has promised about the keys binds it under its other addresses too.
    await writeKeyState(tx, { ...(await readKeyState(tx)), account: address });
    await connection.set(tx, account);
    await forgetFormerAccount(tx);
    tx.announce('account');
  }

  /** A sync that began for one account must not go on with another's notes. */
  private whileIdle(work: () => Promise<void>): Promise<void> {
    return this.sync.whileIdle(() => this.transfers.whileIdle(work));
  }

  /** Offline, the session lives on at the server, but nothing holds its token any more. */
  private async endSession(server: Http): Promise<void> {
    await server
      .send('/sessions/current', { method: 'DELETE' })
      .catch(this.ports.log.failed('ending the session'));
  }

  /** The server that is about to be sent `password`. */
  private async reach(address: string, password: string): Promise<Http> {
    const keys = await this.store.read(readKeyState);
    // Once a server has the keyring, changing the master password needs this very sign-in.
    if (keys.publishedSerial === null) await refuseMasterPassword(this.ports, keys, password);
    const server = new Http(this.ports, parseServerAddress(address));
    await server.json('/ping', pingSchema).catch((error: unknown) => {
      const isSomethingElse = hasCode(error, 'not-found', 'unauthorized', 'forbidden');
      throw isSomethingElse ? new CoreError('not-a-notes-server', { cause: error }) : error;
    });
    return server;
  }
}
