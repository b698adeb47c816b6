import { expect, test } from 'vitest';
import { file, folder, imported, tarred, type Tree } from './support';

const id = (digit: string) => digit.repeat(32);
const item = (digit: string, text: string, type: number, ...properties: string[]): Tree => ({
  [`${id(digit)}.md`]: `${text}${text && '\n\n'}${[`id: ${id(digit)}`, ...properties, `type_: ${type}`].join('\n')}`,
});

const RAW = {
  ...item(
    '1',
    `Pack\n\n![m](:/${id('5')}) [clip](:/${id('2')}#top)\n\nid: fake\ntype_: 2`,
    1,
    `parent_id: ${id('4')}`,
    'is_todo: 1',
    'todo_due: 1893488400000',
    'created_time: 2024-01-01T00:00:00.000Z',
    'user_created_time: 2020-01-01T00:00:00.000Z',
  ),
  ...item(
    '2',
    `Clip\n\n<h1>Top</h1><img src=":/${id('5')}">`,
    1,
    'markup_language: 2',
    'deleted_time: 1000',
  ),
  ...item('3', 'Trips', 2),
  ...item('4', 'Alps', 2, `parent_id: ${id('3')}`),
  ...item('a', 'Empty', 2),
  ...item('5', 'map', 4, 'mime: image/png'),
  [`resources/${id('5')}.png`]: 'bytes',
  ...item('b', 'lost.pdf', 4),
  ...item('6', 'snow', 5),
  ...item('7', '', 6, `note_id: ${id('1')}`, `tag_id: ${id('6')}`),
  ...item('8', '', 1, 'encryption_applied: 1'),
  [`${id('9')}.md`]: 'garbage',
};

test.each([
  ['JEX', async () => [file('backup.jex', await tarred(RAW))]],
  ['RAW', () => Promise.resolve(folder(RAW))],
])('%s keeps everything, and lists what it cannot read', async (_, input) => {
  const { note, summary, device } = await imported(await input());
  expect(note('Pack')).toMatchObject({
    text: '![m](→map.png) [clip](→Clip#top)\n\nid: fake\ntype_: 2',
    place: 'Trips/Alps',
    tagNames: ['snow'],
    isTodo: true,
    dueAt: '2030-01-01T09:00:00.000Z',
    reminderAt: '2030-01-01T09:00:00.000Z',
    createdAt: '2020-01-01T00:00:00.000Z',
  });
  expect(note('Clip').text).toBe('# Top\n\n![](→map.png)');
  expect(await device.notebookPaths()).toEqual(['Empty', 'Trips', 'Trips/Alps']);
  expect(summary.skipped.map(({ reason }) => reason)).toEqual([
    'encrypted',
    'unreadable',
    'file-missing',
  ]);

  await device.restart();
  expect(await device.titles({ kind: 'trash' })).toEqual(['Clip']);
});

test("notebooks that are each other's parents still arrive", async () => {
  const { device } = await imported(
    folder({
      ...item('1', 'A', 2, `parent_id: ${id('2')}`),
      ...item('2', 'B', 2, `parent_id: ${id('1')}`),
    }),
  );
  expect(await device.notebookPaths()).toEqual(['B', 'B/A']);
});

test('Markdown with front matter takes its titles and to-dos from there', async () => {
  const { note } = await imported(
    folder({
      'Work/001.md':
        '---\nTitle: 001\nupdated: 2022-05-12 18:00:03Z\nCompleted?: yes\ntags:\n\t- a b\n- c\n---\n\n[x](Cut%20sh.html) #text',
      'Work/Cut sh.html': '---\ntitle: >-\n  Cut\n  short\n---\n\n<p><b>Hi</b></p>',
    }),
  );
  expect(note('001')).toMatchObject({
    text: '[x](→Cut short) #text',
    place: 'Work',
    todoDone: true,
    tagNames: ['a b', 'c', 'text'],
    updatedAt: '2022-05-12T18:00:03.000Z',
  });
  expect(note('Cut short').body).toBe('**Hi**');
});
