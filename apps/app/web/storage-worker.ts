// The web's database and files. Browsers allow quick, synchronous file access only in a worker.
import initSqlite, { type OpfsSAHPoolDatabase, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose, proxy, transfer } from 'comlink';
import type {
  BrowserDatabase,
  BrowserFiles,
  StorageWorker,
} from '../src/platform/storage-worker-types';

/** A tab that has just closed holds its files for a moment longer than its lock. */
const OPEN_ATTEMPTS = 30;
/** In SQLite's words, which the core recognises. */
const DISK_FULL = 'database or disk is full';

async function retrying<Result>(work: () => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await work();
    } catch (error) {
      if (attempt === OPEN_ATTEMPTS) throw error;
      await new Promise((resolve) => setTimeout(resolve, 100));
    }
  }
}

async function findDatabase(folder: string): Promise<BrowserDatabase> {
  const sqlite = await initSqlite();
  // Without `preserveOnInitFailure`, a failed attempt would delete the database.
  const options = {
    directory: `${folder}/database`,
    preserveOnInitFailure: true,
    forceReinitIfPreviouslyFailed: true,
  };
  let pool: SAHPoolUtil | undefined;
  let db: OpfsSAHPoolDatabase | undefined;
  const whileOpen = <Result>(work: (open: OpfsSAHPoolDatabase) => Result) =>
    explained(() => {
      if (!db) throw new Error('The database is not open');
      return work(db);
    });
  return {
    async open() {
      const files = (pool ??= await retrying(() => sqlite.installOpfsSAHPoolVfs(options)));
      await retrying(() => files.unpauseVfs());
      db = new files.OpfsSAHPoolDb('/notes.sqlite');
      // With no shared memory, a write-ahead log needs the exclusive mode.
      db.exec('PRAGMA locking_mode = EXCLUSIVE');
    },
    query: (sql, params) =>
      whileOpen((open) => open.selectObjects(sql, params.length > 0 ? params : undefined)),
    exec: (script) => whileOpen((open) => void open.exec(script)),
    close: () =>
      explained(() => {
        db?.close();
        db = undefined;
        pool?.pauseVfs();
      }),
  };
}

/** SQLite knows a write past the browser's quota only as an I/O error. */
function explained<Result>(work: () => Result): Promise<Result> {
  return Promise.resolve()
    .then(work)
    .catch((error: unknown) => {
      throw String(error).includes('SQLITE_IOERR') ? new Error(DISK_FULL, { cause: error }) : error;
    });
}

async function openFiles(folder: string): Promise<BrowserFiles> {
  const root = await navigator.storage.getDirectory();
  const home = await root.getDirectoryHandle(folder, { create: true });
  const files = await home.getDirectoryHandle('files', { create: true });
  const blob = async (name: string) => (await files.getFileHandle(name)).getFile();
  const nullIfMissing = (error: unknown) => {
    if (error instanceof DOMException && error.name === 'NotFoundError') return null;
    throw error;
  };

  return {
    blob,
    size: (name) => blob(name).then(({ size }) => size, nullIfMissing),
    async read(name, offset, length) {
      const buffer = await (await blob(name)).slice(offset, offset + length).arrayBuffer();
      return transfer(new Uint8Array(buffer), [buffer]);
    },
    async write(name, offset, bytes) {
      const file = await (
        await files.getFileHandle(name, { create: true })
      ).createSyncAccessHandle();
      try {
        if (file.write(bytes, { at: offset }) < bytes.length) throw new Error(DISK_FULL);
        file.flush();
      } finally {
        file.close();
      }
    },
    remove: (name) =>
      files
        .removeEntry(name)
        .catch(nullIfMissing)
        .then(() => undefined),
  };
}

const storage: StorageWorker = {
  findDatabase: (folder: string) => findDatabase(folder).then(proxy),
  openFiles: (folder: string) => openFiles(folder).then(proxy),
};
expose(storage);
