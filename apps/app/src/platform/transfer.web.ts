import { download } from './download.web';
import type { TransferTools, WithTransferTools } from './types';

const deliver: TransferTools['deliver'] = async ({ name }, write) => {
  // A browser moves blobs to disk when they outgrow its memory.
  const parts: Blob[] = [];
  const result = await write((chunk) => Promise.resolve(void parts.push(new Blob([chunk]))));
  download(new Blob(parts), name);
  return result;
};

export const withTransferTools: WithTransferTools = async (job) => {
  const { importNotes, exportNotes, portableZips } = await import('./transfer-chunk.web');
  return job({ importNotes, exportNotes, zips: portableZips, deliver });
};
