import type { Files } from '@shn/core';
import { constants } from 'node:fs';
import { mkdir, open, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { nullIfMissing } from './missing-file';
import { readRange } from './read-range';

export function openFiles(folder: string): Files {
  return {
    size: (name) => stat(join(folder, name)).then(({ size }) => size, nullIfMissing),

    read: (name, offset, length) => readRange(join(folder, name), offset, length),

    async write(name, offset, bytes) {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      const file = await open(join(folder, name), constants.O_WRONLY | constants.O_CREAT, 0o600);
      try {
        for (let done = 0; done < bytes.length;) {
          done += (await file.write(bytes, done, undefined, offset + done)).bytesWritten;
        }
        await file.datasync();
      } finally {
        await file.close();
      }
    },

    remove: (name) => rm(join(folder, name), { force: true }),
  };
}
