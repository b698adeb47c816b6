/* eslint-disable @typescript-eslint/require-await -- `async` turns the module's throws into rejections. */
import type { Files } from '@shn/core';
import { Directory, File, Paths, type FileHandle } from 'expo-file-system';

const folder = () => new Directory(Paths.document, 'files');

export function storedFile(name: string): File {
  return new File(folder(), name);
}

function atOffset<Result>(
  file: File,
  offset: number,
  work: (handle: FileHandle) => Result,
): Result {
  const handle = file.open();
  try {
    handle.offset = offset;
    return work(handle);
  } finally {
    handle.close();
  }
}

export function openFiles(): Files {
  folder().create({ idempotent: true });
  return {
    async size(name) {
      const file = storedFile(name);
      return file.exists ? file.size : null;
    },
    read: async (name, offset, length) =>
      atOffset(storedFile(name), offset, (handle) => handle.readBytes(length)),
    async write(name, offset, bytes) {
      const file = storedFile(name);
      if (!file.exists) file.create();
      atOffset(file, offset, (handle) => handle.writeBytes(bytes));
    },
    async remove(name) {
      const file = storedFile(name);
      if (file.exists) file.delete();
    },
  };
}
