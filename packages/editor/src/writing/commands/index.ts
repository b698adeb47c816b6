import { startCompletion } from '@codemirror/autocomplete';
import {
  defaultKeymap,
  historyKeymap,
  indentLess,
  indentMore,
  redo,
  undo,
} from '@codemirror/commands';
import { deleteMarkupBackward } from '@codemirror/lang-markdown';
import { findNext, findPrevious, closeSearchPanel, openSearchPanel } from '@codemirror/search';
import type { Extension } from '@codemirror/state';
import { type Command, keymap } from '@codemirror/view';
import { EDITOR_SHORTCUTS, type EditorCommand, type EditorLabels } from '../../contract';
import { isInCode } from '../language';
import { editCommand, insertBlock } from './edit';
import { inlineOrBlock, insertLink, insertNoteLink, toggleMark } from './inline';
import {
  continueMarkup,
  cycleHeading,
  indentItems,
  outdentItems,
  toggleList,
  toggleNumberedList,
  toggleQuote,
  toggleTask,
} from './lines';
import { continueTable, insertTable, moveInTable } from './table';

/** Outside code, tables and lists, Tab is left to move the focus. */
const tab =
  (inCode: Command, inTable: Command, inList: Command): Command =>
  (view) =>
    inTable(view) || (isInCode(view.state, view.state.selection.main.head) ? inCode : inList)(view);

export function commandsFor(labels: EditorLabels): Record<EditorCommand, Command> {
  return {
    bold: toggleMark('**', 'StrongEmphasis'),
    italic: toggleMark('*', 'Emphasis'),
    strikethrough: toggleMark('~~', 'Strikethrough'),
    highlight: toggleMark('==', 'Highlight'),
    heading: cycleHeading,
    list: toggleList,
    numberedList: toggleNumberedList,
    task: toggleTask,
    quote: toggleQuote,
    indent: tab(indentMore, moveInTable(1), indentItems),
    outdent: tab(indentLess, moveInTable(-1), outdentItems),
    table: insertTable(labels.tableColumn),
    code: inlineOrBlock('`', 'InlineCode', '```'),
    formula: inlineOrBlock('$', 'Formula', '$$'),
    diagram: editCommand((state) => {
      const { from, to } = state.selection.main;
      return insertBlock(
        state,
        '```mermaid\n',
        state.sliceDoc(from, to) || 'flowchart LR\n  A --> B',
        '\n```',
      );
    }),
    link: insertLink,
    noteLink: (view) => insertNoteLink(view) && startCompletion(view),
    undo,
    redo,
    find: openSearchPanel,
  };
}

export function shortcuts(labels: EditorLabels): Extension {
  const commands = commandsFor(labels);
  const scope = 'editor search-panel';
  return keymap.of([
    ...Object.entries(EDITOR_SHORTCUTS).map(([key, name]) => ({ key, run: commands[name] })),
    { key: 'Enter', run: continueTable },
    { key: 'Enter', run: continueMarkup },
    { key: 'Backspace', run: deleteMarkupBackward },
    { key: 'Mod-f', run: commands.find, scope },
    { key: 'Mod-g', run: findNext, shift: findPrevious, scope, preventDefault: true },
    { key: 'Escape', run: closeSearchPanel, scope },
    ...historyKeymap,
    ...defaultKeymap,
  ]);
}
