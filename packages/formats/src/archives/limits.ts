import { FormatError, IMPORT_LIMITS } from '../problems';
import type { Entry } from './entries';

/** Counts what one picked archive unpacks to, with the archives inside it. */
export class UnpackingBudget {
  private entries = 0;
  private bytesLeft: number;

  constructor(archiveBytes: number) {
    const { unpackedBytes, expansion } = IMPORT_LIMITS;
    const plausible = Math.max(expansion.aboveBytes, archiveBytes * expansion.factor);
    this.bytesLeft = Math.min(unpackedBytes, plausible);
  }

  /** Call before the entry's bytes are read. */
  admit({ path, size }: Pick<Entry, 'path' | 'size'>): void {
    if (/^([/\\]|[a-z]:[/\\])|(^|[/\\])\.\.([/\\]|$)/i.test(path)) {
      throw new FormatError('unsafe-path', path);
    }
    this.bytesLeft -= size;
    if (++this.entries > IMPORT_LIMITS.entries || this.bytesLeft < 0) {
      throw new FormatError('archive-too-large');
    }
  }
}
