import type { Command } from 'commander';
import { withProfile } from '../profile';
import { parseCount } from '../terminal/arguments';
import { printNotes } from '../terminal/note-listing';

export function addSearchCommand(program: Command): void {
  program
    .command('search <query...>')
    .description('find notes, best first; put -- before a query that starts with a dash')
    .option('--limit <count>', 'print no more than this many', parseCount)
    .option('--json', 'print an array with every field')
    .action((words: string[], { limit, json }: { limit?: number; json?: boolean }) =>
      withProfile(program, async ({ notes }) => {
        const text = words.join(' ');
        if ((await import('@shn/core')).isQueryCutShort(text))
          console.error('shn: That query is too long; only its start was searched for');
        const found = await notes.list({ scope: { kind: 'search', text }, limit });
        printNotes(await notes.describe(found.map(({ id }) => id)), { json });
      }),
    );
}
