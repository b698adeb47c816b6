interface Hermes {
  getRuntimeProperties(): Record<string, string | undefined>;
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (id: number, error: unknown) => void;
  }): void;
}

/** The engine's own functions. Missing on any other engine, as in tests. */
export const hermes = (globalThis as { HermesInternal?: Hermes }).HermesInternal;
