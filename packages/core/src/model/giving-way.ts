import type { GiveWay } from './ports';

/** With the longest single step on top, this keeps a wait well under what a person notices. */
const TURN_MS = 25;

/** For a platform whose files and ciphers are synchronous, where awaiting them lets nothing else run. */
export function takingTurns(letOthersRun: () => Promise<void>, now = Date.now): GiveWay {
  let turnStart = now();
  let pause = Promise.resolve();
  return () => {
    // A clock that was set back ends the turn too.
    if (Math.abs(now() - turnStart) >= TURN_MS) {
      turnStart = now();
      pause = letOthersRun();
    }
    // Shared, so that jobs which run side by side all wait.
    return pause;
  };
}

/** For a platform where every read and write lets other work run. */
export const neverGivingWay: GiveWay = () => Promise.resolve();

/** Like `map`, for lists that could hold the thread for long. */
export async function mapInTurns<Input, Output>(
  giveWay: GiveWay,
  inputs: readonly Input[],
  work: (input: Input) => Output,
): Promise<Output[]> {
  const outputs: Output[] = [];
  for (const input of inputs) {
    await giveWay();
    outputs.push(work(input));
  }
  return outputs;
}
