import type { Notebook } from '@shn/core';
import { useLive } from '../core/hooks';

export function useNotebooks(): Notebook[] | undefined {
  return useLive({
    key: ['notebooks'],
    topics: ['notebook', 'note', 'filing'],
    read: (core) => core.notebooks.list(),
  });
}

/** Why no note can be started in this notebook. Null if one can, or if there is no id. */
export function useWhyClosed(id: string | undefined): 'missing' | 'read-only' | null {
  const notebooks = useNotebooks();
  if (!id || !notebooks) return null;
  const notebook = notebooks.find((it) => it.id === id);
  if (!notebook) return 'missing';
  return notebook.role === 'read' ? 'read-only' : null;
}
