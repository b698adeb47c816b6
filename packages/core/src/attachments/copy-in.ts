import { KEY_BYTES, toHex } from '@shn/crypto';
import { LIMITS } from '@shn/protocol';
import sql from 'sql-template-tag';
import { CoreError } from '../errors';
import type { NoteFile } from '../model/payloads';
import type { Ports } from '../ports';
import { explainDiskFull, type Store } from '../store/store';
import { blocksOf, type FileContent } from './content';
import { localNameOf } from './file-rows';

export interface NewFile {
  filename: string;
  /** Empty or left out if unknown. */
  mime?: string;
  /** If known, a file that is too large is refused before any of it is read. */
  size?: number;
  content: FileContent;
  /** Hears how many bytes are stored so far. Throwing from it cancels the copy. */
  onProgress?: (bytes: number) => void;
}

/** Stores a file on this device. A failure leaves nothing behind. */
export async function copyIn(store: Store, ports: Ports, given: NewFile): Promise<NoteFile> {
  const { files, crypto } = ports;
  const { filename, mime, content, onProgress } = given;
  const checkSize = (size = 0) => {
    if (size > LIMITS.attachmentBytes) throw new CoreError('file-too-large', { detail: filename });
  };
  checkSize(given.size);

  const id = ports.randomUuid();
  const name = localNameOf({ id, filename });
  // The row comes first, so that what a killed process leaves is cleared like any unused file.
  await store.write((tx) =>
    tx.run(sql`INSERT INTO files (id, name, unused_since) VALUES (${id}, ${name}, ${tx.now})`),
  );
  try {
    const hash = crypto.createSha256();
    let size = 0;
    for await (const block of blocksOf(content)) {
      checkSize(size + block.length);
      hash.update(block);
      const offset = size;
      size += block.length;
      // A copy, since an adapter may hand the buffer over to a worker.
      await files.write(name, offset, block.slice());
      onProgress?.(size);
    }
    const file = {
      id,
      filename,
      mime: mime || 'application/octet-stream',
      size,
      sha256: toHex(hash.digest()),
      key: crypto.toBase64(crypto.randomBytes(KEY_BYTES)),
    };
    await store.write(async (tx) => {
      await tx.run(
        sql`UPDATE files SET file = ${JSON.stringify(file)}, is_local = 1 WHERE id = ${id}`,
      );
      tx.announce('files');
    });
    return file;
  } catch (error) {
    await files.remove(name);
    throw explainDiskFull(error);
  }
}
