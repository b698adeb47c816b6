// Finds what an argument names.
import type { Core } from '@shn/core';
import type { Command } from 'commander';
import { withProfile } from './profile';

/** Runs `work` on the note with this id or title. */
export function withNote(
  program: Command,
  name: string,
  work: (core: Core, id: string) => Promise<void>,
): Promise<void> {
  return withProfile(program, async (core) => work(core, await findNote(core, name)));
}

/** The same for work that syncs first, and so may be given the id of a note that has yet to arrive. */
export function withRemoteNote(
  program: Command,
  name: string,
  work: (core: Core, id: string) => Promise<void>,
): Promise<void> {
  return withProfile(program, async (core) => work(core, (await lookUpNote(core, name)) ?? name));
}

export async function findNote(core: Core, name: string): Promise<string> {
  const id = await lookUpNote(core, name);
  if (!id) throw new (await import('@shn/core')).CoreError('note-not-found', { detail: name });
  return id;
}

async function lookUpNote({ notes }: Core, name: string): Promise<string | undefined> {
  const [note] = await notes.describe([name]);
  return note?.id ?? theOnly(await notes.listTitled(name), 'notes have that title');
}

/** By its id, or by its path, such as Work/Meetings. */
export async function findNotebook({ notebooks }: Core, name: string): Promise<string> {
  const { CoreError, nameKey } = await import('@shn/core');
  const found = (await notebooks.list()).filter(
    ({ id, path }) => id === name || nameKey(path.join('/')) === nameKey(splitPath(name).join('/')),
  );
  const id = theOnly(
    found.map(({ id }) => id),
    'notebooks have that path',
  );
  if (!id) throw new CoreError('notebook-not-found', { detail: name });
  return id;
}

export const splitPath = (path: string): string[] => path.split('/').filter((name) => name.trim());

function theOnly(ids: string[], several: string): string | undefined {
  if (ids.length > 1)
    throw new Error(`Several ${several}; give one of their ids: ${ids.join(', ')}`);
  return ids[0];
}
