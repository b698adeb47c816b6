import { CHUNK_BYTES } from '@shn/crypto';
import { hasCode, type Clock } from '../../model';

const FIRST_BYTES = 4 * CHUNK_BYTES;
const LARGEST_BYTES = 16 * CHUNK_BYTES;
const QUICK_MS = 1500;
const SLOW_MS = 5000;

/**
 * Sizes the parts of a transfer to the link. A phone cannot watch a request's progress, so the
 * timeout applies to each part, and parts must stay small enough to arrive well within it.
 */
export class PartSize {
  private bytes = FIRST_BYTES;
  private ceiling = LARGEST_BYTES;

  constructor(private readonly clock: Clock) {}

  /** Calls `move` with a whole number of chunks, and again with fewer if a proxy finds that too large. */
  async move<Result>(move: (bytes: number) => Promise<Result>): Promise<Result> {
    const [bytes, start] = [this.bytes, this.clock.now().getTime()];
    try {
      const result = await move(bytes);
      const elapsed = this.clock.now().getTime() - start;
      if (elapsed < QUICK_MS) this.bytes = Math.min(bytes * 2, this.ceiling);
      if (elapsed > SLOW_MS) this.bytes = Math.max(bytes / 2, CHUNK_BYTES);
      return result;
    } catch (error) {
      if (hasCode(error, 'timeout')) this.bytes = CHUNK_BYTES;
      if (!hasCode(error, 'too-large')) throw error;
      // Not even one chunk passes, so it is the file that is refused and not the part.
      this.ceiling = bytes > CHUNK_BYTES ? bytes / 2 : LARGEST_BYTES;
      this.bytes = Math.max(bytes / 2, CHUNK_BYTES);
      if (bytes === CHUNK_BYTES) throw error;
      return this.move(move);
    }
  }
}
