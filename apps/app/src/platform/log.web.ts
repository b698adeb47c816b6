import { RollingLog } from '@shn/core';
import { STORAGE_NAME } from './page.web';

const KEY = `${STORAGE_NAME} log`;

export const log = new RollingLog({
  read: () => localStorage.getItem(KEY) ?? '',
  write: (text) => localStorage.setItem(KEY, text),
});
