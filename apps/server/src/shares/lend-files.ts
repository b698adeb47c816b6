import { FILE_FORMS, resourceIdOf } from '@shn/protocol';
import type { Caller } from '../accounts/sessions';
import type { Context } from '../context';
import { ApiError } from '../http/api-error';
import { itemsVisibleTo } from '../items/access';
import { FileStore } from '../resources/file-store';
import { membersOf } from './members';

/** Has a note's members look in a writer's folder for those of these files that they cannot find. */
export async function lendFiles(
  { db, filesFolder, changes }: Context,
  caller: Caller,
  noteId: string,
  fileIds: string[],
): Promise<void> {
  const note = await itemsVisibleTo(db, caller.userId)
    .select(['items.id', 'items.owner_id', 'roster', 'left_share_ids'])
    .where('item_id', '=', noteId)
    .where('memberships.role', '!=', 'read')
    .executeTakeFirst();
  if (!note) throw new ApiError('forbidden', 'Only those who write a note lend it files');

  const grant = { owner_id: note.owner_id, item_id: noteId };
  for (const file_id of fileIds) {
    const present = await db
      .selectFrom('file_grants')
      .select('holder_id')
      .where((is) => is.and({ ...grant, file_id }))
      .executeTakeFirst();
    if (present && (await holds(new FileStore(filesFolder, present.holder_id), file_id))) continue;
    await db
      .replaceInto('file_grants')
      .values({ ...grant, file_id, holder_id: caller.userId })
      .execute();
  }
  changes.announceChange([note.owner_id, ...membersOf(note).map(({ userId }) => userId)], caller);
}

async function holds(files: FileStore, fileId: string): Promise<boolean> {
  const states = await Promise.all(
    FILE_FORMS.map((form) => files.state(resourceIdOf(fileId, form))),
  );
  return states.some(({ complete }) => complete);
}
