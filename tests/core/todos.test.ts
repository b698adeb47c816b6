import { fromPlainRule, toPlainRule } from '@shn/core';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { MINUTE } from '../support/clock';
import { Device, syncInTurn, twoDevicesWithNote } from '../support/device';

afterEach(() => vi.unstubAllEnvs());

/** Reads and writes `2027-03-02 08:00` on the local clock. */
const at = (local: string) => new Date(local.replace(' ', 'T')).toISOString();
const shown = (iso: string | null) => iso && new Date(iso).toLocaleString('sv').slice(0, 16);

async function occurrences(recurrence: string, first: string, count: number) {
  const device = await Device.local();
  const id = await device.add('Task', { isTodo: true, dueAt: at(first), recurrence });
  const times: (string | null)[] = [];
  while (times.length < count) times.push(shown(await device.core.todos.complete(id)));
  return times;
}

describe.each(['Europe/Berlin', 'America/New_York', 'Australia/Lord_Howe'])('in %s', (zone) => {
  test.each([
    ['FREQ=MONTHLY;INTERVAL=6', '2026-08-30', ['2027-02-28', '2027-08-30', '2028-02-29']],
    ['FREQ=MONTHLY', '2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
    ['FREQ=MONTHLY;BYMONTHDAY=15,30', '2027-02-15', ['2027-02-28', '2027-03-15', '2027-03-30']],
    ['FREQ=YEARLY;INTERVAL=2', '2028-02-29', ['2030-02-28', '2032-02-29']],
    ['FREQ=MONTHLY;BYDAY=-1FR', '2027-01-29', ['2027-02-26', '2027-03-26']],
    ['rrule:freq=weekly;interval=2;byday=mo,th', '2027-03-01', ['2027-03-04', '2027-03-15']],
    ['FREQ=MONTHLY;COUNT=3', '2027-01-30', ['2027-02-28', '2027-03-30', null]],
    ['FREQ=DAILY;UNTIL=20270303', '2027-03-02', ['2027-03-03', null]],
  ])('%s from %s', async (rule, first, days) => {
    vi.stubEnv('TZ', zone);
    const expected = days.map((day) => day && `${day} 23:30`);
    expect(await occurrences(rule, `${first} 23:30`, days.length)).toEqual(expected);
  });

  test('daily at 08:00 stays at 08:00 across both clock changes', async () => {
    vi.stubEnv('TZ', zone);
    const times = await occurrences('FREQ=DAILY', '2027-03-10 08:00', 250);
    expect(new Set(times.map((time) => time?.slice(11)))).toEqual(new Set(['08:00']));
    expect(times.at(-1)).toBe('2027-11-15 08:00');
  });
});

test('a time that the clocks skip moves forward for that day alone', async () => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  const times = await occurrences('FREQ=DAILY', '2027-03-27 02:30', 2);
  expect(times).toEqual(['2027-03-28 03:30', '2027-03-29 02:30']);
});

test('two devices in two zones tick one occurrence: one log line, and the reminder moves', async () => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  const todo = { isTodo: true, dueAt: at('2027-03-27 08:00'), recurrence: 'FREQ=DAILY' };
  const { phone, laptop, noteId } = await twoDevicesWithNote(todo);
  await phone.core.reminders.set(noteId, new Date(at('2027-03-27 07:00')));
  await syncInTurn(phone, laptop);

  await phone.core.todos.complete(noteId);
  vi.stubEnv('TZ', 'Asia/Tokyo');
  await laptop.core.todos.complete(noteId);
  await syncInTurn(phone, laptop, phone);

  expect(await phone.bodyOf(noteId)).toBe('Go\n\n- Completed: due 2027-03-27 08:00\n');
  expect(await phone.conflictBodies()).toEqual([]);
  expect(await laptop.detailsOf(noteId)).toMatchObject({
    todoDone: false,
    dueAt: '2027-03-28T06:00:00.000Z',
    reminderAt: '2027-03-28T05:00:00.000Z',
  });
});

test.each([
  ...['', 'sometimes', 'FREQ=OFTEN', 'INTERVAL=2', 'FREQ=DAILY;INTERVAL=0', 'FREQ=SECONDLY'],
  ...['FREQ=DAILY;UNTIL=20270230', 'FREQ=DAILY;COUNT=2;UNTIL=20300101', 'FREQ=WEEKLY;BYDAY=XX'],
  ...['FREQ=HOURLY;INTERVAL=2;BYHOUR=1', 'FREQ=YEARLY;INTERVAL=99;BYMONTH=2;BYYEARDAY=1'],
  'DTSTART;TZID=Mars/Olympus:20270101T080000\nRRULE:FREQ=DAILY',
])('the rule %j is refused', async (recurrence) => {
  const device = await Device.local();
  await expect(device.add('Task', { recurrence })).rejects.toMatchObject({ code: 'invalid-rule' });
  expect(await device.titles()).toEqual([]);
});

test('a new rule keeps the due time, a new due time keeps the rule, and none ends the series', async () => {
  vi.stubEnv('TZ', 'UTC');
  const device = await Device.local();
  const { todos } = device.core;
  const id = await device.add('Task', { isTodo: true, dueAt: at('2027-01-10 08:00') });

  await todos.schedule(id, { recurrence: 'FREQ=MONTHLY' });
  expect(shown(await todos.complete(id))).toBe('2027-02-10 08:00');
  await todos.schedule(id, { dueAt: at('2027-02-20 09:00') });
  expect(shown(await todos.complete(id))).toBe('2027-03-20 09:00');
  await todos.schedule(id, { dueAt: null });
  expect(await device.detailsOf(id)).toMatchObject({ dueAt: null, recurrence: null });
});

test('a plain rule is read back as it was chosen', () => {
  const rule = 'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TH;UNTIL=20300630';
  const plain = toPlainRule(rule);
  expect(plain && fromPlainRule(plain)).toBe(rule);
  expect(toPlainRule('FREQ=MONTHLY;BYDAY=-1FR')).toBeNull();
});

test('a past reminder is overdue and silent; the next 60 sound, even in one minute', async () => {
  const device = await Device.local();
  const { reminders, todos, trash } = device.core;
  const start = device.clock.now().getTime();
  const remind = async (title: string, minutes: number) => {
    const id = await device.add(title, { isTodo: true });
    await reminders.set(id, new Date(start + minutes * MINUTE));
    return id;
  };
  const past = await remind('Past', -1);
  await todos.complete(await remind('Done', 1));
  await trash.put({ noteIds: [await remind('Trashed', 1)] });
  for (let count = 0; count < 70; count++)
    await remind(count < 3 ? 'Soon' : 'Later', count < 3 ? 5 : 9);

  const titles = (await reminders.alarms()).map(({ title }) => title);
  expect(titles.slice(0, 4)).toEqual(['Soon', 'Soon', 'Soon', 'Later']);
  expect(titles).toHaveLength(60);
  expect((await reminders.list()).overdue.map(({ id }) => id)).toEqual([past]);

  await reminders.snooze(past, 2);
  expect((await reminders.alarms())[0]?.noteId).toBe(past);
});
