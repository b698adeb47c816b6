import { Spool } from '@shn/formats';
import sql from 'sql-template-tag';
import { DAY_MS } from '../model/dates';
import type { TransferContext } from './context';

const KEY_PREFIX = 'scratch-';

/** An import's temporary files. Each is on record, so that those of a killed import go too. */
export class Scratch {
  private readonly names = new Set<string>();

  constructor(private readonly context: TransferContext) {}

  newSpool(): Spool {
    const { store, ports } = this.context;
    const name = KEY_PREFIX + ports.randomUuid();
    return new Spool({
      read: (offset, length) => ports.files.read(name, offset, length),
      write: async (offset, bytes) => {
        if (!this.names.has(name)) {
          this.names.add(name);
          await store.write((tx) => tx.run(sql`INSERT INTO device VALUES (${name}, ${tx.now})`));
        }
        await ports.files.write(name, offset, bytes);
      },
    });
  }

  /** Another process may be importing, so only old files are taken to be abandoned. */
  async remove(): Promise<void> {
    const { store, ports } = this.context;
    const dayAgo = new Date(ports.clock.now().getTime() - DAY_MS).toISOString();
    const abandoned = await store.read((db) =>
      db.column<string>(
        sql`SELECT key FROM device WHERE key LIKE ${`${KEY_PREFIX}%`} AND value < ${dayAgo}`,
      ),
    );
    for (const name of [...this.names, ...abandoned]) {
      await ports.files.remove(name);
      await store.write((tx) => tx.run(sql`DELETE FROM device WHERE key = ${name}`));
    }
  }
}
