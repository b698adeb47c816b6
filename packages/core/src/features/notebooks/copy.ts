// An item cannot change its owner, so it is copied to the new one, and the original goes to Trash.
import { CoreError, filingIdOf, idsOf, newNotebook, UNFILED, withPlace } from '../../model';
import type { Content, NotePayload } from '../../model';
import { inBatches, loadPayloads, putItems, setOf, sql, type Transaction } from '../../store';
import { filesOf, filesWhere } from '../../sync/files/file-rows';
import { gatherContents, putInTrash } from './contents';
import { loadLiveTree, placeIn, type NotebookRow, type Selection } from './tree';

/** Resolves to the id of each copy, by that of its original. */
export async function copyAndTrash(
  tx: Transaction,
  selection: Required<Selection>,
  target: NotebookRow | null,
): Promise<Map<string, string>> {
  const selected = new Set([...selection.noteIds, ...selection.notebookIds]);
  if (selected.size === 0) return new Map();
  const tree = await loadLiveTree(tx);
  const contents = await gatherContents(tx, tree, selection);
  // The new owner's copy of a file is uploaded from this device.
  if (await tx.size(filesWhere(sql`NOT is_local AND id IN ${filesOf(setOf(contents.noteIds))}`)))
    throw new CoreError('file-not-here');

  const copyIds = new Map(
    [...contents.notebookIds, ...contents.noteIds].map((id) => [id, tx.newId()]),
  );
  const copyIdOf = (id: string) => copyIds.get(id) as string;
  const homeOf = (id: string, parentId: string | null) => {
    const notebookId = selected.has(id) ? target?.id : copyIds.get(parentId ?? '');
    const place = notebookId
      ? placeIn({ id: notebookId, spaceId: target?.spaceId ?? null })
      : undefined;
    return { place, privateParentId: place ? null : (notebookId ?? null) };
  };

  const notebooks = tree.filter(({ id }) => copyIds.has(id));
  await putItems(
    tx,
    notebooks.map(({ id, title, parentId }) => {
      const { place, privateParentId } = homeOf(id, parentId);
      return newNotebook(copyIdOf(id), title, privateParentId, tx.now, place);
    }),
  );
  for (const batch of inBatches(contents.noteIds)) {
    const rows = await tx.all<{ id: string; parentId: string | null }>(
      sql`SELECT id, notebook_id AS parentId FROM notes WHERE id IN ${setOf(batch)} AND +state != 'absent'`,
    );
    const notes = await loadPayloads(tx, 'note', idsOf(rows));
    const filings = await loadPayloads(tx, 'filing', idsOf(rows).map(filingIdOf));
    const copies = rows.flatMap(({ id, parentId }): Content[] => {
      const { place, privateParentId: notebookId } = homeOf(id, parentId);
      const { sourceId, sharedDay, movedInto, ...filing } = filings.get(filingIdOf(id)) ?? UNFILED;
      const note = copyOf(notes.get(id) as NotePayload, copyIds);
      return [
        { id: filingIdOf(copyIdOf(id)), type: 'filing', payload: { ...filing, notebookId } },
        { id: copyIdOf(id), type: 'note', payload: withPlace(note, place) },
      ];
    });
    await putItems(tx, copies);
  }
  await putInTrash(tx, contents);
  return copyIds;
}

/** It tells nothing of the original's past, and its links to other copied notes lead to their copies. */
function copyOf(original: NotePayload, copyIds: Map<string, string>): NotePayload {
  const { live, conflictBase, foldedIds, revivedAfter, heldSince, ...note } = original;
  const body = note.body.replace(/(?<=:\/)[0-9a-z-]+/g, (id) => copyIds.get(id) ?? id);
  return { ...note, body, dailyDate: null, conflictOf: null };
}
