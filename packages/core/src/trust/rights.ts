import { CoreError, idsOf, ofType, type Content, type NotePayload } from '../model';
import type { Before, Queries } from '../store';
import { loadAccesses, mayWrite } from './rosters';

/** Refuses edits to notes that this account may only read, and deleting or restoring other people's. */
export async function checkRights(
  db: Queries,
  edits: Content[],
  before: Before,
): Promise<Content[]> {
  const notes = ofType(edits, 'note');
  if (notes.length === 0) return edits;
  const accesses = await loadAccesses(db, idsOf(notes));
  for (const { id, payload } of notes) {
    const access = accesses.get(id);
    if (!access || access.role === 'owner') continue;
    const old = before.get(id)?.payload as NotePayload | null | undefined;
    if (!payload || (payload.deletedAt && !old?.deletedAt)) throw new CoreError('not-owner');
    if (!mayWrite(access)) throw new CoreError('read-only');
    if (old === null || (old?.deletedAt && !payload.deletedAt)) throw new CoreError('not-owner');
  }
  return edits;
}
