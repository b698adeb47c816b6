export interface Point {
  x: number;
  y: number;
}

/** Zoom by this factor, and bring what was at `from` to `to`. */
type Zoom = (factor: number, from: Point, to: Point) => void;

const WHEEL_PER_DOUBLING = 100;
const MOST_WHEEL = 30;

function gripOf({ touches }: TouchEvent): (Point & { spread: number }) | undefined {
  const [a, b] = [touches.item(0), touches.item(1)];
  if (!a || !b) return undefined;
  return {
    x: (a.clientX + b.clientX) / 2,
    y: (a.clientY + b.clientY) / 2,
    spread: Math.max(1, Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY)),
  };
}

/** Two fingers, or the wheel with Ctrl, as which a touchpad's pinch arrives. One finger still scrolls. */
export function onPinch(area: HTMLElement, zoom: Zoom): void {
  let grip: ReturnType<typeof gripOf>;
  const options = { passive: false };
  for (const type of ['touchstart', 'touchend', 'touchcancel'] as const)
    area.addEventListener(type, (event) => (grip = gripOf(event)), { passive: true });
  area.addEventListener(
    'touchmove',
    (event) => {
      const [before, now] = [grip, (grip = gripOf(event))];
      if (!before || !now) return;
      if (event.cancelable) event.preventDefault();
      zoom(now.spread / before.spread, before, now);
    },
    options,
  );
  area.addEventListener(
    'wheel',
    (event) => {
      if (!event.ctrlKey && !event.metaKey) return;
      event.preventDefault();
      const turn = Math.max(-MOST_WHEEL, Math.min(MOST_WHEEL, event.deltaY));
      const at = { x: event.clientX, y: event.clientY };
      zoom(2 ** (-turn / WHEEL_PER_DOUBLING), at, at);
    },
    options,
  );
}
