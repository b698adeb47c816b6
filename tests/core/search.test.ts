import { completeQuery, findTerms, termsOf } from '@shn/core';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { Random } from '../simulation/random';
import { DAY } from '../support/clock';
import { Device, syncInTurn, twoEncryptedDevices } from '../support/device';
import { exportFrom, file, importInto } from '../transfer/support';

afterEach(() => vi.unstubAllEnvs());

const find = (device: Device, text: string) => device.titles({ kind: 'search', text });
const marked = (text: string, typed: string) =>
  findTerms(text, termsOf(typed)).map(({ from, to }) => text.slice(from, to));

test.each([
  ['My résumé', 'resume', 'résumé'],
  ['My resume', 'RÉSUMÉ', 'resume'],
  ['My re\u0301sume\u0301', 'résu', 're\u0301sume\u0301'],
  ['Große Straße', 'strasse', 'Straße'],
  ['In Łódź', 'lodz', 'Łódź'],
  ['Ο δρόμος', 'ΔΡΟΜΟΣ', 'δρόμος'],
  ['Новая ёлка', 'Елк', 'ёлка'],
  ['明天去北京开会', '北京', '北京'],
  ['東京でラーメンを食べた', 'ラーメン', 'ラーメン'],
  ['서울에서 만나요', '서울', '서울'],
  ['ฉันชอบกินข้าว', 'กิน', 'กิน'],
  ['मुझे हिन्दी पसंद है', 'हिन्दी', 'हिन्दी'],
  ['Write to ann@example.org', 'ann@exam', 'ann@example'],
  ['A red, red rose', '"red rose"', 'red rose'],
])('%s is found by %s, and highlighted', async (body, typed, highlighted) => {
  const device = await Device.local();
  await device.add('Wanted', { body });
  await device.add('Other', { body: '北方的京剧, a rose that is red' });

  expect(await find(device, typed)).toEqual(['Wanted']);
  expect(marked(body, typed)).toEqual([highlighted]);
});

test('titles come first, and a result shows the passage or file that matched', async () => {
  const device = await Device.local();
  await device.add('On the train', { body: 'word '.repeat(3000) });
  const deep = await device.add('Diary', { body: `${'Filler. '.repeat(30)}**train** `.repeat(30) });
  const filed = await device.add('Papers');
  await device.attach(filed, Buffer.from('x'), 'train_ticket.pdf');
  await device.add('Train');

  expect((await find(device, 'train')).slice(0, 2)).toEqual(['Train', 'On the train']);
  expect(await find(device, 'ticket')).toEqual(['Papers']);
  const excerpt = async (id: string, typed: string) =>
    (await device.core.search.excerpts([deep, filed], typed)).get(id);
  expect(await excerpt(deep, 'train')).toMatch(/^…(Filler\. ){1,5}train /);
  expect(await excerpt(filed, 'ticket')).toContain('train_ticket.pdf');
});

test('the pages of a search hold each note once, scored or not', async () => {
  const device = await Device.local();
  for (let n = 0; n < 2100; n++)
    await device.add(n % 70 ? 'Note' : 'Plum pear', { body: n < 200 ? 'plum pear' : 'plum' });

  for (const text of ['plum', 'pear']) {
    const scope = { kind: 'search', text } as const;
    const all = await device.core.notes.list({ scope });
    expect(all).toHaveLength(await device.core.notes.count(scope));
    expect(all.findLastIndex(({ title }) => title !== 'Note')).toBe(29);
    for (const offset of [0, 20, 40])
      expect(await device.core.notes.list({ scope, offset, limit: 20 })).toEqual(
        all.slice(offset, offset + 20),
      );
  }
});

test('filters, exclusion and OR', async () => {
  const device = await Device.local();
  await device.add('A', { body: 'apple pie', notebookPath: ['Work', 'Big plans'], tags: ['Été'] });
  await device.add('B', { body: 'apple tart', tags: ['to read'], isTodo: true });
  await device.core.todos.complete(await device.add('C', { body: 'pear', isTodo: true }));
  await device.core.trash.put({ noteIds: [await device.add('D', { body: 'apple' })] });

  for (const [typed, expected] of Object.entries({
    ...{ 'notebook:work': 'A', 'notebook:"big plans"': 'A', 'Notebook:"Work/Big plans"': 'A' },
    ...{ '-notebook:work': 'BC', 'notebook:wor': '', 'tag:ÉTÉ': 'A', 'tag:"to read"': 'B' },
    ...{ 'type:todo': 'BC', 'type:note': 'A', 'done:yes': 'C', 'done:false': 'B' },
    ...{ 'a -tart': 'A', 'b -tart': '' },
    ...{ 'apple -pie': 'B', '-apple': 'C', '-"apple tart"': 'AC', 'pie OR pear': 'AC' },
    ...{ 'apple pie OR tart': 'AB', 'tag:été OR pear': 'AC', 'pie or pear': '' },
    ...{ 'apple tag:': 'AB', 'apple OR': 'AB', '"apple t': 'B', '"apple t"': '', '***': '' },
  })) {
    expect((await find(device, typed)).sort().join(''), typed).toBe(expected);
  }
});

describe.each(['America/New_York', 'UTC', 'Pacific/Auckland'])('in %s', (zone) => {
  test('dates are days of the local calendar', async () => {
    vi.stubEnv('TZ', zone);
    const device = await Device.local();
    device.clock.skew(new Date(2027, 2, 5, 23, 30).getTime() - device.clock.now().getTime());
    const old = await device.add('A');
    device.clock.skew(30 * DAY - DAY / 2);
    await device.add('B');
    await device.edit(old, 'later');

    for (const [typed, expected] of Object.entries({
      ...{ 'created:2027-03-05': 'A', 'created:20270306': '', 'created:2027-04': 'B' },
      ...{ 'created:2027': 'AB', 'created:>2027-03-05': 'B', 'created:<=2027-03-05': 'A' },
      ...{ 'created:2027-03-01..2027-03-05': 'A', 'created:2027-03-06..': 'B' },
      ...{ 'created:today': 'B', 'created:yesterday': '', 'created:7d': 'B', 'created:5w': 'AB' },
      ...{ 'updated:today': 'AB', 'created:2027-02-30': '', 'created:soon': '' },
    })) {
      expect((await find(device, typed)).sort().join(''), typed).toBe(expected);
    }
  });
});

test('nothing that can be typed is an error', async () => {
  const [device, random] = [await Device.local(), new Random(7)];
  await device.add('Note', { body: 'near and not' });
  const pieces = `" ' - * ( ) ^ : \\ % \0 \ud800 ² ㈱ OR AND NEAR( title: tag: created: type: .. > 999y 0000 constructor a 北`;
  const choices = [...pieces.split(' '), ' ', ' ', ' '];
  const queries = Array.from({ length: 1500 }, () =>
    Array.from({ length: 1 + random.below(7) }, () => random.pick(choices)).join(''),
  );
  for (const typed of [...queries, '-x '.repeat(5000), 'x OR '.repeat(5000)]) {
    await expect(find(device, typed), typed).resolves.toBeInstanceOf(Array);
  }
});

test('filters and their values are completed', () => {
  const complete = (typed: string) =>
    completeQuery(typed, { notebook: ['Big plans'], tag: ['Été'] }).map(({ text }) => text);

  expect(complete('pie -t')).toEqual(['pie -tag:', 'pie -type:']);
  expect(complete('notebook:')).toEqual(['notebook:"Big plans" ']);
  expect(complete('a tag:ét')).toEqual(['a tag:Été ']);
});

test('a saved search reaches other devices, under encryption too', async () => {
  const { phone, laptop } = await twoEncryptedDevices();
  await phone.core.search.save('Open', 'done:no');
  await syncInTurn(phone, laptop);
  const [saved] = await laptop.core.search.saved();
  expect(saved).toMatchObject({ title: 'Open', query: 'done:no' });

  await laptop.core.search.remove(saved?.id ?? '');
  await syncInTurn(laptop, phone);
  expect(await phone.core.search.saved()).toEqual([]);
});

test.each(['jex', 'markdown'] as const)(
  'a saved search survives an export as %s',
  async (format) => {
    const [old, device] = [await Device.local(), await Device.local()];
    await old.add('Note', { tags: ['Open'] });
    await old.core.search.save('Open', 'done:no');
    const exported = file(
      format === 'jex' ? 'notes.jex' : 'notes.zip',
      await exportFrom(old, format),
    );

    for (let count = 0; count < 2; count++) await importInto(device, [exported]);

    expect(await device.core.search.saved()).toMatchObject([{ title: 'Open', query: 'done:no' }]);
    expect(await device.core.tags.list()).toMatchObject([{ title: 'Open', noteCount: 1 }]);
  },
);
