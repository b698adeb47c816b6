import { RollingLog } from '@shn/core';
import { File, Paths } from 'expo-file-system';

const file = () => new File(Paths.document, 'log.txt');

export const log = new RollingLog({
  read: () => (file().exists ? file().textSync() : ''),
  write: (text) => file().write(text),
});
