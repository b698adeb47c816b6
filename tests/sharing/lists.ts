import type { LiveSession, NoteDraft } from '@shn/core';
import { syncInTurn, type Device } from '../support/device';
import { ListEditor } from '../support/list-editor';
import { company, type Company } from './support';

export interface OpenList {
  draft: NoteDraft;
  session: LiveSession;
  editor: ListEditor;
  close(): Promise<unknown>;
}

/** Writes `['milk', 'x eggs']` as a list of tasks, the second of them ticked. */
export const listOf = (...items: string[]): string =>
  items.map((it) => (it.startsWith('x ') ? `- [x] ${it.slice(2)}` : `- [ ] ${it}`)).join('\n');

export async function openList(
  { core }: Device,
  noteId: string,
  writer?: number,
): Promise<OpenList> {
  const draft = await core.notes.open(noteId);
  const session = (await core.joinLive(draft)) as LiveSession;
  const close = () => {
    session.leave();
    return draft.close();
  };
  return { draft, session, editor: new ListEditor(session, writer), close };
}

/** Opens the note, works on it, and leaves it. */
export async function workOn(
  device: Device,
  noteId: string,
  work: (editor: ListEditor) => unknown,
): Promise<void> {
  const list = await openList(device, noteId);
  work(list.editor);
  await list.close();
}

/** The owner, and Ben and Cleo who may edit it, all have a note with this body. */
export async function sharedList(body: string): Promise<Company> {
  const people = await company('plain', { ben: 'edit', cleo: 'edit' });
  await people.owner.edit(people.noteId, body);
  await syncInTurn(people.owner, people.ben, people.cleo);
  return people;
}
