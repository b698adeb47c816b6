import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import manifest from '../../package.json' with { type: 'json' };
import { dataFolderOf, type Context } from '../context/context';
import { enqueue } from '../jobs/queue';
import { findLinksInForce, type LinkVersion } from './published';

// What has been rendered from plain public notes. A name holds the link and the note's version,
// so a stale file is never served; and all can be made again, so none is backed up.

const MOST_KEPT = { files: 200, bytes: 256 * 2 ** 20 };
/** Someone who is typing changes the note every second. */
const RENDER_AGAIN_MS = 60_000;

function folderOf(context: Context): string {
  return resolve(dataFolderOf(context), 'public');
}

export function renditionName({ linkId, version }: LinkVersion): string {
  const hash = createHash('sha256').update(manifest.version + version);
  return `${linkId}.${hash.digest('hex').slice(0, 32)}`;
}

export function renditionPath(context: Context, link: LinkVersion, type: 'html' | 'pdf'): string {
  return join(folderOf(context), `${renditionName(link)}.${type}`);
}

/** The file appears whole, and the oldest make room for it. */
export async function keepRendition(path: string, content: string | Buffer): Promise<void> {
  const [folder, partial] = [dirname(path), `${path}.${randomUUID()}`];
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await writeFile(partial, content, { mode: 0o600 });
  await rename(partial, path);

  const describe = async (name: string) => {
    const { size, mtimeMs } = await stat(join(folder, name));
    return { name, size, mtimeMs };
  };
  // Another request may be removing some.
  const found = await Promise.allSettled((await readdir(folder)).map(describe));
  const files = found.flatMap((file) => (file.status === 'fulfilled' ? file.value : []));
  let bytes = 0;
  for (const [index, { name, size }] of files.sort((a, b) => b.mtimeMs - a.mtimeMs).entries()) {
    bytes += size;
    if (index >= MOST_KEPT.files || bytes > MOST_KEPT.bytes)
      await rm(join(folder, name), { force: true });
  }
}

/** Removes what no link gives any more, for whatever reason, and has changed pages rendered again. */
export async function pruneRenditions(context: Context): Promise<void> {
  const folder = folderOf(context);
  const names = existsSync(folder) ? await readdir(folder) : [];
  if (names.length === 0) return;
  const linkIdOf = (name: string) => name.slice(0, name.indexOf('.'));
  const links = await findLinksInForce(context, names.map(linkIdOf));

  for (const name of names) {
    const link = links.find(({ linkId }) => linkId === linkIdOf(name));
    if (link && name.startsWith(renditionName(link))) continue;
    await rm(join(folder, name), { force: true });
    if (!link || !name.endsWith('.html')) continue;
    const runAt = new Date(context.now().getTime() + RENDER_AGAIN_MS);
    await enqueue(context, { kind: 'render-page', payload: link.linkId, runAt });
  }
}
