import { FILE_FORMS, LIMITS, parseResourceId, resourceIdOf } from '@shn/protocol';
import type { UploadPart, UploadState } from '@shn/protocol';
import { createHash } from 'node:crypto';
import { constants, createReadStream, type Stats } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { ApiError } from '../http/api-error';

/** One user's attachments. A file never changes once it is complete. */
export class FileStore {
  readonly folder: string;

  constructor(filesFolder: string, userId: string) {
    this.folder = join(filesFolder, userId);
  }

  pathOf(id: string): string {
    return join(this.folder, id);
  }

  async state(id: string): Promise<UploadState> {
    const size = await sizeOf(this.pathOf(id));
    if (size !== null) return { id, received: size, complete: true };
    return { id, received: (await sizeOf(this.#partialPath(id))) ?? 0, complete: false };
  }

  /** Writes in place rather than appending, so a part that arrives twice does no harm. */
  async receive(id: string, part: UploadPart, body: AsyncIterable<Buffer>): Promise<UploadState> {
    const before = await this.state(id);
    if (before.complete) return before;
    if (part.offset > before.received) {
      throw new ApiError('offset-mismatch', `The next part starts at ${before.received}`);
    }

    await this.create();
    const partialPath = this.#partialPath(id);
    const file = await open(partialPath, constants.O_WRONLY | constants.O_CREAT, 0o600);
    let end = part.offset;
    try {
      for await (const chunk of body) {
        if (end + chunk.length > (part.size ?? sizeLimitOf(id))) {
          await rm(partialPath, { force: true });
          throw part.size === undefined
            ? tooLarge()
            : new ApiError('invalid-request', 'The body runs past the stated size');
        }
        for (let written = 0; written < chunk.length;) {
          written += (await file.write(chunk, written, undefined, end + written)).bytesWritten;
        }
        end += chunk.length;
      }
      if (end < (part.size ?? end)) return { id, received: end, complete: false };
      await file.truncate(end);
      await file.sync();
    } finally {
      await file.close();
    }
    // Another request may have completed the same file a moment ago.
    if (!(await this.state(id)).complete) await rename(partialPath, this.pathOf(id));
    return { id, received: end, complete: true };
  }

  /** Another value once a file has come or gone. No tool that copies a folder can keep this time. */
  async mark(): Promise<string | undefined> {
    return (await statOf(this.folder))?.ctimeMs.toString();
  }

  /** Complete or not. */
  async list(): Promise<string[]> {
    await this.create();
    return (await readdir(this.folder)).map((name) => basename(name, '.partial'));
  }

  async create(): Promise<void> {
    await mkdir(this.folder, { recursive: true, mode: 0o700 });
  }

  /** Whether it has the whole file, plain or sealed. */
  async hasAnyForm(fileId: string): Promise<boolean> {
    const states = await Promise.all(
      FILE_FORMS.map((form) => this.state(resourceIdOf(fileId, form))),
    );
    return states.some(({ complete }) => complete);
  }

  read(id: string): AsyncIterable<Buffer> {
    return createReadStream(this.pathOf(id));
  }

  async hash(id: string): Promise<string> {
    const hash = createHash('sha256');
    for await (const chunk of this.read(id)) hash.update(chunk);
    return hash.digest('hex');
  }

  /** Of a complete file. It takes the place of any part that has the new name. */
  async rename(from: string, to: string): Promise<void> {
    await rename(this.pathOf(from), this.pathOf(to));
    await rm(this.#partialPath(to), { force: true });
  }

  async remove(id: string): Promise<void> {
    await rm(this.pathOf(id), { force: true });
    await rm(this.#partialPath(id), { force: true });
  }

  #partialPath(id: string): string {
    return `${this.pathOf(id)}.partial`;
  }
}

export function sizeLimitOf(id: string): number {
  return parseResourceId(id).form === 'sealed' ? LIMITS.sealedFileBytes : LIMITS.attachmentBytes;
}

export function tooLarge(): ApiError {
  return new ApiError('too-large', `A file may be up to ${LIMITS.attachmentBytes / 2 ** 20} MB`);
}

async function sizeOf(path: string): Promise<number | null> {
  return (await statOf(path))?.size ?? null;
}

async function statOf(path: string): Promise<Stats | null> {
  try {
    return await stat(path);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}
