import { hasCode } from '@shn/core';
import type { Keyring } from '@shn/protocol';
import { deleteAccount, findUser } from '@shn/server';
import assert from 'node:assert/strict';
import { DAY } from '../../support/clock';
import { answering, type Device } from '../../support/device';
import { checkAddedNotes } from '../checks/accounts';
import { syncAndAnswer } from '../settle';
import type { World } from '../world';
import { weighted, type Action, wordsOn } from './action';
import { listLentFiles, unreliable } from './mishaps';

/** Makes an action that is long or drastic happen only so often. */
const sometimes =
  (percent: number, action: Action): Action =>
  async (world, device) =>
    world.random.chance(percent) && action(world, device);

/** The lineages of its items, if neither it nor the server knows any more that encryption is on. */
async function listWhileKeysAreHidden(world: World, device: Device): Promise<string[]> {
  const keyring = await world.keyringOf(world.emailOf(device));
  const { isOn } = JSON.parse(keyring ?? '{}') as Partial<Keyring>;
  if (!world.wasRolledBack || isOn || (await device.encryptionStatus()).mode !== 'off') return [];
  const rows = await device.ports.database.query('SELECT lineage FROM items', []);
  return (rows as { lineage: string }[]).map(({ lineage }) => lineage);
}

async function removeNotes(world: World, device: Device): Promise<void> {
  if (world.random.chance(60)) await device.sync();
  const unprotected = await listWhileKeysAreHidden(world, device);
  if (world.random.chance(30)) device.network.interceptor = unreliable(world, device);
  await device.core.account.signOut({ erase: true });
  for (const lineage of unprotected) world.ledger.removedInTheClear.add(lineage);
  device.network.interceptor = null;
  world.signedOut.add(device);
  await world.finishStep();
  world.ledger.overwritten.delete(device);
  // What only the server holds now would rightly be lost with the server's past.
  world.restoreBackup = null;
  await world.signInAgain(device);
  await syncAndAnswer(device);
}

/** Someone else signs in on the device. They say no, or they set its notes aside for a while. */
async function lendDevice(world: World, device: Device): Promise<void> {
  const { random, accounts } = world;
  const own = world.emailOf(device);
  const other = random.pick([...accounts.keys()].filter((email) => email !== own));
  if (!other || (await device.core.notes.count({ kind: 'all' })) === 0) return;
  const before = await world.keyringOf(other);
  const refusal = await world.signIn(device, other).catch((error: unknown) => error);
  assert(hasCode(refusal, 'other-account'), 'Accounts were mixed');
  if (random.chance(30)) return;

  const { account } = device.core;
  const ownSetAside = async () =>
    (await account.listSetAside()).filter(({ owner }) => owner?.email === own);
  const earlier = (await ownSetAside()).length;
  await world.signIn(device, other, answering('set-aside'));
  await device.core.sync.now();
  if (!world.wasRolledBack)
    assert.equal(await world.keyringOf(other), before, 'Accounts were mixed');
  await world.signIn(device, own, answering(random.chance(50) ? 'set-aside' : 'remove', true));
  // An account that was made again, and has other notes by now, is not known for theirs.
  const left = (await ownSetAside())[earlier];
  if (!left) return;
  await account.bringBack(left.id);
  await world.signInAgain(device);
}

/** A further device takes the account's notes to a new account. */
async function moveToNewAccount(world: World, device: Device): Promise<void> {
  const [email, encrypts] = [await world.addStranger(), world.random.chance(70)];
  await world.withNewDevice(world.emailOf(device), async (mover) => {
    const { mode } = await mover.encryptionStatus();
    const notes = await mover.core.notes.list({ scope: { kind: 'all' } });
    await world.signIn(mover, email, answering('add', encrypts));
    await mover.core.sync.now();
    await checkAddedNotes(world, email, { notes, wereEncrypted: mode === 'on', encrypts });
  });
}

/** The accounts are deleted and made again. Their devices find out at their next sync. */
async function startAfresh(world: World, emails: string[]): Promise<void> {
  const { server, ledger, accounts } = world;
  for (const id of await listLentFiles(server)) ledger.rolledBackFiles.add(id);
  const held = new Set((await Promise.all(world.devices.map(wordsOn))).flat());
  ledger.forget([...ledger.leftBehind].filter((word) => !held.has(word)).join(' '));
  for (const email of emails) {
    await deleteAccount(server.context, (await findUser(server.context.db, email))?.id ?? '');
    await server.addUser(email);
    for (const device of accounts.get(email) ?? []) world.signedOut.add(device);
  }
  // The server no longer knows of any revocation, and a device that has not heard gives its links back.
  ledger.endedLinks.clear();
  world.delayed.length = 0;
  [world.wasRolledBack, world.restoreBackup] = [true, null];
}

export const ACCOUNTS = weighted({
  signOut: [
    1,
    async (world, device) => {
      if (world.random.chance(30)) device.network.interceptor = unreliable(world, device);
      await device.core.account.signOut();
      world.signedOut.add(device);
    },
  ],
  signInAgain: [
    8,
    async (world) => {
      const device = world.pickDevice(world.atHand.filter((it) => world.signedOut.has(it)));
      if (device) await world.signInAgain(device);
    },
  ],
  signOutAndRemoveNotes: [2, removeNotes],
  lendDevice: [1, lendDevice],
  moveToNewAccount: [1, sometimes(30, moveToNewAccount)],
  runWithWrongClock: [
    1,
    async (world, device) => {
      const error = (world.random.chance(50) ? 365 : -365) * DAY;
      await device.core.account.signOut();
      world.signedOut.add(device);
      device.clock.skew(error);
      await device.restart();
      const id = await world.pickNote(device);
      await Promise.allSettled([device.core.trash.put({ noteIds: id ? [id] : [] })]);
      device.clock.skew(-error);
      await device.restart();
    },
  ],
  reinstallServer: [1, sometimes(20, (world) => startAfresh(world, [...world.accounts.keys()]))],
  deleteAccount: [
    1,
    sometimes(20, async (world, device) => {
      // What members wrote goes with the account, unless one of its devices has it.
      await syncAndAnswer(device);
      await startAfresh(world, [world.emailOf(device)]);
    }),
  ],
  changeQuota: [
    2,
    (world, device) =>
      world.server.setQuota(
        world.emailOf(device),
        world.random.pick([0, 3000, null, null]) ?? null,
      ),
  ],
});
