import type { Core } from '@shn/core';
import { Option, type Command } from 'commander';
import { withProfile } from '../profile';
import { HOLDS, listWarnings } from '../terminal/encryption-report';
import { readSecret } from '../terminal/input';
import { showProgress } from '../terminal/output';

interface SyncOptions {
  acceptDeletes?: true;
  keepNotes?: true;
}

export function addSyncCommands(program: Command): void {
  program
    .command('login <url> <email>')
    .description('connect this profile; the password comes from a prompt or SHN_PASSWORD')
    .action((url: string, email: string) =>
      withProfile(program, async ({ account }) => {
        const credentials = { url, email, password: await readSecret('SHN_PASSWORD', 'Password') };
        await account.signIn(credentials).catch(async (error: unknown) => {
          if (!(await import('@shn/core')).hasCode(error, 'code-required')) throw error;
          const otp = await readSecret('SHN_CODE', 'Code from your authenticator app');
          await account.signIn({ ...credentials, otp });
        });
      }),
    );

  program
    .command('logout')
    .description('disconnect this profile and keep its notes')
    .action(() => withProfile(program, ({ account }) => account.signOut()));

  program
    .command('sync')
    .description('sync until nothing is pending, attachments included')
    .addOption(
      new Option('--accept-deletes', 'go along if most notes were deleted elsewhere').conflicts(
        'keepNotes',
      ),
    )
    .option('--keep-notes', 'put those notes back on the server instead')
    .action((options: SyncOptions) =>
      withProfile(program, (core) => syncEverything(core, options)),
    );
}

async function syncEverything(
  { sync, attachments, encryption }: Core,
  { acceptDeletes, keepNotes }: SyncOptions,
): Promise<void> {
  const onActivity = () => {
    const { progress } = sync.getActivity();
    const { remaining } = attachments.getActivity();
    const files = remaining > 0 ? `Attachments to go: ${remaining}` : '';
    showProgress(progress ? `Syncing ${progress.done}/${progress.total}` : files);
  };
  sync.subscribe(onActivity);
  attachments.subscribe(onActivity);
  await sync.withFiles();
  if (acceptDeletes ?? keepNotes) {
    await sync.decideDeletions(acceptDeletes ? 'accept' : 'keep');
    await sync.withFiles();
  }

  const { pending, pendingFiles, heldDeletions, problems } = await sync.standing();
  const stepped = [
    ...problems.map(({ id, problem }) => `${id} (${problem})`),
    ...(await attachments.listProblems()).map(({ id, state }) => `${id} (${state})`),
  ].join(', ');
  const unsent = pending + pendingFiles;
  const status = await encryption.status();
  const hold = HOLDS[status.mode];
  for (const warning of listWarnings(status)) console.error(`shn: ${warning}`);
  if (hold && unsent > 0) throw new Error(hold);
  if (hold) console.error(`shn: ${hold}`);
  if (heldDeletions > 0) {
    throw new Error(
      `Notes deleted for good elsewhere are still here (${heldDeletions}); sync with --accept-deletes to delete them, or --keep-notes to put them back`,
    );
  }
  if (unsent > 0) throw new Error(`Still pending: ${stepped || `${unsent} changes`}`);
  if (stepped) console.error(`shn: Synced, but set aside: ${stepped}`);
}
