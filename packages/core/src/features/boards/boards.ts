import { checkName } from '../../model';
import { BOARD_FRONT_MATTER } from '../../model/board-outline';
import { sql, type Store } from '../../store';
import { NOTE_NAME } from '../../store/note-index';
import { createNote } from '../notes/create';
import { groupNames } from '../tags/tags';
import type { BoardRef } from './board';
import { NoteBoard } from './note-board';
import { TagBoard } from './tag-board';

export class Boards {
  constructor(private readonly store: Store) {}

  /** Each board note and each tag group. */
  list(): Promise<(BoardRef & { title: string })[]> {
    return this.store.read(async (db) => {
      const notes = await db.all<{ id: string; title: string }>(
        sql`SELECT id, ${NOTE_NAME} AS title FROM notes
          WHERE is_board AND +state = 'live' ORDER BY +title_key`,
      );
      return [
        ...notes.map((note) => ({ kind: 'note' as const, ...note })),
        ...(await groupNames(db)).map((group) => ({ kind: 'tags' as const, group, title: group })),
      ];
    });
  }

  /** Any note with headings over lists can be opened as a board. */
  open(ref: BoardRef): NoteBoard | TagBoard {
    return ref.kind === 'note'
      ? new NoteBoard(this.store, ref.id)
      : new TagBoard(this.store, ref.group);
  }

  /** A board note that Obsidian Kanban reads too. Returns its id. */
  create(title: string, columns: string[]): Promise<string> {
    const body = BOARD_FRONT_MATTER + columns.map((column) => `\n## ${column}\n\n`).join('');
    return this.store.write((tx) => createNote(tx, { title: checkName(title), body }));
  }
}
