import {
  type EditorState,
  type Extension,
  type Range,
  StateEffect,
  StateField,
} from '@codemirror/state';
import { Decoration, type DecorationSet, EditorView, WidgetType } from '@codemirror/view';
import { renderHtml, syntax } from '@shn/markdown';
import { type ContentContext, showContent } from '../../content/content';
import { icon, iconButton, textButton } from '../../ui/controls';
import { element } from '../../ui/element';
import { attachMenu } from '../../ui/menu';
import { clearTicked, uncheckAll } from '../commands/task';
import { isHidden } from '../folding/folds';
import { finishedIn, foldsTicked, isWithin, type Item, type List } from '../list-items';
import { cursorPlaced, liveContent } from '../reveal';
import { taskBox } from './box';
import { checklistsIn } from './lists';
import { closeMenu, keepingFocus, listMenuItem, rememberMenu } from './menus';

/** Whether the rows below the lists are shown, as they are at first. */
const showRows = StateEffect.define<boolean>();
const rowsShown = StateField.define<boolean>({
  create: () => true,
  update: (shown, { effects }) => effects.find((effect) => effect.is(showRows))?.value ?? shown,
});

/** What a checklist's foot shows, as plain data. */
interface Summary {
  ticked: number;
  tasks: number;
  isReadOnly: boolean;
  isRightToLeft: boolean;
  foldsTicked: boolean;
  /** The items that are folded away, by their index in the list. Null while those are not shown. */
  rows: { index: number; depth: number; task?: syntax.TaskState; text: string }[] | null;
}

class Foot extends WidgetType {
  private readonly key: string;

  constructor(
    private readonly summary: Summary,
    private readonly context: ContentContext,
    private readonly setFoldsTicked: (isOn: boolean) => void,
  ) {
    super();
    this.key = JSON.stringify(summary);
  }

  override eq(other: Foot): boolean {
    return other.key === this.key && other.context === this.context;
  }

  override get estimatedHeight(): number {
    return 32 + 26 * (this.summary.rows?.length ?? 0);
  }

  toDOM(view: EditorView): HTMLElement {
    const { summary, context } = this;
    const dom = element('div', {
      class: summary.isReadOnly ? 'cm-ticked cm-fixed' : 'cm-ticked',
      dir: summary.isRightToLeft ? 'rtl' : 'ltr',
    });
    const list = () => checklistsIn(view.state, view.posAtDOM(dom), view.posAtDOM(dom))[0];
    dom.addEventListener('mousedown', (event) => event.preventDefault());
    dom.append(
      element('div', { class: 'cm-ticked-head' }, this.count(view), this.more(view, dom, list)),
    );
    for (const { index, depth, task, text } of summary.rows ?? []) {
      const content = element('span');
      void showContent(content, renderHtml(text).trim(), context).then(() => view.requestMeasure());
      const box = task ? taskBox(view, task, text, () => list()?.items[index]?.box?.at ?? 0) : '';
      dom.append(
        element('div', { class: 'cm-ticked-row', style: `--depth: ${depth + 1}` }, box, content),
      );
    }
    return dom;
  }

  override destroy(dom: HTMLElement): void {
    closeMenu(dom);
  }

  private count(view: EditorView): HTMLElement {
    const { ticked, tasks, rows, foldsTicked } = this.summary;
    const text = `${this.context.options.labels.ticked} ${ticked}/${tasks}`;
    if (!foldsTicked) return element('span', {}, text);
    const button = textButton(
      text,
      keepingFocus(view, () => view.dispatch({ effects: showRows.of(!rows) })),
    );
    button.prepend(icon('down'));
    return Object.assign(button, { ariaExpanded: String(!!rows) });
  }

  private more(view: EditorView, dom: HTMLElement, list: () => List | undefined): HTMLElement {
    const { labels } = this.context.options;
    const isOn = this.summary.foldsTicked;
    const button = iconButton('more', labels.checklistActions);
    const first = () => list()?.from;
    const items = () => [
      {
        label: isOn ? labels.keepTicked : labels.foldTicked,
        run: keepingFocus(view, () => this.setFoldsTicked(!isOn)),
      },
      ...(this.summary.isReadOnly
        ? []
        : [
            listMenuItem(view, first, labels.uncheckAll, uncheckAll),
            { ...listMenuItem(view, first, labels.clearTicked, clearTicked), isDanger: true },
          ]),
    ];
    rememberMenu(dom, attachMenu(button, items, view.dom));
    return button;
  }
}

/** An item that the selection touches stays in its place, so nothing is edited unseen. */
export function foldedAway(state: EditorState, list: List): Item[] {
  if (!state.facet(foldsTicked)) return [];
  const { main } = state.selection;
  const isTouched = ({ from, to }: Item) =>
    state.field(cursorPlaced) && main.from <= to && main.to >= from;
  return finishedIn(list).filter((item) => !isTouched(item));
}

function rowsOf(state: EditorState, list: List, away: Item[]): Summary['rows'] {
  let next = 0;
  return list.items.flatMap((item, index) => {
    while ((away[next]?.to ?? Infinity) < item.from) next++;
    const top = away[next];
    if (!top || !isWithin(item, top)) return [];
    const start = item.box ? item.box.at + 2 : item.mark.to;
    const text = state.sliceDoc(start, state.doc.lineAt(start).to).trim();
    return { index, depth: item.depth - top.depth, task: item.box?.state, text };
  });
}

const HIDDEN = Decoration.replace({ block: true });

/** Under each checklist that has a ticked item: their count and actions, and perhaps the items. */
export function tickedItems(setFoldsTicked: (isOn: boolean) => void): Extension {
  function decorate(state: EditorState): DecorationSet {
    const context = state.facet(liveContent);
    const ranges: Range<Decoration>[] = [];
    for (const list of checklistsIn(state, 0, state.doc.length)) {
      const boxes = list.items.flatMap(({ box }) => box ?? []);
      const ticked = boxes.filter((box) => box.state === 'done').length;
      if (!context || ticked === 0 || isHidden(state, list.from)) continue;
      const away = foldedAway(state, list);
      const summary: Summary = {
        ticked,
        tasks: boxes.length,
        isReadOnly: state.readOnly,
        isRightToLeft: syntax.RIGHT_TO_LEFT.test(state.doc.lineAt(list.from).text),
        foldsTicked: state.facet(foldsTicked),
        rows: state.field(rowsShown) ? rowsOf(state, list, away) : null,
      };
      const widget = new Foot(summary, context, setFoldsTicked);
      for (const { from, to } of away) ranges.push(HIDDEN.range(from, to));
      ranges.push(Decoration.widget({ widget, block: true, side: 1 }).range(list.to));
    }
    return Decoration.set(ranges, true);
  }
  const feet = StateField.define<DecorationSet>({
    create: decorate,
    update: (_, { state }) => decorate(state),
    provide: (field) => EditorView.decorations.from(field),
  });
  return [rowsShown, feet];
}
