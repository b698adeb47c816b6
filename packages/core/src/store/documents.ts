import type { Content, LiveState, NotePayload, Payload } from '../model';
import type { MergeTools } from '../model/merge/text';
import { putItems } from './edit';
import { fieldOf, loadPayload, loadPayloads, loadVersions } from './items';
import { loadLiveDocument } from './load-document';
import { readSettings } from './settings';
import { sql, type Queries, type Sql } from './sql';
import type { Before, Transaction } from './transaction';

/** What a state may hold beyond twice its text, in bytes, before its document is started afresh. */
const SPARE_BYTES = 4096;

/** Loads only what merging these payloads could need. */
export async function loadMergeTools(
  tx: Transaction,
  payloads: (Payload | null | undefined)[],
): Promise<MergeTools> {
  const Document = payloads.some((it) => it?.live ?? it?.place) ? await loadLiveDocument() : null;
  const documents = () => {
    if (!Document) throw new Error('A merge met a document that it was not prepared for');
    return Document;
  };
  const mergesLines = payloads.length > 0 && (await readSettings(tx)).mergeEdits;
  return { mergesLines, documents, newSalt: tx.newId };
}

async function newDocument(tx: Transaction, body: string): Promise<LiveState> {
  const Document = await loadLiveDocument();
  return { id: tx.newId(), state: Document.of(body, tx.newId()).encode() };
}

/**
 * A note as an editor should have it. In a shared notebook a note stores no document until someone types
 * in it, so this seeds one, alike on every device that has the same version. `seeded` saves doing so twice.
 */
export async function loadForEditing(
  db: Queries,
  id: string,
  seeded?: LiveState,
): Promise<NotePayload | undefined> {
  const version = (await loadVersions(db, [id])).get(id);
  if (version?.type !== 'note' || !version.payload) return undefined;
  const [note, writeId] = [version.payload, version.lineage[0]];
  if (note.live || !note.place) return note;
  if (seeded?.id === writeId) return { ...note, live: seeded };
  const document = (await loadLiveDocument()).of(note.body, `${id} ${writeId}`);
  return { ...note, live: { id: writeId, state: document.encode() } };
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
  if (note?.live && isOvergrown(note.live, note.body)) await startDocument(tx, id, note);
}

/** Gives a document to each note of the set that has none, and is not in Trash. */
export async function seedDocuments(tx: Transaction, noteIds: Sql): Promise<void> {
  const id = sql`note.id`;
  const ids = await tx.column<string>(sql`
    SELECT id FROM ${noteIds} AS note
    WHERE ${fieldOf(id, 'body')} IS NOT NULL AND ${fieldOf(id, 'live')} IS NULL AND ${fieldOf(id, 'deletedAt')} IS NULL`);
  if (ids.length === 0) return;
  for (const [id, note] of await loadPayloads(tx, 'note', ids)) await startDocument(tx, id, note);
}

async function startDocument(tx: Transaction, id: string, note: NotePayload): Promise<void> {
  const live = await newDocument(tx, note.body);
  await putItems(tx, [{ id, type: 'note', payload: { ...note, live } }]);
}

/** Call before inviting someone, so that the note's document tells them nothing of removed text. */
export async function saltDocument(tx: Transaction, id: string): Promise<void> {
  const note = await loadPayload(tx, 'note', id);
  if (!note?.live) return;
  const document = (await loadLiveDocument()).open(note.live, note.body);
  document.salt(tx.newId());
  const live = { id: note.live.id, state: document.encode() };
  await putItems(tx, [{ id, type: 'note', payload: { ...note, live } }]);
}

/** Carries a change of body into the note's document. A copy of a note starts without one. */
export function withDocumentsInStep(
  tx: Transaction,
  edits: Content[],
  before: Before,
): Promise<Content[]> {
  const inStep = async (edit: Content): Promise<Content> => {
    if (edit.type !== 'note' || !edit.payload?.live) return edit;
    const { live, ...note } = edit.payload;
    if (!before.has(edit.id)) return { ...edit, payload: note };
    const old = before.get(edit.id)?.payload as NotePayload | null;
    if (old?.body === note.body || old?.live?.state !== live.state) return edit;
    const edited = (await loadLiveDocument()).afterEdit(live, old.body, note.body);
    return { ...edit, payload: { ...note, live: await compacted(tx, edited, note.body) } };
  };
  return Promise.all(edits.map(inStep));
}
