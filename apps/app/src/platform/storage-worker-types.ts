import type { Database, Files } from '@shn/core';
import type { ProxyMarked } from 'comlink';

/** Only one tab can have it open. After `close` it can be opened again. */
export interface BrowserDatabase extends Database {
  open(): Promise<void>;
}

export interface BrowserFiles extends Files {
  /** Backed by the file on disk, so even a large one costs no memory. */
  blob(name: string): Promise<Blob>;
}

/** What `web/storage-worker.ts` offers the page. */
export interface StorageWorker {
  findDatabase(folder: string): Promise<BrowserDatabase & ProxyMarked>;
  openFiles(folder: string): Promise<BrowserFiles & ProxyMarked>;
}
