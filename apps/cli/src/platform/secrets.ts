import type { Secrets } from '@shn/core';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { nullIfMissing } from './missing-file';

/** Files that only their owner can read, as SSH keeps its keys: cron has no keychain to ask. */
export function openSecrets(folder: string): Secrets {
  return {
    get: (name) => readFile(join(folder, name), 'utf8').catch(nullIfMissing),

    async set(name, value) {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      const draft = join(folder, `${name}.${process.pid}`);
      await writeFile(draft, value, { mode: 0o600, flush: true });
      await rename(draft, join(folder, name));
    },

    remove: (name) => rm(join(folder, name), { force: true }),
  };
}
