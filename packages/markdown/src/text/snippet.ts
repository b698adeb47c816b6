const SNIPPET_LENGTH = 160;
const FIRST_LINE_LENGTH = 100;
const LEAD_LENGTH = 36;
const SCANNED_LENGTH = 600;
export const FRONT_MATTER =
  /^---\n(?:\n(?=kanban-plugin:))?[\w\u00c0-\uffff-][\w\u00c0-\uffff -]*:[^]{0,4000}?\n---(?:\n|$)/;

// A label may hold escapes and one level of brackets, and a target one level of parentheses.
const LABEL = String.raw`\[((?:\\.|[^[\]\\]|\[[^[\]]*\])*)\]`;
const TARGET = String.raw`\((?:<[^<>\n]*>)?(?:\\.|[^()\\\n]|\([^()\n]*\))*\)`;
const CUT_LINK = new RegExp(String.raw`(!?)${LABEL}\((?:[^()\n]|\([^()\n]*\))*(?:\([^()\n]*)?$`);
const EMPHASIS = /(?<!\\)(\*{1,3}|~~|==|`)(\S(?:[^*~=`\n]*\S)?)\1/g;
/** A long line that plain words go on from was wrapped by its writer. */
const WRAPPED = /^([^#|\n].{59,})\n(?=[A-Za-z\u00c0-\u06ff])(?!https?:)/gm;
const ADDRESS = /\bhttps?:\/\/(?:www\.)?([\w.:-]*\w)(?:[/?#](?:[!-~]*[\w/=#-])?)?/g;

const PLAIN_FORMS: [RegExp, string][] = [
  [/^```mermaid\n[^`]*|<!--[^]*?-->/gm, ''],
  [/^ *(?:`{3,}.*|~{3,}.*|\$\$|[-|:=*_ ]{3,})$/gm, ''],
  [WRAPPED, '$1 '],
  [/^[ \t>]*(?:#{1,6} |(?:[-*+]|\d+[.)]) (?:\[[ xX/-]\](?: |$))?|\[!\w+\][+-]?)?/gm, ''],
  [new RegExp(`!${LABEL}${TARGET}`, 'g'), ''],
  [/!?\[\[(?:[^[\]|]*\|)?([^[\]]*)\]\](?!\(\w*:)/g, '$1'],
  [new RegExp(`${LABEL}${TARGET}`, 'g'), '$1'],
  [/<(https?:[^\s<>]*)>|(?<!\\)<\/?[a-z][^<>]*>/g, '$1'],
  // Twice, since one may stand inside another.
  [EMPHASIS, '$2'],
  [EMPHASIS, '$2'],
  [/\b(_{1,2})([^_\n]+)\1\b/g, '$2'],
  [/(?:^| )\^[A-Za-z\d-]+$/gm, ''],
  [/\[\^[^\s[\]]+\]:?/g, ''],
  [/\\([!-/:-@[-`{-~])/g, '$1'],
];

/** The start of some Markdown as one line of plain text. */
export function snippetOf(markdown: string): string {
  return inOneLine(plainLinesOf(markdown));
}

/** The same for a list of notes, where an address is only its site. */
export function previewOf(markdown: string): string {
  return inOneLine(withShortAddresses(plainLinesOf(markdown)));
}

/** The start of a note as lines of plain text, where there is room for several. */
export function previewLinesOf(markdown: string): string[] {
  return withShortAddresses(plainLinesOf(markdown)).map((line) => oneLine(line, SCANNED_LENGTH));
}

/** For a note without a title: its first line that has text, and a preview of what follows. */
export function openingOf(markdown: string): { firstLine: string; snippet: string } {
  const [first = '', ...rest] = plainLinesOf(markdown);
  return {
    firstLine: oneLine(first, FIRST_LINE_LENGTH),
    snippet: inOneLine(withShortAddresses(rest)),
  };
}

/** What a note goes by: its title, or else its first line. */
export function noteName({ title, body }: { title: string; body: string }): string {
  return title || openingOf(body).firstLine;
}

function plainLinesOf(markdown: string): string[] {
  const body = markdown.replace(FRONT_MATTER, '');
  const start = body.length < SCANNED_LENGTH ? body : cutShort(body);
  return PLAIN_FORMS.reduce((text, [markup, plain]) => text.replace(markup, plain), start)
    .split('\n')
    .filter((line) => /[^\s|]/.test(line));
}

/** Of a link that the cut runs through, only its label stays. */
function cutShort(body: string): string {
  return body
    .slice(0, SCANNED_LENGTH)
    .replace(CUT_LINK, (_link, isPicture: string, label: string) => (isPicture ? '' : label));
}

const withShortAddresses = (lines: string[]) =>
  lines.map((line) => (line.includes('://') ? line.replace(ADDRESS, '$1') : line));

/** A dot keeps headings, items and rows apart, unless their own punctuation does. */
function inOneLine(lines: string[]): string {
  let text = '';
  for (const line of lines) {
    if (text.length > SNIPPET_LENGTH) break;
    const isClosed = !text || '.,:;!?…。，、：；！？،؛؟'.includes(text.slice(-1));
    text += (isClosed ? ' ' : ' · ') + oneLine(line, SNIPPET_LENGTH);
  }
  return oneLine(text, SNIPPET_LENGTH).replace(/ · ?$| $/, '');
}

function oneLine(text: string, length: number): string {
  return text
    .replace(/[\s|]+/g, ' ')
    .trim()
    .slice(0, length)
    .replace(/[\ud800-\udbff]$/, '');
}

/** Plain text from shortly before `position` on, starting no earlier than its line. */
export function excerptAround(markdown: string, position: number): string {
  const lineStart = markdown.lastIndexOf('\n', position) + 1;
  const from = Math.max(lineStart, position - LEAD_LENGTH);
  const lead = markdown.slice(from, position);
  const rest = markdown.slice(position, position + SCANNED_LENGTH);
  if (from === lineStart) return snippetOf(lead + rest);
  return `…${snippetOf(lead.replace(/^\S*\s|^[\udc00-\udfff]/, '') + rest)}`;
}
