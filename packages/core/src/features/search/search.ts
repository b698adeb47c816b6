import { excerptAround, findTerms, type SearchTerm } from '@shn/markdown/text';
import { checkName, PAYLOAD_VERSION, type Payloads } from '../../model';
import { deleteItems, editItems, loadPayloads, putItems, sql } from '../../store';
import type { Store, Transaction } from '../../store';
import { termsOf } from './query';

export interface SavedSearch {
  id: string;
  title: string;
  query: string;
}

/** What goes with searching. The results themselves are a list of `Notes`, with a search's scope. */
export class Search {
  constructor(private readonly store: Store) {}

  /** By id, the passage or attachment name for which each note was found. Null if it was neither. */
  async excerpts(noteIds: string[], typed: string): Promise<Map<string, string | null>> {
    const notes = await this.store.read((db) => loadPayloads(db, 'note', noteIds));
    const terms = termsOf(typed);
    return new Map([...notes].map(([id, note]) => [id, excerptOf(note, terms)]));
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

function excerptOf({ body, files }: Payloads['note'], terms: SearchTerm[]): string | null {
  const [first] = findTerms(body, terms, 1);
  // A passage loses its markup, and with it a term that stood only in an image's name.
  const passages = first ? [excerptAround(body, first.from)] : [];
  const names = files.map(({ filename }) => filename);
  return [...passages, ...names].find((text) => findTerms(text, terms, 1).length > 0) ?? null;
}

/** Does nothing if the very same one is saved. */
export async function saveSearch(tx: Transaction, name: string, typed: string): Promise<void> {
  const [title, query] = [checkName(name), typed.trim()];
  if (await tx.first(sql`SELECT 1 FROM saved_searches WHERE title = ${title} AND query = ${query}`))
    return;
  await putItems(tx, [
    { id: tx.newId(), type: 'search', payload: { v: PAYLOAD_VERSION, title, query } },
  ]);
}
