import type { Device } from '../../support/device';
import type { Interceptor } from '../../support/network';
import { socketsOf, type World } from '../world';
import { leave, onNote, type Action, weighted } from './action';
import { answerFromProxy, unreliable } from './mishaps';

/** A change of who sees a note, on a network that is sound or not. */
function onAudience(
  change: (id: string, email: string, device: Device, world: World) => Promise<unknown>,
): Action {
  return onNote((id, device, world) => {
    const others = [...world.accounts.keys()].filter((email) => email !== world.emailOf(device));
    if (world.random.chance(20)) device.network.interceptor = unreliable(world, device);
    return change(id, world.random.pick(others) ?? '', device, world);
  });
}

async function unpublish(id: string, { core }: Device, { ledger }: World): Promise<void> {
  const links = await core.publishing.list(id);
  await core.publishing.unpublish(id);
  for (const { url } of links) if (url) ledger.endedLinks.add(url);
}

export const SHARING = weighted({
  share: [
    18,
    onAudience(async (id, email, device, world) => {
      if (world.ledger.notes.get(id)?.owner === world.emailOf(device))
        world.ledger.invite(id, email);
      await device.core.sharing.share(id, email, world.random.chance(80) ? 'edit' : 'read');
    }),
  ],
  revoke: [
    7,
    onAudience(async (id, email, { core }, { ledger }) => {
      await core.sharing.unshare(id, email);
      ledger.revoke(id, email);
    }),
  ],
  leave: [1, onAudience((id, _email, device, world) => leave(id, device, world))],
  publish: [
    3,
    onAudience(async (id, _email, { core }, { ledger }) => {
      ledger.links.set(await core.publishing.publish(id), id);
    }),
  ],
  unpublish: [1, onAudience((id, _email, device, world) => unpublish(id, device, world))],
  publishAndRegret: [
    2,
    onNote(async (id, device, world) => {
      world.ledger.links.set(await device.core.publishing.publish(id), id);
      const behindProxy: Interceptor = (request, deliver) =>
        request.method === 'DELETE' ? answerFromProxy(world) : deliver();
      const networks = { sound: null, unreliable: unreliable(world, device), behindProxy };
      device.network.interceptor = world.random.pickByName(networks) ?? null;
      await unpublish(id, device, world);
    }),
  ],
});

async function openWindow(id: string, device: Device, world: World): Promise<void> {
  await world.closeWindow(device);
  const draft = await device.core.notes.open(id);
  world.windows.set(device, { draft, session: await device.core.joinLive(draft) });
}

/** What happens with a note open. Each other action, syncing aside, takes the user out of it. */
export const TYPING = weighted({
  open: [8, onNote(openWindow)],
  joinSomeone: [
    5,
    async (world, device) => {
      const id = world.random.pick([...world.windows.values()])?.draft.getState().noteId;
      if (id) await openWindow(id, device, world);
    },
  ],
  type: [
    14,
    async (world) => {
      const open = world.random.pick([...world.windows]);
      if (!open) return;
      const [device, { draft }] = open;
      const { incoming } = draft.getState();
      if (incoming && !draft.unsaved && world.random.chance(70)) draft.follow(incoming);
      draft.edit({ body: `${draft.getState().text.body}\n${world.ledger.newWord()}` });
      if (world.random.chance(50)) await world.save(device, draft);
    },
  ],
  dropSockets: [
    2,
    async (world, device) => {
      socketsOf(device).dropSockets();
      await world.carryFrames([]);
      device.network.setOnline(true);
    },
  ],
});
