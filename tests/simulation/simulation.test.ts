import { expect, test } from 'vitest';
import { QUICK_SEEDS } from './seeds';
import { simulate } from './simulate';

test.each(QUICK_SEEDS)('seed %i keeps every promise', async (seed) => {
  await expect(simulate(seed)).resolves.toBeUndefined();
});

// The known fault in docs/reliability.md. Once it is mended, the seed joins the others.
test('seed 2151 loses what a revoked editor writes to a restored server', async () => {
  await expect(simulate(2151)).rejects.toThrow('Saved text was lost');
});
