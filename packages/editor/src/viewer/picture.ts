import { select } from 'd3-selection';
import { type D3ZoomEvent, zoom } from 'd3-zoom';
import type { EditorLabels, Viewed } from '../contract';
import type { ReaderFrame } from '../pdf/reader';
import { iconButton } from '../ui/controls';
import { element } from '../ui/element';

const MOST_ZOOM = 8;

export const PICTURE_STYLES = `
.shn-zoomed { flex: 1; min-height: 0; overflow: hidden; cursor: grab; touch-action: none; }
.shn-zoomed > img { display: block; width: 100%; height: 100%; object-fit: contain; transform-origin: 0 0; }
`;

/** Shows a picture, to be zoomed by a pinch, the wheel, a double press or buttons. */
export function showPicture(
  { url, name }: Viewed,
  labels: EditorLabels,
  { tools, stage, signal }: ReaderFrame,
): void {
  const image = element('img', { src: url, alt: name, draggable: 'false' });
  const frame = stage.appendChild(element('div', { class: 'shn-zoomed' }, image));
  const area = select(frame);
  const zooming = zoom<HTMLDivElement, unknown>()
    .scaleExtent([1, MOST_ZOOM])
    .on('zoom', ({ transform: { x, y, k } }: D3ZoomEvent<HTMLDivElement, unknown>) => {
      image.style.transform = `translate(${x}px, ${y}px) scale(${k})`;
    });
  tools.prepend(
    iconButton('zoomOut', labels.zoomOut, () => zooming.scaleBy(area, 1 / 2)),
    iconButton('zoomIn', labels.zoomIn, () => zooming.scaleBy(area, 2)),
  );
  // The picture cannot be dragged out of view.
  const resizing = new ResizeObserver(() =>
    zooming.translateExtent([
      [0, 0],
      [frame.clientWidth, frame.clientHeight],
    ]),
  );
  resizing.observe(frame);
  signal.addEventListener('abort', () => resizing.disconnect());
  area.call(zooming);
}
