import { type EditorView, keymap } from '@codemirror/view';
import { element } from '../ui/element';

/** A row of controls along the editor's foot, for what the cursor is on. */
export function footBar(view: EditorView, label: string, controls: HTMLElement[]): HTMLElement {
  const dom = element(
    'div',
    { class: 'cm-foot-bar', role: 'group', 'aria-label': label },
    ...controls,
  );
  // A press on a button would take the focus, and with it a phone's keyboard, from the text.
  dom.addEventListener('mousedown', (event) => {
    if (!(event.target instanceof HTMLInputElement)) event.preventDefault();
  });
  dom.addEventListener('keydown', ({ key }) => key === 'Escape' && view.focus());
  return dom;
}

/** Tab has other work in a table or a list, so the bar needs a key of its own. */
export const footBarKey = keymap.of([
  {
    key: 'Alt-F10',
    run(view) {
      const control = view.dom.querySelector<HTMLElement>('.cm-foot-bar > *');
      control?.focus();
      return !!control;
    },
  },
]);
