import { expect, test } from 'vitest';
import { Replayer } from './narrators';
import { simulate } from './simulate';
import { readStory, savedStories } from './story';

test.each(savedStories())('the story %s, which once failed, keeps every promise', async (name) => {
  await expect(simulate(new Replayer(readStory(name)))).resolves.toBeUndefined();
});

test('a story that can no longer be told fails, and does not turn into another', async () => {
  const story = readStory('past-55').map((step) =>
    step.action?.[0] === 'create' ? { ...step, action: ['sync'] } : step,
  );

  await expect(simulate(new Replayer(story))).rejects.toThrow('no longer fits, on line 15');
});
