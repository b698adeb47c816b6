import { storedFile } from './files';
import { shareFile } from './share-file';
import type { FileAccess } from './types';

export const fileAccess: FileAccess = {
  url: ({ localName }) => Promise.resolve(storedFile(localName).uri),
  open: ({ localName, filename, mime }) => shareFile(storedFile(localName), filename, mime),
};
