import { expect, test } from 'vitest';
import { contentsOf, file, folder, imported, importInto, zipped, type Tree } from './support';

const SETTINGS = { '.obsidian/app.json': '{}' };
const importVault = (tree: Tree) => imported([file('vault.zip', zipped({ ...SETTINGS, ...tree }))]);

test('links between notes become edges', async () => {
  const { note } = await importVault({
    'Home.md':
      '[[plan]] [[Work/Plan#Goals|goals]] [[Work/Log]] [log](Home/Log.md#top) [[Nowhere]] `[[Work/Plan]]`',
    'Work/Plan.md': '| [[Home/Log\\|old]] |\n![[Home]] [[Log]]',
    'Work/Log.md': 'new',
    'Home/Log.md': 'old',
  });
  expect(note('Home').text).toBe(
    '[[plan]] [[Plan#Goals|goals]] [Work/Log](→Log) [log](→Log#top) [[Nowhere]] `[[Work/Plan]]`',
  );
  expect(note('Home').linkIds).toHaveLength(3);
  expect(note('Plan').text).toBe('| [old](→Log) |\n![[Home]] [Log](→Log)');
  expect(note('Plan').linkIds).toHaveLength(3);
});

test('attachments are found however they are spelled, and unused ones are kept', async () => {
  const { note } = await importVault({
    'a/A.md':
      '![[Café.png|300]] ![x](../img/写真 (1).png "tip") [[doc.pdf]] <img src="/img/100%25.png">',
    ['img/Café.png'.normalize('NFD')]: '1',
    'img/写真 (1).png': '2',
    'doc.pdf': '3',
    'img/100%.png': '4',
    'Map.canvas': '{}',
  });
  expect(note('A').text).toBe(
    '![Café.png|300](→Café.png) ![x](→写真 (1).png "tip") [doc.pdf](→doc.pdf) <img src="→100%.png">',
  );
  expect(note('Imported files').text).toBe('- [Map.canvas](→Map.canvas)');
});

test('front matter gives tags and times, and the rest of it stays', async () => {
  const board = '---\n\nkanban-plugin: board\n\n---\n\n## Doing\n\n- [ ] Card\n';
  const { note } = await importVault({
    'A.md':
      '---\ntags: [one, "#two"]\nstatus: draft\ncreated: 2020-01-02T03:04:05Z\n---\n#three/sub #4 `#code` a#b [x](#y)',
    'Template.md': '---\ncreated: {{date}}\nupdated: 01/02/2024\n: [\n---\nText',
    'Board.md': board,
    'Days/2024-02-29.md': 'Leap',
    '.trash/Old.md': 'Gone',
  });
  expect(note('A')).toMatchObject({
    tagNames: ['one', 'three/sub', 'two'],
    createdAt: '2020-01-02T03:04:05.000Z',
  });
  expect(note('A').body).toMatch(/^---\nstatus: draft\n---\n#three/);
  expect(note('Template').body).toBe('---\ncreated: {{date}}\nupdated: 01/02/2024\n: [\n---\nText');
  expect(note('Board').body).toBe(board);
  expect(note('2024-02-29')).toMatchObject({ dailyDate: '2024-02-29', place: 'Days' });
  expect(note('Old').deletedAt).not.toBeNull();
});

test('a BOM, CRLF, NFD names, a wrapping folder and litter change nothing', async () => {
  const clean = {
    'Été/Thé.md': '---\ntags: a\nupdated: 2020-01-01\n---\n[[B]]\n',
    'B.md': '---\nupdated: 2020-01-01\n---\n[[Thé]]',
  };
  const messy = Object.entries(clean).map(
    ([path, text]) =>
      [`My vault/${path.normalize('NFD')}`, `\ufeff${text.replaceAll('\n', '\r\n')}`] as const,
  );
  const input = [
    file(
      'v.zip',
      zipped({ ...Object.fromEntries(messy), '__MACOSX/My vault/._B.md': 'x', '.DS_Store': 'x' }),
    ),
  ];
  const { device } = await imported(folder(clean));

  expect(await contentsOf((await imported(input)).device)).toEqual(await contentsOf(device));
  expect(await importInto(device, input)).toMatchObject({ imported: 0 });
});

test('a note that is not UTF-8 is kept as a file, and does not stop the rest', async () => {
  const { summary, device } = await importVault({
    'A.md': 'a',
    'B.md': Buffer.from('café', 'latin1'),
  });
  expect(summary.skipped).toMatchObject([{ item: 'B.md', reason: 'not-utf8' }]);
  expect(await device.titles()).toEqual(['A', 'Imported files']);
});

test('two vaults may each have a note of the same name', async () => {
  const { device } = await importVault({ 'Inbox/README.md': 'work' });
  await importInto(device, folder({ ...SETTINGS, 'Inbox/README.md': 'home' }));
  expect(await device.titles()).toEqual(['README', 'README']);
  expect(await device.notebookPaths()).toEqual(['Inbox']);
});

test('brackets that never close are no burden', async () => {
  const body = ['[[', '](', '](((', '<a ', ' src="', '`']
    .map((start) => `#a ${start.repeat(20_000)}`)
    .join('\n');
  expect((await importVault({ 'A.md': body })).note('A').body).toBe(body);
});

test('a day has one note, from the folder that the vault names', async () => {
  const dated = { 'Days/2024-01-01.md': '', 'Minutes/2024-01-01.md': '' };
  const daysOf = async (tree: Tree) =>
    (await importVault(tree)).notes.map(({ dailyDate }) => dailyDate);
  expect(await daysOf(dated)).toEqual([null, null]);
  expect(await daysOf({ ...dated, '.obsidian/daily-notes.json': '{"folder":"Days/"}' })).toEqual([
    '2024-01-01',
    null,
  ]);
});
