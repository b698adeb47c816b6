import { configSchema, createLog, readConfig } from '@shn/server';
import { sql } from 'kysely';
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { expect, test } from 'vitest';
import { EMAIL, PASSWORD } from '../support/account';
import { anonymousApi, itemWrite, newToken } from '../support/api';
import { TestServer } from '../support/server';

test.each([
  ['SHN_DATABASE_URL', 'postgres://me:secret@db/notes'],
  ['SHN_DATABASE_URL', 'mariadb://me:secret@db'],
  ['SHN_REDIS_URL', 'secret:6379'],
  ['SHN_TRUST_PROXY', '10.0.0.0/8, secret'],
  ['SHN_PUBLIC_URL', 'secret.example.org'],
  ['SHN_LOG_LEVEL', 'secret'],
  ['SHN_METRICS_TOKEN', 'secret'],
])('%s=%s is refused by name, and not repeated', (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(
    new RegExp(`^${name} is not valid(?!.*secret)`),
  );
});

test('the reference page has every variable', async () => {
  const page = await readFile('docs/configuration.md', 'utf8');

  expect(Object.keys(configSchema.shape).filter((name) => !page.includes(`\`${name}\``))).toEqual(
    [],
  );
});

test('a server without its database is alive but not ready', async () => {
  const { app, context } = await TestServer.start();
  const probe = () =>
    Promise.all(['/healthz', '/readyz'].map(async (url) => (await app.inject(url)).statusCode));

  expect(await probe()).toEqual([200, 200]);
  await context.db.destroy();
  expect(await probe()).toEqual([200, 503]);
});

test('metrics are off by default, need their token, and name routes by pattern', async () => {
  const token = 'sixteen-characters';
  const server = await TestServer.start({ config: readConfig({ SHN_METRICS_TOKEN: token }) });
  await anonymousApi(server)('GET', '/items/some-id');
  const scrape = { url: '/metrics', headers: { authorization: `Bearer ${token}` } };

  const withWebApp = await TestServer.start({}, { webFolder: resolve('apps/app/web') });
  expect((await withWebApp.app.inject(scrape)).statusCode).toBe(404);
  expect((await server.app.inject('/metrics')).statusCode).toBe(401);
  expect((await server.app.inject(scrape)).body).toContain(
    'shn_request_duration_seconds_count{method="GET",route="/api/items/:id",status="401"} 1',
  );
});

test('the log holds no secret and no content, even when the database fails', async () => {
  const lines: string[] = [];
  const server = await TestServer.start({
    log: createLog('info', { write: (line) => lines.push(line) }),
  });
  const token = await newToken(server);
  await sql`ALTER TABLE items DROP COLUMN cipher_text`.execute(server.context.db);

  const content = { body: 'Dear diary' };
  await anonymousApi(server, token)('PUT', '/items/hidden-id', itemWrite({ content }));

  expect(lines.map((line): unknown => JSON.parse(line))).toMatchObject([
    { level: 'info', route: '/api/sessions', status: 200 },
    { level: 'error', msg: 'Request failed' },
    { level: 'info', route: '/api/items/:id', status: 500 },
  ]);
  expect(lines.join()).not.toMatch(new RegExp(`${token}|${PASSWORD}|${EMAIL}|diary|hidden-id`));
});

test('only a trusted proxy may say where a request came from', async () => {
  const addressSeen = async (SHN_TRUST_PROXY: string) => {
    let line = '';
    const log = createLog('info', { write: (text) => (line = text) });
    const server = await TestServer.start({ log, config: readConfig({ SHN_TRUST_PROXY }) });
    await anonymousApi(server)('GET', '/ping', undefined, { 'x-forwarded-for': '192.0.2.7' });
    return (JSON.parse(line) as { ip: string }).ip;
  };

  expect([await addressSeen(''), await addressSeen('loopback')]).toEqual([
    '127.0.0.1',
    '192.0.2.7',
  ]);
});

test('OpenAPI describes requests, answers and who may ask', async () => {
  const document = (await anonymousApi(await TestServer.start())('GET', '/openapi.json')).json<{
    paths: Record<string, { post?: object }>;
  }>();
  const requiring = (required: string[]) => ({
    content: { 'application/json': { schema: { required } } },
  });

  expect(document.paths['/api/sessions']?.post).not.toHaveProperty('security');
  expect(document.paths['/api/items/batch']?.post).toMatchObject({
    security: [{ session: [] }],
    requestBody: requiring(['items']),
    responses: { 200: requiring(['results', 'cursor']), default: requiring(['error', 'message']) },
  });
});
