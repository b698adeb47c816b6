import { SOCKET_OUTDATED, SOCKET_UNAUTHORIZED, type Share } from '@shn/protocol';
import { once } from 'node:events';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { BEN, openSocket } from '../sharing/support';
import { EMAIL, PASSWORD } from '../support/account';
import { itemWrite } from '../support/api';
import { newProfile, serve, type ServerProcess } from '../support/command';
import { temporaryFolder } from '../support/folders';
import { newMariaDatabase } from '../support/mariadb';
import { freePort, type Service } from '../support/programs';
import { Remote } from '../support/remote';
import { startNginx } from '../support/nginx';
import { startRedis } from './services';

let redis: Service;
let nginx: Service;
let first: ServerProcess;
let second: ServerProcess;
let url: string;

beforeAll(async () => {
  redis = await startRedis(await freePort());
  const folder = temporaryFolder();
  const env = {
    SHN_DATABASE_URL: await newMariaDatabase(),
    SHN_REDIS_URL: `redis://127.0.0.1:${redis.port}`,
    SHN_LOG_LEVEL: 'error',
  };
  // Both find an empty database, and race to migrate it.
  [first, second] = await Promise.all([serve(folder, env), serve(folder, env)]);
  nginx = await startNginx([first.url, second.url]);
  url = `http://127.0.0.1:${nginx.port}/notes`;
  await first.addUser(EMAIL);
});
afterAll(() => Promise.all([first.stop(), second.stop(), nginx.stop(), redis.stop()]));

test("one replica accepts the other's setup link", async () => {
  const setup = { code: first.setupUrl?.split('#')[1], email: 'op@home', password: PASSWORD };

  expect((await new Remote(second.url).send('POST', '/setup', setup)).status).toBe(201);
});

test('notes and files sync through the proxy, reached by address and by name', async () => {
  const [desk, laptop] = [newProfile(), newProfile()];
  await desk.ok(['login', url, EMAIL]);
  await laptop.ok(['login', url.replace('127.0.0.1', 'localhost'), EMAIL]);
  const id = await desk.ok(['add', 'Trip'], 'Ferry ⛴️ to 東京 🗼');
  await desk.ok(['attach', id, 'LICENSE']);

  await desk.ok(['sync']);
  await laptop.ok(['sync']);

  expect(await laptop.ok(['cat', id])).toContain('Ferry ⛴️ to 東京 🗼');
  expect(await laptop.list()).toMatchObject([{ attachments: [{ name: 'LICENSE' }] }]);
});

test('changes and sign-outs reach sockets on either replica', async () => {
  const [writer, reader] = [await Remote.signIn(first.url), await Remote.signIn(url)];
  const throughProxy = await reader.listen();
  const elsewhere = await new Remote(second.url, reader.token).listen();

  const heard = [throughProxy, elsewhere].map((socket) => once(socket, 'message'));
  await writer.send('PUT', '/items/news', itemWrite());
  expect((await Promise.all(heard)).map(([frame]) => String(frame))).toEqual([
    'changed',
    'changed',
  ]);

  const closed = once(elsewhere, 'close');
  await new Remote(first.url, reader.token).send('DELETE', '/sessions/current');
  expect((await closed)[0]).toBe(SOCKET_UNAUTHORIZED);
});

test('live edits cross replicas, and so does the end of a share', async () => {
  await first.addUser(BEN);
  const [owner, ben] = [await Remote.signIn(first.url), await Remote.signIn(second.url, BEN)];
  await owner.send('PUT', '/items/live', itemWrite());
  const invitation = { type: 'user', noteId: 'live', recipientEmail: BEN, permission: 'edit' };
  const share = (await (await owner.send('POST', '/shares', invitation)).json()) as Share;
  const join = ({ url, token }: Remote) =>
    openSocket(`${url}/api/live/live`, { token, rosterSerial: 1 });
  const [typist, guest, proxied] = [
    await join(owner),
    await join(ben),
    await join(new Remote(url, ben.token)),
  ];

  typist.socket.send('eHello');

  for (const { heard } of [guest, proxied]) {
    await vi.waitFor(() => expect(heard.join()).toContain(`${EMAIL} Hello`), 5000);
  }
  await owner.send('DELETE', `/shares/${share.id}`);
  expect(await guest.closed).toBe(SOCKET_OUTDATED);
});

test('writes go on while Redis is down, and devices hear of them when it is back', async () => {
  const writer = await Remote.signIn(first.url);
  const socket = await (await Remote.signIn(second.url)).listen();
  const readiness = async (): Promise<unknown> => (await fetch(`${first.url}/readyz`)).json();
  await redis.stop();
  await vi.waitFor(async () => expect(await readiness()).toEqual({ status: 'degraded' }));

  expect((await writer.send('PUT', '/items/meanwhile', itemWrite())).status).toBe(200);

  const heard = once(socket, 'message');
  redis = await startRedis(redis.port);
  expect(String((await heard)[0])).toBe('changed');
});

test('killing a replica loses no acknowledged write', async () => {
  const remote = await Remote.signIn(url);
  const acknowledged: string[] = [];
  const write = async (writer: number) => {
    for (let n = 0; n < 40; n++) {
      const id = `kill-${writer}-${n}`;
      if ((await remote.send('PUT', `/items/${id}`, itemWrite())).ok) acknowledged.push(id);
      if (acknowledged.length === 100) void first.stop('SIGKILL');
    }
  };
  await Promise.all(Array.from({ length: 8 }, (_, writer) => write(writer)));

  const stored = (await remote.readAll()).map(({ id }) => id);
  expect(acknowledged.length).toBeGreaterThan(300);
  expect(stored).toEqual(expect.arrayContaining(acknowledged));
  await expect(fetch(`${first.url}/healthz`)).rejects.toThrow();
});
