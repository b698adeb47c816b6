import type { Command } from 'commander';
import { withNote, withRemoteNote } from '../lookup';
import { withProfile } from '../profile';
import { parseTime } from '../terminal/arguments';
import { adviseOnKeys, printMembers } from '../terminal/members';
import { print } from '../terminal/output';

export function addShareCommands(program: Command): void {
  program
    .command('share <note> <email>')
    .description('share a note with another account, or change its rights')
    .option('--edit', 'let them edit it')
    .action((note: string, email: string, { edit }: { edit?: true }) =>
      withRemoteNote(program, note, async ({ sharing, sync }, id) => {
        await sharing.share(id, email, edit ? 'edit' : 'read').catch(adviseOnKeys);
        await sync.withFilesOf(id);
      }),
    );

  program
    .command('unshare <note> <email>')
    .description('revoke a share; an encrypted note gets a new key')
    .action((note: string, email: string) =>
      withRemoteNote(program, note, ({ sharing }, id) => sharing.unshare(id, email)),
    );

  program
    .command('publish <note>')
    .description('print a link that lets anyone read the note')
    .option('--expires <time>', 'when it stops working, such as 2027-06-30T18:00Z', parseTime)
    .action((note: string, { expires }: { expires?: string }) =>
      withRemoteNote(program, note, async ({ publishing }, id) =>
        print(await publishing.publish(id, expires)),
      ),
    );

  program
    .command('unpublish <note>')
    .description("revoke a note's public links")
    .action((note: string) =>
      withRemoteNote(program, note, ({ publishing }, id) => publishing.unpublish(id)),
    );

  program
    .command('shares <note>')
    .description('list who can see a note')
    .action((note: string) =>
      withNote(program, note, async ({ sharing, publishing }, id) => {
        printMembers(await sharing.describe(id));
        for (const { url, expiresAt } of await publishing.list(id)) {
          print([url ?? '(locked)', 'public', expiresAt].filter(Boolean).join('\t'));
        }
      }),
    );

  program
    .command('leave <note>')
    .description("give up a note that is someone else's")
    .action((note: string) =>
      withRemoteNote(program, note, ({ sharing }, id) => sharing.leave(id)),
    );

  program
    .command('send-plain <note>')
    .description('sync unencrypted what you kept of an encrypted share')
    .action((note: string) =>
      withNote(program, note, async ({ sharing, sync }, id) => {
        await sharing.sendInTheClear(id);
        await sync.withFilesOf(id);
      }),
    );

  program
    .command('trust <email> <fingerprint...>')
    .description("accept someone's changed key, given the fingerprint that they read out to you")
    .action((email: string, groups: string[]) =>
      withProfile(program, ({ sharing }) => sharing.trustKeys(email, groups.join(' '))),
    );
}
