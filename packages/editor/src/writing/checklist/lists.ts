import { syntaxTree } from '@codemirror/language';
import type { EditorState } from '@codemirror/state';
import type { SyntaxNode, Tree } from '@lezer/common';
import { frontMatterEnd } from '../language';
import { isList, type Item, type List, readList } from '../list-items';
import { liveContent } from '../reveal';
import type { Span } from '../span';

/** A list that nobody has touched keeps its part of the tree, but may have moved. */
const known = new WeakMap<Tree, { from: number; list: List | null }>();

/** Each key moves every later list, and this costs far less than reading them again. */
function shifted(list: List, by: number): List {
  if (by === 0) return list;
  const span = ({ from, to }: Span) => ({ from: from + by, to: to + by });
  const items: Item[] = [];
  const copy = (old: Item, parent?: Item): Item => {
    const box = old.box && { at: old.box.at + by, state: old.box.state };
    const item: Item = { ...old, ...span(old), mark: span(old.mark), box, parent };
    items.push(item);
    item.children = old.children.map((child) => copy(child, item));
    return item;
  };
  for (const item of list.items) if (!item.parent) copy(item);
  return { ...span(list), items };
}

function checklistOf(state: EditorState, node: SyntaxNode): List | null {
  const before = node.tree && known.get(node.tree);
  if (before) return before.list && shifted(before.list, node.from - before.from);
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
