import { openPorts } from '@shn/cli/platform';
import { createCore, neverGivingWay } from '@shn/core';
import { NOTES_CONTRACT, PORT_CONTRACT, REPEATS_CONTRACT } from '@shn/core/self-check';
import { TURNS_CONTRACT, verify, ZIPS_CONTRACT } from '@shn/core/self-check';
import { portableZips } from '@shn/core/transfer/zip';
import { expect, onTestFinished, test } from 'vitest';
import { temporaryFolder } from '../support/folders';

test.each(Object.entries(PORT_CONTRACT))(
  'the Node adapters: %s',
  async (_name, { run, expected }) => {
    expect(await run(openPorts(temporaryFolder()))).toEqual(expected);
  },
);

test('the core on Node does what a phone is checked for', async () => {
  const core = await createCore(openPorts(temporaryFolder()));
  onTestFinished(() => core.close());

  await expect(verify({ ...NOTES_CONTRACT, ...REPEATS_CONTRACT }, core)).resolves.toBeUndefined();
  await expect(verify(ZIPS_CONTRACT, portableZips)).resolves.toBeUndefined();
});

test('a broken clause is named, with what it gave', async () => {
  let seconds = 0;
  const clock = { now: () => new Date(1000 * seconds++), after: () => () => undefined };

  await expect(verify(TURNS_CONTRACT, { giveWay: neverGivingWay, clock })).rejects.toThrow(
    'other work runs in the middle of a long job: expected true, got false',
  );
});
