import { randomBytes } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { EMAIL, MASTER_PASSWORD } from '../support/account';
import { itemWrite, signedInApi } from '../support/api';
import { DAY } from '../support/clock';
import { answering, syncInTurn } from '../support/device';
import { loseAnswer } from '../support/network';
import { exportFrom, file, importInto } from '../transfer/support';
import { anotherDevice, BEN, CLEO, company, FORMS, membersOf, newDevice } from './support';

const failure = (code: string) => ({ code });

describe.each(FORMS)('a %s note', (form) => {
  test('reaches its members, who file it for themselves', async () => {
    const { owner, ben, cleo, noteId } = await company(form, { ben: 'edit' });
    await ben.core.tags.add([noteId], 'mine');
    await ben.edit(noteId, 'Go west');
    await syncInTurn(ben, owner, cleo);

    expect(await ben.titles({ kind: 'shared' })).toEqual(['Trip']);
    expect(await owner.titles({ kind: 'shared' })).toEqual([]);
    expect(await cleo.titles()).toEqual([]);
    expect(await owner.bodyOf(noteId)).toBe('Go west');
    expect(await owner.detailsOf(noteId)).toMatchObject({ tags: [], isShared: true });
    expect(await ben.core.sharing.describe(noteId)).toMatchObject({
      role: 'edit',
      owner: { email: EMAIL },
      isEncrypted: form === 'encrypted',
    });
  });

  test('merges edits made apart, with no conflict copy', async () => {
    const { owner, ben, cleo, noteId } = await company(form, { ben: 'edit', cleo: 'edit' });
    await owner.edit(noteId, 'Go 😀');
    await ben.edit(noteId, 'Now Go');
    await cleo.edit(noteId, 'Goo');
    await syncInTurn(owner, ben, cleo, owner, ben);

    for (const device of [owner, ben, cleo]) {
      expect(await device.bodyOf(noteId)).toMatch(/^Now Go(o 😀| 😀o)$/);
      expect(await device.bodyOf(noteId)).toBe(await owner.bodyOf(noteId));
      expect(await device.titles()).toEqual(['Trip']);
      expect([await device.pending(), await device.incidents()]).toEqual([0, []]);
    }
  });

  test('loses no file that a revoked member had yet to upload', async () => {
    const { server, owner, ben, noteId } = await company(form, { ben: 'edit' });
    const photo = randomBytes(10);
    const photoId = await ben.attach(noteId, photo);
    await ben.core.sync.now();
    await owner.core.sharing.unshare(noteId, BEN);

    await syncInTurn(ben, owner);

    // It stays with them, like their unsent text.
    expect(await (await anotherDevice(server, BEN)).bytesOf(photoId)).toEqual(photo);
    expect(await owner.stateOf(photoId)).toBe('elsewhere');
    expect((await ben.core.notes.list({ scope: { kind: 'all' } }))[0]?.snippet).toBe('');
  });

  test('carries files both ways, and keeps them when their uploader leaves', async () => {
    const { server, owner, ben, cleo, noteId } = await company(form, { ben: 'edit' });
    const [map, photo] = [randomBytes(70_000), randomBytes(10)];
    const [mapId, photoId] = [await owner.attach(noteId, map), await ben.attach(noteId, photo)];
    await syncInTurn(owner, ben, owner);
    expect(await ben.bytesOf(mapId)).toEqual(map);
    expect(ben.network.requests.filter((it) => it.includes(`PUT /api/resources/${mapId}`))).toEqual(
      [],
    );

    await ben.core.sharing.leave(noteId);
    await owner.core.sharing.share(noteId, CLEO, 'read');
    await cleo.sync();

    expect(await ben.titles()).toEqual([]);
    expect(await membersOf(owner, noteId)).toEqual([`${CLEO} read`]);
    expect(await cleo.bytesOf(photoId)).toEqual(photo);
    expect(await (await anotherDevice(server)).bytesOf(photoId)).toEqual(photo);
  });

  test('is changed by no reader, and deleted or shared by its owner alone', async () => {
    const { owner, ben, cleo, noteId } = await company(form, { ben: 'edit', cleo: 'read' });
    await expect(cleo.core.notes.setTodo(noteId, { isTodo: true })).rejects.toMatchObject(
      failure('read-only'),
    );
    await expect(ben.core.trash.put({ noteIds: [noteId] })).rejects.toMatchObject(
      failure('not-owner'),
    );
    await expect(ben.core.sharing.unshare(noteId, CLEO)).rejects.toMatchObject(
      failure('not-owner'),
    );

    const notebookId = await ben.core.notebooks.create('Work');
    await ben.core.notes.move([noteId], notebookId);
    await ben.core.trash.put({ notebookIds: [notebookId] });
    expect(await ben.titles()).toEqual(['Trip']);

    await owner.core.trash.put({ noteIds: [noteId] });
    await syncInTurn(owner, ben);
    await ben.core.trash.empty();
    expect([await ben.titles(), await ben.titles({ kind: 'trash' })]).toEqual([[], []]);
    await owner.core.trash.restore({ noteIds: [noteId] });
    await syncInTurn(owner, ben);
    expect(await ben.titles()).toEqual(['Trip']);
  });

  test('does not expire from Trash while it is shared', async () => {
    const { server, owner, noteId } = await company(form, { ben: 'edit' });
    await owner.core.trash.put({ noteIds: [noteId] });
    await owner.sync();
    for (const { clock } of [server, owner]) clock.skew(40 * DAY);
    await owner.sync();
    expect(await owner.titles({ kind: 'trash' })).toEqual(['Trip']);
  });

  test('leaves a revoked member, who keeps unsent text, while the others carry on', async () => {
    const { server, owner, ben, cleo, noteId } = await company(form, { ben: 'edit', cleo: 'edit' });
    const bensLaptop = await anotherDevice(server, BEN);
    await ben.edit(noteId, 'Go, says Ben');
    await cleo.edit(noteId, 'Go, says Cleo');

    await owner.core.sharing.unshare(noteId, BEN);
    await syncInTurn(bensLaptop);
    expect(await bensLaptop.titles()).toEqual([]);
    await syncInTurn(ben, cleo, owner);

    expect(await owner.bodyOf(noteId)).toBe('Go, says Cleo');
    const [kept] = await ben.core.notes.list({ scope: { kind: 'all' } });
    expect(kept).toMatchObject({ snippet: 'Go, says Ben', role: 'owner', syncState: 'synced' });
    expect(kept?.id).not.toBe(noteId);
    expect([await cleo.incidents(), await owner.incidents()]).toEqual([[], []]);
  });

  test('keeps privately what is typed as rights are lowered', async () => {
    const { owner, ben, noteId } = await company(form, { ben: 'edit' });
    const draft = await ben.core.notes.open(noteId);
    await ben.edit(noteId, 'Saved');
    await owner.core.sharing.share(noteId, BEN, 'read');
    draft.edit({ body: 'Typed' });
    await ben.sync();
    await draft.close();
    await ben.sync();

    const notes = await ben.core.notes.list({ scope: { kind: 'all' } });
    expect(notes.map(({ snippet, role }) => `${snippet} ${role}`).sort()).toEqual([
      'Go read',
      'Saved owner',
      'Typed owner',
    ]);
    expect(await ben.pending()).toBe(0);
  });

  test('stays revoked when the server is restored from before that', async () => {
    const { server, owner, ben, cleo, noteId } = await company(form, { ben: 'edit', cleo: 'edit' });
    const restore = await server.backUp();
    await owner.core.sharing.unshare(noteId, BEN);
    await cleo.edit(noteId, 'Go on');
    await cleo.sync();

    await restore();
    await syncInTurn(cleo, owner, cleo, owner, ben);

    expect(await ben.titles({ kind: 'shared' })).toEqual([]);
    expect(await owner.bodyOf(noteId)).toBe('Go on');
    expect(await membersOf(cleo, noteId)).toEqual([`${CLEO} edit`]);
  });

  test('stays revoked though a device that had not heard shares it on after a restore', async () => {
    const { server, owner, ben, noteId } = await company(form, { ben: 'edit' });
    const laptop = await anotherDevice(server);
    const restore = await server.backUp();
    await owner.core.sharing.unshare(noteId, BEN);

    await restore();
    await laptop.core.sharing.share(noteId, CLEO, 'read');
    await syncInTurn(owner, laptop, ben);

    expect([await membersOf(laptop, noteId), await ben.titles()]).toEqual([[`${CLEO} read`], []]);
  });

  test('stays revoked after a restore though another device knows of later rosters', async () => {
    const { server, owner, ben, noteId } = await company(form, { ben: 'edit' });
    const laptop = await anotherDevice(server);
    const restore = await server.backUp();
    await owner.core.sharing.share(noteId, CLEO, 'edit');
    await owner.core.sharing.share(noteId, CLEO, 'read');

    await restore();
    await laptop.core.sharing.unshare(noteId, BEN);
    await syncInTurn(owner, ben);

    expect([await membersOf(owner, noteId), await ben.titles()]).toEqual([[`${CLEO} read`], []]);
  });

  test('never becomes a member’s own, on a server that has lost it', async () => {
    const { server, owner, ben } = await company(form);
    const restore = await server.backUp();
    const noteId = await owner.add('Later');
    await owner.core.sharing.share(noteId, BEN, 'edit');
    await ben.sync();

    await restore();
    await ben.sync();
    expect((await server.rows()).map(({ id }) => id)).not.toContain(noteId);
    await syncInTurn(owner, ben);
    expect([await ben.titles({ kind: 'shared' }), await ben.pending()]).toEqual([['Later'], 0]);
  });

  test('is shared once when the answer is lost, and by two devices at once', async () => {
    const { server, owner, noteId } = await company(form);
    const laptop = await anotherDevice(server);
    owner.network.once('/items/batch', loseAnswer);
    await expect(owner.core.sharing.share(noteId, BEN, 'read')).rejects.toThrow();

    await Promise.all([
      owner.core.sharing.share(noteId, BEN, 'edit'),
      laptop.core.sharing.share(noteId, CLEO, 'edit'),
    ]);
    await syncInTurn(owner, laptop, owner);
    expect(await membersOf(owner, noteId)).toEqual([`${BEN} edit`, `${CLEO} edit`]);
    expect(await owner.titles()).toEqual(['Trip']);
  });
});

test('a device that changes account takes neither other people’s notes nor members along', async () => {
  const { server, owner, ben } = await company('plain', { ben: 'edit' });
  await server.addUser('new@example.org');
  await ben.signIn(server, CLEO, answering('add'));
  await owner.signIn(server, 'new@example.org', answering('add'));
  await syncInTurn(ben, owner);

  expect(await ben.titles()).toEqual([]);
  const notes = await owner.core.notes.list({ scope: { kind: 'all' } });
  expect(await Promise.all(notes.map(({ id }) => owner.detailsOf(id)))).toMatchObject([
    { title: 'Trip', isShared: false, syncState: 'synced' },
  ]);
});

test.each(['trashed', 'revoked'])(
  'a member’s export of a note that is %s since comes back as a note of their own',
  async (fate) => {
    const { owner, ben, noteId } = await company('plain', { ben: 'edit' });
    const backup = file('notes.jex', await exportFrom(ben, 'jex'));
    await owner.edit(noteId, 'Go on');
    if (fate === 'trashed') await owner.core.trash.put({ noteIds: [noteId] });
    else await owner.core.sharing.unshare(noteId, BEN);
    await syncInTurn(owner, ben);

    await importInto(ben, [backup]);
    await syncInTurn(ben, owner);

    expect(await owner.bodyOf(noteId)).toBe('Go on');
    expect([await ben.titles(), await ben.titles({ kind: 'shared' })]).toEqual([['Trip'], []]);
  },
);

test('a shared note and an import of it stay two notes in an export', async () => {
  const { owner, ben, cleo, noteId } = await company('plain');
  await importInto(ben, [file('notes.jex', await exportFrom(owner, 'jex'))]);
  await owner.core.sharing.share(noteId, BEN, 'read');
  await ben.sync();

  await importInto(cleo, [file('notes.jex', await exportFrom(ben, 'jex'))]);

  expect(await cleo.titles()).toEqual(['Trip', 'Trip']);
});

test('each refusal of an invitation names its cause', async () => {
  const { server, owner, noteId } = await company('encrypted');
  await server.addUser('keyless@example.org');
  const causes = {
    nobody: 'invalid-email',
    'nobody@example.org': 'unknown-recipient',
    'keyless@example.org': 'recipient-has-no-key',
    [EMAIL]: 'own-address',
  };
  for (const [email, code] of Object.entries(causes))
    await expect(owner.core.sharing.share(noteId, email, 'read')).rejects.toMatchObject({ code });
});

test('a member with encryption on leaves a plain note readable to all', async () => {
  const { owner, ben, cleo, noteId } = await company('plain', { ben: 'edit', cleo: 'read' });
  await ben.core.encryption.enable(MASTER_PASSWORD);
  await ben.edit(noteId, 'Go on');
  const fileId = await ben.attach(noteId, Buffer.from('photo'));
  await syncInTurn(ben, cleo, owner);

  expect(await owner.bodyOf(noteId)).toMatch(/^Go on/);
  expect(String(await cleo.bytesOf(fileId))).toBe('photo');
  expect(await ben.encryptionStatus()).toMatchObject({ conversion: null, incidents: [] });
});

test('a share follows its owner’s encryption on, to a new key, and off', async () => {
  const { server, owner, ben, cleo, noteId } = await company('plain', {
    ben: 'edit',
    cleo: 'edit',
  });
  await ben.core.encryption.enable(MASTER_PASSWORD);
  const { encryption } = owner.core;
  const steps = [
    () => encryption.enable(MASTER_PASSWORD),
    () => encryption.reencrypt(MASTER_PASSWORD),
    () => encryption.decrypt(MASTER_PASSWORD),
  ];
  for (const [index, step] of steps.entries()) {
    await step();
    await ben.edit(noteId, `Step ${index}`);
    await syncInTurn(ben, owner, ben, owner, cleo);

    const { key, conversion, incidents } = await owner.encryptionStatus();
    const row = (await server.rows()).find(({ id }) => id === noteId);
    expect([row?.key_id, conversion, incidents]).toEqual([key?.id ?? null, null, []]);
    expect(await owner.bodyOf(noteId)).toBe(`Step ${index}`);
    expect(await ben.incidents()).toEqual([]);
  }
  // Cleo has no key.
  expect(await cleo.titles()).toEqual([]);
});

test('an edit that was refused while its owner briefly had encryption on goes at the next sync', async () => {
  const { owner, ben, noteId } = await company('plain', { ben: 'edit' });
  await owner.core.encryption.enable(MASTER_PASSWORD);
  await ben.edit(noteId, 'Go on');
  await ben.sync();
  await owner.core.encryption.decrypt(MASTER_PASSWORD);

  await syncInTurn(owner, ben, owner);

  expect(await owner.bodyOf(noteId)).toBe('Go on');
});

test('a member keeps what the owner refused after a restore, though their rights are lowered', async () => {
  const { server, owner, ben, noteId } = await company('encrypted', { ben: 'edit' });
  const restore = await server.backUp();
  await owner.core.sharing.share(noteId, CLEO, 'read');
  await restore();
  await ben.edit(noteId, 'Go on');
  await ben.sync();

  await owner.core.sharing.share(noteId, BEN, 'read');
  await ben.sync();

  const notes = await ben.core.notes.list({ scope: { kind: 'all' } });
  expect(notes.map(({ snippet }) => snippet).sort()).toEqual(['Go', 'Go on']);
});

test('a script shares, edits and revokes a plain note through the API', async () => {
  const { server, owner, ben, noteId } = await company('plain');
  const api = await signedInApi(server);
  const share = { noteId, type: 'user', recipientEmail: BEN, permission: 'edit' };
  const created = await api('POST', '/shares', share);
  expect([created.statusCode, created.json()]).toMatchObject([201, share]);
  await syncInTurn(owner, ben);

  const { revision, updatedAt, content } = (await api('GET', `/items/${noteId}`)).json<{
    revision: number;
    updatedAt: string;
    content: object;
  }>();
  const write = { type: 'note', revision, updatedAt, content: { ...content, body: 'Go far' } };
  expect((await api('PUT', `/items/${noteId}`, write)).statusCode).toBe(200);
  await ben.edit(noteId, 'Do Go');
  await owner.edit(noteId, '# Go');
  await syncInTurn(ben, owner, ben);
  expect(await ben.bodyOf(noteId)).toMatch(/^(# Do|Do #) Go far$/);

  await api('DELETE', `/shares/${created.json<{ id: string }>().id}`);
  await ben.sync();
  expect(await ben.titles()).toEqual([]);
});

test('a note whose latest version is set aside says so when its members are changed', async () => {
  const { server, owner, noteId } = await company('plain');
  const api = await signedInApi(server);
  await api('PUT', `/items/${noteId}`, itemWrite({ revision: 1, content: { v: 2 } }));

  await expect(owner.core.sharing.share(noteId, BEN, 'read')).rejects.toMatchObject({
    code: 'note-quarantined',
  });
});

test('a member whose account starts again with new keys leaves, and keeps their unsent text', async () => {
  const { server, owner, ben, noteId } = await company('plain', { ben: 'edit' });
  const [bensLost, restore] = [await anotherDevice(server, BEN), await server.backUp()];
  for (const device of [bensLost, owner]) {
    await device.core.encryption.enable(MASTER_PASSWORD);
    await device.sync();
  }
  await restore();
  await ben.core.encryption.enable(MASTER_PASSWORD);
  await ben.edit(noteId, 'Go west');

  await syncInTurn(owner, ben, owner, ben);

  expect((await owner.core.sharing.describe(noteId)).members).toEqual([]);
  const [kept] = await ben.core.notes.list({ scope: { kind: 'all' } });
  expect([await ben.titles({ kind: 'shared' }), await ben.pending()]).toEqual([[], 0]);
  expect(await ben.bodyOf(kept?.id ?? '')).toBe('Go west');
});

test('shares go on when a device that never had the keys turns encryption on again', async () => {
  const { server, owner, ben, noteId } = await company('encrypted', { ben: 'edit' });
  await owner.core.encryption.decrypt(MASTER_PASSWORD);
  await syncInTurn(owner, ben);
  const laptop = await anotherDevice(server);

  await laptop.core.encryption.enable(MASTER_PASSWORD);
  await laptop.edit(noteId, 'Go west');
  await syncInTurn(laptop, ben);

  expect([await ben.bodyOf(noteId), await ben.incidents()]).toEqual(['Go west', []]);
});

test('encryption can be turned on again without the former password, and members compare the new key', async () => {
  const { server, owner, ben, noteId } = await company('encrypted', { ben: 'edit' });
  await owner.core.encryption.decrypt(MASTER_PASSWORD);
  await syncInTurn(owner, ben);
  const laptop = await anotherDevice(server);

  await laptop.core.encryption.enable('the former one is forgotten');
  await laptop.edit(noteId, 'Go west');
  await syncInTurn(laptop, ben);
  expect(await ben.bodyOf(noteId)).toBe('Go');

  await ben.core.sharing.trustKeys(EMAIL, (await laptop.encryptionStatus()).key?.fingerprint ?? '');
  await ben.sync();
  expect(await ben.bodyOf(noteId)).toBe('Go west');
});

test('a device that still has an account’s former keys leaves nothing', async () => {
  const { server, owner, ben, noteId } = await company('plain');
  const [old, restore] = [await anotherDevice(server, BEN), await server.backUp()];
  await old.core.encryption.enable(MASTER_PASSWORD);
  await old.core.encryption.decrypt(MASTER_PASSWORD);
  await old.sync();
  await restore();
  for (const device of [ben, owner]) await device.core.encryption.enable(MASTER_PASSWORD);
  await owner.core.sharing.share(noteId, BEN, 'edit');
  await ben.core.encryption.decrypt(MASTER_PASSWORD);

  await syncInTurn(ben, old, owner);

  expect(await membersOf(owner, noteId)).toEqual([`${BEN} edit`]);
});

test('leaving a note ends no other share or link, whatever id its owner has given', async () => {
  const { server, ben, noteId } = await company('plain', { ben: 'edit' });
  const bensId = await ben.add('Soup');
  await ben.core.sharing.share(bensId, CLEO, 'read');
  await ben.core.publishing.publish(bensId);
  const api = await signedInApi(server, BEN);
  const list = async () => (await api('GET', `/shares?noteId=${bensId}`)).json<{ id: string }[]>();
  const shares = await list();

  for (const { id } of shares)
    expect((await api('DELETE', `/shares/${id}?leave=${noteId}`)).statusCode).toBe(404);

  expect([shares.length, await list()]).toEqual([2, shares]);
});

test.each(['owner', 'member'])(
  'the %s’s device that is unlocked while signed out opens the shared notes that it had fetched',
  async (role) => {
    const { server, noteId } = await company('encrypted', { ben: 'edit' });
    const email = role === 'member' ? BEN : undefined;
    const tablet = await newDevice(server, email);
    await tablet.sync();
    await tablet.core.account.signOut();

    await tablet.core.encryption.unlock(MASTER_PASSWORD);
    expect(await tablet.bodyOf(noteId)).toBe('Go');

    await tablet.signIn(server, email);
    await tablet.sync();
    expect(await tablet.detailsOf(noteId)).toMatchObject({ isShared: true, syncState: 'synced' });
    expect(await tablet.encryptionStatus()).toMatchObject({ unverifiedItems: 0, incidents: [] });
  },
);

test('a reader who has a later version than a restored server is not synced until its owner is', async () => {
  const { server, owner, ben, noteId } = await company('plain', { ben: 'read' });
  const restore = await server.backUp();
  await owner.edit(noteId, 'Go on');
  await syncInTurn(owner, ben);

  await restore('snapshot');
  await ben.sync();
  expect(await ben.core.sync.standing()).toMatchObject({ isSynced: false, awaitingOwners: 1 });

  await syncInTurn(owner, ben);
  expect(await ben.core.sync.standing()).toMatchObject({ isSynced: true, pending: 0 });
});

test('a member’s edit that met a decryption arrives once the owner has called that off', async () => {
  const { server, owner, ben, noteId } = await company('encrypted', { ben: 'edit' });
  const laptop = await anotherDevice(server, EMAIL);
  await owner.core.encryption.decrypt(MASTER_PASSWORD);
  await ben.edit(noteId, 'Go west');
  await syncInTurn(ben, laptop);
  expect(await ben.pending()).toBe(1);

  await laptop.core.encryption.keepEncrypted();
  await syncInTurn(laptop, ben, laptop);

  expect(await laptop.bodyOf(noteId)).toBe('Go west');
});
