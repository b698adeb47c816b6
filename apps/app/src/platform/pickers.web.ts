import { fromEvent, type FileWithPath } from 'file-selector';
import type { PickedFile, Pickers } from './types';

export function fromBrowserFile(file: FileWithPath): PickedFile {
  const read = async (offset: number, length: number) =>
    new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
  const path = file.path?.replace(/^\.?\//, '') ?? (file.webkitRelativePath || file.name);
  return {
    path,
    filename: file.name,
    mime: file.type,
    size: file.size,
    modifiedAt: file.lastModified,
    read,
    content: read,
  };
}

function pick(options: { multiple: true } | { webkitdirectory: true }): Promise<PickedFile[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
    input.hidden = true;
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? [], fromBrowserFile));
      input.remove();
    };
    // Outside the page, WebKit collects it as garbage while the chooser is open.
    document.body.append(input);
    input.click();
  });
}

export const pickers: Pickers = {
  files: () => pick({ multiple: true }),
  folder: () => pick({ webkitdirectory: true }),

  onDrop(listener) {
    // Left alone, the browser would leave the app to show the file.
    const accept = (event: DragEvent) => {
      if (event.defaultPrevented || !event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      if (event.type === 'drop')
        void fromEvent(event).then((files) =>
          listener((files as FileWithPath[]).map(fromBrowserFile)),
        );
    };
    const listening = new AbortController();
    for (const type of ['dragover', 'drop'] as const) addEventListener(type, accept, listening);
    return () => listening.abort();
  },
};
