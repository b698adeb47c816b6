import { useSyncExternalStore } from 'react';
import { useEssential } from '../core/hooks';
import { useIsWide } from '../theme/theme';
import { Workspace, type Layout } from './workspace';

export function useWorkspace(): Workspace {
  return useEssential({
    key: ['workspace'],
    topics: [],
    read: (core) => Workspace.open(core),
  });
}

/** The caller is drawn again only when what it picks has changed. */
export function useLayout<Part>(pick: (layout: Layout) => Part): Part {
  const { layout } = useWorkspace();
  return useSyncExternalStore(layout.subscribe, () => pick(layout.get()));
}

export function useIsTextOnly(): boolean {
  const isTextOnly = useLayout((layout) => layout.isTextOnly);
  return useIsWide() && isTextOnly;
}
