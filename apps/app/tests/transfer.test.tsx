import { screen } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { zipSync } from 'fflate';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { writeVaultFolder, writeVaultZip } from '../../../tests/support/vault';
import { nativeZips } from '../src/platform/zips';
import { phone, resetPhone } from './native/phone';
import { filesIn } from './support/files';
import { bridge, find, press, startLocally } from './support/app';

async function importOnNewPhone(source: RegExp, path: string, picker = 'Choose files') {
  await startLocally();
  await press(/^All notes, /);
  await press('Import from another app');
  phone.picked = [path];
  await press(source);
  await press(picker, 'menuitem');
}

async function sidebarCounts() {
  await press('Show notes');
  await press('Notebooks and tags');
  for (const place of ['All notes, 3 notes', 'Travel, 2 notes', 'spring, 1 note'])
    await find(place);
  return screen
    .getAllByRole('button', { name: /, \d+ notes?$/ })
    .map(({ props }) => props.accessibilityLabel as string);
}

test.each([
  { kind: 'zip', write: writeVaultZip, picker: 'Choose files' },
  { kind: 'folder', write: writeVaultFolder, picker: 'Choose a folder' },
])(
  'check 11: the notes of a vault $kind appear, and the graph shows the edges',
  async ({ write, picker }) => {
    await importOnNewPhone(/^Obsidian/, write(), picker);
    await press('Show notes');
    await press(/^Lisbon/);

    expect(await screen.findByLabelText('Note text')).toHaveDisplayValue(/\[\[Packing\]\]/);
    expect(await bridge().resolve({ kind: 'title', title: '100% Budget' })).toMatchObject({
      body: '466 in all',
    });

    await press('Back');
    await press('Notebooks and tags');
    await press('Graph');
    expect((await screen.findByLabelText('Graph page')).props.bridge).toMatchObject({
      options: { edges: { length: 2 }, nodes: { length: 3 } },
    });
  },
);

test.each([
  { format: /^JEX/, source: /^Joplin/ },
  { format: /^Markdown zip/, source: /^Obsidian/ },
])(
  'check 12: an export ($format) brings everything back to a wiped phone',
  async ({ format, source }) => {
    await importOnNewPhone(/^Obsidian/, writeVaultZip());
    const counts = await sidebarCounts();
    await press('Settings');
    await press(/^Import and export/);
    await press(format);
    await screen.findByText('3 notes exported.');
    const exported = fileURLToPath(phone.shared[0]?.uri ?? '');

    screen.unmount();
    resetPhone();
    await importOnNewPhone(source, exported);

    expect(await sidebarCounts()).toEqual(counts);
  },
);

test('an import leaves no copy of what was picked, and the folder as it was', async () => {
  const folder = writeVaultFolder();
  const before = filesIn(folder);

  await importOnNewPhone(/^Obsidian/, folder, 'Choose a folder');

  await find('Show notes');
  expect([filesIn(phone.cache), filesIn(folder)]).toEqual([[], before]);
});

test('denied access cancels the import with a message', async () => {
  phone.allowsFiles = false;

  await importOnNewPhone(/^Evernote/, writeVaultZip());

  expect(await screen.findByText(/access to the files was denied/)).toBeOnTheScreen();
});

test("a zip's entry that unpacks to more than it declared is not read", async () => {
  const zip = Buffer.from(zipSync({ 'A.md': new Uint8Array(1000) }, { level: 0 }));
  zip.writeUInt32LE(10, zip.indexOf('PK\x01\x02') + 24);
  const read = (from: number, length: number) =>
    Promise.resolve(new Uint8Array(zip.subarray(from, from + length)));
  const scratch = new Directory(Paths.cache, 'zips');
  scratch.create();

  const [entry] = await nativeZips(scratch).open({ path: 'a.zip', size: zip.length, read });

  expect(entry?.size).toBe(10);
  await expect(entry && buffer(entry.chunks())).rejects.toMatchObject({ code: 'cut-off' });
});
