import { LIMITS, type Link, type LostLink, type NewLink } from '@shn/protocol';
import { randomUUID } from 'node:crypto';
import { newToken } from '../accounts/tokens';
import type { Caller } from '../context/caller';
import type { Context } from '../context/context';
import type { Db } from '../database/schema';
import { transact } from '../database/transaction';
import { ApiError, keysChanged } from '../http/api-error';
import { enqueue } from '../jobs/queue';
import { loadOwnNote, type SizedItem } from '../tables/items';
import { describeLink, endLinks, findOwnLink, insertLink, listLinks } from '../tables/links';
import { moveToEndOfFeed } from '../tables/memberships';
import { findRevoked } from '../tables/revocations';
import { lockUsers, readActiveKeyId } from '../tables/users';
import { pruneRenditions } from './renditions';

export function createLink(context: Context, caller: Caller, link: NewLink): Promise<Link> {
  const createdAt = context.now().toISOString();
  return putLink(context, caller, randomUUID(), { ...link, token: newToken(), createdAt });
}

/** Stores a new link, or one that a restore has lost. A repeat does no harm. */
export async function putLink(
  context: Context,
  caller: Caller,
  id: string,
  { noteId, token, createdAt, expiresAt, seal, snapshot }: LostLink,
): Promise<Link> {
  const { userId } = caller;
  if (expiresAt && new Date(expiresAt) <= context.now())
    throw new ApiError('invalid-request', "The expiry has passed, by the server's clock");
  const row = {
    ...{ id, token, owner_id: userId, item_id: noteId },
    created_at: createdAt,
    expires_at: expiresAt ?? null,
    key_id: seal?.keyId ?? null,
    wrapped_key: seal?.wrappedKey ?? null,
    snapshot: (seal && snapshot) ?? null,
  };
  await transact(context.db, async (tx) => {
    await lockUsers(tx, [userId]);
    const note = await loadOwnNote(tx, userId, noteId);
    if (note.deleted || (await findRevoked(tx, [id])).length > 0)
      throw new ApiError('not-found', 'The note has been deleted, or the link revoked');
    if (await findOwnLink(tx, userId, id)) return;
    if (seal?.keyId !== (await readActiveKeyId(tx, userId))) throw keysChanged();
    if ((await listLinks(tx, userId, [noteId])).length >= LIMITS.linksPerNote)
      throw new ApiError('invalid-request', `A note may have up to ${LIMITS.linksPerNote} links`);
    if (!(await insertLink(tx, row))) throw new ApiError('invalid-request', 'That link is taken');
    await appendToOwnersFeed(tx, note);
  });
  context.changes.announceChange([userId], caller);
  if (!seal) await enqueue(context, { kind: 'render-page', payload: row.id });
  return describeLink(row);
}

/** Returns false if the caller has no such link. */
export async function revokeLink(context: Context, caller: Caller, id: string): Promise<boolean> {
  const { userId } = caller;
  const wasFound = await transact(context.db, async (tx) => {
    await lockUsers(tx, [userId]);
    const link = await findOwnLink(tx, userId, id);
    if (!link) return false;
    await endLinks(tx, [id]);
    await appendToOwnersFeed(tx, await loadOwnNote(tx, userId, link.item_id));
    return true;
  });
  if (!wasFound) return false;
  context.changes.announceChange([userId], caller);
  await pruneRenditions(context);
  return true;
}

/** A note's links come with it in its owner's feed. */
function appendToOwnersFeed(tx: Db, { id, owner_id }: SizedItem): Promise<void> {
  return moveToEndOfFeed(tx, owner_id, id);
}
