import { hasCode, type Encryption } from '@shn/core';
import { MASTER_PASSWORD } from '../support/account';
import { DAY } from '../support/clock';
import type { Device } from '../support/device';
import { loseAnswer, loseRequest, type Interceptor } from '../support/network';
import type { World } from './world';

export type Action = (world: World, device: Device) => Promise<unknown>;

/** An action on one of the device's notes, if it has any. */
function onNote(
  act: (id: string, device: Device, world: World) => Promise<unknown>,
  from: 'all' | 'trash' = 'all',
): Action {
  return async (world, device) => {
    const id = await world.pickNote(device, from);
    if (id) await act(id, device, world);
  };
}

function onNotebook(act: (id: string, device: Device, world: World) => Promise<unknown>): Action {
  return async (world, device) => {
    const id = await world.pickNotebook(device);
    if (id) await act(id, device, world);
  };
}

const appendWord = onNote(async (id, device, world) =>
  device.edit(id, `${await device.bodyOf(id)} ${world.newWord()}`),
);

/** Each request may be lost, go unanswered, arrive twice or late, or be overtaken by other work. */
export function unreliable(world: World, device: Device): Interceptor {
  const faults: Interceptor[] = [
    loseRequest,
    loseAnswer,
    (_request, deliver) => deliver().then(deliver),
    (request, deliver) => {
      world.delayed.push(deliver);
      return loseRequest(request, deliver);
    },
    async (_request, deliver) => {
      const answer = await deliver();
      await appendWord(world, device);
      return answer;
    },
    async (_request, deliver) => {
      await world.random.pick(world.devices.filter((other) => other !== device))?.sync();
      return deliver();
    },
  ];
  return (request, deliver) => {
    const fault = world.random.chance(40) ? world.random.pick(faults) : undefined;
    return fault ? fault(request, deliver) : deliver();
  };
}

export const SYNC: Action = (_world, device) => device.sync();

/** What can happen, each with its weight. A feature that syncs adds its actions here. */
const ACTIONS: Record<string, [weight: number, Action]> = {
  create: [
    4,
    async (world, device) =>
      device.add('Note', { body: world.newWord(), notebookId: await world.pickNotebook(device) }),
  ],
  edit: [11, appendWord],
  editFirstLine: [
    3,
    onNote(async (id, device, world) =>
      device.edit(id, `${world.newWord()} \n ${await device.bodyOf(id)}`),
    ),
  ],
  chooseMerging: [
    1,
    ({ random }, { core }) => core.settings.update({ mergeEdits: random.chance(70) }),
  ],
  resolveConflict: [
    2,
    onNote(async (id, { core }) => {
      if (await core.conflicts.describe(id)) await core.conflicts.resolve(id, 'merged');
    }),
  ],
  typeAcrossSync: [
    2,
    onNote(async (id, device, world) => {
      const draft = await device.core.notes.open(id);
      draft.edit({ body: `${draft.getState().text.body} ${world.newWord()}` });
      await device.sync();
      await draft.close();
    }),
  ],
  attach: [2, onNote((id, device) => device.attach(id, Buffer.from(id)))],
  tick: [
    2,
    onNote((id, { core }, { random }) => core.notes.setTodo(id, { todoDone: random.chance(50) })),
  ],
  writeDaily: [
    2,
    async (world, device) => {
      const id = await device.core.daily.open(`2027-03-0${1 + world.random.below(2)}`);
      await device.edit(id, `${await device.bodyOf(id)} ${world.newWord()}`);
    },
  ],
  mergeTags: [
    1,
    async ({ random }, { core }) => {
      const tag = random.pick(await core.tags.list());
      if (tag) await core.tags.rename(tag.id, `tag${random.below(3)}`);
    },
  ],
  pin: [1, onNote((id, { core }, { random }) => core.notes.setPinned([id], random.chance(50)))],
  tag: [2, onNote((id, { core }, { random }) => core.tags.add([id], `tag${random.below(3)}`))],
  untag: [
    1,
    onNote(async (id, device, { random }) => {
      const tag = random.pick((await device.detailsOf(id)).tags);
      if (tag) await device.core.tags.remove([id], tag.id);
    }),
  ],
  move: [
    2,
    onNote(async (id, device, world) =>
      device.core.notes.move([id], (await world.pickNotebook(device)) ?? null),
    ),
  ],
  trash: [3, onNote((id, { core }) => core.trash.put({ noteIds: [id] }))],
  restore: [1, onNote((id, { core }) => core.trash.restore({ noteIds: [id] }), 'trash')],
  deleteForever: [
    2,
    onNote(async (id, device, world) => {
      world.forget(await device.bodyOf(id));
      await device.core.trash.deleteForever({ noteIds: [id] });
    }, 'trash'),
  ],

  createNotebook: [
    2,
    async (world, device) =>
      device.core.notebooks.create(
        `Book ${world.random.below(100)}`,
        await world.pickNotebook(device),
      ),
  ],
  moveNotebook: [
    2,
    onNotebook(async (id, device, world) =>
      device.core.notebooks
        .move(id, (await world.pickNotebook(device)) ?? null)
        .catch((error: unknown) => {
          if (!hasCode(error, 'notebook-cycle')) throw error;
        }),
    ),
  ],
  trashNotebook: [1, onNotebook((id, { core }) => core.trash.put({ notebookIds: [id] }))],

  sync: [8, SYNC],
  syncUnreliably: [
    10,
    async (world, device) => {
      device.network.interceptor = unreliable(world, device);
      await device.sync().catch((error: unknown) => {
        if (!hasCode(error, 'unreachable')) throw error;
      });
      device.network.interceptor = null;
    },
  ],
  deliverLate: [2, async (world) => world.delayed.shift()?.()],
  restart: [2, (_world, device) => device.restart()],
  skewClock: [
    1,
    ({ random }, { clock }) =>
      Promise.resolve().then(() => clock.skew((random.below(200) - 100) * DAY)),
  ],
  backUpOrRollBack: [
    1,
    async (world) => {
      if (world.restoreBackup && world.random.chance(60)) {
        world.wasRolledBack = true;
        await world.restoreBackup();
      } else world.restoreBackup = await world.server.backUp();
    },
  ],
};

/** A change of keys, on a network that is sound or not. Being in the wrong state for it is no fault. */
function onKeys(change: (encryption: Encryption) => Promise<unknown>): Action {
  return async (world, device) => {
    if (world.random.chance(30)) device.network.interceptor = unreliable(world, device);
    await change(device.core.encryption).catch((error: unknown) => {
      const isWrongState = hasCode(
        error,
        'already-encrypted',
        'not-encrypted',
        'locked',
        'keys-changed',
      );
      if (!isWrongState && !hasCode(error, 'unreachable')) throw error;
    });
    device.network.interceptor = null;
  };
}

const ENCRYPTION_ACTIONS: typeof ACTIONS = {
  enable: [4, onKeys((keys) => keys.enable(MASTER_PASSWORD))],
  unlock: [8, onKeys((keys) => keys.unlock(MASTER_PASSWORD))],
  rewrap: [1, onKeys((keys) => keys.changePassword(MASTER_PASSWORD, MASTER_PASSWORD))],
  reencrypt: [1, onKeys((keys) => keys.reencrypt(MASTER_PASSWORD))],
  decrypt: [1, onKeys((keys) => keys.decrypt(MASTER_PASSWORD))],
  confirmDecrypt: [2, onKeys((keys) => keys.confirmDecrypt())],
};

/** Each action as many times as its weight. */
export function byWeight(actions: typeof ACTIONS): Action[] {
  return Object.values(actions).flatMap(([weight, action]) =>
    Array.from({ length: weight }, () => action),
  );
}

export const PLAIN_ACTIONS = byWeight(ACTIONS);
export const ALL_ACTIONS = byWeight({ ...ACTIONS, ...ENCRYPTION_ACTIONS });
