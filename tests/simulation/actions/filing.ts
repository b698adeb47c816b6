import type { Tag } from '@shn/core';
import { DAY } from '../../support/clock';
import { syncInTurn, type Device } from '../../support/device';
import type { World } from '../world';
import { onNote, onNotebook, type Action, weighted } from './action';
import { move } from './notebooks';

function onTag(act: (tag: Tag, device: Device, world: World) => Promise<unknown>): Action {
  return async (world, device) => {
    const tag = world.random.pick(await device.core.tags.list());
    if (tag) await act(tag, device, world);
  };
}

/** Of the user's own notes: nobody empties another's. */
export async function textInTrash(device: Device): Promise<string> {
  const notes = await device.core.notes.list({ scope: { kind: 'trash' } });
  return (
    await Promise.all(
      notes.filter(({ role }) => role === 'owner').map(({ id }) => device.bodyOf(id)),
    )
  ).join('\n');
}

export const FILING = weighted({
  pin: [1, onNote((id, { core }, { random }) => core.notes.setPinned([id], random.chance(50)))],
  remind: [
    1,
    onNote((id, { core, clock }) => core.reminders.set(id, new Date(+clock.now() + DAY))),
  ],
  move: [
    2,
    onNote(async (id, device, world) =>
      move(world, device, { noteIds: [id] }, (await world.pickNotebook(device)) ?? null),
    ),
  ],
  saveSearch: [
    1,
    async ({ random }, { core: { search } }) => {
      const saved = random.pick(await search.saved());
      if (!saved) return search.save('Tagged', 'tag:tag0');
      return random.chance(50) ? search.remove(saved.id) : search.rename(saved.id, 'Renamed');
    },
  ],

  tag: [3, onNote((id, { core }, { random }) => core.tags.add([id], `tag${random.below(3)}`))],
  untag: [
    1,
    onNote(async (id, device, { random }) => {
      const tag = random.pick((await device.detailsOf(id)).tags);
      if (tag) await device.core.tags.remove([id], tag.id);
    }),
  ],
  mergeTags: [
    1,
    onTag(({ id }, { core }, { random }) => core.tags.rename(id, `tag${random.below(3)}`)),
  ],
  groupTag: [1, onTag(({ id }, { core }) => core.tags.setGroup(id, 'Status'))],
  deleteTag: [
    1,
    onTag(async ({ id }, { core }, { random }) => {
      const undo = await core.tags.delete(id);
      if (random.chance(30)) await undo();
    }),
  ],

  createNotebook: [
    2,
    async (world, device) =>
      device.core.notebooks.create(
        `Book ${world.random.below(100)}`,
        await world.pickNotebook(device),
      ),
  ],
  renameNotebook: [
    1,
    onNotebook((id, { core }, { random }) =>
      core.notebooks.rename(id, `Book ${random.below(100)}`),
    ),
  ],
  moveNotebook: [
    2,
    onNotebook(async (id, device, world) =>
      move(world, device, { notebookIds: [id] }, (await world.pickNotebook(device)) ?? null),
    ),
  ],
  trashNotebook: [1, onNotebook((id, { core }) => core.trash.put({ notebookIds: [id] }))],

  trash: [3, onNote((id, { core }) => core.trash.put({ noteIds: [id] }))],
  restore: [1, onNote((id, { core }) => core.trash.restore({ noteIds: [id] }), 'trash')],
  deleteForever: [
    2,
    onNote(async (id, device, { ledger }) => {
      const body = await device.bodyOf(id);
      await device.core.trash.deleteForever({ noteIds: [id] });
      ledger.forget(body);
    }, 'trash'),
  ],
  deleteInBulk: [
    1,
    async (world, device) => {
      if (!world.random.chance(10)) return;
      const noteIds: string[] = [];
      while (noteIds.length < 20) noteIds.push(await device.add('Clutter'));
      await syncInTurn(device, ...world.atHand);
      await device.core.trash.put({ noteIds });
      await device.core.trash.deleteForever({ noteIds });
    },
  ],
  decideDeletions: [
    2,
    ({ random }, { core }) => core.sync.decideDeletions(random.chance(50) ? 'accept' : 'keep'),
  ],
  emptyTrash: [
    1,
    async ({ ledger }, device) => {
      const text = await textInTrash(device);
      await device.core.trash.empty();
      ledger.forget(text);
    },
  ],
});
