import { describe, expect, test } from 'vitest';
import { PASSWORD, EMAIL } from '../support/account';
import { Device, SERVER_URL, syncInTurn, twoDevicesWithNote } from '../support/device';
import { PROXY_ANSWERS } from '../support/network';

const NOT_OURS = { code: 'not-a-notes-server' };

describe.each(Object.entries(PROXY_ANSWERS))('a proxy that answers with %s', (_name, answer) => {
  const answering = (device: Device, matches: (request: Request) => boolean) => {
    device.network.interceptor = (request, deliver) =>
      matches(request) ? Promise.resolve(answer()) : deliver();
  };

  test('does not pass for the end of a public link', async () => {
    const { server, phone, noteId } = await twoDevicesWithNote();
    const url = await phone.core.publishing.publish(noteId);
    answering(phone, ({ method }) => method === 'DELETE');

    await expect(phone.core.publishing.unpublish(noteId)).rejects.toMatchObject(NOT_OURS);
    expect((await phone.core.sync.standing()).isSynced).toBe(false);

    phone.network.interceptor = null;
    await phone.sync();
    expect((await server.fetch(url)).status).toBe(404);
  });

  test('signs nobody out, and spoils no download', async () => {
    const { phone, laptop, noteId } = await twoDevicesWithNote();
    const fileId = await phone.attach(noteId, Buffer.from('map'));
    await phone.sync();

    for (const part of ['/delta', fileId]) {
      answering(laptop, ({ url }) => url.includes(part));
      await expect(laptop.sync()).rejects.toMatchObject(NOT_OURS);
    }

    laptop.network.interceptor = null;
    await syncInTurn(laptop);
    expect(await laptop.core.account.get()).toMatchObject({ isExpired: false });
    expect(String(await laptop.bytesOf(fileId))).toBe('map');
  });
});

test('a server that does not yet mark its answers is said to need an update', async () => {
  const device = await Device.local();
  device.network.server = {
    fetch: () => Promise.resolve(Response.json({ status: 'ok', version: '1.4.0' })),
  };

  await expect(
    device.core.account.signIn({ url: SERVER_URL, email: EMAIL, password: PASSWORD }),
  ).rejects.toMatchObject({ code: 'server-outdated' });
});
