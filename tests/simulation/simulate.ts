import assert from 'node:assert/strict';
import { syncInTurn, type Device } from '../support/device';
import { WEIGHTED_ACTIONS } from './actions';
import { World } from './world';

const STEPS = 120;

/** Runs one random story, lets the devices settle, and throws if a promise was broken. */
export async function simulate(seed: number): Promise<void> {
  const world = await World.create(seed);
  const { random, devices } = world;
  for (let step = 0; step < STEPS; step++) {
    await random.pick(WEIGHTED_ACTIONS)?.(world, random.pick(devices) as Device);
  }
  await syncInTurn(...devices, ...devices, ...devices);

  const [first, ...others] = await Promise.all(devices.map(whatTheUserSees));
  for (const other of others) assert.deepEqual(other, first, 'Devices disagree');

  const words = new Set(first?.bodies.flatMap((body) => body.split(' ')));
  const lost = [...world.savedWords].filter((word) => !words.has(word));
  assert.deepEqual(lost, [], 'Saved text was lost');

  for (const device of devices) {
    device.network.requests.length = 0;
    await device.sync();
    assert.deepEqual(device.network.requests, ['GET /api/items/delta'], 'Sync did not go quiet');
  }
  await world.close();
}

async function whatTheUserSees(device: Device) {
  const { notes, notebooks, tags } = device.core;
  const listed = [
    ...(await notes.list({ scope: { kind: 'all' } })),
    ...(await notes.list({ scope: { kind: 'trash' } })),
  ];
  const ids = listed.map(({ id }) => id).sort();
  const details = await notes.describe(ids);
  return {
    notes: details.map((note) => ({ ...note, conflictCopyIds: note.conflictCopyIds.sort() })),
    bodies: await Promise.all(ids.map((id) => device.bodyOf(id))),
    notebooks: await notebooks.list(),
    tags: await tags.list(),
  };
}
