import TurndownService from 'turndown';

/** Without any of these, as when it comes from a code editor, the plain text is the better copy. */
const STRUCTURE =
  'a[href], b, strong, i, em, s, del, mark, code, pre, blockquote, img, li, table, h1, h2, h3, h4, h5, h6';

function tableOf(table: HTMLTableElement, converter: TurndownService): string {
  const rows = [...table.rows].map((row) =>
    [...row.cells].flatMap((cell) => [
      converter
        .turndown(cell)
        .replace(/\|/g, '\\|')
        .replace(/\s*\n\s*/g, '<br>'),
      ...Array<string>(cell.colSpan - 1).fill(''),
    ]),
  );
  const width = rows.reduce((widest, row) => Math.max(widest, row.length), 1);
  rows.splice(1, 0, Array<string>(width).fill('---'));
  const lines = rows.map(
    (row) => `| ${Array.from({ length: width }, (_, column) => row[column] ?? '').join(' | ')} |`,
  );
  return `\n\n${lines.join('\n')}\n\n`;
}

function createConverter(): TurndownService {
  const converter = new TurndownService({
    headingStyle: 'atx',
    codeBlockStyle: 'fenced',
    bulletListMarker: '-',
    emDelimiter: '*',
    hr: '---',
    br: '',
  });
  return (
    converter
      .remove(['script', 'style', 'title'])
      .addRule('struck', { filter: ['del', 's'], replacement: (text) => `~~${text}~~` })
      .addRule('marked', { filter: 'mark', replacement: (text) => `==${text}==` })
      .addRule('table', {
        filter: 'table',
        replacement: (_, node) => tableOf(node as HTMLTableElement, converter),
      })
      .addRule('task', {
        filter: (node) => node.matches('li input[type=checkbox]'),
        replacement: (_, node) => ((node as HTMLInputElement).checked ? '[x] ' : '[ ] '),
      })
      .addRule('bareCode', {
        filter: (node) => node.matches('pre:not(:has(> code))'),
        replacement: (_, node) => `\n\n\`\`\`\n${node.textContent.trimEnd()}\n\`\`\`\n\n`,
      })
      // Google Docs wraps all that is copied in a `<b>` that is not bold.
      .addRule('notBold', {
        filter: (node) => node.matches('b') && node.style.fontWeight === 'normal',
        replacement: (text) => text,
      })
      .addRule('item', {
        filter: 'li',
        replacement(text, node) {
          const list = node.parentElement;
          const mark =
            list instanceof HTMLOListElement
              ? `${list.start + [...list.children].indexOf(node)}. `
              : '- ';
          return `${mark}${text
            .trim()
            .replace(/^(\[.\]) +/, '$1 ')
            .replace(/\n(?=.)/g, `\n${' '.repeat(mark.length)}`)}\n`;
        },
      })
  );
}

/** Answers nothing for HTML that has no formatting to keep. Parsing runs and fetches nothing. */
export function htmlToMarkdown(html: string): string | undefined {
  const { body } = new DOMParser().parseFromString(html, 'text/html');
  return body.querySelector(STRUCTURE) ? createConverter().turndown(body) : undefined;
}
