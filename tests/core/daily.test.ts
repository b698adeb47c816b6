import type { Item } from '@shn/protocol';
import { afterEach, expect, test, vi } from 'vitest';
import { BEN, company } from '../sharing/support';
import { signedInApi } from '../support/api';
import { Device, syncInTurn, twoDevicesWithNote, twoEncryptedDevices } from '../support/device';
import { exportFrom, file, importInto } from '../transfer/support';

afterEach(() => vi.unstubAllEnvs());

const DAY = '2027-03-02';

async function writeDay(device: Device, body: string): Promise<string> {
  const id = await device.core.daily.open(DAY);
  await device.edit(id, body);
  return id;
}

test.each(['America/Bogota', 'UTC', 'Pacific/Kiritimati'])(
  'late in the evening in %s, today and a picked day are those of the local calendar',
  async (zone) => {
    vi.stubEnv('TZ', zone);
    const device = await Device.local();
    const { daily, templates } = device.core;
    device.clock.skew(new Date(2027, 2, 9, 23, 30).getTime() - device.clock.now().getTime());
    await templates.openDaily('{{title}} {{yesterday}} {{date:D.M.YY [at]}} {{time}} {{other}}');

    const [today, picked] = [await daily.open(), await daily.open('2027-03-01')];

    expect(await device.detailsOf(today)).toMatchObject({
      title: '2027-03-09',
      notebook: { path: ['Daily'] },
    });
    expect(await device.bodyOf(picked)).toBe('2027-03-01 2027-02-28 1.3.27 at 23:30 {{other}}');
    expect(await daily.open()).toBe(today);
    expect(await daily.around('2027-03-09')).toEqual({ previous: '2027-03-01', next: null });
    expect((await daily.list()).map(({ id }) => id)).toEqual([today, picked]);
  },
);

test.each([twoDevicesWithNote, twoEncryptedDevices])(
  'two unsynced devices each start a day, and one note holds both texts (%#)',
  async (start) => {
    const { phone, laptop } = await start();
    await writeDay(phone, '## Log\n\nRan');
    await laptop.core.tags.add([await writeDay(laptop, '## Log\n\nSwam')], 'sport');

    await syncInTurn(phone, laptop, phone);

    for (const device of [phone, laptop]) {
      const id = await device.core.daily.open(DAY);
      expect(await device.titles()).toEqual([DAY, 'Trip']);
      expect(await device.notebookPaths()).toEqual(['Daily']);
      expect((await device.bodyOf(id)).split(/\n+/).sort()).toEqual(['', '## Log', 'Ran', 'Swam']);
      expect((await device.detailsOf(id)).tags).toMatchObject([{ title: 'sport' }]);
    }
  },
);

test('a note that an edit brings back after it was folded adds only what is new', async () => {
  const { phone, laptop } = await twoDevicesWithNote();
  const [first, second] = [await writeDay(phone, 'Ran'), await writeDay(laptop, 'Swam')];
  const [slow, quick, foldedId] = first > second ? [phone, laptop, first] : [laptop, phone, second];
  await syncInTurn(slow, quick);

  await slow.edit(foldedId, `Woke\n${await slow.bodyOf(foldedId)}\nSlept`);
  await syncInTurn(slow, quick);

  const body = await quick.bodyOf(await quick.core.daily.open(DAY));
  expect(body.match(/\w+/g)?.sort()).toEqual(['Ran', 'Slept', 'Swam', 'Woke']);
});

test('an imported daily note folds into the one that is here', async () => {
  const [old, device] = [await Device.local(), await Device.local()];
  await writeDay(old, 'Ran');
  await writeDay(device, 'Swam');

  await importInto(device, [file('notes.jex', await exportFrom(old, 'jex'))]);

  expect(await device.titles()).toEqual([DAY]);
  expect(await device.bodyOf(await device.core.daily.open(DAY))).toMatch(/Ran\s+Swam|Swam\s+Ran/);
});

test('a picture that both notes of a day have under different ids is shown once', async () => {
  const { phone, laptop } = await twoDevicesWithNote();
  for (const device of [phone, laptop])
    await device.attach(await writeDay(device, 'Ran'), Buffer.from('view'));

  await syncInTurn(phone, laptop, phone);

  const { body, files } = await phone.core.notes.read(await phone.core.daily.open(DAY));
  expect(files).toHaveLength(1);
  expect(body.match(/:\/[\w-]+/g)).toEqual([`:/${files[0]?.id}`]);
});

test('a template gives an ordinary note its title, text and tags', async () => {
  vi.stubEnv('TZ', 'UTC');
  const device = await Device.local();
  const template = { body: '# {{title}}', notebookPath: ['Templates'], tags: ['work'] };

  const id = await device.core.templates.use(await device.add('Meeting {{date}}', template));

  expect(await device.bodyOf(id)).toBe(`# Meeting ${DAY}`);
  expect(await device.detailsOf(id)).toMatchObject({ notebook: null, tags: [{ title: 'work' }] });
});

test('a shared day is not its reader’s day, and is folded into nothing', async () => {
  const { owner, ben } = await company('plain');
  const shared = await writeDay(owner, 'Ours');
  await owner.core.sharing.share(shared, BEN, 'edit');
  await syncInTurn(owner, ben);

  const own = await writeDay(ben, 'Private');
  await syncInTurn(ben, owner);

  expect([await ben.bodyOf(own), await owner.bodyOf(shared)]).toEqual(['Private', 'Ours']);
});

test('an editor cannot make a shared note its owner’s page for the day', async () => {
  const { server, owner, noteId } = await company('plain', { ben: 'edit' });
  const ben = await signedInApi(server, BEN);
  const { content, revision, updatedAt } = (await ben('GET', `/items/${noteId}`)).json<Item>();
  const marked = { ...(content as object), dailyDate: DAY };
  await ben('PUT', `/items/${noteId}`, { type: 'note', revision, updatedAt, content: marked });
  await owner.sync();
  expect((await owner.core.notes.read(noteId)).dailyDate).toBe(DAY);

  const own = await owner.core.daily.open(DAY);
  await owner.core.sharing.share(own, BEN, 'edit');

  expect(own).not.toBe(noteId);
  expect(await owner.core.daily.open(DAY)).toBe(own);
});
