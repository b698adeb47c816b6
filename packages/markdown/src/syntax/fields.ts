// Reads the flat part of YAML that front matter nearly always is, with the place of every value,
// so that one can be changed and the rest left as written. It guesses at nothing else.
import { FRONT_MATTER } from './patterns';

interface Place {
  from: number;
  to: number;
}

export interface Scalar extends Place {
  text: string;
  quote: '' | '"' | "'";
}

export type FieldValue =
  /** An empty one has no length, and stands directly after the colon. */
  | ({ shape: 'scalar' } & Scalar)
  /** `[a, b]` is inline, and its place has the brackets. Otherwise each item has a line. */
  | ({ shape: 'list'; isInline: boolean; items: Scalar[] } & Place)
  /** Nested, spread over lines, or broken. */
  | { shape: 'other'; source: string };

/** Its place is whole lines, without the last one's end. */
export interface Field extends Place {
  /** Empty for lines that belong to no name. */
  name: string;
  nameEnd: number;
  /** Just after the colon. */
  colonEnd: number;
  value: FieldValue;
}

interface Line extends Place {
  text: string;
}

const QUOTED = /^(?:"(?:[^"\\]|\\.)*"|'(?:[^']|'')*')/;
const NAME =
  /^("(?:[^"\\]|\\.)*"|'(?:[^']|'')*'|[^\s"'#[\]{},&*!|>%@`](?:(?!:[ \t]|[ \t]#).)*?)[ \t]*:(?=[ \t]|$)/;
const NOTHING = /^[ \t]*(?:#.*)?$/;
/** What may follow a value on its line. */
const REST = /^(?:[ \t]+#.*|[ \t]*)$/;
/** To YAML a list in a list, but whoever writes it means a link. */
const BARE_LINK = /^\[\[[^[\]]+\]\]/;
const NOT_PLAIN = /^(?:["'#[\]{},&*!|>%@`]|[-?:](?:[ \t]|$))|:(?:[ \t]|$)/;

function unquoted(source: string): string | undefined {
  if (source.startsWith("'")) return source.slice(1, -1).replace(/''/g, "'");
  if (!source.startsWith('"')) return source;
  try {
    return JSON.parse(source.replace(/\t/g, '\\t')) as string;
  } catch {
    return undefined;
  }
}

/** The value that `text` starts with. `from` is where `text` stands in the note. */
function readScalar(text: string, from: number, isInList = false): Scalar | undefined {
  const quoted = QUOTED.exec(text)?.[0];
  const link = BARE_LINK.exec(text)?.[0];
  const end = text.search(isInList ? /[ \t]#|[,[\]{}]|$/ : /[ \t]#|$/);
  const source = quoted ?? link ?? text.slice(0, end).replace(/[ \t]+$/, '');
  const value = unquoted(source);
  if (!source || value === undefined || (!quoted && !link && NOT_PLAIN.test(source)))
    return undefined;
  const quote = quoted ? (quoted.startsWith('"') ? '"' : "'") : '';
  return { from, to: from + source.length, text: value, quote };
}

const skipSpace = ({ text, from }: Line, position: number) =>
  position + text.slice(position - from).search(/[^ \t]|$/);
const restOf = ({ text, from }: Line, position: number) => text.slice(position - from);

function scalarToEnd(line: Line, from: number): Scalar | undefined {
  const scalar = readScalar(restOf(line, from), from);
  return scalar && REST.test(restOf(line, scalar.to)) ? scalar : undefined;
}

function readInlineList(line: Line, from: number): FieldValue | undefined {
  const items: Scalar[] = [];
  let position = skipSpace(line, from + 1);
  while (!restOf(line, position).startsWith(']')) {
    const item = readScalar(restOf(line, position), position, true);
    if (!item) return undefined;
    items.push(item);
    position = skipSpace(line, item.to);
    if (restOf(line, position).startsWith(',')) position = skipSpace(line, position + 1);
    else if (!restOf(line, position).startsWith(']')) return undefined;
  }
  const to = position + 1;
  return REST.test(restOf(line, to))
    ? { shape: 'list', isInline: true, items, from, to }
    : undefined;
}

function readListLines(lines: Line[]): FieldValue | undefined {
  const dash = /^ *- /.exec(lines[0]?.text ?? '')?.[0];
  const items: Scalar[] = [];
  for (const line of lines) {
    const item =
      dash &&
      line.text.startsWith(dash) &&
      scalarToEnd(line, skipSpace(line, line.from + dash.length));
    if (!item) return undefined;
    items.push(item);
  }
  const [from = 0, to = 0] = [lines[0]?.from, lines.at(-1)?.to];
  return { shape: 'list', isInline: false, items, from, to };
}

function readValue(first: Line, colonEnd: number, below: Line[]): FieldValue | undefined {
  if (REST.test(restOf(first, colonEnd)))
    return below.length > 0
      ? readListLines(below)
      : { shape: 'scalar', from: colonEnd, to: colonEnd, text: '', quote: '' };
  if (below.length > 0) return undefined;
  const from = skipSpace(first, colonEnd);
  const scalar = scalarToEnd(first, from);
  if (scalar) return { shape: 'scalar', ...scalar };
  return restOf(first, from).startsWith('[') ? readInlineList(first, from) : undefined;
}

/** Each line at the margin with those that hang from it. Comments and blank lines are left out. */
function entriesOf(yaml: string, start: number): [Line, ...Line[]][] {
  const entries: [Line, ...Line[]][] = [];
  let from = start;
  for (const text of yaml.split('\n')) {
    const line = { text, from, to: from + text.length };
    from = line.to + 1;
    const last = entries.at(-1);
    // In a block of text, an indented `#` is text.
    const isText = !!last && /^[ \t]+\S/.test(text) && /:[ \t]+[|>]/.test(last[0].text);
    if (NOTHING.test(text) && !isText) continue;
    if (last && /^(?:[ \t\]}]|-(?:[ \t]|$))/.test(text)) last.push(line);
    else entries.push([line]);
  }
  return entries;
}

/** The fields of the front matter that `note` starts with, if it has any. */
export function readFields(note: string): Field[] | undefined {
  const yaml = FRONT_MATTER.exec(note)?.groups?.fields;
  if (yaml === undefined) return undefined;
  const names = new Set<string>();
  return entriesOf(yaml, note.indexOf(yaml, '---\n'.length)).map(([first, ...below]) => {
    const [head = '', written = ''] = NAME.exec(first.text) ?? [];
    const name = unquoted(written) ?? written;
    const [from, to] = [first.from, (below.at(-1) ?? first).to];
    const colonEnd = from + head.length;
    // YAML allows a name only once.
    const value = name && !names.has(name) ? readValue(first, colonEnd, below) : undefined;
    names.add(name);
    const source = note.slice(colonEnd, to).replace(/^ *\n|^ +/, '');
    const nameEnd = from + written.length;
    return { from, to, name, nameEnd, colonEnd, value: value ?? { shape: 'other', source } };
  });
}

/** A value as text, with commas between a list's items. */
export function textOfValue({ value }: Field): string {
  if (value.shape === 'list') return value.items.map(({ text }) => text).join(', ');
  return value.shape === 'scalar' ? value.text : value.source;
}
