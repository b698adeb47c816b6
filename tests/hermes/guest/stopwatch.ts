export interface Timing {
  name: string;
  /** Milliseconds of JavaScript, in all and in the longest stretch that let nothing else run. */
  total: number;
  longest: number;
}

/** Times the product's JavaScript, and leaves out the work of playing the tape. */
export class Stopwatch {
  readonly timings: Timing[] = [];
  private current: Timing | undefined;
  private leftOut = 0;
  private stretchStart = this.now();

  now(): number {
    return Date.now() - this.leftOut;
  }

  leavingOut<Result>(work: () => Result): Result {
    const start = Date.now();
    try {
      return work();
    } finally {
      this.leftOut += Date.now() - start;
    }
  }

  endStretch(): void {
    const length = this.now() - this.stretchStart;
    this.stretchStart += length;
    if (!this.current) return;
    this.current.total += length;
    this.current.longest = Math.max(this.current.longest, length);
  }

  async measure<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
    this.endStretch();
    this.timings.push((this.current = { name, total: 0, longest: 0 }));
    const result = await work();
    this.endStretch();
    this.current = undefined;
    return result;
  }
}
