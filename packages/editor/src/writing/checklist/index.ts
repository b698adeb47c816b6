import type { Extension, Range } from '@codemirror/state';
import { Decoration, type EditorView, WidgetType } from '@codemirror/view';
import type { EditorLabels } from '../../contract';
import { iconButton } from '../../ui/controls';
import { attachMenu, type MenuItem } from '../../ui/menu';
import { type ItemEdit, liftItem, nestItem, stepItem } from '../commands/move-item';
import { setTaskState } from '../commands/task';
import { isWithin } from '../list-items';
import { liveContent } from '../reveal';
import { decorateLines } from '../visible-lines';
import { clearedNotice } from './cleared';
import { cursorBesideBoxes } from './cursor';
import { lifted, makeDraggable } from './drag';
import { checklistsIn } from './lists';
import { closeMenu, listMenuItem, rememberMenu } from './menus';
import { tickedItems } from './ticked';

type Action = [label: keyof EditorLabels, edit: ItemEdit];

const MOVES: Action[] = [
  ['moveUp', stepItem(-1)],
  ['moveDown', stepItem(1)],
  ['indent', nestItem],
  ['outdent', liftItem],
];
const STATES: Action[] = [
  ['markOpen', setTaskState('open')],
  ['markStarted', setTaskState('started')],
  ['markCancelled', setTaskState('cancelled')],
];

/** Dragging it moves the item. A press offers the same moves, and the task's other states. */
class Handle extends WidgetType {
  constructor(private readonly labels: EditorLabels) {
    super();
  }

  override eq(other: Handle): boolean {
    return other.labels === this.labels;
  }

  toDOM(view: EditorView): HTMLElement {
    const handle = iconButton('grip', this.labels.moveItem);
    const itemFor = ([name, edit]: Action): MenuItem =>
      listMenuItem(view, () => view.posAtDOM(handle), this.labels[name], edit);
    const items = () => [...MOVES.map(itemFor), ...STATES.map(itemFor).filter(({ run }) => run)];
    handle.addEventListener('mousedown', (event) => event.preventDefault());
    makeDraggable(view, handle);
    rememberMenu(handle, attachMenu(handle, items, view.dom));
    return Object.assign(handle, { className: 'cm-line-control cm-grip', tabIndex: -1 });
  }

  override destroy(dom: HTMLElement): void {
    closeMenu(dom);
  }
}

const rows = decorateLines((state, lines) => {
  const labels = state.facet(liveContent)?.options.labels;
  if (!labels) return Decoration.none;
  const items = checklistsIn(state, lines[0]?.from ?? 0, lines.at(-1)?.to ?? 0).flatMap(
    (list) => list.items,
  );
  const starts = new Set(items.map(({ from }) => from));
  const held = state.field(lifted);
  const dragged = held !== null && items.find(({ from }) => from === state.doc.lineAt(held).from);
  const row = Decoration.line({ class: state.readOnly ? 'cm-checklist cm-fixed' : 'cm-checklist' });
  const handle = Decoration.widget({ widget: new Handle(labels), side: -1 });
  const ranges: Range<Decoration>[] = [];
  for (const line of lines) {
    if (dragged && isWithin(line, dragged))
      ranges.push(Decoration.line({ class: 'cm-lifted' }).range(line.from));
    if (!starts.has(line.from)) continue;
    ranges.push(row.range(line.from));
    if (!state.readOnly) ranges.push(handle.range(line.from));
  }
  return Decoration.set(ranges, true);
});

/** A list that holds a task is a checklist, wherever marks are hidden. */
export function checklists(setFoldsTicked: (isOn: boolean) => void): Extension {
  return [cursorBesideBoxes, clearedNotice, lifted, rows, tickedItems(setFoldsTicked)];
}
