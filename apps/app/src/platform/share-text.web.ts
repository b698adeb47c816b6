import { download } from './download.web';
import type { ShareText } from './types';

export const shareText: ShareText = (text, filename) => {
  download(new Blob([text]), filename);
  return Promise.resolve();
};
