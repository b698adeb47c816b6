import { Reader, ZipReader, type FileEntry } from '@zip.js/zip.js/lib/zip-core-native.js';
import CRC32 from 'crc-32';
import { Inflate, inflateSync } from 'fflate';
import { FormatError } from '../problems';
import { damageNamed } from './damage';
import { chunksOf, readingAhead, type Bytes, type Entry, type InputFile } from './entries';
import { decompress } from './inflate';

const [STORED, DEFLATED] = [0, 8];
const SMALL_ENTRY_BYTES = 256 * 1024;
const LOCAL_HEADER = { bytes: 30, nameLengthAt: 26, extraLengthAt: 28 };

/** All that is kept of zip.js's own entry, which takes several kilobytes. */
type Packed = Pick<
  FileEntry,
  'offset' | 'compressionMethod' | 'compressedSize' | 'uncompressedSize' | 'crc32'
>;

export async function openZip(file: InputFile): Promise<Entry[]> {
  const read = readingAhead(file);
  const entries: Entry[] = [];
  for await (const listed of listFiles(file)) {
    const { offset, compressionMethod, compressedSize, uncompressedSize, crc32 } = listed;
    if (listed.encrypted) throw new FormatError('password-protected');
    if (![STORED, DEFLATED].includes(compressionMethod)) {
      throw new FormatError('unsupported-compression');
    }
    const packed = { offset, compressionMethod, compressedSize, uncompressedSize, crc32 };
    entries.push({
      path: listed.filename,
      size: uncompressedSize,
      modifiedAt: listed.lastModDate.getTime(),
      chunks: () => damageNamed(unpack(packed, read)),
    });
  }
  return entries;
}

class RangeReader extends Reader<InputFile> {
  constructor(private readonly file: InputFile) {
    super(file);
    this.size = file.size;
  }

  override readUint8Array(offset: number, length: number): Promise<Bytes> {
    return this.file.read(offset, length);
  }
}

async function* listFiles(file: InputFile): AsyncGenerator<FileEntry> {
  try {
    // macOS writes UTF-8 names without saying so, and paths are judged by the caller.
    const entries = new ZipReader(new RangeReader(file)).getEntriesGenerator({
      filenameValidation: 'tolerant',
    });
    for await (const entry of entries) if (!entry.directory && !entry.symlink) yield entry;
  } catch (cause) {
    throw new FormatError('cut-off', file.path, { cause });
  }
}

/** zip.js sets up web streams for each entry, which takes ten times as long as inflating a note. */
async function* unpack(entry: Packed, read: InputFile['read']): AsyncGenerator<Bytes> {
  const header = new DataView((await read(entry.offset, LOCAL_HEADER.bytes)).buffer);
  const start =
    entry.offset +
    LOCAL_HEADER.bytes +
    header.getUint16(LOCAL_HEADER.nameLengthAt, true) +
    header.getUint16(LOCAL_HEADER.extraLengthAt, true);

  let [size, checksum] = [0, 0];
  for await (const chunk of contentOf(entry, read, start)) {
    size += chunk.length;
    if (size > entry.uncompressedSize) break;
    checksum = CRC32.buf(chunk, checksum);
    yield chunk;
  }
  if (size !== entry.uncompressedSize || checksum >>> 0 !== entry.crc32) {
    throw new Error('The entry is not what the directory says');
  }
}

async function* contentOf(
  entry: Packed,
  read: InputFile['read'],
  start: number,
): AsyncGenerator<Bytes> {
  const { compressionMethod, compressedSize, uncompressedSize } = entry;
  const packed = chunksOf({ read }, start, compressedSize);
  if (compressionMethod === STORED) yield* packed;
  else if (Math.max(compressedSize, uncompressedSize) > SMALL_ENTRY_BYTES)
    yield* decompress(Inflate, packed);
  else
    yield inflateSync(await read(start, compressedSize), { out: new Uint8Array(uncompressedSize) });
}
