import { hasCode, type LiveSession, type NoteDraft } from '@shn/core';
import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import { EMAIL, MASTER_PASSWORD } from '../support/account';
import type { Device } from '../support/device';
import { ALL_ACTIONS, byWeight, PLAIN_ACTIONS, SYNC, unreliable, type Action } from './actions';
import { checkNothingIsLost, settle, whatTheUserSees } from './simulate';
import { World } from './world';

const STEPS = 150;
const GUESTS = ['ben@example.org', 'cleo@example.org'];

/** The note that each device has open, with others or not. */
const windows = new WeakMap<Device, { draft: NoteDraft; session: LiveSession | null }>();

async function closeWindow(device: Device): Promise<void> {
  const open = windows.get(device);
  windows.delete(device);
  open?.session?.leave();
  assert(!open || (await open.draft.close()), 'A draft could not be saved');
}

/** Favours the notes that are shared already, so that people meet in them. */
async function pickShared({ random }: World, { core }: Device): Promise<string | undefined> {
  const notes = await core.notes.list({ scope: { kind: 'all' } });
  const shared = notes.filter(({ isShared }) => isShared);
  return random.pick(
    (shared.length > 0 && random.chance(85) ? shared : notes).map(({ id }) => id).sort(),
  );
}

function onShare(
  change: (id: string, email: string, device: Device, world: World) => Promise<void>,
): Action {
  return async (world, device) => {
    const id = await pickShared(world, device);
    if (world.random.chance(20)) device.network.interceptor = unreliable(world, device);
    if (id) await change(id, world.random.pick([EMAIL, ...GUESTS]) ?? EMAIL, device, world);
  };
}

const SHARING_ACTIONS = byWeight({
  share: [
    20,
    onShare((id, email, { core }, { random }) =>
      core.sharing.share(id, email, random.chance(80) ? 'edit' : 'read'),
    ),
  ],
  revoke: [6, onShare((id, email, { core }) => core.sharing.unshare(id, email))],
  leave: [
    1,
    onShare(async (id, _email, { core }, { restoreBackup }) => {
      // What only the server and the leaver hold is rightly lost if the server is then rolled back.
      if (!restoreBackup) await core.sharing.leave(id);
    }),
  ],
  open: [
    10,
    async (world, device) => {
      await closeWindow(device);
      const id = await pickShared(world, device);
      const draft = id && (await device.core.notes.open(id));
      if (draft) windows.set(device, { draft, session: await device.core.joinLive(draft) });
      await setTimeout(5);
    },
  ],
  typeLive: [
    20,
    async (world, device) => {
      const draft = windows.get(device)?.draft;
      draft?.edit({ body: `${draft.getState().text.body} ${world.newWord()}` });
      if (world.random.chance(50)) await draft?.flush();
    },
  ],
  dropSockets: [
    3,
    (_world, { network }) => {
      for (const isOnline of [false, true]) network.setOnline(isOnline);
      return setTimeout(2);
    },
  ],
});

/** What a user is told when they try something that the note or the moment does not allow. */
function isRefusal(error: unknown): boolean {
  return (
    hasCode(error, 'read-only', 'not-owner', 'not-a-member', 'own-address', 'cannot-share') ||
    hasCode(error, 'recipient-has-no-key', 'recipient-key-changed', 'locked') ||
    hasCode(error, 'unreachable', 'note-not-found')
  );
}

/** One random story of three accounts that share notes, plain or encrypted, and type in them. */
export async function simulateSharing(seed: number): Promise<void> {
  const world = await World.create(seed);
  const { random, devices, server } = world;
  const accounts = [[...devices]];
  for (const email of GUESTS) {
    await server.addUser(email);
    accounts.push([await world.addDevice(email)]);
  }
  const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
  for (const { network } of devices) network.socketUrl = url;

  const isEncrypted = random.chance(60);
  if (isEncrypted)
    for (const [first] of accounts) await first?.core.encryption.enable(MASTER_PASSWORD);
  for (const device of devices) await settle(device);
  const actions = [...(isEncrypted ? ALL_ACTIONS : PLAIN_ACTIONS), ...SHARING_ACTIONS];
  for (let step = 0; step < STEPS; step++) {
    const [action, device] = [random.pick(actions) as Action, random.pick(devices) as Device];
    // Most of the other actions take the user out of the note, and a restart would end its draft.
    if (!SHARING_ACTIONS.includes(action) && action !== SYNC) await closeWindow(device);
    await action(world, device).catch((error: unknown) => {
      if (!isRefusal(error)) throw error;
    });
    device.network.interceptor = null;
  }
  for (const device of devices) await closeWindow(device);
  const settleAll = async () => {
    for (let round = 0; round < 5; round++) for (const device of devices) await settle(device);
  };
  await settleAll();
  for (const device of devices) if (await vouchForMembers(device)) await settleAll();

  const bodies: string[] = [];
  for (const account of accounts) {
    const [first, ...others] = await Promise.all(account.map(whatTheUserSees));
    for (const other of others) assert.deepEqual(other, first, 'Devices disagree');
    bodies.push(...(first?.bodies ?? []));
  }
  checkNothingIsLost(world, bodies);
  await checkMembersSeeWhatOwnersDo(accounts.map(([first]) => first as Device));
  await world.close();
}

/**
 * A member's last edit in the clear can miss every device of an owner who turns encryption on. Then
 * nothing but the owner's word vouches for it. Returns whether the device asked for that.
 */
async function vouchForMembers({ core, ports }: Device): Promise<boolean> {
  const asked = await ports.database.query(
    `SELECT item ->> 'roster' IS NOT NULL AND item ->> 'cipherText' IS NULL AS isPlainShare
     FROM set_aside WHERE problem = 'unverified'`,
    [],
  );
  for (const item of asked) assert.deepEqual(item, { isPlainShare: 1 }, 'Conversion is stuck');
  if (asked.length > 0) await core.encryption.acceptUnverified();
  return asked.length > 0;
}

async function checkMembersSeeWhatOwnersDo(devices: Device[]): Promise<void> {
  const emails = [EMAIL, ...GUESTS];
  const [lent, borrowed]: [string[], string[]] = [[], []];
  for (const [index, device] of devices.entries()) {
    assert.equal(await device.pending(), 0, 'Sync is stuck');
    for (const { id, role } of await device.core.notes.list({ scope: { kind: 'all' } })) {
      const line = async (email = '', right: string = role) =>
        `${id} ${email} ${right} ${await device.bodyOf(id)}`;
      const { members } = await device.core.sharing.describe(id);
      if (role !== 'owner') borrowed.push(await line(emails[index]));
      else for (const { email, permission } of members) lent.push(await line(email, permission));
    }
  }
  assert.deepEqual(borrowed.sort(), lent.sort(), 'Members and owners disagree');
}
