import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { rewriteByScript } from '../support/api';
import { syncInTurn, type Device } from '../support/device';
import type { ListEditor } from '../support/list-editor';
import { listOf, openList, sharedList, workOn } from './lists';
import { listen } from './support';

type Work = (editor: ListEditor) => unknown;

const SHOPPING = listOf('milk', 'eggs', 'bread');
const until = (check: () => unknown) => vi.waitFor(check, { interval: 5, timeout: 5000 });

const CASES: { name: string; mine: Work; bens: Work; merged: string[] }[] = [
  {
    name: 'both tick a line',
    mine: (list) => list.tick(0),
    bens: (list) => list.tick(0).append(2, ' rolls'),
    merged: ['x milk', 'eggs', 'bread rolls'],
  },
  {
    name: 'one ticks a line that the other deletes',
    mine: (list) => list.tick(1),
    bens: (list) => list.deleteLine(1),
    merged: ['milk', 'bread'],
  },
  {
    name: 'one types in a line that the other deletes',
    mine: (list) => list.append(1, ' 12'),
    bens: (list) => list.deleteLine(1, 'by backspace'),
    merged: ['milk', 'eggs 12', 'bread'],
  },
  {
    name: 'both delete a line, each in their way',
    mine: (list) => list.deleteLine(1),
    bens: (list) => list.deleteLine(1, 'by backspace'),
    merged: ['milk', 'bread'],
  },
  {
    name: 'both add the same line',
    mine: (list) => list.tick(2).addAfter(2, 'jam'),
    bens: (list) => list.addAfter(2, 'jam').tick(0),
    merged: ['x milk', 'eggs', 'x bread', 'jam'],
  },
  {
    name: 'one adds a line where the other types on',
    mine: (list) => list.append(0, ' oat'),
    bens: (list) => list.addAfter(0, 'tea'),
    merged: ['milk oat', 'tea', 'eggs', 'bread'],
  },
];

async function expectSettled(devices: Device[], noteId: string, body: string): Promise<void> {
  for (const device of devices) {
    device.network.requests.length = 0;
    await device.sync();
    expect(await device.bodyOf(noteId)).toBe(body);
    expect(device.network.requests).toEqual(['GET /api/items/delta']);
    expect(await device.conflictBodies()).toEqual([]);
  }
}

/** The owner and Ben have the list open, and see each other. */
async function bothOpen() {
  const { server, owner, ben, noteId } = await sharedList(SHOPPING);
  owner.network.socketUrl = ben.network.socketUrl = await listen(server);
  const lists = [await openList(owner, noteId), await openList(ben, noteId)] as const;
  onTestFinished(() => lists.forEach(({ session }) => session.leave()));
  await until(() => expect(lists.map(({ session }) => session.getPeers().length)).toEqual([1, 1]));
  const expectOnBoth = async (body: string) => {
    await until(() =>
      expect(lists.map(({ editor }) => editor.lines.join('\n'))).toEqual([body, body]),
    );
    for (const list of lists) await list.close();
    await syncInTurn(owner, ben, owner);
    await expectSettled([owner, ben], noteId, body);
  };
  return { ben, lists, expectOnBoth };
}

describe.each(CASES)('when $name', ({ mine, bens, merged }) => {
  const body = listOf(...merged);

  test('sync merges it', async () => {
    const { owner, ben, noteId } = await sharedList(SHOPPING);
    await workOn(owner, noteId, mine);
    await workOn(ben, noteId, bens);

    await syncInTurn(owner, ben, owner);

    await expectSettled([owner, ben], noteId, body);
  });

  test('open editors merge it on reconnecting', async () => {
    const { ben, lists, expectOnBoth } = await bothOpen();
    ben.network.setOnline(false);
    await until(() => expect(lists[0].session.getPeers()).toEqual([]));
    mine(lists[0].editor);
    bens(lists[1].editor);

    ben.network.setOnline(true);

    await expectOnBoth(body);
  });

  test('open editors merge it if the edits cross on the way', async () => {
    const { lists, expectOnBoth } = await bothOpen();

    mine(lists[0].editor);
    bens(lists[1].editor);

    await expectOnBoth(body);
  });

  test('it merges alike if whole texts are written, as by the command', async () => {
    const { owner, ben, noteId } = await sharedList(SHOPPING);
    const scratch = await sharedList(SHOPPING);
    await workOn(scratch.owner, scratch.noteId, mine);
    await workOn(scratch.ben, scratch.noteId, bens);
    await owner.edit(noteId, await scratch.owner.bodyOf(scratch.noteId));
    await ben.edit(noteId, await scratch.ben.bodyOf(scratch.noteId));

    await syncInTurn(owner, ben, owner);

    await expectSettled([owner, ben], noteId, body);
  });
});

test('a line that a merge has put back is not doubled by a third person who edited it', async () => {
  const { owner, ben, cleo, noteId } = await sharedList(SHOPPING);
  await workOn(owner, noteId, (list) => list.deleteLine(1));
  await workOn(ben, noteId, (list) => list.append(1, ' 12'));
  await workOn(cleo, noteId, (list) => list.tick(1).append(1, ' 12'));

  await syncInTurn(owner, ben, cleo, owner, ben);

  await expectSettled([owner, ben, cleo], noteId, listOf('milk', 'x eggs 12', 'bread'));
});

describe('two writes by a script', () => {
  const [first, second] = [`${SHOPPING}\n- [ ] jam`, `${SHOPPING}\n- [ ] plum jam\n- [ ] tea`];
  const merged = listOf('x milk', 'eggs', 'bread', 'plum jam', 'tea');

  test('double no line on a device that has edited the first', async () => {
    const { server, owner, ben, noteId } = await sharedList(SHOPPING);
    await rewriteByScript(server, noteId, { body: first });
    await ben.sync();
    await workOn(ben, noteId, (list) => list.tick(0));
    await rewriteByScript(server, noteId, { body: second });

    await syncInTurn(ben, owner);

    await expectSettled([owner, ben], noteId, merged);
  });

  test('double no line in an editor that is open throughout', async () => {
    const { server, owner, ben, noteId } = await sharedList(SHOPPING);
    const list = await openList(ben, noteId);
    list.editor.tick(0);
    for (const body of [first, second]) {
      await rewriteByScript(server, noteId, { body });
      await ben.sync();
      await until(() => expect(list.draft.getState().loaded.body).toBe(body));
    }

    await list.close();
    await syncInTurn(ben, owner);

    await expectSettled([owner, ben], noteId, merged);
  });
});

describe('a list that is worked for long', () => {
  const oneVisit = (list: ListEditor) => {
    for (let round = 0; round < 10; round++) list.tick(0).addAfter(0, 'tea').tick(1).deleteLine(1);
  };
  const documentOn = async ({ core }: Device, id: string) => (await core.notes.read(id)).live;

  test('keeps a small state, and takes in a device that was offline throughout', async () => {
    const { owner, ben, cleo, noteId } = await sharedList(SHOPPING);
    await workOn(cleo, noteId, (list) => list.tick(1).append(2, ' rolls').addAfter(2, 'jam'));
    await workOn(owner, noteId, (list) => list.deleteLine(2).append(1, ' 12'));
    for (let visit = 0; visit < 100; visit++) {
      const device = visit % 2 ? ben : owner;
      await device.restart();
      await device.sync();
      await workOn(device, noteId, oneVisit);
      await device.sync();
      expect((await documentOn(device, noteId))?.state.length).toBeLessThan(6000);
    }

    await syncInTurn(cleo, owner, ben);

    const merged = listOf('milk', 'x eggs 12', 'bread rolls', 'jam');
    await expectSettled([owner, ben, cleo], noteId, merged);
  });

  test('keeps a small state if only whole texts are written', async () => {
    const { owner, noteId } = await sharedList(SHOPPING);
    for (let count = 0; count < 300; count++) await owner.edit(noteId, `${SHOPPING} ${count}`);

    expect((await documentOn(owner, noteId))?.state.length).toBeLessThan(6000);
  });

  test('loses no key that is typed as its document is replaced under an open editor', async () => {
    const { owner, ben, noteId } = await sharedList(SHOPPING);
    const list = await openList(ben, noteId);
    while ((await documentOn(owner, noteId))?.id === list.session.documentId)
      await workOn(owner, noteId, oneVisit);
    await workOn(owner, noteId, (editor) => editor.tick(1));
    await syncInTurn(owner, ben);
    await until(() => expect(list.draft.getState().text.body).toContain('[x] eggs'));

    list.editor.append(2, ' rolls');
    await list.close();
    await syncInTurn(ben, owner);

    await expectSettled([owner, ben], noteId, listOf('milk', 'x eggs', 'bread rolls'));
  });
});
