import type { ZoomTransform } from 'd3-zoom';
import type { GraphOptions } from '../contract';
import type { Dot, Layout } from './layout';

interface Scene extends Layout {
  options: GraphOptions;
  view: ZoomTransform;
  width: number;
  height: number;
  /** Drawn, with its links, in the accent. */
  focus: Dot | undefined;
}

const LABEL = { size: 12, width: 130, height: 18, length: 22, most: 150 };
/** A note is named once it is drawn this large, so the best connected are named first. */
const NAMED_RADIUS = 3.5;
/** The first few are named sooner still, so that the whole graph has some names on a phone. */
const LANDMARKS = { count: 12, radius: 2.4 };
/** In a crowd, dots below this size are squares, which are much quicker to fill. */
const ROUND_RADIUS = 2.5;
const CROWD = 500;

export function paint(context: CanvasRenderingContext2D, scene: Scene): void {
  const { dots, lines, options, view, width, height, focus } = scene;
  const { palette } = options;
  const radiusOf = (dot: Dot) => Math.max(1.2, dot.radius * Math.min(view.k, 1.6));
  const [xOf, yOf] = [(dot: Dot) => view.applyX(dot.x), (dot: Dot) => view.applyY(dot.y)];
  /** One bit for each edge of the canvas that the note lies beyond. */
  const beyond = (dot: Dot) =>
    Number(xOf(dot) < -LABEL.width) |
    (Number(xOf(dot) > width + LABEL.width) << 1) |
    (Number(yOf(dot) < -LABEL.width) << 2) |
    (Number(yOf(dot) > height + LABEL.width) << 3);

  function stroke(some: Layout['lines'], colour: string, alpha: number): void {
    Object.assign(context, { strokeStyle: colour, globalAlpha: alpha });
    // Lines of one device pixel take the rasteriser's quick way.
    context.lineWidth = some.length > CROWD ? 1 / devicePixelRatio : 1;
    context.beginPath();
    for (const { source, target } of some) {
      if (beyond(source) & beyond(target)) continue;
      context.moveTo(xOf(source), yOf(source));
      context.lineTo(xOf(target), yOf(target));
    }
    context.stroke();
    context.globalAlpha = 1;
  }

  context.clearRect(0, 0, width, height);
  stroke(lines, palette.muted, 0.35);
  const focused = lines.filter(({ source, target }) => source === focus || target === focus);
  stroke(focused, palette.accent, 1);

  const visible = dots.filter((dot) => !beyond(dot));
  let fill = '';
  for (const dot of visible) {
    const [x, y, radius] = [xOf(dot), yOf(dot), radiusOf(dot)];
    const colour = dot === focus ? palette.accent : (options.colours[dot.group] ?? palette.muted);
    if (colour !== fill) context.fillStyle = fill = colour;
    if (radius < ROUND_RADIUS && visible.length > CROWD)
      context.fillRect(x - radius, y - radius, 2 * radius, 2 * radius);
    else {
      context.beginPath();
      context.arc(x, y, radius, 0, 2 * Math.PI);
      context.fill();
    }
  }

  context.font = `${LABEL.size}px -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif`;
  Object.assign(context, { textAlign: 'center', textBaseline: 'top', fillStyle: palette.text });
  Object.assign(context, { strokeStyle: palette.page, lineWidth: 3, lineJoin: 'round' });
  const named: Dot[] = [];
  /** A note in sight keeps its whole name in sight. */
  const labelXOf = (dot: Dot) => {
    const [x, half] = [xOf(dot), Math.min(widthOf(dot), width) / 2];
    const overhang = Math.min(0, x - half) + Math.max(0, x + half - width);
    return x - Math.max(-half, Math.min(overhang, half));
  };
  const crowds = (a: Dot, b: Dot) =>
    Math.abs(labelXOf(a) - labelXOf(b)) < (widthOf(a) + widthOf(b)) / 2 &&
    Math.abs(yOf(a) - yOf(b)) < LABEL.height;
  for (const [rank, dot] of (focus ? [focus, ...visible] : visible).entries()) {
    const leastRadius = rank < LANDMARKS.count ? LANDMARKS.radius : NAMED_RADIUS;
    if (named.length >= LABEL.most || (dot !== focus && radiusOf(dot) < leastRadius)) break;
    if (named.some((other) => crowds(dot, other))) continue;
    named.push(dot);
    const label = [
      dot === focus ? dot.title : shortened(dot),
      labelXOf(dot),
      yOf(dot) + radiusOf(dot) + 4,
    ] as const;
    // An outline in the page's colour keeps it legible over links and other notes.
    if (visible.length <= CROWD) context.strokeText(...label);
    context.fillText(...label);
  }
}

/** An estimate: measuring each label in each frame would cost more than drawing it. */
function widthOf({ title }: Dot): number {
  return Math.min(title.length, LABEL.length) * LABEL.size * 0.6;
}

function shortened({ title }: Dot): string {
  const characters = Array.from(title);
  return characters.length > LABEL.length
    ? `${characters.slice(0, LABEL.length).join('')}…`
    : title;
}
