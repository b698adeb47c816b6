import { noteIdOf, type Place } from '../../model';
import {
  among,
  editFilings,
  editItems,
  except,
  setOf,
  spaceOf,
  sql,
  type Transaction,
} from '../../store';
import { dropDocuments, dropOthersDays, recordSharedDays } from '../../sync/upkeep/unveil';
import { ONCE_SHARED_ITEMS, ROOTS } from '../../trust';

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
  if (homes.size === 0) return;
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

  const before = new Map(
    (
      await tx.all<{ id: string; spaceId: string | null }>(
        sql`SELECT id, ${spaceOf(sql`item.id`)} AS spaceId FROM ${setOf([...homes.keys()])} AS item`,
      )
    ).map(({ id, spaceId }) => [id, spaceId]),
  );
  const changesSpace = (id: string) => before.get(id) !== (placeOf(id)?.spaceId ?? null);
  const crossing = [...notes.keys()].filter(changesSpace);
  const entering = crossing.filter(placeOf);
  await dropOthersDays(
    tx,
    crossing.filter((id) => !placeOf(id)),
  );
  if (entering.length > 0) {
    await recordSharedDays(tx, except(setOf(entering), ONCE_SHARED_ITEMS));
    await dropDocuments(tx, setOf(entering));
  }

  const roots = notebooks.size > 0 ? await tx.ids(among(setOf([...notebooks.keys()]), ROOTS)) : [];
  // Filings go first: a device that saw a place beside a private parent would move the item back out.
  const filed = new Set([...roots, ...notes.keys()]);
  await editFilings(
    tx,
    [...[...notebooks.keys()].filter(changesSpace), ...filed],
    (filing, filingId) => {
      const id = noteIdOf(filingId);
      const spaceId = placeOf(id)?.spaceId;
      if (filed.has(id)) filing.notebookId = privateParentOf(id);
      if (changesSpace(id)) filing.movedInto = spaceId ? [spaceId] : [];
    },
  );
  await editItems(tx, 'notebook', [...notebooks.keys()], (notebook, id) => {
    notebook.parentId = privateParentOf(id);
    setPlace(notebook, id);
  });
  await editItems(tx, 'note', [...notes.keys()], setPlace);
}
