import { readdir, readFile, writeFile } from 'node:fs/promises';
import { buildCommand } from './build/command';
import { hashFiles, listFiles } from './build/files';
import { writeNotices } from './build/notices';
import { copyVendorFiles } from './build/vendor';
import { buildWebApp } from './build/web';

const STAMP = 'dist/web/.built-from';

/** Everything that the web app is made from. */
async function hashWebSources(): Promise<string> {
  const packages = (await readdir('packages')).map((name) => `packages/${name}/src`);
  const folders = [
    ...packages,
    'apps/reader/src',
    'apps/app/src',
    'apps/app/web',
    'apps/app/assets',
    'scripts/build',
  ];
  const settings = (await readdir('apps/app')).filter((name) => /\.(ts|js|json)$/.test(name));
  return hashFiles([
    'package-lock.json',
    ...settings.map((name) => `apps/app/${name}`),
    ...(await Promise.all(folders.map(listFiles))).flat(),
  ]);
}

await buildCommand();
// The phone app takes these from here, whoever builds it.
await copyVendorFiles('apps/app/public/vendor');

// The command takes a second to build and the web app a minute, so only the web app is skipped.
if ((await hashWebSources()) !== (await readFile(STAMP, 'utf8').catch(() => null))) {
  console.log('Building the web app. This takes a minute or two.');
  await writeNotices();
  const sources = await hashWebSources();
  await buildWebApp();
  await writeFile(STAMP, sources);
}
