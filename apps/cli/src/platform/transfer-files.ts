import type { InputFile, Sink } from '@shn/core/transfer';
import { readdirSync, statSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { basename, dirname, join, resolve } from 'node:path';
import { readRange } from './read-range';

/** Holds no more than it must, since a folder may have a million files. */
class FileOnDisk implements InputFile {
  constructor(
    private readonly root: string,
    readonly path: string,
    readonly size: number,
    readonly modifiedAt: number,
  ) {}

  read(offset: number, length: number): ReturnType<InputFile['read']> {
    return readRange(`${this.root}/${this.path}`, offset, length);
  }
}

/** A file, or every file under a folder. Links inside a folder are followed to files only. */
export function inputFilesAt(location: string): InputFile[] {
  const absolute = resolve(location);
  return filesUnder(dirname(absolute), basename(absolute));
}

function filesUnder(root: string, path: string): InputFile[] {
  const location = join(root, path);
  const stats = statSync(location);
  if (!stats.isDirectory()) return [new FileOnDisk(root, path, stats.size, stats.mtimeMs)];
  return readdirSync(location, { withFileTypes: true }).flatMap((child) => {
    const isFile = child.isSymbolicLink()
      ? statSync(join(location, child.name), { throwIfNoEntry: false })?.isFile()
      : child.isFile();
    const isWanted = isFile || (child.isDirectory() && child.name !== '.git');
    return isWanted ? filesUnder(root, `${path}/${child.name}`) : [];
  });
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
