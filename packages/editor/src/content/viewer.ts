import { select } from 'd3-selection';
import { type D3ZoomEvent, zoom } from 'd3-zoom';
import type { EditorLabels } from '../contract';
import { iconButton } from '../ui/controls';
import { element } from '../ui/element';

const MOST_ZOOM = 8;

export const VIEWER_STYLES = `
.shn-viewer { width: 100%; max-width: none; height: 100%; max-height: none; padding: 0; border: 0; overflow: hidden; background: var(--page); }
.shn-viewer > div { width: 100%; height: 100%; outline: none; cursor: grab; touch-action: none; }
.shn-viewer img { display: block; width: 100%; height: 100%; object-fit: contain; transform-origin: 0 0; }
.shn-viewer > nav { position: absolute; top: 8px; inset-inline-end: 8px; display: flex; border: 1px solid var(--line); border-radius: 11px; background: var(--page); }
`;

/** Shows a picture over the whole page, to be zoomed by a pinch, the wheel, a double press or buttons. */
export function openViewer(
  parent: Element,
  { src, alt }: HTMLImageElement,
  labels: EditorLabels,
): void {
  const image = element('img', { src, alt, draggable: 'false' });
  const stage = select(element('div', { tabindex: '-1', autofocus: '' }, image));
  const zooming = zoom<HTMLDivElement, unknown>()
    .scaleExtent([1, MOST_ZOOM])
    .on('zoom', ({ transform: { x, y, k } }: D3ZoomEvent<HTMLDivElement, unknown>) => {
      image.style.transform = `translate(${x}px, ${y}px) scale(${k})`;
    });
  const buttons = element(
    'nav',
    {},
    iconButton('zoomOut', labels.zoomOut, () => zooming.scaleBy(stage, 1 / 2)),
    iconButton('zoomIn', labels.zoomIn, () => zooming.scaleBy(stage, 2)),
    iconButton('close', labels.close, () => dialog.close()),
  );
  const dialog = element(
    'dialog',
    { class: 'shn-viewer', 'aria-label': alt || labels.picture },
    ...stage.nodes(),
    buttons,
  );
  // The picture cannot be dragged out of view.
  const resizing = new ResizeObserver(() =>
    zooming.translateExtent([
      [0, 0],
      [dialog.clientWidth, dialog.clientHeight],
    ]),
  );
  resizing.observe(dialog);
  dialog.addEventListener('close', () => {
    resizing.disconnect();
    dialog.remove();
  });
  stage.call(zooming);
  parent.append(dialog);
  dialog.showModal();
}
