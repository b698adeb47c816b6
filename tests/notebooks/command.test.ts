import { expect, onTestFinished, test } from 'vitest';
import { BEN } from '../sharing/support';
import { EMAIL } from '../support/account';
import { serve, signUpEncrypted } from '../support/command';

async function twoProfiles() {
  const server = await serve();
  onTestFinished(async () => {
    await server.stop();
  });
  return Promise.all([signUpEncrypted(server, EMAIL), signUpEncrypted(server, BEN)]);
}

test('shn shares a notebook, which is accepted, written in, and lost again', async () => {
  const [owner, ben] = await twoProfiles();
  await owner.ok(['add', 'Soup', '--notebook', 'Life/Home/Recipes'], 'Leeks');
  await owner.ok(['add', 'Diary'], 'Private');
  await owner.ok(['share', 'soup', BEN]);

  expect((await owner.run(['share-notebook', 'Life/Home', BEN])).stderr).toMatch(
    /"Soup".*--absorb/,
  );
  await owner.ok(['share-notebook', 'Life/Home', BEN, '--edit', '--absorb']);
  expect((await ben.run(['sync'])).stderr).toContain('shn invitations');
  const [invitation] = JSON.parse(await ben.ok(['invitations', '--json'])) as [{ id: string }];
  expect(invitation).toMatchObject({ from: EMAIL, title: 'Home' });
  await ben.ok(['accept', invitation.id]);
  await ben.ok(['add', 'Cake', '--notebook', 'Home/Recipes'], 'Eggs');
  await ben.ok(['sync']);

  expect(await owner.ok(['mv', 'Diary', '--notebook', 'Life/Home'])).toBe(`${BEN} gains it`);
  expect(await owner.ok(['mv', 'Diary', '--notebook', ''])).toBe(`${BEN} loses it`);
  await owner.ok(['unshare-notebook', 'Life/Home', BEN]);
  expect(await owner.ok(['cat', 'Cake'])).toBe('Eggs');

  expect(await ben.run(['sync'])).toMatchObject({
    status: 0,
    stderr: expect.stringContaining('"Home"') as string,
  });
  expect(await ben.list()).toEqual([]);
});

test('shn blocks a person, and refuses a title that two notes have', async () => {
  const [owner, ben] = await twoProfiles();
  const ids = [
    await owner.ok(['add', 'Twin', '--notebook', 'Home']),
    await owner.ok(['add', 'Twin']),
  ];
  expect((await owner.run(['cat', 'Twin'])).stderr).toContain(ids.sort().join(', '));

  await ben.ok(['block', EMAIL]);
  expect((await owner.run(['share-notebook', 'Home', BEN])).stderr).toContain('takes no shares');
  await ben.ok(['unblock', EMAIL]);
  await owner.ok(['share-notebook', 'Home', BEN]);
  const [id = ''] = (await ben.ok(['invitations'])).split('\t');
  await ben.ok(['decline', id]);
  expect((await ben.run(['accept', id])).stderr).toContain('no such invitation');
});
