import { nameInTagId, nameKey, type CountedTag, type Tag } from '@shn/core';
import { useLive } from '../core/hooks';

export function useTags(): CountedTag[] | undefined {
  return useLive({
    key: ['tags'],
    topics: ['tag', 'note', 'filing'],
    read: (core) => core.tags.list(),
  });
}

/** The tag that a place names. One that is named by its text stays, even when no note has it any more. */
export function useTag(id: string | undefined): Tag | undefined {
  const tags = useTags();
  const name = id && nameInTagId(id);
  if (!name) return tags?.find((tag) => tag.id === id);
  const key = nameKey(name);
  return tags?.find(({ title }) => nameKey(title) === key) ?? { id, title: name, group: null };
}

export function groupsOf(tags: Tag[]): string[] {
  return [...new Set(tags.flatMap(({ group }) => group ?? []))].sort((a, b) => a.localeCompare(b));
}
