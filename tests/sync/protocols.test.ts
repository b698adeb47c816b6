import { PROTOCOL, PROTOCOL_HEADER } from '@shn/protocol';
import { expect, test } from 'vitest';
import { itemWrite, signedInApi } from '../support/api';
import { syncInTurn, twoEncryptedDevices } from '../support/device';
import type { Interceptor } from '../support/network';
import { TestServer } from '../support/server';

/** A server of another release, which answers as usual in all else. */
const speaking =
  (protocol: number | null): Interceptor =>
  async (_request, deliver) => {
    const answer = await deliver();
    if (protocol) answer.headers.set(PROTOCOL_HEADER, String(protocol));
    else answer.headers.delete(PROTOCOL_HEADER);
    return answer;
  };

test.each([
  [PROTOCOL + 1, 'app-outdated'],
  [PROTOCOL - 1, 'server-outdated'],
  [null, 'server-outdated'],
])('with a server of protocol %s, a device says %s and loses nothing', async (protocol, code) => {
  const { phone, laptop, noteId } = await twoEncryptedDevices();
  await phone.edit(noteId, 'Go by train');
  phone.network.interceptor = speaking(protocol);

  await expect(phone.sync()).rejects.toMatchObject({ code });
  expect(await phone.core.sync.standing()).toMatchObject({ pending: 1, problems: [] });
  expect(await phone.incidents()).toEqual([]);

  phone.network.interceptor = null;
  await syncInTurn(phone, laptop);
  expect(await laptop.bodyOf(noteId)).toBe('Go by train');
});

test.each([
  [PROTOCOL - 1, 'app-outdated'],
  [PROTOCOL + 1, 'server-outdated'],
])(
  'the server answers a write of protocol %s with %s, and stores nothing',
  async (named, error) => {
    const server = await TestServer.start();
    const api = await signedInApi(server);

    const answer = await api('PUT', '/items/a', itemWrite(), { [PROTOCOL_HEADER]: String(named) });

    expect([answer.statusCode, answer.json()]).toMatchObject([409, { error }]);
    expect(answer.headers[PROTOCOL_HEADER]).toBe(String(PROTOCOL));
    expect(await server.rows()).toEqual([]);
  },
);

test('the pull that starts each sync of 1.4.0 is refused in words that it shows, and a script’s is not', async () => {
  const api = await signedInApi(await TestServer.start());

  expect((await api('GET', '/items/delta?cursor&scale=1')).json()).toEqual({
    error: 'invalid-request',
    message: expect.stringContaining('must be updated') as string,
  });
  for (const query of ['', '?cursor=', '?cursor=&scale=4'])
    expect((await api('GET', `/items/delta${query}`)).statusCode).toBe(200);
});

test('a proxy that drops the header from requests does not make a device pass for 1.4.0', async () => {
  const { server, phone, laptop, noteId } = await twoEncryptedDevices();
  phone.network.interceptor = (request) => {
    request.headers.delete(PROTOCOL_HEADER);
    return server.fetch(request);
  };

  await phone.edit(noteId, 'Go by train');
  await syncInTurn(phone, laptop);

  expect(await laptop.bodyOf(noteId)).toBe('Go by train');
});
