/** Makes a text of about this many characters. */
export type Shape = (length: number) => string;

const repeated =
  (unit: string): Shape =>
  (length) =>
    unit.repeat(length / unit.length);

const numbered =
  (unit: (n: number) => string): Shape =>
  (length) => {
    let text = '';
    for (let n = 0; text.length < length; n++) text += unit(n);
    return text;
  };

const around =
  (opening: string, closing: string): Shape =>
  (length) =>
    `${repeated(opening)(length / 2)}a${repeated(closing)(length / 2)}`;

/** Texts on which a careless reader of Markdown takes quadratic time or memory, or overflows its stack. */
export const AWKWARD_MARKDOWN: Record<string, Shape> = {
  'quotes in quotes': repeated('> '),
  'lists in lists': repeated('- > '),
  'emphasis in emphasis': around('*a ', ' a*'),
  'a run of stars': (length) => `a ${repeated('*')(length)}`,
  'underscores in a word': repeated('a_'),
  'open tags': repeated('<'),
  'open wiki link': (length) => `[[${repeated('a')(length)}`,
  'addresses without end': repeated('a@b.'),
  'end tags that match nothing': around('<b>', '</i>'),
  'a wide table of short rows': (length) =>
    ['|a', '\n', '|-', '\n', 'a\n']
      .map((unit) => (unit === '\n' ? unit : repeated(unit)(length / 3)))
      .join(''),
  'braces in formulas': numbered(() => `$${around('{', '}')(9000)}$ `),
  footnotes: numbered((n) => `A fact that needs a source.[^${n}]\n\n[^${n}]: Its source.\n\n`),
  'link definitions': numbered((n) => `[${n}]: https://example.org/${n}\n\nSee [${n}].\n\n`),
};

export const AWKWARD_ENML: Record<string, Shape> = {
  'quotes in quotes': numbered(() => around('<blockquote>a', '</blockquote>')(20_000)),
  'lists in lists': numbered(() => around('<ul><li>a', '</li></ul>')(10_000)),
  'elements that never close': repeated('<div><b>a'),
};
