import { type EditorView, WidgetType } from '@codemirror/view';
import { renderHtml } from '@shn/markdown';
import { type ContentContext, showContent } from '../../content/content';
import { element } from '../../ui/element';

/** A click on rendered content puts the cursor at its end, before this. */
const CLOSING_LINE = /\n(?:\$\$|`{3,}|~{3,}|---)\s*$/;

/** A piece of Markdown as Preview shows it. */
export class RenderedWidget extends WidgetType {
  constructor(
    private readonly source: string,
    private readonly context: ContentContext,
    /** `beside` follows its source, which is still shown. */
    private readonly placement: 'inline' | 'block' | 'beside',
  ) {
    super();
  }

  override eq(other: RenderedWidget): boolean {
    return (
      other.source === this.source &&
      other.context === this.context &&
      other.placement === this.placement
    );
  }

  override get estimatedHeight(): number {
    return this.placement === 'block' ? this.source.split('\n').length * 30 : -1;
  }

  toDOM(view: EditorView): HTMLElement {
    const dom = element(this.placement === 'block' ? 'div' : 'span', {
      class: `cm-rendered cm-rendered-${this.placement}`,
    });
    void showContent(dom, renderHtml(this.source).trim(), this.context).then(() =>
      view.requestMeasure(),
    );
    dom.addEventListener('load', () => view.requestMeasure(), true);
    dom.addEventListener('mousedown', (event) => {
      if (!(event.target instanceof Element) || event.target.closest('audio, video, summary'))
        return;
      event.preventDefault();
      if (event.target.closest('a, button') || this.placement === 'beside') return;
      view.dispatch({
        selection: { anchor: view.posAtDOM(dom) + this.source.replace(CLOSING_LINE, '').length },
      });
      view.focus();
    });
    return dom;
  }
}

export class BulletWidget extends WidgetType {
  override eq(): boolean {
    return true;
  }

  toDOM(): HTMLElement {
    return element('span', { class: 'cm-list-mark cm-bullet' }, '•');
  }

  override ignoreEvent(): boolean {
    return false;
  }
}

export class BreakWidget extends WidgetType {
  override eq(): boolean {
    return true;
  }

  toDOM(): HTMLElement {
    return element('span', { class: 'cm-break' }, '\n');
  }
}
