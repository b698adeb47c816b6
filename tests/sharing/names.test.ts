import { expect, test } from 'vitest';
import { EMAIL } from '../support/account';
import { newToken } from '../support/api';
import { syncInTurn } from '../support/device';
import { changeAnswer } from '../support/network';
import { anotherDevice, BEN, CLEO, company, FORMS } from './support';

test.each(FORMS)('those who share a %s note know each other by name, offline too', async (form) => {
  const { server, owner, ben, cleo, noteId } = await company(form);
  await owner.core.people.setOwnName(' Ann Lee ');
  await ben.core.people.setOwnName('Ben');
  await cleo.core.people.setOwnName('Cleo');

  await owner.core.sharing.share(noteId, BEN, 'read');
  await syncInTurn(owner, ben);
  ben.network.setOnline(false);
  await ben.restart();

  const both = { [EMAIL]: 'Ann Lee', [BEN]: 'Ben' };
  for (const { core } of [owner, ben, await anotherDevice(server)])
    expect(Object.fromEntries(await core.people.list())).toEqual(both);
  expect((await server.rows()).map(({ roster }) => roster).join()).not.toMatch(/Ann Lee|"name"/);
});

test('a change of name reaches other devices and fellow members, in their one request', async () => {
  const { server, owner, ben, cleo } = await company('plain', { ben: 'read', cleo: 'read' });
  const devices = [owner, cleo, await anotherDevice(server, BEN)];

  for (const name of ['Ben', 'Benjamin', '']) {
    await ben.core.people.setOwnName(name);
    for (const device of devices) {
      device.network.requests.length = 0;
      await device.sync();
      expect(await device.core.people.nameOf('Ben@example.org')).toBe(name || null);
      expect(device.network.requests).toEqual(['GET /api/items/delta']);
    }
  }
});

test('someone who was taken off a note hears of no new name', async () => {
  const { owner, ben, noteId } = await company('plain', { ben: 'edit' });
  await owner.core.sharing.unshare(noteId, BEN);

  await owner.core.people.setOwnName('Ann');
  await ben.sync();

  expect([await ben.core.people.nameOf(EMAIL), await ben.titles()]).toEqual([null, []]);
});

test.each([CLEO, 'Two\nlines', 'Turned \u202e', 'x'.repeat(61)])(
  'neither the server nor a device takes %j for a name',
  async (name) => {
    const { owner, ben, noteId } = await company('plain', { ben: 'edit' });
    await expect(owner.core.people.setOwnName(name)).rejects.toMatchObject({
      code: 'invalid-request',
    });

    await owner.edit(noteId, 'Stay');
    await owner.sync();
    ben.network.once('/delta', changeAnswer({ people: [{ email: EMAIL, name }] }));
    await ben.sync();

    expect([await ben.core.people.nameOf(EMAIL), await ben.bodyOf(noteId)]).toEqual([null, 'Stay']);
  },
);

test('a name is found by its address, and a restore keeps the present one', async () => {
  const { server, ben } = await company('plain');
  await ben.core.people.setOwnName('Ben');
  const restore = await server.backUp();
  await ben.core.people.setOwnName('Benjamin');

  await restore('restore');

  const found = await server.app.inject({
    method: 'POST',
    url: '/api/people/find',
    headers: { authorization: `Bearer ${await newToken(server, EMAIL)}` },
    body: { email: BEN },
  });
  expect(found.json()).toMatchObject({ email: BEN, name: 'Benjamin' });
});
