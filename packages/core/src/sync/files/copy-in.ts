import { inWorkers, KEY_BYTES, toHex } from '@shn/crypto';
import { LIMITS } from '@shn/protocol';
import { CoreError, type NoteFile, type Ports } from '../../model';
import { explainDiskFull, sql, type Store } from '../../store';
import { readSteadyTime } from '../../store/steady-time';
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

/** Stores files on this device, with two commits for all of them. A failure leaves none behind. */
export async function copyIn(store: Store, ports: Ports, given: NewFile[]): Promise<NoteFile[]> {
  if (given.length === 0) return [];
  for (const file of given) checkSize(file, file.size ?? 0);
  const copies = given.map((file) => ({ ...file, id: ports.randomUuid() }));
  // The rows come first, so that what a killed process leaves is cleared like any unused file.
  await store.write(async (tx) => {
    const now = await readSteadyTime(tx);
    await tx.runBulk(
      copies.map((copy) => [copy.id, localNameOf(copy), now, 1]),
      (values) => sql`INSERT INTO files (id, name, unused_since, was_added_here) VALUES ${values}`,
    );
  });
  try {
    const stored = await inWorkers(copies, (copy) => writeFile(ports, copy));
    await store.write(async (tx) => {
      await tx.runBulk(
        stored.map((file) => [file.id, JSON.stringify(file)]),
        (values) =>
          sql`UPDATE files SET file = column2, is_local = 1 FROM (VALUES ${values}) WHERE id = column1`,
      );
      tx.announce('files');
    });
    return stored;
  } catch (error) {
    for (const copy of copies) await ports.files.remove(localNameOf(copy));
    throw explainDiskFull(error);
  }
}

async function writeFile(
  { files, crypto, giveWay }: Ports,
  copy: NewFile & { id: string },
): Promise<NoteFile> {
  const { id, filename, mime, content, onProgress } = copy;
  const hash = crypto.createSha256();
  let size = 0;
  for await (const block of blocksOf(content, copy.size)) {
    await giveWay();
    checkSize(copy, size + block.length);
    hash.update(block);
    const offset = size;
    size += block.length;
    // A copy, since an adapter may hand the buffer over to a worker.
    await files.write(localNameOf(copy), offset, block.slice());
    onProgress?.(size);
  }
  return {
    id,
    filename,
    mime: mime || 'application/octet-stream',
    size,
    sha256: toHex(hash.digest()),
    key: crypto.toBase64(crypto.randomBytes(KEY_BYTES)),
  };
}

function checkSize({ filename }: NewFile, size: number): void {
  if (size > LIMITS.attachmentBytes) throw new CoreError('file-too-large', { detail: filename });
}
