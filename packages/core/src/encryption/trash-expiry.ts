import sql from 'sql-template-tag';
import type { Transaction } from '../store/transaction';

/**
 * Trash expires by the server's dates, which nothing authenticates. So with encryption on, an item
 * counts from no earlier than its own time of deletion, and not at all if a forged tombstone put it
 * there. Returns the time to purge by.
 */
export async function distrustServerTime(tx: Transaction, serverTime: Date): Promise<Date> {
  await tx.run(sql`
    WITH trashed AS (
      SELECT id, deleted_at FROM notes WHERE state = 'trashed'
      UNION ALL SELECT id, deleted_at FROM notebooks WHERE deleted_at IS NOT NULL)
    UPDATE items SET stored_at = iif(payload ->> 'heldSince' = deleted_at, NULL, deleted_at)
    FROM trashed WHERE items.id = trashed.id AND stored_at IS NOT NULL
      AND (stored_at < deleted_at OR payload ->> 'heldSince' = deleted_at)`);
  return serverTime < tx.time ? serverTime : tx.time;
}
