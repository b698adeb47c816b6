import type { Command } from 'commander';
import { withProfile } from '../profile';
import { readSecret } from '../terminal/input';

export function addSyncCommands(program: Command): void {
  program
    .command('login <url> <email>')
    .description('connect this profile; the password comes from a prompt or SHN_PASSWORD')
    .action((url: string, email: string) =>
      withProfile(program, async ({ account }) => {
        await account.signIn({
          url,
          email,
          password: await readSecret('SHN_PASSWORD', 'Password'),
        });
      }),
    );

  program
    .command('logout')
    .description('disconnect this profile and keep its notes')
    .action(() => withProfile(program, ({ account }) => account.signOut()));

  program
    .command('sync')
    .description('sync until nothing is pending')
    .action(() =>
      withProfile(program, async ({ sync }) => {
        sync.subscribe(() => {
          const { progress } = sync.getActivity();
          const line = progress ? `Syncing ${progress.done}/${progress.total}` : '';
          if (process.stderr.isTTY) process.stderr.write(`\r\x1b[K${line}`);
        });
        await sync.now();

        const { pending, problems } = await sync.standing();
        const stepped = problems.map(({ id, problem }) => `${id} (${problem})`).join(', ');
        if (pending > 0) throw new Error(`Still pending: ${stepped || `${pending} changes`}`);
        if (stepped) console.error(`shn: Synced, but set aside: ${stepped}`);
      }),
    );
}
