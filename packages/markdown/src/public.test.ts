import { expect, test } from 'vitest';
import { renderPublicHtml } from './public';

const FILES = [
  { id: 'a', filename: 'a.png', mime: 'image/png' },
  { id: 'b', filename: '<b>.mp4', mime: 'video/mp4' },
];

test.each([
  ['![Pier](:/a)', /<img src="files\/a"/],
  ['![Film](:/b)', /<a href="files\/b">(&lt;|&#60;)b(&gt;|&#62;)\.mp4<\/a>/],
  ['![Gone](:/c)', /<i class="absent">Gone<\/i>/],
  ['![Far](https://example.org/a.png)', /<a href="https:\/\/example.org\/a.png">Far<\/a>/],
  ['<img alt="<script>" title=\' data-remote="javascript:x"\'>', /<i class="absent">&[^<]+<\/i>/],
])('a public page shows %s', (markdown, html) => {
  const urlOf = (id: string) => (id === 'c' ? undefined : `files/${id}`);
  expect(renderPublicHtml(markdown, FILES, urlOf)).toMatch(html);
});
