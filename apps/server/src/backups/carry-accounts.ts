import { replaceAllSessions, type SessionRow } from '../accounts/sessions';
import { endSetupCodes } from '../accounts/setup';
import type { Db } from '../database/schema';
import { findRevoked } from '../tables/revocations';
import { insertUser, keyringOf, listUsers, updateUser, type User } from '../tables/users';

interface Accounts {
  users: User[];
  sessions: SessionRow[];
}

/** Email addresses, by what a restore did with the account. */
export interface AccountsReport {
  /** In both. Their sign-in, devices, rights and quota are the present ones. */
  kept: string[];
  /** Made since the backup. They stay, and their devices upload their notes again. */
  added: string[];
  /** Deleted since the backup, and left out. */
  deleted: string[];
  /** In the backup alone, so their sign-in is the backup's and no device is signed in. */
  unknown: string[];
  /** Those of `unknown` that this server may have deleted before it kept a record of that. */
  disabled: string[];
  /** Left out, since this folder held another server and the backup has an account at that address. */
  replaced: string[];
}

/** Removes the sessions too, so that on MariaDB a sign-out waits for the restore and is not undone. */
export async function takeAccounts(tx: Db): Promise<Accounts> {
  return { users: await listUsers(tx), sessions: await replaceAllSessions(tx, []) };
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
  const restored = await listUsers(tx);
  const isRestored = ({ id }: User) => restored.some((user) => user.id === id);
  const isSameServer = users.some(isRestored);

  for (const old of restored) {
    const update = (change: Partial<User>) => updateUser(tx, old.id, change);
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
    if (!isReplaced) await insertUser(tx, { ...user, feed_head: 0 });
    report[isReplaced ? 'replaced' : 'added'].push(user.email);
  }

  await endSetupCodes(tx);
  const userIds = new Set((await listUsers(tx)).map(({ id }) => id));
  await replaceAllSessions(
    tx,
    sessions.filter(({ user_id }) => userIds.has(user_id)),
  );
  return { ...report, deletedIds };
}

function newerKeyring(present: User, old: User): Pick<User, 'keyring' | 'remains'> {
  const serialOf = (user: User) => keyringOf(user)?.serial ?? 0;
  if (present.keyring === old.keyring)
    return { keyring: old.keyring, remains: old.remains ?? present.remains };
  // The restored items may be plain, or under a key that the newer keyring has replaced.
  const { keyring } = serialOf(old) > serialOf(present) ? old : present;
  return { keyring, remains: 'everywhere' };
}
