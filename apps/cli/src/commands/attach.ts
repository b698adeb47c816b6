import type { Command } from 'commander';
import { open } from 'node:fs/promises';
import { basename } from 'node:path';
import { withProfile } from '../profile';
import { print } from '../terminal/output';

export function addAttachCommand(program: Command): void {
  program
    .command('attach <id> <file>')
    .description("add an attachment, link it at the end of the note, and print the attachment's id")
    .action(async (noteId: string, path: string) => {
      const { default: mime } = await import('mime');
      const source = await open(path);
      try {
        const stats = await source.stat();
        if (stats.isDirectory()) throw new Error(`${path} is a folder, not a file`);
        await withProfile(program, async ({ attachments }) => {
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
