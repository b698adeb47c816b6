// All that the web app keeps in a browser, in a form that no version of Chromium has a say in.
import type { Page } from '@playwright/test';

/** The device remembers its server's address, so that must be the same in every run. */
export const BROWSER_URL = 'http://notes.localhost';

export const flagsToReach = (serverUrl: string): string[] => [
  `--host-resolver-rules=MAP notes.localhost:80 ${new URL(serverUrl).host}`,
  '--no-proxy-server',
];

export interface BrowserStorage {
  /** The private file system, by path, in base64. */
  files: Record<string, string>;
  /** A key that cannot be exported is given by the bytes that it was made from. */
  records: {
    database: string;
    store: string;
    name: string;
    value: string | { rawKey: number[] };
  }[];
  localStorage: Record<string, string>;
}

// These are scripts, since the tools that run TypeScript add helpers that a page lacks.

/** Run it before the app, which imports its master key so that it can never be read again. */
export const REMEMBER_RAW_KEYS = `{
  const importKey = crypto.subtle.importKey.bind(crypto.subtle);
  const put = IDBObjectStore.prototype.put;
  const raws = new WeakMap();
  crypto.subtle.importKey = async (format, raw, ...rest) => {
    const bytes = [...new Uint8Array(raw)];
    const key = await importKey(format, raw, ...rest);
    raws.set(key, bytes);
    return key;
  };
  IDBObjectStore.prototype.put = function (value, name) {
    if (raws.has(value)) sessionStorage.setItem(name, JSON.stringify(raws.get(value)));
    return put.call(this, value, name);
  };
}`;

const SETTLED = `const settled = (request) => new Promise((resolve, reject) => {
  request.onsuccess = () => resolve(request.result);
  request.onerror = () => reject(request.error);
});`;

const READ = `(async () => {
  ${SETTLED}
  const storage = { files: {}, records: [], localStorage: { ...localStorage } };
  const walk = async (folder, prefix) => {
    for await (const [name, entry] of folder) {
      if (entry.kind === 'directory') await walk(entry, prefix + name + '/');
      else storage.files[prefix + name] = (await (await entry.getFile()).bytes()).toBase64();
    }
  };
  await walk(await navigator.storage.getDirectory(), '');
  for (const { name: database } of await indexedDB.databases()) {
    const opened = await settled(indexedDB.open(database));
    for (const store of opened.objectStoreNames) {
      const from = () => opened.transaction(store).objectStore(store);
      for (const name of await settled(from().getAllKeys())) {
        const kept = await settled(from().get(name));
        const value = kept instanceof CryptoKey ? { rawKey: JSON.parse(sessionStorage[name]) } : kept;
        storage.records.push({ database, store, name, value });
      }
    }
  }
  return storage;
})()`;

const WRITE = `(async (storage) => {
  ${SETTLED}
  Object.assign(localStorage, storage.localStorage);
  for (const [path, base64] of Object.entries(storage.files)) {
    const parts = path.split('/');
    let folder = await navigator.storage.getDirectory();
    for (const part of parts.slice(0, -1)) folder = await folder.getDirectoryHandle(part, { create: true });
    const file = await (await folder.getFileHandle(parts.at(-1), { create: true })).createWritable();
    await file.write(Uint8Array.fromBase64(base64));
    await file.close();
  }
  for (const { database, store, name, value } of storage.records) {
    const kept = value.rawKey
      ? await crypto.subtle.importKey('raw', Uint8Array.from(value.rawKey), 'AES-GCM', false, ['encrypt', 'decrypt'])
      : value;
    const opening = indexedDB.open(database);
    opening.onupgradeneeded = () => opening.result.createObjectStore(store);
    const opened = await settled(opening);
    await settled(opened.transaction(store, 'readwrite').objectStore(store).put(kept, name));
    opened.close();
  }
})`;

/** A page of the app's origin on which the app does not run. */
const leaveTheApp = (page: Page) => page.goto(`${BROWSER_URL}/api/ping`);

export async function readStorage(page: Page): Promise<BrowserStorage> {
  await leaveTheApp(page);
  return page.evaluate(READ);
}

export async function writeStorage(page: Page, storage: BrowserStorage): Promise<void> {
  await leaveTheApp(page);
  await page.evaluate(`${WRITE}(${JSON.stringify(storage)})`);
}
