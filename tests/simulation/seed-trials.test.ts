import { expect, test } from 'vitest';
import { parseSeeds } from '../support/seeds';
import { wordsIn } from './ledger';
import { Improviser, Recorder, Replayer, type Narrator } from './narrators';
import { simulate } from './simulate';

test.each(parseSeeds('1-45'))('seed %i keeps every promise', async (seed) => {
  await expect(simulate(new Improviser(seed))).resolves.toBeUndefined();
});

/** Each step, and the words of each version that is stored. Ids decide the order of both. */
async function tell(narrator: Narrator): Promise<string[]> {
  const lines: string[] = [];
  await simulate(narrator, (line) => lines.push(line));
  const steps = lines.filter((line) => /^\d+:/.test(line));
  const versions = lines.filter((line) => line.includes(' stores '));
  return [...steps, ...versions.map((line) => wordsIn(line).sort().join()).sort()];
}

test('a story is told alike when the product takes further ids', async () => {
  const recorder = new Recorder(new Improviser(3));
  const told = await tell(recorder);
  const withOtherIds = recorder.story.map((step) => ({ ...step, ids: step.ids?.slice(1) }));

  expect(await tell(new Replayer(withOtherIds))).toEqual(told);
});
