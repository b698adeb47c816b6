import { expect, test } from 'vitest';
import { QUICK_SEEDS } from './seeds';
import { simulate } from './simulate';

test.each(QUICK_SEEDS)('seed %i keeps every promise', async (seed) => {
  await expect(simulate(seed)).resolves.toBeUndefined();
});
