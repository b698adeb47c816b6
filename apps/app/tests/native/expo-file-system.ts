import * as fs from 'node:fs';
import { dirname, join, posix } from 'node:path';
import { pathToFileURL } from 'node:url';
import { contentUriOf, isContent, outsideUriOf, pathOf } from './documents';
import { phone } from './phone';
import { present } from './view-controllers';

type Part = string | { uri: string };

/** All that the module escapes in a name. */
const escape = (name: string) => name.replace(/[%\\?#\s]/g, encodeURIComponent);

abstract class Entry {
  readonly uri: string;

  constructor(base: Part, ...names: string[]) {
    const url = new URL(typeof base === 'string' ? base : base.uri);
    url.pathname = posix.join(url.pathname, ...names.map(escape));
    this.uri = url.href;
  }

  protected get path(): string {
    return pathOf(this.uri);
  }

  /** The end of the address, which for a `content:` one is not the file's name. */
  get name(): string {
    return posix.basename(decodeURIComponent(this.uri));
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
    return present(() => {
      const [path] = phone.picked;
      return path
        ? Promise.resolve(new Directory(outsideUriOf(path)))
        : Promise.reject(new Error('The file picker was cancelled by the user'));
    });
  }

  list(): Entry[] {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => {
      const path = join(this.path, entry.name);
      const uri = isContent(this.uri) ? contentUriOf(path) : pathToFileURL(path).href;
      return new (entry.isFile() ? File : Directory)(uri);
    });
  }

  create({ idempotent = false } = {}): void {
    fs.mkdirSync(this.path, { recursive: idempotent });
  }
}

class FileHandle {
  offset = 0;

  constructor(
    private readonly descriptor: number,
    private readonly isCollectable: boolean,
  ) {}

  readBytes(length: number): Uint8Array {
    // The collector strikes at random. Here it waits for a file's second read.
    if (this.isCollectable && this.offset > 0) throw new Error('Bad file descriptor');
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
  get size(): number | null {
    return this.exists ? fs.statSync(this.path).size : null;
  }

  get contentUri(): string {
    return contentUriOf(this.path);
  }

  create({ intermediates = false } = {}): void {
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }

  get lastModified(): number {
    return this.exists ? fs.statSync(this.path).mtimeMs : 0;
  }

  copy(target: File): Promise<void> {
    // It copies as many bytes as the descriptor reports, which for a provider's pipe is none.
    if (isContent(this.uri) && !phone.providerKnowsSizes)
      return fs.promises.writeFile(target.path, '');
    return fs.promises.copyFile(this.path, target.path, fs.constants.COPYFILE_EXCL);
  }

  textSync(): string {
    return fs.readFileSync(this.path, 'utf8');
  }

  write(text: string): void {
    fs.writeFileSync(this.path, text);
  }

  open(mode = FileMode.ReadWrite): FileHandle {
    return new FileHandle(fs.openSync(this.path, mode), isContent(this.uri));
  }
}

export const Paths = {
  get document(): Directory {
    return new Directory(pathToFileURL(phone.folder).href);
  },
  get cache(): Directory {
    return new Directory(pathToFileURL(phone.cache).href);
  },
};
