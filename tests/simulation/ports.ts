/* eslint-disable @typescript-eslint/require-await -- The ports are asynchronous, and memory is not. */
import type { Files, Socket } from '@shn/core';
import { MemoryDatabase } from '../support/memory-database';
import { TestNetwork } from '../support/network';
import type { TestServer } from '../support/server';
import type { Stored } from './past';

// Nothing here waits for a disk or a socket, so things happen in one order and a seed replays.

/** Real SQLite, which also tells of each version of a note that is stored in it. */
export class WatchedDatabase extends MemoryDatabase {
  watch(listener: (stored: Omit<Stored, 'email'>) => void): void {
    this.sqlite.function('tell', (json: string) => listener(JSON.parse(json) as Stored));
    this.keepWatching();
  }

  /** Notes that come back from being set aside bring a table of their own. */
  keepWatching(): void {
    this.sqlite.exec(`
      CREATE TEMP TRIGGER IF NOT EXISTS watching BEFORE INSERT ON items WHEN new.type = 'note' BEGIN
        SELECT tell(json_object(
          'noteId', new.id, 'lineage', json(new.lineage), 'after', json(new.payload),
          'before', json((SELECT json_object('lineage', json(lineage), 'payload', json(payload))
            FROM items WHERE id = new.id))));
      END`);
  }
}

export function filesInMemory(): Files {
  const files = new Map<string, Buffer>();
  return {
    size: async (name) => files.get(name)?.length ?? null,
    async read(name, offset, length) {
      const file = files.get(name);
      if (!file) throw new Error(`No file ${name}`);
      return new Uint8Array(file.subarray(offset, offset + length));
    },
    async write(name, offset, bytes) {
      const old = files.get(name) ?? Buffer.alloc(0);
      const parts = [old.subarray(0, offset), bytes, old.subarray(offset + bytes.length)];
      files.set(name, Buffer.concat(parts));
    },
    remove: async (name) => void files.delete(name),
  };
}

/** Its sockets reach the real relay inside this process, and what they bring waits to be let in. */
export class SimulatedNetwork extends TestNetwork {
  private readonly open = new Set<{ close(): void }>();
  private readonly arrivals: (() => void)[] = [];

  constructor(private readonly app: TestServer['app']) {
    super(null);
  }

  /** Returns whether anything was waiting. */
  letFramesIn(): boolean {
    const arrivals = this.arrivals.splice(0);
    for (const arrive of arrivals) arrive();
    return arrivals.length > 0;
  }

  /** What was on its way is lost. */
  dropSockets(): void {
    this.arrivals.length = 0;
    for (const socket of this.open) socket.close();
    this.open.clear();
  }

  override openSocket(url: string): Socket {
    const events = new EventTarget();
    const arrive = (type: string, data?: string) =>
      this.arrivals.push(() => events.dispatchEvent(new MessageEvent(type, { data })));
    const opening = this.app.injectWS(new URL(url).pathname).then((socket) => {
      this.open.add(socket);
      socket.on('message', (frame: Buffer) => arrive('message', frame.toString()));
      socket.on('close', () => arrive('close'));
      arrive('open');
      return socket;
    });
    return {
      send: (frame) => void opening.then((socket) => socket.send(frame)),
      close: () => void opening.then((socket) => socket.close()),
      addEventListener: events.addEventListener.bind(events) as Socket['addEventListener'],
    };
  }
}
