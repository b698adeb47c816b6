import type { Ports } from '../model';
import type { Contract } from './contract';

const failure = (work: Promise<unknown>) => work.then(() => 'no error', String);

export const DATABASE_CONTRACT: Contract<Pick<Ports, 'database'>> = {
  'values come back as they were bound': {
    run: ({ database }) =>
      database.query('SELECT ? AS text, ? AS whole, ? AS absent', ["😀 '; --", 2 ** 40, null]),
    expected: [{ text: "😀 '; --", whole: 2 ** 40, absent: null }],
  },
  'a statement takes as many parameters as SQLite allows': {
    run: ({ database }) =>
      database.query(
        `SELECT count(*) AS count FROM (VALUES ${Array(32_766).fill('(?)').join()})`,
        Array<number>(32_766).fill(1),
      ),
    expected: [{ count: 32_766 }],
  },
  'a transaction spans calls, and rolls back': {
    async run({ database }) {
      await database.exec('CREATE TABLE t (n); BEGIN IMMEDIATE');
      const inserted = await database.query('INSERT INTO t VALUES (?)', [1]);
      await database.exec('ROLLBACK');
      return [inserted, await database.query('SELECT * FROM t', [])];
    },
    expected: [[], []],
  },
  'full-text search is there': {
    async run({ database }) {
      await database.exec(`CREATE VIRTUAL TABLE s USING fts5 (text, content = '', contentless_delete = 1);
        INSERT INTO s (rowid, text) VALUES (7, 'Résumé')`);
      return database.query('SELECT rowid FROM s WHERE s MATCH ?', ['resume']);
    },
    expected: [{ rowid: 7 }],
  },
  "a failure carries SQLite's message": {
    run: async ({ database }) =>
      (await failure(database.query('SELECT * FROM absent', []))).includes('no such table'),
    expected: true,
  },
};

export const FILES_CONTRACT: Contract<Pick<Ports, 'files'>> = {
  'a file is written in parts, rewritten in place and read by range': {
    async run({ files }) {
      await files.write('a.bin', 0, Uint8Array.of(1, 2, 3));
      await files.write('a.bin', 3, Uint8Array.of(4, 5));
      await files.write('a.bin', 1, Uint8Array.of(9));
      const ranges = [
        await files.read('a.bin', 1, 2),
        await files.read('a.bin', 3, 99),
        await files.read('a.bin', 5, 1),
      ];
      return [await files.size('a.bin'), ...ranges.map((bytes) => [...bytes])];
    },
    expected: [5, [9, 3], [4, 5], []],
  },
  'an empty file differs from a missing one': {
    async run({ files }) {
      await files.write('empty', 0, new Uint8Array());
      const before = await files.size('empty');
      await files.remove('empty');
      await files.remove('empty');
      return [before, await files.size('empty')];
    },
    expected: [0, null],
  },
};

export const SECRETS_CONTRACT: Contract<Pick<Ports, 'secrets'>> = {
  'secrets are kept, replaced and removed': {
    async run({ secrets }) {
      await secrets.set('session', 'first');
      await secrets.set('session', '{"é":"😀"}');
      const kept = await secrets.get('session');
      await secrets.remove('session');
      await secrets.remove('session');
      return [kept, await secrets.get('session')];
    },
    expected: ['{"é":"😀"}', null],
  },
};

export const IDS_CONTRACT: Contract<Pick<Ports, 'randomUuid'>> = {
  'ids are lower-case UUIDs, and differ': {
    run: ({ randomUuid }) =>
      Promise.resolve([/^[0-9a-f-]{36}$/.test(randomUuid()), randomUuid() === randomUuid()]),
    expected: [true, false],
  },
};

/** What the core relies on. It is run against the Node, phone and web adapters alike. */
export const PORT_CONTRACT: Contract<Ports> = {
  ...DATABASE_CONTRACT,
  ...FILES_CONTRACT,
  ...SECRETS_CONTRACT,
  ...IDS_CONTRACT,
};

/** Work that never gave way in this long has frozen the screen. */
const LONGEST_WORK_MS = 2000;

/** For a platform that takes turns. */
export const TURNS_CONTRACT: Contract<Pick<Ports, 'giveWay' | 'clock'>> = {
  'other work runs in the middle of a long job': {
    async run({ giveWay, clock }) {
      const other = { hasRun: false };
      const stop = clock.after(0, () => (other.hasRun = true));
      const end = clock.now().getTime() + LONGEST_WORK_MS;
      while (!other.hasRun && clock.now().getTime() < end) await giveWay();
      stop();
      return other.hasRun;
    },
    expected: true,
  },
};
