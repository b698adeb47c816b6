import { LIMITS, LIVE_LIMITS, SOCKET_OVER_LIMIT } from '@shn/protocol';
import { createUser } from '@shn/server';
import { once } from 'node:events';
import { request } from 'node:http';
import { expect, test } from 'vitest';
import { newServer } from '../crashes/household';
import { openSocket } from '../sharing/support';
import { EMAIL, PASSWORD } from '../support/account';
import { itemWrite } from '../support/api';
import { inDataFolder } from '../support/on-disk';
import { Remote } from '../support/remote';
import { CAPPED } from './capped';

test('under a cap, the server refuses what is too large or too frequent, and goes on', async () => {
  const remote = await Remote.signIn((await newServer(CAPPED)).url);
  const statusOf = async (...request: Parameters<Remote['send']>) =>
    (await remote.send(...request)).status;
  const noteOf = (bytes: number) => itemWrite({ content: { body: 'x'.repeat(bytes) } });
  const items = Array.from({ length: LIMITS.batchItems + 1 }, (_, n) => itemWrite({ id: `${n}` }));

  expect(await statusOf('PUT', '/items/a', noteOf(LIMITS.itemBytes))).toBe(413);
  expect(await statusOf('POST', '/items/batch', { items })).toBe(400);
  expect(await statusOf('PUT', `/resources/a?size=${LIMITS.attachmentBytes + 1}`)).toBe(413);
  const fileIds = Array<string>(LIMITS.filesPerNote + 1).fill('a');
  expect(await statusOf('PUT', '/items/a', itemWrite({ fileIds }))).toBe(400);
  // The answer comes before the body is sent.
  const headers = {
    authorization: `Bearer ${remote.token}`,
    'content-type': 'application/json',
    'content-length': LIMITS.requestBytes + 1,
  };
  const huge = request(`${remote.url}/api/items/a`, { method: 'PUT', headers });
  huge.flushHeaders();
  expect(await once(huge, 'response')).toMatchObject([{ statusCode: 413 }]);
  huge.destroy();

  const socket = await remote.listen();
  socket.send('x'.repeat(LIVE_LIMITS.frameBytes + 1));
  expect((await once(socket, 'close'))[0]).toBe(1009);

  const guess = () => statusOf('POST', '/sessions', { email: EMAIL, password: 'wrong' });
  for (let n = 0; n < LIMITS.guesses.perAccount; n++) expect(await guess()).toBe(401);
  expect(await guess()).toBe(429);

  expect(await statusOf('PUT', '/items/a', noteOf(LIMITS.itemBytes - 100))).toBe(200);
});

test('under a cap, one note gets only so many members, links, sockets and frames', async () => {
  const { url, dataFolder } = await newServer(CAPPED);
  const emails = Array.from({ length: LIMITS.membersPerNote + 1 }, (_, n) => `${n}@example.org`);
  await inDataFolder(dataFolder, async (context) => {
    for (const email of emails) await createUser(context, { email, password: PASSWORD });
  });
  const remote = await Remote.signIn(url);
  await remote.send('PUT', '/items/a', itemWrite());
  async function expectLastRefused(status: number, shares: object[]) {
    const statuses: number[] = [];
    for (const share of shares)
      statuses.push((await remote.send('POST', '/shares', { noteId: 'a', ...share })).status);
    expect(statuses).toEqual([...Array<number>(shares.length - 1).fill(201), status]);
  }

  await expectLastRefused(
    413,
    emails.map((recipientEmail) => ({ type: 'user', recipientEmail })),
  );
  await expectLastRefused(400, Array<object>(LIMITS.linksPerNote + 1).fill({ type: 'public' }));

  const hello = { token: remote.token, rosterSerial: LIMITS.membersPerNote };
  const join = () => openSocket(`${url}/api/live/a`, hello);
  const chatty = await join();
  for (let n = 0; n <= LIVE_LIMITS.period.frames; n++) chatty.socket.send('pHere');
  expect(await chatty.closed).toBe(SOCKET_OVER_LIMIT);
  for (let n = 0; n < LIVE_LIMITS.socketsPerNote; n++) await join();
  expect(await (await join()).closed).toBe(SOCKET_OVER_LIMIT);
});
