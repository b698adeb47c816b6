/** Work that takes longer than this would be felt between two keystrokes. */
const QUICK_MS = 24;
const PAUSE_MS = 250;

/** Runs work after the keystroke is painted or, if it was slow last time, when typing pauses. */
export class Pacer {
  private frame = 0;
  private timer = 0;
  private wasSlow = false;

  constructor(private readonly work: () => void) {}

  schedule(): void {
    this.cancel();
    this.frame = requestAnimationFrame(() => {
      this.timer = window.setTimeout(() => this.run(), this.wasSlow ? PAUSE_MS : 0);
    });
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
