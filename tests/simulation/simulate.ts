import { hasCode, type CoreError } from '@shn/core';
import { MASTER_PASSWORD } from '../support/account';
import type { Device } from '../support/device';
import { ACCOUNTS } from './actions/accounts';
import type { Actions } from './actions/action';
import { FILING } from './actions/filing';
import { KEYS } from './actions/keys';
import { LISTS } from './actions/lists';
import { MISHAPS, SYNCING } from './actions/mishaps';
import { NOTEBOOKS } from './actions/notebooks';
import { SHARING, TYPING } from './actions/sharing';
import { SLIPS } from './actions/slips';
import { WRITING } from './actions/writing';
import { checkEndedAccessStaysEnded } from './checks/access';
import { checkHistory, checkSyncedHistory } from './checks/history';
import { checkPromises } from './checks/promises';
import type { Narrator } from './narrators';
import { settle } from './settle';
import { World } from './world';

const STEPS = 150;
const MOST_DEVICES = 5;

/** What a user is told when they try something that the note or the moment does not allow. */
function isRefusal(error: unknown): error is CoreError {
  return (
    hasCode(error, 'unreachable', 'note-not-found', 'notebook-cycle', 'board-changed') ||
    hasCode(error, 'read-only', 'not-owner', 'not-a-member', 'cannot-share', 'no-link') ||
    hasCode(
      error,
      'note-quarantined',
      'recipient-has-no-key',
      'recipient-key-changed',
      'file-not-here',
    ) ||
    hasCode(
      error,
      'already-encrypted',
      'not-encrypted',
      'locked',
      'locked-notes',
      'keys-changed',
    ) ||
    hasCode(
      error,
      'not-a-notes-server',
      'quota-exceeded',
      'owner-quota-exceeded',
      'key-change-unanswered',
    ) ||
    hasCode(
      error,
      'in-shared-notebook',
      'already-shared',
      'notebook-not-shareable',
      'no-invitation',
    ) ||
    hasCode(error, 'unsent-changes', 'would-encrypt-account', 'note-undecided')
  );
}

function unlessRefusal(error: unknown, isSignedOut = false): string {
  if (isSignedOut && hasCode(error, 'not-connected', 'unauthorized')) return error.code;
  if (!isRefusal(error)) throw error;
  return error.code;
}

/** The name of each action, as many times as its weight. */
const byWeight = (actions: Actions) =>
  Object.entries(actions).flatMap(([name, [weight]]) => Array<string>(weight).fill(name));

/** Runs one story, lets the devices settle, and throws if a promise was broken. */
export async function simulate(narrator: Narrator, log?: (line: string) => void): Promise<void> {
  const world = await World.create(narrator, log);
  try {
    await tellStory(world);
    await checkHistory(world);
    world.startStep();
    await changeCast(world);
    log?.('Settling');
    world.startStep();
    await settle(world);
    await checkPromises(world);
    await checkSyncedHistory(world);
    await checkEndedAccessStaysEnded(world);
  } finally {
    await world.close();
  }
}

async function tellStory(world: World): Promise<void> {
  const { random, accounts, devices, log } = world;
  const plain = { ...WRITING, ...FILING, ...SYNCING, ...MISHAPS, ...TYPING, ...SLIPS, ...ACCOUNTS };
  if (accounts.size > 1) Object.assign(plain, SHARING, LISTS, NOTEBOOKS);
  const actions = { ...plain, ...KEYS };
  // Encryption is there from the start, comes into play part-way, or never does.
  const timing = random.about('plainSteps');
  const plainSteps = timing.pick([0, timing.below(STEPS / 2), STEPS]) ?? 0;
  if (plainSteps === 0) {
    for (const [first] of accounts.values()) await first?.core.encryption.enable(MASTER_PASSWORD);
    await settle(world);
  }

  const [plainNames, allNames] = [byWeight(plain), byWeight(actions)];
  for (let step = 0; step < STEPS; step++) {
    world.startStep();
    const name = random.about('action').pick(step < plainSteps ? plainNames : allNames) as string;
    const device = world.pickDevice(world.atHand, random.about('device')) as Device;
    log?.(`${step}: device ${devices.indexOf(device)} (${world.emailOf(device)}) ${name}`);
    if (!(name in TYPING || name in SYNCING)) await world.closeWindow(device);
    const refusal = await actions[name]?.[1](world, device).then(
      () => null,
      (error: unknown) => unlessRefusal(error, world.signedOut.size > 0),
    );
    if (refusal) log?.(`  refused: ${refusal}`);
    device.network.interceptor = null;
    await world.finishStep();
    await checkEndedAccessStaysEnded(world);
  }
  for (const device of devices) await world.closeWindow(device);
}

/** One device signs out and in again, one may refuse to decrypt, and one may be new. */
async function changeCast(world: World): Promise<void> {
  const { devices, ledger } = world;
  const device = world.pickDevice(devices) as Device;
  await device.core.account.signOut();
  await device.add('Note', { body: ledger.newWord() });
  await world.signInAgain(device);

  const { mode } = await device.encryptionStatus();
  if (mode === 'decrypt-requested')
    await device.core.encryption.keepEncrypted().catch(unlessRefusal);
  if (devices.length < MOST_DEVICES) await world.addDevice(world.emailOf(device));
}
