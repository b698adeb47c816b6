import { rm } from 'node:fs/promises';
import { changeAccount } from '../accounts/change';
import type { Context } from '../context/context';
import { deleteRowsOf, listTables } from '../database/tables';
import { transact } from '../database/transaction';
import { enqueueOnce } from '../jobs/queue';
import { FileStore } from '../resources/file-store';
import { recordRevoked } from '../tables/revocations';
import { deleteUser } from '../tables/users';
import { endOwnShares, leaveShares } from './leave-shares';

/** Removes everything that the server holds for the account. Its devices keep their notes. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  const { db, filesFolder } = context;
  await changeAccount(context, userId, { isDisabled: true });
  await leaveShares(context, userId);
  await endOwnShares(context, userId);
  await rm(new FileStore(filesFolder, userId).folder, { recursive: true, force: true });
  const tables = await listTables(db);
  await transact(db, async (tx) => {
    await deleteUser(tx, userId);
    await recordRevoked(tx, [userId]);
    await deleteRowsOf(tx, tables, userId);
    await enqueueOnce({ ...context, db: tx }, { kind: 'scrub-database' });
  });
}
