/** A value ends at a tab or a line's end. One that holds either stands in quotes, with its own doubled. */
const VALUE = /(?:"((?:[^"]|"")*)"|([^\t\n]*))(\t|\n|$)/gy;

/** The rows of a spreadsheet's range on the clipboard, or nothing if it holds other text. */
export function rangeIn(text: string, html: string): string[][] | undefined {
  if (!/\S\t|\t.*\n/.test(text) && !(text && /<table\b/i.test(html))) return undefined;
  const rows: string[][] = [[]];
  for (const [, quoted, plain = '', end] of text
    .replace(/\r\n?/g, '\n')
    .replace(/\n$/, '')
    .matchAll(VALUE)) {
    rows.at(-1)?.push(quoted?.replace(/""/g, '"') ?? plain);
    if (!end) break;
    if (end === '\n') rows.push([]);
  }
  return rows;
}
