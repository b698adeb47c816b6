import { expect, test } from 'vitest';
import { newProfile } from '../support/command';

test('a repeating to-do is added, ticked and found', async () => {
  const profile = newProfile();
  const flags = ['--due', '2027-01-10T08:00Z', '--repeat', 'FREQ=DAILY'];
  const id = await profile.ok(['add', 'Water the fern', ...flags], 'Half a cup');
  await profile.ok(['add', 'Ferns of Wales'], 'A book');

  await profile.ok(['done', id]);

  expect(JSON.parse(await profile.ok(['search', '--json', '--', '-book fern']))).toMatchObject([
    { id, isTodo: true, todoDone: false, dueAt: '2027-01-11T08:00:00.000Z' },
  ]);
  expect((await profile.ok(['search', 'fern', '--limit', '1'])).split('\n')).toHaveLength(1);
  expect((await profile.run(['add', 'Bad', '--repeat', 'FREQ=OFTEN'])).stderr).toContain('OFTEN');
});
