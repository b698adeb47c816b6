import { FormatError, openExport } from '@shn/formats';
import type { FormatErrorCode, InputFile, Receiver, Skipped, Source, Zips } from '@shn/formats';
import { CoreError, type CoreErrorCode } from '../../model';
import { explainDiskFull } from '../../store';
import { foldDailyNotes } from '../daily/fold';
import { loadNotebooks } from '../notebooks/tree';
import { throwIfCancelled } from './cancelling';
import type { TransferContext } from './context';
import { idMinter, loadIdentities } from './identities';
import { NoteWriter } from './note-writer';
import { NotebookPlacer } from './notebook-placer';
import { Scratch } from './scratch';

export interface ImportOptions {
  zips: Zips;
  /** Recognised from the files if it is left out. */
  source?: Source | undefined;
  signal?: AbortSignal;
  /** Called once for each whole percent. */
  onProgress?: (progress: ImportProgress) => void;
}

export interface ImportProgress {
  /** From 0 to 1. */
  fraction: number;
  imported: number;
}

export interface ImportSummary {
  /** Whatever the status, the notes counted in `imported` are stored. */
  status: 'done' | 'cancelled' | 'failed';
  /** Null if the files were not recognised. */
  source: Source | null;
  imported: number;
  skipped: Skipped[];
  /** `files` names those at fault, where that is known. */
  failure: { code: FormatErrorCode | CoreErrorCode; message: string; files?: string } | null;
}

/**
 * Imports one file, several, or the files of a folder. Nothing that is already here is changed or
 * doubled, so an import that was cancelled or failed can simply be run again.
 */
export async function importNotes(
  { transfer: context }: { transfer: TransferContext },
  files: InputFile[],
  { zips, source: chosen, signal, onProgress }: ImportOptions,
): Promise<ImportSummary> {
  const { store, ports } = context;
  const now = ports.clock.now().toISOString();
  const skipped: Skipped[] = [];
  const giveWay = async () => {
    await ports.giveWay();
    throwIfCancelled(signal);
  };
  const job = {
    now,
    idOf: await store.write(idMinter),
    skip: (item: Skipped) => void skipped.push(item),
    throwIfCancelled: () => throwIfCancelled(signal),
  };
  const identities = await store.read(loadIdentities);
  const notebooks = new NotebookPlacer(
    // An import goes into no shared notebook, whatever its title.
    (await store.read(loadNotebooks)).filter(({ spaceId }) => !spaceId),
    identities,
    ports.randomUuid,
    now,
  );
  const writer = new NoteWriter(context, identities, notebooks, job);
  const scratch = new Scratch(context);

  let percent = -1;
  const receiver: Receiver = {
    notebook: (notebook) => notebooks.declare(notebook),
    tag: (tag) => writer.addTag(tag),
    note: (note) => giveWay().then(() => writer.add(note)),
    giveWay,
    skip: job.skip,
    newSpool: () => scratch.newSpool(),
    progress(fraction) {
      if (Math.floor(fraction * 100) <= percent) return;
      percent = Math.floor(fraction * 100);
      onProgress?.({ fraction, imported: writer.imported });
    },
  };

  let source: Source | null = null;
  const summary = (outcome: Pick<ImportSummary, 'status' | 'failure'>): ImportSummary => ({
    ...outcome,
    source,
    imported: writer.imported,
    skipped,
  });
  try {
    try {
      const opened = await openExport(files, { zips, chosen, receiver });
      source = opened.source;
      await opened.read();
      notebooks.placeEmptyNotebooks();
    } finally {
      await writer.flush();
      await store.write(foldDailyNotes);
    }
    onProgress?.({ fraction: 1, imported: writer.imported });
    return summary({ status: 'done', failure: null });
  } catch (error) {
    if (signal?.aborted) return summary({ status: 'cancelled', failure: null });
    return summary({ status: 'failed', failure: failureOf(error) });
  } finally {
    await scratch.remove();
  }
}

/** Throws what is nobody's expected failure. */
function failureOf(error: unknown): ImportSummary['failure'] {
  const known = explainDiskFull(error);
  if (!(known instanceof FormatError || known instanceof CoreError)) throw error;
  const files = known instanceof FormatError && known.code === 'cut-off' && known.detail;
  return { code: known.code, message: known.message, ...(files && { files }) };
}
