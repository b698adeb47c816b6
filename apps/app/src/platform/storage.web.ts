import type { Siblings } from '@shn/core';
import { wrap } from 'comlink';
import { DatabaseTurns } from './database-turns.web';
import { accessFiles } from './file-access.web';
import { NoStorageError } from './no-storage';
import { APP_URL, STORAGE_NAME } from './page.web';
import type { StorageWorker } from './storage-worker-types';
import type { AppPorts } from './types';

type Storage = Pick<AppPorts, 'database' | 'files' | 'fileAccess' | 'siblings'>;

/** Starts this tab's worker for the database and the files, which all tabs share. */
export async function openStorage(onWaiting: () => void): Promise<Storage> {
  await requireStorage();
  // Metro would try to bundle `new Worker(new URL(…))`.
  const worker = new Worker(`${APP_URL.href}storage-worker.js`, { type: 'module' });
  const failure = new Promise<never>((_resolve, reject) => {
    worker.onerror = () => reject(new Error('The storage worker could not be loaded'));
  });
  const storage = wrap<StorageWorker>(worker);

  // WebKit may keep a page for Back, but takes its locks away.
  addEventListener('pagehide', ({ persisted }) => persisted && worker.terminate());
  addEventListener('pageshow', ({ persisted }) => persisted && location.reload());

  const open = async (): Promise<Storage> => {
    const database = await storage.findDatabase(STORAGE_NAME);
    const files = await storage.openFiles(STORAGE_NAME);
    const turns = new DatabaseTurns(database, onWaiting);
    return {
      database: {
        query: (sql, params) => database.query(sql, params),
        exec: (script) => database.exec(script),
        close: () => turns.leave(),
      },
      files,
      fileAccess: accessFiles(files),
      siblings: otherTabs(turns),
    };
  };
  return Promise.race([open(), failure]);
}

async function requireStorage(): Promise<void> {
  try {
    await navigator.storage.getDirectory();
  } catch (cause) {
    throw new NoStorageError(cause);
  }
}

function otherTabs(turns: DatabaseTurns): Siblings {
  const channel = new BroadcastChannel(`${STORAGE_NAME} changes`);
  return {
    withDatabase: (work) => turns.run(work),
    inTurn: (kind, work) => navigator.locks.request(`${STORAGE_NAME} ${kind}`, work),
    tell: (news) => channel.postMessage(news),
    onNews(listener) {
      channel.onmessage = ({ data }: MessageEvent<object>) => listener(data);
      return () => (channel.onmessage = null);
    },
  };
}
