import { expect, test } from 'vitest';
import { seedsUpTo } from './seeds';
import { simulate } from './simulate';

test.each(seedsUpTo(60))('seed %i converges with no saved text lost', async (seed) => {
  await expect(simulate(seed)).resolves.toBeUndefined();
});
