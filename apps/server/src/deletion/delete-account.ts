import type { AccountSummary } from '@shn/protocol';
import { rm } from 'node:fs/promises';
import { changeAccount } from '../accounts/change';
import type { Caller } from '../accounts/sessions';
import { summarise } from '../accounts/summary';
import type { Context } from '../context';
import { listTables, untyped } from '../database/tables';
import { transact } from '../database/transaction';
import { enqueueOnce } from '../jobs/queue';
import { FileStore } from '../resources/file-store';
import { recordRevoked } from '../shares/revocations';
import { dismissGuests, leaveShares } from './leave-shares';

/** A row with one of these columns belongs to that account, and goes with it. */
const OWNING_COLUMNS = ['user_id', 'owner_id'];

export async function listAccounts(context: Context, viewer?: Caller): Promise<AccountSummary[]> {
  const users = await context.db.selectFrom('users').selectAll().orderBy('email').execute();
  const accounts: AccountSummary[] = [];
  for (const user of users) accounts.push(await summarise(context, user, viewer));
  return accounts;
}

/** Removes everything that the server holds for the account. Its devices keep their notes. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  const { db, filesFolder } = context;
  await changeAccount(context, userId, { isDisabled: true });
  await leaveShares(context, userId);
  await dismissGuests(context, userId);
  await rm(new FileStore(filesFolder, userId).folder, { recursive: true, force: true });
  const tables = await listTables(db);
  await transact(db, async (tx) => {
    await tx.deleteFrom('users').where('id', '=', userId).execute();
    await recordRevoked(tx, [userId]);
    for (const [table, columns] of tables) {
      for (const column of columns.filter((name) => OWNING_COLUMNS.includes(name))) {
        await untyped(tx).deleteFrom(table).where(column, '=', userId).execute();
      }
    }
    await enqueueOnce({ ...context, db: tx }, { kind: 'scrub-database' });
  });
}
