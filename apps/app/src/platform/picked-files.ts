import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { androidSystem, type Document } from './android-system';
import { readRange, removeIfThere } from './files';
import type { PickedFile } from './types';

const copies = () => new Directory(Paths.cache, 'picked');

// What is there as the app starts was left by a run that the system ended.
removeIfThere(copies());

/** Reads a file where it lies, and leaves it there. */
export function fromPhoneFile(file: File, path: string = file.name, mime?: string): PickedFile {
  const read = (offset: number, length: number) => readRange(file, offset, length);
  const { size, lastModified } = file;
  const modifiedAt = lastModified || undefined;
  return { path, filename: path, mime, size, modifiedAt, read, content: read };
}

/**
 * Reads a file of another Android app from a copy. Read in place, it could not be relied on:
 * expo-file-system lets its descriptor be collected while it is open. The copy is made at the first
 * read, so a file that is refused for its size is never copied.
 */
export async function fromDocument(document: Document, mime?: string): Promise<PickedFile> {
  const copy = new File(copies(), randomUUID());
  let copying: Promise<void> | undefined;
  const discard = () => {
    copying = undefined;
    removeIfThere(copy);
  };
  const makeCopy = async () => {
    copies().create({ idempotent: true });
    await androidSystem?.copyDocument(document.uri, copy.uri);
  };
  const copied = () =>
    (copying ??= makeCopy().catch((error: unknown) => {
      discard();
      throw error;
    }));
  const read = (offset: number, length: number) =>
    copied().then(() => readRange(copy, offset, length));

  const { name: path, lastModified } = document;
  const size: number = document.size ?? (await copied().then(() => copy.size));
  const modifiedAt = lastModified || undefined;
  return { path, filename: path, mime, size, modifiedAt, read, content: read, discard };
}

/** A file that a picker or the share sheet names: another app's document, or a copy made for us. */
export async function fromUri(uri: string, name?: string, mime?: string): Promise<PickedFile> {
  if (androidSystem && uri.startsWith('content:'))
    return fromDocument(await androidSystem.describeDocument(uri), mime);
  return fromPhoneFile(new File(uri), name, mime);
}
