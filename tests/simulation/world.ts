import {
  hasCode,
  keyStoreIn,
  neverGivingWay,
  type LiveSession,
  type NoteDraft,
  type SignInAnswers,
} from '@shn/core';
import { Mutex } from 'async-mutex';
import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { dirname } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { EMAIL, MASTER_PASSWORD, PASSWORD } from '../support/account';
import { TestClock } from '../support/clock';
import { answering, Device, secretsInMemory, SERVER_URL } from '../support/device';
import { quickCrypto } from '../support/quick-crypto';
import { TestServer } from '../support/server';
import { Choices } from './choices';
import { Ledger, LIST_TITLE } from './ledger';
import type { Narrator } from './narrators';
import { filesInMemory, SimulatedNetwork, WatchedDatabase } from './ports';
import { readEverything } from './settle';
import { describeStored, watchServer } from './trace';

const EMAILS = [EMAIL, 'ben@example.org', 'cleo@example.org'];
/** The number of devices of each account. */
const CASTS = [[2], [3], [5], [2, 1], [1, 1, 1], [2, 1, 1], [2, 2, 1], [2, 2, 1], [3, 1, 1]];

/** Accounts, their devices, their server, and a ledger of what their users have done. */
export class World {
  readonly ledger = new Ledger();
  readonly random: Choices;
  /** By email address. */
  readonly accounts = new Map<string, Device[]>();
  readonly devices: Device[] = [];
  /** Requests that the network is still holding. */
  readonly delayed: (() => Promise<unknown>)[] = [];
  /** The note that each device has open, with others or not. */
  readonly windows = new Map<Device, { draft: NoteDraft; session: LiveSession | null }>();
  /** Devices that lie in a drawer. */
  readonly away = new Set<Device>();
  /** Devices that their user has signed out, or whose account has gone. */
  readonly signedOut = new Set<Device>();
  restoreBackup: ((withFiles: boolean) => Promise<void>) | null = null;
  wasRolledBack = false;
  /** The server's disk finishes work in any order, so it is given one request at a time. */
  private readonly turn = new Mutex();
  private readonly asideTurn = new Mutex();
  /** Whose notes each device has in use. */
  private readonly users = new Map<Device, string>();
  private strangers = 0;
  private readonly asides: Promise<unknown>[] = [];
  private readonly changesOnServer: () => Promise<string[]>;

  private constructor(
    private readonly narrator: Narrator,
    readonly server: TestServer,
    readonly log?: (line: string) => void,
  ) {
    this.random = new Choices(narrator);
    this.changesOnServer = watchServer(server);
  }

  static async create(narrator: Narrator, log?: (line: string) => void): Promise<World> {
    const world = new World(narrator, await TestServer.start(), log);
    world.startStep();
    const cast = world.random.about('cast').pick(CASTS, String) ?? [];
    for (const [index, email] of EMAILS.slice(0, cast.length).entries()) {
      if (email !== EMAIL) await world.server.addUser(email);
      for (let count = cast[index] ?? 0; count > 0; count--) await world.addDevice(email);
    }
    return world;
  }

  async addDevice(email: string): Promise<Device> {
    const database = new WatchedDatabase();
    const device = await this.newDevice(database);
    database.watch((stored) => {
      this.log?.(`    device ${this.devices.indexOf(device)} stores ${describeStored(stored)}`);
      const user = this.users.get(device) ?? email;
      this.ledger.observe({ ...stored, email: user });
      if (user === email) this.ledger.observeReplacement(device, stored);
    });
    await this.signIn(device, email);
    this.devices.push(device);
    this.accounts.set(email, [...(this.accounts.get(email) ?? []), device]);
    return device;
  }

  /** A device outside of the story, which has read all that the account has and has written nothing. */
  async withNewDevice(email: string, work: (device: Device) => Promise<void>): Promise<void> {
    const device = await this.newDevice(new WatchedDatabase());
    try {
      await this.signIn(device, email);
      await readEverything(device);
      await work(device);
    } finally {
      await device.core.close();
    }
  }

  private async newDevice(database: WatchedDatabase): Promise<Device> {
    const secrets = secretsInMemory();
    const network = new SimulatedNetwork(this.server.app);
    network.server = {
      fetch: (input, init) => this.turn.runExclusive(() => this.serve(input, init)),
    };
    return Device.on({
      database,
      secrets,
      files: filesInMemory(),
      crypto: quickCrypto,
      keyStore: keyStoreIn(secrets, quickCrypto),
      network,
      clock: new TestClock(),
      giveWay: neverGivingWay,
      log: { failed: () => () => undefined, read: () => '' },
      randomUuid: () => this.narrator.uuid(),
      deviceName: `Device ${this.devices.length}`,
    });
  }

  private readonly serve: typeof fetch = async (input, init) => {
    const answer = await this.server.fetch(input, init).finally(() => this.trace());
    const { url, method, headers } = new Request(input, init);
    if (answer.ok && method === 'DELETE' && url.endsWith('/sessions/current'))
      this.ledger.endedTokens.add(headers.get('authorization') ?? '');
    return answer;
  };

  async signIn(device: Device, email: string, answers: SignInAnswers = {}): Promise<void> {
    await device.core.account.signIn({ url: SERVER_URL, email, password: PASSWORD }, answers);
    const { database } = device.ports;
    if (this.devices.includes(device) && database instanceof WatchedDatabase)
      database.keepWatching();
    this.users.set(device, email);
    this.signedOut.delete(device);
  }

  /** Its user says yes to whatever it takes to have their notes in their account again. */
  async signInAgain(device: Device): Promise<void> {
    const signIn = () => this.signIn(device, this.emailOf(device), answering('add', true));
    await signIn().catch(async (error: unknown) => {
      if (!hasCode(error, 'locked')) throw error;
      await device.core.encryption.unlock(MASTER_PASSWORD);
      await device.core.encryption.confirmDecrypt();
      await signIn();
    });
  }

  /** An account that takes no part in the story. */
  async addStranger(): Promise<string> {
    const email = `stranger${++this.strangers}@example.org`;
    await this.server.addUser(email);
    return email;
  }

  async keyringOf(email: string): Promise<string | null | undefined> {
    const users = this.server.context.db.selectFrom('users');
    return (await users.select('keyring').where('email', '=', email).executeTakeFirst())?.keyring;
  }

  private async trace(): Promise<void> {
    if (this.log) for (const line of await this.changesOnServer()) this.log(`    server: ${line}`);
  }

  /** The devices that someone may pick up. */
  get atHand(): Device[] {
    return this.devices.filter((device) => !this.away.has(device));
  }

  emailOf(device: Device): string {
    return [...this.accounts].find(([, devices]) => devices.includes(device))?.[0] ?? '';
  }

  pickDevice(from: Device[], choices = this.random): Device | undefined {
    return choices.pick(from, (device) => this.devices.indexOf(device));
  }

  /** Favours shared notes, so that people meet in them. */
  async pickNote({ core }: Device, kind: 'all' | 'trash' = 'all'): Promise<string | undefined> {
    const notes = await core.notes.list({ scope: { kind } });
    const byId = new Map(
      notes.filter(({ title }) => !title.startsWith(LIST_TITLE)).map((note) => [note.id, note]),
    );
    const oldestFirst = [...this.ledger.notes.keys()].filter((id) => byId.has(id));
    const shared = oldestFirst.filter((id) => byId.get(id)?.isShared);
    const favoured = oldestFirst.flatMap((_id, index) => shared[index % shared.length] ?? []);
    const nameOf = (id: string) => this.ledger.notes.get(id)?.name ?? null;
    return this.random.pick([...oldestFirst, ...favoured], nameOf);
  }

  async pickNotebook(device: Device): Promise<string | undefined> {
    return this.random.pick(await device.core.notebooks.list())?.id;
  }

  /** Runs work in the middle of a request, where the device would take a failure for the network's. */
  async aside(work: () => Promise<unknown>): Promise<void> {
    const done = this.asideTurn.runExclusive(work);
    this.asides.push(done);
    await done.catch(() => undefined);
  }

  startStep(): void {
    this.narrator.startStep();
    this.ledger.startStep();
  }

  /** Waits for what a step has left under way, and throws if any of it failed. */
  async finishStep(): Promise<void> {
    while (this.asides.length > 0 || this.turn.isLocked()) {
      await Promise.all([...this.asides.splice(0), this.turn.waitForUnlock()]);
    }
    await this.trace();
    if (this.windows.size > 0)
      await this.carryFrames(this.devices.filter(() => this.random.about('frames').chance(70)));
  }

  /** Lets the sockets of these devices say all that they have to. */
  async carryFrames(devices: Device[] = this.devices): Promise<void> {
    do await setImmediate().then(() => setImmediate());
    while (devices.filter((device) => socketsOf(device).letFramesIn()).length > 0);
  }

  async save({ core }: Device, draft: NoteDraft): Promise<void> {
    const { noteId, loaded } = draft.getState();
    const stored = await core.notes.read(noteId).catch(() => loaded);
    assert(await draft.flush(), draft.getState().saveError ?? undefined);
    if (stored.title !== loaded.title || stored.body !== loaded.body)
      this.ledger.typedBlind.add(draft.getState().noteId);
  }

  async closeWindow(device: Device): Promise<void> {
    const open = this.windows.get(device);
    if (!open) return;
    this.windows.delete(device);
    open.session?.leave();
    await this.save(device, open.draft);
    await open.draft.close();
  }

  async close(): Promise<void> {
    for (const device of this.devices) socketsOf(device).dropSockets();
    await setImmediate();
    for (const device of this.devices) await device.core.close();
    await this.server.close();
    rmSync(dirname(this.server.context.filesFolder), { recursive: true });
  }
}

export function socketsOf({ network }: Device): SimulatedNetwork {
  assert(network instanceof SimulatedNetwork);
  return network;
}
