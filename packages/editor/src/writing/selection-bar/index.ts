import { type EditorState, type Extension, StateField, Transaction } from '@codemirror/state';
import { EditorView, showTooltip, type TooltipView } from '@codemirror/view';
import type { EditorCommand, EditorLabels } from '../../contract';
import { iconButton } from '../../ui/controls';
import { element } from '../../ui/element';
import { commandsFor } from '../commands/index';
import { runsIn } from '../commands/spans';
import { enclosing } from '../language';
import { selectedPicture } from '../picture/source';

export const SELECTION_BAR_STYLES = `
.cm-editor .cm-tooltip.cm-selection-bar { z-index: 1; display: flex; gap: 2px; padding: 3px; border: 1px solid var(--line); border-radius: 10px; background: var(--page); box-shadow: 0 8px 24px rgb(0 0 0 / 0.14); }
.cm-editor:is([data-pressed], :not(.cm-focused)) .cm-selection-bar { visibility: hidden; }
.cm-selection-bar > .shn-button { min-width: 32px; min-height: 32px; border-radius: 7px; }
.cm-selection-bar > .shn-button:not([aria-pressed=true]) { color: var(--text); }
.cm-selection-bar .shn-icon { width: 18px; height: 18px; }
`;

/** Each with the node that it makes, if pressing it again takes that away. */
const TOOLS = [
  ['bold', 'StrongEmphasis'],
  ['italic', 'Emphasis'],
  ['strikethrough', 'Strikethrough'],
  ['highlight', 'Highlight'],
  ['code', 'InlineCode'],
  ['link', undefined],
] as const satisfies [EditorCommand, string | undefined][];

/** Finding out whether a longer selection has any text to format is not worth the time. */
const INSPECTED_LENGTH = 2000;

/** Whether the user made the selection. Tools and Find make others. */
const isOwnSelection = StateField.define({
  create: () => false,
  update(isOwn, transaction) {
    const { selection, docChanged, newSelection } = transaction;
    if (newSelection.main.empty) return false;
    if (!selection || docChanged) return isOwn;
    return /^select(?:\.pointer)?$/.test(transaction.annotation(Transaction.userEvent) ?? '');
  },
});

function isShown(state: EditorState): boolean {
  if (!state.field(isOwnSelection) || selectedPicture(state)) return false;
  // A finger's selection has the system's own menu in that place.
  if (!matchMedia('(pointer: fine)').matches) return false;
  const { from, to } = state.selection.main;
  return to - from > INSPECTED_LENGTH || runsIn(state, { from, to }).length > 0;
}

function createBar(view: EditorView, labels: EditorLabels): TooltipView {
  const commands = commandsFor(labels);
  const buttons = TOOLS.map(([name, node]) => {
    const button = iconButton(name, labels[name], () => commands[name](view));
    // Each has a key of its own.
    button.tabIndex = -1;
    return { button, node };
  });
  const dom = element(
    'div',
    { class: 'cm-selection-bar', role: 'group', 'aria-label': labels.formatSelection },
    ...buttons.map(({ button }) => button),
  );
  dom.addEventListener('mousedown', (event) => event.preventDefault());
  const update = ({ state }: { state: EditorState }) => {
    const { from, to } = state.selection.main;
    for (const { button, node } of buttons) {
      const around = node && enclosing(state, from, node);
      if (node) button.ariaPressed = String(!!around && around.to >= to);
    }
  };
  update(view);
  return { dom, update, offset: { x: -8, y: 6 } };
}

/** Not by a transaction, which would undo the cursor that a tap is about to place. */
const whileMouseIsDown = EditorView.domEventObservers({
  mousedown({ button }, view) {
    if (button !== 0) return;
    const listening = new AbortController();
    const release = () => {
      listening.abort();
      delete view.dom.dataset.pressed;
    };
    // Dragging the selected text ends with no `mouseup`.
    for (const name of ['mouseup', 'dragend', 'contextmenu'])
      document.addEventListener(name, release, { signal: listening.signal });
    view.dom.dataset.pressed = '';
  },
});

/** Text that is selected with a mouse or a keyboard gets a small bar of its marks. */
export function selectionBar(labels: EditorLabels): Extension {
  const create = (view: EditorView) => createBar(view, labels);
  return [
    isOwnSelection,
    whileMouseIsDown,
    showTooltip.compute(['doc', 'selection', isOwnSelection], (state) =>
      isShown(state) ? { pos: state.selection.main.from, above: true, create } : null,
    ),
  ];
}
