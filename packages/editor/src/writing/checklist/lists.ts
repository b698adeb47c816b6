import { syntaxTree } from '@codemirror/language';
import type { EditorState } from '@codemirror/state';
import type { SyntaxNode, Tree } from '@lezer/common';
import { frontMatterEnd } from '../language';
import { isList, type List, readList } from '../list-items';
import { liveContent } from '../reveal';

/** A list that nobody has touched keeps its part of the tree, but may have moved. */
const known = new WeakMap<Tree, { from: number; list: List | null }>();

function checklistOf(state: EditorState, node: SyntaxNode): List | null {
  const before = node.tree && known.get(node.tree);
  if (before && (!before.list || before.from === node.from)) return before.list;
  const read = readList(state, node);
  const list = read.items.some(({ box }) => box) ? read : null;
  if (node.tree) known.set(node.tree, { from: node.from, list });
  return list;
}

/** The lists that hold a task and touch a range, while boxes are drawn. One in a quote is not among them. */
export function checklistsIn(state: EditorState, from: number, to: number): List[] {
  if (!state.facet(liveContent)) return [];
  const lists: List[] = [];
  const cursor = syntaxTree(state).cursor();
  const start = Math.max(from - 1, frontMatterEnd(state));
  for (let has = cursor.childAfter(start); has && cursor.from <= to; has = cursor.nextSibling()) {
    const list = isList(cursor) && checklistOf(state, cursor.node);
    if (list) lists.push(list);
  }
  return lists;
}
