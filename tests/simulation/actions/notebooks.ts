import type { Notebook, Selection } from '@shn/core';
import type { Device } from '../../support/device';
import type { World } from '../world';
import { leave, onNote, type Action, weighted } from './action';
import { unreliable } from './mishaps';

const isShared = ({ id, spaceId }: Notebook) => id === spaceId;

/** An action on one of the shared notebooks that the device has, on a network that is sound or not. */
function onShared(act: (id: string, device: Device, world: World) => Promise<unknown>): Action {
  return async (world, device) => {
    const id = world.random.pick((await device.core.notebooks.list()).filter(isShared))?.id;
    if (world.random.chance(20)) device.network.interceptor = unreliable(world, device);
    if (id) await act(id, device, world);
  };
}

function someoneElse(world: World, device: Device): string {
  const others = [...world.accounts.keys()].filter((email) => email !== world.emailOf(device));
  return world.random.pick(others) ?? '';
}

async function answerInvitations({ random }: World, device: Device): Promise<void> {
  await device.core.sync.now();
  for (const { id } of await device.core.invitations.list())
    await device.core.invitations[random.chance(90) ? 'accept' : 'decline'](id);
}

async function invite(id: string, device: Device, world: World): Promise<void> {
  const { random, ledger, accounts } = world;
  const email = someoneElse(world, device);
  const isOwn = (await device.core.sharing.describe(id)).role === 'owner';
  if (isOwn) ledger.spaces.invite(id, world.emailOf(device), email);
  await device.core.sharing.share(id, email, random.chance(80) ? 'edit' : 'read', {
    absorbs: random.chance(70),
  });
  if (random.chance(30)) return;
  await device.core.sync.now();
  const invited = world.pickDevice(world.atHand.filter((it) => accounts.get(email)?.includes(it)));
  if (invited) await answerInvitations(world, invited);
}

/** Moves things, as a user who has been told that some of them will be copied. */
export async function move(
  { ledger }: World,
  device: Device,
  selection: Selection,
  notebookId: string | null,
): Promise<void> {
  const { notes, notebooks } = device.core;
  const listed = async () => (await notes.list({ scope: { kind: 'all' } })).map(({ id }) => id);
  const before = await listed();
  if (selection.noteIds) await notes.move(selection.noteIds, notebookId);
  for (const id of selection.notebookIds ?? []) await notebooks.move(id, notebookId);
  for (const id of await listed()) if (!before.includes(id)) ledger.repeat(await device.bodyOf(id));
}

export const NOTEBOOKS = weighted({
  shareNotebook: [
    3,
    async (world, device) => {
      const { notebooks } = device.core;
      const known = world.random.chance(50) && (await world.pickNotebook(device));
      // Namesakes would be listed by their ids, on which no story may depend.
      const id = known || (await notebooks.create(`Home ${world.ledger.notes.size}`));
      if (!known) {
        for (const notebookId of [id, await notebooks.create('Inner', id)])
          await device.add('Note', { body: world.ledger.newWord(), notebookId });
      }
      if (world.random.chance(20)) device.network.interceptor = unreliable(world, device);
      await invite(id, device, world);
    },
  ],
  inviteToNotebook: [3, onShared(invite)],
  answerInvitations: [2, answerInvitations],
  removeFromNotebook: [
    3,
    onShared(async (id, device, world) => {
      const email = someoneElse(world, device);
      await device.core.sharing.unshare(id, email);
      world.ledger.spaces.revoke(id, email);
    }),
  ],
  leaveNotebook: [1, onShared(leave)],
  moveIn: [
    3,
    onShared(async (id, device, world) => {
      const noteId = await world.pickNote(device);
      if (noteId) await move(world, device, { noteIds: [noteId] }, id);
    }),
  ],
  moveOut: [2, onNote((id, device, world) => move(world, device, { noteIds: [id] }, null))],
});
