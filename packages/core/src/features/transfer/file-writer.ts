import { readBytes, skipped, skippedBecause, type PlainFile, type Skipped } from '@shn/formats';
import { LIMITS } from '@shn/protocol';
import { hasCode, type NoteFile } from '../../model';
import { copyIn, type NewFile } from '../../sync/files/copy-in';
import type { TransferContext } from './context';

/** Storing a file alone costs two commits, so those up to this size wait in memory for company. */
const SMALL_FILE_BYTES = 512 * 1024;
const MOST_WAITING_BYTES = 16 * SMALL_FILE_BYTES;

export interface FileJob {
  skip(item: Skipped): void;
  throwIfCancelled(): void;
}

/** Stores each of an import's files once. */
export class FileWriter {
  /** By source id. Undefined for one that is waiting, or had to be left out. */
  private readonly stored = new Map<string, NoteFile | undefined>();
  private waiting = new Map<string, NewFile>();
  private waitingBytes = 0;

  constructor(
    private readonly context: TransferContext,
    private readonly job: FileJob,
  ) {}

  /** Is sure to know a file only after `flush`. */
  find(sourceId: string): NoteFile | undefined {
    return this.stored.get(sourceId);
  }

  /** Has read the file by the time it resolves. */
  async add(file: PlainFile): Promise<void> {
    if (this.stored.has(file.id)) return;
    this.stored.set(file.id, undefined);
    if (file.size > LIMITS.attachmentBytes) {
      this.job.skip(skipped(file.name, 'file-too-large'));
      return;
    }
    const named = { filename: file.name, mime: file.mime, size: file.size };
    try {
      if (file.size > SMALL_FILE_BYTES) {
        const onProgress = () => this.job.throwIfCancelled();
        const large = { ...named, content: file.chunks(), onProgress };
        this.stored.set(file.id, await this.context.attachments.add(large));
      } else {
        this.job.throwIfCancelled();
        this.waiting.set(file.id, { ...named, content: [await readBytes(file)] });
        this.waitingBytes += file.size;
      }
    } catch (error) {
      if (hasCode(error, 'storage-full', 'cancelled')) throw error;
      this.job.skip(skippedBecause(file.name, error));
    }
    if (this.waitingBytes >= MOST_WAITING_BYTES) await this.flush();
  }

  /** After a failure the files are still waiting, so no note is stored without its own. */
  async flush(): Promise<void> {
    const { store, ports } = this.context;
    const files = await copyIn(store, ports, [...this.waiting.values()]);
    [...this.waiting.keys()].forEach((id, index) => this.stored.set(id, files[index]));
    [this.waiting, this.waitingBytes] = [new Map<string, NewFile>(), 0];
  }
}
