import type { Position } from './contract';

const PAUSE_MS = 300;
/** On a phone each report crosses the bridge, where it would cost as much as the keystroke. */
const PAUSE_AFTER_EDIT_MS = 5000;

/** Reports the position once it has stopped changing, and at once when told to stop. */
export class PositionReporter {
  private unreported: Position | undefined;
  private quietUntil = 0;
  private frame = 0;
  private timer: number | undefined;

  constructor(
    private readonly measure: () => Position,
    private readonly report: (position: Position) => void,
  ) {}

  /** Measures now and not later, since an editor that has left the page has no scroll position. */
  readonly moved = (): void => {
    cancelAnimationFrame(this.frame);
    this.frame = requestAnimationFrame(() => {
      this.unreported = this.measure();
      clearTimeout(this.timer);
      const pause = Math.max(PAUSE_MS, this.quietUntil - performance.now());
      this.timer = window.setTimeout(() => this.flush(), pause);
    });
  };

  edited(): void {
    this.quietUntil = performance.now() + PAUSE_AFTER_EDIT_MS;
    this.moved();
  }

  stop(): void {
    cancelAnimationFrame(this.frame);
    clearTimeout(this.timer);
    this.flush();
  }

  private flush(): void {
    if (this.unreported) this.report(this.unreported);
    this.unreported = undefined;
  }
}
