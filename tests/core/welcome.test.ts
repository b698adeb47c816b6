import { expect, test } from 'vitest';
import { Device, syncInTurn } from '../support/device';
import { TestServer } from '../support/server';
import { exportFrom, file, importInto } from '../transfer/support';

const welcome = ({ core }: Device, title = 'Welcome') =>
  core.notes.openWelcome({ title, body: 'Try #this' });

test('asking again opens the same welcome note, out of Trash if need be', async () => {
  const device = await Device.local();
  const id = await welcome(device);
  await device.core.trash.put({ noteIds: [id] });

  expect(await welcome(device)).toBe(id);
  expect(await device.titles()).toEqual(['Welcome']);
});

test('an account gets one welcome note, in whatever language, and any that was written in', async () => {
  const server = await TestServer.start();
  const [phone, laptop, tablet] = [
    await Device.local(),
    await Device.local(),
    await Device.local(),
  ];
  await welcome(phone);
  await welcome(laptop, 'Willkommen');
  await tablet.edit(await welcome(tablet, 'Mine'), 'My own words');

  for (const device of [phone, laptop, tablet]) {
    await device.signIn(server);
    await syncInTurn(device, device);
  }
  await syncInTurn(phone, laptop, tablet);

  for (const device of [phone, laptop, tablet])
    expect((await device.titles()).sort()).toEqual(['Mine', 'Welcome']);
});

test('the welcome note changes no count of an import, even of another one', async () => {
  const [source, empty, welcomed] = [
    await Device.local(),
    await Device.local(),
    await Device.local(),
  ];
  await source.edit(await welcome(source), 'My own words');
  await welcome(welcomed);
  const backup = [file('backup', await exportFrom(source, 'markdown'))];

  expect(await importInto(welcomed, backup)).toEqual(await importInto(empty, backup));
  expect(await welcomed.titles()).toHaveLength(2);
});
