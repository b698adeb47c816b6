import { build } from 'esbuild';
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { basename, join, relative } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { runQuietly } from '../run';
import { hashFiles, listFiles } from './files';
import { copyVendorFiles } from './vendor';

const APP = 'apps/app';
const OUTPUT = 'dist/web';
/** Expo copies `public` into the phone app as well, so the web has a folder of its own. */
export const WEB_PUBLIC_FOLDER = 'public-web';

/** Gathers what the web app needs besides its own bundle. */
export async function prepareWebPublicFolder(): Promise<void> {
  const folder = join(APP, WEB_PUBLIC_FOLDER);
  await rm(folder, { recursive: true, force: true });
  for (const file of [
    'web/index.html',
    'web/manifest.webmanifest',
    'web/icon.svg',
    'assets/icon.png',
  ]) {
    await cp(join(APP, file), join(folder, basename(file)));
  }
  await cp(
    new URL(import.meta.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm')),
    join(folder, 'sqlite3.wasm'),
  );
  await copyVendorFiles(join(folder, 'vendor'));
  // Metro cannot bundle SQLite's loader.
  await build({
    entryPoints: [`${APP}/web/storage-worker.ts`],
    outdir: folder,
    format: 'esm',
    bundle: true,
    minify: true,
  });
}

export async function buildWebApp(): Promise<void> {
  await prepareWebPublicFolder();
  runQuietly('expo export --platform web --output-dir dist', APP, {
    EXPO_PUBLIC_FOLDER: WEB_PUBLIC_FOLDER,
    SHN_RELATIVE_URLS: '1',
  });
  await rm(OUTPUT, { recursive: true, force: true });
  await cp(join(APP, 'dist'), OUTPUT, {
    recursive: true,
    filter: (path) => basename(path) !== 'metadata.json',
  });
  await buildServiceWorker();
  // After the service worker has listed the app's files: only public pages use this one.
  await build({
    entryPoints: { reader: 'apps/reader/src/main.ts' },
    outdir: OUTPUT,
    bundle: true,
    minify: true,
  });
  await Promise.all(
    (await listFiles(OUTPUT)).filter((file) => !/\.(png|woff2)$/.test(file)).map(compress),
  );
}

async function buildServiceWorker() {
  const paths = await listFiles(OUTPUT);
  const files = paths.map((path) => relative(OUTPUT, path).replaceAll('\\', '/'));
  await build({
    entryPoints: [`${APP}/web/service-worker.ts`],
    outdir: OUTPUT,
    bundle: true,
    define: { BUILD: JSON.stringify({ files, hash: await hashFiles(paths) }) },
  });
}

/** The best compression saves a tenth, and takes ten times as long: it is worth that only for these. */
const NEEDED_TO_START = /^(index-|__common-|storage-worker|sqlite3)/;

async function compress(file: string) {
  const bytes = await readFile(file);
  const params = {
    [constants.BROTLI_PARAM_QUALITY]: NEEDED_TO_START.test(basename(file)) ? 11 : 9,
  };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}
