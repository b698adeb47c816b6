import type { NoteSummary, SavedSearch } from '@shn/core';
import { useLive } from '../core/hooks';

export function useSavedSearches(): SavedSearch[] {
  return (
    useLive({ key: ['searches'], topics: ['search'], read: (core) => core.search.saved() }) ?? []
  );
}

/** The passage that a search found, or else the note's start. Only rows in view ask for it. */
export function useExcerpt({ id, snippet }: NoteSummary, typed: string): string {
  const found = useLive(
    {
      key: ['excerpt', id, typed],
      topics: ['note'],
      read: async (core) => ({ id, text: await core.search.excerpt(id, typed) }),
    },
    { keepPrevious: true },
  );
  return (found?.id === id ? found.text : null) ?? snippet;
}
