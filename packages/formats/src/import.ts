import type { InputFile, Zips } from './archives/entries';
import { unpack } from './archives/unpack';
import type { Receiver } from './importer';
import type { Source } from './model';
import { FormatError } from './problems';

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
  // An export has no use for their parsers.
  const { chooseImporter } = await import('./importers');
  const [source, importer] = await chooseImporter(entries, chosen);
  return { source, read: () => importer.read(entries, receiver) };
}
