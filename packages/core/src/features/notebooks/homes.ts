import { noteIdOf, type Place } from '../../model';
import { among, editFilings, editItems, except, setOf, type Transaction } from '../../store';
import { dropDocuments, recordSharedDays } from '../../sync/upkeep/unveil';
import { loadAccesses, ONCE_SHARED_ITEMS, ROOTS } from '../../trust';

/** Where a note or notebook is: in which notebook, and in which shared one that puts it. */
export interface Home {
  notebookId: string | null;
  spaceId: string | null;
}

/** By id, the new homes of some items. */
export interface Homes {
  notes: Map<string, Home>;
  notebooks: Map<string, Home>;
}

/**
 * An item in a shared notebook has a place, which everyone sees, and no private parent. Any other has
 * a private parent alone: a note in its filing, and a notebook in itself. One that has a roster has it in
 * its filing too, where no editor can change it.
 */
export async function setHomes(tx: Transaction, { notes, notebooks }: Homes): Promise<void> {
  const homes = new Map([...notebooks, ...notes]);
  const placeOf = (id: string): Place | undefined => {
    const { spaceId, notebookId } = homes.get(id) ?? {};
    return spaceId ? { spaceId, notebookId: notebookId ?? spaceId } : undefined;
  };
  const privateParentOf = (id: string) =>
    placeOf(id) ? null : (homes.get(id)?.notebookId ?? null);
  const setPlace = (item: { place?: Place }, id: string) => {
    const place = placeOf(id);
    if (place) item.place = place;
    else delete item.place;
  };

  const placed = [...notes.keys()].filter(placeOf);
  const before = await loadAccesses(tx, placed);
  const entering = placed.filter((id) => before.get(id)?.spaceId !== placeOf(id)?.spaceId);
  if (entering.length > 0) {
    await recordSharedDays(tx, except(setOf(entering), ONCE_SHARED_ITEMS));
    await dropDocuments(tx, setOf(entering));
  }

  const roots = notebooks.size > 0 ? await tx.ids(among(setOf([...notebooks.keys()]), ROOTS)) : [];
  // Filings go first: a device that saw a place beside a private parent would move the item back out.
  await editFilings(tx, [...roots, ...notes.keys()], (filing, id) => {
    filing.notebookId = privateParentOf(noteIdOf(id));
  });
  await editItems(tx, 'notebook', [...notebooks.keys()], (notebook, id) => {
    notebook.parentId = privateParentOf(id);
    setPlace(notebook, id);
  });
  await editItems(tx, 'note', [...notes.keys()], setPlace);
}
