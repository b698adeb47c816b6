import { openPorts } from '@shn/cli/platform';
import { CONFLICTS_NOTEBOOK_ID, createCore } from '@shn/core';
import type {
  Core,
  EncryptionStatus,
  FileState,
  IncidentKind,
  NewNote,
  NoteDetails,
  NoteScope,
  NotesChoice,
  Ports,
  SignInAnswers,
} from '@shn/core';
import { rejects } from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { TestClock } from './clock';
import { temporaryFolder } from './folders';
import { MemoryDatabase } from './memory-database';
import { loseRequest, TestNetwork } from './network';
import { quickCrypto, rememberingCrypto } from './quick-crypto';
import { EMAIL, MASTER_PASSWORD, PASSWORD } from './account';
import { TestServer } from './server';

export const SERVER_URL = 'https://notes.example.org';

export function secretsInMemory(): Ports['secrets'] {
  const secrets = new Map<string, string>();
  return {
    get: (name) => Promise.resolve(secrets.get(name) ?? null),
    set: (name, value) => Promise.resolve(void secrets.set(name, value)),
    remove: (name) => Promise.resolve(void secrets.delete(name)),
  };
}

/** Answers to signing in: what becomes of another account's notes, and whether to encrypt this one. */
export function answering(notes: NotesChoice, encrypts = false): SignInAnswers {
  return {
    otherAccount: () => Promise.resolve(notes),
    encryptAccount: () => Promise.resolve(encrypts),
  };
}

/** A real core on in-memory SQLite, with shorthands that let tests read as stories. */
export class Device {
  private constructor(
    public core: Core,
    readonly ports: Ports & { network: TestNetwork; clock: TestClock },
  ) {}

  static async local(
    overrides: Partial<Pick<Ports, 'randomUuid' | 'crypto'>> = {},
  ): Promise<Device> {
    return Device.on({
      ...openPorts(temporaryFolder(), new MemoryDatabase()),
      crypto: process.env.SHN_QUICK_TESTS ? quickCrypto : rememberingCrypto,
      secrets: secretsInMemory(),
      network: new TestNetwork(null),
      clock: new TestClock(),
      ...overrides,
    });
  }

  static async on(ports: Device['ports']): Promise<Device> {
    return new Device(await createCore(ports), ports);
  }

  static async signedIn(server: TestServer, email: string = EMAIL): Promise<Device> {
    const device = await Device.local();
    await device.signIn(server, email);
    return device;
  }

  get network(): TestNetwork {
    return this.ports.network;
  }

  get clock(): TestClock {
    return this.ports.clock;
  }

  async signIn(server: TestServer, email: string = EMAIL, answers?: SignInAnswers): Promise<void> {
    this.network.server = server;
    await this.core.account.signIn({ url: SERVER_URL, email, password: PASSWORD }, answers);
  }

  /** Forgets everything that was only in memory, as when the process is killed. */
  async restart(): Promise<void> {
    // The new core takes over the connection, so the old one's housekeeping must be over.
    await setImmediate();
    this.core = await createCore(this.ports);
  }

  sync(): Promise<void> {
    return this.core.sync.withFiles();
  }

  /** A sync whose writes are lost once it has read from the server. */
  async pullOnly(): Promise<void> {
    let hasRead = false;
    this.network.interceptor = async (request, deliver) => {
      if (hasRead && request.method !== 'GET') return loseRequest(request, deliver);
      const answer = await deliver();
      hasRead ||= answer.ok && request.url.includes('/delta');
      return answer;
    };
    await rejects(this.sync());
    this.network.interceptor = null;
  }

  add(title: string, note: NewNote = {}): Promise<string> {
    return this.core.notes.create({ title, ...note });
  }

  async edit(id: string, body: string): Promise<void> {
    const loaded = await this.core.notes.read(id);
    await this.core.notes.saveText({ id, loaded, text: { title: loaded.title, body } });
  }

  async attach(noteId: string, bytes: Uint8Array, filename = 'photo.png'): Promise<string> {
    const file = { filename, mime: 'image/png', content: [bytes] };
    return (await this.core.attachments.attach(noteId, file)).id;
  }

  async bytesOf(fileId: string): Promise<Buffer> {
    // Reading would fetch it, and hide that sync had not.
    if ((await this.stateOf(fileId)) === 'to-download') throw new Error('Not downloaded');
    return buffer(this.core.attachments.read(fileId));
  }

  async stateOf(fileId: string): Promise<FileState | undefined> {
    return (await this.core.attachments.describe([fileId]))[0]?.state;
  }

  async deleteForever(id: string): Promise<void> {
    await this.core.trash.put({ noteIds: [id] });
    await this.core.trash.deleteForever({ noteIds: [id] });
  }

  async bodyOf(id: string): Promise<string> {
    return (await this.core.notes.read(id)).body;
  }

  async detailsOf(id: string): Promise<NoteDetails> {
    const [details] = await this.core.notes.describe([id]);
    if (!details) throw new Error(`No note ${id}`);
    return details;
  }

  async titles(scope: NoteScope = { kind: 'all' }): Promise<string[]> {
    return (await this.core.notes.list({ scope, sort: 'title' })).map(({ title }) => title);
  }

  async conflictBodies(): Promise<string[]> {
    const scope = { kind: 'notebook', id: CONFLICTS_NOTEBOOK_ID } as const;
    return Promise.all((await this.core.notes.list({ scope })).map(({ id }) => this.bodyOf(id)));
  }

  async notebookPaths(): Promise<string[]> {
    return (await this.core.notebooks.list()).map(({ path }) => path.join('/'));
  }

  /** The names of the tables in whose rows this text stands. */
  async tablesHolding(text: string): Promise<string[]> {
    const { database } = this.ports;
    const tables = await database.query("SELECT name FROM sqlite_schema WHERE type = 'table'", []);
    const found = [];
    for (const { name } of tables as { name: string }[]) {
      if (JSON.stringify(await database.query(`SELECT * FROM ${name}`, [])).includes(text))
        found.push(name);
    }
    return found;
  }

  encryptionStatus(): Promise<EncryptionStatus> {
    return this.core.encryption.status();
  }

  async incidents(): Promise<IncidentKind[]> {
    return (await this.encryptionStatus()).incidents.map(({ kind }) => kind);
  }

  async pending(): Promise<number> {
    return (await this.core.sync.standing()).pending;
  }
}

export async function syncInTurn(...devices: Device[]): Promise<void> {
  for (const device of devices) await device.sync();
}

export interface TwoDevices {
  server: TestServer;
  phone: Device;
  laptop: Device;
  noteId: string;
}

/** Two devices of one account that both hold the note "Trip", whose body is "Go". */
export async function twoDevicesWithNote(note: NewNote = {}): Promise<TwoDevices> {
  const server = await TestServer.start();
  const [phone, laptop] = [await Device.signedIn(server), await Device.signedIn(server)];
  const noteId = await phone.add('Trip', { body: 'Go', ...note });
  await syncInTurn(phone, laptop);
  return { server, phone, laptop, noteId };
}

/** The same, after the phone has turned encryption on and the laptop has been unlocked. */
export async function twoEncryptedDevices(): Promise<TwoDevices & { recoveryKey: string }> {
  const devices = await twoDevicesWithNote();
  const recoveryKey = await devices.phone.core.encryption.enable(MASTER_PASSWORD);
  await devices.phone.sync();
  await devices.laptop.core.encryption.unlock(MASTER_PASSWORD);
  await devices.laptop.sync();
  return { ...devices, recoveryKey };
}
