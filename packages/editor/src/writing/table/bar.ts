import type { EditorState, Extension } from '@codemirror/state';
import { type EditorView, type Panel, showPanel } from '@codemirror/view';
import type { EditorLabels } from '../../contract';
import { iconButton, textButton } from '../../ui/controls';
import { attachMenu, type MenuItem } from '../../ui/menu';
import { type Edit, editCommand } from '../commands/edit';
import { footBar } from '../foot-bar';
import { cursorPlaced, liveContent } from '../reveal';
import { selectedPicture } from '../picture/source';
import { gridAt, isRightToLeft, showSource, sourceTable } from '../grids';
import {
  addColumn,
  addRow,
  alignColumn,
  deleteColumn,
  deleteRow,
  deleteTable,
  moveColumn,
  moveRow,
  sortRows,
} from './structure';

type Action = [label: keyof EditorLabels, edit: Edit];

const currentGrid = (state: EditorState) => gridAt(state, state.selection.main.head);

function columnActions(state: EditorState): Action[] {
  const grid = currentGrid(state);
  const [left, right] =
    grid && isRightToLeft(state, grid) ? ([1, -1] as const) : ([-1, 1] as const);
  return [
    ['addColumnLeft', addColumn(left)],
    ['addColumnRight', addColumn(right)],
    ['moveLeft', moveColumn(left)],
    ['moveRight', moveColumn(right)],
    ['deleteColumn', deleteColumn],
  ];
}

const MENUS: [keyof EditorLabels, (state: EditorState) => Action[]][] = [
  [
    'tableRow',
    () => [
      ['addRowAbove', addRow('above')],
      ['addRowBelow', addRow('below')],
      ['moveUp', moveRow(-1)],
      ['moveDown', moveRow(1)],
      ['deleteRow', deleteRow],
    ],
  ],
  ['tableColumn', columnActions],
  [
    'align',
    () => [
      ['alignLeft', alignColumn('left')],
      ['alignCentre', alignColumn('center')],
      ['alignRight', alignColumn('right')],
    ],
  ],
  [
    'sort',
    () => [
      ['ascending', sortRows(1)],
      ['descending', sortRows(-1)],
    ],
  ],
  [
    'more',
    () => [
      ['editSource', (state) => ({ effects: showSource.of(currentGrid(state) ?? null) })],
      ['deleteTable', deleteTable],
    ],
  ],
];

function gridPanel(view: EditorView, labels: EditorLabels): Panel {
  const itemFor = ([name, edit]: Action): MenuItem => ({
    label: labels[name],
    isDanger: name.startsWith('delete'),
    run:
      edit(view.state) &&
      (() => {
        view.focus();
        editCommand(edit)(view);
      }),
  });
  const menus = MENUS.map(([name, actions]) => {
    const button = name === 'more' ? iconButton('more', labels.more) : textButton(labels[name]);
    return { button, close: attachMenu(button, () => actions(view.state).map(itemFor), view.dom) };
  });
  return {
    dom: footBar(
      view,
      labels.table,
      menus.map(({ button }) => button),
    ),
    destroy: () => menus.forEach(({ close }) => close()),
  };
}

function sourcePanel(view: EditorView, labels: EditorLabels): Panel {
  const button = textButton(labels.showGrid, () => {
    view.dispatch({ effects: showSource.of(null) });
    view.focus();
  });
  return { dom: footBar(view, labels.table, [button]) };
}

/** What can be done with the table that the cursor is in, along the editor's foot. */
export function gridBar(labels: () => EditorLabels): Extension {
  const forGrid = (view: EditorView) => gridPanel(view, labels());
  const forSource = (view: EditorView) => sourcePanel(view, labels());
  return showPanel.compute(
    ['doc', 'selection', cursorPlaced, sourceTable, liveContent],
    (state) => {
      if (state.readOnly || !state.field(cursorPlaced) || !state.facet(liveContent)) return null;
      if (state.field(sourceTable)) return forSource;
      return currentGrid(state) && !selectedPicture(state) ? forGrid : null;
    },
  );
}
