import { editItems, setOf, sql, type Queries, type Transaction } from '../../store';
import { BORROWED_SPACES } from '../../trust';
import { isBorrowedRoot, subtreeOf, type NotebookRow, type Selection } from './tree';

/** A selection with all that is in its notebooks, but for what others share and merely hangs there. */
export async function gatherContents(
  db: Queries,
  liveTree: NotebookRow[],
  { noteIds = [], notebookIds = [] }: Selection,
): Promise<Required<Selection>> {
  const tree = liveTree.filter((it) => !isBorrowedRoot(it) || notebookIds.includes(it.id));
  const notebooks = notebookIds.flatMap((id) => subtreeOf(tree, id));
  const notes = await db.column<string>(sql`
    SELECT id FROM notes WHERE state = 'live' AND notebook_id IN ${setOf(notebooks)}
      AND id NOT IN ${BORROWED_SPACES}`);
  return { noteIds: [...new Set([...noteIds, ...notes])], notebookIds: [...new Set(notebooks)] };
}

/** All get the same time of deletion, by which they are restored together. */
export async function putInTrash(tx: Transaction, contents: Required<Selection>): Promise<void> {
  await editItems(tx, 'note', contents.noteIds, (note) => (note.deletedAt ??= tx.now));
  await editItems(
    tx,
    'notebook',
    contents.notebookIds,
    (notebook) => (notebook.deletedAt = tx.now),
  );
}
