import { LIMITS, type Item } from '@shn/protocol';
import { expect, test } from 'vitest';
import { itemWrite, signedInApi } from '../support/api';
import { DAY } from '../support/clock';
import { syncInTurn, twoDevicesWithNote } from '../support/device';

test('items that cannot be read go to quarantine and are shown, and the rest arrives (R11)', async () => {
  const { server, phone } = await twoDevicesWithNote();
  const api = await signedInApi(server);
  await api('PUT', '/items/broken', itemWrite({ content: { title: 7 } }));
  await api('PUT', '/items/future', itemWrite({ content: { v: 2 } }));
  await api('PUT', '/items/hologram', itemWrite({ type: 'hologram' }));
  await api('PUT', '/items/fine', itemWrite());

  await phone.sync();

  expect(await phone.titles()).toEqual(['From a script', 'Trip']);
  expect((await phone.core.sync.standing()).problems).toMatchObject([
    { id: 'broken', problem: 'unreadable' },
    { id: 'future', problem: 'newer-version' },
    { id: 'hologram', problem: 'newer-version' },
  ]);
});

test('an edit waits rather than overwrite a version that this app cannot read (R20)', async () => {
  const { server, phone, noteId } = await twoDevicesWithNote();
  const api = await signedInApi(server);
  await api('PUT', `/items/${noteId}`, itemWrite({ revision: 1, content: { v: 2 } }));
  await phone.edit(noteId, 'Mine');

  await phone.sync();

  expect((await api('GET', `/items/${noteId}`)).json<Item>().content).toEqual({ v: 2 });
  expect([await phone.bodyOf(noteId), await phone.pending()]).toEqual(['Mine', 1]);
});

test('fields that a device does not know survive its edits', async () => {
  const { server, phone } = await twoDevicesWithNote();
  const api = await signedInApi(server);
  await api('PUT', '/items/n', itemWrite({ content: { title: 'T', body: '', mood: { hue: 3 } } }));
  await phone.sync();

  await phone.edit('n', 'Edited');
  await phone.sync();

  expect((await api('GET', '/items/n')).json<Item>().content).toMatchObject({
    body: 'Edited',
    mood: { hue: 3 },
  });
});

test('a note that is too large stays on its device until it is shortened', async () => {
  const { phone, laptop } = await twoDevicesWithNote();
  const huge = await phone.add('Huge', { body: '.'.repeat(LIMITS.requestBytes) });
  await phone.add('Small');

  await syncInTurn(phone, laptop);
  expect(await laptop.titles()).toEqual(['Small', 'Trip']);
  expect((await phone.core.sync.standing()).problems).toEqual([
    { id: huge, title: 'Huge', owner: null, problem: 'too-large' },
  ]);

  await phone.edit(huge, 'Shorter');
  await syncInTurn(phone, laptop);
  expect(await laptop.bodyOf(huge)).toBe('Shorter');
});

test('batches shrink to pass a proxy with a small limit', async () => {
  const { phone, laptop } = await twoDevicesWithNote();
  for (let n = 0; n < 30; n++) await phone.add(`Note ${n}`, { body: '.'.repeat(10_000) });
  phone.network.interceptor = async (request, deliver) =>
    (await request.text()).length > 50_000
      ? new Response('<h1>413</h1>', { status: 413 })
      : deliver();

  await syncInTurn(phone, laptop);

  expect(await laptop.titles()).toHaveLength(31);
});

test('an item that makes its whole batch invalid does not hold up the others', async () => {
  const { phone, laptop } = await twoDevicesWithNote();
  const toYear10000 = 8000 * 365 * DAY;
  phone.clock.skew(toYear10000);
  const misdated = await phone.core.notebooks.create('Misdated');
  phone.clock.skew(-toYear10000);
  await phone.add('Fine');

  await syncInTurn(phone, laptop);

  expect(await laptop.titles()).toEqual(['Fine', 'Trip']);
  expect((await phone.core.sync.standing()).problems).toMatchObject([
    { id: misdated, problem: 'invalid-request' },
  ]);
});

test('a note that arrives with too long a title can still be written in', async () => {
  const { server, phone } = await twoDevicesWithNote();
  const api = await signedInApi(server);
  await api('PUT', '/items/n', itemWrite({ content: { title: 'x'.repeat(300), body: '' } }));
  await phone.sync();

  await phone.edit('n', 'Written');

  expect(await phone.bodyOf('n')).toBe('Written');
});
