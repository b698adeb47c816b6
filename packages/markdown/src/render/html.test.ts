import { describe, expect, test } from 'vitest';
import { renderFormula } from '../formulas';
import { renderHtml } from './html';

describe('syntax', () => {
  test.each([
    ['# A', '<h1>A</h1>'],
    ['**提示：**先保存', '<strong>提示：</strong>先保存'],
    ['他说~~“不行”~~就走了', '<del>“不行”</del>就'],
    ['**甲**，乙。**丙**', '<strong>甲</strong>，乙。<strong>丙</strong>'],
    ['见 https://example.com/路径，然后', '>https://example.com/路径</a>，然后'],
    ['Knead it. ^dough\nx^2', 'Knead it. <br>x^2'],
    ['---\nsource: https://example.com/a\n---', '<dd><a href="https://example.com/a">'],
    ['| a |\n| - |\n| 1 |', '<td>1</td>'],
    ['- [/] begun', '<input type="checkbox" data-task="0" data-state="started" disabled>begun'],
    ['1. [-] off', '<input type="checkbox" data-task="0" data-state="cancelled" disabled>off'],
    ['- [?] asked', '<li>[?] asked'],
    ['- [x] done', '<input type="checkbox" data-task="0" checked disabled>done'],
    ['==very **hot**==', '<mark>very <strong>hot</strong></mark>'],
    ['$a_1 * b_2 * c$', '<span class="formula">a_1 * b_2 * c</span>'],
    ['Then\n$$\na\n- b\n$$\nso', '<span class="formula formula-display">a\n- b</span>'],
    ['```js\nconst a\n```', '<span class="hljs-keyword">const</span>'],
    ['```mermaid\nA --> B\n```', '<pre class="diagram">A --&gt; B</pre>'],
    [
      '> [!warning] Hot\n> Careful',
      '<div class="callout hue-amber"><div class="callout-title">Hot',
    ],
    ['> [!TIP]-\n> Hidden', '<summary class="callout-title">Tip</summary>'],
    ['[[Trip#Day 1|go]]', '<a data-title="Trip" data-heading="Day 1">go</a>'],
    ['| a |\n| - |\n| [[Trip\\|go]] |', '<a data-title="Trip">go</a>'],
    ['![[Trip]]', '<a data-title="Trip" data-embed>'],
    ['[a](:/abc#top)', '<a data-id="abc" data-heading="top">a</a>'],
    ['<img src=":/abc" width="20">', '<img data-id="abc" width="20">'],
    ['[a][b]\n\n[b]: https://example.com', '<a href="https://example.com">a</a>'],
    ['[up](#my-top)\n\n# My *top*', '<h1 id="note-my-top">'],
    ['---\ntags:\n  - a\n  - b\n---\n', '<dt>tags</dt><dd>a, b</dd>'],
    ['<details>\n\n*a*\n\n</details>', '<p><em>a</em></p>\n</details>'],
    ['- שלום', '<div dir="rtl"><ul>'],
  ])('%j', (markdown, html) => expect(renderHtml(markdown)).toContain(html));

  test('footnotes are numbered as cited, and come last', () => {
    const text = renderHtml('[^a]: Ay\n[^b]: Bee\n\nOne[^b] two[^a] three[^c]').replace(
      /<.*?>/g,
      '',
    );
    expect(text.split('\n').filter(Boolean)).toEqual(['One1 two2 three[^c]', '1.Bee', '2.Ay']);
  });

  test.each([
    'It costs $5 or $10, and $5-$10 at most.',
    'US$5 and 6$ and $ 7 $',
    'Use $HOME/$USER or ${A}${B}.',
    'If a == b or c == d, and x==1 or y==2',
    'About ~5~10 minutes',
    'The matrix [[1, 2], [3, 4]] and [[ -f a ]]',
    'The [constructor] and [toString]',
    'snake_case_name and 2 * 3 * 4',
  ])('prose stays prose: %s', (prose) => expect(renderHtml(prose)).toBe(`<p>${prose}</p>\n`));

  test('formulas and file addresses need no DOM', () => {
    const html = renderHtml('$a<b$ $\\nope{$ ![x](:/abc)', {
      renderFormula,
      urlOf: (id) => `files/${id}`,
    });
    expect(html).toContain('<mo>&lt;</mo>');
    expect(html).toContain('katex-error');
    expect(html).toContain('<img src="files/abc"');
  });

  test('text that nests very deeply is still shown', () => {
    expect(renderHtml(`${'> '.repeat(6000)}deep`)).toContain('deep');
  });
});

describe("other people's content", () => {
  test.each([
    '<script>alert(1)</script>',
    '<img src=x onerror=alert(1)>',
    '[a](javascript:alert(1))',
    '<a href="jav&#97;script:alert(1)">a</a>',
    '<a href="data:text/html,x">a</a>',
    '<svg onload=alert(1)><style>*{color:red}</style></svg>',
    '<iframe src="https://example.com"></iframe><form><input type=password></form>',
    '![a](https://example.com/a.png) <video src="https://example.com/a.mp4">',
    '<p style="position:fixed;background-color:url(https://example.com)">a</p>',
    '[[a" onclick="alert(1)]] ![a](:/b#"onload="x)',
    '```"><script>\n</script>\n```',
    '---\n<b>: x\na: <script>\n---',
    '$\\href{javascript:alert(1)}{a}$',
  ])('%s neither runs nor fetches', (markdown) => {
    const tags =
      renderHtml(markdown, { renderFormula })
        .match(/<[^>]*>/g)
        ?.join('') ?? '';
    expect(tags).not.toMatch(
      /<(script|svg|style|iframe|form|input|video)|javascript:|position|url\(/,
    );
    expect(tags.replace(/"[^"]*"/g, '')).not.toMatch(/\s(on\w+|src|href)=/);
  });

  test('a note cannot close, name or restyle the page around it', () => {
    expect(renderHtml('</div></main><div id="root" class="shn-editor">a')).toBe(
      '&lt;/main&gt;<div class="">a</div>',
    );
  });
});

test("Obsidian's comments are hidden, and percent signs in prose are not", () => {
  expect(renderHtml('Go %%not yet%% now\n\n%% kanban:settings\n```\n{}\n```\n%%')).toBe(
    '<p>Go  now</p>\n',
  );
  expect(renderHtml('printf("50%% to 60%%")')).toContain('50%% to 60%%');
});

test('a picture takes its width from its name, and an escaped anchor finds its heading', () => {
  expect(renderHtml('![map|300](:/ab)')).toContain('<img data-id="ab" alt="map" width="300">');
  expect(renderHtml('# Caf\u00e9 bar\n\n[x](#Caf%C3%A9%20bar)')).toContain(
    'href="#note-caf\u00e9-bar"',
  );
});

test('a property links to notes, and is otherwise text', () => {
  const html = renderHtml('---\ncast:\n  - "[[Ripley]]"\n  - "*Jones* <b>"\n---\n');
  expect(html).toMatch(/<dd><a [^>]+>Ripley<\/a>, \*Jones\* &lt;b&gt;<\/dd>/);
});
