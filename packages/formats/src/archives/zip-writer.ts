import { concatBytes } from '@noble/hashes/utils.js';
import CRC32 from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';
import { CHUNK_BYTES, readBytes, type Bytes, type Entry, type Sink } from './entries';

const [STORED, DEFLATED] = [0, 8];
/** Without this, `unzip` takes names for a DOS code page. */
const UNIX_FILE = { os: 3, attrs: 0o100644 << 16 };
/** A zip holds local times, and fflate only those of these years. */
const [EARLIEST, LATEST] = [new Date(1980, 0, 1).getTime(), new Date(2099, 11, 31).getTime()];

/** Raw deflate, with no header. */
export type Deflate = (bytes: Bytes) => Bytes;

/**
 * fflate keeps each file that it is given to the end, so it gets plain records: each of its own
 * `ZipDeflate` streams would hold on to a compressor's buffers.
 */
export async function writeZip(
  entries: AsyncIterable<Entry>,
  sink: Sink,
  deflate: Deflate,
): Promise<void> {
  const output: Bytes[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    output.push(bytes);
  });

  for await (const entry of entries) {
    // Pictures, sound and PDFs are compressed already.
    const isText = entry.path.endsWith('.md');
    const file: ZipInputFile = {
      filename: entry.path,
      mtime: Math.min(Math.max(entry.modifiedAt ?? Date.now(), EARLIEST), LATEST),
      compression: isText ? DEFLATED : STORED,
      size: 0,
      crc: 0,
      ...UNIX_FILE,
    };
    zip.add(file);
    for await (const chunk of isText ? [await readBytes(entry)] : entry.chunks()) {
      file.size += chunk.length;
      file.crc = CRC32.buf(chunk, file.crc);
      file.ondata?.(null, isText ? deflate(chunk) : chunk, false);
      await sink(concatBytes(...output.splice(0)));
    }
    file.ondata?.(null, new Uint8Array(), true);
  }
  zip.end();
  // The directory can be many megabytes, and a sink may copy what it is given.
  for (const bytes of output) {
    for (let start = 0; start < bytes.length; start += CHUNK_BYTES)
      await sink(bytes.subarray(start, start + CHUNK_BYTES));
  }
}
