import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { newProfile } from '../support/command';
import { temporaryFolder } from '../support/folders';

test('a folder is imported, exported and imported again', async () => {
  const [vault, backups] = [temporaryFolder(), temporaryFolder()];
  mkdirSync(join(vault, 'Work'));
  writeFileSync(join(vault, 'A.md'), '[[B]]');
  writeFileSync(join(vault, 'Work/B.md'), 'b');
  const [first, second] = [newProfile(), newProfile()];

  expect(JSON.parse(await first.ok(['import', vault, '--json']))).toMatchObject({
    imported: 2,
    skipped: 0,
    errors: [],
  });
  await first.ok(['export', join(backups, 'all.jex'), '--as', 'jex']);
  await first.ok(['export', join(backups, 'work.zip'), '--as', 'markdown', '--notebook', 'work']);
  expect(await second.ok(['import', join(backups, 'work.zip')])).toBe('Imported 1 note, skipped 0');
  expect(await second.ok(['import', join(backups, 'all.jex')])).toBe(
    'Imported 1 note, skipped 1 (1 already here)',
  );
});

test('a failure is one line, and spoils no earlier backup', async () => {
  const backups = temporaryFolder();
  const backup = join(backups, 'all.jex');
  writeFileSync(backup, 'earlier');
  const profile = newProfile();

  expect(await profile.run(['import', backup])).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^shn: This is not an export .*\n$/) as string,
  });
  expect(await profile.run(['export', backup, '--as', 'jex', '--note', 'none'])).toMatchObject({
    status: 1,
  });
  expect([readdirSync(backups), readFileSync(backup, 'utf8')]).toEqual([['all.jex'], 'earlier']);
});
