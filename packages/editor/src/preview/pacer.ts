/** Work that takes longer than this cannot share a frame with a keystroke. */
const QUICK_MS = 16;
const PAUSE_MS = 250;

/** Runs work in the keystroke's own frame or, if it was slow last time, when typing pauses. */
export class Pacer {
  private frame = 0;
  private timer = 0;
  private wasSlow = false;

  constructor(private readonly work: () => void) {}

  schedule(): void {
    this.cancel();
    if (this.wasSlow) this.timer = window.setTimeout(() => this.run(), PAUSE_MS);
    else this.frame = requestAnimationFrame(() => this.run());
  }

  private run(): void {
    const start = performance.now();
    this.work();
    this.wasSlow = performance.now() - start > QUICK_MS;
  }

  cancel(): void {
    cancelAnimationFrame(this.frame);
    clearTimeout(this.timer);
  }
}
