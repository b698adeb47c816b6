import { entryOf, type InputFile, type Zips } from '@shn/formats';
import type { Contract } from './contract';

const PATHS = ['Café 東京 😀.md', 'a [1] #2 100%.md', 'in a folder/a+b & {c}; 50%20.md'];

function fileOf(path: string, bytes: number[]): InputFile {
  const read = (offset: number, length: number) =>
    Promise.resolve(Uint8Array.from(bytes.slice(offset, offset + length)));
  return { path, size: bytes.length, read };
}

/** Each file holds its own path. */
// eslint-disable-next-line @typescript-eslint/require-await -- A zip is written from an async source.
async function* entries() {
  for (const path of PATHS) yield entryOf(fileOf(path, [...new TextEncoder().encode(path)]));
}

export const ZIPS_CONTRACT: Contract<Zips> = {
  'files with awkward names come out as they went in': {
    async run(zips) {
      const archive: number[] = [];
      await zips.write(entries(), (chunk) => Promise.resolve(void archive.push(...chunk)));
      const contents: Record<string, string> = {};
      for (const { path, chunks } of await zips.open(fileOf('check.zip', archive))) {
        const bytes: number[] = [];
        for await (const chunk of chunks()) bytes.push(...chunk);
        // Apple's file system gives a name back with its accents as separate characters.
        contents[path.normalize()] = new TextDecoder().decode(Uint8Array.from(bytes));
      }
      return contents;
    },
    expected: Object.fromEntries(PATHS.map((path) => [path, path])),
  },
};
