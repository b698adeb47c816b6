import { entryOf, type InputFile } from '@shn/core/transfer';
import { Directory, File, Paths } from 'expo-file-system';
import { zipSync } from 'fflate';
import { randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { temporaryFolder } from '../../../tests/support/folders';
import { pickers } from '../src/platform/pickers';
import { shareFile, viewFile } from '../src/platform/share-file';
import { nativeZips } from '../src/platform/zips';
import { phone } from './native/phone';
import { filesIn } from './support/files';

const NAMES = [
  'Report [final].pdf',
  '100% sure.md',
  '%41.md',
  'No #1.md',
  '会议 记录.md',
  'a^{b}.md',
];
/** Only some file systems allow these, so the app takes them in and does not hand them out. */
const UNPORTABLE_NAMES = ['Why?.md', 'a|b.md'];

function write(name: string, content: string | Uint8Array = name, folder = temporaryFolder()) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

const fileWith = (content: string) => new File(pathToFileURL(write('stored', content)).href);
const bytesOf = (file: InputFile) => buffer(entryOf(file).chunks());

function lastShared() {
  const path = fileURLToPath(phone.shared.at(-1)?.uri ?? '');
  return { name: basename(path), content: readFileSync(path, 'utf8') };
}

function scratchZips() {
  const scratch = new Directory(Paths.cache, 'zips');
  scratch.create();
  return nativeZips(scratch);
}

async function unpack(zips: ReturnType<typeof nativeZips>, zip: Uint8Array) {
  const read = (from: number, length: number) =>
    Promise.resolve(new Uint8Array(zip.subarray(from, from + length)));
  const unpacked: Record<string, string> = {};
  for (const entry of await zips.open({ path: 'a.zip', size: zip.length, read }))
    unpacked[entry.path] = String(await buffer(entry.chunks()));
  return unpacked;
}

test.each([
  ...NAMES.map((name) => [name, name]),
  ['Why? a|b/c.pdf', 'Why abc.pdf'],
  ['???.pdf', 'file.pdf'],
  [`${'長'.repeat(100)}.pdf`, `${'長'.repeat(83)}.pdf`],
])('%s is shared and opened as %s', async (given, name) => {
  for (const offer of [shareFile, viewFile]) {
    await offer(fileWith(offer.name), given, 'application/pdf');

    expect(lastShared()).toEqual({ name, content: offer.name });
  }
});

test('every name survives the file picker and the folder picker', async () => {
  const names = [...NAMES, ...UNPORTABLE_NAMES].sort();
  const folder = temporaryFolder();
  const read = (files: InputFile[]) =>
    Promise.all(files.map(async (file) => [file.path, String(await bytesOf(file))]));

  phone.picked = names.map((name) => write(name, name, folder));
  expect(await read(await pickers.files())).toEqual(names.map((name) => [name, name]));

  phone.picked = [folder];
  expect((await read(await pickers.folder())).sort()).toEqual(
    names.map((name) => [`${basename(folder)}/${name}`, name]),
  );
});

test('every name survives being zipped and unzipped', async () => {
  const paths = [...NAMES, ...UNPORTABLE_NAMES].map((name) => `[${name}]/${name}`);
  const entries = paths.map((path) => {
    const bytes = new Uint8Array(Buffer.from(path));
    return entryOf({ path, size: bytes.length, read: () => Promise.resolve(bytes) });
  });
  const [zips, chunks] = [scratchZips(), [] as Uint8Array[]];

  await zips.write(Readable.from(entries), (chunk) => Promise.resolve(void chunks.push(chunk)));

  expect(await unpack(zips, Buffer.concat(chunks))).toEqual(
    Object.fromEntries(paths.map((path) => [path, path])),
  );
});

test('a zip that Windows wrote with backslashes is read', async () => {
  const zip = zipSync({ 'Vault\\A.md': new Uint8Array(Buffer.from('Text')) });

  expect(await unpack(scratchZips(), zip)).toEqual({ 'Vault\\A.md': 'Text' });
});

test.each([true, false])(
  'a large picked file is read whole, and no copy stays (its provider knows its size: %s)',
  async (knowsSizes) => {
    phone.providerKnowsSizes = knowsSizes;
    const content = randomBytes(2.5 * 2 ** 20);
    phone.picked = [write('film.mp4', content)];

    const [file] = await pickers.files();

    expect(file && content.equals(await bytesOf(file))).toBe(true);
    file?.discard?.();
    expect(filesIn(phone.cache)).toEqual([]);
  },
);

test('a photo from the library comes in a format that every device shows', async () => {
  phone.picked = [write('IMG_1.heic')];

  expect(await pickers.photos?.()).toMatchObject([{ filename: 'IMG_1.jpeg', mime: 'image/jpeg' }]);
});

if (Platform.OS === 'android') {
  test('a picked file tells its size before it is copied, and is then copied once', async () => {
    phone.picked = [write('film.mp4', '0123456789')];

    const [file] = await pickers.files();
    expect([file?.size, phone.copiedDocuments]).toEqual([10, []]);

    await Promise.all([file?.read(0, 5), file?.read(5, 5)]);
    expect(phone.copiedDocuments).toEqual(['film.mp4']);
  });

  test('Open goes to a viewer, or to the share sheet if there is none', async () => {
    await viewFile(fileWith(''), 'a.pdf', 'application/pdf');
    phone.hasViewer = false;
    await viewFile(fileWith(''), 'a.pdf', 'application/pdf');

    expect(phone.shared.map(({ isViewed }) => isViewed)).toEqual([true, undefined]);
  });
}
