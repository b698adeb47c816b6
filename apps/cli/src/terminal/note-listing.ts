import type { NoteDetails } from '@shn/core';
import { plainLine, print } from './output';

/** As tab-separated lines, or as the JSON that scripts rely on. */
export function printNotes(notes: NoteDetails[], { json }: { json?: boolean }): void {
  if (json) print(JSON.stringify(notes.map(toJson)));
  else if (notes.length > 0) print(notes.map(toLine).join('\n'));
}

function toJson(note: NoteDetails) {
  return {
    id: note.id,
    title: note.title,
    notebook: note.notebook?.path ?? [],
    tags: note.tags.map(({ title }) => title),
    links: note.linkIds,
    attachments: note.files.map(({ filename, size, sha256 }) => ({
      name: filename,
      bytes: size,
      sha256,
    })),
    isTodo: note.isTodo,
    todoDone: note.todoDone,
    dueAt: note.dueAt,
    trashed: note.deletedAt !== null,
    recurrence: note.recurrence,
    reminderAt: note.reminderAt,
    pinned: note.pinned,
    archived: note.archived,
    createdAt: note.createdAt,
    updatedAt: note.updatedAt,
    syncState: note.syncState,
  };
}

function toLine({ id, name, notebook, isTodo, todoDone, deletedAt }: NoteDetails): string {
  const checkbox = isTodo ? `[${todoDone ? 'x' : ' '}] ` : '';
  const place = deletedAt ? '(Trash)' : (notebook?.path.join('/') ?? '');
  return [id, checkbox + name, place].map(plainLine).join('\t');
}
