import sql, { type Sql } from 'sql-template-tag';
import type { Content } from '../model/items';
import type { LiveState, NotePayload } from '../model/payloads';
import { loadPayload, loadPayloads } from '../store/item-rows';
import type { Transaction } from '../store/transaction';
import { findDoubledCompletions } from '../todos/completions';
import type { LiveDocument } from './document';
import { loadLiveDocument } from './load-document';

export async function openDocument(live: LiveState, body: string): Promise<LiveDocument> {
  const Document = await loadLiveDocument();
  return new Document(live, body);
}

/** The document after it has been edited into `body`. */
export async function stateWithBody(live: LiveState, body: string): Promise<LiveState> {
  return { id: live.id, state: (await openDocument(live, body)).encode() };
}

/** The same, for an edit of `before`, which a script may have written without the document. */
export async function stateAfterEdit(
  live: LiveState,
  before: string,
  after: string,
): Promise<LiveState> {
  const document = await openDocument(live, before);
  document.rewrite(after);
  return { id: live.id, state: document.encode() };
}

/** Gives a document to each of these notes that has none. `noteIds` is a set for `IN`. */
export async function seedDocuments(tx: Transaction, noteIds: Sql): Promise<void> {
  const ids = await tx.column<string>(sql`
    SELECT id FROM items WHERE id IN ${noteIds} AND payload IS NOT NULL
      AND payload ->> 'live' IS NULL AND payload ->> 'deletedAt' IS NULL`);
  if (ids.length === 0) return;
  for (const [id, note] of await loadPayloads(tx, 'note', ids)) {
    const live = await stateWithBody(
      await salted(tx, { id: tx.newId(), state: '' }, ''),
      note.body,
    );
    await tx.put([{ id, type: 'note', payload: { ...note, live } }]);
  }
}

/** Call before inviting someone, so that the note's document tells them nothing of removed text. */
export async function saltDocument(tx: Transaction, id: string): Promise<void> {
  const note = await loadPayload(tx, 'note', id);
  if (!note?.live) return;
  const live = await salted(tx, note.live, note.body);
  await tx.put([{ id, type: 'note', payload: { ...note, live } }]);
}

async function salted(tx: Transaction, live: LiveState, body: string): Promise<LiveState> {
  const document = await openDocument(live, body);
  document.salt(tx.newId());
  return { id: live.id, state: document.encode() };
}

/** Carries a change of body into the note's document. A copy of a note starts without one. */
export function withDocumentsInStep(
  edits: Content[],
  before: ReadonlyMap<string, Content>,
): Promise<Content[]> {
  const inStep = async (edit: Content): Promise<Content> => {
    if (edit.type !== 'note' || !edit.payload?.live) return edit;
    const { live, ...note } = edit.payload;
    if (!before.has(edit.id)) return { ...edit, payload: note };
    const old = before.get(edit.id)?.payload as NotePayload | null;
    if (old?.body === note.body || old?.live?.state !== live.state) return edit;
    return { ...edit, payload: { ...note, live: await stateAfterEdit(live, old.body, note.body) } };
  };
  return Promise.all(edits.map(inStep));
}

type Versioned = Pick<NotePayload, 'body' | 'live'>;

/** Both versions' edits, if they are of one document. It is `kept` itself if `other` adds nothing. */
export async function mergeDocuments(kept: Versioned, other: Versioned): Promise<Versioned | null> {
  if (!kept.live || kept.live.id !== other.live?.id) return null;
  const document = await openDocument(kept.live, kept.body);
  const isMore = document.apply((await stateWithBody(other.live, other.body)).state);
  if (!isMore) return { body: kept.body, live: kept.live };
  document.remove(findDoubledCompletions(document.body, [kept.body, other.body]));
  return { body: document.body, live: { id: kept.live.id, state: document.encode() } };
}
