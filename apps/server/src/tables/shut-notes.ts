// A restored server may not know who has lost access to a note since the backup. It then shuts the
// note's links and shares, until a device of the owner's has sent what it knows.
import { sql, type RawBuilder } from 'kysely';
import { insertAll } from '../database/insert-all';
import type { Db, Tables } from '../database/schema';

export type ShutNote = Tables['shut_notes'];

/** Whether the item that a row of `table` names is shut or, for a member, the notebook that it is in. */
export function isShut(table: 'memberships' | 'links'): RawBuilder<boolean> {
  const ids =
    table === 'links' ? sql`links.item_id` : sql`memberships.item_id, memberships.space_id`;
  return sql`EXISTS (SELECT 1 FROM shut_notes AS shut
    WHERE shut.owner_id = ${sql.table(table)}.owner_id AND shut.item_id IN (${ids}))`;
}

/** Whether a row of `memberships` lets its user see the item now. */
export const grantsAccess = sql<boolean>`(role = 'owner' OR (role != 'revoked' AND NOT ${isShut('memberships')}))`;

/** The ids of the shut notes that a user owns or is a member of. */
export async function listShutNotes(db: Db, userId: string): Promise<string[]> {
  // A cross join keeps SQLite from going through the user's whole feed.
  const rows = await db
    .selectFrom('shut_notes')
    .crossJoin('memberships')
    .select('shut_notes.item_id')
    .whereRef('memberships.item_id', '=', 'shut_notes.item_id')
    .whereRef('memberships.owner_id', '=', 'shut_notes.owner_id')
    .where('user_id', '=', userId)
    .where('role', '!=', 'revoked')
    .orderBy('shut_notes.item_id')
    .execute();
  return rows.map(({ item_id }) => item_id);
}

export function listAllShutNotes(db: Db): Promise<ShutNote[]> {
  return db.selectFrom('shut_notes').selectAll().execute();
}

export function shutNotes(tx: Db, notes: ShutNote[]): Promise<void> {
  return insertAll(tx, 'shut_notes', notes);
}

export async function unshutNotes(tx: Db, ownerId: string, ids: string[]): Promise<void> {
  await tx
    .deleteFrom('shut_notes')
    .where('owner_id', '=', ownerId)
    .where('item_id', 'in', ids)
    .execute();
}
