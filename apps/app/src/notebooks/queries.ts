import type { Notebook } from '@shn/core';
import { useLive } from '../core/hooks';

export function useNotebooks(): Notebook[] | undefined {
  return useLive({
    key: ['notebooks'],
    topics: ['notebook', 'note', 'filing'],
    read: (core) => core.notebooks.list(),
  });
}
