import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { phone } from './phone';

type Part = string | { uri: string };

abstract class Entry {
  readonly uri: string;

  constructor(...parts: Part[]) {
    const paths = parts.map((part) => (typeof part === 'string' ? part : part.uri));
    this.uri = pathToFileURL(
      join(...paths.map((path) => (path.startsWith('file:') ? fileURLToPath(path) : path))),
    ).href;
  }

  protected get path(): string {
    return fileURLToPath(this.uri);
  }

  get name(): string {
    return basename(this.path);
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
  static pickDirectoryAsync(): Promise<Directory> {
    const [path] = phone.picked;
    return path
      ? Promise.resolve(new Directory(path))
      : Promise.reject(new Error('The file picker was cancelled by the user'));
  }

  list(): Entry[] {
    const entries = fs.readdirSync(this.path, { withFileTypes: true });
    return entries.map((entry) => new (entry.isFile() ? File : Directory)(this, entry.name));
  }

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

  create({ intermediates = false } = {}): void {
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }

  get lastModified(): number {
    return fs.statSync(this.path).mtimeMs;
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
