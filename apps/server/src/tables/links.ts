import type { Link } from '@shn/protocol';
import { sql } from 'kysely';
import type { Db, Tables } from '../database/schema';
import { ApiError } from '../http/api-error';
import { recordRevoked, REVOKED_IDS } from './revocations';
import { isShut } from './shut-notes';

type LinkRow = Tables['links'];
export type LinkKey = Pick<LinkRow, 'id' | 'owner_id' | 'item_id'>;
/** What decides whether a link is still valid, and the lineage of its note. */
export type LinkTerms = LinkKey & Pick<LinkRow, 'key_id' | 'expires_at'> & { lineage: string };
type LinkWithNote = LinkTerms &
  Pick<LinkRow, 'token' | 'snapshot'> &
  Pick<Tables['items'], 'content' | 'file_ids'>;

const linksOfItem = sql`SELECT 1 FROM links WHERE links.owner_id = items.owner_id AND links.item_id = items.id`;
/** Conditions on a row of `items`. An emptied link is the only sign that an encrypted note is in Trash. */
export const HAS_LINK = sql<boolean>`EXISTS (${linksOfItem})`;
export const HAS_EMPTIED_LINK = sql<boolean>`EXISTS (${linksOfItem} AND links.key_id IS NOT NULL AND snapshot IS NULL)`;

export function describeLink(row: Omit<LinkRow, 'snapshot' | 'owner_id'>): Link {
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
  return rows.map(describeLink);
}

export function listAllLinks(db: Db): Promise<LinkKey[]> {
  return db.selectFrom('links').select(['id', 'owner_id', 'item_id']).execute();
}

export function findOwnLink(
  db: Db,
  owner_id: string,
  id: string,
): Promise<Pick<LinkRow, 'item_id' | 'key_id'> | undefined> {
  const link = db.selectFrom('links').where((is) => is.and({ id, owner_id }));
  return link.select(['item_id', 'key_id']).executeTakeFirst();
}

export function findLinkWithNote(
  db: Db,
  by: 'token' | 'id',
  value: string,
): Promise<LinkWithNote | undefined> {
  const link = linksWithNotes(db).where(`links.${by}`, '=', value);
  return link.select(['token', 'snapshot', 'content', 'file_ids']).executeTakeFirst();
}

export function listLinkTerms(db: Db, ids: string[]): Promise<LinkTerms[]> {
  return linksWithNotes(db).where('links.id', 'in', ids).execute();
}

/** Each link beside its note, unless that is deleted or shut, or its owner is disabled. */
function linksWithNotes(db: Db) {
  return db
    .selectFrom('links')
    .innerJoin('items', (join) =>
      join.onRef('items.owner_id', '=', 'links.owner_id').onRef('items.id', '=', 'links.item_id'),
    )
    .innerJoin('users', 'users.id', 'links.owner_id')
    .select(['links.id', 'links.owner_id', 'item_id', 'links.key_id', 'expires_at', 'lineage'])
    .where((is) => is.and({ deleted: 0, is_disabled: 0 }))
    .where((is) => is.not(isShut('links')));
}

/** Returns false if its id or its token is taken. */
export async function insertLink(db: Db, row: LinkRow): Promise<boolean> {
  const added = await db.insertInto('links').ignore().values(row).executeTakeFirst();
  return !!added.numInsertedOrUpdatedRows;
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

/** Deletes the links, and records that they may not come back. */
export async function endLinks(tx: Db, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await tx.deleteFrom('links').where('id', 'in', ids).execute();
  await recordRevoked(tx, ids);
}

/** Returns how many there were. */
export async function removeRevokedLinks(tx: Db): Promise<number> {
  const removed = await tx.deleteFrom('links').where('id', 'in', REVOKED_IDS).executeTakeFirst();
  return Number(removed.numDeletedRows);
}

export async function removeLinksNotUnder(db: Db, ownerId: string, keyId: string): Promise<void> {
  await db
    .deleteFrom('links')
    .where('owner_id', '=', ownerId)
    .where('key_id', 'is not', keyId)
    .execute();
}
