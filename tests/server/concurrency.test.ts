import type { Delta } from '@shn/protocol';
import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { itemWrite, signedInApi } from '../support/api';
import { TestServer } from '../support/server';

const times = <T>(count: number, make: (n: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, n) => make(n)));

test('of many writes on one revision, exactly one is stored', async () => {
  const api = await signedInApi(await TestServer.start());

  for (const revision of [0, 1, 2]) {
    const answers = await times(12, () => api('PUT', '/items/a', itemWrite({ revision })));

    const statuses = answers.map(({ statusCode }) => statusCode).sort();
    expect(statuses).toEqual([200, ...Array<number>(11).fill(409)]);
  }
});

test('a cursor that follows concurrent writers skips no change', async () => {
  const api = await signedInApi(await TestServer.start());
  const seen = new Set<string>();
  let cursor = '';
  const follow = async () => {
    const page = (await api('GET', `/items/delta?cursor=${cursor}`)).json<Delta>();
    for (const { id } of page.items) seen.add(id);
    cursor = page.cursor;
  };

  let writers = 8;
  const writing = times(writers, async (writer) => {
    for (let n = 0; n < 25; n++) await api('PUT', `/items/${writer}-${n}`, itemWrite());
    writers--;
  });
  while (writers > 0) await setImmediate().then(follow);
  await writing;
  await follow();

  expect(seen.size).toBe(200);
});

test('an address that is registered twice at once gets one account', async () => {
  const server = await TestServer.start();

  const outcomes = await times(4, () => server.addUser('twin@home').then(() => 'added', String));

  expect(outcomes.filter((outcome) => outcome.includes('already an account'))).toHaveLength(3);
});
