import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';

/** Those of `words` that stand anywhere in the files, or their names, under a server's data folder. */
export function wordsOnDisk(folder: string, words: string[]): string[] {
  const entries = readdirSync(folder, { recursive: true, withFileTypes: true });
  const files = entries
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name))
    .map((path) => Buffer.concat([Buffer.from(relative(folder, path)), readFileSync(path)]));
  return words.filter((word) => files.some((bytes) => bytes.includes(word)));
}
