import { excerptAround, findLinkSpans, type LinkSpan } from '@shn/markdown/text';
import { nameKey, type Clock } from '../../model';
import { editItems, loadPayload, loadPayloads, sql } from '../../store';
import type { Queries, Store, Transaction } from '../../store';
import { BORROWED_ITEMS } from '../../trust';
import { findByTitle } from '../notes/titles';
import { loadGraph, type Graph, type GraphQuery } from './graph';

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
        return { id: sourceId, title, context: excerptAround(body, position) };
      });
    });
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

/** `titleKey` is null if the note's title leads to another note. */
async function findSources(db: Queries, id: string) {
  const [title = ''] = await db.column<string | null>(
    sql`SELECT title FROM notes WHERE id = ${id}`,
  );
  const titleKey = title && (await findByTitle(db, title)) === id ? nameKey(title) : null;
  const ids = await db.column<string>(sql`
    SELECT id FROM notes WHERE +state = 'live' AND id != ${id} AND row IN (
      SELECT note_row FROM links
      WHERE target = ${id} AND kind = 'id' OR target = ${titleKey} AND kind = 'title')
    ORDER BY updated_at DESC`);
  return { ids, titleKey };
}

async function followRename(tx: Transaction, id: string, oldTitle: string): Promise<void> {
  const [note, oldKey] = [await loadPayload(tx, 'note', id), nameKey(oldTitle)];
  if (!note || !oldKey || nameKey(note.title) === oldKey) return;
  const namesake = await findByTitle(tx, oldTitle);
  if (namesake && namesake < id) return;

  const title = note.title.trim();
  const canName = /^[^[\]|#]+$/.test(title) && (await findByTitle(tx, title)) === id;
  const rewrite = (link: string) => {
    const [, heading = '', label = ''] = /^\[\[[^|#]*?(#[^|]*?)?(\\?\|.*)?\]\]$/.exec(link) ?? [];
    if (canName) return `[[${title}${heading}${label}]]`;
    return `[${label.replace(/^\\?\|/, '') || oldTitle.trim()}](:/${id})`;
  };

  // In someone else's note, the title means a note of theirs.
  const sources = await tx.column<string>(sql`
    SELECT id FROM links JOIN notes ON row = note_row WHERE target = ${oldKey} AND kind = 'title'
      AND id NOT IN ${BORROWED_ITEMS}`);
  await editItems(tx, 'note', sources, (source) => {
    const { body } = source;
    const links = findLinkSpans(body).filter(
      ({ kind, target }) => kind === 'title' && nameKey(target) === oldKey,
    );
    const pieces = links.map(
      ({ from, to }, index) =>
        body.slice(links[index - 1]?.to ?? 0, from) + rewrite(body.slice(from, to)),
    );
    source.body = pieces.join('') + body.slice(links.at(-1)?.to ?? 0);
  });
}
