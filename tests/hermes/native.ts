/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- The calls' types are read off these objects. */
import { openDatabase } from '@shn/cli/platform';
import type { Bytes, Database, SqlValue } from '@shn/core';
import { unzipSync, zipSync } from 'fflate';
import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from 'node:crypto';
import type { Hash } from 'node:crypto';
import { EMAIL } from '../support/account';
import { quickCrypto } from '../support/quick-crypto';
import { TestServer } from '../support/server';
import type { Tree } from '../transfer/support';

/** `name` finds its bytes; `path` is what the user, or an archive, calls it. */
export interface StoredFile {
  name: string;
  path: string;
  size: number;
}

export type ImmediateCalls = Native['immediate'];
export type DeferredCalls = Native['deferred'];

const TAG_BYTES = 16;
const { DateTimeFormat } = Intl;
const dateMethods = Object.getOwnPropertyDescriptors(Date.prototype);

/** All that a phone does outside of JavaScript, done by Node: real SQLite and a real server. */
export class Native {
  private readonly files = new Map<string, Buffer>();
  private readonly databases = new Map<string, Database>();
  private readonly secrets = new Map<string, string | null>();
  private readonly hashes: Hash[] = [];
  private readonly accounts = new Set([EMAIL]);
  private server: TestServer | undefined;

  constructor(private readonly inputs: Tree) {}

  readonly immediate = {
    inputs: () => this.store('input', this.inputs),
    fileSize: (name: string) => this.files.get(name)?.length ?? null,
    readFile: (name: string, offset: number, length: number) =>
      this.bytesOf(name).subarray(offset, offset + length) as Bytes,
    writeFile: (name: string, offset: number, bytes: Uint8Array) => {
      const old = this.bytesOf(name);
      const parts = [old.subarray(0, offset), bytes, old.subarray(offset + bytes.length)];
      this.files.set(name, Buffer.concat(parts));
    },
    removeFile: (name: string) => void this.files.delete(name),

    randomUuid: (): string => randomUUID(),
    randomBytes: (length: number): Bytes => randomBytes(length),
    startHash: () => this.hashes.push(createHash('sha256')) - 1,
    addToHash: (id: number, bytes: Uint8Array) => void this.hashes[id]?.update(bytes),
    finishHash: (id: number) => this.hashes[id]?.digest() as Bytes,
    toBase64: (bytes: Bytes) => quickCrypto.toBase64(bytes),
    fromBase64: (text: string) => quickCrypto.fromBase64(text),
    encrypt(key: Bytes, nonce: Bytes, plain: Bytes, label: Bytes): Bytes {
      const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(label);
      return Buffer.concat([cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
    },
    decrypt(key: Bytes, nonce: Bytes, sealed: Bytes, label: Bytes): Bytes {
      const cipher = createDecipheriv('aes-256-gcm', key, nonce, { authTagLength: TAG_BYTES });
      cipher.setAAD(label).setAuthTag(sealed.subarray(-TAG_BYTES));
      return Buffer.concat([cipher.update(sealed.subarray(0, -TAG_BYTES)), cipher.final()]);
    },

    timeZone: () => new DateTimeFormat().resolvedOptions().timeZone,
    dateParts: (time: number, locales: string | string[], options: object) =>
      new DateTimeFormat(locales, options).formatToParts(time),
    formatDate: (
      method: 'toLocaleString' | 'toLocaleDateString',
      time: number,
      locales: string | string[],
      options: object,
    ) => dateMethods[method].value?.call(new Date(time), locales, options),
  };

  readonly deferred = {
    query: (device: string, sql: string, params: SqlValue[]) =>
      this.databaseOf(device).query(sql, params),
    exec: (device: string, script: string) => this.databaseOf(device).exec(script),
    getSecret: (name: string) => Promise.resolve(this.secrets.get(name) ?? null),
    setSecret: (name: string, value: string | null) =>
      Promise.resolve(void this.secrets.set(name, value)),
    pbkdf2: (password: Bytes, salt: Bytes, rounds: number) =>
      quickCrypto.pbkdf2(password, salt, rounds),

    unzip: (name: string) => Promise.resolve(this.store(name, unzipSync(this.bytesOf(name)))),
    zip: (files: StoredFile[], name: string): Promise<StoredFile> => {
      const zipped = zipSync(
        Object.fromEntries(files.map((it) => [it.path, this.bytesOf(it.name)])),
      );
      this.files.set(name, Buffer.from(zipped));
      return Promise.resolve({ name, path: name, size: zipped.length });
    },

    ensureAccount: async (email: string) => {
      this.server ??= await TestServer.start();
      if (!this.accounts.has(email)) await this.server.addUser(email);
      this.accounts.add(email);
    },
    fetch: async (url: string, request: RequestInit) => {
      if (!this.server) throw new TypeError('There is no server');
      const response = await this.server.fetch(url, request);
      const { status, headers } = response;
      const answered = Object.fromEntries(headers);
      return headers.get('content-type')?.includes('json')
        ? { status, answered, text: await response.text() }
        : { status, answered, bytes: new Uint8Array(await response.arrayBuffer()) };
    },
  };

  async close(): Promise<void> {
    for (const database of this.databases.values()) await database.close();
    await this.server?.close();
  }

  private bytesOf(name: string): Buffer {
    return this.files.get(name) ?? Buffer.alloc(0);
  }

  private store(folder: string, tree: Tree): StoredFile[] {
    const files = Object.entries(tree).filter(([path]) => !path.endsWith('/'));
    return files.map(([path, content]) => {
      const [name, bytes] = [`${folder}/${path}`, Buffer.from(content)];
      this.files.set(name, bytes);
      return { name, path, size: bytes.length };
    });
  }

  private databaseOf(device: string): Database {
    const database = this.databases.get(device) ?? openDatabase(':memory:');
    this.databases.set(device, database);
    return database;
  }
}
