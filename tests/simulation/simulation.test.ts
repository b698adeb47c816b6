import { expect, test } from 'vitest';
import { simulate } from './simulate';

/** `SHN_SEEDS=100-2000` runs another range. */
const [first = 1, last = first] = (process.env.SHN_SEEDS ?? '1-60').split('-').map(Number);
const seeds = Array.from({ length: last - first + 1 }, (_, index) => first + index);

test.each(seeds)('seed %i converges with no saved text lost', async (seed) => {
  await expect(simulate(seed)).resolves.toBeUndefined();
});
