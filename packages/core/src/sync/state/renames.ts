// Titles that someone else may have changed, and that this account's links have yet to follow.
import { idsOf, ofType, type NotePayload, type Version } from '../../model';
import { DeviceValue, setOf, sql, type Before, type Transaction } from '../../store';
import { BORROWED_ITEMS, ITEMS_WITH_EDITORS } from '../../trust';

type Rename = [noteId: string, oldTitle: string];

const unfollowed = new DeviceValue<Rename[]>('renames');

/** Call with the versions that a pull stores. */
export async function recordRenames(
  tx: Transaction,
  versions: Version[],
  before: Before,
): Promise<void> {
  const oldTitle = (id: string) => (before.get(id)?.payload as NotePayload | null)?.title ?? '';
  const renamed = ofType(versions, 'note').filter(
    ({ id, payload }) => payload && oldTitle(id) && oldTitle(id) !== payload.title,
  );
  if (renamed.length === 0) return;
  const ids = await tx.column<string>(sql`
    SELECT id FROM notes WHERE id IN ${setOf(idsOf(renamed))}
      AND (id IN ${BORROWED_ITEMS} OR id IN ${ITEMS_WITH_EDITORS})`);
  if (ids.length === 0) return;
  // Links still have the first title that the note lost.
  const renames = new Map([
    ...ids.map((id): Rename => [id, oldTitle(id)]),
    ...((await unfollowed.get(tx)) ?? []),
  ]);
  await unfollowed.set(tx, [...renames]);
}

/** Hands out each rename once. That of a note with no title waits, since one is being typed. */
export async function takeRenames(tx: Transaction): Promise<Rename[]> {
  const renames = (await unfollowed.get(tx)) ?? [];
  if (renames.length === 0) return [];
  const untitled = await tx.column<string>(
    sql`SELECT id FROM notes WHERE title_key = '' AND id IN ${setOf(renames.map(([id]) => id))}`,
  );
  const waiting = renames.filter(([id]) => untitled.includes(id));
  await unfollowed.set(tx, waiting.length > 0 ? waiting : null);
  return renames.filter((rename) => !waiting.includes(rename));
}
