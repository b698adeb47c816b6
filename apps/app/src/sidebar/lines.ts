import { CONFLICTS_NOTEBOOK_ID, nameKey, parentsOf } from '@shn/core';
import type { CountedTag, Notebook, SavedSearch } from '@shn/core';
import { useMemo } from 'react';
import { useSettings } from '../core/hooks';
import { useNotebooks } from '../notebooks/queries';
import { useSavedSearches } from '../search/queries';
import { groupsOf, useTags } from '../tags/queries';

/** Undefined for a line that has nothing under it. */
export type Fold = 'collapsed' | 'expanded' | undefined;

/** One line of the sidebar's long part. Its fields keep their identity while it looks the same. */
export type Line = { id: string; fold?: Fold } & (
  | { kind: 'notebook'; notebook: Notebook; depth: number }
  | { kind: 'search'; saved: SavedSearch }
  | { kind: 'tag'; tag: CountedTag; label: string; depth: number }
  | { kind: 'heading'; of: 'notebooks.pinned' | 'search.saved' | 'tags.heading' | 'tags.unused' }
  | { kind: 'notebooks heading'; isEmpty: boolean }
  | { kind: 'group'; group: string }
);

export function useLines(shownTagId: string | undefined): Line[] {
  const { collapsedNotebookIds, pinnedNotebookIds, foldedLines } = useSettings();
  const notebooks = useNotebooks();
  const searches = useSavedSearches();
  const tags = useTags();
  return useMemo(() => {
    const folded = new Set(foldedLines);
    const section = (heading: Line, lines: Line[]): Line[] => {
      if (lines.length === 0) return heading.kind === 'notebooks heading' ? [heading] : [];
      const fold = foldOf(heading.id, folded);
      return [{ ...heading, fold }, ...(fold === 'collapsed' ? [] : lines)];
    };
    const isInUse = ({ id, noteCount }: CountedTag) => noteCount > 0 || id === shownTagId;
    const inGroup = (group: string | null) => (tags ?? []).filter((tag) => tag.group === group);
    const tagLines = (some: CountedTag[]) => nestedTagLines(some, folded);

    return [
      section(
        { kind: 'heading', id: 'pinned', of: 'notebooks.pinned' },
        pinnedLines(notebooks ?? [], pinnedNotebookIds),
      ),
      section(
        { kind: 'notebooks heading', id: 'notebooks', isEmpty: notebooks?.length === 0 },
        notebookLines(notebooks ?? [], new Set(collapsedNotebookIds)),
      ),
      section(
        { kind: 'heading', id: 'searches', of: 'search.saved' },
        searches.map((saved) => ({ kind: 'search', id: saved.id, saved })),
      ),
      section(
        { kind: 'heading', id: 'tags', of: 'tags.heading' },
        tagLines(inGroup(null).filter(isInUse)),
      ),
      ...groupsOf(tags ?? []).map((group) =>
        section({ kind: 'group', id: `group ${group}`, group }, tagLines(inGroup(group))),
      ),
      section(
        { kind: 'heading', id: 'unused tags', of: 'tags.unused' },
        tagLines(inGroup(null).filter((tag) => !isInUse(tag))),
      ),
    ].flat();
  }, [notebooks, collapsedNotebookIds, pinnedNotebookIds, foldedLines, searches, tags, shownTagId]);
}

const foldOf = (id: string, folded: Set<string>): Fold =>
  folded.has(id) ? 'collapsed' : 'expanded';

function pinnedLines(notebooks: Notebook[], pinnedIds: string[]): Line[] {
  return notebooks
    .filter(({ id }) => pinnedIds.includes(id))
    .map((notebook) => ({ kind: 'notebook', id: `pinned ${notebook.id}`, notebook, depth: 0 }));
}

/** Those that no collapsed notebook hides. Conflicts goes once it is empty. */
function notebookLines(notebooks: Notebook[], collapsed: Set<string>): Line[] {
  const parents = new Set(notebooks.map(({ parentId }) => parentId));
  const hidden = new Set<string>();
  for (const { id, parentId } of notebooks) {
    if (parentId && (collapsed.has(parentId) || hidden.has(parentId))) hidden.add(id);
  }
  return notebooks
    .filter(({ id }) => !hidden.has(id))
    .filter(({ id, noteCount }) => id !== CONFLICTS_NOTEBOOK_ID || noteCount > 0 || parents.has(id))
    .map((notebook) => {
      const { id, path } = notebook;
      const fold = parents.has(id) ? foldOf(id, collapsed) : undefined;
      return { kind: 'notebook', id, notebook, depth: path.length - 1, fold };
    });
}

/** Under a parent, a tag shows only the rest of its name. */
function nestedTagLines(tags: CountedTag[], folded: Set<string>): Line[] {
  const idByKey = new Map(tags.map(({ id, title }) => [nameKey(title), id]));
  const idOf = (title: string) => idByKey.get(nameKey(title)) ?? '';
  const placed = tags.map((tag) => ({ tag, parents: parentsOf(tag.title).filter(idOf) }));
  const parentIds = new Set(placed.flatMap(({ parents }) => parents.map(idOf)));
  return placed
    .filter(({ parents }) => !parents.some((parent) => folded.has(idOf(parent))))
    .map(({ tag, parents }) => ({
      kind: 'tag',
      id: tag.id,
      tag,
      label: tag.title.slice((parents.at(-1)?.length ?? -1) + 1),
      depth: parents.length,
      fold: parentIds.has(tag.id) ? foldOf(tag.id, folded) : undefined,
    }));
}
