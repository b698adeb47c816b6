import sql, { type Sql } from 'sql-template-tag';
import type { Content } from '../model/items';
import type { LiveState, NotePayload } from '../model/payloads';
import { loadStanding, mayWrite } from '../sharing/standing';
import { loadPayload, loadPayloads } from '../store/item-rows';
import type { Transaction } from '../store/transaction';
import type { LiveDocument } from './document';
import { loadLiveDocument } from './load-document';

/** What a state may hold beyond twice its text, in bytes, before its document is started afresh. */
const SPARE_BYTES = 4096;

/** The document that `live` holds, brought to `body` if that was written from outside it. */
export async function openDocument(live: LiveState, body: string): Promise<LiveDocument> {
  const document = new (await loadLiveDocument())(live.state);
  document.rewrite(body);
  return document;
}

/** The document after an edit of `before`, which a script may have written without the document. */
export async function stateAfterEdit(
  live: LiveState,
  before: string,
  after: string,
): Promise<LiveState> {
  const document = await openDocument(live, before);
  document.rewrite(after);
  return { id: live.id, state: document.encode() };
}

async function newDocument(tx: Transaction, body: string): Promise<LiveState> {
  const Document = await loadLiveDocument();
  return { id: tx.newId(), state: Document.of(body, tx.newId()).encode() };
}

/** A document keeps a trace of every edit, so in time the traces outweigh the text. */
function isOvergrown({ state }: LiveState, body: string): boolean {
  const excess = (state.length * 3) / 4 - SPARE_BYTES;
  return excess > 2 * body.length && excess > 2 * new TextEncoder().encode(body).length;
}

/** The same document, or a new one with its text if it is overgrown. Editors reload for a new one. */
export async function compacted(
  tx: Transaction,
  live: LiveState,
  body: string,
): Promise<LiveState> {
  return isOvergrown(live, body) ? newDocument(tx, body) : live;
}

export async function compactDocument(tx: Transaction, id: string): Promise<void> {
  const note = await loadPayload(tx, 'note', id);
  if (!note?.live || !isOvergrown(note.live, note.body)) return;
  if (!mayWrite(await loadStanding(tx, id))) return;
  const live = await newDocument(tx, note.body);
  await tx.put([{ id, type: 'note', payload: { ...note, live } }]);
}

/** Gives a document to each of these notes that has none. `noteIds` is a set for `IN`. */
export async function seedDocuments(tx: Transaction, noteIds: Sql): Promise<void> {
  const ids = await tx.column<string>(sql`
    SELECT id FROM items WHERE id IN ${noteIds} AND payload IS NOT NULL
      AND payload ->> 'live' IS NULL AND payload ->> 'deletedAt' IS NULL`);
  if (ids.length === 0) return;
  for (const [id, note] of await loadPayloads(tx, 'note', ids)) {
    const live = await newDocument(tx, note.body);
    await tx.put([{ id, type: 'note', payload: { ...note, live } }]);
  }
}

/** Call before inviting someone, so that the note's document tells them nothing of removed text. */
export async function saltDocument(tx: Transaction, id: string): Promise<void> {
  const note = await loadPayload(tx, 'note', id);
  if (!note?.live) return;
  const document = await openDocument(note.live, note.body);
  document.salt(tx.newId());
  const live = { id: note.live.id, state: document.encode() };
  await tx.put([{ id, type: 'note', payload: { ...note, live } }]);
}

/** Carries a change of body into the note's document. A copy of a note starts without one. */
export function withDocumentsInStep(
  tx: Transaction,
  edits: Content[],
  before: ReadonlyMap<string, Content>,
): Promise<Content[]> {
  const inStep = async (edit: Content): Promise<Content> => {
    if (edit.type !== 'note' || !edit.payload?.live) return edit;
    const { live, ...note } = edit.payload;
    if (!before.has(edit.id)) return { ...edit, payload: note };
    const old = before.get(edit.id)?.payload as NotePayload | null;
    if (old?.body === note.body || old?.live?.state !== live.state) return edit;
    const edited = await stateAfterEdit(live, old.body, note.body);
    return { ...edit, payload: { ...note, live: await compacted(tx, edited, note.body) } };
  };
  return Promise.all(edits.map(inStep));
}
