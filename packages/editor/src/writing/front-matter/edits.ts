// Each edit is of one field's own characters, and as few of them as will do: in a live note,
// what it leaves alone is free for someone else to change at the same time.
import type { ChangeSpec, Text } from '@codemirror/state';
import { changeBetween, type Field, type Scalar } from '@shn/markdown';
import type { Span } from '../span';
import { NO_STYLE, written } from './values';

const NAME = /^[\p{L}\w][\p{L}\p{M}\w -]*$/u;

/** Why a field cannot have this name, as the label that says so. */
export function faultOfName(name: string, fields: Field[]): 'nameTaken' | 'nameRule' | undefined {
  if (!NAME.test(name)) return 'nameRule';
  return fields.some((field) => field.name === name) ? 'nameTaken' : undefined;
}

function replacing(doc: Text, { from, to }: Span, text: string): ChangeSpec {
  const change = changeBetween(doc.sliceString(from, to), text);
  return { ...change, from: from + change.from, to: from + change.to };
}

/** Quotes that come or go are changes of their own, so the text between them is not written anew. */
function rewriting(doc: Text, { from, to, quote }: Scalar, yaml: string): ChangeSpec {
  const next = /^["']/.exec(yaml)?.[0] ?? '';
  const inner = { from: from + quote.length, to: to - quote.length };
  return [
    replacing(doc, { from, to: inner.from }, next),
    replacing(doc, inner, yaml.slice(next.length, yaml.length - next.length)),
    replacing(doc, { from: inner.to, to }, next),
  ];
}

/** Removes an item's line, but not a comment on it. */
function removingLine(doc: Text, item: Scalar): ChangeSpec {
  const line = doc.lineAt(item.from);
  const comment = doc.sliceString(item.to, line.to).indexOf('#');
  if (comment < 0) return { from: line.from - 1, to: line.to };
  return { from: line.from + line.text.indexOf('-'), to: item.to + comment };
}

/** Gives a field a value that is written on its own line, or with `''`, none. */
export function setValue(doc: Text, { value, colonEnd }: Field, yaml: string): ChangeSpec {
  if (value.shape === 'other') return [];
  const afterColon = { from: colonEnd, insert: yaml && ` ${yaml}` };
  if (value.shape === 'list' && !value.isInline)
    return [afterColon, value.items.map((item) => removingLine(doc, item))];
  if (!yaml) return { from: colonEnd, to: value.to };
  if (value.from < value.to)
    return value.shape === 'scalar' ? rewriting(doc, value, yaml) : replacing(doc, value, yaml);
  const hasOnlySpace = doc.sliceString(colonEnd, colonEnd + 2) === ' \n';
  return hasOnlySpace ? { from: colonEnd + 1, insert: yaml } : afterColon;
}

export const itemsOf = ({ value }: Field): Scalar[] => (value.shape === 'list' ? value.items : []);

/** A new item is written like the last one. */
export function addItem(doc: Text, field: Field, text: string): ChangeSpec {
  const { value } = field;
  const last = itemsOf(field).at(-1);
  const isInline = value.shape === 'list' && value.isInline;
  const yaml = written(text, { ...NO_STYLE, quote: itemQuote(field) }, isInline);
  if (isInline) return { from: last?.to ?? value.from + 1, insert: last ? `, ${yaml}` : yaml };
  if (last) {
    const line = doc.lineAt(last.from);
    return { from: line.to, insert: `\n${line.text.slice(0, last.from - line.from)}${yaml}` };
  }
  return [setValue(doc, field, ''), { from: field.to, insert: `\n  - ${yaml}` }];
}

/** The quotes that a list's items have by habit, and not by need. */
function itemQuote(field: Field): Scalar['quote'] {
  const [first] = itemsOf(field);
  return first && written(first.text, NO_STYLE, true) === first.text ? first.quote : '';
}

export function setItem(doc: Text, field: Field, item: Scalar, text: string): ChangeSpec {
  const isInline = field.value.shape === 'list' && field.value.isInline;
  return rewriting(doc, item, written(text, { ...NO_STYLE, quote: itemQuote(field) }, isInline));
}

export function removeItem(doc: Text, field: Field, item: Scalar): ChangeSpec {
  const { value } = field;
  if (value.shape !== 'list') return [];
  if (!value.isInline) return removingLine(doc, item);
  const index = value.items.indexOf(item);
  const [before, after] = [value.items[index - 1], value.items[index + 1]];
  if (after) return { from: item.from, to: after.from };
  return before ? { from: before.to, to: item.to } : { from: value.from + 1, to: value.to - 1 };
}

export const rename = (doc: Text, { from, nameEnd }: Field, name: string): ChangeSpec =>
  replacing(doc, { from, to: nameEnd }, name);

/** After the last field, or as the note's first. */
export function addField(fields: Field[], name: string): ChangeSpec {
  const last = fields.at(-1);
  return last
    ? { from: last.to, insert: `\n${name}:` }
    : { from: 0, insert: `---\n${name}:\n---\n` };
}

/** `end` is that of the front matter, which goes with its last field unless it has comments. */
export function removeField(doc: Text, fields: Field[], field: Field, end: number): ChangeSpec {
  if (field !== fields[0]) return { from: field.from - 1, to: field.to };
  const below = doc.sliceString(field.to, end);
  if (below.trim() === '---') return { from: 0, to: Math.min(doc.length, end + 1) };
  // Front matter must start with a field.
  return { from: '---\n'.length, to: field.to + (/^\s*\n/.exec(below)?.[0].length ?? 0) };
}
