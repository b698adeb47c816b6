import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { CASES, type Case } from './cases';
import { play, type Playback } from './guest/play';
import { HERMES, Hermes } from './hermes';
import { record, type Recording } from './record';

/** A folder of real exports, in a folder for each source. */
const SAMPLES = process.env.SHN_SAMPLES;

function sampleCases(folder: string): [string, Case][] {
  const paths = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  return paths
    .filter((path) => /\.(enex|jex|zip|tgz|tar\.gz)$/.test(path))
    .map((path) => [
      path,
      {
        scenario: 'transferring',
        inputs: { [basename(path)]: readFileSync(join(folder, path)) },
        expected: { status: 'done' },
      },
    ]);
}

function expectSame(playback: Playback | undefined, recording: Recording | undefined) {
  expect(playback?.failure).toBeUndefined();
  expect(recording?.result).toBeDefined();
  expect(playback?.result).toEqual(recording?.result);
}

/** Gives Node the one fault of Hermes that is known to reach the product. */
function stripGroupsFromMatchAll() {
  const original = RegExp.prototype[Symbol.matchAll];
  onTestFinished(() => void (RegExp.prototype[Symbol.matchAll] = original));
  RegExp.prototype[Symbol.matchAll] = function* (this: RegExp, text: string) {
    for (const match of original.call(this, text))
      yield Object.assign(match, { groups: undefined });
    return undefined;
  };
}

describe('on Node, with the faults of Hermes', () => {
  test.each(Object.entries(CASES))('%s', async (_name, { scenario, inputs, expected }) => {
    const recording = await record(scenario, inputs);
    expect(recording.result).toMatchObject(expected);

    stripGroupsFromMatchAll();
    expectSame(await play(recording.tape), recording);
  });
});

describe.skipIf(!HERMES)('Hermes makes the calls that Node makes, and gets its results', () => {
  const cases = [...Object.entries(CASES), ...(HERMES && SAMPLES ? sampleCases(SAMPLES) : [])];
  const recordings: Recording[] = [];
  let playbacks: Playback[] = [];

  // All in one run, since compiling the bundle takes longer than most scenarios.
  beforeAll(async () => {
    const hermes = await Hermes.prepare(HERMES ?? '');
    for (const [, { scenario, inputs }] of cases) recordings.push(await record(scenario, inputs));
    playbacks = await hermes.play(recordings.map(({ tape }) => tape));
    return () => hermes.close();
  }, 600_000);

  test.each(cases.map(([name, { expected }], index) => [name, index, expected] as const))(
    '%s',
    (_name, index, expected) => {
      expectSame(playbacks[index], recordings[index]);
      expect(playbacks[index]?.result).toMatchObject(expected);
    },
  );
});
