import type { Position } from './contract';

const PAUSE_MS = 300;

/** Reports the position once it has stopped changing, and at once when told to stop. */
export class PositionReporter {
  private unreported: Position | undefined;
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
      this.timer = window.setTimeout(() => this.flush(), PAUSE_MS);
    });
  };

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
