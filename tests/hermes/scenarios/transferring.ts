import type { World } from '../guest/world';
import { search, titlesIn } from './steps';

const MOST_SEARCHES = 5;

/** Imports the inputs, searches them, and takes them through each exporter into a new device. */
export async function transferring(world: World): Promise<object> {
  const core = await world.device();
  const { status, source } = await world.importInto(core, world.inputs());
  const notes = await core.notes.describe(
    (await core.notes.list({ scope: { kind: 'all' }, sort: 'title' })).map(({ id }) => id),
  );
  const found: string[][] = [];
  for (const { title } of notes.slice(0, MOST_SEARCHES)) found.push(await search(core, title));

  const copies: string[][] = [];
  for (const format of ['jex', 'markdown'] as const) {
    const copy = await world.device();
    await world.importInto(copy, [await world.exportFrom(core, format)]);
    copies.push(await titlesIn(copy));
  }
  return {
    ...{ status, source, found, copies },
    notes: notes.map(({ title, tags, files, linkIds }) => ({
      title,
      tags: tags.map((tag) => tag.title),
      files: files.map(({ filename }) => filename),
      links: linkIds.length,
    })),
  };
}
