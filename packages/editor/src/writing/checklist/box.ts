import type { EditorState } from '@codemirror/state';
import { type EditorView, WidgetType } from '@codemirror/view';
import type { syntax } from '@shn/markdown';
import { element } from '../../ui/element';
import { makeEdit } from '../commands/edit';
import { flipBox } from '../commands/task';
import { finishedIn, foldsTicked, isWithin, itemAt } from '../list-items';

/** The item that the cursor is in is never folded away, so the cursor leaves one that is ticked. */
function stepAside(state: EditorState, position: number) {
  const [, list] = (state.facet(foldsTicked) && itemAt(state, position)) || [];
  const finished = list ? finishedIn(list) : [];
  const own = finished.find((item) => isWithin(state.selection.main, item));
  if (!list || !own) return {};
  const left = list.items.filter(({ mark }) => !finished.some((item) => isWithin(mark, item)));
  const next = left.find(({ from }) => from > own.to) ?? left.at(-1);
  const outside = list.to < state.doc.length ? list.to + 1 : Math.max(0, list.from - 1);
  return { selection: { anchor: next ? state.doc.lineAt(next.from).to : outside } };
}

/** A task's box. `markAt` finds the mark between its brackets when it is pressed. */
export function taskBox(
  view: EditorView,
  task: syntax.TaskState,
  label: string,
  markAt: () => number,
): HTMLInputElement {
  const box = element('input', { type: 'checkbox', 'aria-label': label, tabindex: '-1' });
  Object.assign(box, { checked: task === 'done', indeterminate: task === 'started' });
  box.dataset.state = task;
  // Ticking neither moves the cursor nor raises a phone's keyboard.
  box.addEventListener('mousedown', (event) => event.preventDefault());
  box.addEventListener('click', (event) => {
    event.preventDefault();
    const at = markAt();
    makeEdit(view, (state) => {
      const flipped = flipBox(at)(state);
      const aside = flipped && stepAside(state.update(flipped, { filter: false }).state, at);
      return flipped && { ...flipped, ...aside };
    });
  });
  return box;
}

/** Stands for all that is before a task's text. */
export class TaskWidget extends WidgetType {
  constructor(
    private readonly task: syntax.TaskState,
    private readonly label: string,
  ) {
    super();
  }

  override eq(other: TaskWidget): boolean {
    return other.task === this.task && other.label === this.label;
  }

  /** The label changes with each key, and a new element beside the cursor could end an IME's word. */
  override updateDOM(dom: HTMLElement): boolean {
    const box = dom.querySelector('input');
    if (box?.dataset.state !== this.task) return false;
    box.ariaLabel = this.label;
    return true;
  }

  toDOM(view: EditorView): HTMLElement {
    const dom = element('label', { class: 'cm-list-mark cm-task' });
    dom.addEventListener('mousedown', (event) => event.preventDefault());
    dom.append(
      taskBox(view, this.task, this.label, () => {
        const { from, text } = view.state.doc.lineAt(view.posAtDOM(dom));
        return from + text.indexOf('[') + 1;
      }),
    );
    return dom;
  }
}
