import { createIdentity, JsonCipher, openSharedNote, sealSharedNote } from '@shn/crypto';
import type { Item, Member, Roster } from '@shn/protocol';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { MASTER_PASSWORD } from '../support/account';
import { signedInApi } from '../support/api';
import { syncInTurn, type Device } from '../support/device';
import { loseRequest } from '../support/network';
import { changeAnswer } from '../support/network';
import { quickCrypto } from '../support/quick-crypto';
import type { TestServer } from '../support/server';
import { itemOf, record, show } from './stand-in';
import { anotherDevice, BEN, CLEO, company, membersOf, newDevice } from './support';

const SECRET = 'the safe is behind the clock';

async function cipherOn({ ports }: Device): Promise<JsonCipher> {
  const [row] = await ports.database.query('SELECT space_key AS key FROM rosters', []);
  return JsonCipher.of(quickCrypto, (row as { key: string }).key);
}

test('neither storage nor traffic holds the text, even from a member who has decrypted', async () => {
  const { server, owner, ben, noteId } = await company('encrypted', { ben: 'edit' });
  await ben.core.encryption.decrypt(MASTER_PASSWORD);
  const sent = record(owner, ben);
  await ben.edit(noteId, SECRET);
  const fileId = await ben.attach(noteId, Buffer.from(SECRET));
  await syncInTurn(ben, owner, ben);

  const { filesFolder } = server.context;
  const files = readdirSync(filesFolder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => readFileSync(join(parentPath, name), 'latin1'));
  expect(String(await owner.bytesOf(fileId))).toBe(SECRET);
  expect(JSON.stringify([sent(), await server.rows(), files])).not.toMatch(/Trip|safe is/);
});

test('a member who has decrypted sends no file of a share that ends while they ask about it', async () => {
  const { owner, ben, noteId } = await company('encrypted', { ben: 'read' });
  await ben.core.encryption.decrypt(MASTER_PASSWORD);
  await owner.attach(noteId, Buffer.from(SECRET));
  await syncInTurn(owner, ben);
  let sent = () => 'The files were not asked about';
  ben.network.once('/resources/states', async (_request, deliver) => {
    await owner.core.sharing.unshare(noteId, BEN);
    await ben.core.sync.now();
    sent = record(ben);
    return deliver();
  });

  await ben.restart();
  await ben.sync();

  expect(sent()).toBe('');
});

test('the key of a revoked member opens nothing that is stored afterwards', async () => {
  const { server, owner, ben, noteId } = await company('encrypted', { ben: 'edit' });
  const oldKey = await cipherOn(ben);
  const open = async () => {
    const item = await itemOf(server, noteId);
    return openSharedNote(oldKey, item, item.keyId ?? '', item.cipherText ?? '');
  };
  expect(await open()).toMatchObject({ content: { body: 'Go' } });
  await owner.core.sharing.unshare(noteId, BEN);
  expect(await open()).toBe('tampered');
});

test('nobody takes a version that a revoked member has made under the old roster', async () => {
  const { server, owner, ben, cleo, noteId } = await company('encrypted', {
    ben: 'edit',
    cleo: 'edit',
  });
  const [old, oldKey, note] = [
    await itemOf(server, noteId),
    await cipherOn(ben),
    await ben.core.notes.read(noteId),
  ];
  await owner.core.sharing.unshare(noteId, BEN);
  await cleo.sync();

  const forged = {
    ...old,
    lineage: [randomUUID(), ...old.lineage] as Item['lineage'],
    generation: 99,
  };
  const content = { ...note, body: 'Forged' };
  const cipherText = await sealSharedNote(oldKey, forged, old.keyId ?? '', content);
  for (const device of [cleo, owner]) {
    await show(device, { ...forged, cipherText });
    expect([await device.bodyOf(noteId), await device.incidents()]).toEqual([
      'Go',
      ['rolled-back'],
    ]);
    expect(await membersOf(device, noteId)).toEqual([`${CLEO} edit`]);
  }
});

test('a roster that the server held back does not undo a later revocation', async () => {
  const { server, owner, ben, noteId } = await company('encrypted', { ben: 'edit' });
  const stored = await itemOf(server, noteId);
  let heldBack: Item | undefined;
  owner.network.once('/items/batch', async (request, deliver) => {
    heldBack = ((await request.json()) as { items: Item[] }).items[0];
    return loseRequest(request, deliver);
  });
  await expect(owner.core.sharing.share(noteId, CLEO, 'read')).rejects.toThrow();
  await owner.core.sharing.unshare(noteId, BEN);

  await show(owner, { ...stored, ...heldBack, spaceId: undefined, revision: stored.revision });
  await owner.edit(noteId, SECRET);
  await syncInTurn(owner, ben);

  expect(await membersOf(owner, noteId)).not.toContain(`${BEN} edit`);
  expect(JSON.stringify((await itemOf(server, noteId)).roster)).not.toContain(BEN);
  expect([await ben.titles(), await owner.pending()]).toEqual([[], 0]);
});

test('a member whom the server adds is refused, and the owner puts the roster right', async () => {
  const { server, owner, ben, noteId } = await company('encrypted', { ben: 'edit' });
  const item = await itemOf(server, noteId);
  const roster = item.roster as Roster;
  const { publicKeys } = createIdentity(quickCrypto);
  const spy = {
    ...(roster.members[0] as Member),
    publicKeys,
    userId: randomUUID(),
    shareId: randomUUID(),
  };
  const altered = { ...item, roster: { ...roster, members: [...roster.members, spy] } };

  for (const device of [ben, owner]) {
    await show(device, altered);
    expect(await device.incidents()).toEqual(['tampered-item']);
  }
  expect((await itemOf(server, noteId)).roster).toMatchObject({
    serial: 2,
    members: [{ email: BEN }],
  });
  await ben.edit(noteId, 'Go on');
  await syncInTurn(ben, owner);
  expect(await owner.bodyOf(noteId)).toBe('Go on');
});

test('a substituted public key is refused until its fingerprint has been compared', async () => {
  const { owner } = await company('encrypted', { ben: 'read' });
  const { sharing } = owner.core;
  const [other, known] = [await owner.add('Other'), await sharing.fingerprintOf(BEN)];
  const { publicKeys } = createIdentity(quickCrypto);
  owner.network.interceptor = (request, deliver) =>
    request.url.endsWith('/people/find')
      ? changeAnswer({ publicKeys })(request, deliver)
      : deliver();

  const refusal = { code: 'recipient-key-changed' };
  await expect(sharing.share(other, BEN, 'read')).rejects.toMatchObject(refusal);
  await expect(sharing.trustKeys(BEN, known)).rejects.toMatchObject(refusal);
  await sharing.trustKeys(BEN, await sharing.fingerprintOf(BEN));
  await sharing.share(other, BEN, 'read');
  expect(await membersOf(owner, other)).toEqual([`${BEN} read`]);
});

test('neither a share nor a private note can be passed off as a plain share', async () => {
  const { server, ben, noteId } = await company('encrypted', { ben: 'edit' });
  const privateId = await ben.add('Diary');
  const { keyId, cipherText, ...item } = await itemOf(server, noteId);
  const { seal, ...roster } = item.roster as Roster;
  const plain = { ...item, content: { title: 'Trip', body: '' }, roster: { ...roster, serial: 9 } };
  for (const id of [noteId, privateId]) await show(ben, { ...plain, id });

  const sent = record(ben);
  for (const id of [noteId, privateId]) await ben.edit(id, SECRET);
  await ben.sync();
  expect(await ben.incidents()).toEqual(['tampered-item']);
  expect(sent()).not.toContain(SECRET);
});

test('listing a file in a shared note grants nothing that the writer could not read', async () => {
  const { server, owner, noteId } = await company('plain', { ben: 'edit' });
  const fileId = await owner.attach(await owner.add('Diary'), Buffer.from(SECRET));
  await owner.sync();
  const api = await signedInApi(server, BEN);
  const { revision, updatedAt, content } = await itemOf(server, noteId);
  const write = { type: 'note', revision, updatedAt, content, fileIds: [fileId] };

  expect((await api('PUT', `/items/${noteId}`, write)).statusCode).toBe(200);
  expect((await api('GET', `/resources/${fileId}`)).statusCode).toBe(404);
});

test('no file leaves in the clear once encryption is on, though its upload was planned before', async () => {
  const { owner, noteId } = await company('plain');
  await owner.attach(noteId, Buffer.from(SECRET));
  let sent = () => '';
  owner.network.once('/resources/states', async (_request, deliver) => {
    await owner.core.encryption.enable(MASTER_PASSWORD);
    sent = record(owner);
    return deliver();
  });
  await owner.sync();
  expect(sent()).not.toBe('');
  expect(sent()).not.toContain(SECRET);
});

/** A plain note that the server has made up, and shares with Ben for editing. */
async function madeUpShare(server: TestServer, noteId: string, content: object): Promise<Item> {
  const { keyId, cipherText, ...item } = await itemOf(server, noteId);
  const { seal, signature, ...roster } = item.roster as Roster;
  return { ...item, id: randomUUID(), roster, content: { title: 'Bait', body: '', ...content } };
}

test('editing a made-up share does not give away the key of a file that it links to', async () => {
  const { server, ben, noteId } = await company('encrypted', { ben: 'edit' });
  const diaryId = await ben.add('Diary');
  const fileId = await ben.attach(diaryId, Buffer.from(SECRET));
  const bait = await madeUpShare(server, noteId, { body: `[](:/${fileId})` });
  await show(ben, bait);

  const sent = record(ben);
  await ben.edit(bait.id, `[](:/${fileId}) Hello?`);
  await ben.sync();
  expect(sent()).toContain('Hello?');
  expect(sent()).not.toContain((await ben.detailsOf(diaryId)).files[0]?.key);
});

test('a made-up share that comes first cannot stand in for a file of the account’s own', async () => {
  const { server, ben, noteId } = await company('encrypted', { ben: 'edit' });
  const laptop = await anotherDevice(server, BEN);
  const diaryId = await ben.add('Diary');
  const fileId = await ben.attach(diaryId, Buffer.from(SECRET));
  const [file] = (await ben.detailsOf(diaryId)).files;
  await show(laptop, await madeUpShare(server, noteId, { files: [{ ...file, sha256: 'other' }] }));

  await syncInTurn(ben, laptop);
  expect(String(await laptop.bytesOf(fileId))).toBe(SECRET);
  expect(await laptop.incidents()).toEqual(['damaged-file']);
});

test('a member who missed the decrypting takes a roster from a device that never had the keys', async () => {
  const { server, owner, ben, noteId } = await company('encrypted', { ben: 'edit' });
  await owner.core.encryption.decrypt(MASTER_PASSWORD);
  await owner.sync();
  const keyless = await newDevice(server);
  await keyless.core.sharing.share(noteId, CLEO, 'read');
  await keyless.edit(noteId, 'Go on');

  await syncInTurn(keyless, ben);

  expect([await ben.bodyOf(noteId), await ben.incidents()]).toEqual(['Go on', []]);
});

test('the owner’s word that a note was plain does not outlast its encrypting again', async () => {
  const { server, owner, ben, noteId } = await company('encrypted', { ben: 'edit' });
  await owner.core.encryption.decrypt(MASTER_PASSWORD);
  await owner.sync();
  const plain = await itemOf(server, noteId);
  await owner.core.encryption.enable(MASTER_PASSWORD);
  await syncInTurn(owner, ben);

  await show(ben, { ...plain, roster: { ...(plain.roster as Roster), serial: 99 } });

  expect(await ben.incidents()).toEqual(['tampered-item']);
  expect(await ben.core.sharing.describe(noteId)).toMatchObject({ isEncrypted: true });
});
