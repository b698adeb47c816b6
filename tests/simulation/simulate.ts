import type { NoteScope } from '@shn/core';
import assert from 'node:assert/strict';
import { MASTER_PASSWORD } from '../support/account';
import type { Device } from '../support/device';
import { ALL_ACTIONS, PLAIN_ACTIONS } from './actions';
import { World } from './world';

const STEPS = 120;

/** Runs one random story, lets the devices settle, and throws if a promise was broken. */
export async function simulate(seed: number): Promise<void> {
  const world = await World.create(seed);
  const { random, devices } = world;
  // In half of the stories, encryption comes into play part-way.
  const plainSteps = random.chance(50) ? STEPS : random.below(STEPS / 2);
  for (let step = 0; step < STEPS; step++) {
    const actions = step < plainSteps ? PLAIN_ACTIONS : ALL_ACTIONS;
    await random.pick(actions)?.(world, random.pick(devices) as Device);
  }
  for (const device of [...devices, ...devices, ...devices, ...devices]) await settle(device);

  const [first, ...others] = await Promise.all(devices.map(whatTheUserSees));
  for (const other of others) assert.deepEqual(other, first, 'Devices disagree');

  checkNothingIsLost(world, first?.bodies ?? []);

  for (const device of devices) {
    device.network.requests.length = 0;
    await device.sync();
    assert.deepEqual(device.network.requests, ['GET /api/items/delta'], 'Sync did not go quiet');
  }
  await checkEncryption(world);
  await world.close();
}

export function checkNothingIsLost({ savedWords }: World, bodies: string[]): void {
  const words = new Set(bodies.flatMap((body) => body.split(/\s/)));
  const lost = [...savedWords].filter((word) => !words.has(word));
  assert.deepEqual(lost, [], 'Saved text was lost');
}

/** Syncs, as a user who answers whatever the device asks. */
export async function settle(device: Device): Promise<void> {
  const { encryption } = device.core;
  await device.sync();
  const { mode, lockedNotes } = await encryption.status();
  if (mode === 'off' && lockedNotes === 0) return;
  if (mode === 'locked' || lockedNotes > 0) await encryption.unlock(MASTER_PASSWORD);
  await encryption.confirmDecrypt();
  await device.sync();
}

async function checkEncryption({ server, devices, wasRolledBack }: World): Promise<void> {
  for (const device of devices) {
    const { key, conversion, unverifiedItems } = await device.encryptionStatus();
    const strays = (await server.keysInUse()).filter((keyId) => keyId !== (key?.id ?? null));
    assert.deepEqual([strays, conversion, unverifiedItems], [[], null, 0], 'Conversion is stuck');
    if (!wasRolledBack) assert.deepEqual(await device.incidents(), [], 'A false alarm');
  }
}

export async function whatTheUserSees(
  device: Device,
): Promise<{ bodies: string[]; [part: string]: unknown }> {
  const { notes, notebooks, tags } = device.core;
  const listed = [
    ...(await notes.list({ scope: { kind: 'all' } })),
    ...(await notes.list({ scope: { kind: 'trash' } })),
  ];
  await checkCounts(device);
  const ids = listed.map(({ id }) => id).sort();
  const details = await notes.describe(ids);
  return {
    notes: details.map((note) => ({ ...note, conflictCopyIds: note.conflictCopyIds.sort() })),
    bodies: await Promise.all(ids.map((id) => device.bodyOf(id))),
    files: await Promise.all(
      details.flatMap(({ files }) => files.map(({ id }) => device.bytesOf(id))),
    ),
    notebooks: await notebooks.list(),
    tags: await tags.list(),
  };
}

/** Counts are kept as notes change, and a first page may be found another way than a whole list. */
async function checkCounts({ core: { notes, notebooks, tags } }: Device): Promise<void> {
  const shown = [
    ...(await notebooks.list()).map((it) => [{ kind: 'notebook', id: it.id }, it.noteCount]),
    ...(await tags.list()).map((it) => [{ kind: 'tag', id: it.id }, it.noteCount]),
    [{ kind: 'all' }],
    [{ kind: 'unfiled' }],
  ] as [NoteScope, number?][];
  for (const [scope, inSidebar] of shown) {
    const [whole, count] = [await notes.list({ scope }), await notes.count(scope)];
    assert.deepEqual([count, inSidebar ?? count], [whole.length, whole.length], 'A count is wrong');
    assert.deepEqual(await notes.list({ scope, limit: 1 }), whole.slice(0, 1), 'A page is wrong');
  }
}
