import type { SavedSearch } from '@shn/core';
import { useLive } from '../core/hooks';

const NONE: SavedSearch[] = [];

export function useSavedSearches(): SavedSearch[] {
  return (
    useLive({ key: ['searches'], topics: ['search'], read: (core) => core.search.saved() }) ?? NONE
  );
}
