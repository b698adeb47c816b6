import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../support/clock';
import { Device, syncInTurn, twoDevicesWithNote } from '../support/device';

async function pastBodies({ core: { history } }: Device, noteId: string) {
  const versions = await history.list(noteId);
  return Promise.all(versions.map(async ({ id }) => (await history.read(id))?.body));
}

test('typing keeps a version every five minutes, and before any large removal', async () => {
  const device = await Device.local();
  const id = await device.add('Trip', { body: 'a' });
  const long = 'long '.repeat(100);
  for (const body of ['ab', 'abc']) await device.edit(id, body);
  device.clock.skew(6 * MINUTE);
  for (const body of [long, '']) await device.edit(id, body);

  expect(await pastBodies(device, id)).toEqual([long, 'abc', 'a']);
});

test('text that another device replaces is kept', async () => {
  const { phone, laptop, noteId } = await twoDevicesWithNote();
  for (const body of ['One', 'Two']) {
    await phone.edit(noteId, body);
    await syncInTurn(phone, laptop);
  }

  expect(await pastBodies(laptop, noteId)).toEqual(['One', 'Go']);
});

test('restoring a version can itself be undone', async () => {
  const device = await Device.local();
  const id = await device.add('Trip', { body: 'first' });
  await device.edit(id, 'second');

  await device.core.history.restore((await device.core.history.list(id))[0]?.id ?? 0);

  expect([await device.bodyOf(id), await pastBodies(device, id)]).toEqual([
    'first',
    ['second', 'first'],
  ]);
});

test('old versions thin out, and the oldest stays', async () => {
  const device = await Device.local();
  const id = await device.add('Journal', { body: 'start' });
  for (let edit = 1; edit <= 400; edit++) {
    device.clock.skew(DAY / 4);
    await device.edit(id, `edit ${edit}`);
  }

  const bodies = await pastBodies(device, id);
  expect(bodies.length).toBeGreaterThan(35);
  expect(bodies.length).toBeLessThan(50);
  expect([bodies[0], bodies.at(-1)]).toEqual(['edit 399', 'start']);
});
