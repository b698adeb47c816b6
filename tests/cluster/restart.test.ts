import { createConnection } from 'mysql2/promise';
import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { EMAIL } from '../support/account';
import { itemWrite } from '../support/api';
import { serve } from '../support/command';
import { temporaryFolder } from '../support/folders';
import { newMariaDatabase, startMariaDb } from '../support/mariadb';
import { Remote } from '../support/remote';

test('MariaDB is killed, and then stopped, under load: the server goes on and has lost nothing', async () => {
  // One of its own, which flushes each commit as a real one does.
  let mariaDb = await startMariaDb();
  onTestFinished(() => mariaDb.stop());
  const url = (await newMariaDatabase()) ?? '';
  const server = await serve(temporaryFolder(), { SHN_DATABASE_URL: url, SHN_LOG_LEVEL: 'silent' });
  onTestFinished(async () => {
    await server.stop();
  });
  await server.addUser(EMAIL);
  const remote = await Remote.signIn(server.url);

  const acknowledged: string[] = [];
  let [refused, isOver] = [0, false];
  const writers = Array.from({ length: 8 }, async (_, writer) => {
    for (let n = 0; !isOver; n++) {
      const id = `note-${writer}-${n}`;
      if ((await remote.send('PUT', `/items/${id}`, itemWrite())).ok) acknowledged.push(id);
      else await setTimeout(50, refused++);
    }
  });
  const moreWrites = (from = acknowledged.length) =>
    vi.waitFor(() => expect(acknowledged.length).toBeGreaterThan(from + 50), 20_000);

  for (const signal of ['SIGKILL', 'SIGTERM'] as const) {
    await moreWrites();
    await mariaDb.stop(signal);
    expect((await fetch(`${server.url}/readyz`)).status).toBe(503);
    mariaDb = await mariaDb.startAgain();
  }
  await moreWrites();
  isOver = true;
  await Promise.all(writers);

  expect(refused).toBeGreaterThan(0);
  expect((await remote.readAll()).map(({ id }) => id)).toEqual(
    expect.arrayContaining(acknowledged),
  );
  const connection = await createConnection(url);
  const [verdicts] = await connection.query('CHECK TABLE items, memberships, feed_marks EXTENDED');
  await connection.end();
  expect(verdicts).toMatchObject(Array(3).fill({ Msg_text: 'OK' }));
});
