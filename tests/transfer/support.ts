import type { NoteDetails, NotePayload } from '@shn/core';
import { exportNotes, importNotes } from '@shn/core/transfer';
import type {
  ExportFormat,
  ExportScope,
  ImportOptions,
  ImportSummary,
  InputFile,
} from '@shn/core/transfer';
import { portableZips } from '@shn/core/transfer/zip';
import { zipSync } from 'fflate';
import { packTar } from 'modern-tar';
import { Device } from '../support/device';

export type Tree = Record<string, string | Uint8Array>;

export function file(path: string, content: string | Uint8Array): InputFile {
  const bytes = Buffer.from(content);
  const read: InputFile['read'] = (offset, length) =>
    Promise.resolve(new Uint8Array(bytes.subarray(offset, offset + length)));
  return { path, size: bytes.length, read };
}

export const folder = (tree: Tree): InputFile[] =>
  Object.entries(tree).map(([path, content]) => file(path, content));

export function zipped(tree: Tree): Uint8Array {
  return zipSync(
    Object.fromEntries(Object.entries(tree).map(([path, content]) => [path, Buffer.from(content)])),
  );
}

export function tarred(tree: Tree): Promise<Uint8Array> {
  return packTar(
    Object.entries(tree).map(([name, body]) => ({
      header: { name, size: Buffer.byteLength(body) },
      body,
    })),
  );
}

export function importInto(
  device: Device,
  files: InputFile[],
  options: Partial<ImportOptions> = {},
): Promise<ImportSummary> {
  return importNotes(device.core, files, { zips: portableZips, ...options });
}

export async function exportFrom(
  device: Device,
  format: ExportFormat,
  scope?: ExportScope,
): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  const sink = (chunk: Uint8Array) => Promise.resolve(void chunks.push(chunk));
  await exportNotes(device.core, { format, scope, zips: portableZips, sink });
  return Buffer.concat(chunks);
}

export type StoredNote = NoteDetails &
  Pick<NotePayload, 'body' | 'dailyDate' | 'recurrence'> & {
    /** The body, with each id replaced by the title or file name that it stands for. */
    text: string;
    tagNames: string[];
    place: string;
    reminderAt: string | null;
  };

export async function notesOn(device: Device): Promise<StoredNote[]> {
  const { notes } = device.core;
  const listed = [
    ...(await notes.list({ scope: { kind: 'all' } })),
    ...(await notes.list({ scope: { kind: 'archive' } })),
    ...(await notes.list({ scope: { kind: 'trash' } })),
  ];
  const details = await notes.describe(listed.map(({ id }) => id));
  const names = new Map(
    details.flatMap(({ id, title, files }) => [
      [id, title] as const,
      ...files.map((held) => [held.id, held.filename] as const),
    ]),
  );
  const stored = await Promise.all(
    details.map(async (note) => {
      const { body, dailyDate, recurrence } = await notes.read(note.id);
      const text = body.replace(/:\/([0-9a-f-]{36})/g, (link, id: string) =>
        names.has(id) ? `→${names.get(id)}` : link,
      );
      const [row] = await device.ports.database.query(
        'SELECT reminder_at AS reminderAt FROM notes WHERE id = ?',
        [note.id],
      );
      const tagNames = note.tags.map(({ title }) => title);
      return {
        ...note,
        ...(row as { reminderAt: string | null }),
        body,
        dailyDate,
        recurrence,
        text,
        tagNames,
        place: note.notebook?.path.join('/') ?? '',
      };
    }),
  );
  const keyOf = ({ title, place, text, createdAt }: StoredNote) =>
    [title, place, text, createdAt].join('\0');
  return stored.sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
}

/** All that a user could notice, without ids. */
export async function contentsOf(device: Device): Promise<object> {
  return {
    notebooks: (await device.notebookPaths()).sort(),
    trashedNotebooks: (await device.core.trash.listNotebooks()).map(({ title }) => title),
    tags: (await device.core.tags.list()).map(({ title, group }) => ({ title, group })),
    notes: (await notesOn(device)).map((note) => {
      const { title, text, place, tagNames, createdAt, updatedAt, isTodo, todoDone } = note;
      const { dueAt, recurrence, reminderAt, dailyDate, pinned, archived } = note;
      return {
        ...{ title, text, place, tagNames, createdAt, updatedAt, isTodo, todoDone },
        ...{ dueAt, recurrence, reminderAt, dailyDate, pinned, archived },
        trashed: note.deletedAt !== null,
        files: note.files
          .map(({ filename, mime, sha256 }) => [filename, mime, sha256].join())
          .sort(),
      };
    }),
  };
}

export interface Imported {
  device: Device;
  summary: ImportSummary;
  notes: StoredNote[];
  note: (title: string) => StoredNote;
}

/** Imports into a new device. */
export async function imported(
  files: InputFile[],
  options?: Partial<ImportOptions>,
): Promise<Imported> {
  const device = await Device.local();
  const summary = await importInto(device, files, options);
  const notes = await notesOn(device);
  const note = (title: string) => {
    const found = notes.find((candidate) => candidate.title === title);
    if (!found) throw new Error(`No note "${title}"; ${JSON.stringify(summary)}`);
    return found;
  };
  return { device, summary, notes, note };
}
