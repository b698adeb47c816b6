import { expect, test } from 'vitest';
import { Replayer } from './narrators';
import { simulate } from './simulate';
import { readStory, savedStories } from './story';

/** Tests every other saved story. Two files take half each, so that two cores share them. */
export function testStories(half: 0 | 1): void {
  const names = savedStories().filter((_, index) => index % 2 === half);
  test.each(names)('the story %s, which once failed, keeps every promise', async (name) => {
    await expect(simulate(new Replayer(readStory(name)))).resolves.toBeUndefined();
  });
}
