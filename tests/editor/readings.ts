// What the editor's parser and Preview's each take a note to be, in the same words.
import { EditorState } from '@codemirror/state';
import type { SyntaxNode } from '@lezer/common';
import { parseNote } from '@shn/markdown';
import type { MarkedToken, Token } from 'marked';
import { frontMatterEnd, noteLanguage } from '../../packages/editor/src/writing/language';
import { isInLabel } from '../../packages/editor/src/writing/tags/syntax';
import { createParser } from '../../packages/markdown/src/syntax/extensions';
import { BoundedLexer } from '../../packages/markdown/src/syntax/lexer';

const NODES: Record<string, string | undefined> = {
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`ATXHeading${level}`, `h${level}`])),
  ...{ SetextHeading1: 'h1', SetextHeading2: 'h2', HorizontalRule: 'hr', Table: 'table' },
  ...{ TableRow: 'row', FencedCode: 'code', CodeBlock: 'code', FormulaBlock: 'formula' },
  ...{ Formula: 'formula', Blockquote: 'quote', BulletList: 'list', OrderedList: 'list' },
  ...{ ListItem: 'item', TaskMarker: 'task', HTMLBlock: 'html', CommentBlock: 'html' },
  ...{ ProcessingInstructionBlock: 'html', FootnoteDefinition: 'footnote' },
};
const TOKENS: Record<string, string | undefined> = {
  ...{ hr: 'hr', code: 'code', formula: 'formula', blockquote: 'quote', callout: 'quote' },
  ...{ list: 'list', list_item: 'item', checkbox: 'task', footnote: 'footnote' },
};

export function editorsReading(body: string): string[] {
  const state = EditorState.create({ doc: body });
  const [text, start] = [state.doc.toString(), frontMatterEnd(state)];
  const parts: string[] = [];
  const read = (node: SyntaxNode): void => {
    if (node.to <= start && node.parent) return;
    const { name } = node;
    const source = text.slice(node.from, node.to);
    const kind = NODES[name];
    if (kind) parts.push(kind);
    if (name === 'WikiLink') parts.push(source.replace('\\|', '|'));
    if (name === 'Hashtag' && !isInLabel(node)) parts.push(source);
    if (name === 'URL' && !isInLabel(node) && node.parent?.name !== 'LinkReference')
      parts.push('link');
    if (/^(?:Link|Image)$/.test(name) && node.getChildren('LinkMark').length > 2)
      parts.push(name.toLowerCase());
    if (name.startsWith('NoteComment') || (name === 'Image' && node.getChild('URL'))) return;
    for (let child = node.firstChild; child; child = child.nextSibling) read(child);
  };
  read(noteLanguage.language.parser.parse(text).topNode);
  return parts;
}

export function previewsReading(body: string): string[] {
  const { blocks, definitions } = parseNote(body);
  const parts: string[] = [];
  const read = (any: Token): void => {
    const token = any as MarkedToken;
    const kind = TOKENS[token.type];
    if (kind) parts.push(kind);
    if (token.type === 'heading') parts.push(`h${token.depth}`);
    if (token.type === 'html' && token.block) parts.push('html');
    if (token.type === 'link' || token.type === 'image') parts.push(token.type);
    if (any.type === 'wikiLink' || any.type === 'tag') parts.push(any.raw.replace('\\|', '|'));
    if (token.type === 'image') return;
    if (token.type === 'table') {
      for (const [index, row] of [token.header, ...token.rows].entries()) {
        parts.push(index === 0 ? 'table' : 'row');
        row.flatMap((cell) => cell.tokens).forEach(read);
      }
    }
    const { title, items, tokens } = any as Partial<Record<string, unknown>>;
    for (const inner of [title, items, tokens])
      if (Array.isArray(inner)) (inner as Token[]).forEach(read);
  };
  for (const { kind, source } of blocks) {
    if (kind === 'front-matter') continue;
    const lexer = new BoundedLexer(createParser().defaults);
    Object.assign(lexer.tokens.links, definitions.links);
    lexer.lex(source).forEach(read);
  }
  return parts;
}
