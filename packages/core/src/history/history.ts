import sql from 'sql-template-tag';
import { CoreError } from '../errors';
import type { NoteText } from '../model/text';
import { replaceText } from '../notes/replace-text';
import type { Queries } from '../store/sql';
import type { Store } from '../store/store';

export interface PastVersion {
  id: number;
  editedAt: string;
}

/** The earlier versions of notes that this device has kept. They are never synced. */
export class History {
  constructor(private readonly store: Store) {}

  /** Newest first. */
  list(noteId: string): Promise<PastVersion[]> {
    return this.store.read((db) =>
      db.all(
        sql`SELECT id, edited_at AS editedAt FROM history WHERE note_id = ${noteId} ORDER BY id DESC`,
      ),
    );
  }

  /** Null once the version has been thinned out. */
  read(versionId: number): Promise<NoteText | null> {
    return this.store.read(async (db) => (await loadVersion(db, versionId)) ?? null);
  }

  /** The text that this replaces becomes a version in its turn. */
  restore(versionId: number): Promise<void> {
    return this.store.write(async (tx) => {
      const version = await loadVersion(tx, versionId);
      if (!version) throw new CoreError('note-not-found');
      await replaceText(tx, version.noteId, version);
    });
  }
}

function loadVersion(db: Queries, id: number) {
  return db.first<NoteText & { noteId: string }>(
    sql`SELECT note_id AS noteId, title, body FROM history WHERE id = ${id}`,
  );
}
