import { download } from './download.web';
import type { BrowserFiles } from './storage-worker-types';
import type { FileAccess } from './types';

const SVG = 'image/svg+xml';
/** Any type that ends in `+xml` would be opened as a document. */
const PLAIN_MEDIA = /^(image|audio|video)\/[\w.-]+$/;

/** A `blob:` address shares the app's origin, so nothing that could hold a script gets one. */
export function accessFiles(files: BrowserFiles): FileAccess {
  // Attachments never change, and an address to one on disk costs no memory.
  const urls = new Map<string, string>();
  return {
    async url({ localName, mime }) {
      const blob = await files.blob(localName);
      if (mime === SVG) return `data:${SVG},${encodeURIComponent(await blob.text())}`;
      const type = PLAIN_MEDIA.test(mime) ? mime : 'application/octet-stream';
      const url = urls.get(localName) ?? URL.createObjectURL(blob.slice(0, blob.size, type));
      urls.set(localName, url);
      return url;
    },
    open: async ({ localName, filename }) => download(await files.blob(localName), filename),
  };
}
