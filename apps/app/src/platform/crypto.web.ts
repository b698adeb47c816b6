import { nonExtractableKeyStore, webPrimitives, type Ports } from '@shn/core';
import { createStore, del, get, set } from 'idb-keyval';
import { STORAGE_NAME } from './page.web';

const store = createStore(`${STORAGE_NAME} keys`, 'keys');

export const cryptoPorts: Pick<Ports, 'crypto' | 'keyStore'> = {
  crypto: webPrimitives,
  keyStore: nonExtractableKeyStore({
    get: (name) => get(name, store),
    set: (name, key) => set(name, key, store),
    del: (name) => del(name, store),
  }),
};
