import { dequal } from 'dequal';

interface Clause<Subject> {
  /** Gives plain data, so that it can also run inside a browser. */
  run: (subject: Subject) => Promise<unknown>;
  expected: unknown;
}

/** What must hold of something, each clause under its own description. */
export type Contract<Subject> = Record<string, Clause<Subject>>;

/** Rejects at the first clause that does not hold, and says which. */
export async function verify<Subject>(
  contract: Contract<Subject>,
  subject: Subject,
): Promise<void> {
  for (const [name, { run, expected }] of Object.entries(contract)) {
    try {
      const actual = await run(subject);
      if (!dequal(actual, expected)) throw new Error(difference(actual, expected));
    } catch (cause) {
      throw new Error(`${name}: ${cause instanceof Error ? cause.message : String(cause)}`, {
        cause,
      });
    }
  }
}

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Of a large result, only the first field that is wrong. */
function difference(actual: unknown, expected: unknown): string {
  if (isRecord(actual) && isRecord(expected)) {
    const key = Object.keys(expected).find((name) => !dequal(actual[name], expected[name]));
    if (key) return `${key}: ${difference(actual[key], expected[key])}`;
  }
  return `expected ${JSON.stringify(expected)}, got ${JSON.stringify(actual)}`;
}
