import type { Files } from '@shn/core';
import { constants } from 'node:fs';
import { mkdir, open, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { nullIfMissing } from './missing-file';

export function openFiles(folder: string): Files {
  return {
    size: (name) => stat(join(folder, name)).then(({ size }) => size, nullIfMissing),

    async read(name, offset, length) {
      const file = await open(join(folder, name));
      try {
        const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
        return buffer.subarray(0, bytesRead);
      } finally {
        await file.close();
      }
    },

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
