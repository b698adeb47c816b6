import { autoCloseTags, html } from '@codemirror/lang-html';
import { commonmarkLanguage, markdown } from '@codemirror/lang-markdown';
import { ensureSyntaxTree, LanguageSupport, syntaxTree } from '@codemirror/language';
import type { EditorState } from '@codemirror/state';
import type { SyntaxNode, Tree } from '@lezer/common';
import {
  Autolink,
  type BlockParser,
  type InlineContext,
  type InlineParser,
  type Line,
  type MarkdownConfig,
  Strikethrough,
  TaskList,
} from '@lezer/markdown';
import { syntax } from '@shn/markdown';
import { blockSyntax } from './block-syntax';
import { tablesByRow } from './table-syntax';
import { tagSyntax } from './tags/syntax';

/** An inline parser from one of the renderer's patterns, tried where one of `openers` stands. */
function inlineNode(
  name: string,
  openers: string,
  match: (text: string, before: string) => RegExpExecArray | null | false,
): InlineParser {
  // Asked about every character.
  const codes = Array.from(openers, (opener) => opener.charCodeAt(0));
  return {
    name,
    before: 'Link',
    parse(context: InlineContext, next: number, position: number) {
      if (!codes.includes(next)) return -1;
      const found = match(
        context.slice(position, context.end),
        position > context.offset ? context.slice(position - 1, position) : '',
      );
      if (!found) return -1;
      const end = position + found[0].length;
      const inner = found.groups?.text;
      const children = inner
        ? [
            context.elt('HighlightMark', position, position + 2),
            ...context.parser.parseInline(inner, position + 2),
            context.elt('HighlightMark', end - 2, end),
          ]
        : [];
      return context.addElement(context.elt(name, position, end, children));
    },
  };
}

const EMPHASIS_NODES: Record<string, string | undefined> = {
  '*': 'Emphasis',
  '**': 'StrongEmphasis',
};

const [STAR, TILDE] = ['*'.charCodeAt(0), '~'.charCodeAt(0)];

const cjkEmphasis: InlineParser = {
  name: 'CjkEmphasis',
  before: 'Emphasis',
  parse(context, next, from) {
    if (next !== STAR && next !== TILDE) return -1;
    const before = from > context.offset ? context.slice(from - 1, from) : '';
    const found = syntax.matchCjkEmphasis(context.slice(from, context.end), before);
    if (!found) return -1;
    const { mark = '', inner = '' } = found.groups ?? {};
    const [name, to] = [EMPHASIS_NODES[mark], from + found[0].length];
    const markName = name ? 'EmphasisMark' : 'StrikethroughMark';
    return context.addElement(
      context.elt(name ?? 'Strikethrough', from, to, [
        context.elt(markName, from, from + mark.length),
        ...context.parser.parseInline(inner, from + mark.length),
        context.elt(markName, to - mark.length, to),
      ]),
    );
  },
};

/** Whole words only, since an address starts like one. */
const WORDS = /(?:[A-Za-z\d]+(?: |$))+/y;

/** Steps over plain words, where each of some twenty parsers would be asked about each letter. */
const plainWords: InlineParser = {
  name: 'PlainWords',
  before: 'Escape',
  parse({ text, offset }, _, position) {
    WORDS.lastIndex = position - offset;
    if ((text[WORDS.lastIndex - 1] ?? ' ') !== ' ' || !WORDS.test(text)) return -1;
    // The last space may begin a hard break.
    return offset + WORDS.lastIndex - Number(text[WORDS.lastIndex - 1] === ' ');
  },
};

const STARTS_WITH_BOX = new RegExp(`^${syntax.TASK_BOX.source}(?:[ \\t]|$)`);

/** Takes the place of GFM's parser of that name, which knows only `[ ]` and `[x]`. */
const taskWithState: BlockParser = {
  name: 'TaskList',
  leaf(context, { content }) {
    if (!STARTS_WITH_BOX.test(content) || context.parentType().name !== 'ListItem') return null;
    return {
      nextLine: () => false,
      finish(_, leaf) {
        const [from, boxEnd] = [leaf.start, leaf.start + '[ ]'.length];
        const task = context.elt('Task', from, from + leaf.content.length, [
          context.elt('TaskMarker', from, boxEnd),
          ...context.parser.parseInline(leaf.content.slice(boxEnd - from), boxEnd),
        ]);
        context.addLeafElement(leaf, task);
        return true;
      },
    };
  },
};

const textOf = (line: Line) => line.text.slice(line.pos).trimEnd();
const opensFormula = (line: Line) => /^\$\$(?:[^$]*|[^$]+\$\$)$/.test(textOf(line));

const noteSyntax: MarkdownConfig = {
  defineNodes: [
    'Formula',
    'Highlight',
    'HighlightMark',
    'WikiLink',
    'BlockId',
    'FootnoteReference',
    { name: 'FormulaBlock', block: true },
  ],
  parseInline: [
    plainWords,
    cjkEmphasis,
    inlineNode('BlockId', '^', (text, before) => !before.trim() && syntax.BLOCK_ID.exec(text)),
    inlineNode(
      'URL',
      'hw',
      (text, before) => !/\w/.test(before) && syntax.ADDRESS_BEFORE_CJK.exec(text),
    ),
    inlineNode('WikiLink', '![', (text) => syntax.WIKI_LINK.exec(text)),
    inlineNode('FootnoteReference', '[', (text) => syntax.FOOTNOTE_REFERENCE.exec(text)),
    inlineNode(
      'Formula',
      '$',
      (text, before) =>
        syntax.mayOpenAfter(before) &&
        (syntax.DISPLAY_FORMULA.exec(text) ?? syntax.INLINE_FORMULA.exec(text)),
    ),
    inlineNode(
      'Highlight',
      '=',
      (text, before) => syntax.mayOpenAfter(before) && syntax.HIGHLIGHT.exec(text),
    ),
  ],
  parseBlock: [
    taskWithState,
    {
      name: 'FormulaBlock',
      endLeaf: (context, line) => (context.depth === 1 || line.pos === 0) && opensFormula(line),
      parse(context, line) {
        if (context.depth > 1 || !opensFormula(line)) return false;
        const from = context.lineStart + line.pos;
        let isClosed = /.\$\$$/.test(textOf(line));
        while (!isClosed && context.peekLine().trim() && context.nextLine())
          isClosed = textOf(line).endsWith('$$');
        let to = context.lineStart + line.text.length;
        // While it is being written, its last line may be empty.
        if (!isClosed && context.nextLine() && context.peekLine() === '$$' && context.nextLine())
          to = context.lineStart + line.text.length;
        context.addElement(context.elt('FormulaBlock', from, to));
        context.nextLine();
        return true;
      },
    },
  ],
};

export const noteLanguage = markdown({
  base: commonmarkLanguage,
  extensions: [tablesByRow, TaskList, Strikethrough, Autolink, noteSyntax, blockSyntax, tagSyntax],
  completeHTMLTags: false,
  // Without the completions of HTML, CSS and JavaScript.
  htmlTagLanguage: new LanguageSupport(html({ matchClosingTags: false }).language, autoCloseTags),
  addKeymap: false,
  pasteURLAsLink: false,
});

const [PARSED_PAST_CURSOR, PARSING_TIMEOUT_MS] = [2000, 500];

/** CodeMirror stops parsing after 20 ms. A slow device must still know which block the cursor is in. */
export function treeOf(state: EditorState): Tree {
  const end = Math.min(state.doc.length, state.selection.main.to + PARSED_PAST_CURSOR);
  return ensureSyntaxTree(state, end, PARSING_TIMEOUT_MS) ?? syntaxTree(state);
}

/** The innermost node around `position` that has one of these names. */
export function enclosing(
  state: EditorState,
  position: number,
  ...names: string[]
): SyntaxNode | undefined {
  for (const side of [-1, 1] as const) {
    for (
      let node: SyntaxNode | null = treeOf(state).resolveInner(position, side);
      node;
      node = node.parent
    ) {
      if (names.includes(node.name)) return node;
    }
  }
  return undefined;
}

export function isInCode(state: EditorState, position: number): boolean {
  return !!enclosing(
    state,
    position,
    'FencedCode',
    'CodeBlock',
    'InlineCode',
    'FormulaBlock',
    'Formula',
  );
}

/** Where the front matter ends, or 0. The parser above takes it for rules and headings. */
export function frontMatterEnd(state: EditorState): number {
  return syntax.FRONT_MATTER.exec(state.sliceDoc(0, 4200))?.[0].trimEnd().length ?? 0;
}
