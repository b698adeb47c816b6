// A restore puts notes back to an earlier time. Who may reach them stays as it is now.
import { GAP_TOPIC } from '../context/bus';
import type { Context } from '../context/context';
import type { Db } from '../database/schema';
import { deleteAccount } from '../deletion/delete-account';
import { recountFiles } from '../resources/quota';
import { listUsers, lockUsers } from '../tables/users';
import { carryAccountsOver, takeAccounts, type AccountsReport } from './carry-accounts';
import { carrySharingOver, readSharing, type SharingReport } from './carry-sharing';

export type RestoreReport = AccountsReport & SharingReport;

/** Has `replace` put a backup's rows in place of the present ones, in one transaction. */
export async function restoreDatabase(
  context: Context,
  replace: (tx: Db) => Promise<void>,
): Promise<RestoreReport> {
  const { db, bus } = context;

  const { deletedIds, ...report } = await db.transaction().execute(async (tx) => {
    const userIds = (await listUsers(tx)).map(({ id }) => id);
    if (userIds.length > 0) await lockUsers(tx, userIds);
    const [accounts, sharing] = [await takeAccounts(tx), await readSharing(tx)];
    await replace(tx);
    return { ...(await carrySharingOver(tx, sharing)), ...(await carryAccountsOver(tx, accounts)) };
  });

  for (const id of deletedIds) await deleteAccount(context, id);
  for (const { id } of await listUsers(db)) await recountFiles(context, id);
  bus.publish(GAP_TOPIC, '');
  return report;
}
