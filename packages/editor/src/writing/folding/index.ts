import { type EditorState, type Extension, Prec, type Range } from '@codemirror/state';
import {
  type Command,
  Decoration,
  type DecorationSet,
  type EditorView,
  keymap,
  WidgetType,
} from '@codemirror/view';
import { iconButton } from '../../ui/controls';
import { element } from '../../ui/element';
import { editCommand } from '../commands/edit';
import { itemAt, nextPrefix } from '../list-items';
import { liveContent } from '../reveal';
import { decorateLines } from '../visible-lines';
import { foldableOn, linesUnder } from './foldable';
import { folds, isFolded, setFolded } from './folds';

class FoldButton extends WidgetType {
  constructor(
    private readonly isFolded: boolean,
    private readonly label: string,
  ) {
    super();
  }

  override eq(other: FoldButton): boolean {
    return other.isFolded === this.isFolded && other.label === this.label;
  }

  toDOM(view: EditorView): HTMLElement {
    const button = iconButton('down', this.label, () =>
      setFolded(view, view.posAtDOM(button), !this.isFolded),
    );
    // Folding neither moves the cursor nor raises a phone's keyboard.
    button.addEventListener('mousedown', (event) => event.preventDefault());
    return Object.assign(button, {
      className: 'cm-line-control cm-fold',
      ariaExpanded: String(!this.isFolded),
      tabIndex: -1,
    });
  }
}

/** Shows where something is folded away, and unfolds it too. */
class FoldMark extends WidgetType {
  override eq(): boolean {
    return true;
  }

  toDOM(view: EditorView): HTMLElement {
    const dom = element('span', { class: 'cm-fold-mark', 'aria-hidden': 'true' }, '…');
    dom.addEventListener('mousedown', (event) => event.preventDefault());
    dom.addEventListener('click', () => setFolded(view, view.posAtDOM(dom), false));
    return dom;
  }
}

const buttons = decorateLines((state, lines): DecorationSet => {
  const labels = state.facet(liveContent)?.options.labels;
  if (!labels) return Decoration.none;
  const ranges: Range<Decoration>[] = [];
  for (const line of lines) {
    if (!foldableOn(state, line)) continue;
    const isShut = isFolded(state, line.to);
    const widget = new FoldButton(isShut, isShut ? labels.unfold : labels.fold);
    ranges.push(
      Decoration.line({ class: isShut ? 'cm-foldable cm-folded' : 'cm-foldable' }).range(line.from),
      Decoration.widget({ widget, side: -1 }).range(line.from),
    );
    if (isShut) ranges.push(Decoration.widget({ widget: new FoldMark(), side: 1 }).range(line.to));
  }
  return Decoration.set(ranges, true);
});

/** Folds the cursor's line, or else the nearest heading or item that it is under. */
const foldAtCursor: Command = (view) => {
  const { state } = view;
  const { head } = state.selection.main;
  for (let number = state.doc.lineAt(head).number; number > 0; number--) {
    const line = state.doc.line(number);
    if ((linesUnder(state, line)?.to ?? -1) >= head && setFolded(view, line.to, true)) return true;
  }
  return false;
};

/** Directly after a folded item, the new one would take over what is hidden under it. */
function continuePastFold(state: EditorState) {
  const { head, empty } = state.selection.main;
  const [item] = (empty && isFolded(state, head) && itemAt(state, head)) || [];
  if (!item) return undefined;
  const insert = `\n${nextPrefix(state, item)}`;
  return { changes: { from: item.to, insert }, selection: { anchor: item.to + insert.length } };
}

/** Headings and list items fold, wherever marks are hidden. */
export const folding: Extension = [
  folds,
  buttons,
  Prec.high(
    keymap.of([
      { key: 'Ctrl-Shift-[', mac: 'Cmd-Alt-[', run: foldAtCursor },
      {
        key: 'Ctrl-Shift-]',
        mac: 'Cmd-Alt-]',
        run: (view) => setFolded(view, view.state.selection.main.head, false),
      },
      { key: 'Enter', run: editCommand(continuePastFold) },
    ]),
  ),
];
