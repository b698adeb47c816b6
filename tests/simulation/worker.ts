import { inspect } from 'node:util';
import { simulate } from './simulate';

export interface Outcome {
  seed: number;
  failure: { promise: string; details: string } | null;
}

process.on('message', ({ seed, isTraced }: { seed: number; isTraced: boolean }) => {
  const answer = (failure: Outcome['failure']) => process.send?.({ seed, failure });
  simulate(seed, isTraced ? console.log : undefined).then(
    () => answer(null),
    (error: unknown) =>
      answer({
        promise: String((error as Error).message.split('\n')[0]),
        details: inspect(error, { depth: 6 }),
      }),
  );
});
