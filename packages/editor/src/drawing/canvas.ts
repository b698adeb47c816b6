import { svgElement } from '../ui/element';
import { boundsOf, outlineOf, passesNear, type Point, type Stroke } from './stroke';
import { pathOf } from './svg';

export interface Tool {
  kind: 'pen' | 'eraser';
  colour: string;
  width: number;
}

const ERASER_REACH = 10;
const VIEW_MARGIN = 8;
/** The bit of `PointerEvent.buttons` for the blunt end of a stylus. */
const ERASER_BUTTON = 32;

/** The paper: turns pointers into strokes, and keeps each version for Undo. */
export class Canvas {
  readonly element = svgElement('svg', { class: 'shn-paper', role: 'img' });
  private readonly paths = new WeakMap<Stroke, SVGPathElement>();
  private versions: (readonly Stroke[])[];
  private version = 0;
  private gesture:
    { pointerId: number; strokes: readonly Stroke[]; ink?: Stroke; last: Point } | undefined;
  private hasSeenStylus = false;

  constructor(
    strokes: Stroke[],
    private readonly tool: Readonly<Tool>,
    private readonly onChange: () => void,
  ) {
    this.versions = [strokes];
    this.show(strokes);
    this.element.addEventListener('pointerdown', (event) => this.begin(event));
    this.element.addEventListener('pointermove', (event) => this.extend(event));
    this.element.addEventListener('lostpointercapture', (event) => this.end(event));
    // Chromium takes a quick stroke for a fling, and then spends the next tap on stopping it.
    this.element.addEventListener('touchstart', (event) => event.preventDefault());
  }

  get strokes(): readonly Stroke[] {
    return this.versions[this.version] ?? [];
  }

  canStep(step: 1 | -1): boolean {
    return this.version + step in this.versions;
  }

  /** Undoes or redoes. */
  step(step: 1 | -1): void {
    if (this.gesture || !this.canStep(step)) return;
    this.version += step;
    this.show(this.strokes);
    this.onChange();
  }

  /** Centres the ink, and shrinks it if it was drawn on a larger screen. */
  fit(): void {
    const { width, height } = this.element.getBoundingClientRect();
    if (width === 0 || height === 0) return;
    const ink = boundsOf(this.strokes, VIEW_MARGIN);
    const scale = Math.max(1, ink.width / width, ink.height / height);
    const [across, down] = [width * scale, height * scale];
    this.element.setAttribute(
      'viewBox',
      `${ink.x + (ink.width - across) / 2} ${ink.y + (ink.height - down) / 2} ${across} ${down}`,
    );
  }

  private pointOf({ clientX, clientY, pressure }: PointerEvent): Point {
    const { x, y } = new DOMPoint(clientX, clientY).matrixTransform(
      this.element.getScreenCTM()?.inverse(),
    );
    return [Number(x.toFixed(1)), Number(y.toFixed(1)), Number(pressure.toFixed(2))];
  }

  private begin(event: PointerEvent): void {
    const isStylus = event.pointerType === 'pen';
    const isErasing = this.tool.kind === 'eraser' || (event.buttons & ERASER_BUTTON) !== 0;
    this.hasSeenStylus ||= isStylus;
    // Once a stylus is in use, a touch is the hand resting on the screen.
    const isPalm = this.hasSeenStylus && event.pointerType === 'touch';
    if ((this.gesture && !isStylus) || isPalm || event.button === 2) return;
    this.element.setPointerCapture(event.pointerId);
    const { colour, width } = this.tool;
    const ink = isErasing
      ? undefined
      : { colour, width, hasPressure: isStylus, points: [this.pointOf(event)] };
    this.gesture = {
      pointerId: event.pointerId,
      strokes: ink ? [...this.strokes, ink] : this.strokes,
      ink,
      last: this.pointOf(event),
    };
    this.show(this.gesture.strokes);
    if (isErasing) this.extend(event);
  }

  private extend(event: PointerEvent): void {
    const { gesture } = this;
    if (gesture?.pointerId !== event.pointerId) return;
    if (gesture.ink) {
      // Safari reports only one point for each frame.
      const between = (event as Partial<PointerEvent>).getCoalescedEvents?.() ?? [];
      gesture.ink.points.push(
        ...(between.length > 0 ? between : [event]).map((one) => this.pointOf(one)),
      );
      this.paths.get(gesture.ink)?.setAttribute('d', outlineOf(gesture.ink));
      return;
    }
    // A quick eraser jumps far between events, so the way between them is rubbed too.
    const [[fromX, fromY], [toX, toY]] = [gesture.last, (gesture.last = this.pointOf(event))];
    const steps = Math.ceil(Math.hypot(toX - fromX, toY - fromY) / ERASER_REACH) || 1;
    const rubbed = Array.from({ length: steps }, (_, step): Point => [
      toX + ((fromX - toX) * step) / steps,
      toY + ((fromY - toY) * step) / steps,
      0,
    ]);
    const kept = gesture.strokes.filter(
      (stroke) => !rubbed.some((point) => passesNear(stroke, point, ERASER_REACH)),
    );
    if (kept.length < gesture.strokes.length) this.show((gesture.strokes = kept));
  }

  private end({ pointerId }: PointerEvent): void {
    if (this.gesture?.pointerId !== pointerId) return;
    const { strokes } = this.gesture;
    this.gesture = undefined;
    if (strokes === this.strokes) return;
    this.versions = [...this.versions.slice(0, ++this.version), strokes];
    this.onChange();
  }

  private show(strokes: readonly Stroke[]): void {
    for (const stroke of strokes)
      if (!this.paths.has(stroke)) this.paths.set(stroke, pathOf(stroke));
    this.element.replaceChildren(...strokes.flatMap((stroke) => this.paths.get(stroke) ?? []));
  }
}
