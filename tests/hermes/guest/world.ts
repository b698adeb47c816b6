import { createCore, type Core } from '@shn/core';
import { entryOf, exportNotes, FormatError, importNotes } from '@shn/core/transfer';
import type { ExportFormat, ImportSummary, InputFile, Zips } from '@shn/core/transfer';
import { EMAIL, PASSWORD } from '../../support/account';
import type { StoredFile } from '../native';
import type { Bridge } from './bridge';
import { portsOver } from './ports';

/** What a scenario can use. It runs on Hermes too, so it has nothing of Node's. */
export class World {
  readonly measure: Bridge['measure'];
  private names = 0;

  constructor(private readonly bridge: Bridge) {
    this.measure = (name, work) => bridge.measure(name, work);
  }

  device(): Promise<Core> {
    return createCore(portsOver(this.bridge, this.newName()));
  }

  async signedIn(email: string = EMAIL): Promise<Core> {
    const core = await this.device();
    await this.bridge.deferred.ensureAccount(email);
    await core.account.signIn({ url: 'https://notes.example.org', email, password: PASSWORD });
    return core;
  }

  /** The files that the scenario was given. */
  inputs(): InputFile[] {
    return this.bridge.immediate.inputs().map((file) => this.opened(file));
  }

  importInto(core: Core, files: InputFile[]): Promise<ImportSummary> {
    return importNotes(core, files, { zips: this.zips });
  }

  async exportFrom(core: Core, format: ExportFormat): Promise<InputFile> {
    const file = { name: this.newName(), path: 'export', size: 0 };
    const sink = (chunk: Uint8Array) => Promise.resolve().then(() => this.append(file, chunk));
    await exportNotes(core, { format, zips: this.zips, sink });
    return this.opened(file);
  }

  /** As on a phone, native code packs and unpacks whole files. */
  private readonly zips: Zips = {
    open: async (input) => {
      const { name } = await this.copy(entryOf(input));
      const files = await this.bridge.deferred.unzip(name).catch((cause: unknown) => {
        throw new FormatError('cut-off', input.path, { cause });
      });
      return files.map((file) => entryOf(this.opened(file)));
    },
    write: async (entries, sink) => {
      const files: StoredFile[] = [];
      for await (const entry of entries) files.push(await this.copy(entry));
      const archive = this.opened(await this.bridge.deferred.zip(files, this.newName()));
      for await (const chunk of entryOf(archive).chunks()) await sink(chunk);
    },
  };

  private async copy({ path, chunks }: ReturnType<typeof entryOf>): Promise<StoredFile> {
    const file = { name: this.newName(), path, size: 0 };
    for await (const chunk of chunks()) this.append(file, chunk);
    return file;
  }

  private append(file: StoredFile, chunk: Uint8Array): void {
    this.bridge.immediate.writeFile(file.name, file.size, chunk);
    file.size += chunk.length;
  }

  private opened({ name, path, size }: StoredFile): InputFile {
    const read: InputFile['read'] = (offset, length) =>
      Promise.resolve(this.bridge.immediate.readFile(name, offset, length));
    return { path, size, read };
  }

  private newName(): string {
    return `name-${++this.names}`;
  }
}
