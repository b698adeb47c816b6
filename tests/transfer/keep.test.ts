import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { file, imported, tarred } from './support';

const json = (note: object) => JSON.stringify({ isTrashed: false, ...note });

test('a Takeout in any language keeps lists, labels, media and states', async () => {
  const takeout = await tarred({
    'Takeout/Notes de Google/a.json': json({
      title: 'Shop',
      listContent: [{ text: 'Milk', isChecked: true }, { text: '*Eggs*' }],
      labels: [{ name: 'home' }],
      isPinned: true,
      attachments: [{ filePath: '1.2.jpeg' }, { filePath: 'lost.3gp' }],
      createdTimestampUsec: 1577836800000000,
      userEditedTimestampUsec: 0,
    }),
    'Takeout/Notes de Google/a.html': '<html>',
    'Takeout/Notes de Google/1.2.jpg': 'jpg',
    'Takeout/Notes de Google/Labels.txt': 'home\nunused',
    'Takeout/Notes de Google/b.json': json({
      textContent: '# one\n#two',
      isArchived: true,
      annotations: [{ url: 'https://example.org', title: 'Site' }],
    }),
    'Takeout/Notes de Google/c.json': json({
      title: 'Bold',
      isTrashed: true,
      textContent: 'a',
      textContentHtml: '<p><span style="font-weight:700">a</span></p>',
    }),
    'Takeout/Notes de Google/d.json': '{"isTrashed": fal',
    'Takeout/Photos/x.json': '{}',
  });
  const { note, notes, summary } = await imported([file('takeout.tgz', gzipSync(takeout))]);

  expect(notes).toHaveLength(4);
  expect(note('Imported files').text).toBe('- [d.json](→d.json)');
  expect(note('Shop')).toMatchObject({
    text: '- [x] Milk\n- [ ] \\*Eggs\\*\n\n![1.2.jpg](→1.2.jpg)',
    tagNames: ['home'],
    pinned: true,
    updatedAt: '2020-01-01T00:00:00.000Z',
  });
  expect(note('')).toMatchObject({
    body: '\\# one\n#two\n\n- [Site](https://example.org)',
    place: 'Google Keep/Archive',
    tagNames: ['two'],
  });
  expect(note('Bold')).toMatchObject({ body: '**a**', deletedAt: expect.any(String) as string });
  expect(summary.skipped.map(({ reason }) => reason)).toEqual(['unreadable', 'file-missing']);
});
