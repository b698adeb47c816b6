import { createWriter, type WriteId } from '@shn/protocol';
import { Mutex } from 'async-mutex';
import { createNanoEvents } from 'nanoevents';
import { ALONE, CoreError } from '../model';
import type { GiveWay, Log, Ports, Siblings, Stop } from '../model';
import type { DeviceValue } from './device-value';
import { migrate, needsMigration, refuseNewerData } from './migrations';
import { listTablesInUse, takeFromShelf } from './shelves';
import { Queries, raw, sql } from './sql';
import { rebuildSearch } from './text-index';
import { TOPICS, Transaction, type Change, type Hooks } from './transaction';

type StorePorts = Pick<Ports, 'database' | 'clock' | 'randomUuid' | 'giveWay' | 'log' | 'siblings'>;

/**
 * A commit is on disk before it is announced, and what is deleted is overwritten. The page size only
 * takes before the log is turned on; it fits most notes on one page.
 */
const CONNECTION_SETTINGS = `
  PRAGMA page_size = 8192; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON;
  PRAGMA cache_size = -32000; PRAGMA temp_store = MEMORY; PRAGMA wal_autocheckpoint = 8000; PRAGMA journal_size_limit = 67108864;`;

/** As SQLite, Node, browsers, Android and iOS say it. */
const DISK_FULL =
  /disk is full|SQLITE_FULL|ENOSPC|QuotaExceeded|No space left|out of space|enough space/;

/** The device's database: one caller at a time, whole transactions, and news after each commit. */
export class Store {
  readonly log: Log;
  readonly giveWay: GiveWay;
  readonly siblings: Siblings;
  private readonly turn = new Mutex();
  private readonly events = createNanoEvents<{ change: (change: Change) => void }>();
  private readonly queries: Queries;
  private readonly stopListening: Stop;
  private nextWriteId: () => WriteId;
  private isConnectionSetUp = false;

  private constructor(
    private readonly ports: StorePorts,
    private readonly hooks: Hooks,
  ) {
    this.log = ports.log;
    this.giveWay = ports.giveWay;
    this.siblings = ports.siblings ?? ALONE;
    this.queries = new Queries(ports.database);
    this.nextWriteId = createWriter(ports.randomUuid());
    this.stopListening = this.siblings.onNews((news) => {
      const change = news as Change;
      if (change.topics.has('account')) this.becomeNewWriter();
      this.events.emit('change', change);
    });
  }

  static async open(ports: StorePorts, hooks: Hooks): Promise<Store> {
    const store = new Store(ports, hooks);
    if (await store.inTurn(() => needsMigration(ports.database)))
      await store.write((tx) => migrate(tx, ports.database));
    return store;
  }

  read<Result>(work: (db: Queries) => Promise<Result>): Promise<Result> {
    return this.inTurn(() => work(this.queries));
  }

  get<Value>(value: DeviceValue<Value>): Promise<Value | null> {
    return this.read((db) => value.get(db));
  }

  /** Runs `work` in one transaction. It must use `tx`: calling the store again would never return. */
  async write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const { database } = this.ports;
    const [result, change] = await this.inTurn(async () => {
      const tx = new Transaction(this.ports, this.hooks, this.nextWriteId);
      try {
        await database.exec('BEGIN IMMEDIATE');
        const result = await work(tx);
        await database.exec('COMMIT');
        return [result, tx.change] as const;
      } catch (error) {
        // After some failures, a full disk among them, SQLite has rolled back already.
        await database.exec('ROLLBACK').catch(this.log.failed('rolling back'));
        throw explainDiskFull(error);
      }
    });
    if (change.topics.size > 0) {
      this.siblings.tell(change);
      this.events.emit('change', change);
    }
    return result;
  }

  /** Empties every table in use, and fills them from a shelf if one is named. */
  async replaceAll(tx: Transaction, shelfId?: number): Promise<void> {
    for (const table of await listTablesInUse(tx)) await tx.run(sql`DELETE FROM ${raw(table)}`);
    await rebuildSearch(tx);
    for (const topic of TOPICS) tx.announce(topic);
    if (shelfId) await takeFromShelf(tx, shelfId, (to) => migrate(tx, this.ports.database, to));
    this.becomeNewWriter();
  }

  /** Rewrites the file, so that nothing that was deleted stays in it. */
  compact(): Promise<void> {
    return this.inTurn(() => this.ports.database.exec('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)'));
  }

  onChange(listener: (change: Change) => void): Stop {
    return this.events.on('change', listener);
  }

  close(): Promise<void> {
    this.stopListening();
    return this.turn.runExclusive(() => this.ports.database.close());
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.turn.runExclusive(() =>
      this.siblings.withDatabase(async (isReopened) => {
        if (isReopened) this.isConnectionSetUp = false;
        if (!this.isConnectionSetUp) await this.setUpConnection();
        return work();
      }),
    );
  }

  private async setUpConnection(): Promise<void> {
    // Asked first, so that not even a setting is changed in a newer version's database.
    await refuseNewerData(this.ports.database);
    await this.ports.database.exec(CONNECTION_SETTINGS);
    this.isConnectionSetUp = true;
  }

  /** A writer's later writes claim to build on its earlier ones, which a change of account may have removed. */
  private becomeNewWriter(): void {
    this.nextWriteId = createWriter(this.ports.randomUuid());
  }
}

export function explainDiskFull(error: unknown): unknown {
  // It may tell of the server's disk.
  if (error instanceof CoreError) return error;
  return DISK_FULL.test(String(error)) ? new CoreError('storage-full', { cause: error }) : error;
}
