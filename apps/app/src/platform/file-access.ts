import { storedFile } from './files';
import { viewFile } from './share-file';
import type { FileAccess } from './types';

export const fileAccess: FileAccess = {
  url: ({ localName }) => Promise.resolve(storedFile(localName).uri),
  open: ({ localName, filename, mime }) => viewFile(storedFile(localName), filename, mime),
};
