import { LIMITS } from '@shn/protocol';
import mime from 'mime';
import type { Entry } from './archives/entries';
import type { Receiver } from './importer';
import { link } from './markdown/write';
import { fingerprint, type PlainFile } from './model';
import { nameOf } from './paths';

const UNKNOWN_TYPE = 'application/octet-stream';

/** The name has the last word, since sources often declare a wrong type. */
export function mimeOf(name: string, declared = ''): string {
  const isValid = /^[\w.+-]+\/[\w.+-]+$/.test(declared);
  const byName = mime.getType(name);
  const sameKind = isValid && byName?.split('/')[0] === declared.split('/')[0];
  // Containers such as WebM and 3GP hold sound or video, and only the source knows which.
  const isSound = isValid && declared.startsWith('audio/');
  if (declared !== UNKNOWN_TYPE && (sameKind || isSound)) return declared;
  return byName ?? (isValid ? declared : UNKNOWN_TYPE);
}

/** A name that other programs can open the file by. */
export function withExtension(name: string, type: string): string {
  const extension = type === UNKNOWN_TYPE ? null : mime.getExtension(type);
  const stem = name.trim() || 'attachment';
  return extension && !/\.\w{1,8}$/.test(stem) ? `${stem}.${extension}` : stem;
}

export function fileOf(entry: Entry, declaredType?: string): PlainFile {
  const name = nameOf(entry.path);
  return {
    id: fingerprint('file', entry.path, String(entry.size)),
    name,
    mime: mimeOf(name, declaredType),
    size: entry.size,
    chunks: () => entry.chunks(),
  };
}

export const isImage = (file: PlainFile): boolean => file.mime.startsWith('image/');

/** A picture is shown, and any other file is a link. */
export function fileLink(file: PlainFile): string {
  return `${isImage(file) ? '!' : ''}${link(file.name, `:/${file.id}`)}`;
}

/** Gathers the files that no note uses in one note, or in several if there are very many. */
export async function sendUnusedFiles(files: PlainFile[], receiver: Receiver): Promise<void> {
  const sorted = [...files].sort((a, b) => (a.name + a.id < b.name + b.id ? -1 : 1));
  for (let start = 0; start < sorted.length; start += LIMITS.filesPerNote) {
    const part = sorted.slice(start, start + LIMITS.filesPerNote);
    const body = part.map(({ id, name }) => `- ${link(name, `:/${id}`)}`).join('\n');
    await receiver.note({ id: fingerprint(body), title: 'Imported files', body, files: part });
  }
}
