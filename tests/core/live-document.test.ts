import { expect, test } from 'vitest';
import * as Y from 'yjs';
import { anotherDevice, BEN, company } from '../sharing/support';
import { rewriteByScript } from '../support/api';
import { MINUTE } from '../support/clock';
import { syncInTurn, type Device } from '../support/device';

async function restoreOlder({ core }: Device, noteId: string): Promise<void> {
  for (const { id } of await core.history.list(noteId))
    if ((await core.history.read(id))?.body === 'Go west now') await core.history.restore(id);
}

test('deleted text leaves the stored document, though the editor can still undo it', async () => {
  const { owner, noteId } = await company('plain', { ben: 'edit' });
  const draft = await owner.core.notes.open(noteId);
  const [session, editor] = [await owner.core.joinLive(draft), new Y.Doc()];
  const text = editor.getText('body');
  Y.applyUpdate(editor, Buffer.from(session?.encode() ?? '', 'base64'));
  const undo = new Y.UndoManager(text, { captureTimeout: 0 });
  editor.on('update', (update) => session?.type(Buffer.from(update).toString('base64')));
  const stored = async () => {
    await draft.flush();
    const { live } = await owner.core.notes.read(noteId);
    return Buffer.from(live?.state ?? '', 'base64').toString();
  };

  text.insert(2, ' Zanzibar');
  text.delete(2, 9);
  expect(await stored()).not.toContain('Zanzibar');
  undo.undo();

  expect(await stored()).toContain('Zanzibar');
  session?.leave();
});

test('a deletion alone is pushed, and a device that adds nothing pushes nothing', async () => {
  const { owner, ben, noteId } = await company('plain', { ben: 'edit' });
  await owner.edit(noteId, 'Go west');
  await syncInTurn(owner, ben);
  await owner.edit(noteId, 'Now Go west');
  await ben.edit(noteId, 'Go');
  await syncInTurn(owner, ben);
  owner.network.requests.length = 0;

  await owner.sync();

  expect(await owner.bodyOf(noteId)).toBe('Now Go');
  // The text that the deletion replaced goes to History. The note itself is not sent.
  expect(owner.network.requests).toEqual(['GET /api/items/delta', 'POST /api/history']);
});

test.each([
  {
    text: 'So 😀Go',
    mine: 'So Run',
    bens: ['So now 😀Go', 'So now 😀Go west'],
    merged: 'So now Run west',
  },
  {
    text: 'tea\n2 eggs',
    mine: 'tea\n3 eggs',
    bens: ['tea\njam\n2 eggs'],
    merged: 'tea\njam\n3 eggs',
  },
  {
    text: 'milk\neggs\ntea',
    mine: 'Oil\nRice\ntea',
    bens: ['milk\njam\neggs\ntea'],
    merged: 'Oil\njam\nRice\ntea',
  },
  {
    text: 'milk\neggs\ntea',
    mine: 'Oil\ntea',
    bens: ['milk\njam\neggs\ntea'],
    merged: 'jam\nOil\ntea',
  },
])(
  'what replaces some of $text keeps clear of what another adds',
  async ({ text, mine, bens, merged }) => {
    const { owner, ben, noteId } = await company('plain', { ben: 'edit' });
    // The writers' numbers, which break ties, differ in each round.
    for (let round = 0; round < 12; round++) {
      await owner.edit(noteId, text);
      await syncInTurn(owner, ben);
      await owner.edit(noteId, mine);
      for (const body of bens) await ben.edit(noteId, body);

      await syncInTurn(owner, ben, owner);

      expect(await owner.bodyOf(noteId)).toBe(merged);
    }
  },
);

test.each([
  ['a save', (owner: Device, id: string) => owner.edit(id, 'Go west now')],
  ['a restored version', restoreOlder],
])('what a script wrote is not doubled by %s on top of it', async (_, write) => {
  const { server, owner, ben, noteId } = await company('plain', { ben: 'edit' });
  await owner.edit(noteId, 'Go west now');
  await owner.clock.advance(10 * MINUTE);
  await owner.edit(noteId, 'Go');
  await owner.sync();
  await rewriteByScript(server, noteId, { body: 'Go west' });
  await syncInTurn(owner, ben);

  await write(owner, noteId);
  await ben.edit(noteId, 'So Go west');
  await syncInTurn(owner, ben, owner);

  expect(await owner.bodyOf(noteId)).toBe('So Go west now');
});

test('text that a restored server took with no document is not doubled by two who have one', async () => {
  const { server, owner, noteId } = await company('plain');
  const [behind, restore] = [await anotherDevice(server), await server.backUp()];
  await owner.core.sharing.share(noteId, BEN, 'edit');
  const laptop = await anotherDevice(server);
  await laptop.edit(noteId, 'So Go');
  await restore();
  await behind.edit(noteId, 'Go west');
  await behind.sync();
  await laptop.pullOnly();

  await syncInTurn(owner, laptop, owner);

  expect(await owner.bodyOf(noteId)).toBe('Go west');
  expect(await owner.conflictBodies()).toContain('So Go');
});
