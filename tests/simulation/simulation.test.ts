import { expect, test } from 'vitest';
import { Replayer } from './narrators';
import { simulate } from './simulate';
import { readStory } from './story';
import { testStories } from './test-stories';

testStories(0);

test('a story that can no longer be told fails, and does not turn into another', async () => {
  const story = readStory('past-55').map((step) =>
    step.action?.[0] === 'create' ? { ...step, action: ['sync'] } : step,
  );

  await expect(simulate(new Replayer(story))).rejects.toThrow('no longer fits, on line 15');
});
