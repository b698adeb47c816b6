// What must change in a list's lines once its items have another order: the numbers, and the
// indentation that says which item each line is under.
import { countColumn, type EditorState } from '@codemirror/state';
import { childrenOf, columnAt, isBlank, type Item, type List, TAB_SIZE } from '../list-items';
import type { Span } from '../span';

export type Change = Span & { insert: string };

/** The new children of each item whose children change. `undefined` stands for the list itself. */
export type Order = Map<Item | undefined, Item[]>;

const markOf = (state: EditorState, { mark }: Item) => state.sliceDoc(mark.from, mark.to);
const isNumber = (mark: string) => /\d/.test(mark);

/** The column that lines must reach to be under the item. */
function innerColumn(state: EditorState, { mark }: Item): number {
  const spaces = /^(?: {1,4}|\t)(?=\S)/.exec(state.sliceDoc(mark.to, mark.to + 5))?.[0];
  return spaces ? columnAt(state, mark.to + spaces.length) : columnAt(state, mark.to) + 1;
}

/** A newcomer takes its neighbour's kind of mark, or it would split the list. Numbers count on. */
function marksFor(state: EditorState, before: Item[], after: Item[]): string[] {
  const old = before.map((item) => markOf(state, item));
  const isOneNumber = old.length > 1 && old.every((mark) => mark === old[0]);
  let number = parseInt(old.find(isNumber) ?? '1');
  const known = new Set(before);
  return after.map((item, index) => {
    const model = [item, after[index - 1], after[index + 1]].find((it) => it && known.has(it));
    const mark = markOf(state, model ?? item);
    return isNumber(mark) ? `${isOneNumber ? number : number++}${mark.slice(-1)}` : mark;
  });
}

/** The changes, each within the start of one line, that fit every item's lines to `order`. */
export function relist(state: EditorState, list: List, order: Order): Change[] {
  const { doc } = state;
  const quoteDepth = /^[\s>]*/.exec(doc.lineAt(list.from).text)?.[0].split('>').length ?? 1;
  const lead = new RegExp(`^((?:\\s*> ?){${quoteDepth - 1}})([ \\t]*)`);
  const usesTabs = list.items.some(({ from }) => state.sliceDoc(from, from + 1) === '\t');
  const changes: Change[] = [];

  /** Moves a line by `shift` columns. Space past `reach` is the line's own, as in code, and stays. */
  function indent(position: number, shift: number, reach: number): void {
    const line = doc.lineAt(position);
    const [, quotes, spaces = ''] = lead.exec(line.text) ?? [];
    if (shift === 0 || quotes === undefined || isBlank(line)) return;
    const columnOf = (length: number) => countColumn(line.text, TAB_SIZE, quotes.length + length);
    let length = 0;
    while (length < spaces.length && columnOf(length) < reach) length++;
    if (columnOf(length) < reach) return;
    const width = Math.max(0, columnOf(length) - columnOf(0) + shift);
    const tabs = usesTabs ? Math.floor(width / TAB_SIZE) : 0;
    const from = line.from + quotes.length;
    const insert = '\t'.repeat(tabs) + ' '.repeat(width - tabs * TAB_SIZE);
    changes.push({ from, to: from + length, insert });
  }

  function fitChildren(parent: Item | undefined, parentShift: number): void {
    const before = childrenOf(list, parent);
    const after = order.get(parent) ?? before;
    const marks = order.has(parent) ? marksFor(state, before, after) : [];
    const columnOf = (item: Item) => columnAt(state, item.mark.from);
    const firstColumn = () => {
      if (before[0] || !parent) return before[0] ? columnOf(before[0]) : 0;
      return Math.max(innerColumn(state, parent), usesTabs ? columnOf(parent) + TAB_SIZE : 0);
    };
    for (const [index, item] of after.entries()) {
      const [old, column] = [markOf(state, item), columnOf(item)];
      const mark = marks[index] ?? old;
      const shift = parentShift + (order.has(parent) ? firstColumn() - column : 0);
      indent(item.from, shift, column);
      if (mark !== old) changes.push({ ...item.mark, insert: mark });

      const [innerShift, inner] = [shift + mark.length - old.length, innerColumn(state, item)];
      for (let at = doc.lineAt(item.from).to + 1; innerShift !== 0 && at <= item.to;) {
        const child = item.children.find(({ from }) => from === at);
        if (!child) indent(at, innerShift, inner);
        at = (child ?? doc.lineAt(at)).to + 1;
      }
      fitChildren(item, innerShift);
    }
  }

  fitChildren(undefined, 0);
  return changes;
}
