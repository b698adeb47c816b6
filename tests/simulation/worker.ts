import { inspect } from 'node:util';
import { Improviser, Replayer } from './narrators';
import { simulate } from './simulate';
import { readStory, saveStory } from './story';

export interface Order {
  /** Or the name of a saved story. */
  seed: number | string;
  isTraced?: boolean;
  /** Keeps the story of a seed under this name. */
  saveAs?: string;
}

export interface Outcome {
  seed: Order['seed'];
  failure: { promise: string; details: string } | null;
}

process.on('message', ({ seed, isTraced, saveAs }: Order) => {
  const narrator = typeof seed === 'number' ? new Improviser(seed) : new Replayer(readStory(seed));
  const answer = (failure: Outcome['failure']) => {
    if (saveAs && narrator instanceof Improviser) saveStory(saveAs, narrator.story);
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
