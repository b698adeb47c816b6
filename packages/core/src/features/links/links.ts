import { excerptAround, findLinkSpans, noteName, type LinkSpan } from '@shn/markdown/text';
import { CoreError, nameKey, type Clock } from '../../model';
import { editItems, loadPayloads, sql, type Queries, type Store } from '../../store';
import { noteTitled, suggestAliases } from '../notes/titles';
import { loadGraph, type Graph, type GraphQuery } from './graph';
import { followRename } from './renaming';

export interface Backlink {
  id: string;
  title: string;
  /** The text around its first link to the note. */
  context: string;
}

/** An index may be linked from thousands of notes; each one shown costs reading its body. */
const MOST_BACKLINKS = 200;

export class Links {
  constructor(
    private readonly store: Store,
    private readonly clock: Clock,
  ) {}

  countTo(id: string): Promise<number> {
    return this.store.read(async (db) => (await findSources(db, id)).ids.length);
  }

  /** The notes that link to this one, most recently edited first. */
  to(id: string): Promise<Backlink[]> {
    return this.store.read(async (db) => {
      const { ids, titleKey } = await findSources(db, id);
      const shown = ids.slice(0, MOST_BACKLINKS);
      const notes = await loadPayloads(db, 'note', shown);
      const leadsHere = (link: LinkSpan) =>
        link.kind === 'id' ? link.target === id : nameKey(link.target) === titleKey;
      return shown.map((sourceId) => {
        const { title = '', body = '' } = notes.get(sourceId) ?? {};
        const position = findLinkSpans(body).find(leadsHere)?.from ?? 0;
        return {
          id: sourceId,
          title: noteName({ title, body }),
          context: excerptAround(body, position),
        };
      });
    });
  }

  /** The notes that go by a name which holds `typed`, besides their title. */
  suggestAliases(typed: string): Promise<{ id: string; title: string; alias: string }[]> {
    return this.store.read((db) => suggestAliases(db, typed));
  }

  /** Adds a block's `^name` at the end of a line, if the text there still ends in `after`. */
  nameBlock(
    id: string,
    { at, after, insert }: { at: number; after: string; insert: string },
  ): Promise<void> {
    return this.store.write((tx) =>
      editItems(tx, 'note', [id], (note) => {
        const [head, tail] = [note.body.slice(0, at), note.body.slice(at)];
        if (!head.endsWith(after) || /^[ \t]*\S/.test(tail)) throw new CoreError('block-changed');
        note.body = head + insert + tail;
      }),
    );
  }

  graph(query: GraphQuery = {}): Promise<Graph> {
    return this.store.read((db) => loadGraph(db, query, this.clock.now()));
  }

  /**
   * Points the links that led to a note under `oldTitle` at it again. Call it once the new title is
   * whole: a half-typed one may be another note's, whose links must be left alone.
   */
  followRename(id: string, oldTitle: string): Promise<void> {
    return this.store.write((tx) => followRename(tx, id, oldTitle));
  }
}

async function findSources(db: Queries, id: string) {
  const [titleKey = null] = await db.column<string | null>(
    sql`SELECT title_key FROM notes WHERE id = ${id}`,
  );
  const ids = await db.column<string>(sql`
    SELECT id FROM notes WHERE +state = 'live' AND id != ${id} AND row IN (
      SELECT note_row FROM links WHERE target = ${id} AND kind = 'id'
      UNION ALL SELECT note_row FROM links CROSS JOIN notes AS source ON source.row = note_row
      WHERE target = ${titleKey} AND kind = 'title' AND ${noteTitled(sql`target`, sql`source.id`)} = ${id})
    ORDER BY updated_at DESC`);
  return { ids, titleKey };
}
