import {
  Reader,
  Uint8ArrayReader,
  ZipReader,
  ZipWriter,
  type FileEntry,
} from '@zip.js/zip.js/lib/zip-core-native.js';
import CRC32 from 'crc-32';
import { deflateSync, Inflate, inflateSync } from 'fflate';
import { FormatError } from '../problems';
import { damageNamed } from './damage';
import {
  chunksOf,
  readBytes,
  readingAhead,
  type Bytes,
  type InputFile,
  type Zips,
} from './entries';
import { decompress } from './inflate';
import { streamOf } from './streams';

const [STORED, DEFLATED] = [0, 8];
const SMALL_ENTRY_BYTES = 256 * 1024;
const LOCAL_HEADER = { bytes: 30, nameLengthAt: 26, extraLengthAt: 28 };

/** Zip files in JavaScript, for Node and browsers. Both directions stream, and know Zip64. */
export const portableZips: Zips = {
  async open(file) {
    const read = readingAhead(file);
    return (await listFiles(file)).map((entry) => {
      if (entry.encrypted) throw new FormatError('password-protected');
      if (![STORED, DEFLATED].includes(entry.compressionMethod)) {
        throw new FormatError('unsupported-compression');
      }
      return {
        path: entry.filename,
        size: entry.uncompressedSize,
        modifiedAt: entry.lastModDate,
        chunks: () => damageNamed(unpack(entry, read)),
      };
    });
  },

  async write(entries, sink) {
    const zip = new ZipWriter(new WritableStream<Bytes>({ write: sink }), { useWebWorkers: false });
    for await (const entry of entries) {
      const lastModDate = entry.modifiedAt ?? new Date();
      // Pictures, sound and PDFs are compressed already.
      if (!entry.path.endsWith('.md') || entry.size > SMALL_ENTRY_BYTES) {
        const reader = { readable: streamOf(entry.chunks()), size: entry.size };
        await zip.add(entry.path, reader, {
          lastModDate,
          level: entry.path.endsWith('.md') ? 6 : 0,
        });
        continue;
      }
      // Setting up a stream to deflate a note takes several times as long as deflating it.
      const bytes = await readBytes(entry);
      await zip.add(entry.path, new Uint8ArrayReader(deflateSync(bytes, { mem: 0 })), {
        ...{ lastModDate, passThrough: true, compressionMethod: DEFLATED },
        ...{ uncompressedSize: bytes.length, crc32: CRC32.buf(bytes) >>> 0 },
      });
    }
    await zip.close();
  },
};

class RangeReader extends Reader<InputFile> {
  constructor(private readonly file: InputFile) {
    super(file);
    this.size = file.size;
  }

  override readUint8Array(offset: number, length: number): Promise<Bytes> {
    return this.file.read(offset, length);
  }
}

async function listFiles(file: InputFile): Promise<FileEntry[]> {
  try {
    // macOS writes UTF-8 names without saying so, and paths are judged by the caller.
    const entries = await new ZipReader(new RangeReader(file)).getEntries({
      filenameValidation: 'tolerant',
    });
    return entries.flatMap((entry) => (entry.directory || entry.symlink ? [] : entry));
  } catch (cause) {
    throw new FormatError('cut-off', file.path, { cause });
  }
}

/** zip.js sets up web streams for each entry, which takes ten times as long as inflating a note. */
async function* unpack(entry: FileEntry, read: InputFile['read']): AsyncGenerator<Bytes> {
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
  entry: FileEntry,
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
