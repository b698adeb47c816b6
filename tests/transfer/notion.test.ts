import { expect, test } from 'vitest';
import { file, imported, zipped } from './support';

const id = (digit: string) => digit.repeat(32);
const EXPORT = 'Export-00000000-0000-0000-0000-000000000000';

test('parts are merged, and a database becomes a table linked to its rows', async () => {
  const { note, notes, summary } = await imported([
    file(
      'download.zip',
      zipped({
        [`${EXPORT}-Part-1.zip`]: zipped({
          [`${EXPORT}/Home ${id('1')}.md`]: `# Home: all of it\n\n<aside>\n💡 Tip\n\n</aside>\n\n- [x]  Done\n\n[Books](Books%20${id('2')}.md) ![](Home/a%2520(1).png)`,
          [`${EXPORT}/Books ${id('2')}.csv`]: 'Name\r\nDune\r\n',
          [`${EXPORT}/Books ${id('2')}_all.csv`]: `\ufeffName,Tags,Shelf\r\nDune ,"old, sf",Home (Home%20${id('1')}.md)\r\nDune,film,\r\nNo | page,,\r\n\r\n`,
          [`${EXPORT}/index.html`]: '<html>',
        }),
        [`${EXPORT}-Part-2.zip`]: zipped({
          [`${EXPORT}/Books/Dune ${id('3')}.md`]: '# Dune\n\nTags: film\n\nNote: prose',
          [`${EXPORT}/Books/Dune ${id('4')}.md`]:
            '# Dune\n\nShelf: top\nleft\nTags: old, sf\n\n![](Dune/lost.png)',
          [`${EXPORT}/Home/a%20(1).png`]: 'png',
          [`${EXPORT}/Home/other.zip`]: zipped({ 'x.md': 'x' }),
        }),
      }),
    ),
  ]);

  expect(notes.map(({ title }) => title)).toEqual([
    'Books',
    'Dune',
    'Dune',
    'Home: all of it',
    'Imported files',
  ]);
  expect(note('Home: all of it').text).toBe(
    '> [!note]\n> 💡 Tip\n\n- [x] Done\n\n[Books](→Books) ![](→a%20(1).png)',
  );
  expect(note('Books').text).toBe(
    '| Name | Tags | Shelf |\n| --- | --- | --- |\n| [Dune](→Dune) | old, sf | [Home](→Home: all of it) |\n| [Dune](→Dune) | film |  |\n| No \\| page |  |  |',
  );
  expect(notes.flatMap(({ tagNames }) => tagNames)).toEqual(['old', 'sf', 'film']);
  expect(summary.skipped).toMatchObject([{ item: 'lost.png', reason: 'file-missing' }]);
  const film = notes.find(({ tagNames }) => tagNames.includes('film'));
  expect(film).toMatchObject({ place: 'Books', body: '- **Tags:** film\n\nNote: prose' });
  expect(note('Books').body).toContain(`${film?.id}) | film`);
});

test('an HTML page keeps its properties, formulas, checkboxes and toggles', async () => {
  const html = `<html><head><title>Maths</title><style>p{}</style></head><body>
    <table class="properties"><tr><th>Tags</th><td><span class="selected-value">a</span><span class="selected-value">b</span></td></tr></table>
    <div class="page-body"><a href="#1-2">Top</a><h2 id="1-2">A b</h2><ol start="1"><li>One</li></ol><ol start="2"><li>Two</li></ol>
    <ul class="to-do-list"><li><div class="checkbox checkbox-on"></div> <span>Done</span></li></ul>
    <figure class="equation"><math><mi>x</mi><annotation>x^2\n \n+1</annotation></math><span>x2</span></figure>
    <ul class="toggle"><li><details><summary><b>More</b></summary><p><mark class="highlight-red">Red</mark></p></details></li></ul></div>`;
  const { note } = await imported([file(`Maths ${id('1')}.html`, html)]);
  expect(note('Maths').tagNames).toEqual(['a', 'b']);
  expect(note('Maths').body).toBe(
    '- **Tags:** a, b\n\n[Top](#a-b)\n\n## A b\n\n1. One\n2. Two\n\n- [x] Done\n\n$$\nx^2\n+1\n$$\n\n<details>\n<summary>More</summary>\n\nRed\n\n</details>',
  );
});
