import { resourceIdOf, type Item } from '@shn/protocol';
import { randomBytes } from 'node:crypto';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { EMAIL } from '../support/account';
import { newToken, signedInApi } from '../support/api';
import { DAY } from '../support/clock';
import { SERVER_URL, syncInTurn, type Device } from '../support/device';
import type { TestServer } from '../support/server';
import { anotherDevice, BEN, company, FORMS, type Form } from './support';

const PHOTO = randomBytes(10);

const fileIdsIn = async (device: Device, noteId: string) =>
  (await device.detailsOf(noteId)).files.map(({ id }) => id);

/** By account, the names in its folder. Leaves out the accounts that have none. */
async function storedBy({
  context: { db, filesFolder },
}: TestServer): Promise<Record<string, string[]>> {
  const stored: Record<string, string[]> = {};
  for (const { id, email } of await db.selectFrom('users').select(['id', 'email']).execute()) {
    const folder = join(filesFolder, id);
    const names = existsSync(folder) ? readdirSync(folder) : [];
    if (names.length > 0) stored[email] = names;
  }
  return stored;
}

describe.each(FORMS)('a file in a %s note', (form) => {
  /** Ben types in a note that he may only read, before its photo has reached him. */
  async function copiedTooSoon(form: Form) {
    const people = await company(form, { ben: 'read' });
    const { owner, ben, noteId } = people;
    const photoId = await owner.attach(noteId, PHOTO);
    await owner.sync();
    await ben.core.sync.now();
    const loaded = await ben.core.notes.read(noteId);
    const text = { title: 'Mine', body: `${loaded.body} Thoughts` };
    const copyId = await ben.core.notes.saveText({ id: noteId, loaded, text });
    return { ...people, photoId, copyId };
  }

  test('is not waited for by a copy, once it can no longer come', async () => {
    const { owner, ben, noteId, photoId, copyId } = await copiedTooSoon(form);
    await owner.core.sharing.unshare(noteId, BEN);
    await ben.sync();

    expect(await ben.bodyOf(copyId)).toContain('Thoughts');
    expect([await fileIdsIn(ben, copyId), await ben.stateOf(photoId)]).toEqual([[], undefined]);
  });

  test('stays with a copy if it came in time', async () => {
    const { server, owner, ben, noteId, photoId } = await copiedTooSoon(form);
    await ben.sync();
    await owner.core.sharing.unshare(noteId, BEN);
    await ben.sync();

    expect(await (await anotherDevice(server, BEN)).bytesOf(photoId)).toEqual(PHOTO);
  });

  test('keeps a copy from being synced until its account has the file too', async () => {
    const { owner, ben, noteId } = await company(form, { ben: 'read' });
    await owner.attach(noteId, PHOTO);
    await syncInTurn(owner, ben);

    await ben.add('Mine', { body: await ben.bodyOf(noteId) });
    await ben.core.sync.now();
    expect(await ben.core.sync.standing()).toMatchObject({ isSynced: false, pendingFiles: 1 });

    await ben.sync();
    expect(await ben.core.sync.standing()).toMatchObject({ isSynced: true });
  });

  test('reaches a copy though the shared note loses it before it is uploaded', async () => {
    const { server, owner, ben, noteId } = await company(form, { ben: 'edit' });
    const photoId = await ben.attach(noteId, PHOTO);
    await ben.core.sync.now();
    await owner.core.sync.now();
    await owner.core.templates.use(noteId);
    await owner.edit(noteId, 'Go');

    await syncInTurn(owner, ben, owner);

    expect(await (await anotherDevice(server)).bytesOf(photoId)).toEqual(PHOTO);
    const upload = `PUT /api/resources/${resourceIdOf(photoId, form === 'plain' ? form : 'sealed')}`;
    expect(ben.network.requests).toContain(upload);
  });

  test('still comes from its editor when the owner gives the note back to a restored server', async () => {
    const { server, owner, ben, noteId } = await company(form);
    const restore = await server.backUp();
    await owner.core.sharing.share(noteId, BEN, 'edit');
    await ben.sync();
    const photoId = await ben.attach(noteId, PHOTO);
    await ben.core.sync.now();
    await owner.sync();

    await restore();
    await syncInTurn(ben, owner, ben, owner);

    expect(await owner.bytesOf(photoId)).toEqual(PHOTO);
  });

  test('still comes from its editor if they regain the note in a version from before it', async () => {
    const { server, owner, ben, noteId } = await company(form);
    const restore = await server.backUp();
    await owner.core.sharing.share(noteId, BEN, 'edit');
    const behind = await anotherDevice(server);
    await ben.sync();
    const photoId = await ben.attach(noteId, PHOTO);
    await ben.core.sync.now();
    await owner.sync();

    await restore();
    await syncInTurn(ben, behind, ben, owner, ben, owner);

    expect(await owner.bytesOf(photoId)).toEqual(PHOTO);
  });

  test('is stored once, with the note’s owner, whose quota alone pays', async () => {
    const { server, owner, ben, noteId } = await company(form, { ben: 'edit' });
    await server.setQuota(BEN, 0);
    const photoId = await ben.attach(noteId, randomBytes(2_500_000));
    await syncInTurn(ben, owner, ben);

    expect(await storedBy(server)).toEqual({
      [EMAIL]: [resourceIdOf(photoId, form === 'plain' ? form : 'sealed')],
    });
    expect(owner.network.requests.filter((it) => it.startsWith('PUT /api/resources'))).toEqual([]);
    expect(await owner.bytesOf(photoId)).toEqual(await ben.bytesOf(photoId));
    expect(await ben.core.sync.standing()).toMatchObject({ isSynced: true });
  });

  test('waits, by its owner’s name, while their storage is full, and holds up no other', async () => {
    const { server, owner, ben, noteId } = await company(form, { ben: 'edit' });
    await server.setQuota(EMAIL, 100_000);
    const photoId = await ben.attach(noteId, randomBytes(200_000));
    const ownId = await ben.attach(await ben.add('Mine'), randomBytes(300_000));

    await expect(ben.sync()).rejects.toThrow(`owner is full (${EMAIL})`);
    expect([await ben.stateOf(photoId), await ben.stateOf(ownId)]).toEqual(['to-upload', 'synced']);

    await server.setQuota(EMAIL, null);
    await syncInTurn(ben, owner);
    expect(await owner.bytesOf(photoId)).toHaveLength(200_000);
  });

  test('that an editor has in a note of their own too goes to both accounts', async () => {
    const { server, owner, ben, noteId } = await company(form, { ben: 'edit' });
    const photoId = await ben.attach(noteId, PHOTO);
    await ben.add('Mine', { body: await ben.bodyOf(noteId) });
    await ben.sync();
    await owner.core.sharing.unshare(noteId, BEN);

    for (const email of [EMAIL, BEN])
      expect(await (await anotherDevice(server, email)).bytesOf(photoId)).toEqual(PHOTO);
  });

  test('stays with an editor who is made a reader before it is uploaded', async () => {
    const { server, owner, ben, noteId } = await company(form, { ben: 'edit' });
    const photoId = await ben.attach(noteId, PHOTO);
    await ben.core.sync.now();
    await owner.core.sharing.share(noteId, BEN, 'read');

    await syncInTurn(ben, ben, ben);

    expect(await ben.core.sharing.listKept()).toHaveLength(1);
    expect(await (await anotherDevice(server, BEN)).bytesOf(photoId)).toEqual(PHOTO);
  });

  test('is not offered again when another note that it has moved to changes', async () => {
    const { owner, ben, noteId } = await company(form, { ben: 'edit' });
    const otherId = await owner.add('Other');
    await owner.core.sharing.share(otherId, BEN, 'read');
    const [stays, moves] = [await ben.attach(noteId, PHOTO), await ben.attach(noteId, PHOTO)];
    await syncInTurn(ben, owner);
    await owner.edit(otherId, `![](:/${moves})`);
    await owner.edit(noteId, `![](:/${stays})`);
    await syncInTurn(owner, ben, ben);
    await owner.edit(otherId, `![](:/${moves}) A map`);
    ben.network.requests.length = 0;

    await syncInTurn(owner, ben, ben);

    expect(ben.network.requests.filter((it) => it.startsWith('PUT'))).toEqual([]);
  });

  test('still comes from its owner when an editor gives it back to a restored server', async () => {
    const { server, owner, ben, noteId } = await company(form, { ben: 'edit' });
    const restore = await server.backUp();
    const photoId = await owner.attach(noteId, PHOTO);
    await owner.sync();
    await ben.core.sync.now();

    await restore();
    await syncInTurn(ben, owner, ben);

    expect(await ben.bytesOf(photoId)).toEqual(PHOTO);
  });

  test('is given up as missing if a restore leaves it with a revoked member alone', async () => {
    const { server, owner, ben, noteId } = await company(form, { ben: 'edit' });
    const restore = await server.backUp();
    const photoId = await ben.attach(noteId, PHOTO);
    await ben.core.sync.now();
    await owner.sync();
    await restore();
    await owner.core.sharing.unshare(noteId, BEN);
    await syncInTurn(ben, owner);
    expect([await owner.stateOf(photoId), await ben.bytesOf(photoId)]).toEqual([
      'elsewhere',
      PHOTO,
    ]);

    owner.clock.skew(2 * DAY);
    await owner.sync();
    owner.network.requests.length = 0;
    await owner.sync();

    expect(await owner.stateOf(photoId)).toBe('missing');
    expect(owner.network.requests).toEqual(['GET /api/items/delta']);
  });

  test('is uploaded again at its editor’s next sync if a restore has lost nothing else', async () => {
    const { server, owner, ben, noteId } = await company(form, { ben: 'edit' });
    const photoId = await ben.attach(noteId, PHOTO);
    await ben.sync();
    rmSync(server.context.filesFolder, { recursive: true });

    await ben.sync();
    await owner.core.sharing.unshare(noteId, BEN);
    await syncInTurn(ben, owner);

    expect(await owner.bytesOf(photoId)).toEqual(PHOTO);
  });

  test('is asked about once after its upload or a restore, and not at every sync', async () => {
    const { server, owner, ben, noteId } = await company(form, { ben: 'edit' });
    const expectQuiet = async () => {
      await ben.sync();
      ben.network.requests.length = 0;
      await ben.sync();
      expect(ben.network.requests).toEqual(['GET /api/items/delta']);
    };
    await ben.attach(noteId, PHOTO);
    await syncInTurn(ben, owner);
    await expectQuiet();

    rmSync(server.context.filesFolder, { recursive: true });
    await owner.restart();
    await owner.sync();
    await expectQuiet();
  });

  test('leaves a revoked reader though the server is restored meanwhile', async () => {
    const { server, owner, ben, noteId } = await company(form, { ben: 'read' });
    await owner.attach(noteId, PHOTO);
    await syncInTurn(owner, ben);
    const restore = await server.backUp();
    await ben.add('Mine');
    await ben.sync();
    await owner.core.sharing.unshare(noteId, BEN);

    await restore();
    await syncInTurn(owner, ben);

    expect(await ben.titles()).toEqual(['Mine']);
  });

  test('that was given up still comes if its device returns', async () => {
    const { owner, ben, noteId } = await company(form, { ben: 'edit' });
    const photoId = await ben.attach(noteId, PHOTO);
    await ben.core.sync.now();
    for (const device of [owner, owner, ben, owner]) {
      await device.sync();
      owner.clock.skew(2 * DAY);
    }
    expect([await owner.stateOf(photoId), await owner.bytesOf(photoId)]).toEqual(['synced', PHOTO]);
  });

  test('that ceases to be shared as its download begins is no failure', async () => {
    const { owner, ben, noteId } = await company(form, { ben: 'read' });
    await owner.attach(noteId, PHOTO);
    await owner.sync();
    ben.network.once('/resources/states', async (_request, deliver) => {
      const answer = await deliver();
      await owner.core.sharing.unshare(noteId, BEN);
      return answer;
    });

    await expect(ben.sync()).resolves.toBeUndefined();
  });

  test('joins a shared note by its owner’s link, and never by an editor’s', async () => {
    const { owner, ben, noteId } = await company(form, { ben: 'edit' });
    const diaryId = await owner.add('Diary');
    const [secretId, photoId] = [
      await owner.attach(diaryId, randomBytes(10)),
      await owner.attach(diaryId, PHOTO),
    ];
    await ben.edit(noteId, `![](:/${secretId})`);
    await syncInTurn(ben, owner);

    await owner.core.notes.setTodo(noteId, { isTodo: true });
    await owner.edit(noteId, `${await owner.bodyOf(noteId)} ![](:/${photoId})`);
    await syncInTurn(owner, ben);

    expect([await fileIdsIn(ben, noteId), await ben.bytesOf(photoId)]).toEqual([[photoId], PHOTO]);
  });
});

test.each([
  { to: 'the server', inHeader: true, inContent: false },
  { to: 'the owner’s devices', inHeader: false, inContent: true },
  { to: 'both', inHeader: true, inContent: true },
])('an editor who names a private file to $to never gets it', async ({ inHeader, inContent }) => {
  const { server, owner, noteId } = await company('plain', { ben: 'edit' });
  const secretId = await owner.attach(await owner.add('Diary'), PHOTO);
  await owner.sync();
  const ben = await signedInApi(server, BEN);
  const { content, revision, updatedAt } = (await ben('GET', `/items/${noteId}`)).json<Item>();
  const guess = {
    id: secretId,
    filename: 'a.png',
    mime: 'image/png',
    size: 10,
    sha256: '',
    key: randomBytes(32).toString('base64'),
  };
  const answer = await ben('PUT', `/items/${noteId}`, {
    ...{ type: 'note', revision, updatedAt, fileIds: inHeader ? [secretId] : [] },
    content: { ...(content as object), files: inContent ? [guess] : [] },
  });
  expect(answer.statusCode).toBe(200);

  await owner.sync();
  await owner.edit(noteId, 'Go now');
  rmSync(server.context.filesFolder, { recursive: true });
  await owner.restart();
  await owner.sync();

  expect(await (await anotherDevice(server)).bytesOf(secretId)).toEqual(PHOTO);
  expect((await ben('GET', `/resources/${secretId}`)).statusCode).toBe(404);
});

test('an editor’s upload under a private file’s id neither replaces that file nor opens it', async () => {
  const { server, owner, noteId } = await company('plain', { ben: 'edit' });
  const secretId = await owner.attach(await owner.add('Diary'), PHOTO);
  await owner.sync();
  const upload = async (id: string) =>
    server.fetch(`${SERVER_URL}/api/resources/${id}?sharedIn=${noteId}`, {
      method: 'PUT',
      headers: { authorization: `Bearer ${await newToken(server, BEN)}` },
      body: 'a guess',
    });

  expect([(await upload(secretId)).status, (await upload(`${secretId}-sealed`)).status]).toEqual([
    403, 409,
  ]);

  expect((await (await signedInApi(server, BEN))('GET', `/resources/${secretId}`)).statusCode).toBe(
    404,
  );
  expect(await storedBy(server)).toEqual({ [EMAIL]: [secretId] });
  expect(await (await anotherDevice(server)).bytesOf(secretId)).toEqual(PHOTO);
});

test('a file that passes the quota holds nothing up once it is taken out of a shared note', async () => {
  const { server, owner, ben, noteId } = await company('plain', { ben: 'edit' });
  await server.context.db.updateTable('users').set({ quota_bytes: 10_000 }).execute();
  await owner.attach(noteId, randomBytes(20_000));
  await expect(owner.sync()).rejects.toMatchObject({ code: 'quota-exceeded' });

  await owner.edit(noteId, 'Go');
  await syncInTurn(owner, ben);
  const photoId = await ben.attach(noteId, PHOTO);
  await syncInTurn(ben, owner);

  expect([await owner.bytesOf(photoId), await fileIdsIn(owner, noteId)]).toEqual([
    PHOTO,
    [photoId],
  ]);
});
