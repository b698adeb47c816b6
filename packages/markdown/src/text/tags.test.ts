import { expect, test } from 'vitest';
import { renderPublicHtml } from '../public';
import { findAliases } from './aliases';
import { findTags, rewriteTags, tagBeingTyped } from './tags';

const renderedTags = (markdown: string) =>
  Array.from(renderPublicHtml(markdown, []).matchAll(/data-tag="(.*?)"/g), ([, name]) => name);

test.each([
  ['#a, #b/c. #Été! #日本語，#x #📚 #to-do_2 #2a', 'a b/c Été 日本語 📚 to-do_2 2a'],
  ['**#a** _#b_ ==#c== ~~#d~~ #e/ #f#g', 'a b c d e f'],
  ['# Title #a\n## B ##\n>#b\n- [ ] #c\n\n|#d|\n|-|\n|#e|', 'a b c d e'],
  ['#123 #1/2 # a ##b C# x#y \\#z &#35; #\ufe0f\u20e3 #-', ''],
  ['`a #b` ``c\n#d`` $x #e$ $$ #f $$ costs $5 #g or $6', 'g'],
  ['```\n#a\n```\n~~~\n#b\n~~~\n$$\n#c\n$$\n\n    #d\n\n\t#e\n\n#f\n    #g', 'f g'],
  ['- a\n    - #a\n\n      #b\n\n          #c\n- ```\n  #d\n  ```\n\n>     #e', 'a b'],
  ['https://x.org/#a https://x.org/_#b [c #d](#e) [[F #g]] [[|#m]] ![h #i](:/j)\n\n[k]: #l', ''],
  ['<b style="color: #fff">#abc #a</b> <code>#b</code> <!-- #c -->', 'a'],
  ['<style>\n\n#id { color: #abc }\n</style>\n\n<div>\n#a\n</div>\n\n#b', 'b'],
  ['---\ncouleur préférée: #fff\n---\n#a[^1]\n\n[^1]: x\n\n    #b', 'a b'],
  [`#${'a'.repeat(256)}`, ''],
])('the scan and the renderer find the same tags in %j', (markdown, names) => {
  expect(
    findTags(markdown)
      .map(({ name }) => name)
      .join(' '),
  ).toBe(names);
  expect(renderedTags(markdown).join(' ')).toBe(names);
});

test('on a public page a tag leads nowhere', () => {
  expect(renderPublicHtml('#a', [])).toBe('<p><a class="hashtag" data-tag="a">#a</a></p>\n');
});

test.each([
  ['Call #x\nMum', 'Call\nMum'],
  ['#x #a #x #b #x', '#a #b'],
  ['One\n#x\nTwo', 'One\nTwo'],
  ['Buy #x today, **#x**', 'Buy x today, **x**'],
  ['- [ ] #x\n- a #x  \n`#x`', '- [ ] \n- a  \n`#x`'],
])('removing a tag from %j keeps the words around it', (markdown, expected) => {
  expect(rewriteTags(markdown, (name) => (name === 'x' ? null : name))).toBe(expected);
});

test('a tag that is being typed may be empty, or end in a slash', () => {
  expect(['a #', '#b/', 'C#', '#a b'].map(tagBeingTyped)).toEqual(['', 'b/', undefined, undefined]);
});

test.each(['aliases: [A, "B, c"]', 'alias: A, "B, c"', "aliases:\n  - A\n- 'B, c'\ntags:\n- d"])(
  'aliases are read from %j',
  (fields) => {
    expect(findAliases(`---\n${fields}\n---\naliases: no`)).toEqual(['A', 'B, c']);
  },
);
