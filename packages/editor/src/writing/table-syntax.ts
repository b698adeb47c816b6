// A table is one block to the parser, so a key in any cell has all of it parsed again. This reads
// tables as GFM's own parser does, but keeps each row's tree for as long as its text is the same.
import type { Tree } from '@lezer/common';
import {
  type BlockContext,
  type BlockParser,
  type Element,
  type LeafBlock,
  type LeafBlockParser,
  type Line,
  type MarkdownConfig,
  type MarkdownParser,
  Table,
} from '@lezer/markdown';

const RULE = /^(?:\s*>)*(?:\s*\|)?(?:\s*:?-+:?\s*\|)+(?:\s*:?-+:?\s*)?$/;
/** A bar, or a cell's text without its padding. */
const PART = /\||(?:\\.?|[^|\\ \t])(?:[ \t]*(?:\\.?|[^|\\ \t]))*/gs;
const REMEMBERED_ROWS = 10_000;

const partsOf = (row: string) => [...row.matchAll(PART)];
const hasBar = (row: string) => row.includes('|') && partsOf(row).some(([part]) => part === '|');

function countCells(row: string): number {
  const parts = partsOf(row).map(([part]) => part);
  const bars = parts.filter((part) => part === '|').length;
  return bars - Number(parts[0] === '|') + Number(parts.at(-1) !== '|');
}

const isRuleFor = (heading: string, rule: string) =>
  RULE.test(rule) && countCells(heading) === countCells(rule);

function rowElement(context: BlockContext, name: string, text: string, start: number): Element {
  const parts = partsOf(text).map(({ index, 0: part }) => {
    const [from, to] = [start + index, start + index + part.length];
    return part === '|'
      ? context.elt('TableDelimiter', from, to)
      : context.elt('TableCell', from, to, context.parser.parseInline(part, from));
  });
  return context.elt(name, start, start + text.length, parts);
}

/** Takes a text of one line for a row. That is the one public way to get a row as a tree of its own. */
const loneRow: BlockParser = {
  name: 'LoneRow',
  before: 'LinkReference',
  parse(context, { text }) {
    context.addElement(rowElement(context, 'TableRow', text, 0));
    context.nextLine();
    return true;
  },
};

const readers = new WeakMap<MarkdownParser, { parser: MarkdownParser; rows: Map<string, Tree> }>();

function rowTree({ parser }: BlockContext, text: string): Tree | undefined {
  const reader = readers.get(parser) ?? {
    parser: parser.configure({ parseBlock: [loneRow] }),
    rows: new Map<string, Tree>(),
  };
  readers.set(parser, reader);
  const known = reader.rows.get(text);
  if (known) return known;
  if (reader.rows.size >= REMEMBERED_ROWS) reader.rows.clear();
  const tree = reader.parser.parse(text).topNode.firstChild?.toTree();
  if (tree) reader.rows.set(text, tree);
  return tree;
}

class TableReader implements LeafBlockParser {
  /** Empty if the second line has shown that this is no table. */
  private rows: Element[] | undefined;

  nextLine(context: BlockContext, line: Line, { content, start }: LeafBlock): boolean {
    const [text, from] = [line.text.slice(line.pos), context.lineStart + line.pos];
    if (!this.rows) {
      this.rows =
        /^[-:|]/.test(text) && isRuleFor(content, text)
          ? [
              rowElement(context, 'TableHeader', content, start),
              context.elt('TableDelimiter', from, from + text.length),
            ]
          : [];
    } else if (this.rows.length > 0) {
      const tree = rowTree(context, text);
      if (tree) this.rows.push(context.elt(tree, from));
    }
    return false;
  }

  finish(context: BlockContext, leaf: LeafBlock): boolean {
    if (!this.rows?.length) return false;
    const to = leaf.start + leaf.content.length;
    context.addLeafElement(leaf, context.elt('Table', leaf.start, to, this.rows));
    return true;
  }
}

const table: BlockParser = {
  name: 'Table',
  before: 'SetextHeading',
  leaf: (_, { content }) => (hasBar(content) ? new TableReader() : null),
  endLeaf(context, { text, basePos }, { parsers }) {
    if (parsers.some((parser) => parser instanceof TableReader)) return false;
    const heading = text.slice(basePos);
    if (!hasBar(heading)) return false;
    const rule = context.peekLine();
    return RULE.test(rule) && countCells(heading) === countCells(rule.slice(basePos));
  },
};

/** For use in place of GFM's `Table`. */
export const tablesByRow: MarkdownConfig = { defineNodes: Table.defineNodes, parseBlock: [table] };
