import { IMPORT_LIMITS } from '@shn/formats';
import { MARKDOWN_LIMITS } from '@shn/markdown';
import { LIMITS, LIVE_LIMITS } from '@shn/protocol';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

const [KB, MB, GB] = [2 ** 10, 2 ** 20, 2 ** 30];
const { period } = LIVE_LIMITS;

/** The numbers in each row's limit, in their order. */
const ROWS = {
  'title or name': [LIMITS.titleLength],
  'note, to sync': [LIMITS.itemBytes / MB],
  attachment: [LIMITS.attachmentBytes / MB],
  'attachments of a note': [LIMITS.filesPerNote],
  'members of a note': [LIMITS.membersPerNote],
  'public links of a note': [LIMITS.linksPerNote],
  'notebook depth': [LIMITS.notebookDepth],
  'search query': Object.values(LIMITS.query),
  RRULE: Object.values(LIMITS.recurrence),
  'Markdown nesting': [MARKDOWN_LIMITS.nesting],
  'marks in a paragraph': [MARKDOWN_LIMITS.marksPerParagraph],
  table: [MARKDOWN_LIMITS.cellsPerCharacter],
  formula: [MARKDOWN_LIMITS.formulaLength],
  'code block': [MARKDOWN_LIMITS.colouredCodeLength],
  'imported note': [IMPORT_LIMITS.noteBytes / MB],
  'imported HTML nesting': [IMPORT_LIMITS.nesting, IMPORT_LIMITS.openElements],
  archive: [IMPORT_LIMITS.entries, IMPORT_LIMITS.unpackedBytes / GB],
  "archive's growth": [IMPORT_LIMITS.expansion.factor, IMPORT_LIMITS.expansion.aboveBytes / GB],
  request: [LIMITS.requestBytes / MB],
  batch: [LIMITS.batchItems],
  'socket frame': [LIVE_LIMITS.frameBytes / KB],
  'live editing rate': [period.frames, period.bytes / MB, period.ms / 1000],
  'sockets on a note': [LIVE_LIMITS.socketsPerNote],
  'wrong passwords': Object.values(LIMITS.guesses),
};

test('the table in the docs holds the limits that the code has', () => {
  const table = /^\| what +\| limit.*\n.*\n((?:\|.*\n)+)/m.exec(
    readFileSync('docs/reliability.md', 'utf8'),
  );
  const rows = (table?.[1] ?? '')
    .trim()
    .split('\n')
    .map((row) => {
      const [, what = '', limit = ''] = row.split('|');
      return [what.trim(), limit.replaceAll(',', '').match(/\d+/g)?.map(Number)];
    });
  expect(Object.fromEntries(rows)).toEqual(ROWS);
});
