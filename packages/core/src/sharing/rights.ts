import { CoreError } from '../errors';
import { ofType, type Content } from '../model/items';
import type { NotePayload } from '../model/payloads';
import type { Queries } from '../store/sql';
import { loadStandings, mayWrite } from './standing';

/** Refuses edits to notes that this account may only read, and deleting or restoring other people's. */
export async function checkRights(
  db: Queries,
  edits: Content[],
  before: ReadonlyMap<string, Content>,
): Promise<void> {
  const notes = ofType(edits, 'note');
  if (notes.length === 0) return;
  const standings = await loadStandings(
    db,
    notes.map(({ id }) => id),
  );
  for (const { id, payload } of notes) {
    const standing = standings.get(id);
    if (!standing || standing.role === 'owner') continue;
    const old = before.get(id)?.payload as NotePayload | null | undefined;
    if (!payload || (payload.deletedAt && !old?.deletedAt)) throw new CoreError('not-owner');
    if (!mayWrite(standing)) throw new CoreError('read-only');
    if (old === null || (old?.deletedAt && !payload.deletedAt)) throw new CoreError('not-owner');
  }
}
