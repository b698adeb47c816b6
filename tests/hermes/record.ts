import { neverGivingWay } from '@shn/core';
import { Mutex } from 'async-mutex';
import { setImmediate } from 'node:timers/promises';
import type { Tree } from '../transfer/support';
import { forwardingTo, type Bridge } from './guest/bridge';
import { runScenario } from './guest/run-scenario';
import { parseValue, printValue, valueOf } from './guest/tape';
import type { Exchange, Outcome, Tape } from './guest/tape';
import { Native } from './native';
import type { SCENARIOS } from './scenarios';

export interface Recording {
  tape: Tape;
  result: unknown;
}

type Calls = Record<string, (...args: unknown[]) => unknown>;

/** Runs a scenario from its source, on Node. */
export async function record(
  scenario: keyof typeof SCENARIOS,
  inputs: Tree = {},
): Promise<Recording> {
  const native = new Native(inputs);
  const tape: Tape = { scenario, immediate: [], deferred: [] };
  const turn = new Mutex();
  const perform = (calls: object, call: string) => {
    const [name, ...args] = parseValue(call) as [string, ...unknown[]];
    return (calls as Calls)[name]?.(...args);
  };

  const bridge: Bridge = {
    immediate: forwardingTo((name, args) => {
      const call = printValue([name, ...args]);
      let outcome: Outcome;
      try {
        outcome = { value: perform(native.immediate, call) };
      } catch (error) {
        outcome = failed(error);
      }
      return noteOn(tape.immediate, call, outcome);
    }),
    // One answer to a turn, so that no engine's order of promises decides which comes first.
    deferred: forwardingTo((name, args) => {
      const call = printValue([name, ...args]);
      return turn.runExclusive(async () => {
        const work = new Promise((resolve) => resolve(perform(native.deferred, call)));
        const outcome = await work.then((value) => ({ value }), failed);
        await setImmediate();
        return noteOn(tape.deferred, call, outcome);
      });
    }),
    giveWay: neverGivingWay,
    measure: (_name, work) => work(),
  };

  try {
    return { tape, result: await runScenario(scenario, bridge) };
  } finally {
    await native.close();
  }
}

function failed(error: unknown): Outcome {
  const { name, message } = error as Error;
  return { failure: { name, message } };
}

/** Gives what the tape will give. */
function noteOn(exchanges: Exchange[], call: string, outcome: Outcome): unknown {
  const printed = printValue(outcome);
  exchanges.push([call, printed]);
  return valueOf(parseValue(printed) as Outcome);
}
