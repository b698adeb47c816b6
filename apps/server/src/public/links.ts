import { LIMITS, type Link, type LostLink, type NewLink } from '@shn/protocol';
import { randomUUID } from 'node:crypto';
import type { Caller } from '../accounts/sessions';
import { newToken } from '../accounts/tokens';
import type { Context } from '../context';
import type { Db, Tables } from '../database/schema';
import { lockUsers, transact } from '../database/transaction';
import { keysChanged, readActiveKeyId } from '../encryption/keyring';
import { ApiError } from '../http/api-error';
import { appendToFeed } from '../items/feed';
import { enqueue } from '../jobs/queue';
import { findRevoked, recordRevoked } from '../shares/revocations';
import { loadOwnNote, type NoteRow } from '../shares/user-shares';
import { pruneRenditions } from './renditions';

function describe(row: Omit<Tables['links'], 'snapshot' | 'owner_id'>): Link {
  const { id, item_id: noteId, token, key_id: keyId, wrapped_key: wrappedKey } = row;
  return {
    ...{ id, noteId, type: 'public', permission: 'read', token, createdAt: row.created_at },
    expiresAt: row.expires_at ?? undefined,
    seal: keyId && wrappedKey ? { keyId, wrappedKey } : undefined,
  };
}

export async function listLinks(db: Db, ownerId: string, noteIds: string[]): Promise<Link[]> {
  if (noteIds.length === 0) return [];
  const rows = await db
    .selectFrom('links')
    .select(['id', 'item_id', 'token', 'created_at', 'expires_at', 'key_id', 'wrapped_key'])
    .where('owner_id', '=', ownerId)
    .where('item_id', 'in', noteIds)
    .orderBy('created_at')
    .execute();
  return rows.map(describe);
}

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
    const added = await tx.insertInto('links').ignore().values(row).executeTakeFirst();
    if (!added.numInsertedOrUpdatedRows)
      throw new ApiError('invalid-request', 'That link is taken');
    await tellOwner(tx, note);
  });
  context.changes.announceChange([userId], caller);
  if (!seal) await enqueue(context, { kind: 'render-page', payload: row.id });
  return describe(row);
}

/** Returns false if the caller has no such link. */
export async function revokeLink(context: Context, caller: Caller, id: string): Promise<boolean> {
  const { userId } = caller;
  const wasFound = await transact(context.db, async (tx) => {
    await lockUsers(tx, [userId]);
    const link = await findOwnLink(tx, userId, id);
    if (!link) return false;
    await tx.deleteFrom('links').where('id', '=', id).execute();
    await recordRevoked(tx, [id]);
    await tellOwner(tx, await loadOwnNote(tx, userId, link.item_id));
    return true;
  });
  if (!wasFound) return false;
  context.changes.announceChange([userId], caller);
  await pruneRenditions(context);
  return true;
}

/** For notes that are deleted for good: whoever brings one back does not bring its links. */
export async function endLinksOf(tx: Db, ownerId: string, noteIds: string[]): Promise<void> {
  const ids = (await listLinks(tx, ownerId, noteIds)).map(({ id }) => id);
  if (ids.length === 0) return;
  await tx.deleteFrom('links').where('id', 'in', ids).execute();
  await recordRevoked(tx, ids);
}

export async function replaceSnapshot(
  db: Db,
  userId: string,
  id: string,
  snapshot: string | null,
): Promise<void> {
  const link = await findOwnLink(db, userId, id);
  if (!link?.key_id) throw new ApiError('not-found', 'There is no such encrypted link');
  await db.updateTable('links').set({ snapshot }).where('id', '=', id).execute();
}

function findOwnLink(db: Db, userId: string, id: string) {
  return db
    .selectFrom('links')
    .select(['item_id', 'key_id'])
    .where('id', '=', id)
    .where('owner_id', '=', userId)
    .executeTakeFirst();
}

/** A note's links come with it in its owner's feed. */
function tellOwner(tx: Db, { id, owner_id, bytes }: NoteRow): Promise<void> {
  return appendToFeed(tx, owner_id, [
    { user_id: owner_id, item_id: id, owner_id, role: 'owner', share_id: null, bytes },
  ]);
}
