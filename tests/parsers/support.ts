import fc from 'fast-check';

/** The same cases in every run, unless `SHN_SEED=7` asks for others, and twenty times as many. */
export function runs(usual: number): { seed: number; numRuns: number } {
  const { SHN_SEED } = process.env;
  return SHN_SEED ? { seed: Number(SHN_SEED), numRuns: usual * 20 } : { seed: 1, numRuns: usual };
}

/** Pieces of a syntax in any order, with any other character here and there. */
export function jumbleOf(pieces: string[], maxLength = 30): fc.Arbitrary<string> {
  const unit = fc.oneof(
    { arbitrary: fc.constantFrom(...pieces), weight: 9 },
    { arbitrary: fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }), weight: 1 },
  );
  return fc.array(unit, { maxLength, size: 'max' }).map((parts) => parts.join(''));
}

export const word = fc.stringMatching(/^[a-z]{1,8}$/);
