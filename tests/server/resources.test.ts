import { LIMITS } from '@shn/protocol';
import { beforeEach, expect, test } from 'vitest';
import { signedInApi, type Api } from '../support/api';
import { TestServer } from '../support/server';

let server: TestServer;
let api: Api;
beforeEach(async () => {
  server = await TestServer.start();
  api = await signedInApi(server);
});

const upload = (query: string, text: string, type = 'application/octet-stream') =>
  api('PUT', `/resources/f${query}`, Buffer.from(text), { 'content-type': type });

test.each(['text/html', 'application/json'])(
  'a %s file comes back whole and inert',
  async (type) => {
    await upload('', '<script>alert(1)</script>', type);

    const { body, headers } = await api('GET', '/resources/f');

    expect(body).toBe('<script>alert(1)</script>');
    expect(headers).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-security-policy': "sandbox; default-src 'none'",
      'x-content-type-options': 'nosniff',
    });
  },
);

test('an upload resumes where it stopped, and a repeated part does no harm', async () => {
  await upload('?offset=0&size=9', 'one');
  await upload('?offset=0&size=9', 'one');
  expect((await api('GET', '/resources/f')).statusCode).toBe(404);
  expect((await api('GET', '/resources/f/upload')).json()).toMatchObject({ received: 3 });
  expect((await upload('?offset=6&size=9', 'ten')).statusCode).toBe(409);

  expect((await upload('?offset=3&size=9', 'twoten')).json()).toMatchObject({ complete: true });
  expect((await api('GET', '/resources/f', undefined, { range: 'bytes=3-5' })).body).toBe('two');
});

test('a complete file never changes', async () => {
  await upload('', 'first');
  await upload('', 'second');

  expect((await api('GET', '/resources/f')).body).toBe('first');
});

test('a file past the limit is refused with its first part', async () => {
  expect((await upload(`?size=${LIMITS.attachmentBytes + 1}`, 'x')).statusCode).toBe(413);
});

test("another account's file, or a path, is out of reach", async () => {
  await upload('', 'private');
  await server.addUser('other@example.org');
  const other = await signedInApi(server, 'other@example.org');

  expect((await other('GET', '/resources/f')).statusCode).toBe(404);
  expect((await other('GET', '/resources/..%2Ff')).statusCode).toBe(400);
});
