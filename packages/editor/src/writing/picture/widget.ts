import { type EditorView, WidgetType } from '@codemirror/view';
import { renderHtml } from '@shn/markdown';
import { type ContentContext, showContent } from '../../content/content';
import { element } from '../../ui/element';
import { editCommand } from '../commands/edit';
import { descriptionOf, type Picture, picturesIn, resize } from './source';

const NARROWEST = 48;

/** The picture itself, if that is what the address names. It may as well be a recording or a note. */
export function imageIn(dom: Element | null): HTMLImageElement | null {
  return dom?.querySelector<HTMLImageElement>('img:not(.shn-embed img)') ?? null;
}

function resizeHandle(view: EditorView, dom: HTMLElement): HTMLElement {
  const handle = element('span', { class: 'cm-picture-handle', 'aria-hidden': 'true' });
  handle.addEventListener('pointerdown', (press) => {
    const image = imageIn(dom);
    if (!image) return;
    const [before, direction] = [
      image.clientWidth,
      getComputedStyle(dom).direction === 'rtl' ? -1 : 1,
    ];
    const widest = dom.closest('.cm-cell, .cm-line')?.clientWidth ?? before;
    let width = before;
    handle.setPointerCapture(press.pointerId);
    handle.onpointermove = ({ clientX }) => {
      width = Math.min(widest, Math.max(NARROWEST, before + (clientX - press.clientX) * direction));
      image.style.width = `${width}px`;
    };
    handle.onpointerup = handle.onpointercancel = ({ type }) => {
      handle.onpointermove = handle.onpointerup = handle.onpointercancel = null;
      image.style.width = '';
      if (type === 'pointerup' && width !== before)
        editCommand((state) => resize(state, width))(view);
    };
  });
  return handle;
}

/** A picture in the text. Pressing it selects it, and it never turns into its Markdown unasked. */
export class PictureWidget extends WidgetType {
  constructor(
    private readonly picture: Picture,
    private readonly source: string,
    private readonly isSelected: boolean,
    private readonly context: ContentContext,
  ) {
    super();
  }

  override eq(other: PictureWidget): boolean {
    return (
      other.source === this.source &&
      other.isSelected === this.isSelected &&
      other.context === this.context
    );
  }

  /** Loading it again would make it flicker, or stop a recording. */
  override updateDOM(dom: HTMLElement, view: EditorView, before: PictureWidget): boolean {
    if (before.picture.address !== this.picture.address || before.context !== this.context)
      return false;
    if (before.source !== this.source) {
      const image = imageIn(dom);
      if (!image) return false;
      image.alt = descriptionOf(this.picture);
      if (this.picture.width) image.width = this.picture.width;
      else image.removeAttribute('width');
      view.requestMeasure();
    }
    dom.classList.toggle('cm-picture-selected', this.isSelected);
    return true;
  }

  toDOM(view: EditorView): HTMLElement {
    const dom = element('span', { class: 'cm-rendered cm-picture' });
    dom.classList.toggle('cm-picture-selected', this.isSelected);
    void showContent(dom, renderHtml(this.source).trim(), this.context).then(() =>
      view.requestMeasure(),
    );
    dom.append(resizeHandle(view, dom));
    dom.addEventListener('load', () => view.requestMeasure(), true);

    let isByMouse = true;
    dom.addEventListener('pointerdown', ({ pointerType }) => (isByMouse = pointerType === 'mouse'));
    dom.addEventListener('mousedown', (event) => {
      if (!(event.target instanceof Element) || event.target.closest('audio, video, summary'))
        return;
      event.preventDefault();
      const at = view.posAtDOM(dom);
      const picture = picturesIn(view.state, { from: at, to: at }).at(-1);
      if (!picture || event.target.closest('a, button')) return;
      view.dispatch({ selection: { anchor: picture.from, head: picture.to } });
      // A phone's keyboard would cover what was just pressed.
      if (isByMouse) view.focus();
    });
    return dom;
  }
}
