import type { Core, NoteScope } from '@shn/core';

export async function edit(
  { notes }: Core,
  id: string,
  change: (body: string) => string,
): Promise<void> {
  const draft = await notes.open(id);
  draft.edit({ body: change(draft.getState().text.body) });
  await draft.close();
}

export async function titlesIn(
  { notes }: Core,
  scope: NoteScope = { kind: 'all' },
): Promise<string[]> {
  return (await notes.list({ scope })).map(({ title }) => title).sort();
}

export const search = (core: Core, text: string): Promise<string[]> =>
  titlesIn(core, { kind: 'search', text });

export async function syncInTurn(...devices: Core[]): Promise<void> {
  for (const { sync } of devices) await sync.withFiles();
}
