import type { EditorState, Extension } from '@codemirror/state';
import { type EditorView, keymap, type Panel, showPanel } from '@codemirror/view';
import type { EditorLabels } from '../../contract';
import { iconButton, textButton } from '../../ui/controls';
import { element } from '../../ui/element';
import { type MenuItem, openMenu } from '../../ui/menu';
import { type Edit, editCommand } from '../commands/edit';
import { cursorPlaced, liveContent } from '../live/reveal';
import { gridAt, isRightToLeft, showSource, sourceTable } from './grids';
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

function barOf(view: EditorView, labels: EditorLabels, buttons: HTMLElement[]): HTMLElement {
  const dom = element(
    'div',
    { class: 'cm-grid-bar', role: 'group', 'aria-label': labels.table },
    ...buttons,
  );
  // A press would take the focus, and with it a phone's keyboard, from the cell.
  dom.addEventListener('mousedown', (event) => event.preventDefault());
  dom.addEventListener('keydown', ({ key }) => key === 'Escape' && view.focus());
  return dom;
}

function gridPanel(view: EditorView, labels: EditorLabels): Panel {
  let closeMenu: (() => void) | undefined;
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
  const buttons = MENUS.map(([name, actions]) => {
    const toggle = () => {
      const wasOpen = button.ariaExpanded === 'true';
      closeMenu?.();
      closeMenu = wasOpen
        ? undefined
        : openMenu(button, actions(view.state).map(itemFor), view.dom);
    };
    const button: HTMLElement =
      name === 'more' ? iconButton('more', labels.more, toggle) : textButton(labels[name], toggle);
    return Object.assign(button, { ariaHasPopup: 'menu', ariaExpanded: 'false' });
  });
  return { dom: barOf(view, labels, buttons), destroy: () => closeMenu?.() };
}

function sourcePanel(view: EditorView, labels: EditorLabels): Panel {
  const button = textButton(labels.showGrid, () => {
    view.dispatch({ effects: showSource.of(null) });
    view.focus();
  });
  return { dom: barOf(view, labels, [button]) };
}

/** What can be done with the table that the cursor is in, along the editor's foot. */
export function gridBar(labels: () => EditorLabels): Extension {
  const forGrid = (view: EditorView) => gridPanel(view, labels());
  const forSource = (view: EditorView) => sourcePanel(view, labels());
  return [
    showPanel.compute(['doc', 'selection', cursorPlaced, sourceTable, liveContent], (state) => {
      if (state.readOnly || !state.field(cursorPlaced) || !state.facet(liveContent)) return null;
      if (state.field(sourceTable)) return forSource;
      return currentGrid(state) ? forGrid : null;
    }),
    // Tab moves among the cells, so the bar needs a key of its own.
    keymap.of([
      {
        key: 'Alt-F10',
        run(view) {
          const button = view.dom.querySelector<HTMLElement>('.cm-grid-bar button');
          button?.focus();
          return !!button;
        },
      },
    ]),
  ];
}
