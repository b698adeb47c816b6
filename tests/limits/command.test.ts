import { IMPORT_LIMITS } from '@shn/formats';
import { LIMITS } from '@shn/protocol';
import { truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { newProfile, shn } from '../support/command';
import { temporaryFolder } from '../support/folders';
import { inProfile } from '../support/on-disk';
import { file, imported, tarred, zipped } from '../transfer/support';
import { AWKWARD_ENML, AWKWARD_MARKDOWN } from './awkward';
import { CAPPED } from './capped';

const desk = newProfile();
const capped = (args: string[], { folder } = desk) =>
  shn(['--profile', folder, ...args], { under: CAPPED });
const listOf = (count: number) => Array.from({ length: count }, (_, n) => n).join();

function fileOf(name: string, content: string | Uint8Array, size?: number): string {
  const path = join(temporaryFolder(), name);
  writeFileSync(path, content);
  // What is added takes no room on the disk.
  if (size) truncateSync(path, size);
  return path;
}

function zipThatClaims(bytes: number): Buffer {
  const zip = Buffer.from(zipped({ 'A.md': 'text' }));
  zip.writeUInt32LE(bytes, zip.indexOf('PK\x01\x02') + 24);
  return zip;
}

const repeating = (rule: string) => ['add', 'To do', '--due', '2027-03-02', '--repeat', rule];

test.each<[string, () => string[] | Promise<string[]>]>([
  ['up to 255 characters', () => ['add', 'x'.repeat(100_000)]],
  ['nested up to 100 deep', () => ['add', 'Deep', '--notebook', 'a/'.repeat(50_000)]],
  ['up to 500 characters', () => repeating(`FREQ=DAILY;BYHOUR=${'1,'.repeat(50_000)}1`)],
  ['up to 288 times', () => repeating(`FREQ=DAILY;BYHOUR=${listOf(24)};BYMINUTE=${listOf(60)}`)],
  ['up to 200000 occurrences', () => repeating('DTSTART:10000101T000000\nRRULE:FREQ=HOURLY')],
  ['no day fits it', () => repeating(`FREQ=MONTHLY;BYDAY=MO;BYSETPOS=9${',9'.repeat(200)}`)],
  ['An archive may hold', () => ['import', fileOf('a.zip', zipThatClaims(2 ** 31))]],
  ['up to 50 MB', () => ['import', fileOf('A.md', 'text', IMPORT_LIMITS.noteBytes + 1)]],
  ['only its start', () => ['search', 'a OR "b '.repeat(10_000)]],
  [
    'up to 200 MB',
    async () => [
      'attach',
      await inProfile(desk.folder, ({ notes }) => notes.create({ title: 'Trip' })),
      fileOf('film.mp4', '', LIMITS.attachmentBytes + 1),
    ],
  ],
])('under a cap, the command says "%s"', async (message, args) => {
  expect((await capped(await args())).stderr).toContain(message);
});

test('under a cap, awkward Markdown is saved and shown to its end', async () => {
  const parts = Object.values(AWKWARD_MARKDOWN).map((shape, n) => `${shape(60_000)}\n\nEnd ${n}.`);
  const body = parts.join('\n\n');
  const id = await inProfile(desk.folder, ({ notes }) => notes.create({ body }));

  const { stdout } = await capped(['cat', id, '--html']);

  expect(stdout.match(/End \d+\./g)).toHaveLength(parts.length);
});

test('under a cap, awkward Evernote notes are imported', async () => {
  const notes = Object.entries(AWKWARD_ENML).map(
    ([title, shape]) =>
      `<note><title>${title}</title><content><![CDATA[${shape(200_000)}]]></content></note>`,
  );
  const enex = fileOf('a.enex', `<en-export>${notes.join('')}</en-export>`);

  expect((await capped(['import', enex])).stdout).toContain('Imported 3 notes, skipped 0');
});

test('of HTML with too many open elements, the words are kept', async () => {
  const content = '<div>a &amp; b'.repeat(IMPORT_LIMITS.openElements + 1);
  const enex = `<en-export><note><content><![CDATA[${content}]]></content></note></en-export>`;

  const { notes } = await imported([file('a.enex', enex)]);

  expect(notes[0]?.body.match(/^a & b$/gm)).toHaveLength(IMPORT_LIMITS.openElements + 1);
});

test('under a cap, an imported chain of 3,000 notebooks is cut into chains that fit', async () => {
  const [idOf, profile] = [(n: number) => `${n}`.padStart(32, '0'), newProfile()];
  const items = Array.from(
    { length: 3001 },
    (_, n) =>
      [
        `${idOf(n)}.md`,
        `Item ${n}\n\nid: ${idOf(n)}\nparent_id: ${idOf(n + 1)}\ntype_: ${n === 0 ? 1 : 2}`,
      ] as const,
  );
  const jex = fileOf('a.jex', await tarred(Object.fromEntries(items)));

  expect((await capped(['import', jex], profile)).stdout).toContain('Imported 1 note, skipped 0');

  const notebooks = await inProfile(profile.folder, (core) => core.notebooks.list());
  expect(notebooks).toHaveLength(3000);
  expect(Math.max(...notebooks.map(({ path }) => path.length))).toBe(LIMITS.notebookDepth);
});
