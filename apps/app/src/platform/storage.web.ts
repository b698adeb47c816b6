import { wrap } from 'comlink';
import { accessFiles } from './file-access.web';
import { APP_URL, STORAGE_NAME } from './page.web';
import type { StorageWorker } from './storage-worker-types';
import { holdTabLock } from './tab-lock.web';
import type { AppPorts, Handover } from './types';

/** Starts the worker that owns the database and the files, once no other tab has them. */
export async function openStorage(
  handover: Handover,
): Promise<Pick<AppPorts, 'database' | 'files' | 'fileAccess'>> {
  // Metro would try to bundle `new Worker(new URL(…))`.
  const worker = new Worker(`${APP_URL.href}storage-worker.js`, { type: 'module' });
  const failure = new Promise<never>((_resolve, reject) => {
    worker.onerror = () => reject(new Error('The storage worker could not be loaded'));
  });
  const storage = wrap<StorageWorker>(worker);

  const open = async () => {
    await holdTabLock(handover, () => worker.terminate());
    const database = await storage.openDatabase(STORAGE_NAME);
    const files = await storage.openFiles(STORAGE_NAME);
    return { database, files, fileAccess: accessFiles(files) };
  };
  return Promise.race([open(), failure]);
}
