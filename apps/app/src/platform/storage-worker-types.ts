import type { Database, Files } from '@shn/core';
import type { ProxyMarked } from 'comlink';

export interface BrowserFiles extends Files {
  /** Backed by the file on disk, so even a large one costs no memory. */
  blob(name: string): Promise<Blob>;
}

/** What `web/storage-worker.ts` offers the page. */
export interface StorageWorker {
  openDatabase(folder: string): Promise<Database & ProxyMarked>;
  openFiles(folder: string): Promise<BrowserFiles & ProxyMarked>;
}
