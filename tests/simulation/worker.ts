import { inspect } from 'node:util';
import { Improviser, Recorder, Replayer } from './narrators';
import { simulate } from './simulate';
import { readStory, saveStory } from './story';

export interface Order {
  /** Or the name of a saved story. */
  seed: number | string;
  isTraced?: boolean;
  /** Keeps the story under this name. A saved one is mended where it no longer fits. */
  saveAs?: string;
}

export interface Outcome {
  seed: Order['seed'];
  failure: { promise: string; details: string } | null;
}

process.on('message', ({ seed, isTraced, saveAs }: Order) => {
  const narrator = new Recorder(
    typeof seed === 'number' ? new Improviser(seed) : new Replayer(readStory(seed), !!saveAs),
  );
  const answer = (failure: Outcome['failure']) => {
    if (saveAs) saveStory(saveAs, narrator.story);
    process.send?.({ seed, failure });
  };
  simulate(narrator, isTraced ? console.log : undefined).then(
    () => answer(null),
    (error: unknown) =>
      answer({
        promise: String((error as Error).message.split('\n')[0]),
        details: inspect(error, { depth: 6 }),
      }),
  );
});
