import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { expect, test } from 'vitest';
import { EMAIL } from '../support/account';
import { serve, shn } from '../support/command';
import { temporaryFolder } from '../support/folders';
import { freePort } from '../support/programs';
import { Remote } from '../support/remote';

test.each([
  ['SHN_PORT', 'eighty'],
  ['SHN_LOG_LEVEL', 'loud'],
  ['SHN_DATABASE_URL', 'mariadb://me:secret@127.0.0.1:PORT/notes'],
  ['SHN_REDIS_URL', 'redis://:secret@127.0.0.1:PORT'],
])('%s=%s stops start-up and names itself', async (name, value) => {
  const env = { [name]: value.replace('PORT', `${await freePort()}`) };

  const { status, stderr } = await shn(['serve', '--data', temporaryFolder()], { env });

  expect([status, stderr]).toEqual([1, expect.stringMatching(`shn: .*${name}|error: .*${name}`)]);
  expect(stderr).not.toContain('secret');
});

test('a server that is told to stop closes its sockets and finishes an upload', async () => {
  const server = await serve();
  await server.addUser(EMAIL);
  const remote = await Remote.signIn(server.url);
  const socket = await remote.listen();
  const upload = request(`${server.url}/api/resources/a`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${remote.token}`, expect: '100-continue' },
  });
  await once(upload, 'continue');

  const stopped = server.stop();
  await once(socket, 'close');
  const [answer] = (await once(upload.end('the last bytes'), 'response')) as [IncomingMessage];

  expect([answer.resume().statusCode, await stopped]).toEqual([200, 0]);
});
