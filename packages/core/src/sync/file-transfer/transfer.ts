import { CHUNK_BYTES, FileCipher, sealedOffset, type Bytes } from '@shn/crypto';
import { resourceIdOf, uploadStateSchema, type FileForm, type UploadState } from '@shn/protocol';
import { CoreError, type NoteFile, type Ports } from '../../model';
import { hashStored } from '../files/content';
import type { FileRow } from '../files/file-rows';
import type { Http } from '../server/http';
import type { PartSize } from './part-size';

/** One file on its way up or down, in parts. It can stop after any part and resume there. */
export interface Transfer {
  ports: Ports;
  server: Http;
  partSize: PartSize;
  row: FileRow;
  form: FileForm;
  /** What the server holds of the file in that form. */
  remote: UploadState;
  /** For an upload, the shared notes that are to get the file, and their owner if that is someone else. */
  sharedIn: string[];
  owner: string | null;
  /** Hears how many of the file's bytes have moved, and answers whether to go on. */
  advance: (bytes: number) => boolean;
  /** The device has left this account, and must store nothing more from it. */
  isCancelled: () => boolean;
}

/** How a form of the file stands to the plain one, which is all that a device stores. */
interface Layout {
  path: string;
  offsetOf: (plainOffset: number) => number;
  seal: (offset: number, plain: Bytes) => Promise<Bytes>;
  open: (offset: number, stored: Bytes) => Promise<Bytes | null>;
}

async function layoutOf({ crypto }: Ports, file: NoteFile, form: FileForm): Promise<Layout> {
  const path = `/resources/${resourceIdOf(file.id, form)}`;
  if (form === 'plain') {
    const asItIs = (_offset: number, bytes: Bytes) => Promise.resolve(bytes);
    return { path, offsetOf: (offset) => offset, seal: asItIs, open: asItIs };
  }
  const cipher = await FileCipher.of(crypto, file);
  return {
    path,
    offsetOf: sealedOffset,
    seal: (offset, plain) => cipher.seal(offset, plain),
    open: (offset, sealed) => cipher.open(offset, sealed),
  };
}

/** The start of the last chunk that `present` bytes may not hold in full. */
function resumeAt(present: number, chunkBytes: number, size: number): number {
  const wholeChunks = Math.min(present / chunkBytes, Math.max(size - 1, 0) / CHUNK_BYTES);
  return Math.floor(wholeChunks) * CHUNK_BYTES;
}

const damaged = ({ filename }: NoteFile) => new CoreError('file-damaged', { detail: filename });

/** Resolves to whether the server now has all of the file. */
export async function upload(transfer: Transfer): Promise<boolean> {
  const { ports, server, partSize, row, form, remote, owner, advance } = transfer;
  const { file, name } = row;
  const sharedIn = transfer.sharedIn.join() || undefined;
  const { path, offsetOf, seal } = await layoutOf(ports, file, form);
  if ((await ports.files.size(name)) !== file.size) throw damaged(file);

  // What has arrived in another's folder is worth asking about only if the file has several chunks.
  const { received } = !owner
    ? remote
    : file.size > CHUNK_BYTES
      ? await server.json(`${path}/upload`, uploadStateSchema, { query: { sharedIn } })
      : { received: 0 };
  let offset = resumeAt(received, offsetOf(CHUNK_BYTES), file.size);
  for (;;) {
    const { complete } = await partSize.move(async (length) => {
      const plain = await ports.files.read(name, offset, length);
      const state = await server.json(path, uploadStateSchema, {
        method: 'PUT',
        query: {
          offset: offsetOf(offset),
          size: offsetOf(file.size),
          sharedIn,
        },
        bytes: await seal(offset, plain),
        isFilePart: true,
      });
      offset += plain.length;
      return state;
    });
    if (complete) return true;
    if (offset >= file.size) throw new CoreError('offset-mismatch');
    if (!advance(offset)) return false;
  }
}

/** Resolves to whether the device now has all of the file, exactly as its note describes it. */
export async function download(transfer: Transfer): Promise<boolean> {
  const { ports, server, partSize, row, form, remote, advance, isCancelled } = transfer;
  const { file, name } = row;
  const { path, offsetOf, open } = await layoutOf(ports, file, form);
  if ((remote.borrowedBytes ?? remote.received) !== offsetOf(file.size)) throw damaged(file);

  const fetchPart = async (start: number, length: number) => {
    const end = Math.min(start + length, file.size);
    if (start === end) return new Uint8Array();
    const plain = await open(start, await server.range(path, offsetOf(start), offsetOf(end)));
    if (plain?.length !== end - start) throw damaged(file);
    return plain;
  };

  let offset = resumeAt((await ports.files.size(name)) ?? 0, CHUNK_BYTES, file.size);
  for (;;) {
    const part = await partSize.move((length) => fetchPart(offset, length));
    if (isCancelled()) return false;
    const end = offset + part.length;
    await ports.files.write(name, offset, part);
    offset = end;
    if (offset === file.size) break;
    if (!advance(offset)) return false;
  }
  if ((await hashStored(ports, name)) !== file.sha256) throw damaged(file);
  return true;
}
