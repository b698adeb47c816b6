import { type Extension, Prec } from '@codemirror/state';
import { type Command, Decoration, EditorView, keymap, WidgetType } from '@codemirror/view';
import type { EditorLabels } from '../../contract';
import { liveContent } from '../reveal';
import type { FieldsHost } from './controls';
import { Form } from './form';
import { bodyStart, frontMatter, frontMatterGuard, hiddenEnd } from './state';

const ROW_HEIGHT = 36;
const forms = new WeakMap<Element, Form>();

class FieldsWidget extends WidgetType {
  constructor(
    private readonly source: string,
    private readonly labels: EditorLabels,
    private readonly host: FieldsHost,
  ) {
    super();
  }

  override eq(other: FieldsWidget): boolean {
    return other.source === this.source && other.labels === this.labels;
  }

  override get estimatedHeight(): number {
    return this.source.split('\n').length * ROW_HEIGHT;
  }

  override updateDOM(dom: HTMLElement): boolean {
    const form = forms.get(dom);
    if (form?.labels !== this.labels) return false;
    form.show(this.source);
    return true;
  }

  toDOM(view: EditorView): HTMLElement {
    const form = new Form(view, this.labels, this.host);
    form.show(this.source);
    forms.set(form.element, form);
    return form.element;
  }
}

export function formIn(view: EditorView): Form | undefined {
  const shown = view.contentDOM.querySelector('.cm-fields');
  return shown ? forms.get(shown) : undefined;
}

const enterForm: Command = (view) => {
  const { main } = view.state.selection;
  const [start, form] = [bodyStart(view.state), formIn(view)];
  const topOf = (position: number) => view.coordsAtPos(position)?.top;
  if (!form || !main.empty || topOf(main.head) !== topOf(start)) return false;
  form.focus();
  return true;
};

/** Front matter as a form, in a note that can be edited. */
export function frontMatterFields(host: FieldsHost): Extension {
  return [
    frontMatter,
    frontMatterGuard,
    EditorView.decorations.compute(['doc', frontMatter, liveContent], (state) => {
      const [end, labels] = [hiddenEnd(state), state.facet(liveContent)?.options.labels];
      if (!labels || state.readOnly) return Decoration.none;
      const spec = { widget: new FieldsWidget(state.sliceDoc(0, end), labels, host), block: true };
      // A note that ends with its front matter still needs a line for the cursor.
      const inclusiveEnd = end < state.doc.length;
      if (end > 0)
        return Decoration.set(Decoration.replace({ ...spec, inclusiveEnd }).range(0, end));
      return state.field(frontMatter).isStarting
        ? Decoration.set(Decoration.widget({ ...spec, side: -1 }).range(0))
        : Decoration.none;
    }),
    Prec.high(keymap.of([{ key: 'ArrowUp', run: enterForm }])),
  ];
}
