import type { Core, SignInAnswers } from '@shn/core';
import type { Command } from 'commander';
import { withProfile } from '../profile';
import { describeFailure } from '../terminal/failure';
import { readSecret } from '../terminal/input';

interface LoginOptions {
  mergeNotes?: true;
  encryptAccount?: true;
}

export function addLoginCommands(program: Command): void {
  program
    .command('login <url> <email>')
    .description('connect this profile; the password comes from a prompt or SHN_PASSWORD')
    .option('--merge-notes', "add this profile's notes, which are another account's, to this one")
    .option('--encrypt-account', "encrypt the account's notes under this profile's master password")
    .action((url: string, email: string, options: LoginOptions) =>
      withProfile(program, async ({ account }) => {
        const credentials = { url, email, password: await readSecret('SHN_PASSWORD', 'Password') };
        const answers = answersFrom(options);
        await account.signIn(credentials, answers).catch(async (error: unknown) => {
          if (!(await import('@shn/core')).hasCode(error, 'code-required')) throw error;
          const otp = await readSecret('SHN_CODE', 'Code from your authenticator app');
          await account.signIn({ ...credentials, otp }, answers);
        });
      }),
    );

  program
    .command('logout')
    .description('disconnect this profile and keep its notes')
    .option('--remove-notes', 'remove them instead, if the server confirms that it holds them all')
    .action(({ removeNotes }: { removeNotes?: true }) =>
      withProfile(program, (core) =>
        removeNotes ? signOutAndRemove(core) : core.account.signOut(),
      ),
    );
}

function answersFrom({ mergeNotes, encryptAccount }: LoginOptions): SignInAnswers {
  const refuse = (reason: string) => Promise.reject(new Error(reason));
  return {
    otherAccount: ({ owner, canAdd }) => {
      if (mergeNotes) return Promise.resolve('add');
      const whose = owner ? `${owner.email} at ${owner.url}` : 'no account';
      const orAdd = canAdd ? ', or --merge-notes to add them to this account' : '';
      return refuse(`This profile's notes belong to ${whose}; use another --profile${orAdd}`);
    },
    encryptAccount: ({ hasNotes }) =>
      encryptAccount || !hasNotes
        ? Promise.resolve(true)
        : refuse(
            "That account's notes would be encrypted under this profile's master password, and its other devices would lock; agree with --encrypt-account",
          ),
  };
}

async function signOutAndRemove({ account }: Core): Promise<void> {
  const before = await account.get();
  await account.signOut({ erase: true }).catch(async (cause: unknown) => {
    // Otherwise it was the clearing up that failed.
    if (before && !(await account.get())) throw cause;
    throw new Error(
      `Nothing was removed, since the server has not confirmed that it holds everything: ${describeFailure(cause)}`,
      { cause },
    );
  });
}
