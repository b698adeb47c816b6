/* eslint-disable @typescript-eslint/require-await -- `async` turns the module's throws into rejections. */
import type { Bytes, Files } from '@shn/core';
import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';

const attachments = () => new Directory(Paths.document, 'files');

export function storedFile(name: string): File {
  return new File(attachments(), name);
}

/**
 * For a path that we did not choose. `new File(folder, path)` leaves `[`, `]` and `|` unescaped in
 * the address, which Android then refuses.
 */
export function fileAt(folder: Directory, path: string): File {
  const escaped = path.split('/').map(encodeURIComponent).join('/');
  return new File(`${folder.uri.replace(/\/$/, '')}/${escaped}`);
}

export function removeIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function atOffset<Result>(
  handle: FileHandle,
  offset: number,
  work: (handle: FileHandle) => Result,
): Result {
  try {
    handle.offset = offset;
    return work(handle);
  } finally {
    handle.close();
  }
}

export async function readRange(file: File, offset: number, length: number): Promise<Bytes> {
  return atOffset(file.open(FileMode.ReadOnly), offset, (handle) => handle.readBytes(length));
}

export function openFiles(folder: Directory = attachments()): Files {
  const named = (name: string) => new File(folder, name);
  folder.create({ idempotent: true });
  return {
    async size(name) {
      const file = named(name);
      return file.exists ? file.size : null;
    },
    read: (name, offset, length) => readRange(named(name), offset, length),
    async write(name, offset, bytes) {
      const file = named(name);
      if (!file.exists) file.create();
      atOffset(file.open(), offset, (handle) => handle.writeBytes(bytes));
    },
    remove: async (name) => removeIfThere(named(name)),
  };
}

/** Creates `file`, and fills it with what `write` sends. */
export async function writeFile<Result>(
  file: File,
  write: (sink: (chunk: Bytes) => Promise<void>) => Promise<Result>,
): Promise<Result> {
  file.create({ intermediates: true });
  const handle = file.open();
  try {
    return await write(async (chunk) => handle.writeBytes(chunk));
  } finally {
    handle.close();
  }
}
