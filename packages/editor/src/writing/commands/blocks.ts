import type { EditorState, TransactionSpec } from '@codemirror/state';
import type { SyntaxNode } from '@lezer/common';
import { enclosing, frontMatterEnd, treeOf } from '../language';
import type { Span } from '../span';
import { blockPadding, type Edit, inSequence } from './edit';

const SEALED = ['FencedCode', 'CodeBlock', 'FormulaBlock', 'Table'];

/** The block on this line that has a syntax of its own, which other Markdown would break. */
export function sealedBlockAt(state: EditorState, position: number): Span | undefined {
  const bodyStart = frontMatterEnd(state);
  if (bodyStart > 0 && position <= bodyStart) return { from: 0, to: bodyStart };
  return enclosing(state, state.doc.lineAt(position).to, ...SEALED);
}

function outermostAt(state: EditorState, position: number): SyntaxNode | null {
  const node = treeOf(state).topNode.childBefore(state.doc.lineAt(position).to + 1);
  return node && node.to >= position ? node : null;
}

/** The fence that a block still lacks. Without it, all that follows would be code. */
function missingFence(state: EditorState, node: SyntaxNode | null): string {
  const [open, close] = node?.name === 'FencedCode' ? node.getChildren('CodeMark') : [];
  return open && !close ? `\n${state.sliceDoc(open.from, open.to)}` : '';
}

/** Puts the cursor on an empty line of its own, after the whole block that `position` is in. */
export function lineAfterBlock(state: EditorState, position: number): TransactionSpec {
  const bodyStart = frontMatterEnd(state);
  const isInFrontMatter = bodyStart > 0 && position <= bodyStart;
  const node = isInFrontMatter ? null : outermostAt(state, position);
  const from = isInFrontMatter ? bodyStart : state.doc.lineAt(node?.to ?? position).to;
  const before = `${missingFence(state, node)}\n\n`;
  return {
    changes: { from, insert: before + blockPadding(state, from, from)[1] },
    selection: { anchor: from + before.length },
  };
}

/** Text on the empty line next to a table would join it. */
export function clearOfTables(state: EditorState): TransactionSpec {
  const { from, to, length } = state.doc.lineAt(state.selection.main.head);
  if (length > 0 || !state.selection.main.empty) return {};
  const gapAt = (position: number) => (enclosing(state, position, 'Table') ? '\n' : '');
  const [before, after] = [
    from > 0 ? gapAt(from - 1) : '',
    to < state.doc.length ? gapAt(to + 1) : '',
  ];
  return { changes: { from, insert: before + after }, selection: { anchor: from + before.length } };
}

/** Makes `edit` after the block if the selection is inside a sealed one. */
export function outsideSealed(edit: Edit): Edit {
  return (state) => {
    const { from, to } = state.selection.main;
    const block = sealedBlockAt(state, from);
    const isInside = block && to <= block.to;
    return inSequence(state, isInside ? lineAfterBlock(state, from) : clearOfTables(state), edit);
  };
}

/** Whether a block may take the selection's place, which holds only for plain paragraphs. */
function isInProse(state: EditorState): boolean {
  const { from, to } = state.selection.main;
  if (sealedBlockAt(state, from)) return false;
  const { topNode } = treeOf(state);
  for (let node = topNode.childAfter(from - 1); node && node.from <= to; node = node.nextSibling) {
    const isWhole = from <= node.from && to >= node.to && !SEALED.includes(node.name);
    if (node.name !== 'Paragraph' && !isWhole) return false;
  }
  return true;
}

/**
 * Adds a block, and selects what is inside it: the selected prose, or else `sample`. From inside
 * any other block it goes after that one.
 */
export function insertBlock(open: string, sample: string, close: string): Edit {
  const insert: Edit = (state) => {
    const { main } = state.selection;
    // A bare cursor never splits its line.
    const line = state.doc.lineAt(main.from);
    const { from, to } =
      main.empty && main.from > line.from ? { from: line.to, to: line.to } : main;
    const content = state.sliceDoc(from, to) || sample;
    const [before, after] = blockPadding(state, from, to);
    const anchor = from + before.length + open.length;
    return {
      changes: { from, to, insert: before + open + content + close + after },
      selection: { anchor, head: anchor + content.length },
    };
  };
  return (state) =>
    isInProse(state)
      ? insert(state)
      : inSequence(state, lineAfterBlock(state, state.selection.main.to), insert);
}

export const insertDiagram = insertBlock('```mermaid\n', 'flowchart LR\n  A --> B', '\n```');

/** The cursor goes on below it. */
export const insertRule: Edit = (state) => {
  const spec = insertBlock('---', '', '')(state);
  return spec && inSequence(state, spec, (next) => lineAfterBlock(next, next.selection.main.head));
};

/** Enter on the empty last line of code, a formula or a diagram goes on after it. */
export const leaveBlock: Edit = (state) => {
  const { head, empty } = state.selection.main;
  const line = state.doc.lineAt(head);
  const block = enclosing(state, head, 'FencedCode', 'FormulaBlock');
  if (!empty || !block?.parent?.type.isTop || line.text.trim() || missingFence(state, block))
    return undefined;
  if (state.doc.lineAt(block.to).number !== line.number + 1) return undefined;
  return inSequence(state, { changes: { from: line.from - 1, to: line.to } }, (next) =>
    lineAfterBlock(next, block.from),
  );
};
