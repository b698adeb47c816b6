import { pointer, select } from 'd3-selection';
import { zoom, zoomIdentity, type D3ZoomEvent } from 'd3-zoom';
import type { Graph, GraphHost, GraphOptions } from '../contract';
import { element } from '../ui/element';
import { layOut, type Dot } from './layout';
import { paint } from './paint';

/** The part of a frame that may go to the layout. One tick is always made. */
const TICK_BUDGET_MS = 8;
const REACH = 22;
/** How far from the middle the whole graph reaches at first, as a part of the canvas's size. */
const FILLED = 0.42;
const KEY_STEPS: Partial<Record<string, [x: number, y: number, scale: number]>> = {
  ArrowLeft: [60, 0, 1],
  ArrowRight: [-60, 0, 1],
  ArrowUp: [0, 60, 1],
  ArrowDown: [0, -60, 1],
  '+': [0, 0, 1.4],
  '=': [0, 0, 1.4],
  '-': [0, 0, 0.7],
};

/** Fills `parent` with a canvas of notes and links that can be panned, zoomed and pinched. */
export function createGraph(parent: HTMLElement, initial: GraphOptions, host: GraphHost): Graph {
  const style =
    'display: block; width: 100%; height: 100%; touch-action: none; outline-offset: -2px';
  const canvas = parent.appendChild(
    element('canvas', { role: 'img', 'aria-label': initial.label, tabindex: '0', style }),
  );
  const [context, selection] = [canvas.getContext('2d'), select(canvas)];
  let [options, layout] = [initial, layOut(initial, [])];
  let [view, width, height] = [zoomIdentity, 0, 0];
  /** The view follows the layout until the user moves it. */
  let isFitting = true;
  let isGesturing = false;
  let hovered: Dot | undefined;
  let frame: number | undefined;

  const zooming = zoom<HTMLCanvasElement, unknown>()
    .scaleExtent([0.02, 8])
    .clickDistance(4)
    .on('start end', ({ type }: { type: string }) => {
      isGesturing = type === 'start';
      if (!isFitting) redraw();
    })
    .on('zoom', ({ transform, sourceEvent }: D3ZoomEvent<HTMLCanvasElement, unknown>) => {
      view = transform;
      if (sourceEvent) isFitting = false;
      if (!isFitting) redraw();
    });

  function redraw(): void {
    frame ??= requestAnimationFrame(draw);
  }

  function draw(): void {
    frame = undefined;
    const { simulation, dots } = layout;
    const isMoving = () => simulation.alpha() > simulation.alphaMin();
    // A gesture gets the whole frame; the layout goes on after it.
    const deadline = performance.now() + TICK_BUDGET_MS;
    while (!isGesturing && isMoving() && performance.now() < deadline) simulation.tick();
    if (isMoving()) redraw();
    if (isFitting && !isGesturing) fit();
    const focus = hovered ?? dots.find(({ id }) => id === options.centreId);
    if (context) paint(context, { ...layout, options, view, width, height, focus });
    canvas.setAttribute('aria-label', options.label);
    canvas.setAttribute('aria-busy', String(isMoving()));
  }

  function fit(): void {
    const reach = (axis: 'x' | 'y') =>
      layout.dots.reduce((most, dot) => Math.max(most, Math.abs(dot[axis])), 1);
    const scale = Math.min((width * FILLED) / reach('x'), (height * FILLED) / reach('y'), 2);
    zooming.transform(
      selection,
      zoomIdentity.translate(width / 2, height / 2).scale(Math.max(scale, 0.02)),
    );
  }

  function dotAt(event: MouseEvent): Dot | undefined {
    const [x, y] = view.invert(pointer(event, canvas));
    return layout.simulation.find(x, y, REACH / view.k);
  }

  selection.call(zooming);
  canvas.addEventListener('click', (event) => {
    const dot = dotAt(event);
    if (dot) host.openNote(dot.id);
  });
  canvas.addEventListener('mousemove', (event) => {
    const dot = dotAt(event);
    canvas.style.cursor = dot ? 'pointer' : 'grab';
    if (dot !== hovered) redraw();
    hovered = dot;
  });
  canvas.addEventListener('keydown', (event) => {
    const step = event.ctrlKey || event.metaKey ? undefined : KEY_STEPS[event.key];
    if (!step) return;
    isFitting = false;
    zooming.translateBy(selection, step[0] / view.k, step[1] / view.k);
    zooming.scaleBy(selection, step[2]);
  });
  const resizing = new ResizeObserver(() => {
    [width, height] = [canvas.clientWidth, canvas.clientHeight];
    [canvas.width, canvas.height] = [width * devicePixelRatio, height * devicePixelRatio];
    context?.scale(devicePixelRatio, devicePixelRatio);
    redraw();
  });
  resizing.observe(canvas);

  const shapeOf = ({ nodes, edges }: GraphOptions) => JSON.stringify([nodes, edges]);
  return {
    configure(next) {
      if (shapeOf(next) !== shapeOf(options)) {
        if (next.nodes.length !== options.nodes.length) isFitting = true;
        [layout, hovered] = [layOut(next, layout.dots), undefined];
      }
      options = next;
      redraw();
    },
    destroy() {
      cancelAnimationFrame(frame ?? 0);
      resizing.disconnect();
      canvas.remove();
    },
  };
}
