import { FILE_FORMS, resourceIdOf } from '@shn/protocol';
import type { Caller } from '../context/caller';
import type { Context } from '../context/context';
import { ApiError } from '../http/api-error';
import { FileStore } from '../resources/file-store';
import { findHolder, putGrant } from '../tables/file-grants';
import { findAccess } from '../tables/items';
import { listOtherReaders } from '../tables/memberships';

/** Makes the caller the holder of those of a note's files that their present holder lacks. */
export async function lendFiles(
  { db, filesFolder, changes }: Context,
  caller: Caller,
  noteId: string,
  fileIds: string[],
): Promise<void> {
  const note = await findAccess(db, caller.userId, noteId);
  if (!note || note.role === 'read')
    throw new ApiError('forbidden', 'Only those who write a note lend it files');

  const grant = { owner_id: note.owner_id, item_id: noteId };
  for (const file_id of fileIds) {
    const holder = await findHolder(db, { ...grant, file_id });
    if (holder && (await holds(new FileStore(filesFolder, holder), file_id))) continue;
    await putGrant(db, { ...grant, file_id, holder_id: caller.userId });
  }
  const readers = await listOtherReaders(db, caller.userId, [noteId]);
  changes.announceChange([caller.userId, ...readers], caller);
}

async function holds(files: FileStore, fileId: string): Promise<boolean> {
  const states = await Promise.all(
    FILE_FORMS.map((form) => files.state(resourceIdOf(fileId, form))),
  );
  return states.some(({ complete }) => complete);
}
