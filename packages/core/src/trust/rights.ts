import { CoreError, placeOf, type Content } from '../model';
import type { Before, Queries } from '../store';
import { mayWrite } from './access';
import { loadAccessesAfter } from './rosters';

/**
 * Refuses edits to what this account may only read. Of other people's items it deletes none for good,
 * and moves to Trash or back only what is inside a shared notebook.
 */
export async function checkRights(
  db: Queries,
  edits: Content[],
  before: Before,
): Promise<Content[]> {
  const shareable = edits.filter(({ type }) => type === 'note' || type === 'notebook');
  const accesses = await loadAccessesAfter(db, shareable, before);
  for (const { id, payload } of shareable) {
    const access = accesses.get(id);
    if (!access || access.role === 'owner') continue;
    const old = before.get(id)?.payload;
    const isOwnersTrash = !placeOf(payload);
    if (!payload || (isOwnersTrash && payload.deletedAt && !old?.deletedAt))
      throw new CoreError('not-owner');
    if (!mayWrite(access)) throw new CoreError('read-only');
    if (old === null || (isOwnersTrash && old?.deletedAt && !payload.deletedAt))
      throw new CoreError('not-owner');
  }
  return edits;
}
