const ADDRESS = /https?:\/\/[^\s<>[\]`\\]*[^\s<>[\]`\\*_~.,]/;
// Each alternative starts with its character, so that plain text is passed over quickly.
const SYNTAX =
  /[\\*`[\]~$]|_(?<![a-z0-9]_)|_(?![a-z0-9])|<(?=[a-z/!?])|&(?=#?\w+;)|=(?==)|=(?<===)|%(?=%)/;
// An address is matched only to be stepped over: a backslash would become part of its link.
const INLINE_SYNTAX = new RegExp(`(${ADDRESS.source})|${SYNTAX.source}`, 'gi');

/** Text that reads the same once rendered, anywhere but at the start of a line. */
export function escapeInline(text: string): string {
  return text.replace(INLINE_SYNTAX, (match, address?: string) => address ?? `\\${match}`);
}

/** Keeps a line from starting a heading, quote, list, rule, table or code block. */
export function escapeLineStart(line: string): string {
  return line
    .replace(/^[ \t]+/, (indent) => indent.replaceAll('\t', '    ').replaceAll(' ', '\u00a0'))
    .replace(/^(?=#{1,6}(\s|$)|>|[-+](\s|$)|[-=|:][-=|: ]*$)/, '\\')
    .replace(/^(\d{1,9})(?=[.)](\s|$))/, '$1\\');
}

export function fromPlainText(text: string): string {
  return text
    .split(/\r\n?|\n/)
    .map((line) => escapeLineStart(escapeInline(line.trimEnd())))
    .join('\n');
}

export function oneLine(text: string): string {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .join(' ');
}

export function destination(url: string): string {
  return url
    .trim()
    .replace(/[\s<>\\]/g, encodeURIComponent)
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');
}

/** `label` is plain text. */
export function link(label: string, url: string): string {
  return `[${escapeInline(oneLine(label))}](${destination(url)})`;
}

/** The `#anchor` of a heading, as this app and Joplin spell it. */
export function anchorTo(heading: string): string {
  const words = heading.replace(/[!-,./:-@[-^`{-~]/g, '').trim();
  return words && `#${words.toLowerCase().replace(/\s/g, '-')}`;
}

function backticksAround(code: string, atLeast: number): string {
  const longest = (code.match(/`+/g) ?? []).reduce((most, run) => Math.max(most, run.length), 0);
  return '`'.repeat(Math.max(atLeast, longest + 1));
}

export function inlineCode(code: string): string {
  const [ticks, padding] = [backticksAround(code, 1), code.includes('`') ? ' ' : ''];
  return ticks + padding + code + padding + ticks;
}

export function codeBlock(code: string, language = ''): string {
  const fence = backticksAround(code, 3);
  return `${fence}${language.replace(/[^\w+#.-]/g, '')}\n${code}\n${fence}`;
}

export function indented(markdown: string, width: number): string {
  return markdown.replace(/\n(?=[^\n])/g, `\n${' '.repeat(width)}`);
}

export const checkbox = (isChecked: boolean): string => (isChecked ? '[x] ' : '[ ] ');

export function task(markdown: string, isChecked: boolean): string {
  return `- ${checkbox(isChecked)}${indented(markdown, 2)}`;
}

export function quoted(markdown: string): string {
  return markdown.replace(/^/gm, '> ').replace(/^> $/gm, '>');
}

/** The first row is the header. Cells are Markdown. */
export function table(rows: string[][]): string {
  const width = rows.reduce((most, row) => Math.max(most, row.length), 0);
  const cell = (markdown = '') => markdown.trim().replaceAll('|', '\\|').replace(/\n+/g, '<br>');
  const line = (cells: string[]) => `| ${cells.map(cell).join(' | ')} |`;
  const [header = [], ...rest] = rows;
  const filled = Array.from({ length: width }, (_, column) => header[column] ?? '');
  return [filled, filled.map(() => '---'), ...rest].map(line).join('\n');
}

export function paragraphs(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join('\n\n');
}

/** Where a clipped page came from. */
export function sourceLine(url: string | undefined): string | undefined {
  return url && `Source: ${link(url, url)}`;
}
