import type { Command } from 'commander';
import { withProfile } from '../profile';
import { parseTime } from '../terminal/arguments';
import { plainLine, print } from '../terminal/output';

export function addShareCommands(program: Command): void {
  program
    .command('share <id> <email>')
    .description('share a note with another account, or change its rights')
    .option('--edit', 'let them edit it')
    .action((id: string, email: string, { edit }: { edit?: true }) =>
      withProfile(program, async ({ sharing, sync }) => {
        await sharing.share(id, email, edit ? 'edit' : 'read').catch(async (error: unknown) => {
          if (!(await import('@shn/core')).hasCode(error, 'recipient-key-changed')) throw error;
          throw new Error(`${error.message}, then run: shn trust EMAIL FINGERPRINT`);
        });
        await sync.withFilesOf(id);
      }),
    );

  program
    .command('unshare <id> <email>')
    .description('revoke a share; an encrypted note gets a new key')
    .action((id: string, email: string) =>
      withProfile(program, ({ sharing }) => sharing.unshare(id, email)),
    );

  program
    .command('publish <id>')
    .description('print a link that lets anyone read the note')
    .option('--expires <time>', 'when it stops working, such as 2027-06-30T18:00Z', parseTime)
    .action((id: string, { expires }: { expires?: string }) =>
      withProfile(program, async ({ publishing }) => print(await publishing.publish(id, expires))),
    );

  program
    .command('unpublish <id>')
    .description("revoke a note's public links")
    .action((id: string) => withProfile(program, ({ publishing }) => publishing.unpublish(id)));

  program
    .command('shares <id>')
    .description('list who can see a note')
    .action((id: string) =>
      withProfile(program, async ({ notes, sharing, publishing }) => {
        await notes.read(id);
        const { owner, members } = await sharing.describe(id);
        const people = owner ? [{ ...owner, permission: 'owner' }, ...members] : members;
        for (const { email, permission, fingerprint } of people) {
          print([plainLine(email), permission, fingerprint].filter(Boolean).join('\t'));
        }
        for (const { url, expiresAt } of await publishing.list(id)) {
          print([url ?? '(locked)', 'public', expiresAt].filter(Boolean).join('\t'));
        }
      }),
    );

  program
    .command('leave <id>')
    .description("give up a note that is someone else's")
    .action((id: string) => withProfile(program, ({ sharing }) => sharing.leave(id)));

  program
    .command('send-plain <id>')
    .description('sync unencrypted what you kept of an encrypted share')
    .action((id: string) =>
      withProfile(program, async ({ notes, sharing, sync }) => {
        await notes.read(id);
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
