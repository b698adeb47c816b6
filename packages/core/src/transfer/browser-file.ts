import type { InputFile } from '@shn/formats';

/** A browser's `File`. For one from a folder, pass its `webkitRelativePath` or the like. */
export function inputFromBrowserFile(file: File, path: string = file.name): InputFile {
  return {
    path,
    size: file.size,
    modifiedAt: new Date(file.lastModified),
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}
