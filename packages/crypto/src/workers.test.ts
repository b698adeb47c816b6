import { expect, test } from 'vitest';
import { inWorkers } from './workers';

test('four items are worked on at once, and the results keep their order', async () => {
  const inputs = Array.from({ length: 10 }, (_, n) => n);
  let [running, most] = [0, 0];

  const outputs = await inWorkers(inputs, async (input) => {
    most = Math.max(most, ++running);
    for (let turn = input; turn < 20; turn++) await Promise.resolve();
    running--;
    return input;
  });

  expect([most, outputs]).toEqual([4, inputs]);
});
