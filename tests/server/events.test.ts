import { SOCKET_UNAUTHORIZED } from '@shn/protocol';
import { once } from 'node:events';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { anonymousApi, itemWrite, newToken, signedInApi } from '../support/api';
import { TestServer } from '../support/server';

let server: TestServer;
let url: string;
beforeEach(async () => {
  server = await TestServer.start();
  url = await server.app.listen({ host: '127.0.0.1', port: 0 });
});
afterEach(() => server.close());

async function listen(hello: string) {
  const socket = new WebSocket(`${url}/api/events`);
  const heard: string[] = [];
  socket.on('message', (frame: Buffer) => heard.push(frame.toString()));
  const closed = once(socket, 'close').then(([code]) => code as number);
  await once(socket, 'open');
  socket.send(hello);
  return { heard, closed };
}

async function listenAs(token: string) {
  const listener = await listen(JSON.stringify({ token }));
  await vi.waitFor(() => expect(listener.heard).toEqual(['changed']));
  return listener;
}

test("a write is announced to the account's other devices and nobody else", async () => {
  await server.addUser('other@example.org');
  const token = await newToken(server);
  const author = await listenAs(token);
  const stranger = await listenAs(await newToken(server, 'other@example.org'));
  const otherDevice = await listenAs(await newToken(server));

  await anonymousApi(server, token)('PUT', '/items/a', itemWrite());

  await vi.waitFor(() => expect(otherDevice.heard).toHaveLength(2));
  expect([author.heard, stranger.heard]).toEqual([['changed'], ['changed']]);
});

test.each(['{"token":"made-up"}', 'not json'])('the hello %s is turned away', async (hello) => {
  const { heard, closed } = await listen(hello);
  await (
    await signedInApi(server)
  )('PUT', '/items/a', itemWrite());

  expect([await closed, heard]).toEqual([SOCKET_UNAUTHORIZED, []]);
});

test('signing out closes the socket', async () => {
  const token = await newToken(server);
  const { closed } = await listenAs(token);

  await anonymousApi(server, token)('DELETE', '/sessions/current');

  expect(await closed).toBe(SOCKET_UNAUTHORIZED);
});
