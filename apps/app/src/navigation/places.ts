import type { NoteScope } from '@shn/core';
import { router, useNavigationContainerRef } from 'expo-router';

/** Where the user is, as it stands in the address. Nothing set means all notes. */
export type Place = {
  notebook?: string;
  tag?: string;
  view?: 'unfiled' | 'shared' | 'archive' | 'trash';
  /** The query of a saved search. */
  search?: string;
  /** The open note. */
  id?: string;
  /** Where in it to open. */
  heading?: string;
  /** The search that found it, whose terms it marks. */
  found?: string;
  /** The day that it was opened as the note of. */
  day?: string;
  /** Each new value puts the cursor in the search field. */
  seek?: string;
  /** While the note is shown as slides, the number of the one in view. */
  slides?: string;
  /** Puts the cursor back in the text, for someone who has switched to it at a desk. */
  resumed?: string;
  /** Set on a note that was just created. */
  fresh?: string;
};

export function scopeOf({ notebook, tag, view, search }: Place): NoteScope {
  if (search) return { kind: 'search', text: search };
  if (notebook) return { kind: 'notebook', id: notebook };
  if (tag) return { kind: 'tag', id: tag };
  // The address may hold anything.
  return { kind: view && ['unfiled', 'shared', 'archive', 'trash'].includes(view) ? view : 'all' };
}

/** The list alone, without the note that is open beside it. */
export function listOf({ notebook, tag, view, search }: Place): Place {
  return {
    ...(notebook && { notebook }),
    ...(tag && { tag }),
    ...(view && { view }),
    ...(search && { search }),
  };
}

export function showList(place: Place): void {
  router.dismissTo({ pathname: '/', params: listOf(place) });
}

/** Goes back, or to the list when the app was entered at this screen. */
export function goBack(place: Place = {}): void {
  if (router.canGoBack()) router.back();
  else router.replace({ pathname: '/', params: listOf(place) });
}

/** Opens a note from a list, in place of any that is open. */
export function useShowNote(): (place: Place & { id: string }) => void {
  // Asked at the press: `usePathname` would redraw the caller at every step that the user takes.
  const navigation = useNavigationContainerRef() as {
    getCurrentRoute(): { name: string } | undefined;
  };
  return (params) => {
    const route = navigation.getCurrentRoute();
    router[route?.name === 'note' ? 'replace' : 'push']({ pathname: '/note', params });
  };
}

/** Opens a note from within another, which Back returns to. */
export function followToNote(from: Place, id: string, heading?: string): void {
  router.push({ pathname: '/note', params: { ...listOf(from), id, ...(heading && { heading }) } });
}

export function showAboutNote(
  pathname: '/history' | '/graph' | '/conflict',
  from: Place,
  id: string,
): void {
  router.push({ pathname, params: { ...listOf(from), id } });
}

/** Shows the board of a note, or of a tag group. */
export function showBoard(params: { id: string } | { group: string }): void {
  router.push({ pathname: '/board', params });
}
