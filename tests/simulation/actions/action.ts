import type { Device } from '../../support/device';
import { wordsIn } from '../ledger';
import type { World } from '../world';

export type Action = (world: World, device: Device) => Promise<unknown>;

export type Actions = Record<string, [weight: number, Action]>;

/** What can happen, by name, each with its weight. */
export const weighted = (actions: Actions): Actions => actions;

type Act = (id: string, device: Device, world: World) => Promise<unknown>;

/** An action on one of the device's notes, if it has any. */
export function onNote(act: Act, from: 'all' | 'trash' = 'all'): Action {
  return async (world, device) => {
    const id = await world.pickNote(device, from);
    if (id) await act(id, device, world);
  };
}

export function onNotebook(act: Act): Action {
  return async (world, device) => {
    const id = await world.pickNotebook(device);
    if (id) await act(id, device, world);
  };
}

export const addLine = onNote(async (id, device, { ledger }) =>
  device.edit(id, `${await device.bodyOf(id)}\n${ledger.newWord()}`),
);

/** The words in all the notes that a device has. */
export async function wordsOn({ ports }: Device): Promise<string[]> {
  return wordsIn(
    JSON.stringify(await ports.database.query(`SELECT payload ->> 'body' FROM items`, [])),
  );
}

/** What only the server and the leaver hold is rightly lost if the server then loses it. */
export async function leave(id: string, device: Device, world: World): Promise<void> {
  if (world.restoreBackup) return;
  const before = await wordsOn(device);
  try {
    await device.core.sharing.leave(id);
  } finally {
    for (const word of before) world.ledger.leftBehind.add(word);
  }
}
