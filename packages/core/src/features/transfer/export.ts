import type { Bytes } from '@shn/crypto';
import { fingerprint, groupBy, mapIds, writeExport } from '@shn/formats';
import type { ExportFormat, PlainFile, PlainNote, Sink, Zips } from '@shn/formats';
import { filingIdOf, idsOf, type NoteFile } from '../../model';
import { loadPayloads, type Queries } from '../../store';
import { readStored } from '../../sync/files/content';
import { loadFiles, type FileRow } from '../../sync/files/file-rows';
import { tagsOfNotes } from '../tags/tags';
import { throwIfCancelled } from './cancelling';
import type { TransferContext } from './context';
import { selectForExport, type ExportScope, type Selected, type SelectedNote } from './selection';

export interface ExportOptions {
  format: ExportFormat;
  /** Everything, Trash included, if it is left out. */
  scope?: ExportScope | undefined;
  zips: Zips;
  sink: Sink;
  signal?: AbortSignal;
  onProgress?: (progress: { done: number; total: number }) => void;
}

export interface ExportSummary {
  notes: number;
  attachments: number;
  /** Items from the server that this app cannot read or trust. They are left out: say so. */
  unreadable: number;
}

const NOTES_AT_ONCE = 250;

/**
 * Writes a zip of Markdown files, or a JEX. Rejects with `locked-notes`, `file-not-here`, or
 * `cancelled` on the signal; the caller must then discard what the sink has been given.
 */
export async function exportNotes(
  { transfer: context }: { transfer: TransferContext },
  { format, scope = { kind: 'all' }, zips, sink, signal, onProgress }: ExportOptions,
): Promise<ExportSummary> {
  const selected = await context.store.read((db) => selectForExport(db, scope));
  const total = selected.notes.length;
  const fileIds = new Set<string>();
  let notesWritten = 0;

  async function* notes(): AsyncGenerator<PlainNote> {
    for (let done = 0; done < total; done += NOTES_AT_ONCE) {
      onProgress?.({ done, total });
      const batch = selected.notes.slice(done, done + NOTES_AT_ONCE);
      for (const note of await context.store.read((db) =>
        loadNotes(db, batch, selected, context),
      )) {
        await context.ports.giveWay();
        throwIfCancelled(signal);
        for (const { id } of note.files ?? []) fileIds.add(id);
        notesWritten++;
        yield note;
      }
    }
    onProgress?.({ done: total, total });
  }

  const { notebooks, tags } = selected;
  await writeExport(
    { notebooks, tags, headings: selected.notes.map(({ heading }) => heading), notes: notes() },
    {
      format,
      zips,
      now: context.ports.clock.now(),
      sink: async (chunk) => {
        await context.ports.giveWay();
        throwIfCancelled(signal);
        await sink(chunk);
      },
    },
  );
  return { notes: notesWritten, attachments: fileIds.size, unreadable: selected.unreadable };
}

async function loadNotes(
  db: Queries,
  batch: SelectedNote[],
  { outward }: Selected,
  context: TransferContext,
): Promise<PlainNote[]> {
  const ids = idsOf(batch);
  const notes = await loadPayloads(db, 'note', ids);
  const filings = await loadPayloads(db, 'filing', ids.map(filingIdOf));
  const tags = groupBy(await tagsOfNotes(db, ids), ({ noteId }) => noteId);
  const stored = await loadFiles(
    db,
    [...notes.values()].flatMap(({ files }) => idsOf(files)),
  );

  return batch.flatMap(({ id, heading }) => {
    const [note, filing] = [notes.get(id), filings.get(filingIdOf(id))];
    // Deleted for good since the export began.
    if (!note) return [];
    const fileIds = new Map(note.files.map((file) => [file.id, fingerprint(file.id)]));
    return {
      ...heading,
      body: mapIds(note.body, (target) => fileIds.get(target) ?? outward.get(target)),
      files: note.files.map((file) => plainFile(file, stored.get(file.id), context)),
      tags: tags.get(id)?.map(({ title }) => title) ?? [],
      createdAt: note.createdAt,
      updatedAt: note.updatedAt,
      isTodo: note.isTodo,
      todoDone: note.todoDone,
      dueAt: note.dueAt ?? undefined,
      recurrence: note.recurrence ?? undefined,
      dailyDate: note.dailyDate ?? undefined,
      reminderAt: filing?.reminderAt ?? undefined,
      pinned: filing?.pinned ?? false,
      archived: filing?.archived,
      boardRanks: filing?.boardRanks,
    };
  });
}

function plainFile(
  file: NoteFile,
  row: FileRow | undefined,
  { attachments, ports }: TransferContext,
): PlainFile {
  const { id, filename: name, mime, size } = file;
  const chunks = () =>
    (row?.isLocal
      ? readStored(ports.files, row.name)
      : attachments.read(id)) as AsyncIterable<Bytes>;
  return { id: fingerprint(id), name, mime, size, chunks };
}
