import { svgElement } from '../ui/element';
import { boundsOf, outlineOf, type Point, type Stroke } from './stroke';

/** Part of the file, so that the ink can be read in a dark theme and in any other program. */
export const PAPER_COLOUR = '#FFFFFF';
const MARKER = 'data-shn-drawing';
const MARGIN = 24;

export function pathOf(stroke: Stroke): SVGPathElement {
  return svgElement('path', { fill: stroke.colour, d: outlineOf(stroke) });
}

/** An ordinary SVG, cropped to the ink. Each path also keeps the points that it was drawn through. */
export function writeDrawing(strokes: readonly Stroke[]): string {
  const { x, y, width, height } = boundsOf(strokes, MARGIN);
  const size = { width: String(width), height: String(height) };
  const paths = strokes.map((stroke) => {
    const path = pathOf(stroke);
    Object.assign(path.dataset, {
      width: stroke.width,
      pressure: stroke.hasPressure,
      points: stroke.points.join(' '),
    });
    return path;
  });
  const paper = svgElement('rect', { x: String(x), y: String(y), ...size, fill: PAPER_COLOUR });
  const svg = svgElement(
    'svg',
    { [MARKER]: '1', viewBox: `${x} ${y} ${width} ${height}`, ...size },
    paper,
    ...paths,
  );
  return new XMLSerializer().serializeToString(svg);
}

export function isDrawing(svg: string): boolean {
  return svg.slice(0, 300).includes(`${MARKER}="1"`);
}

/** The file may be anyone's, so only numbers and plain colours are taken from it. */
export function readDrawing(svg: string): Stroke[] {
  const paths = new DOMParser()
    .parseFromString(svg, 'image/svg+xml')
    .querySelectorAll('path[data-points]');
  return [...paths]
    .map((path) => ({
      colour: /^#[\da-f]{6}$/i.exec(path.getAttribute('fill') ?? '')?.[0] ?? '#000000',
      width: Number(path.getAttribute('data-width')),
      hasPressure: path.getAttribute('data-pressure') === 'true',
      points: (path.getAttribute('data-points') ?? '')
        .split(' ')
        .map((point) => point.split(',').map(Number))
        .filter((point): point is Point => point.length === 3 && point.every(Number.isFinite)),
    }))
    .filter(({ width, points }) => width > 0 && Number.isFinite(width) && points.length > 0);
}
