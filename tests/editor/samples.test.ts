import { findTags } from '@shn/markdown/text';
import { expect, test } from 'vitest';
import { sampleNotes, SAMPLES } from '../transfer/sample-notes';
import { editorsReading, previewsReading } from './readings';

test.each([
  ['- [ ] \n- [x] a\n- [ ]', 'list item task item task item task'],
  ['> [!note]\n> <img src="a">\n\n> [!tip] #a\n> ---', 'quote html quote #a hr'],
  ['> <img src="a" />\n> [[Raw]]\n\n[[Link]]', 'quote html [[Link]]'],
  [
    'a[^1]\n[^1]: word\n[^2]: [[A]] b\n\n    - c\n\n[[B]]',
    'footnote footnote [[A]] list item [[B]]',
  ],
  ['%%\n- [ ] a\n```\n%%\n# b %% [[C]] %% [[D]]', 'h1 [[D]]'],
  ['%% a %% [[B]]\n\n%% never closed\n\n# c', '[[B]] h1'],
  [
    '- a\n\n  $$\n  x\n  - y\n  $$\n- b\n\n> $$\n> x\n> =\n> $$',
    'list item formula item quote formula',
  ],
])('the editor and Preview read %j alike', (body, reading) => {
  expect(previewsReading(body).join(' ')).toBe(reading);
  expect(editorsReading(body).join(' ')).toBe(reading);
});

test.skipIf(!SAMPLES)('the editor, Preview and the index agree on every real note', async () => {
  const notes = await sampleNotes();
  expect(notes.length).toBeGreaterThan(0);
  for (const { name, body } of notes) {
    const reading = previewsReading(body);
    expect.soft(editorsReading(body), name).toEqual(reading);
    // A tag in a comment counts, but Preview shows no comment.
    if (body.includes('%%')) continue;
    const indexed = findTags(body).map((tag) => `#${tag.name}`);
    expect.soft(indexed, name).toEqual(reading.filter((part) => part.startsWith('#')));
  }
});
