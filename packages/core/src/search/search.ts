import { excerptAround, findTerms } from '@shn/markdown/text';
import sql from 'sql-template-tag';
import { checkName } from '../model/names';
import { PAYLOAD_VERSION } from '../model/payloads';
import { deleteItems, editItems } from '../store/edit';
import { loadPayload } from '../store/item-rows';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import { termsOf } from './query';

export interface SavedSearch {
  id: string;
  title: string;
  query: string;
}

/** What goes with searching. The results themselves are a list of `Notes`, with a search's scope. */
export class Search {
  constructor(private readonly store: Store) {}

  /** The passage or attachment name for which a note was found. Null if it was neither. */
  async excerpt(noteId: string, typed: string): Promise<string | null> {
    const note = await this.store.read((db) => loadPayload(db, 'note', noteId));
    if (!note) return null;
    const terms = termsOf(typed);
    const [first] = findTerms(note.body, terms, 1);
    // A passage loses its markup, and with it a term that stood only in an image's name.
    const passages = first ? [excerptAround(note.body, first.from)] : [];
    const names = note.files.map(({ filename }) => filename);
    return [...passages, ...names].find((text) => findTerms(text, terms, 1).length > 0) ?? null;
  }

  saved(): Promise<SavedSearch[]> {
    return this.store.read((db) =>
      db.all(sql`SELECT id, title, query FROM saved_searches ORDER BY title COLLATE NOCASE, id`),
    );
  }

  save(title: string, query: string): Promise<void> {
    return this.store.write((tx) => saveSearch(tx, title, query));
  }

  rename(id: string, title: string): Promise<void> {
    return this.store.write((tx) =>
      editItems(tx, 'search', [id], (search) => (search.title = checkName(title))),
    );
  }

  remove(id: string): Promise<void> {
    return this.store.write((tx) => deleteItems(tx, 'search', [id]));
  }
}

/** Does nothing if the very same one is saved. */
export async function saveSearch(tx: Transaction, name: string, typed: string): Promise<void> {
  const [title, query] = [checkName(name), typed.trim()];
  if (await tx.first(sql`SELECT 1 FROM saved_searches WHERE title = ${title} AND query = ${query}`))
    return;
  await tx.put([{ id: tx.newId(), type: 'search', payload: { v: PAYLOAD_VERSION, title, query } }]);
}
