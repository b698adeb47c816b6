import { parseResourceId, resourceIdOf } from '@shn/protocol';
import type { Context } from '../context/context';
import type { Db } from '../database/schema';
import { ApiError } from '../http/api-error';
import { sumItemBytes } from '../tables/memberships';
import { addToCounter, readUser, updateUser } from '../tables/users';
import { sumVersionBytes } from '../tables/versions';
import { FileStore } from './file-store';

/** Text may pass the quota by a tenth, so that an account full of files can write and tidy up. */
const ALLOWANCE = { file: 1, text: 1.1 };

/** The bytes by which the account may still grow. Negative if it is over its quota. */
export async function roomOf(
  db: Db,
  userId: string,
  kind: keyof typeof ALLOWANCE,
): Promise<number> {
  const { quota_bytes, file_bytes } = await readUser(db, userId);
  if (quota_bytes === null) return Infinity;
  return quota_bytes * ALLOWANCE[kind] - file_bytes - (await sumItemBytes(db, userId));
}

/** History gets what notes and files leave of the quota, and never counts against them. */
export async function roomForHistory(db: Db, userId: string): Promise<number> {
  const room = await roomOf(db, userId, 'file');
  return room === Infinity ? room : room - (await sumVersionBytes(db, userId));
}

/** Runs `upload`, which stores the resource `id` under `name`, if the whole file fits. Counts what arrives. */
export async function withinQuota<T>(
  { db, filesFolder }: Context,
  userId: string,
  { id, name, size }: { id: string; name: string; size: number },
  upload: () => Promise<T>,
): Promise<T> {
  const files = new FileStore(filesFolder, userId);
  const { fileId, form } = parseResourceId(id);
  const before = await files.state(name);
  // While encryption is turned on or off, a file replaces its other form.
  const replaced = await files.state(resourceIdOf(fileId, form === 'plain' ? 'sealed' : 'plain'));
  const isReplacement = name === id && replaced.complete && size <= replaced.received * 1.01 + 1024;
  const present = await files.state(id);
  const isThere = before.complete || (present.complete && size <= present.received);
  const growth = isThere || isReplacement ? 0 : size - before.received;
  if (growth > 0 && growth > (await roomOf(db, userId, 'file')))
    throw new ApiError('quota-exceeded', 'This account has used all of its storage');
  try {
    return await upload();
  } finally {
    const arrived = (await files.state(name)).received - before.received;
    await addToCounter(db, userId, 'file_bytes', arrived);
  }
}

/** Sets the running total right, after files were removed. */
export async function recountFiles({ db, filesFolder }: Context, userId: string): Promise<void> {
  const files = new FileStore(filesFolder, userId);
  let file_bytes = 0;
  for (const id of await files.list()) file_bytes += (await files.state(id)).received;
  await updateUser(db, userId, { file_bytes });
}
