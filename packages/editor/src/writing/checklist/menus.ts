import type { EditorView } from '@codemirror/view';
import type { MenuItem } from '../../ui/menu';
import { type Edit, makeEdit } from '../commands/edit';
import type { ItemEdit } from '../commands/move-item';
import { itemAt } from '../list-items';

/** A control that the keyboard has reached is drawn anew by what it does, so the text takes the focus. */
export const keepingFocus = (view: EditorView, run: () => unknown) => (): void => {
  if (view.contentDOM.contains(document.activeElement)) view.focus();
  run();
};

/** On a desktop, Ctrl+Z must reach the editor after a change by mouse. A phone's keyboard stays down. */
export function takeKeyboard(view: EditorView, position: number | null | undefined): void {
  if (view.hasFocus || typeof position !== 'number' || !matchMedia('(pointer: fine)').matches)
    return;
  view.dispatch({ selection: { anchor: view.state.doc.lineAt(position).to } });
  view.focus();
}

/** The item is looked up again when the row is pressed, since a live note may have changed by then. */
export function listMenuItem(
  view: EditorView,
  positionOf: () => number | undefined,
  label: string,
  change: ItemEdit,
): MenuItem {
  const edit: Edit = (state) => {
    const position = positionOf();
    const found = position === undefined ? undefined : itemAt(state, position);
    return found && change(...found)(state);
  };
  const run = () => {
    takeKeyboard(view, positionOf());
    makeEdit(view, edit);
  };
  return { label, run: edit(view.state)?.changes ? keepingFocus(view, run) : undefined };
}

/** Widgets that are equal share an element, so what closes its menu is kept with the element. */
const closers = new WeakMap<HTMLElement, () => void>();

export function rememberMenu(dom: HTMLElement, close: () => void): void {
  closers.set(dom, close);
}

export function closeMenu(dom: HTMLElement): void {
  closers.get(dom)?.();
}
