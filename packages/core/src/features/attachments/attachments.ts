import { CoreError, type NoteFile, type Ports, type Stop } from '../../model';
import { requireNote, type Queries, type Store } from '../../store';
import type { TransferActivity, Transfers } from '../../sync/file-transfer/transfers';
import { readStored } from '../../sync/files/content';
import { copyIn, type NewFile } from '../../sync/files/copy-in';
import { findStuckFiles, loadFiles, setFileProblem } from '../../sync/files/file-rows';
import type { FileProblem, FileRow } from '../../sync/files/file-rows';
import type { Sync } from '../../sync/sync';
import { connection } from '../../trust';
import { linkFile } from '../notes/link-file';

/**
 * `local` is on a device with no server. `to-upload` and `to-download` are queued or moving, and
 * `elsewhere` waits for the device that has it to upload it.
 */
export type FileState =
  'local' | 'synced' | 'to-upload' | 'to-download' | 'elsewhere' | FileProblem;

export interface Attachment extends Pick<NoteFile, 'id' | 'filename' | 'mime' | 'size'> {
  state: FileState;
  /** Its name in the files port, once all of it is on this device. */
  localName: string | null;
}

export type StuckFile = Attachment & { state: FileProblem };

/** Files in notes. A change of state is announced as `files`; progress goes to `subscribe`. */
export class Attachments {
  constructor(
    private readonly store: Store,
    private readonly transfers: Transfers,
    private readonly sync: Sync,
    private readonly ports: Ports,
  ) {}

  readonly getActivity = (): TransferActivity => this.transfers.getActivity();
  readonly subscribe = (listener: () => void): Stop => this.transfers.subscribe(listener);

  /** Stores a file. It joins each note that is then saved with a link to it, or that lists it. */
  async add(file: NewFile): Promise<NoteFile> {
    return (await copyIn(this.store, this.ports, [file]))[0] as NoteFile;
  }

  /** Stores a file and links to it at the end of a note. */
  async attach(noteId: string, given: NewFile): Promise<NoteFile> {
    await this.store.read((db) => requireNote(db, noteId));
    const file = await this.add(given);
    await this.store.write(async (tx) => {
      await requireNote(tx, noteId);
      await linkFile(tx, noteId, file.id);
    });
    return file;
  }

  /** In the order asked. Ids that name no file are left out. */
  describe(ids: string[]): Promise<Attachment[]> {
    return this.store.read(async (db) => {
      const rows = await loadFiles(db, ids);
      return describeRows(
        db,
        ids.flatMap((id) => rows.get(id) ?? []),
      );
    });
  }

  /** Files in use that are too large for the server, damaged or missing. */
  async listProblems(): Promise<StuckFile[]> {
    const files = await this.store.read(async (db) => describeRows(db, await findStuckFiles(db)));
    // With no server, nothing is stuck.
    return files.filter((file): file is StuckFile => !['local', 'elsewhere'].includes(file.state));
  }

  /** Resolves once the file is on this device, fetching it now if it was left for later. */
  async fetch(id: string): Promise<Attachment & { localName: string }> {
    let [file] = await this.describe([id]);
    if (file?.state === 'to-download') {
      this.transfers.askFor(id);
      // Another file's failure is not this one's, so only the outcome counts.
      await this.sync.withFiles().catch(this.store.log.failed('fetching a file'));
      [file] = await this.describe([id]);
    }
    if (!file?.localName) throw new CoreError('file-not-here', { detail: file?.filename ?? id });
    return { ...file, localName: file.localName };
  }

  /** A file's bytes, a megabyte at a time. */
  async *read(id: string): AsyncGenerator<Uint8Array> {
    yield* readStored(this.ports.files, (await this.fetch(id)).localName);
  }

  /** Call when a note opens: its files go to the front of the queue. */
  putFirst(noteId: string): void {
    this.transfers.putFirst(noteId);
  }

  /** Has the next sync try a file with a problem again. */
  retry(id: string): Promise<void> {
    return this.store.write(async (tx) => {
      await setFileProblem(tx, id, null);
      tx.change.isLocal = true;
    });
  }
}

async function describeRows(db: Queries, rows: FileRow[]): Promise<Attachment[]> {
  const isConnected = (await connection.get(db)) !== null;
  return rows.map((row) => {
    const { id, filename, mime, size } = row.file;
    const localName = row.isLocal ? row.name : null;
    return { id, filename, mime, size, localName, state: stateOf(row, isConnected) };
  });
}

function stateOf({ isLocal, onServer, problem }: FileRow, isConnected: boolean): FileState {
  if (!isConnected) return isLocal ? 'local' : 'elsewhere';
  if (problem) return problem;
  if (!isLocal) return onServer === 'absent' ? 'elsewhere' : 'to-download';
  return onServer && onServer !== 'absent' ? 'synced' : 'to-upload';
}
