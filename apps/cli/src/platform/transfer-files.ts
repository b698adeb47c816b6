import type { InputFile, Sink } from '@shn/core/transfer';
import { closeSync, openSync, readdirSync, readSync, statSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';

/** A file, or every file under a folder. Links inside a folder are followed to files only. */
export function inputFilesAt(
  location: string,
  path: string = basename(resolve(location)),
): InputFile[] {
  const stats = statSync(location);
  if (!stats.isDirectory()) {
    const read: InputFile['read'] = (offset, length) =>
      Promise.resolve().then(() =>
        readRange(location, offset, Math.max(0, Math.min(length, stats.size - offset))),
      );
    return [{ path, size: stats.size, modifiedAt: stats.mtime, read }];
  }
  return readdirSync(location, { withFileTypes: true }).flatMap((child) => {
    const inside = join(location, child.name);
    const isFile = child.isSymbolicLink()
      ? statSync(inside, { throwIfNoEntry: false })?.isFile()
      : child.isFile();
    const isWanted = isFile || (child.isDirectory() && child.name !== '.git');
    return isWanted ? inputFilesAt(inside, `${path}/${child.name}`) : [];
  });
}

// Synchronous, since a vault is thousands of small files and the command has nothing else to do.
function readRange(file: string, offset: number, length: number) {
  const descriptor = openSync(file, 'r');
  try {
    const bytes = new Uint8Array(length);
    return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
  } finally {
    closeSync(descriptor);
  }
}

const WRITE_BYTES = 1024 * 1024;

/** Replaces `file` only once all of it is on disk, so a failed backup never spoils the last one. */
export async function writeWhole<Result>(
  file: string,
  write: (sink: Sink) => Promise<Result>,
): Promise<Result> {
  const partial = `${file}.${process.pid}.partial`;
  const handle = await open(partial, 'wx', 0o600);
  try {
    let [chunks, size]: [Uint8Array[], number] = [[], 0];
    const flush = async () => {
      const bytes = Buffer.concat(chunks);
      [chunks, size] = [[], 0];
      await handle.appendFile(bytes);
    };
    const result = await write(async (chunk) => {
      chunks.push(chunk);
      if ((size += chunk.length) >= WRITE_BYTES) await flush();
    });
    await flush();
    await handle.sync();
    await handle.close();
    await rename(partial, file);
    return result;
  } catch (error) {
    await handle.close();
    await rm(partial, { force: true });
    throw error;
  }
}
