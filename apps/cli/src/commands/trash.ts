import type { Command } from 'commander';
import { withNote } from '../lookup';
import { withProfile } from '../profile';

export function addTrashCommands(program: Command): void {
  const moves = [
    { name: 'rm', description: 'move a note to Trash', action: 'put' },
    { name: 'restore', description: 'bring a note back from Trash', action: 'restore' },
  ] as const;
  for (const { name, description, action } of moves) {
    program
      .command(`${name} <note>`)
      .description(description)
      .action((note: string) =>
        withNote(program, note, async ({ trash }, id) => {
          await trash[action]({ noteIds: [id] });
        }),
      );
  }

  program
    .command('empty-trash')
    .description('delete everything in Trash for good')
    .action(() => withProfile(program, ({ trash }) => trash.empty()));
}
