import type { NoteScope, NoteSort, NoteSummary, Topic } from '@shn/core';
import { useLive, type LiveQuery } from '../core/hooks';

const PAGE_SIZE = 100;
const LIST_TOPICS: Topic[] = ['note', 'filing', 'notebook', 'tag'];

export function useNoteCount(scope: NoteScope): number | undefined {
  const read: LiveQuery<number>['read'] = (core) => core.notes.count(scope);
  return useLive(
    { key: ['count', scope], topics: LIST_TOPICS, read },
    { keepPrevious: scope.kind === 'search' },
  );
}

/** One row of a list. Rows share pages, so only the pages in view are loaded and kept fresh. */
export function useNoteAt(
  scope: NoteScope,
  sort: NoteSort,
  index: number,
): NoteSummary | undefined {
  const offset = index - (index % PAGE_SIZE);
  const page = useLive(
    {
      key: ['notes', scope, sort, offset],
      topics: [...LIST_TOPICS, 'sync', 'account'],
      read: async (core) => ({
        offset,
        notes: await core.notes.list({ scope, sort, offset, limit: PAGE_SIZE }),
      }),
    },
    { keepPrevious: scope.kind === 'search' },
  );
  return page?.notes[index - page.offset];
}
