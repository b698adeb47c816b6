import type { NewFile } from '@shn/core';
import { Buffer } from 'react-native-quick-crypto';
import type { FileRelayHandle } from './bridge';

/** Reads the files that were pasted into one web view, a part at a time. */
export class PastedFiles {
  private readonly awaited = new Map<number, (base64: string | null) => void>();
  private isClosed = false;

  constructor(private readonly askForPart: FileRelayHandle['sendPart']) {}

  contentOf(id: number): NewFile['content'] {
    return async (offset, length) => {
      const base64 = this.isClosed
        ? null
        : await new Promise<string | null>((resolve) => {
            this.awaited.set(id, resolve);
            this.askForPart(id, offset, length);
          });
      if (base64 === null) throw new Error('The file could not be read');
      return Buffer.from(base64, 'base64');
    };
  }

  readonly onPart = (id: number, base64: string | null): void => this.awaited.get(id)?.(base64);

  /** The files went with the web view, so reading them fails and does not wait for ever. */
  close(): void {
    this.isClosed = true;
    for (const answer of this.awaited.values()) answer(null);
  }
}
