import type { Keyring } from '@shn/protocol';
import type { User } from '../accounts/users';
import { insertAll } from '../database/insert-all';
import type { Db, Tables } from '../database/schema';
import { findRevoked } from '../shares/revocations';

interface Accounts {
  users: User[];
  sessions: Tables['sessions'][];
}

/** Email addresses, by what a restore did with the account. */
export interface AccountsReport {
  /** In both. Their sign-in, devices and standing are the present ones. */
  kept: string[];
  /** Made since the backup. They stay, and their devices upload their notes again. */
  added: string[];
  /** Deleted since the backup, and left out. */
  deleted: string[];
  /** In the backup alone, so their sign-in is the backup's and no device is signed in. */
  unknown: string[];
  /** Those of `unknown` that this server may have deleted before it kept a record of that. */
  disabled: string[];
  /** Of another server that stood in this folder, and whose address the backup has too. */
  replaced: string[];
}

/** Removes the sessions too, so that on MariaDB a sign-out waits for the restore and is not undone. */
export async function takeAccounts(tx: Db): Promise<Accounts> {
  const users = await tx.selectFrom('users').selectAll().execute();
  const sessions = await tx.selectFrom('sessions').selectAll().execute();
  await tx.deleteFrom('sessions').execute();
  return { users, sessions };
}

/** Call once the revocations are in place. The caller deletes `deletedIds`, which are disabled meanwhile. */
export async function carryAccountsOver(
  tx: Db,
  { users, sessions }: Accounts,
): Promise<AccountsReport & { deletedIds: string[] }> {
  const report: AccountsReport = {
    kept: [],
    added: [],
    deleted: [],
    unknown: [],
    disabled: [],
    replaced: [],
  };
  const deletedIds: string[] = [];
  const restored = await tx.selectFrom('users').selectAll().orderBy('email').execute();
  const isRestored = ({ id }: User) => restored.some((user) => user.id === id);
  const isSameServer = users.some(isRestored);

  for (const old of restored) {
    const update = (change: Partial<User>) =>
      tx.updateTable('users').set(change).where('id', '=', old.id).execute();
    const present = users.find(({ id }) => id === old.id);
    const hasSuccessor = isSameServer && users.some(({ email }) => email === old.email);
    if (present) {
      await update({ ...present, feed_head: old.feed_head, ...newerKeyring(present, old) });
      report.kept.push(old.email);
    } else if (hasSuccessor || (await findRevoked(tx, [old.id])).length > 0) {
      await update({ is_disabled: 1, email: old.id });
      deletedIds.push(old.id);
      report.deleted.push(old.email);
    } else {
      if (isSameServer) await update({ is_disabled: 1 });
      if (isSameServer) report.disabled.push(old.email);
      report.unknown.push(old.email);
    }
  }

  for (const user of users.filter((it) => !isRestored(it))) {
    const isReplaced = report.unknown.includes(user.email);
    if (!isReplaced) await insertAll(tx, 'users', [{ ...user, feed_head: 0 }]);
    report[isReplaced ? 'replaced' : 'added'].push(user.email);
  }

  await tx.deleteFrom('setup_codes').execute();
  await tx.deleteFrom('sessions').execute();
  await insertAll(tx, 'sessions', sessions);
  await tx
    .deleteFrom('sessions')
    .where('user_id', 'not in', tx.selectFrom('users').select('id'))
    .execute();
  return { ...report, deletedIds };
}

function newerKeyring(present: User, old: User): Pick<User, 'keyring' | 'remains'> {
  const serialOf = ({ keyring }: User) => (keyring ? (JSON.parse(keyring) as Keyring).serial : 0);
  if (present.keyring === old.keyring)
    return { keyring: old.keyring, remains: old.remains ?? present.remains };
  // The restored items may be in a form that the keyring has put an end to.
  const { keyring } = serialOf(old) > serialOf(present) ? old : present;
  return { keyring, remains: 'everywhere' };
}
