import type { Entry, InputFile, Zips } from './archives/entries';
import { evernote } from './evernote/import';
import type { Importer, Receiver } from './importer';
import { joplin } from './joplin/import';
import { keep } from './keep/import';
import type { Source } from './model';
import { notion } from './notion/import';
import { FormatError } from './problems';
import { unpack } from './unpack';
import { isOwnExport, vault } from './vault/import';

/** The most particular come first, since three of them are folders of Markdown files. */
const IMPORTERS: [Source, Importer][] = [
  ['joplin', joplin],
  ['evernote', evernote],
  ['keep', keep],
  ['notion', notion],
  ['obsidian', vault()],
];

/** An export that has been opened and recognised. */
export interface OpenedExport {
  /** Any folder of Markdown counts as Obsidian's, unless another source was chosen. */
  source: Source;
  read(): Promise<void>;
}

/** Throws a `FormatError` if the input is no export, or not one from `chosen`. */
export async function openExport(
  input: InputFile[],
  { zips, chosen, receiver }: { zips: Zips; chosen: Source | undefined; receiver: Receiver },
): Promise<OpenedExport> {
  const entries = await unpack(input, zips, receiver);
  if (entries.length === 0) throw new FormatError('no-notes');
  const [source, importer] = await choose(entries, chosen, receiver);
  await receiver.giveWay();
  return { source, read: () => importer.read(entries, receiver) };
}

async function choose(
  entries: Entry[],
  chosen: Source | undefined,
  { giveWay }: Receiver,
): Promise<[Source, Importer]> {
  if (isOwnExport(entries)) return ['obsidian', vault('obsidian')];
  for (const [source, importer] of IMPORTERS) {
    await giveWay();
    if (!(await importer.recognises(entries))) continue;
    if (source === 'obsidian' && (chosen === 'joplin' || chosen === 'obsidian'))
      return [chosen, vault(chosen)];
    if (!chosen || chosen === source) return [source, importer];
    throw new FormatError('wrong-source', `it looks like one from ${SOURCE_NAMES[source]}`);
  }
  const isOldTakeout = entries.some(({ path }) => /^Takeout\/.*\.html$/.test(path));
  throw new FormatError(
    'unrecognised',
    isOldTakeout ? 'this Takeout has no Keep notes as JSON; request a new one' : undefined,
  );
}

const SOURCE_NAMES: Record<Source, string> = {
  joplin: 'Joplin',
  obsidian: 'Obsidian',
  notion: 'Notion',
  evernote: 'Evernote',
  keep: 'Google Keep',
};
