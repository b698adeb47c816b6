import type { Tag } from '@shn/core';
import { useLive } from '../core/hooks';

export function useTags(): (Tag & { noteCount: number })[] | undefined {
  return useLive({
    key: ['tags'],
    topics: ['tag', 'note', 'filing'],
    read: (core) => core.tags.list(),
  });
}

export function groupsOf(tags: Tag[]): string[] {
  return [...new Set(tags.flatMap(({ group }) => group ?? []))].sort((a, b) => a.localeCompare(b));
}
