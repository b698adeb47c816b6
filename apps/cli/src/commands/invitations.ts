import type { Invitation } from '@shn/core';
import type { Command } from 'commander';
import { withProfile } from '../profile';
import { plainLine, print } from '../terminal/output';

const titleOf = ({ title, noteCount }: Invitation) =>
  title ?? (noteCount === null ? '(locked notebook)' : `(notes: ${noteCount})`);

export function addInvitationCommands(program: Command): void {
  program
    .command('invitations')
    .description('list what others want to share with you')
    .option('--json', 'print an array')
    .action(({ json }: { json?: true }) =>
      withProfile(program, async ({ invitations, sync }) => {
        await sync.now();
        const rows = (await invitations.list()).map((it) => ({
          id: it.id,
          from: it.from,
          title: titleOf(it),
        }));
        if (json) print(JSON.stringify(rows));
        else for (const row of rows) print(Object.values(row).map(plainLine).join('\t'));
      }),
    );

  const decisions = [
    { name: 'accept', argument: 'id', description: 'accept an invitation' },
    { name: 'decline', argument: 'id', description: 'decline an invitation' },
    {
      name: 'block',
      argument: 'email',
      description: "end all of a person's shares with you, and refuse new ones",
    },
    { name: 'unblock', argument: 'email', description: 'let a person share with you again' },
  ] as const;
  for (const { name, argument, description } of decisions) {
    program
      .command(`${name} <${argument}>`)
      .description(description)
      .action((value: string) =>
        withProfile(program, ({ invitations }) => invitations[name](value)),
      );
  }
}
