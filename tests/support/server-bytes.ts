import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Those of `words` that stand anywhere in the files under a server's data folder. */
export function wordsOnDisk(folder: string, words: string[]): string[] {
  const entries = readdirSync(folder, { recursive: true, withFileTypes: true });
  const files = entries
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => readFileSync(join(parentPath, name)));
  return words.filter((word) => files.some((bytes) => bytes.includes(word)));
}
