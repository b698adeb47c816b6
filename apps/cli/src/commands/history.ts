import type { Command } from 'commander';
import { withNote } from '../lookup';
import { describeFailure } from '../terminal/failure';
import { print, printRow } from '../terminal/output';

export function addHistoryCommand(program: Command): void {
  program
    .command('history <note>')
    .description("list a note's earlier versions from all devices, newest first")
    .option('--json', 'print an array with every field')
    .option('--show <version>', "print that version's body")
    .action((note: string, { json, show }: { json?: boolean; show?: string }) =>
      withNote(program, note, async ({ history, people }, noteId) => {
        await history.fetch(noteId).catch((error: unknown) => {
          console.error(`shn: Only the versions on this device: ${describeFailure(error)}`);
        });
        const versions = await history.list(noteId);
        if (show !== undefined) {
          const version = versions.find(({ uid }) => uid === show);
          const text = version && (await history.read(version.id));
          if (!text) throw new Error(`The note has no version ${show}`);
          process.stdout.write(text.body);
          return;
        }

        const names = await people.list();
        const rows = versions.map(({ uid, editedAt, email, device, isUnverified }) => ({
          id: uid,
          savedAt: editedAt,
          author: email,
          authorName: names.get(email ?? '') ?? null,
          device,
          unverified: isUnverified,
        }));
        if (json) print(JSON.stringify(rows));
        else
          for (const { id, savedAt, author, authorName, device, unverified } of rows)
            printRow(id, savedAt, author, authorName, device, unverified && '(unverified)');
      }),
    );
}
