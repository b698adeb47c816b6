import { undo } from '@codemirror/commands';
import { StateField, Transaction } from '@codemirror/state';
import { type EditorView, type Panel, showPanel } from '@codemirror/view';
import { iconButton, textButton } from '../../ui/controls';
import { element } from '../../ui/element';
import { tickedCleared } from '../commands/task';
import { footBar } from '../foot-bar';
import { liveContent } from '../reveal';

function notice(view: EditorView): Panel {
  const labels = view.state.facet(liveContent)?.options.labels;
  if (!labels) return { dom: element('div') };
  return {
    dom: footBar(view, labels.tickedCleared, [
      element('span', { class: 'cm-foot-text', role: 'status' }, labels.tickedCleared),
      textButton(labels.undo, () => undo(view)),
      iconButton('close', labels.close, () => view.dispatch({ effects: tickedCleared.of(false) })),
    ]),
  };
}

/** A phone has no Undo in view while its keyboard is down, so clearing offers one until the next edit. */
export const clearedNotice = StateField.define<boolean>({
  create: () => false,
  update(isShown, transaction) {
    const told = transaction.effects.find((effect) => effect.is(tickedCleared));
    const isOwn = !transaction.annotation(Transaction.remote);
    const hasMovedOn = transaction.docChanged || transaction.isUserEvent('select');
    return told ? told.value : isShown && !(isOwn && hasMovedOn);
  },
  provide: (field) =>
    showPanel.compute([field, liveContent], (state) =>
      state.field(field) && state.facet(liveContent) ? notice : null,
    ),
});
