import { concatBytes } from '@noble/hashes/utils.js';
import type { Bytes } from './entries';

/** A temporary file that lasts until the import ends. */
export interface ScratchFile {
  /** `offset` is never past the end. */
  write(offset: number, bytes: Bytes): Promise<void>;
  read(offset: number, length: number): Promise<Bytes>;
}

const MEMORY_BYTES = 8 * 1024 * 1024;

/** Bytes that arrive as a stream and are needed later, out of order. Few are kept in memory. */
export class Spool {
  size = 0;
  private sizeOnDisk = 0;
  private recent: Bytes[] = [];

  constructor(private readonly scratch: ScratchFile) {}

  async append(bytes: Bytes): Promise<void> {
    this.recent.push(bytes);
    this.size += bytes.length;
    if (this.size - this.sizeOnDisk < MEMORY_BYTES) return;
    await this.scratch.write(this.sizeOnDisk, this.joinRecent());
    this.sizeOnDisk = this.size;
    this.recent = [];
  }

  async read(offset: number, length: number): Promise<Bytes> {
    const end = offset + length;
    const start = Math.max(offset, this.sizeOnDisk);
    if (end <= start) return this.scratch.read(offset, length);
    const tail = this.joinRecent().slice(start - this.sizeOnDisk, end - this.sizeOnDisk);
    if (start === offset) return tail;
    return concatBytes(await this.scratch.read(offset, start - offset), tail);
  }

  /** Forgets everything from `size` on. */
  truncate(size: number): void {
    if (size === this.size) return;
    this.recent =
      size > this.sizeOnDisk ? [this.joinRecent().subarray(0, size - this.sizeOnDisk)] : [];
    this.sizeOnDisk = Math.min(size, this.sizeOnDisk);
    this.size = size;
  }

  private joinRecent(): Bytes {
    const [only] = this.recent;
    if (only && this.recent.length === 1) return only;
    const joined = new Uint8Array(this.size - this.sizeOnDisk);
    let offset = 0;
    for (const bytes of this.recent) {
      joined.set(bytes, offset);
      offset += bytes.length;
    }
    this.recent = [joined];
    return joined;
  }
}
