// What a field's value means, and how one is written so that YAML reads back what was typed.
import { type Field, type Scalar, syntax, textOfValue } from '@shn/markdown';

export const FIELD_KINDS = ['text', 'list', 'date', 'checkbox', 'link'] as const;
export type FieldKind = (typeof FIELD_KINDS)[number];

/** How a value was written, which its next value follows where it can. */
type Style = Pick<Scalar, 'quote' | 'text'>;
export const NO_STYLE: Style = { quote: '', text: '' };

const NUMBER = /^-?(?:0|[1-9]\d*)(?:\.\d*)?$/;
const MOMENT = /^\d{4}-\d\d?-\d\d?(?:[Tt ]\d[\d:. Z+-]*)?$/;
/** What YAML 1.1 or 1.2 would take for a truth, nothing, or a number of any base. */
const NOT_TEXT =
  /^(?:y|n|yes|no|on|off|true|false|null|~|=|<<|[-+]?\.(?:inf|nan)|[-+]?0[box][\da-f_]+|[-+]?(?:[\d.][\d_.:]*(?:e[-+]?\d+)?|e[-+]?\d+))$/i;
const NEEDS_QUOTES = /^[\s"'#[\]{},&*!|>%@`?:-]|:\s|\s#|[\s:]$/;
/** Only double quotes can spell these. */
const UNPRINTABLE = /[\p{Cc}\p{Cs}\u2028\u2029\ufeff\ufffe\uffff]/gu;
const ADDRESS = /^https?:\/\/\S+$/;
/** Obsidian's lists, which are lists even while they are empty. */
const LIST_NAMES = ['tags', 'aliases', 'cssclasses'];

export function isDate(text: string): boolean {
  const time = /^\d{4}-\d\d-\d\d$/.test(text) ? Date.parse(text) : NaN;
  // The 31st of February parses, as a day in March.
  return !Number.isNaN(time) && new Date(time).toISOString().startsWith(text);
}

export function isLink(text: string): boolean {
  return ADDRESS.test(text) || (text.startsWith('[[') && syntax.WIKI_LINK.exec(text)?.[0] === text);
}

/** A link as its field shows it, and the link that something typed there means. */
export const linkAsTyped = (link: string): string => link.replace(/^\[\[(.*)\]\]$/, '$1');
export function linkFor(typed: string): string {
  if (!typed || isLink(typed)) return typed;
  const title = typed.replace(/[[\]]/g, '').replace(/\s+/g, ' ').trim();
  return title && `[[${title}]]`;
}

/** `text` as YAML. It is never read as anything but text, unless it replaces a number or a time with another. */
export function written(text: string, style = NO_STYLE, isInBrackets = false): string {
  if (text.search(UNPRINTABLE) < 0) {
    if (style.quote === "'") return `'${text.replaceAll("'", "''")}'`;
    const staysTyped = [NUMBER, MOMENT].some((type) => type.test(style.text) && type.test(text));
    const isPlain =
      !!text &&
      ![NEEDS_QUOTES, NOT_TEXT, MOMENT].some((pattern) => pattern.test(text)) &&
      !(isInBrackets && /[,[\]{}]/.test(text));
    if (!style.quote && (staysTyped || isPlain)) return text;
  }
  return JSON.stringify(text).replace(
    UNPRINTABLE,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Nothing if the value cannot be shown as a field. An empty one is of the kind that is `expected`. */
export function kindOf({ name, value }: Field, expected?: FieldKind): FieldKind | undefined {
  if (value.shape !== 'scalar') return value.shape === 'list' ? 'list' : undefined;
  const { text, quote } = value;
  if (!text && expected && expected !== 'checkbox') return expected;
  if (!text) return LIST_NAMES.includes(name) ? 'list' : 'text';
  if (!quote && /^(?:true|false)$/i.test(text)) return 'checkbox';
  if (!quote && isDate(text)) return 'date';
  // An address is as good a text as a link.
  return isLink(text) && expected !== 'text' ? 'link' : 'text';
}

/** The field's value as one of another kind, in YAML. Nothing if that would lose some of it. */
export function converted(field: Field, kind: FieldKind): string | undefined {
  const text = textOfValue(field);
  // A tick cannot be cleared first, so it gives way.
  const kept = kindOf(field) === 'checkbox' ? '' : text;
  switch (kind) {
    case 'text':
      return kept && written(kept);
    case 'list':
      return `[${kept && written(kept, NO_STYLE, true)}]`;
    case 'date':
      return !kept || isDate(kept) ? kept : undefined;
    case 'checkbox':
      if (/^(?:true|yes|on)$/i.test(text)) return 'true';
      return /^(?:false|no|off|)$/i.test(text) ? 'false' : undefined;
    case 'link':
      if (kept && !isLink(kept) && !isLink(`[[${kept}]]`)) return undefined;
      return kept && written(linkFor(kept));
  }
}
