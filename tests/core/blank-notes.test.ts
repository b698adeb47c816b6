import type { Core } from '@shn/core';
import { expect, test } from 'vitest';
import { Device, syncInTurn, twoDevicesWithNote } from '../support/device';

const LATER = '2030-01-01T09:00:00.000Z';

const ADDITIONS: Record<string, (core: Core, id: string) => Promise<unknown>> = {
  'a due date': ({ todos }, id) => todos.schedule(id, { dueAt: LATER }),
  'a reminder': ({ reminders }, id) => reminders.set(id, new Date(LATER)),
  'a tag': ({ tags }, id) => tags.add([id], 'travel'),
  'a pin': ({ notes }, id) => notes.setPinned([id], true),
  'an unfinished drawing': ({ notes }, id) => notes.setUnfinishedDrawing(id, { svg: '<svg/>' }),
  'a file on its way': ({ notes }, id) => notes.keep(id),
};

test.each(Object.entries(ADDITIONS))('a new to-do with only %s is kept', async (_, add) => {
  const { core } = await Device.local();
  const [id, blank] = [
    await core.notes.start({ isTodo: true }),
    await core.notes.start({ isTodo: true }),
  ];
  await add(core, id);

  for (const left of [id, blank]) await core.notes.discardIfBlank(left);

  expect(await core.notes.describe([id, blank])).toMatchObject([{ id }]);
});

test('a note that was written in and emptied is kept', async () => {
  const device = await Device.local();
  const id = await device.core.notes.start();
  for (const body of ['was here', '']) await device.edit(id, body);

  await device.core.notes.discardIfBlank(id);

  expect(await device.titles()).toEqual(['']);
});

test('only the device that started a note discards it, and only a later run calls it abandoned', async () => {
  const { phone, laptop } = await twoDevicesWithNote();
  const id = await phone.core.notes.start();
  await syncInTurn(phone, laptop);
  await laptop.core.notes.discardIfBlank(id);
  expect(await laptop.titles()).toEqual(['', 'Trip']);
  expect(await phone.core.notes.listAbandoned()).toEqual([]);

  await phone.restart();
  expect(await phone.core.notes.listAbandoned()).toEqual([id]);
  await phone.core.notes.discardIfBlank(id);

  expect(await phone.titles()).toEqual(['Trip']);
  expect(await phone.core.notes.listAbandoned()).toEqual([]);
});

test('a blank note comes back with what another device was typing as it went', async () => {
  const { phone, laptop } = await twoDevicesWithNote();
  const id = await phone.core.notes.start();
  await syncInTurn(phone, laptop);
  const draft = await laptop.core.notes.open(id);
  draft.edit({ body: 'Oats' });

  await phone.core.notes.discardIfBlank(id);
  await syncInTurn(phone, laptop);
  await draft.close();
  await syncInTurn(laptop, phone);

  expect(await phone.bodyOf(id)).toBe('Oats');
});

test('a note that is deleted for good takes its unfinished drawing along', async () => {
  const device = await Device.local();
  const id = await device.add('Sketch');
  await device.core.notes.setUnfinishedDrawing(id, { svg: '<svg>harbour</svg>' });
  expect(await device.tablesHolding('harbour')).toEqual(['device']);

  await device.deleteForever(id);

  expect(await device.tablesHolding('harbour')).toEqual([]);
});
