import { expect, onTestFinished, test } from 'vitest';
import { EMAIL } from '../support/account';
import { newProfile, serve, type Outcome } from '../support/command';
import { dataFolderWith } from '../support/on-disk';

const BEN = 'ben@example.org';

async function expectRefusal(outcome: Promise<Outcome>, cause: string): Promise<void> {
  const { status, stderr } = await outcome;
  expect([status, stderr.trim().split('\n')]).toEqual([1, [expect.stringContaining(cause)]]);
}

test('login needs a flag for each question, and logout removes only what the server confirms', async () => {
  const server = await serve(await dataFolderWith(EMAIL));
  onTestFinished(async () => {
    await server.stop();
  });
  await server.addUser(BEN);
  const [desk, bens] = [newProfile(), newProfile()];
  const asBen = ['login', server.url, BEN];
  for (const args of [asBen, ['add', 'Recipes'], ['sync']]) await bens.ok(args);
  for (const args of [
    ['login', server.url, EMAIL],
    ['add', 'Diary'],
    ['encryption', 'enable'],
  ])
    await desk.ok(args);
  await expectRefusal(desk.run(['encryption', 'recovery-key']), 'No recovery key');
  await desk.ok(['logout']);

  await expectRefusal(desk.run(asBen), '--merge-notes');
  await expectRefusal(desk.run([...asBen, '--merge-notes']), '--encrypt-account');
  await desk.ok([...asBen, '--merge-notes', '--encrypt-account']);
  await expectRefusal(desk.run(['logout', '--remove-notes']), 'Nothing was removed');
  await desk.ok(['sync']);
  expect(await desk.list()).toHaveLength(2);

  await desk.ok(['logout', '--remove-notes']);
  expect(await desk.list()).toEqual([]);
});
