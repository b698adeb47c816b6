// A restored server may not know who has lost access to a note since the backup. It then shuts the
// note's links and shares, until a device of the owner's has sent what it knows.
import { sql, type RawBuilder } from 'kysely';
import type { Caller } from '../accounts/sessions';
import type { Context } from '../context';
import type { Db } from '../database/schema';
import { lockUsers, transact } from '../database/transaction';
import { endShares, parseIds, shareIdsOf, tellMembers } from './members';

/** Whether the note that a row of `table` names is shut. */
export function isShut(table: 'memberships' | 'links'): RawBuilder<boolean> {
  return sql`EXISTS (SELECT 1 FROM shut_notes AS shut
    WHERE shut.owner_id = ${sql.table(table)}.owner_id AND shut.item_id = ${sql.table(table)}.item_id)`;
}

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

/** Opens those of these notes that are the caller's, and gives them to their members again. */
export async function reopenNotes(
  { db, changes }: Context,
  caller: Caller,
  noteIds: string[],
): Promise<void> {
  const { userId } = caller;
  const told = await transact(db, async (tx) => {
    await lockUsers(tx, [userId]);
    const notes = await tx
      .selectFrom('shut_notes as shut')
      .innerJoin('items', (join) =>
        join.onRef('items.owner_id', '=', 'shut.owner_id').onRef('id', '=', 'shut.item_id'),
      )
      .innerJoin('memberships', (join) =>
        join.onRef('user_id', '=', 'shut.owner_id').onRef('memberships.item_id', '=', 'id'),
      )
      .select(['id', 'items.owner_id', 'roster', 'left_share_ids', 'bytes', 'demoted_ids'])
      .where('shut.owner_id', '=', userId)
      .where('shut.item_id', 'in', noteIds)
      .execute();
    await tx
      .deleteFrom('shut_notes')
      .where('owner_id', '=', userId)
      .where('item_id', 'in', noteIds)
      .execute();
    const opened = [];
    for (const note of notes) {
      // This device missed that they were made readers, and the server cannot rewrite a signed roster.
      const promoted = shareIdsOf(note, 'edit').filter((id) =>
        parseIds(note.demoted_ids).includes(id),
      );
      opened.push({ row: await endShares(tx, note, promoted), bytes: note.bytes });
    }
    return tellMembers(tx, opened);
  });
  changes.announceChange(told, caller);
}
