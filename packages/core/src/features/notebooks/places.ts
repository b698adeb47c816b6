// Keeps this account's items in the shared notebooks that its tree shows them in.
import { idsOf } from '../../model';
import { anyOf, fieldOf, PLACED_ITEMS, setOf, spaceOf, sql } from '../../store';
import type { Queries, Sql, Transaction } from '../../store';
import { unplaceTombstones } from '../../store/items';
import { offerAgain } from '../../store/outbox';
import { BORROWED_SPACES, LENT_SPACES, QUARANTINED_ITEMS, rightsIn, ROOTS } from '../../trust';
import { setHomes, type Homes } from './homes';
import { HomePlan, type Housed, type Intent } from './plan-homes';
import { loadNotebooks, NOTEBOOK_ROWS } from './tree';

/** Other people's, and those whose notebook cannot be read just now. */
const SPACES_LEFT_ALONE = anyOf(BORROWED_SPACES, QUARANTINED_ITEMS);

/** The new homes of those of this account's items that are not where they belong. */
export async function planHomes(db: Queries, intent: Intent = {}): Promise<Homes> {
  const notebooks = sql`(SELECT *, ${fieldOf(sql`notebook.id`, 'parentId')} AS filedIn FROM ${NOTEBOOK_ROWS} AS notebook)`;
  const plan = new HomePlan(await loadHoused(db, notebooks), intent);

  const { shared } = plan;
  const settled = setOf(shared.map(({ id, spaceId }) => `${id} ${spaceId}`));
  const unsettled = anyOf(
    setOf([...(intent.moves?.keys() ?? [])]),
    sql`(SELECT id FROM ${PLACED_ITEMS} CROSS JOIN notes USING (id)
      WHERE filed_in IS NOT NULL OR placed_in || ' ' || spaceId NOT IN ${settled})`,
    sql`(SELECT id FROM notes INDEXED BY notes_by_notebook
      WHERE state = 'live' AND notebook_id IN ${setOf(idsOf(shared))} AND placed_in IS NULL)`,
  );
  const notes = sql`(SELECT id, title, deleted_at AS deletedAt, notebook_id AS parentId, filed_in AS filedIn
    FROM notes WHERE id IN ${unsettled} AND +state != 'absent')`;
  for (const note of await loadHoused(db, notes)) plan.addNote(note);
  return plan.homes;
}

/** Call between a pull and a push, so that what has left a shared notebook is never sent to it. */
export async function settlePlaces(tx: Transaction, intent?: Intent): Promise<void> {
  const hasSpaces = sql`SELECT EXISTS ${PLACED_ITEMS} OR EXISTS (SELECT 1 FROM notebooks WHERE id IN ${ROOTS})`;
  if (!(await tx.count(hasSpaces))) return;
  await setHomes(tx, await planHomes(tx, intent));
  await releaseTombstones(tx, anyOf(LENT_SPACES, SPACES_LEFT_ALONE));
}

/** Makes all of this account's items private where they stand, as they will be in another account. */
export async function unplaceAll(tx: Transaction): Promise<void> {
  const notebooks = (await loadNotebooks(tx)).filter(({ role }) => role === 'owner');
  const notes = await tx.all<{ id: string; parentId: string }>(sql`
    SELECT id, placed_in AS parentId FROM ${PLACED_ITEMS} CROSS JOIN notes USING (id) WHERE placed_in IS NOT NULL AND ${rightsIn(sql`notes.id`)} = 'owner'`);
  const privately = (items: { id: string; parentId: string | null }[]) =>
    new Map(items.map(({ id, parentId }) => [id, { notebookId: parentId, spaceId: null }]));
  await setHomes(tx, { notes: privately(notes), notebooks: privately(notebooks) });
  await releaseTombstones(tx, BORROWED_SPACES);
}

async function releaseTombstones(tx: Transaction, sparedSpaces: Sql): Promise<void> {
  const released = sql`(SELECT id FROM ${PLACED_ITEMS} WHERE spaceId NOT IN ${sparedSpaces})`;
  const tombstones = await unplaceTombstones(tx, released);
  if (tombstones.length > 0) await offerAgain(tx, setOf(tombstones));
}

async function loadHoused(db: Queries, items: Sql): Promise<Housed[]> {
  const id = sql`item.id`;
  const movedInto = fieldOf(sql`'filing-' || item.id`, 'movedInto');
  type Flag = 'isLent' | 'isUnvouched';
  const rows = await db.all<Omit<Housed, Flag> & Record<Flag, number>>(sql`
    SELECT id, title, deletedAt, parentId, filedIn, ${spaceOf(id)} AS placedIn, id IN ${LENT_SPACES} AS isLent,
      ${spaceOf(id)} IS NOT NULL AND ${spaceOf(id)} NOT IN (SELECT value FROM json_each(${movedInto})) AS isUnvouched
    FROM ${items} AS item
    WHERE ${rightsIn(id)} = 'owner' AND coalesce(${spaceOf(id)}, '') NOT IN ${SPACES_LEFT_ALONE}`);
  return rows.map((row) => ({ ...row, isLent: !!row.isLent, isUnvouched: !!row.isUnvouched }));
}
