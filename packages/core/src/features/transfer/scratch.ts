import { Spool } from '@shn/formats';
import { DAY_MS } from '../../model';
import { DeviceValue } from '../../store';
import type { TransferContext } from './context';

const onRecord = new DeviceValue<[name: string, madeAt: string][]>('scratch files');

/** An import's temporary files. Each is on record, so that those of a killed import go too. */
export class Scratch {
  private readonly names = new Set<string>();

  constructor(private readonly context: TransferContext) {}

  newSpool(): Spool {
    const { store, ports } = this.context;
    const name = `scratch-${ports.randomUuid()}`;
    return new Spool({
      read: (offset, length) => ports.files.read(name, offset, length),
      write: async (offset, bytes) => {
        if (!this.names.has(name)) {
          this.names.add(name);
          await store.write(async (tx) =>
            onRecord.set(tx, [...((await onRecord.get(tx)) ?? []), [name, tx.now]]),
          );
        }
        await ports.files.write(name, offset, bytes);
      },
    });
  }

  /** Another process may be importing, so only old files are taken to be abandoned. */
  async remove(): Promise<void> {
    const { store, ports } = this.context;
    const dayAgo = new Date(ports.clock.now().getTime() - DAY_MS).toISOString();
    await store.write(async (tx) => {
      const files = (await onRecord.get(tx)) ?? [];
      const inUse = files.filter(([name, madeAt]) => madeAt >= dayAgo && !this.names.has(name));
      for (const file of files) if (!inUse.includes(file)) await ports.files.remove(file[0]);
      await onRecord.set(tx, inUse);
    });
  }
}
