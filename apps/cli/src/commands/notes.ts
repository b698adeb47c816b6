import type { Command } from 'commander';
import { splitPath, withNote } from '../lookup';
import { withProfile } from '../profile';
import { parseTime } from '../terminal/arguments';
import { readStandardInput } from '../terminal/input';
import { printNotes } from '../terminal/note-listing';
import { plainLine, print } from '../terminal/output';

interface AddOptions {
  notebook?: string;
  tag?: string[];
  todo?: boolean;
  due?: string;
  repeat?: string;
}

export function addNoteCommands(program: Command): void {
  program
    .command('add <title>')
    .description('create a note with the body from standard input, and print its id')
    .option('--notebook <path>', 'such as Work/Meetings; created if missing')
    .option('--tag <name>', 'may be repeated', (name, names?: string[]) => [...(names ?? []), name])
    .option('--todo', 'make it a to-do')
    .option('--due <time>', 'make it a to-do that is due then (ISO 8601)', parseTime)
    .option('--repeat <rrule>', 'make it a to-do that repeats, such as FREQ=WEEKLY;BYDAY=MO')
    .action(async (title: string, { notebook, tag, todo, due, repeat }: AddOptions) => {
      const body = process.stdin.isTTY ? '' : await readStandardInput();
      await withProfile(program, async ({ notes }) => {
        const notebookPath = notebook === undefined ? undefined : splitPath(notebook);
        const isTodo = todo ?? (due ?? repeat) !== undefined;
        const schedule = { isTodo, dueAt: due, recurrence: repeat };
        print(await notes.create({ title, body, notebookPath, tags: tag, ...schedule }));
      });
    });

  program
    .command('done <note>')
    .description('tick a to-do; one that repeats moves to its next occurrence')
    .action((note: string) =>
      withNote(program, note, async ({ todos }, id) => {
        const next = await todos.complete(id);
        if (next) print(`Next due ${next}`);
      }),
    );

  program
    .command('write <note>')
    .description("replace a note's body with standard input")
    .action((note: string) =>
      withNote(program, note, async ({ notes }, id) => {
        const loaded = await notes.readToChange(id);
        const text = { title: loaded.title, body: await readStandardInput() };
        const savedId = await notes.saveText({ id, loaded, text });
        if (savedId !== id) console.error(`shn: The note changed meanwhile; saved as ${savedId}`);
      }),
    );

  program
    .command('mv <note>')
    .description('move a note, and print who gains or loses it')
    .requiredOption(
      '--notebook <path>',
      'such as Work/Meetings; created if missing, and empty for none',
    )
    .action((note: string, { notebook }: { notebook: string }) =>
      withNote(program, note, async ({ notes, notebooks }, id) => {
        const notebookId = await notebooks.ensurePath(splitPath(notebook));
        const effect = await notebooks.describeMove({ noteIds: [id] }, notebookId);
        const [newId] = await notes.move([id], notebookId);
        for (const email of effect.gaining) print(`${plainLine(email)} gains it`);
        for (const email of effect.losing) print(`${plainLine(email)} loses it`);
        if (effect.isDecrypted) print('It is no longer encrypted');
        if (effect.isCopy)
          print(`It changes owners, so it is copied to ${newId}, and the original is in Trash`);
      }),
    );

  program
    .command('cat <note>')
    .description("print a note's body")
    .option('--html', 'render it')
    .action((note: string, { html }: { html?: boolean }) =>
      withNote(program, note, async ({ notes }, id) => {
        const { body } = await notes.read(id);
        process.stdout.write(html ? (await import('@shn/core/html')).noteToHtml(body) : body);
      }),
    );

  program
    .command('ls')
    .description('list notes, pinned and then most recently edited first')
    .option('--all', 'include Archive and Trash')
    .option('--json', 'print an array with every field')
    .action(({ all, json }: { all?: boolean; json?: boolean }) =>
      withProfile(program, async ({ notes }) => {
        const live = await notes.list({ scope: { kind: 'all' } });
        const archived = all ? await notes.list({ scope: { kind: 'archive' } }) : [];
        const trashed = all ? await notes.list({ scope: { kind: 'trash' } }) : [];
        const ids = [...live, ...archived, ...trashed].map(({ id }) => id);
        printNotes(await notes.describe(ids), { json });
      }),
    );
}
