import fc from 'fast-check';
import { expect, test } from 'vitest';
import { outlineOf } from '../../packages/core/src/model/board-outline';
import { Device } from '../support/device';
import { runs } from './support';

const LINES = [
  ...['## To do', '## Done', '## Done', '# Top', '### Part', '', '', 'prose', '---', '***'],
  ...[
    '- a',
    '- a',
    '- [ ] b',
    '* [x] c',
    '1. d',
    '- ',
    '  more',
    '\t- inner',
    '```',
    '%% kanban:settings',
  ],
];
const lines = fc.array(fc.constantFrom(...LINES), { maxLength: 25, size: 'max' });

test('columns and their cards lie in order, apart, and under names of their own', () => {
  fc.assert(
    fc.property(lines, (note) => {
      const { columns, end } = outlineOf(note);
      const edges = columns.flatMap(({ from, to, cards }) => [
        ...[from, from + 1],
        ...cards.flatMap((card) => [card.from, card.to]),
        to,
      ]);
      expect([...edges, end, note.length]).toEqual(
        [...edges, end, note.length].sort((a, b) => a - b),
      );
      for (const spans of [columns, columns.flatMap(({ cards }) => cards)])
        expect(new Set(spans.map(({ id }) => id)).size).toBe(spans.length);
    }),
    runs(1000),
  );
});

test('a moved card arrives last in its column, and no line of the note is lost or changed', async () => {
  const device = await Device.local();
  const id = await device.add('Board');
  const board = device.core.boards.open({ kind: 'note', id });
  await fc.assert(
    fc.asyncProperty(lines, fc.nat(), fc.nat(), async (rest, which, where) => {
      const note = ['## First', '- first', ...rest];
      await device.edit(id, note.join('\n'));
      const columns = await board.columns();
      const cards = columns.flatMap((column) => column.cards);
      const [card, index] = [cards[which % cards.length], where % columns.length];

      await board.moveCard(card?.id ?? '', { columnId: columns[index]?.id ?? '', beforeId: null });

      const expected = columns.map((column, at) =>
        [...column.cards.filter((one) => one !== card), ...(at === index ? [card] : [])].map(
          (one) => one?.title,
        ),
      );
      expect(
        (await board.columns()).map((column) => column.cards.map(({ title }) => title)),
      ).toEqual(expected);
      expect((await device.bodyOf(id)).split('\n').sort()).toEqual(note.sort());
    }),
    runs(150),
  );
});
