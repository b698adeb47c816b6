import type { NewFile } from '@shn/core';
import type { Pickers } from './types';

export function fromBrowserFile(file: File): NewFile {
  return {
    filename: file.name,
    mime: file.type,
    size: file.size,
    content: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

export const pickers: Pickers = {
  files: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        multiple: true,
      });
      input.onchange = input.oncancel = () =>
        resolve(Array.from(input.files ?? [], fromBrowserFile));
      input.click();
    }),
};
