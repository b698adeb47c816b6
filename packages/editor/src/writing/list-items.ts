import { syntaxTree } from '@codemirror/language';
import { countColumn, type EditorState, Facet, type Line } from '@codemirror/state';
import type { SyntaxNode } from '@lezer/common';
import { syntax } from '@shn/markdown';
import { frontMatterEnd, treeOf } from './language';
import type { Span } from './span';

/** Whether ticked items are shown below their list. */
export const foldsTicked = Facet.define<boolean, boolean>({ combine: (all) => all.some(Boolean) });

/** A list's item as whole lines, with all that is under it. */
export interface Item extends Span {
  /** The bullet or the number. */
  mark: Span;
  /** `at` is between the brackets. */
  box?: { at: number; state: syntax.TaskState };
  /** 0 for an item that is under no other. */
  depth: number;
  /** It has a block such as code or a table, or a line that looks as if it stood outside the list. */
  holdsMore: boolean;
  parent?: Item;
  children: Item[];
}

/** An outermost list. */
export interface List extends Span {
  /** At every depth, in the order of the text. */
  items: Item[];
}

export const TAB_SIZE = 4;

export const isList = ({ name }: { name: string }): boolean =>
  name === 'BulletList' || name === 'OrderedList';

export const isBlank = ({ text }: Line): boolean => /^[\s>]*$/.test(text);

export function columnAt({ doc }: EditorState, position: number): number {
  const { from, text } = doc.lineAt(position);
  return countColumn(text, TAB_SIZE, position - from);
}

/** The end of the last line up to `position` that is not blank. */
export function filledEnd({ doc }: EditorState, position: number): number {
  let line = doc.lineAt(position);
  while (line.number > 1 && isBlank(line)) line = doc.line(line.number - 1);
  return line.to;
}

function isItemText(state: EditorState, { name, from, to }: SyntaxNode): boolean {
  const isText = ['Task', 'Paragraph', 'QuoteMark'].includes(name);
  return isText && !/\n(?:> ?)*[^\s>]/.test(state.sliceDoc(from, to));
}

/** An item that shares its line with another's mark, as in `- - a`, counts as that one's text. */
export function readList(state: EditorState, node: SyntaxNode): List {
  const items: Item[] = [];
  const read = (list: SyntaxNode, parent?: Item) => {
    for (const child of list.getChildren('ListItem')) {
      const mark = child.getChild('ListMark');
      const { from } = state.doc.lineAt(child.from);
      if (!mark || /[^\s>]/.test(state.sliceDoc(from, mark.from))) continue;
      const box = mark.nextSibling?.getChild('TaskMarker');
      const item: Item = {
        from,
        to: filledEnd(state, child.to),
        mark: { from: mark.from, to: mark.to },
        box: box
          ? { at: box.from + 1, state: syntax.taskStateOf(state.sliceDoc(box.from, box.to)) }
          : undefined,
        depth: parent ? parent.depth + 1 : 0,
        holdsMore: false,
        parent,
        children: [],
      };
      items.push(item);
      parent?.children.push(item);
      for (let inner = mark.nextSibling; inner; inner = inner.nextSibling)
        if (isList(inner)) read(inner, item);
        else item.holdsMore ||= !isItemText(state, inner);
    }
  };
  read(node);
  return { from: state.doc.lineAt(node.from).from, to: filledEnd(state, node.to), items };
}

/** The innermost item on the line at `position`, and its list. */
export function itemAt(state: EditorState, position: number): [Item, List] | undefined {
  const { to } = state.doc.lineAt(position);
  let node: SyntaxNode | null = treeOf(state).resolveInner(to, -1);
  while (node && !(isList(node) && node.parent?.name !== 'ListItem')) node = node.parent;
  if (!node || node.from < frontMatterEnd(state)) return undefined;
  const list = readList(state, node);
  const item = list.items.filter((it) => it.from <= to && it.to >= to).at(-1);
  return item && [item, list];
}

/** How many items the text before `position` is in. */
export function listDepthAt(state: EditorState, position: number): number {
  let depth = 0;
  for (
    let node: SyntaxNode | null = syntaxTree(state).resolveInner(position, -1);
    node;
    node = node.parent
  )
    if (node.name === 'ListItem') depth++;
  return depth;
}

export const childrenOf = (list: List, parent?: Item): Item[] =>
  parent?.children ?? list.items.filter(({ depth }) => depth === 0);

export const isWithin = (inner: Span, outer: Span): boolean =>
  inner.from >= outer.from && inner.to <= outer.to;

const mustStay = ({ box, holdsMore, children }: Item): boolean =>
  holdsMore || box?.state === 'open' || box?.state === 'started' || children.some(mustStay);

/** Ticked, with only text and closed tasks under it. Only such an item is folded away or cleared. */
export const isFinished = (item: Item): boolean => item.box?.state === 'done' && !mustStay(item);

/** The finished items that are under no other such. */
export function finishedIn(list: List): Item[] {
  const among = (items: Item[]): Item[] =>
    items.flatMap((item) => (isFinished(item) ? item : among(item.children)));
  return among(childrenOf(list));
}

/** What stands before a task's text on this line, from its indentation to the space after its box. */
export function taskPrefixAt(state: EditorState, position: number): Span | undefined {
  const { from, text } = state.doc.lineAt(position);
  const [prefix, quotes = ''] = /^((?:\s*> ?)*)\s*(?:[-*+]|\d+[.)])\s+\[.\] /.exec(text) ?? [];
  if (!prefix || from < frontMatterEnd(state)) return undefined;
  const to = from + prefix.length;
  const isTask = treeOf(state).resolveInner(to - 2).name === 'TaskMarker';
  return isTask ? { from: from + quotes.length, to } : undefined;
}

/** The start of an item like this one, for the line after it. A task starts unticked. */
export function nextPrefix(state: EditorState, { from, mark, box }: Item): string {
  const next = state.sliceDoc(mark.from, mark.to).replace(/\d+/, (number) => `${+number + 1}`);
  return `${state.sliceDoc(from, mark.from)}${next} ${box ? '[ ] ' : ''}`;
}
