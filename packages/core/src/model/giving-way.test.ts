import { expect, test } from 'vitest';
import { mapInTurns, takingTurns } from './giving-way';

test('long work lets others run after each 25 ms, and not after each step', async () => {
  let time = 0;
  const pausedAt: number[] = [];
  const pause = () => Promise.resolve(void pausedAt.push(time));
  const giveWay = takingTurns(pause, () => time);

  const done = await mapInTurns(giveWay, [10, 10, 10, 40, 1, 1], (cost) => (time += cost));

  expect(done).toEqual([10, 20, 30, 70, 71, 72]);
  expect(pausedAt).toEqual([30, 70]);
});
