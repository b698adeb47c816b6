import { portableZips as zips } from '@shn/core/transfer/zip';
import { openExport, Spool, type PlainNote } from '@shn/formats';
import { unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { file } from './support';

/** A folder of real exports, whose `expected.json` says what each holds. */
export const SAMPLES = process.env.SHN_SAMPLES;

export const readSample = (path: string): Buffer => readFileSync(join(SAMPLES ?? '', path));

export function listSamples<Sample extends { path: string }>(): Sample[] {
  if (!SAMPLES) return [];
  return (JSON.parse(String(readSample('expected.json'))) as { files: Sample[] }).files;
}

/** As the importer reads them. Storing them would take several times as long. */
async function notesIn(path: string, bytes: Buffer): Promise<PlainNote[]> {
  const notes: PlainNote[] = [];
  const ignore = () => undefined;
  const noDisk = () => Promise.reject(new Error(`${path} is too large to unpack in memory`));
  const opened = await openExport([file(basename(path), bytes)], {
    zips,
    chosen: undefined,
    receiver: {
      ...{ notebook: ignore, tag: ignore, skip: ignore, progress: ignore },
      note: (note) => Promise.resolve(void notes.push(note)),
      giveWay: () => Promise.resolve(),
      newSpool: () => new Spool({ read: noDisk, write: noDisk }),
    },
  });
  await opened.read();
  return notes;
}

/** Each distinct text in the samples, with its name: as imported, and Markdown files byte for byte too. */
export async function sampleNotes(): Promise<{ name: string; body: string }[]> {
  const names = new Map<string, string>();
  for (const { path } of listSamples()) {
    const bytes = readSample(path);
    for (const { title, body } of await notesIn(path, bytes)) names.set(body, `${path}: ${title}`);
    if (!path.endsWith('.zip')) continue;
    const files = unzipSync(bytes, { filter: ({ name }) => /(?:^|\/)[^./][^/]*\.md$/.test(name) });
    for (const [name, text] of Object.entries(files))
      if (!names.has(String(Buffer.from(text))))
        names.set(String(Buffer.from(text)), `${path}/${name}`);
  }
  return Array.from(names, ([body, name]) => ({ name, body }));
}
