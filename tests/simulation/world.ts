import { Device } from '../support/device';
import { quickCrypto } from '../support/quick-crypto';
import { TestServer } from '../support/server';
import { Random } from './random';

/** Devices, their server, and a ledger of what their user has written and deleted. */
export class World {
  /** Words that were saved and that the user has not deleted since. */
  readonly savedWords = new Set<string>();
  /** Requests that the network is still holding. */
  readonly delayed: (() => Promise<unknown>)[] = [];
  restoreBackup: (() => Promise<void>) | null = null;
  wasRolledBack = false;
  private wordCount = 0;

  private constructor(
    readonly random: Random,
    readonly server: TestServer,
    readonly devices: Device[],
  ) {}

  static async create(seed: number): Promise<World> {
    const random = new Random(seed);
    const world = new World(random, await TestServer.start(), []);
    for (let count = 2 + random.below(3); count > 0; count--) await world.addDevice();
    return world;
  }

  async addDevice(email?: string): Promise<Device> {
    const device = await Device.local({ randomUuid: this.random.uuid, crypto: quickCrypto });
    await device.signIn(this.server, email);
    this.devices.push(device);
    return device;
  }

  /** A word that no other text holds. The caller must save it. */
  newWord(): string {
    const word = `w${++this.wordCount}`;
    this.savedWords.add(word);
    return word;
  }

  /** The user saw this text and chose to delete it. */
  forget(text: string): void {
    for (const word of text.split(/\s/)) this.savedWords.delete(word);
  }

  async pickNote(device: Device, kind: 'all' | 'trash' = 'all'): Promise<string | undefined> {
    const notes = await device.core.notes.list({ scope: { kind } });
    return this.random.pick(notes.map(({ id }) => id).sort());
  }

  async pickNotebook(device: Device): Promise<string | undefined> {
    return this.random.pick(await device.core.notebooks.list())?.id;
  }

  async close(): Promise<void> {
    for (const device of this.devices) await device.core.close();
    await this.server.close();
  }
}
