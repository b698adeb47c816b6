import { takingTurns } from '@shn/core';
import { forwardingTo, type Bridge } from './bridge';
import { runScenario } from './run-scenario';
import { Stopwatch, type Timing } from './stopwatch';
import { parseValue, printValue, valueOf, type Outcome, type Tape } from './tape';

export interface Playback {
  result?: unknown;
  /** Why there is no result, such as the first call that differs from the tape's. */
  failure?: string;
  timings: Timing[];
}

const nextTurn = () => new Promise((resume) => setTimeout(resume, 0));

/** Runs a scenario against its tape. It must make the very calls that it made when that was recorded. */
export async function play({ scenario, immediate, deferred }: Tape): Promise<Playback> {
  const watch = new Stopwatch();
  const playback: Playback = { timings: watch.timings };
  const outcomes = new Map<string, string[]>();
  for (const [call, outcome] of [...immediate].reverse()) {
    if (!outcomes.get(call)?.push(outcome)) outcomes.set(call, [outcome]);
  }
  const waiting: { call: string; answer: (outcome: Outcome) => void }[] = [];

  const bridge: Bridge = {
    immediate: forwardingTo((name, args) =>
      watch.leavingOut(() => {
        const call = printValue([name, ...args]);
        const outcome = outcomes.get(call)?.pop();
        if (outcome) return valueOf(parseValue(outcome) as Outcome);
        // The product may catch what is thrown.
        throw new Error((playback.failure ??= `Node made no such call: ${call.slice(0, 500)}`));
      }),
    ),
    deferred: forwardingTo((name, args) => {
      const call = watch.leavingOut(() => printValue([name, ...args]));
      return new Promise<Outcome>((answer) => waiting.push({ call, answer })).then(valueOf);
    }),
    // A real pause would change the order of calls, so the moment is only noted.
    giveWay: takingTurns(
      () => {
        watch.endStretch();
        return Promise.resolve();
      },
      () => watch.now(),
    ),
    measure: (name, work) => watch.measure(name, work),
  };

  runScenario(scenario, bridge).then(
    (result) => (playback.result = result),
    (error: unknown) => (playback.failure ??= (error as Error).stack),
  );
  for (const [call, outcome] of deferred) {
    await nextTurn();
    watch.endStretch();
    const index = watch.leavingOut(() => waiting.findIndex((it) => it.call === call));
    if (index < 0) playback.failure ??= describeDifference(call, waiting[0]?.call ?? 'nothing');
    if (playback.failure) break;
    waiting.splice(index, 1)[0]?.answer(watch.leavingOut(() => parseValue(outcome) as Outcome));
  }
  await nextTurn();
  return playback;
}

function describeDifference(expected: string, made: string): string {
  let at = 0;
  while (expected[at] === made[at]) at++;
  const around = (call: string) =>
    `${call.slice(0, 80)} … ${call.slice(Math.max(0, at - 100), at + 200)}`;
  return `Node called ${around(expected)}\nbut here came ${around(made)}`;
}
