import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { LIMITS } from '@shn/protocol';
import { toByteArray } from 'base64-js';
import type { Bytes } from '../archives/entries';
import type { Spool } from '../archives/spool';

/** Where a resource's bytes lie in the spool, and their MD5, by which a note points to them. */
export interface SpooledBlob {
  start: number;
  size: number;
  hash: string;
}

/** Decodes base64 that arrives in pieces of any length. */
export class BlobWriter {
  private readonly hash = md5.create();
  private start: number | undefined;
  private size = 0;
  private rest = '';

  constructor(private readonly spool: Spool) {}

  add(base64: string): Promise<void> {
    const text = this.rest + base64.replace(/[^A-Za-z0-9+/]+/g, '');
    const whole = text.length - (text.length % 4);
    this.rest = text.slice(whole);
    return this.write(text.slice(0, whole));
  }

  async finish(): Promise<SpooledBlob> {
    if (this.rest.length > 1) await this.write(this.rest.padEnd(4, '='));
    return { start: this.start ?? 0, size: this.size, hash: bytesToHex(this.hash.digest()) };
  }

  private async write(base64: string): Promise<void> {
    const bytes = toByteArray(base64) as Bytes;
    this.start ??= this.spool.size;
    this.size += bytes.length;
    this.hash.update(bytes);
    if (this.size <= LIMITS.attachmentBytes) await this.spool.append(bytes);
  }
}
