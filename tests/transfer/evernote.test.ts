import { renderHtml } from '@shn/markdown';
import { decodeHTML, escapeUTF8 } from 'entities';
import fc from 'fast-check';
import { createHash, randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { file, imported, importInto } from './support';

const enex = (...notes: string[]) =>
  `<?xml version="1.0"?>\n<en-export>${notes.join('\n')}</en-export>`;
const note = (title: string, enml: string, rest = '') =>
  `<note><title>${title}</title><content><![CDATA[<?xml version="1.0"?><!DOCTYPE en-note SYSTEM "enml2.dtd"><en-note>${enml}</en-note>]]></content>${rest}</note>`;
const resource = (bytes: string | Buffer, name: string, mime = 'image/png') =>
  `<resource><data encoding="base64">${Buffer.from(bytes).toString('base64').replace(/.{75}/g, '$&\n')}</data><mime>${mime}</mime><resource-attributes><file-name>${name}</file-name></resource-attributes></resource>`;
const hashOf = (kind: string, bytes: string | Buffer) =>
  createHash(kind).update(bytes).digest('hex');
const media = (bytes: string | Buffer) => `<en-media hash="${hashOf('md5', bytes)}"/>`;
const importEnex = (...notes: string[]) => imported([file('Garden.enex', enex(...notes))]);

test.each([
  ['lines', '<div>a</div><div>b</div><div><br/></div><div>c<br/></div>', 'a\nb\n\nc'],
  [
    'literal Markdown',
    '<div># a *b* [c]</div><div>1. snake_case</div><div>---</div>',
    '\\# a \\*b\\* \\[c\\]\n1\\. snake_case\n\\---',
  ],
  ['marks across lines', '<b>a <i>b</i><br/>c </b><b>d</b>', '**a *b***\n**c d**'],
  ['a mark that delimiters cannot make', '<b>(a)</b>b', '<strong>(a)</strong>b'],
  ['a highlight', '<span style="--en-highlight:yellow">a</span>', '==a=='],
  [
    'a checkbox inside bold',
    '<div><b><en-todo checked="true"/>a</b></div><div><en-todo/>b</div><div>c</div>',
    '- [x] **a**\n- [ ] b\n\nc',
  ],
  [
    'a checklist',
    '<ul style="--en-todo:true"><li style="--en-checked:true"><div>a</div></li><ul><li>b</li></ul><li>c</li></ul>',
    '- [x] a\n  - b\n- [ ] c',
  ],
  ['a checkbox in a list', '<ol><li><en-todo/>a</li></ol>', '1. [ ] a'],
  [
    'code',
    '<div style="--en-codeblock:true;--en-syntaxLanguage:py"><div>if *a*:</div><div><br/></div><div>&nbsp; b</div></div>',
    '```py\nif *a*:\n\n  b\n```',
  ],
  [
    'merged cells',
    '<table><tr><td rowspan="2">a|b</td><td><en-todo/>c</td></tr><tr><td><div>d</div><div>e</div></td></tr></table>',
    '| a\\|b | ☐ c |\n| --- | --- |\n|  | d<br>e |',
  ],
  [
    'a page laid out in tables',
    '<table><tr><td><h2>a</h2></td><td><table><tr><td>b</td></tr></table></td></tr></table>',
    '## a\n\nb',
  ],
  ['an unknown element', '<fancy>a</fancy><script>b</script>', 'a'],
  ['CDATA inside CDATA', '<div>a <![CDATA[b]]></div><div>c</div>', 'a b\nc'],
  [
    'cipher text',
    '<en-crypt hint="pet">QUJD</en-crypt>',
    '```\nEncrypted in Evernote\nhint: pet\n\nQUJD\n```',
  ],
])('converts %s', async (_, enml, markdown) => {
  expect((await importEnex(note('A', enml))).note('A').body).toBe(markdown);
});

test('any text reads the same once rendered', async () => {
  const piece = fc.constantFrom(
    ...'*_`[]()<>#-+=~|\\&!$%:. a1é'.split(''),
    '**',
    '&amp;',
    '<b>',
    '1. ',
    '[[',
  );
  const line = fc.array(piece, { minLength: 1, maxLength: 8 }).map((pieces) => pieces.join(''));
  const cases = fc.sample(
    fc.array(
      fc.tuple(line, fc.constantFrom('span', 'b', 'i', 's', 'div', 'mark', 'code', 'h1', 'li')),
      { maxLength: 4 },
    ),
    { numRuns: 1000, seed: 1 },
  );
  const { note: find } = await importEnex(
    ...cases.map((parts, index) =>
      note(
        String(index),
        parts.map(([text, tag]) => `<${tag}>${escapeUTF8(text)}</${tag}>`).join(''),
      ),
    ),
  );
  for (const [index, parts] of cases.entries()) {
    const { body } = find(String(index));
    const shown = decodeHTML(renderHtml(body).replace(/<[^>]*>/g, ''));
    expect(shown.replace(/\s/g, ''), body).toBe(
      parts
        .map(([text]) => text)
        .join('')
        .replace(/\s/g, ''),
    );
  }
});

test('keeps the notebook, tags, times, reminder and source', async () => {
  const { note: find } = await importEnex(
    note(
      'Seeds &amp; bulbs',
      'Sow',
      `<created> 20200102T030405Z </created><updated>soon</updated><tag>R&amp;D</tag>
      <note-attributes><reminder-time>20300101T090000Z</reminder-time><source-url>https://example.org/a</source-url></note-attributes>`,
    ),
    note('Plain', '', '<note-attributes><reminder-order>0</reminder-order></note-attributes>'),
  );
  expect(find('Seeds & bulbs')).toMatchObject({
    place: 'Garden',
    tagNames: ['R&D'],
    createdAt: '2020-01-02T03:04:05.000Z',
    updatedAt: '2020-01-02T03:04:05.000Z',
    isTodo: true,
    reminderAt: '2030-01-01T09:00:00.000Z',
    body: 'Sow\n\nSource: [https://example.org/a](https://example.org/a)',
  });
  expect(find('Plain')).toMatchObject({ isTodo: false, reminderAt: null });
});

test('tasks replace their placeholder, in order', async () => {
  const task = (title: string, weight: string, rest: string) =>
    `<task><title>${title}</title><sortWeight>${weight}</sortWeight><taskGroupNoteLevelID>g</taskGroupNoteLevelID>${rest}</task>`;
  const { note: find } = await importEnex(
    note(
      'A',
      '<div style="--en-task-group:true; --en-id:g">Content not supported</div><div>End</div>',
      task('Water', 'b', '<dueDate>20300101T230000Z</dueDate><timeZone>Asia/Tokyo</timeZone>') +
        task('Dig', 'Z', '<taskStatus>completed</taskStatus>'),
    ),
  );
  expect(find('A').body).toBe('- [x] Dig\n- [ ] Water (due 2030-01-02 08:00)\n\nEnd');
});

test('attachments keep their bytes, shown or not, and a missing one is listed', async () => {
  const large = randomBytes(9_000_001);
  const { note: find, summary } = await importEnex(
    note(
      'A',
      `${media(large)}after${media('gone')}`,
      resource(large, 'bed.png') + resource('pdf', '', 'application/pdf'),
    ),
    note('B', media('next'), resource('next', 'next.png')),
  );
  expect(find('A').text).toBe(
    '![bed.png](→bed.png) after(missing attachment)\n\n[attachment.pdf](→attachment.pdf)',
  );
  expect([...find('A').files, ...find('B').files].map(({ sha256 }) => sha256)).toEqual(
    [large, 'pdf', 'next'].map((bytes) => hashOf('sha256', bytes)),
  );
  expect(summary.skipped).toMatchObject([{ reason: 'file-missing' }]);
});

test('a note link finds a unique title, even one that comes later', async () => {
  const link = (text: string) => `<div><a href="evernote:///view/1/s1/x/x/">${text}</a></div>`;
  const { note: find } = await importEnex(
    note('A', link('Later') + link('Twin') + media('mine'), resource('mine', 'a.png')),
    note('Later', media('other'), resource('other', 'b.png')),
    note('Twin', ''),
    note('Twin', ''),
  );
  expect(find('A').text).toContain('[Later](→Later)\n[Twin](evernote:///view/1/s1/x/x/)');
  expect(find('A').files[0]?.sha256).toBe(hashOf('sha256', 'mine'));
});

test('a title past the limit is shortened, and kept whole in the body', async () => {
  const title = '🌱'.repeat(300);
  const { notes } = await importEnex(note(title, 'Text'));
  expect(notes).toMatchObject([{ title: `${'🌱'.repeat(254)}…`, body: `${title}\n\nText` }]);
});

test('a file that is cut off gives its whole notes, and the rest can follow', async () => {
  const whole = enex(note('A', 'a'), note('B', 'b'));
  const { device, summary } = await imported([file('x.enex', whole.slice(0, -40))]);
  expect(summary).toMatchObject({ status: 'failed', imported: 1, failure: { code: 'cut-off' } });

  await importInto(device, [file('x.enex', whole)]);
  expect(await device.titles()).toEqual(['A', 'B']);
});

test('very wide and very deep notes arrive', async () => {
  const { note: find } = await importEnex(
    note('Wide', '<a href="https://example.org">a</a> <b>b</b> '.repeat(20_000)),
    note('Deep', `${'<div><span>'.repeat(10_000)}bottom`),
  );
  expect(find('Wide').body.split('**b**')).toHaveLength(20_001);
  expect(find('Deep').body).toBe('bottom');
});
