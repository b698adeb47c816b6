import { startCompletion } from '@codemirror/autocomplete';
import {
  defaultKeymap,
  historyKeymap,
  indentLess,
  indentMore,
  redo,
  undo,
} from '@codemirror/commands';
import { findNext, findPrevious, closeSearchPanel, openSearchPanel } from '@codemirror/search';
import type { Extension } from '@codemirror/state';
import { type Command, keymap } from '@codemirror/view';
import { EDITOR_SHORTCUTS, type EditorCommand, type EditorLabels } from '../../contract';
import { startField } from '../front-matter/command';
import { enclosing, isInCode } from '../language';
import { insertDiagram, leaveBlock, sealedBlockAt } from './blocks';
import { continueMarkup, deleteMarkup } from './continuing';
import { editCommand } from './edit';
import { stepItem } from './move-item';
import { inlineOrBlock, insertLink, insertNoteLink, leaveMarks, toggleMark } from './inline';
import {
  cycleHeading,
  endQuote,
  indentItems,
  outdentItems,
  toggleList,
  toggleNumberedList,
  toggleQuote,
  toggleTask,
} from './lines';
import { atCursor, clearTicked, tickItem, uncheckAll } from './task';
import { continueTable, insertTable, moveInTable } from './table';

/** Outside code, tables and lists, Tab is left to move the focus. */
const tab =
  (inCode: Command, inTable: Command, inList: Command): Command =>
  (view) => {
    const { state } = view;
    const { from, to } = state.selection.main;
    const block = sealedBlockAt(state, from);
    // Moving a fence would change where its block ends.
    const isBetweenFences =
      block &&
      isInCode(state, from) &&
      (enclosing(state, from, 'CodeBlock') ??
        (state.doc.lineAt(from).from > block.from && state.doc.lineAt(to).to < block.to));
    return inTable(view) || (isBetweenFences ? inCode : inList)(view);
  };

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
    moveItemUp: editCommand(atCursor(stepItem(-1))),
    moveItemDown: editCommand(atCursor(stepItem(1))),
    uncheckAll: editCommand(atCursor(uncheckAll)),
    clearTicked: editCommand(atCursor(clearTicked)),
    table: insertTable(labels.tableColumn),
    code: inlineOrBlock('`', 'InlineCode', '```'),
    formula: inlineOrBlock('$', 'Formula', '$$'),
    diagram: editCommand(insertDiagram),
    link: insertLink,
    noteLink: (view) => insertNoteLink(view) && startCompletion(view),
    field: startField(labels),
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
    ...[leaveMarks, continueTable, editCommand(leaveBlock), endQuote, continueMarkup].map(
      (run) => ({ key: 'Enter', run }),
    ),
    { key: 'Backspace', run: deleteMarkup },
    { key: 'Alt-ArrowUp', run: commands.moveItemUp },
    { key: 'Alt-ArrowDown', run: commands.moveItemDown },
    { key: 'Mod-Enter', run: editCommand(atCursor(tickItem)) },
    { key: 'Mod-f', run: commands.find, scope },
    { key: 'Mod-g', run: findNext, shift: findPrevious, scope, preventDefault: true },
    { key: 'Escape', run: closeSearchPanel, scope },
    ...historyKeymap,
    ...defaultKeymap,
  ]);
}
