// The web's database and files. Browsers allow quick, synchronous file access only in a worker.
import type { Database } from '@shn/core';
import initSqlite from '@sqlite.org/sqlite-wasm';
import { expose, proxy, transfer } from 'comlink';
import type { BrowserFiles, StorageWorker } from '../src/platform/storage-worker-types';

/** A tab that has just closed holds its files for a moment longer than its lock. */
const OPEN_ATTEMPTS = 30;
/** In SQLite's words, which the core recognises. */
const DISK_FULL = 'database or disk is full';

async function openDatabase(folder: string): Promise<Database> {
  const sqlite = await initSqlite();
  // Without `preserveOnInitFailure`, a failed attempt would delete the database.
  const options = {
    directory: `${folder}/database`,
    preserveOnInitFailure: true,
    forceReinitIfPreviouslyFailed: true,
  };
  const openPool = (attempt = 1): ReturnType<typeof sqlite.installOpfsSAHPoolVfs> =>
    sqlite.installOpfsSAHPoolVfs(options).catch(async (error: unknown) => {
      if (attempt === OPEN_ATTEMPTS) throw error;
      await new Promise((resolve) => setTimeout(resolve, 100));
      return openPool(attempt + 1);
    });

  const db = new (await openPool()).OpfsSAHPoolDb('/notes.sqlite');
  // With no shared memory, a write-ahead log needs the exclusive mode.
  db.exec('PRAGMA locking_mode = EXCLUSIVE');
  return {
    query: (sql, params) =>
      explained(() => db.selectObjects(sql, params.length > 0 ? params : undefined)),
    exec: (script) => explained(() => void db.exec(script)),
    close: () => explained(() => db.close()),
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
  openDatabase: (folder: string) => openDatabase(folder).then(proxy),
  openFiles: (folder: string) => openFiles(folder).then(proxy),
};
expose(storage);
