import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

const PREFIX = '.shn-unfinished-';

/** Beside the destination, so that what is finished can be renamed into place. */
export async function withScratchIn<Result>(
  folder: string,
  work: (scratch: string) => Promise<Result>,
): Promise<Result> {
  const scratch = await mkdtemp(join(folder, PREFIX));
  return work(scratch).finally(() => rm(scratch, { recursive: true, force: true }));
}

/** Removes what killed processes have left. */
export async function removeScratch(folder: string, olderThanMs: number): Promise<void> {
  for (const name of (await readdir(folder)).filter((name) => name.startsWith(PREFIX))) {
    const path = join(folder, name);
    if (Date.now() - (await stat(path)).mtimeMs > olderThanMs)
      await rm(path, { recursive: true, force: true, maxRetries: 3 });
  }
}
