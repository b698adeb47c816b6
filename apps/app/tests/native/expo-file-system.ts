import * as fs from 'node:fs';
import { basename, join } from 'node:path';
import { phone } from './phone';

type Part = string | { uri: string };

abstract class Entry {
  readonly uri: string;

  constructor(...parts: Part[]) {
    this.uri = `file://${join(...parts.map((part) => (typeof part === 'string' ? part : part.uri).replace('file://', '')))}`;
  }

  protected get path(): string {
    return this.uri.replace('file://', '');
  }

  get exists(): boolean {
    return fs.existsSync(this.path);
  }

  delete(): void {
    fs.rmSync(this.path, { recursive: true });
  }
}

export const FileMode = { ReadOnly: 'r', ReadWrite: 'r+' };

export class Directory extends Entry {
  create({ idempotent = false } = {}): void {
    fs.mkdirSync(this.path, { recursive: idempotent });
  }
}

class FileHandle {
  offset = 0;

  constructor(private readonly descriptor: number) {}

  readBytes(length: number): Uint8Array {
    const bytes = new Uint8Array(length);
    const count = fs.readSync(this.descriptor, bytes, 0, length, this.offset);
    this.offset += count;
    return bytes.slice(0, count);
  }

  writeBytes(bytes: Uint8Array): void {
    this.offset += fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset);
  }

  close(): void {
    fs.closeSync(this.descriptor);
  }
}

export class File extends Entry {
  get size(): number {
    return fs.statSync(this.path).size;
  }

  create(): void {
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }

  get name(): string {
    return basename(this.path);
  }

  copy(target: File): Promise<void> {
    return fs.promises.copyFile(this.path, target.path, fs.constants.COPYFILE_EXCL);
  }

  open(mode = FileMode.ReadWrite): FileHandle {
    return new FileHandle(fs.openSync(this.path, mode));
  }
}

export const Paths = {
  get document(): Directory {
    return new Directory(phone.folder);
  },
  get cache(): Directory {
    return new Directory(phone.folder);
  },
};
