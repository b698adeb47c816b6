import { SOCKET_UNAUTHORIZED } from '@shn/protocol';
import { readConfig } from '@shn/server';
import type { FastifyInstance, InjectOptions, RouteOptions } from 'fastify';
import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { parse } from 'node:querystring';
import { afterAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import type { ZodObject, ZodType } from 'zod';
import { anonymousApi, itemWrite, newToken } from '../support/api';
import { TestServer } from '../support/server';
import { damaged, exampleBodies } from './malformed-examples';

// Fastify tells of each route as it is added, so a new one is tested without being listed here.
const routes: RouteOptions[] = [];
subscribe('fastify.initialization', (message) => {
  const { fastify } = message as { fastify: FastifyInstance };
  fastify.addHook('onRoute', (route) => void routes.push(route));
});
const config = readConfig({ SHN_METRICS_TOKEN: 'a token for metrics' });
const server = await TestServer.start({ config }, { webFolder: `${process.cwd()}/dist/web` });
const address = await server.app.listen({ host: '127.0.0.1', port: 0 });
afterAll(() => server.close());

const JSON_TYPE = { 'content-type': 'application/json' };
const NOT_JSON = ['{', '{"a":', '\0', '{"__proto__":{"a":1}}', Buffer.from([0x22, 0xff, 0xfe])];
const DEEP = `${'['.repeat(7000)}${']'.repeat(7000)}`;
const BAD_SEGMENTS = ['%', '%00', '%ff', '%2e%2e%2f', '%F0%9F%98%80', "'", 'A'.repeat(300)];
const ODD_QUERY_VALUES = ['', '-1', '1.5', '1e99', '9007199254740991', '%00', '%', 'x'.repeat(300)];
const ODD_HEADERS = [
  { authorization: 'Bearer' },
  { authorization: `Bearer ${'é'.repeat(5000)}` },
  { range: 'bytes=9-1,x' },
  { range: 'bytes=99999999-' },
  { 'if-match': '"other"' },
  { 'content-type': ';;' },
  { 'content-encoding': 'gzip', 'accept-encoding': ';q=x,,' },
];

async function newAccount() {
  const email = `${randomUUID()}@example.org`;
  return { email, userId: await server.addUser(email, true) };
}

/** A new operator with a note and a file, and the requests that misuse one route. */
async function misusesOf(method: string, { url: pattern, schema = {} }: RouteOptions) {
  const [account, friend] = [await newAccount(), await newAccount()];
  const token = await newToken(server, account.email);
  const api = anonymousApi(server, token);
  await api('PUT', '/items/note', itemWrite());
  await api('PUT', '/resources/file', Buffer.from('bytes'));

  const urlWith = (segment: string) => pattern.replace(/:\w+(\(.*\))?|\*/g, segment);
  const isFileRead = pattern.includes('resources') && method !== 'PUT';
  const url = urlWith(pattern.includes('admin') ? friend.userId : isFileRead ? 'file' : 'FRESH');
  const bodySchema = schema.body as ZodType | undefined;
  const querySchema = schema.querystring as ZodObject | undefined;
  const examples = exampleBodies({ ...account, friend })[`${method} ${pattern}`] ?? [];
  expect(examples.length > 0, 'A route with a body needs an example').toBe(!!bodySchema);

  const misuses: (InjectOptions & { url: string; isMalformed: boolean })[] = [];
  const asJson = (body?: string | Buffer) => ({ url, body, headers: JSON_TYPE });
  const usual = examples[0] ? asJson(JSON.stringify(examples[0])) : { url };
  for (const example of examples) {
    const fits = (text?: string) =>
      !!text && bodySchema?.safeParse(JSON.parse(text.replace('FRESH', 'a'))).success;
    expect(fits(JSON.stringify(example))).toBe(true);
    for (const body of damaged(example).map((odd) => JSON.stringify(odd))) {
      misuses.push({ ...asJson(body), isMalformed: !fits(body) });
    }
  }
  for (const body of method === 'GET' ? [] : [...NOT_JSON, DEEP]) {
    misuses.push({ ...asJson(body), isMalformed: !!bodySchema });
  }
  for (const segment of url === pattern ? [] : BAD_SEGMENTS) {
    misuses.push({ ...usual, url: urlWith(segment), isMalformed: true });
  }
  for (const name of Object.keys(querySchema?.shape ?? { unknown: null })) {
    for (const value of [...ODD_QUERY_VALUES, `1&${name}=2`]) {
      const isMalformed = querySchema?.safeParse(parse(`${name}=${value}`)).success === false;
      misuses.push({ ...usual, url: `${url}?${name}=${value}`, isMalformed });
    }
  }
  for (const headers of ODD_HEADERS) misuses.push({ ...usual, headers, isMalformed: false });
  return { token, misuses };
}

const httpRoutes = routes
  .filter(({ websocket }) => !websocket)
  .flatMap((route) => [route.method].flat().map((method) => ({ method, url: route.url, route })))
  .filter(({ method }) => method !== 'HEAD' && method !== 'OPTIONS');

test('the list of routes is the whole server', () => {
  const some = ['/api/ping', '/api/admin/jobs', '/s/:token', '/metrics', '/*'];
  expect(httpRoutes.map(({ url }) => url)).toEqual(expect.arrayContaining(some));
});

test.each(httpRoutes)('$method $url refuses what is malformed, and never fails', async (given) => {
  const { token, misuses } = await misusesOf(given.method, given.route);
  const faults: string[] = [];
  for (const [index, { isMalformed, url, body, headers }] of misuses.entries()) {
    // Each request writes another item, so that none is turned away as a conflict.
    const fresh = (text: string) => text.replaceAll('FRESH', `item-${index}`);
    const { statusCode } = await server.app.inject({
      method: given.method as 'GET',
      url: fresh(url),
      body: typeof body === 'string' ? fresh(body) : body,
      headers: { authorization: `Bearer ${token}`, ...headers },
    });
    if (statusCode >= 500 || (isMalformed && statusCode < 400))
      faults.push(`${statusCode} for ${JSON.stringify([url, headers, body]).slice(0, 700)}`);
  }
  expect(faults).toEqual([]);
});

test.each(routes.filter(({ websocket, method }) => websocket && method === 'GET'))(
  'the socket $url is closed on a malformed first frame',
  async ({ url }) => {
    for (const frame of [...NOT_JSON, DEEP, 'null', '{"token":1}']) {
      const socket = new WebSocket(address + url.replace(':id', 'note'));
      await once(socket, 'open');
      socket.send(frame);
      expect((await once(socket, 'close'))[0]).toBe(SOCKET_UNAUTHORIZED);
    }
  },
);
