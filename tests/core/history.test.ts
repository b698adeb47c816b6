import { expect, test } from 'vitest';
import { Random } from '../simulation/random';
import { DAY, MINUTE } from '../support/clock';
import { Device, syncInTurn, twoDevicesWithNote } from '../support/device';
import { pastBodies } from '../support/history';

/** A note that has just had a version kept, so that the next is not due. */
async function noteInUse(body: string): Promise<[Device, string]> {
  const device = await Device.local();
  const id = await device.add('Trip', { body: 'a' });
  await device.edit(id, body);
  return [device, id];
}

const lines = (count: number, word = 'line') =>
  Array.from({ length: count }, (_, index) => `${word} ${index} of what was written`).join('\n');

test('typing that only adds keeps a version every five minutes', async () => {
  const [device, id] = await noteInUse('ab');
  for (const body of ['abc', 'abc\nd', '1 abc\nd 2']) await device.edit(id, body);
  device.clock.skew(6 * MINUTE);
  await device.edit(id, '1 abc\nd 2 3');

  expect(await pastBodies(device, id)).toEqual(['1 abc\nd 2', 'a']);
});

test.each([
  ['a short note is replaced', lines(5), 'x'],
  ['as much is pasted over it', lines(35), lines(35, 'other')],
  ['one digit is overwritten', 'PIN 1234', 'PIN 1934'],
  ['what is pasted starts and ends alike', 'Room 15', 'Room 1995'],
  ['a line goes from the middle as another is added', 'a\nmilk\nb', 'a\nb\na longer line'],
])('what is gone can be restored when %s', async (_how, before, after) => {
  const [device, id] = await noteInUse(before);

  await device.edit(id, after);

  expect(await pastBodies(device, id)).toContain(before);
});

test('backspacing in bursts keeps the whole text, once', async () => {
  const page = lines(35);
  const [device, id] = await noteInUse(page);

  for (let burst = 1; burst <= 6; burst++) await device.edit(id, page.slice(0, -150 * burst));

  expect(await pastBodies(device, id)).toEqual([page, 'a']);
});

test('a deleted photo comes back with its version, a month later', async () => {
  const [device, id] = await noteInUse('Go');
  const fileId = await device.attach(id, Buffer.from('photo'));
  await device.edit(id, 'Go');
  for (let day = 0; day < 30; day++) {
    device.clock.skew(DAY);
    await device.restart();
  }

  await device.core.history.restore((await device.core.history.list(id))[0]?.id ?? 0);

  expect((await device.detailsOf(id)).files).toMatchObject([{ id: fileId }]);
  expect(String(await device.bytesOf(fileId))).toBe('photo');
});

test('thinning spares what was overwritten', async () => {
  const device = await Device.local();
  const id = await device.add('Trip');
  for (let count = 1; count <= 20; count++) await device.edit(id, lines(count));
  device.clock.skew(5 * MINUTE);
  await device.edit(id, 'oops');

  device.clock.skew(65 * MINUTE);
  await device.edit(id, 'oops!');

  expect(await pastBodies(device, id)).toContain(lines(20));
});

test('every word that stood saved in the last 30 days is in the note or in a version', async () => {
  const [device, random] = [await Device.local(), new Random(19)];
  const id = await device.add('Journal');
  let [words, count] = [[] as string[], 0];
  const lastSeen = new Map<string, number>();
  for (let step = 0; step < 1500; step++) {
    const added = Array.from({ length: random.below(4) }, () => `w${++count}`);
    const removed = random.chance(3) ? words.length : random.below(3);
    words = words.toSpliced(random.below(words.length + 1), removed, ...added);
    device.clock.skew(random.pick([1000, 1000, MINUTE, 20 * MINUTE, DAY / 4]) ?? 0);
    await device.edit(id, words.map((word) => word + (word.endsWith('0') ? '\n' : ' ')).join(''));
    for (const word of words) lastSeen.set(word, +device.clock.now());
  }

  const held = new Set([...words, ...(await pastBodies(device, id)).join(' ').split(/\s/)]);
  const recent = [...lastSeen].filter(([, time]) => time > +device.clock.now() - 30 * DAY);
  expect(recent.length).toBeGreaterThan(500);
  expect(recent.filter(([word]) => !held.has(word))).toEqual([]);
});

test('many versions of a long note take little more room than the note', async () => {
  const page = lines(2000);
  const [device, id] = await noteInUse(page);
  for (let edit = 0; edit < 100; edit++) await device.edit(id, `${page}\nword ${edit}`);

  const bodies = await pastBodies(device, id);
  const stored = ['history', 'history_bases'].map((table) =>
    device.ports.database.query(`SELECT * FROM ${table}`, []),
  );
  expect(bodies).toContain(`${page}\nword 50`);
  expect(JSON.stringify(await Promise.all(stored)).length).toBeLessThan(2 * page.length);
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

test('after 30 days, the fullest version of each week stays', async () => {
  const device = await Device.local();
  const id = await device.add('Journal', { body: 'start' });
  for (let edit = 1; edit <= 400; edit++) {
    device.clock.skew(DAY / 4);
    await device.edit(id, edit === 50 ? lines(3) : `edit ${edit}`);
  }

  const bodies = await pastBodies(device, id);
  const month = Array.from({ length: 30 * 4 }, (_, index) => `edit ${399 - index}`);
  expect(bodies.slice(0, month.length)).toEqual(month);
  expect(bodies.length).toBeLessThan(month.length + 20);
  expect(bodies).toContain(lines(3));
});
