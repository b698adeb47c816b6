import type { AccountChange, AccountSummary } from '@shn/protocol';
import type { Command } from 'commander';
import { readSecret } from '../../terminal/input';
import { megabytes, print, printRow } from '../../terminal/output';
import { adderTo, type Admin } from './admin-command';

const SWITCHES: [name: string, description: string, change: AccountChange][] = [
  ['disable', 'sign an account out and keep it from signing in', { isDisabled: true }],
  ['enable', 'let a disabled account sign in again', { isDisabled: false }],
  ['promote', 'make an account an operator', { isAdmin: true }],
  ['demote', 'make an operator an ordinary account', { isAdmin: false }],
  ['reset-totp', "turn off an account's two-step sign-in", { hasTotp: false }],
];

export function addAccountCommands(group: Command): void {
  const add = adderTo(group);
  add(
    'add-user <email>',
    'create an account; the password comes from a prompt or SHN_PASSWORD',
    addUser,
  ).option('--admin', 'make it an operator');
  add('users', 'list accounts and the storage that they use', listUsers).option(
    '--json',
    'as JSON',
  );
  for (const [name, description, change] of SWITCHES) {
    add(`${name} <email>`, description, (admin) => changeUser(admin, change));
  }
  add('reset-password <email>', 'set a new password, and sign the account out', async (admin) =>
    changeUser(admin, { password: await readNewPassword() }),
  );
  add('quota <email> <size>', 'limit storage to a size such as 5GB, or to none', async (admin) => {
    const { quotaTextSchema } = await import('@shn/protocol');
    await changeUser(admin, { quotaBytes: quotaTextSchema.parse(admin.args[1]) });
  });
  add('delete-user <email>', 'delete an account with its notes and files', async (admin) => {
    const { id } = await findAccount(admin);
    if (!admin.options.yes)
      throw new Error(
        'This cannot be undone, and others lose the notes that the account shares, with what they wrote in them; add --yes to go ahead',
      );
    await admin.server.deleteAccount(admin.context, id);
  }).option('--yes', 'go ahead');
  add('devices <email>', "list an account's signed-in devices", async (admin) => {
    for (const { id, lastSeenAt, name } of (await findAccount(admin)).devices)
      printRow(id, lastSeenAt, name);
  });
  add('sign-out <email> [device]', 'sign out one device, or all of them', signOut);
}

async function readNewPassword(): Promise<string> {
  const { newPasswordSchema } = await import('@shn/protocol');
  return newPasswordSchema.parse(await readSecret('SHN_PASSWORD', 'New password'));
}

async function addUser({ server, context, args, options }: Admin): Promise<void> {
  const email = (await import('@shn/protocol')).emailSchema.parse(args[0]);
  print(
    await server.createUser(context, {
      email,
      password: await readNewPassword(),
      isAdmin: options.admin,
    }),
  );
}

async function findAccount({ server, context, args: [email] }: Admin): Promise<AccountSummary> {
  const user = await server.findUser(context.db, email.trim().toLowerCase());
  if (!user) throw new Error(`There is no account for ${email}`);
  return server.summarise(context, user);
}

async function changeUser(admin: Admin, change: AccountChange): Promise<void> {
  await admin.server.changeAccount(admin.context, (await findAccount(admin)).id, change);
}

async function signOut(admin: Admin): Promise<void> {
  const { id: userId, devices } = await findAccount(admin);
  const [, wanted] = admin.args;
  const chosen = devices.filter(({ id }) => !wanted || id === wanted);
  if (wanted && chosen.length === 0) throw new Error(`That account has no device ${wanted}`);
  for (const { id } of chosen)
    await admin.server.revokeSession(admin.context, { userId, sessionId: id });
}

async function listUsers({ server, context, options }: Admin): Promise<void> {
  const accounts = await server.listAccounts(context);
  if (options.json) print(JSON.stringify(accounts));
  else
    for (const { email, usedBytes, quotaBytes, isAdmin, isDisabled, hasTotp } of accounts) {
      const storage = megabytes(usedBytes) + (quotaBytes ? ` of ${megabytes(quotaBytes)}` : '');
      printRow(
        email,
        storage,
        isAdmin && 'operator',
        isDisabled && 'disabled',
        hasTotp && 'two-step',
      );
    }
}
