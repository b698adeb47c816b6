import { readdirSync } from 'node:fs';

/** The names of the files under a folder, at any depth. */
export const filesIn = (folder: string): string[] =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => name);
