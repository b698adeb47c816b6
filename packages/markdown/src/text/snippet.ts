const SNIPPET_LENGTH = 160;
const FIRST_LINE_LENGTH = 100;
const LEAD_LENGTH = 36;
const SCANNED_LENGTH = 600;
export const FRONT_MATTER =
  /^---\n(?:\n(?=kanban-plugin:))?[\w\u00c0-\uffff-][\w\u00c0-\uffff -]*:[^]{0,4000}?\n---(?:\n|$)/;

const PLAIN_FORMS: [RegExp, string][] = [
  [/^```mermaid\n[^`]*/gm, ''],
  [/^ *(?:`{3,}.*|~{3,}.*|\$\$|[-|:=*_ ]{3,})$/gm, ''],
  [/^[ \t>]*(?:#{1,6} |(?:[-*+]|\d+[.)]) (?:\[[ xX/-]\] )?|\[!\w+\][+-]?)?/gm, ''],
  [/!\[[^[\]]*\]\([^()]*\)|(?<!\\)<\/?[a-z][^<>]*>/g, ''],
  [/!?\[\[(?:[^[\]|]*\|)?([^[\]]*)\]\]/g, '$1'],
  [/\[([^[\]]*)\]\([^()]*\)/g, '$1'],
  [/(\*{1,3}|~~|==|`)(\S(?:[^*~=`\n]*\S)?)\1/g, '$2'],
  [/\b(_{1,2})([^_\n]+)\1\b/g, '$2'],
  [/(?:^| )\^[A-Za-z\d-]+$/gm, ''],
  [/\[\^[^\s[\]]+\]:?/g, ''],
  [/\\([!-/:-@[-`{-~])/g, '$1'],
];

/** The start of a note as one line of plain text, for lists. */
export function snippetOf(markdown: string): string {
  return oneLine(plainStartOf(markdown), SNIPPET_LENGTH);
}

/** For a note without a title: its first line that has text, and a snippet of what follows. */
export function openingOf(markdown: string): { firstLine: string; snippet: string } {
  const [first = '', ...rest] = plainStartOf(markdown)
    .split('\n')
    .filter((line) => /[^\s|]/.test(line));
  return {
    firstLine: oneLine(first, FIRST_LINE_LENGTH),
    snippet: oneLine(rest.join(' '), SNIPPET_LENGTH),
  };
}

/** What a note goes by: its title, or else its first line. */
export function noteName({ title, body }: { title: string; body: string }): string {
  return title || openingOf(body).firstLine;
}

function plainStartOf(markdown: string): string {
  const start = markdown.replace(FRONT_MATTER, '').slice(0, SCANNED_LENGTH);
  return PLAIN_FORMS.reduce((text, [markup, plain]) => text.replace(markup, plain), start);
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
