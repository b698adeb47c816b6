import type { Tables } from '@shn/server';
import type { Device } from './device';
import type { TestServer } from './server';

/** Those that the device has, newest first. */
export async function pastBodies(
  { core: { history } }: Device,
  noteId: string,
): Promise<(string | undefined)[]> {
  const versions = await history.list(noteId);
  return Promise.all(versions.map(async ({ id }) => (await history.read(id))?.body));
}

/** What History shows once it has been opened. */
export async function fetchedBodies(
  device: Device,
  noteId: string,
): Promise<(string | undefined)[]> {
  await device.core.history.fetch(noteId);
  return pastBodies(device, noteId);
}

/** Saves and syncs each in turn. History goes by the writers' clocks, so this one is not left behind. */
export async function writeInTurn(
  device: Device,
  noteId: string,
  ...bodies: string[]
): Promise<void> {
  const { updatedAt } = await device.core.notes.read(noteId);
  device.clock.skew(Math.max(0, Date.parse(updatedAt) - device.clock.now().getTime()));
  for (const body of bodies) {
    await device.edit(noteId, body);
    await device.sync();
  }
}

export function versionRows({ context }: TestServer): Promise<Tables['versions'][]> {
  return context.db.selectFrom('versions').selectAll().execute();
}
