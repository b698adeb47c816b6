import { CoreError, hasFixedId, idsOf } from '../../model';
import { editFilings, setOf, spaceOf, sql, type Queries, type Transaction } from '../../store';
import { rightsIn, type Rights } from '../../trust';
import { copyAndTrash } from './copy';
import { setHomes, type Homes } from './homes';
import { planHomes } from './places';
import { requireNotebook, type NotebookRow, type Selection } from './tree';

/** How each of the selected items gets to its new notebook. */
export interface Move {
  target: NotebookRow | null;
  /** What keeps its id. For this account's items, that includes whatever changes its space with them. */
  homes: Homes;
  /** Other people's shared notes and notebooks, which only this account's filing moves. */
  refiledIds: string[];
  /** What passes from one owner to another. */
  copied: Required<Selection>;
}

interface Moving {
  id: string;
  isNotebook: number;
  role: Rights;
  placedIn: string | null;
}

/** Writes nothing, and throws whatever the move would. */
export async function planMove(
  db: Queries,
  { noteIds = [], notebookIds = [] }: Selection,
  notebookId: string | null,
): Promise<Move> {
  const target = await requireNotebook(db, notebookId);
  const spaceId = target?.spaceId ?? null;
  if (target?.role === 'read') throw new CoreError('read-only');
  if (spaceId && notebookIds.some(hasFixedId)) throw new CoreError('notebook-not-shareable');
  const id = sql`item.id`;
  const items = await db.all<Moving>(sql`
    SELECT id, id IN ${setOf(notebookIds)} AS isNotebook, ${rightsIn(id)} AS role, ${spaceOf(id)} AS placedIn
    FROM ${setOf([...notebookIds, ...noteIds])} AS item`);

  const wayOf = ({ role, placedIn }: Moving) => {
    if (role === 'owner') return (target?.role ?? 'owner') === 'owner' ? 'own' : 'copy';
    if (!placedIn && spaceId) throw new CoreError('not-owner');
    if (placedIn && role === 'read') throw new CoreError('read-only');
    return !placedIn ? 'refile' : placedIn === spaceId ? 'within' : 'copy';
  };
  const going = (way: ReturnType<typeof wayOf>) => items.filter((item) => wayOf(item) === way);

  const homes = await planHomes(db, {
    moves: new Map(going('own').map(({ id }) => [id, notebookId])),
  });
  for (const { id, isNotebook } of going('within'))
    homes[isNotebook ? 'notebooks' : 'notes'].set(id, { notebookId, spaceId });
  const copied = {
    noteIds: idsOf(going('copy').filter(({ isNotebook }) => !isNotebook)),
    notebookIds: idsOf(going('copy').filter(({ isNotebook }) => isNotebook)),
  };
  return { target, homes, refiledIds: idsOf(going('refile')), copied };
}

/** Resolves to the new id of each item that had to be copied. */
export async function moveItems(
  tx: Transaction,
  selection: Selection,
  notebookId: string | null,
): Promise<Map<string, string>> {
  const { target, homes, refiledIds, copied } = await planMove(tx, selection, notebookId);
  await setHomes(tx, homes);
  await editFilings(tx, refiledIds, (filing) => (filing.notebookId = notebookId));
  return copyAndTrash(tx, copied, target);
}
