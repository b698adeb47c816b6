import { syntaxTree } from '@codemirror/language';
import type { EditorState, Line } from '@codemirror/state';
import type { SyntaxNode } from '@lezer/common';
import { frontMatterEnd } from '../language';
import { filledEnd } from '../list-items';
import type { Span } from '../span';

/** One dash under a paragraph is a list being started. */
function levelOf(state: EditorState, { name, to }: Span & { name: string }): number | undefined {
  if (!/^(?:ATX|Setext)Heading/.test(name)) return undefined;
  const isStartingList = name === 'SetextHeading2' && state.doc.lineAt(to).text.trim() === '-';
  return isStartingList ? undefined : Number(name.at(-1));
}

/** Up to the next heading that is not below it. */
function sectionEnd(state: EditorState, heading: SyntaxNode, level: number): number {
  const cursor = heading.cursor();
  let end = heading.to;
  while (cursor.nextSibling() && (levelOf(state, cursor) ?? Infinity) > level) end = cursor.to;
  return end;
}

/** The heading or the list item that starts on this line, if anything is under it. */
export function foldableOn(state: EditorState, line: Line): SyntaxNode | undefined {
  let found: SyntaxNode | undefined;
  let node: SyntaxNode | null = syntaxTree(state).resolveInner(line.to, -1);
  for (; node && node.from >= line.from; node = node.parent) {
    const level = node.parent?.type.isTop ? levelOf(state, node) : undefined;
    const next = level ? node.nextSibling : null;
    if (level && next && (levelOf(state, next) ?? Infinity) > level) found = node;
    if (node.name === 'ListItem' && filledEnd(state, node.to) > line.to) found = node;
  }
  return found && line.from >= frontMatterEnd(state) ? found : undefined;
}

/** The lines that folding this one would hide. */
export function linesUnder(state: EditorState, line: Line): Span | undefined {
  const node = foldableOn(state, line);
  if (!node) return undefined;
  const level = levelOf(state, node);
  const end = level ? sectionEnd(state, node, level) : node.to;
  return { from: line.to + 1, to: Math.max(line.to + 1, filledEnd(state, end)) };
}
