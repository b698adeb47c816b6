import type { Command } from 'commander';
import { withProfile } from '../profile';

export function addTrashCommands(program: Command): void {
  const moves = [
    { name: 'rm', description: 'move a note to Trash', action: 'put' },
    { name: 'restore', description: 'bring a note back from Trash', action: 'restore' },
  ] as const;
  for (const { name, description, action } of moves) {
    program
      .command(`${name} <id>`)
      .description(description)
      .action((id: string) =>
        withProfile(program, async ({ notes, trash }) => {
          // Fails on an unknown id, which a selection would pass over.
          await notes.read(id);
          await trash[action]({ noteIds: [id] });
        }),
      );
  }

  program
    .command('empty-trash')
    .description('delete everything in Trash for good')
    .action(() => withProfile(program, ({ trash }) => trash.empty()));
}
