import type { Core } from '@shn/core';
import type { Command } from 'commander';
import { findNotebook } from '../lookup';
import { withProfile } from '../profile';
import { adviseOnKeys, printMembers } from '../terminal/members';
import { plainLine } from '../terminal/output';
import { showSyncProgress } from '../terminal/sync-progress';

interface ShareOptions {
  edit?: true;
  absorb?: true;
}

export function addNotebookShareCommands(program: Command): void {
  const withNotebook = (path: string, work: (core: Core, id: string) => Promise<void>) =>
    withProfile(program, async (core) => {
      showSyncProgress(core);
      await work(core, await findNotebook(core, path));
    });

  program
    .command('share-notebook <path> <email>')
    .description('invite another account to a notebook and all that is in it, or change its rights')
    .option('--edit', 'let them write in it')
    .option('--absorb', "give what is shared by itself inside it the notebook's members instead")
    .action((path: string, email: string, { edit, absorb }: ShareOptions) =>
      withNotebook(path, async ({ sharing, sync }, id) => {
        await sharing
          .share(id, email, edit ? 'edit' : 'read', { absorbs: absorb })
          .catch(async (error: unknown) => {
            if (!(await import('@shn/core')).hasCode(error, 'already-shared'))
              return adviseOnKeys(error);
            const titles = (await sharing.listSharedWithin(id)).map(
              ({ title }) => `"${plainLine(title)}"`,
            );
            throw new Error(`${error.message} (${titles.join(', ')}); --absorb ends those shares`);
          });
        await sync.withFiles();
      }),
    );

  program
    .command('unshare-notebook <path> <email>')
    .description('remove a member; an encrypted notebook is then sent again under a new key')
    .action((path: string, email: string) =>
      withNotebook(path, async ({ sharing, sync }, id) => {
        await sharing.unshare(id, email);
        await sync.now();
      }),
    );

  program
    .command('notebook-members <path>')
    .description('list who can see a notebook')
    .action((path: string) =>
      withNotebook(path, async ({ sharing }, id) => printMembers(await sharing.describe(id))),
    );

  program
    .command('leave-notebook <path>')
    .description("give up a notebook that is someone else's")
    .action((path: string) => withNotebook(path, ({ sharing }, id) => sharing.leave(id)));
}
