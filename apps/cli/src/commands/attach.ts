import type { Command } from 'commander';
import { open } from 'node:fs/promises';
import { basename } from 'node:path';
import { withNote } from '../lookup';
import { print } from '../terminal/output';

export function addAttachCommand(program: Command): void {
  program
    .command('attach <note> <file>')
    .description("add an attachment, link it at the end of the note, and print the attachment's id")
    .action(async (note: string, path: string) => {
      const { default: mime } = await import('mime');
      const source = await open(path);
      try {
        const stats = await source.stat();
        if (stats.isDirectory()) throw new Error(`${path} is a folder, not a file`);
        await withNote(program, note, async ({ attachments }, noteId) => {
          const file = await attachments.attach(noteId, {
            filename: basename(path),
            mime: mime.getType(path) ?? undefined,
            size: stats.size,
            content: source.createReadStream({ autoClose: false }),
          });
          print(file.id);
        });
      } finally {
        await source.close();
      }
    });
}
