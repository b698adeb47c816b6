// A file lives in the folder of the owner of the note that lists it, whoever uploads it.
import { parseResourceId, resourceIdOf, type UploadPart, type UploadState } from '@shn/protocol';
import { createHash } from 'node:crypto';
import type { Caller } from '../context/caller';
import type { Context } from '../context/context';
import { ApiError, keysChanged } from '../http/api-error';
import { listItemStates } from '../tables/items';
import { listReaders, prove } from '../tables/shared-files';
import { addToCounter, readActiveKeyId } from '../tables/users';
import { FileStore } from './file-store';
import { withinQuota } from './quota';

/** Where an upload goes. */
export interface Destination {
  ownerId: string;
  noteIds: string[];
  files: FileStore;
  /** The name that its parts are stored under. An editor's is their own until the file is whole. */
  name: string;
}

/** `sharedIn` names notes of one owner, which the uploader may write. Without it, the file is their own. */
export async function findDestination(
  { db, filesFolder }: Context,
  userId: string,
  id: string,
  sharedIn: string | undefined,
): Promise<Destination> {
  const noteIds = sharedIn ? [...new Set(sharedIn.split(','))] : [];
  const notes = noteIds.length > 0 ? await listItemStates(db, userId, noteIds) : [];
  const ownerId = notes[0]?.owner_id ?? userId;
  const mayWrite = ({ owner_id, role, is_shut }: (typeof notes)[number]) =>
    owner_id === ownerId && (role === 'owner' || (role === 'edit' && !is_shut));
  if (notes.length < noteIds.length || !notes.every(mayWrite))
    throw new ApiError('forbidden', 'Only those who write a note give it files');

  const { fileId, form } = parseResourceId(id);
  // No id has an underscore.
  const staged = `_${createHash('sha256').update(`${userId} ${fileId}`).digest('hex').slice(0, 32)}`;
  const name = ownerId === userId ? id : resourceIdOf(staged, form);
  return { ownerId, noteIds, files: new FileStore(filesFolder, ownerId), name };
}

/** Takes in one part. `size` is that of the whole file, or the most that it may be. */
export async function receivePart(
  context: Context,
  caller: Caller,
  {
    id,
    size,
    part,
    body,
  }: { id: string; size: number; part: UploadPart; body: AsyncIterable<Buffer> },
): Promise<UploadState> {
  const { db, filesFolder, changes } = context;
  const destination = await findDestination(context, caller.userId, id, part.sharedIn);
  const { ownerId, noteIds, files, name } = destination;
  const { fileId: file_id, form } = parseResourceId(id);
  if (form === 'plain' && (await readActiveKeyId(db, ownerId))) throw keysChanged();

  const state = await withinQuota(context, ownerId, { id, name, size }, () =>
    files.receive(name, part, body),
  );
  if (!state.complete) return { ...state, id };
  if (name !== id) {
    await adopt(context, destination, id);
    // A restore then changes the mark of the uploader's folder, and so has their devices look for this file.
    await new FileStore(filesFolder, caller.userId).create();
  }
  for (const item_id of noteIds) await prove(db, { owner_id: ownerId, item_id, file_id });
  // Other devices have the note already, and are waiting for its file.
  changes.announceChange(
    new Set([caller.userId, ...(await listReaders(db, ownerId, file_id))]),
    caller,
  );
  return { ...state, id };
}

/**
 * Makes an editor's upload the owner's file. If the owner has a file of that id, which may be a private one,
 * it is never replaced: the upload then only shows that the editor has the same.
 */
async function adopt(
  { db }: Context,
  { ownerId, files, name }: Destination,
  id: string,
): Promise<void> {
  if (!(await files.hasAnyForm(parseResourceId(id).fileId))) return files.rename(name, id);
  const [staged, present] = [await files.state(name), await files.state(id)];
  const isSame = present.complete && (await files.hash(name)) === (await files.hash(id));
  await files.remove(name);
  await addToCounter(db, ownerId, 'file_bytes', -staged.received);
  if (!present.complete) throw keysChanged();
  if (!isSame) throw new ApiError('forbidden', "The note's owner has another file under this id");
}
