import type { Board } from '@shn/core';
import { expect, test } from 'vitest';
import { Device, syncInTurn, twoEncryptedDevices } from '../support/device';
import { exportFrom, file, importInto } from '../transfer/support';

const HEAD = '---\n\nkanban-plugin: board\n\n---\n\n';
const TAIL = '\n\n***\n\n## Archive\n\n- [x] Old\n\n%% kanban:settings\n```\n{"a":1}\n```\n%%';
const CODE = '```\n## Not a column\n- Not a card\n```\n';
const PACK = '- [ ] **Pack** [[Trip]]\n\t- socks\n\n\tand a hat\n';
const KANBAN = `${HEAD}## To do\n\n${PACK}* Same\n* Same\n\n${CODE}\n## Doing\n\n\n## Done\n\n**Complete**${TAIL}`;

async function shown(board: Board): Promise<string[]> {
  const columns = await board.columns();
  return columns.map(({ title, cards }) => `${title}: ${cards.map((card) => card.title).join()}`);
}

async function move(board: Board, title: string, to: string, before?: string): Promise<void> {
  const columns = await board.columns();
  const idOf = (wanted?: string) =>
    columns.flatMap(({ cards }) => cards).find((card) => card.title === wanted)?.id;
  const columnId = columns.find((column) => column.title === to)?.id ?? '';
  await board.moveCard(idOf(title) ?? '', { columnId, beforeId: idOf(before) ?? null });
}

async function kanban() {
  const device = await Device.local();
  const id = await device.add('Board', { body: KANBAN });
  return { device, id, board: device.core.boards.open({ kind: 'note', id }) };
}

test('a card shows its Kanban date apart from its title, if there is such a day', async () => {
  const device = await Device.local();
  const body = '## To do\n- [ ] Buy @{2027-01-09} paint\n- [ ] Odd @{2027-02-30}';
  const board = device.core.boards.open({ kind: 'note', id: await device.add('Board', { body }) });
  expect((await board.columns())[0]?.cards.map(({ title, day }) => [title, day])).toEqual([
    ['Buy paint', '2027-01-09'],
    ['Odd @{2027-02-30}', undefined],
  ]);
});

test('an Obsidian Kanban note is a board, and a move takes only the lines of its card', async () => {
  const { device, id, board } = await kanban();
  const trip = await device.add('Trip');
  expect(await device.core.boards.list()).toEqual([{ kind: 'note', id, title: 'Board' }]);
  expect(await shown(board)).toEqual(['To do: Pack Trip,Same,Same', 'Doing: ', 'Done: ']);
  expect((await board.columns())[0]?.cards[0]).toMatchObject({
    noteId: trip,
    isDone: false,
    details: 'socks · and a hat',
  });

  await move(board, 'Pack Trip', 'Doing');
  expect(await device.bodyOf(id)).toBe(
    KANBAN.replace(PACK, '').replace('## Doing\n\n', `$&${PACK}`),
  );
  await move(board, 'Pack Trip', 'Done');
  await move(board, 'Pack Trip', 'To do', 'Same');
  expect(await device.bodyOf(id)).toBe(KANBAN);
});

test('cards and columns of a note are added, ticked and reordered', async () => {
  const { device, id, board } = await kanban();
  await board.addColumn('Later');
  const [first, , , later] = await board.columns();
  await board.addCard(later?.id ?? '', 'Two\n## lines');
  await board.moveColumn(later?.id ?? '', -1);
  await board.tickCard(first?.cards[0]?.id ?? '', true);

  expect(await device.bodyOf(id)).toBe(
    KANBAN.replace('[ ]', '[x]')
      .replace('## Done', '## Later\n\n- [ ] Two ## lines\n\n$&')
      .replace('\n\n***', '\n***'),
  );
  await expect(move(board, 'Gone', 'Done')).rejects.toMatchObject({ code: 'board-changed' });
});

test('removing a column keeps its other text, or its tag', async () => {
  const { device, id, board } = await kanban();
  await board.removeColumn((await board.columns())[2]?.id ?? '');
  expect(await device.bodyOf(id)).toBe(KANBAN.replace('## Done\n\n', ''));

  const tagBoard = device.core.boards.open({ kind: 'tags', group: 'Status' });
  for (const title of ['Open', 'Shut']) await tagBoard.addColumn(title);
  await tagBoard.removeColumn((await tagBoard.columns())[0]?.id ?? '');
  expect(await shown(tagBoard)).toEqual(['Shut: ']);
  expect((await device.core.tags.list()).map(({ title }) => title)).toEqual(['Open', 'Shut']);
});

test('on a tag board a move changes the tag, and the order reaches other devices and exports', async () => {
  const { phone, laptop, noteId } = await twoEncryptedDevices();
  const boardOf = ({ core }: Device) => core.boards.open({ kind: 'tags', group: 'Status' });
  const board = boardOf(phone);
  for (const title of ['Open', 'Busy', 'Shut']) await board.addColumn(title);
  const [open, , shut] = await board.columns();
  for (const title of ['A', 'B', 'C']) await board.addCard(open?.id ?? '', title);
  for (const name of ['busy', 'travel']) await phone.core.tags.add([noteId], name);

  await move(board, 'Trip', 'Open', 'B');
  // Each halves the same gap, until there is none left.
  for (let count = 0; count < 70; count++) await move(board, count % 2 ? 'Trip' : 'C', 'Open', 'B');
  await board.moveColumn(shut?.id ?? '', -1);
  await syncInTurn(phone, laptop);

  const expected = ['Open: A,C,Trip,B', 'Shut: ', 'Busy: '];
  expect(await shown(boardOf(laptop))).toEqual(expected);
  expect((await laptop.detailsOf(noteId)).tags.map(({ title }) => title)).toEqual([
    'Open',
    'travel',
  ]);

  const [fromJex, fromMarkdown] = [await Device.local(), await Device.local()];
  await importInto(fromJex, [file('notes.jex', await exportFrom(laptop, 'jex'))]);
  await importInto(fromMarkdown, [file('notes.zip', await exportFrom(laptop, 'markdown'))]);
  expect(await shown(boardOf(fromJex))).toEqual(expected);
  expect(await shown(boardOf(fromMarkdown))).toEqual(expected);
});
