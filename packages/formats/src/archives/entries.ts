import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { IMPORT_LIMITS, ItemError } from '../problems';

export type Bytes = Uint8Array<ArrayBuffer>;

/** A file that the user picked, or one of the files in a folder that they picked. */
export interface InputFile {
  /** Its name, or its path within the folder, with `/` between the parts. */
  path: string;
  size: number;
  /** Milliseconds since 1970. */
  modifiedAt?: number | undefined;
  /** Shorter than `length` only at the end of the file. */
  read(offset: number, length: number): Promise<Bytes>;
}

/** A file in an archive that is being read or written. */
export interface Entry {
  path: string;
  size: number;
  /** Milliseconds since 1970. */
  modifiedAt?: number | undefined;
  /** Its place in the archive. Reading in this order is quickest. */
  position?: number | undefined;
  chunks: () => AsyncIterable<Bytes>;
}

/** Takes the next part of an export. The next one waits until it resolves. */
export type Sink = (chunk: Bytes) => Promise<void>;

/** How zip files are opened and written, which a phone does in native code. */
export interface Zips {
  /** The files in a zip, without its folders. `file` is an input, or lies inside another zip. */
  open(file: InputFile): Promise<Entry[]>;
  /** Reads each entry to its end before it asks for the next. */
  write(entries: AsyncIterable<Entry>, sink: Sink): Promise<void>;
}

export const CHUNK_BYTES = 1024 * 1024;

export async function* chunksOf(
  file: Pick<InputFile, 'read'>,
  start: number,
  length: number,
): AsyncGenerator<Bytes> {
  for (let done = 0; done < length; done += CHUNK_BYTES) {
    yield await file.read(start + done, Math.min(CHUNK_BYTES, length - done));
  }
}

/** Little enough for a phone to parse or inflate without a noticeable wait. */
const STEP_BYTES = 32 * 1024;

/** The same bytes in small steps, with `giveWay` awaited before each. */
export async function* inSteps(
  chunks: AsyncIterable<Bytes>,
  giveWay: () => Promise<void>,
): AsyncGenerator<Bytes> {
  for await (const chunk of chunks) {
    for (let start = 0; start < chunk.length; start += STEP_BYTES) {
      await giveWay();
      yield chunk.subarray(start, start + STEP_BYTES);
    }
  }
}

export function entryOf(file: InputFile): Entry {
  const { path, size, modifiedAt } = file;
  return { path, size, modifiedAt, chunks: () => chunksOf(file, 0, size) };
}

export function textEntry(path: string, text: string, modifiedAt?: string): Entry {
  const bytes = utf8ToBytes(text);
  return entryOf({
    path,
    size: bytes.length,
    modifiedAt: modifiedAt ? Date.parse(modifiedAt) : undefined,
    read: (offset, length) => Promise.resolve(bytes.subarray(offset, offset + length)),
  });
}

/** Serves many small reads in a row from one large one, as each may cross to native code. */
export function readingAhead(file: Pick<InputFile, 'read'>): InputFile['read'] {
  const WINDOW_BYTES = 64 * 1024;
  let window = { start: 0, bytes: new Uint8Array() };
  return async (offset, length) => {
    const end = window.start + window.bytes.length;
    const isInside = offset >= window.start && offset + length <= end;
    // After a jump, what follows is unlikely to be wanted next.
    const isNear = offset >= window.start && offset <= end + WINDOW_BYTES;
    const { start, bytes } = isInside
      ? window
      : (window = {
          start: offset,
          bytes: await file.read(offset, Math.max(length, isNear ? WINDOW_BYTES : 0)),
        });
    return bytes.slice(offset - start, offset - start + length);
  };
}

const strictUtf8 = new TextDecoder('utf-8', { fatal: true });

/** For an entry that is known to be small. */
export async function readBytes(entry: Pick<Entry, 'chunks'>): Promise<Bytes> {
  const chunks: Bytes[] = [];
  for await (const chunk of entry.chunks()) chunks.push(chunk);
  return chunks.length === 1 && chunks[0] ? chunks[0] : concatBytes(...chunks);
}

/** The whole text, with no byte order mark and with LF line ends. */
export async function readText(entry: Entry): Promise<string> {
  if (entry.size > IMPORT_LIMITS.noteBytes) throw new ItemError('note-too-large');
  const bytes = await readBytes(entry);
  try {
    return strictUtf8.decode(bytes).replace(/\r\n?/g, '\n');
  } catch {
    throw new ItemError('not-utf8');
  }
}

/** Enough of the start to tell what kind of file this is. */
export async function peekText(entry: Entry): Promise<string> {
  for await (const chunk of entry.chunks())
    return new TextDecoder().decode(chunk.subarray(0, 4096));
  return '';
}
