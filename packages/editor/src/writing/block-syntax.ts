// The blocks of a note that the Markdown parser does not know, or reads otherwise than Preview does.
import type { Input } from '@lezer/common';
import type { BlockContext, BlockParser, Element, InlineParser } from '@lezer/markdown';
import type { Line, MarkdownConfig } from '@lezer/markdown';
import { syntax } from '@shn/markdown';

const FOOTNOTE = /^\[\^[^\s[\]]+\]:/;
const SELF_CLOSING_TAG = /^<[a-z][\w-]*(?:\s[^<>]*)?\/>\s*$/i;
const PERCENT = '%'.charCodeAt(0);
const LONGEST_COMMENT = 5004;

const restOf = (line: Line) => line.text.slice(line.pos);
const startOf = (context: BlockContext, line: Line) => context.lineStart + line.pos;
const endOf = (context: BlockContext, line: Line) => context.lineStart + line.text.length;

/** The parser's types leave out these two, which its own blocks use. */
const textFrom = (context: BlockContext, from: number, length: number) => {
  const { input } = context as unknown as { input: Input };
  return input.read(from, Math.min(input.length, from + length));
};
const isInSameContainer = (context: BlockContext, line: Line) =>
  (line as unknown as { depth: number }).depth >= context.depth;

/** Moves on while `goesOn` accepts the next line. Answers where the last one ended, and the quotes' marks. */
function readLines(
  context: BlockContext,
  line: Line,
  goesOn: () => boolean,
): { to: number; marks: Element[] } {
  const marks: Element[] = [];
  let to = endOf(context, line);
  while (context.nextLine() && isInSameContainer(context, line) && goesOn()) {
    marks.push(...line.markers);
    to = endOf(context, line);
  }
  return { to, marks };
}

const opensFootnote = (context: BlockContext, line: Line) =>
  context.depth === 1 && line.pos === 0 && FOOTNOTE.test(line.text);

function continuesFootnote(_: BlockContext, line: Line): boolean {
  if (line.pos === line.text.length) return true;
  if (line.indent < 2) return false;
  line.moveBaseColumn(Math.min(line.indent, 4));
  return true;
}

const footnote: BlockParser = {
  name: 'FootnoteDefinition',
  before: 'LinkReference',
  endLeaf: (_, line) => FOOTNOTE.test(line.text),
  parse(context, line) {
    if (!opensFootnote(context, line)) return false;
    const length = line.text.indexOf(':', line.text.indexOf(']'));
    context.startComposite('FootnoteDefinition', 0);
    context.addElement(
      context.elt('FootnoteReference', context.lineStart, context.lineStart + length),
    );
    line.moveBase(line.skipSpace(length + 1));
    return null;
  },
};

const comment: InlineParser = {
  name: 'NoteComment',
  parse(context, next, from) {
    if (next !== PERCENT) return -1;
    const before = from > context.offset ? context.slice(from - 1, from) : '';
    const text =
      syntax.mayOpenAfter(before) && syntax.COMMENT.exec(context.slice(from, context.end))?.[0];
    if (!text) return -1;
    const inner = context.parser.parseInline(text.slice(2, -2), from + 2);
    return context.addElement(context.elt('NoteComment', from, from + text.length, inner));
  },
};

/** On lines of its own a comment may hold what would be other blocks. */
const commentBlock: BlockParser = {
  name: 'NoteCommentBlock',
  parse(context, line) {
    if (context.depth > 1 || !line.text.startsWith('%%')) return false;
    const from = context.lineStart;
    const ahead = textFrom(context, from, LONGEST_COMMENT + 1);
    const text = syntax.COMMENT.exec(ahead)?.[0];
    if (!text || (ahead[text.length] ?? '\n') !== '\n') return false;
    const { to } = readLines(context, line, () => context.lineStart < from + text.length);
    const inner = context.parser.parseInline(text.slice(2, -2), from + 2);
    context.addElement(context.elt('NoteCommentBlock', from, to, inner));
    return true;
  },
};

/** A callout's title ends with its line, so any block may start under it. */
const calloutTitle: BlockParser = {
  name: 'CalloutTitle',
  parse(context, line) {
    const text = restOf(line);
    if (context.parentType().name !== 'Blockquote' || !syntax.CALLOUT_HEAD.test(text)) return false;
    const from = startOf(context, line);
    const inner = context.parser.parseInline(text, from);
    context.addElement(context.elt('Paragraph', from, endOf(context, line), inner));
    context.nextLine();
    return true;
  },
};

/** Like any other tag that stands alone on its line, it starts HTML that lasts to a blank line. */
const selfClosingTag: BlockParser = {
  name: 'SelfClosingTag',
  after: 'HTMLBlock',
  parse(context, line) {
    if (!SELF_CLOSING_TAG.test(restOf(line))) return false;
    const from = startOf(context, line);
    const { to, marks } = readLines(context, line, () => !!restOf(line).trim());
    context.addElement(context.elt('HTMLBlock', from, to, marks));
    return true;
  },
};

/** In a list or a quote, a formula is drawn in place, but none of its lines may start a block. */
const nestedFormula: BlockParser = {
  name: 'NestedFormula',
  parse(context, line) {
    if (context.depth === 1 || !/^\$\$[^$]*$/.test(restOf(line))) return false;
    const from = startOf(context, line);
    let isOpen = true;
    const { to, marks } = readLines(context, line, () => {
      const goesOn = isOpen && !!restOf(line).trim();
      isOpen = !restOf(line).trimEnd().endsWith('$$');
      return goesOn;
    });
    context.addElement(
      context.elt('Paragraph', from, to, [context.elt('Formula', from, to, marks)]),
    );
    return true;
  },
};

export const blockSyntax: MarkdownConfig = {
  defineNodes: [
    'NoteComment',
    { name: 'NoteCommentBlock', block: true },
    { name: 'FootnoteDefinition', block: true, composite: continuesFootnote },
  ],
  parseInline: [comment],
  parseBlock: [footnote, commentBlock, calloutTitle, selfClosingTag, nestedFormula],
};
