import type { Secrets } from '@shn/core';
import { createStore, del, get, set } from 'idb-keyval';
import { STORAGE_NAME } from './page.web';

const store = createStore(`${STORAGE_NAME} secrets`, 'secrets');

export const secrets: Secrets = {
  get: async (name) => (await get<string>(name, store)) ?? null,
  set: (name, value) => set(name, value, store),
  remove: (name) => del(name, store),
};
