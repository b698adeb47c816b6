import { exportNotes, importNotes } from '@shn/core/transfer';
import { Directory, File, Paths } from 'expo-file-system';
import { removeIfThere, writeFile } from './files';
import { shareFile } from './share-file';
import type { WithTransferTools } from './types';
import { nativeZips } from './zips';

export const withTransferTools: WithTransferTools = async (job) => {
  const scratch = new Directory(Paths.cache, 'transfer');
  // A job that the system ended has left its files behind.
  removeIfThere(scratch);
  scratch.create();
  try {
    return await job({
      importNotes,
      exportNotes,
      zips: nativeZips(scratch),
      async deliver({ name, mime }, write) {
        const file = new File(scratch, 'export');
        const result = await writeFile(file, write);
        await shareFile(file, name, mime);
        return result;
      },
    });
  } finally {
    scratch.delete();
  }
};
