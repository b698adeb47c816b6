import { getStroke } from 'perfect-freehand';

export type Point = [x: number, y: number, pressure: number];

export interface Stroke {
  colour: string;
  width: number;
  /** Whether a stylus gave the pressure. Otherwise speed stands in for it. */
  hasPressure: boolean;
  points: Point[];
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The stroke's outline as SVG path data, curving through the midpoints of its edges. */
export function outlineOf({ points, width, hasPressure }: Stroke): string {
  const outline = getStroke(points, {
    size: width,
    thinning: hasPressure ? 0.65 : 0.35,
    streamline: 0.4,
    simulatePressure: !hasPressure,
    last: true,
  });
  const curves = outline.map(([x, y], index) => {
    const [nextX, nextY] = outline[(index + 1) % outline.length] ?? [x, y];
    return [x, y, (x + nextX) / 2, (y + nextY) / 2].map((value) => value.toFixed(1)).join(' ');
  });
  return `M${curves.at(-1)?.split(' ').slice(2).join(' ') ?? '0 0'}Q${curves.join(' ')}Z`;
}

export function boundsOf(strokes: readonly Stroke[], margin: number): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of strokes.flatMap(({ points }) => points)) {
    [left, top, right, bottom] = [
      Math.min(left, x),
      Math.min(top, y),
      Math.max(right, x),
      Math.max(bottom, y),
    ];
  }
  if (left > right) [left, top, right, bottom] = [0, 0, 0, 0];
  return {
    x: Math.floor(left - margin),
    y: Math.floor(top - margin),
    width: Math.ceil(right - left + 2 * margin),
    height: Math.ceil(bottom - top + 2 * margin),
  };
}

/** Whether the stroke's line passes within `reach` of a point. */
export function passesNear({ points, width }: Stroke, [x, y]: Point, reach: number): boolean {
  return points.some(([startX, startY], index) => {
    const [endX, endY] = points[index + 1] ?? [startX, startY];
    const [across, down] = [endX - startX, endY - startY];
    const along = ((x - startX) * across + (y - startY) * down) / (across ** 2 + down ** 2 || 1);
    const share = Math.min(1, Math.max(0, along));
    return Math.hypot(startX + share * across - x, startY + share * down - y) <= reach + width / 2;
  });
}
