import { CoreError, type NoteText } from '../../model';
import type { Store } from '../../store';
import { replaceText } from './replace-text';
import { listVersions, loadVersion, type PastVersion } from './version-rows';

/** The earlier versions of notes that this device has kept. They are never synced. */
export class History {
  constructor(private readonly store: Store) {}

  /** Newest first. */
  list(noteId: string): Promise<PastVersion[]> {
    return this.store.read((db) => listVersions(db, noteId));
  }

  /** Null once the version has been thinned out. */
  async read(versionId: number): Promise<NoteText | null> {
    const version = await this.store.read((db) => loadVersion(db, versionId));
    return version ? { title: version.title, body: version.body } : null;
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
