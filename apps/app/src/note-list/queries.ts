import type { Core, NoteScope, NoteSort, NoteSummary, Topic } from '@shn/core';
import { useLive, useReadAhead, useSettings, type LiveQuery } from '../core/hooks';

const LIST_TOPICS: Topic[] = ['note', 'filing', 'notebook', 'tag'];

export function useNoteCount(scope: NoteScope): number | undefined {
  const read: LiveQuery<number>['read'] = (core) => core.notes.count(scope);
  return useLive({ key: ['count', scope], topics: LIST_TOPICS, read });
}

export interface Listing {
  scope: NoteScope;
  sort: NoteSort;
}

/** A search's pages are short, since each of its rows needs the note's text. */
export const pageSizeOf = ({ scope }: Listing): number => (scope.kind === 'search' ? 30 : 100);

/** In a search, each snippet is the passage that was found, if there is one. */
async function readNotes(core: Core, listing: Listing, offset: number) {
  const notes = await core.notes.list({ ...listing, offset, limit: pageSizeOf(listing) });
  if (listing.scope.kind !== 'search') return notes;
  const ids = notes.map(({ id }) => id);
  const excerpts = await core.search.excerpts(ids, listing.scope.text);
  return notes.map((note) => ({ ...note, snippet: excerpts.get(note.id) ?? note.snippet }));
}

/** The first page brings the count, so that a list is drawn once, with both. */
function pageAt(listing: Listing, offset: number) {
  return {
    key: ['notes', listing, offset],
    topics: [...LIST_TOPICS, 'sync', 'files', 'account'],
    async read(core) {
      const [notes, count] = await Promise.all([
        readNotes(core, listing, offset),
        offset === 0 ? core.notes.count(listing.scope) : 0,
      ]);
      return { listing, notes, count };
    },
  } satisfies LiveQuery<unknown>;
}

/** The list that is ready to be drawn, which is the one before until this scope's has been read. */
export function useList(scope: NoteScope): { listing: Listing; count: number } | undefined {
  return useLive(pageAt({ scope, sort: useSettings().sort }, 0), { keepPrevious: true });
}

/** Starts reading a list before it is drawn. Reads take turns, so it is then not behind others. */
export function useListAhead(scope: NoteScope): void {
  useReadAhead(pageAt({ scope, sort: useSettings().sort }, 0));
}

/** One row of a list. Rows share pages, so only the pages in view are loaded and kept fresh. */
export function useNoteAt(listing: Listing, index: number): NoteSummary | undefined {
  const size = pageSizeOf(listing);
  const [offset, inPage] = [index - (index % size), index % size];
  const page = useLive(pageAt(listing, offset));
  // Scrolling then never waits for the nearer of the pages beside it.
  useReadAhead(pageAt(listing, inPage < size / 2 ? Math.max(0, offset - size) : offset + size));
  return page?.notes[inPage];
}
