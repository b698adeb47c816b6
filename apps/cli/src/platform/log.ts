import { RollingLog } from '@shn/core';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export function openLog(folder: string): RollingLog {
  const path = join(folder, 'log.txt');
  return new RollingLog({
    read: () => (existsSync(path) ? readFileSync(path, 'utf8') : ''),
    write: (text) => writeFileSync(path, text, { mode: 0o600 }),
  });
}
