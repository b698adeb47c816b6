import type { Sink, Zips } from './archives/entries';
import { writeTar } from './archives/tar';
import { jexEntries } from './joplin/export';
import type { Library } from './model';
import { vaultEntries } from './vault/export';

export type ExportFormat = 'markdown' | 'jex';

export function writeExport(
  library: Library,
  { format, zips, sink, now }: { format: ExportFormat; zips: Zips; sink: Sink; now: Date },
): Promise<void> {
  return format === 'jex'
    ? writeTar(jexEntries(library, now), sink)
    : zips.write(vaultEntries(library), sink);
}
