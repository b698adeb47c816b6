// What an owner took out of a note before sharing or publishing it stays theirs.
import { CONFLICTS_NOTEBOOK_ID } from '@shn/core';
import { LIMITS } from '@shn/protocol';
import { createHash } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import * as Y from 'yjs';
import { rewriteByScript } from '../support/api';
import { syncInTurn, type Device } from '../support/device';
import { anotherDevice, BEN, CLEO, company, FORMS, type Form } from './support';

const SECRET = 'The code is 4711';

async function conflictCopyOn({ core }: Device): Promise<string> {
  const [copy] = await core.notes.list({ scope: { kind: 'notebook', id: CONFLICTS_NOTEBOOK_ID } });
  if (!copy) throw new Error('There is no conflict copy');
  return copy.id;
}

/** "Trip" has a file, and `removeFile` saves it without, from an editor that was opened just now. */
async function withFile(form: Form) {
  const { server, owner, ben, noteId: id } = await company(form);
  await owner.attach(id, Buffer.from('A scan'), 'passport.png');
  await owner.sync();
  const loaded = await owner.core.notes.read(id);
  const removeFile = () =>
    owner.core.notes.saveText({ id, loaded, text: { ...loaded, body: 'Go' } });
  const shownToBen = async (noteId: string) => {
    await owner.core.sharing.share(noteId, BEN, 'read');
    await ben.sync();
    return [await ben.bodyOf(noteId), await ben.tablesHolding('passport')];
  };
  return { owner, laptop: await anotherDevice(server), id, loaded, removeFile, shownToBen };
}

/** Two devices have each replaced a secret, and both hold the conflict copy. */
async function withCopy(form: Form) {
  const { server, owner, ben } = await company(form);
  const id = await owner.add('Safe', { body: SECRET });
  await owner.sync();
  const laptop = await anotherDevice(server);
  await owner.edit(id, 'Ask me');
  await laptop.edit(id, 'Ask the porter');
  await syncInTurn(owner, laptop, owner);
  return { owner, laptop, ben, copyId: await conflictCopyOn(laptop) };
}

/** A note that holds a secret, and a document from when it was shared for editing. */
async function withDocument(form: Form) {
  const { server, owner, cleo } = await company(form);
  const id = await owner.add('Safe', { body: SECRET });
  await owner.core.sharing.share(id, BEN, 'edit');
  await owner.core.sharing.unshare(id, BEN);
  const stateOn = async ({ core }: Device) => (await core.notes.read(id)).live?.state ?? '';
  const shownToCleo = async () => {
    await owner.core.sharing.share(id, CLEO, 'read');
    await cleo.sync();
    expect(await cleo.bodyOf(id)).toBe('Ask me');
    return Buffer.from(await stateOn(cleo), 'base64');
  };
  return { server, owner, id, stateOn, shownToCleo };
}

describe.each(FORMS)('a member of a %s note does not get', (form) => {
  test('a file that was removed while another device changed something else', async () => {
    const { owner, laptop, id, removeFile, shownToBen } = await withFile(form);
    await removeFile();
    await laptop.core.todos.schedule(id, { dueAt: '2030-01-01T09:00:00.000Z' });
    await syncInTurn(owner, laptop, owner);

    expect(await shownToBen(id)).toEqual(['Go', []]);
  });

  test('a file that was removed by the save that made it a conflict copy', async () => {
    const { owner, laptop, id, loaded, removeFile, shownToBen } = await withFile(form);
    await laptop.edit(id, `More ${loaded.body}`);
    await syncInTurn(laptop, owner);
    await removeFile();

    expect(await shownToBen(await conflictCopyOn(owner))).toEqual(['Go', []]);
  });

  test('a file that was removed by the save that brought it back', async () => {
    const { owner, laptop, id, removeFile, shownToBen } = await withFile(form);
    await laptop.deleteForever(id);
    await syncInTurn(laptop, owner);
    await removeFile();

    expect(await shownToBen(id)).toEqual(['Go', []]);
  });

  test('the text from before the conflict of which it is the copy', async () => {
    const { laptop, ben, copyId } = await withCopy(form);

    await laptop.core.sharing.share(copyId, BEN, 'read');
    await ben.sync();

    expect(await ben.bodyOf(copyId)).toBe('Ask the porter');
    expect(await ben.tablesHolding(SECRET)).toEqual([]);
  });

  test('that text from a device which brings the copy back, unaware of the share', async () => {
    const { owner, laptop, ben, copyId } = await withCopy(form);
    await laptop.core.sharing.share(copyId, BEN, 'read');
    await laptop.deleteForever(copyId);
    await owner.edit(copyId, 'Ask the porter today');

    await syncInTurn(laptop, owner, ben);

    expect(await ben.bodyOf(copyId)).toBe('Ask the porter today');
    expect(await ben.tablesHolding(SECRET)).toEqual([]);
  });

  test('the means to confirm a guess at text from its document', async () => {
    const { owner, id, stateOn, shownToCleo } = await withDocument(form);
    const earlier = new Y.Doc();
    Y.applyUpdate(earlier, Buffer.from(await stateOn(owner), 'base64'));
    const salt = earlier.getMap<string>('salt').get('salt') ?? '';
    await owner.edit(id, 'Ask me');

    const state = await shownToCleo();

    const writers = Y.decodeUpdate(state).structs.map((struct) => struct.id.client);
    expect(writers).not.toContain(createHash('sha256').update(SECRET).digest().readUInt32BE());
    expect([salt.length, state.includes(salt), state.includes('4711')]).toEqual([36, false, false]);
  });
});

test('a member does not get text that a script removed from a note with a document', async () => {
  const { server, id, shownToCleo } = await withDocument('plain');
  await rewriteByScript(server, id, { body: 'Ask me' });

  expect((await shownToCleo()).includes('4711')).toBe(false);
});

test('a note is not published while the server refuses the edit that removed its secret', async () => {
  const { owner } = await company('plain');
  const id = await owner.add('Safe', { body: SECRET });
  await owner.sync();
  await owner.edit(id, 'x'.repeat(LIMITS.itemBytes));

  await expect(owner.core.publishing.publish(id)).rejects.toMatchObject({ code: 'too-large' });

  expect(await owner.core.publishing.list(id)).toEqual([]);
});
