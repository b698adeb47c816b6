import { parseResourceId, type UploadState } from '@shn/protocol';
import type { Context } from '../context/context';
import { listReadable } from '../tables/shared-files';
import { FileStore } from './file-store';

export interface Located {
  files: FileStore;
  state: UploadState;
}

/** Finds each resource in the user's own folder, or else in that of the owner of a note that they can see. */
export async function locate(
  { db, filesFolder }: Context,
  userId: string,
  ids: string[],
): Promise<Located[]> {
  const fileIdOf = (id: string) => parseResourceId(id).fileId;
  const readable = new Map<string, Awaited<ReturnType<typeof listReadable>>>();
  for (const row of await listReadable(db, userId, ids.map(fileIdOf)))
    readable.set(row.file_id, [...(readable.get(row.file_id) ?? []), row]);
  const own = new FileStore(filesFolder, userId);

  const find = async (id: string): Promise<Located> => {
    const found = { files: own, state: await own.state(id) };
    for (const { owner_id, item_id } of readable.get(fileIdOf(id)) ?? []) {
      const files = new FileStore(filesFolder, owner_id);
      const { complete, received } = await files.state(id);
      if (!complete) continue;
      (found.state.sharedIn ??= []).push(item_id);
      if (found.state.complete) continue;
      found.files = files;
      found.state.borrowedBytes = received;
    }
    return found;
  };
  return Promise.all(ids.map(find));
}
