import { LIMITS, type BatchResult, type Delta } from '@shn/protocol';
import { beforeEach, expect, test } from 'vitest';
import { anonymousApi, itemWrite, signedInApi, type Api } from '../support/api';
import { TestServer } from '../support/server';

let server: TestServer;
let api: Api;
beforeEach(async () => {
  server = await TestServer.start();
  api = await signedInApi(server);
});

const delta = async (cursor = '', as = api) =>
  (await as('GET', `/items/delta?cursor=${cursor}`)).json<Delta>();
const batch = async (items: object[], cursor?: string) =>
  (await api('POST', '/items/batch', { items, cursor })).json<BatchResult>();

test('a write needs the current revision, or gets 409 with the item that the server has', async () => {
  expect((await api('PUT', '/items/a', itemWrite())).json()).toMatchObject({ revision: 1 });
  const sealed = itemWrite({ revision: 1, content: undefined, cipherText: 'AES256GCM:xyz' });
  expect((await api('PUT', '/items/a', sealed)).json()).toMatchObject({ revision: 2 });

  const stale = await api('PUT', '/items/a', itemWrite({ revision: 1 }));

  expect(stale.statusCode).toBe(409);
  expect(stale.json()).toMatchObject({
    id: 'a',
    type: 'note',
    revision: 2,
    updatedAt: '2027-03-02T09:14:00Z',
    cipherText: 'AES256GCM:xyz',
  });
});

test('a write that arrives twice is stored once', async () => {
  const write = itemWrite({ lineage: ['11111111-1111-4111-8111-000000000001'] });
  const [first, second] = [
    await api('PUT', '/items/a', write),
    await api('PUT', '/items/a', write),
  ];

  expect([second.statusCode, second.body]).toEqual([200, first.body]);
});

test('the delta holds each changed item once, in its latest version', async () => {
  await batch([itemWrite({ id: 'a' }), itemWrite({ id: 'b' })]);
  const { cursor } = await delta();
  await api('PUT', '/items/a', itemWrite({ revision: 1, content: 'second' }));
  await api('PUT', '/items/a', itemWrite({ revision: 2, content: undefined, deleted: true }));

  const page = await delta(cursor);

  expect(page).toMatchObject({ items: [{ id: 'a', revision: 3, deleted: true }], hasMore: false });
  expect((await delta(page.cursor)).items).toEqual([]);
});

test.each([
  { bound: 'count', count: 1500, bytes: 1, pages: [1000, 500] },
  { bound: 'bytes', count: 3, bytes: LIMITS.batchBytes * 0.6, pages: [2, 1] },
])('delta pages are bounded by $bound', async ({ count, bytes, pages }) => {
  const content = 'x'.repeat(bytes);
  const items = Array.from({ length: count }, (_, n) => itemWrite({ id: `n${n}`, content }));
  await batch(items.slice(0, 1000));
  await batch(items.slice(1000));

  const first = await delta();
  const second = await delta(first.cursor);

  expect([first.items.length, second.items.length]).toEqual(pages);
  expect([first.hasMore, second.hasMore]).toEqual([true, false]);
});

test('a batch has a result for each item, and one bad item does not stop the rest', async () => {
  await api('PUT', '/items/taken', itemWrite());
  const huge = itemWrite({ id: 'huge', content: 'x'.repeat(LIMITS.itemBytes) });

  const { results } = await batch([itemWrite({ id: 'taken' }), huge, itemWrite({ id: 'fine' })]);

  expect(results).toMatchObject([
    { id: 'taken', status: 'conflict' },
    { id: 'huge', status: 'refused', reason: 'too-large' },
    { id: 'fine', status: 'stored', revision: 1 },
  ]);
});

test("a batch's cursor skips the batch, but never someone else's change", async () => {
  const { cursor } = await batch([itemWrite({ id: 'a' })], '');
  expect((await delta(cursor)).items).toEqual([]);

  await api('PUT', '/items/other', itemWrite());
  const after = await batch([itemWrite({ id: 'b' })], cursor);

  expect((await delta(after.cursor)).items.map(({ id }) => id)).toEqual(['other', 'b']);
});

test('a restored server disowns a cursor even after counting past it', async () => {
  const restore = await server.backUp();
  const { cursor } = await batch([itemWrite({ id: 'lost' })]);
  await restore();
  await batch([itemWrite({ id: 'x' })]);
  await batch([itemWrite({ id: 'y' })]);

  expect(await delta(cursor)).toMatchObject({ error: 'cursor-unknown' });
});

test('accounts cannot see or touch each other, even with the same ids', async () => {
  await server.addUser('other@example.org');
  const other = await signedInApi(server, 'other@example.org');
  await api('PUT', '/items/a', itemWrite({ content: 'mine' }));

  expect((await other('GET', '/items/a')).statusCode).toBe(404);
  expect((await delta('', other)).items).toEqual([]);
  await other('PUT', '/items/a', itemWrite({ revision: 1, content: 'theirs' }));
  expect((await delta()).items).toMatchObject([{ content: 'mine', revision: 1 }]);
});

test.each([
  ['GET', '/items/delta'],
  ['GET', '/items/a'],
  ['PUT', '/items/a'],
  ['POST', '/items/batch'],
  ['GET', '/resources/a'],
  ['GET', '/resources/a/upload'],
  ['PUT', '/resources/a'],
] as const)('%s %s needs a valid token', async (method, path) => {
  expect((await anonymousApi(server)(method, path)).statusCode).toBe(401);
  expect((await anonymousApi(server, 'made-up')(method, path)).statusCode).toBe(401);
});

test.each([
  ['no content', JSON.stringify(itemWrite({ content: undefined }))],
  ['both kinds of content', JSON.stringify(itemWrite({ cipherText: 'x' }))],
  ['a negative revision', JSON.stringify(itemWrite({ revision: -1 }))],
  ['broken JSON', '{"type":'],
  [
    'endless nesting',
    JSON.stringify(itemWrite({ content: { a: 0 } })).replace(
      '{"a":0}',
      `{"a":${'['.repeat(200_000)}${']'.repeat(200_000)}}`,
    ),
  ],
])('a write with %s gets 400', async (_name, body) => {
  const answer = await api('PUT', '/items/a', body, { 'content-type': 'application/json' });

  expect([answer.statusCode, answer.json<{ error: string }>().error]).toEqual([
    400,
    'invalid-request',
  ]);
});
