import type { Bytes } from '@shn/core';
import { closeSync, fstatSync, openSync, readSync } from 'node:fs';

/** Blocks, since an import makes thousands of small reads and the command has nothing else to do. */
// eslint-disable-next-line @typescript-eslint/require-await -- `async` turns throws into rejections.
export async function readRange(file: string, offset: number, length: number): Promise<Bytes> {
  const descriptor = openSync(file, 'r');
  try {
    const bytes = new Uint8Array(
      Math.max(0, Math.min(length, fstatSync(descriptor).size - offset)),
    );
    return bytes.subarray(0, readSync(descriptor, bytes, 0, bytes.length, offset));
  } finally {
    closeSync(descriptor);
  }
}
