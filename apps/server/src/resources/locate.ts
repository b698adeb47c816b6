import { parseResourceId, type UploadState } from '@shn/protocol';
import type { Context } from '../context/context';
import { findLenders } from '../tables/file-grants';
import { FileStore } from './file-store';

export interface Located {
  files: FileStore;
  state: UploadState;
}

/** Finds each resource in the user's own folder, or else where a shared note lets them read it. */
export async function locate(
  { db, filesFolder }: Context,
  userId: string,
  ids: string[],
): Promise<Located[]> {
  const fileIdOf = (id: string) => parseResourceId(id).fileId;
  const lenders = await findLenders(db, userId, ids.map(fileIdOf));
  const own = new FileStore(filesFolder, userId);

  const find = async (id: string): Promise<Located> => {
    const state = await own.state(id);
    const holders = state.complete ? [] : lenders.filter(({ file_id }) => file_id === fileIdOf(id));
    for (const { holder_id } of holders) {
      const files = new FileStore(filesFolder, holder_id);
      const { complete, received } = await files.state(id);
      if (complete) return { files, state: { ...state, borrowedBytes: received } };
    }
    return { files: own, state };
  };
  return Promise.all(ids.map(find));
}
