import { DOWNLOAD_CHOICES } from '@shn/core';
import assert from 'node:assert/strict';
import { exportFrom, file, importInto } from '../../transfer/support';
import { wordsIn } from '../ledger';
import { addLine, onNote, weighted } from './action';

export const WRITING = weighted({
  create: [
    6,
    async (world, device) =>
      world.ledger.withWord(async (body) =>
        device.add('Note', { body, notebookId: await world.pickNotebook(device) }),
      ),
  ],
  addLine: [12, addLine],
  addFirstLine: [
    3,
    onNote(async (id, device, { ledger }) =>
      device.edit(id, `${ledger.newWord()}\n\n${await device.bodyOf(id)}`),
    ),
  ],
  extendLine: [
    3,
    onNote(async (id, device, { ledger }) => {
      const { body, dailyDate } = await device.core.notes.read(id);
      // Folding a day's notes keeps both versions of a line.
      if (dailyDate) ledger.repeat(body.split('\n').at(-1) ?? '');
      await device.edit(id, `${body} ${ledger.newWord()}`);
    }),
  ],
  deleteLine: [
    2,
    onNote(async (id, device, { ledger, random }) => {
      const lines = (await device.bodyOf(id)).split('\n');
      ledger.forget(lines.splice(random.below(lines.length), 1).join());
      await device.edit(id, lines.join('\n'));
    }),
  ],
  rename: [
    2,
    onNote(async (id, { core }, { random }) => {
      const loaded = await core.notes.read(id);
      const text = { title: `Title ${random.below(5)}`, body: loaded.body };
      await core.notes.saveText({ id, loaded, text });
      await core.links.followRename(id, loaded.title);
    }),
  ],
  link: [
    1,
    onNote(async (id, device, { random }) =>
      device.edit(id, `${await device.bodyOf(id)}\n[[Title ${random.below(5)}]]`),
    ),
  ],
  typeAcrossSync: [
    2,
    onNote(async (id, device, world) => {
      const draft = await device.core.notes.open(id);
      draft.edit({ body: `${draft.getState().text.body}\n${world.ledger.newWord()}` });
      try {
        await device.sync();
      } finally {
        await world.save(device, draft);
        await draft.close();
      }
    }),
  ],
  chooseMerging: [
    1,
    ({ random }, { core }) => core.settings.update({ mergeEdits: random.chance(70) }),
  ],
  resolveConflict: [
    3,
    onNote(async (id, { core }, { ledger, random }) => {
      const conflict = await core.conflicts.describe(id);
      if (!conflict) return;
      const keep = random.pick(['merged', 'merged', 'note', 'copy'] as const) ?? 'merged';
      await core.conflicts.resolve(id, keep);
      if (keep === 'copy') ledger.forget(conflict.note.body);
      if (keep !== 'note') ledger.repeat(conflict.copy.body);
    }),
  ],
  openHistory: [3, onNote((id, { core }) => core.history.fetch(id))],
  restoreVersion: [
    1,
    onNote(async (id, device, { ledger, random }) => {
      const version = random.pick(await device.core.history.list(id));
      if (!version) return;
      const before = await device.bodyOf(id);
      await device.core.history.restore(version.id);
      const after = await device.bodyOf(id);
      const onlyIn = (text: string, other: string) =>
        wordsIn(text).filter((word) => !wordsIn(other).includes(word));
      ledger.forget(onlyIn(before, after).join(' '));
      ledger.repeat(onlyIn(after, before).join(' '));
    }),
  ],
  writeDaily: [
    3,
    async ({ ledger, random }, device) => {
      const id = await device.core.daily.open(`2027-03-0${1 + random.below(2)}`);
      await device.edit(id, `${await device.bodyOf(id)}\n${ledger.newWord()}`);
    },
  ],
  useTemplate: [
    1,
    onNote(async (id, device, { ledger }) => {
      ledger.repeat(await device.bodyOf(id));
      await device.core.templates.use(id);
    }),
  ],

  attach: [
    4,
    onNote((noteId, device, world) =>
      world.ledger.withWord(async (word) => {
        const id = await device.attach(noteId, Buffer.from(word), `${word}.png`);
        world.ledger.files.set(id, { word, noteId, email: world.emailOf(device) });
      }),
    ),
  ],
  pasteFile: [
    1,
    onNote(async (id, device, world) => {
      const from = await device.detailsOf((await world.pickNote(device)) ?? id);
      const pasted = world.random.pick(from.files);
      if (pasted) await device.edit(id, `${await device.bodyOf(id)}\n![](:/${pasted.id})`);
    }),
  ],
  chooseDownloads: [
    2,
    ({ random }, { core, network }) => {
      network.link = random.chance(50) ? 'wifi' : 'cellular';
      return core.settings.update({ downloads: random.pick(DOWNLOAD_CHOICES) });
    },
  ],
  openFile: [
    1,
    onNote(async (id, device, { random }) => {
      const opened = random.pick((await device.detailsOf(id)).files);
      if (opened) await device.core.attachments.fetch(opened.id);
    }),
  ],

  importFolder: [
    1,
    async ({ ledger }, device) => {
      const [word, other] = [ledger.newWord(), ledger.newWord()];
      const { imported } = await importInto(device, [
        file(`Vault/Trips/${word}.md`, `---\ntags: [tag0]\n---\n${word}\n![](map.png)`),
        file(`Vault/${other}.md`, other),
        file('Vault/Trips/map.png', 'map'),
      ]);
      assert.equal(imported, 2);
    },
  ],
  importOwnExport: [
    1,
    async (_world, device) => {
      const held = () =>
        device.ports.database.query(`SELECT id FROM notes WHERE state != 'absent'`, []);
      const before = await held();
      const backup = file('notes.jex', await exportFrom(device, 'jex'));
      // An export syncs to fetch its files, and the import brings back what that removed.
      const after = JSON.stringify(await held());
      const removed = before.filter((row) => !after.includes(JSON.stringify(row)));
      const { imported } = await importInto(device, [backup]);
      assert(imported <= removed.length, 'An import doubled notes');
    },
  ],

  createBoard: [1, (_world, { core }) => core.boards.create('Board', ['To do', 'Done'])],
  workOnBoard: [
    5,
    async ({ ledger, random }, { core }) => {
      const ref = random.pick(await core.boards.list());
      const board = ref && core.boards.open(ref);
      const columns = (await board?.columns()) ?? [];
      const [column, card] = [random.pick(columns), random.pick(columns.flatMap((it) => it.cards))];
      if (!ref || !board || !column) return;
      const isNote = ref.kind === 'note';
      const addCard = () =>
        isNote
          ? ledger.withWord((word) => board.addCard(column.id, word))
          : board.addCard(column.id, 'Card');
      if (!card) return addCard();
      await random.pickByName<() => Promise<unknown>>({
        addCard,
        addColumn: () => board.addColumn(`tag${random.below(5)}`),
        renameColumn: () => board.renameColumn(column.id, `tag${random.below(5)}`),
        tick: async () => card.isDone !== null && board.tickCard(card.id, !card.isDone),
        remove: () =>
          board
            .removeCard(card.id)
            .then(() => isNote && ledger.forget(`${card.id} ${card.details}`)),
        // In a note, to move is to cut and paste, which two people can both do.
        move: async () => {
          if (isNote) ledger.repeat((await core.notes.read(ref.id)).body);
          if (random.chance(30)) await board.moveColumn(column.id, 1);
          else await board.moveCard(card.id, { columnId: column.id, beforeId: null });
        },
      })?.();
    },
  ],

  makeTodo: [
    2,
    onNote(async (id, { core }, { random }) => {
      await core.notes.setTodo(id, { isTodo: true, todoDone: random.chance(20) });
      const recurrence = random.pick(['FREQ=DAILY', 'FREQ=WEEKLY;COUNT=3', null]);
      await core.todos.schedule(id, { dueAt: '2027-03-03T09:00:00.000Z', recurrence });
    }),
  ],
  complete: [
    3,
    async ({ random }, { core }) => {
      const notes = await core.notes.list({ scope: { kind: 'all' }, sort: 'created' });
      const todo = random.pick(notes.filter(({ isTodo }) => isTodo));
      if (todo) await core.todos.complete(todo.id);
    },
  ],
});
