import { expect, onTestFinished, test } from 'vitest';
import { EMAIL, PASSWORD } from '../support/account';
import { newProfile, serve } from '../support/command';
import { Device } from '../support/device';
import { importInto } from '../transfer/support';
import { erase, idsOn, manyNotes } from './many-notes';

test('shn sync fails until it is told to keep the notes or accept', async () => {
  const server = await serve();
  onTestFinished(async () => {
    await server.stop();
  });
  await server.addUser(EMAIL);
  const laptop = newProfile();
  const phone = await Device.local();
  phone.network.server = { fetch };
  await phone.core.account.signIn({ url: server.url, email: EMAIL, password: PASSWORD });
  await importInto(phone, manyNotes(20));
  await phone.sync();
  await laptop.ok(['login', server.url, EMAIL]);
  await laptop.ok(['sync']);
  const eraseAll = async () => {
    await phone.sync();
    expect(await idsOn(phone)).toHaveLength(20);
    await erase(phone, await idsOn(phone));
    await phone.sync();
  };

  await eraseAll();
  await expect(laptop.ok(['sync'])).rejects.toThrow(/\(20\).*--accept-deletes/);
  await laptop.ok(['sync', '--keep-notes']);
  await eraseAll();
  await laptop.ok(['sync', '--accept-deletes']);
  expect(await laptop.list()).toEqual([]);
});
