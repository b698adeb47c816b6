import { CONFLICTS_NOTEBOOK_ID, nameKey, parentsOf } from '@shn/core';
import type { CountedTag, Notebook, SavedSearch } from '@shn/core';
import { useMemo } from 'react';
import { useSettings } from '../core/hooks';
import { useNotebooks } from '../notebooks/queries';
import { useSavedSearches } from '../search/queries';
import { groupsOf, useTags } from '../tags/queries';

/** One line of the sidebar's long part. Its fields keep their identity while it looks the same. */
export type Line = { id: string } & (
  | { kind: 'notebook'; notebook: Notebook; fold?: 'collapsed' | 'expanded' }
  | { kind: 'search'; saved: SavedSearch }
  | { kind: 'tag'; tag: CountedTag; label: string; depth: number }
  | { kind: 'heading'; of: 'search.saved' | 'tags.heading' }
  | { kind: 'group'; group: string }
);

export function useLines(shownTagId: string | undefined): Line[] {
  const { collapsedNotebookIds } = useSettings();
  const notebooks = useNotebooks();
  const searches = useSavedSearches();
  const tags = useTags();
  return useMemo(
    () => [
      ...notebookLines(notebooks ?? [], collapsedNotebookIds),
      ...searchLines(searches),
      ...tagLines(tags ?? [], shownTagId),
    ],
    [notebooks, collapsedNotebookIds, searches, tags, shownTagId],
  );
}

/** Those that no collapsed notebook hides. Conflicts goes once it is empty. */
function notebookLines(notebooks: Notebook[], collapsedIds: string[]): Line[] {
  const collapsed = new Set(collapsedIds);
  const parents = new Set(notebooks.map(({ parentId }) => parentId));
  const hidden = new Set<string>();
  for (const { id, parentId } of notebooks) {
    if (parentId && (collapsed.has(parentId) || hidden.has(parentId))) hidden.add(id);
  }
  return notebooks
    .filter(({ id }) => !hidden.has(id))
    .filter(({ id, noteCount }) => id !== CONFLICTS_NOTEBOOK_ID || noteCount > 0 || parents.has(id))
    .map((notebook) => {
      const { id } = notebook;
      const fold = parents.has(id) ? (collapsed.has(id) ? 'collapsed' : 'expanded') : undefined;
      return { kind: 'notebook', id, notebook, fold };
    });
}

function searchLines(searches: SavedSearch[]): Line[] {
  return under(
    { kind: 'heading', id: 'searches', of: 'search.saved' },
    searches.map((saved) => ({
      kind: 'search',
      id: saved.id,
      saved,
    })),
  );
}

/** The tags that are in use or shown, and then each group with all of its own. */
function tagLines(all: CountedTag[], shownId: string | undefined): Line[] {
  const tags = all.filter(({ id, noteCount, group }) => noteCount > 0 || !!group || id === shownId);
  return [null, ...groupsOf(tags)].flatMap((group) =>
    under(
      group === null
        ? { kind: 'heading', id: 'tags', of: 'tags.heading' }
        : { kind: 'group', id: `group ${group}`, group },
      nestedLines(tags.filter((tag) => tag.group === group)),
    ),
  );
}

/** Under a parent, a tag shows only the rest of its name. */
function nestedLines(tags: CountedTag[]): Line[] {
  const keys = new Set(tags.map(({ title }) => nameKey(title)));
  return tags.map((tag) => {
    const parents = parentsOf(tag.title).filter((parent) => keys.has(nameKey(parent)));
    const label = tag.title.slice((parents.at(-1)?.length ?? -1) + 1);
    return { kind: 'tag', id: tag.id, tag, label, depth: parents.length };
  });
}

const under = (heading: Line, lines: Line[]) => (lines.length > 0 ? [heading, ...lines] : []);
