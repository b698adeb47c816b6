import type { Notebook } from '@shn/core';
import { createDragging } from '../ui/drag';
import type { Dragging } from '../ui/drag-types';

/** What can be dropped on a notebook or a tag. */
export type Dragged = { noteIds: string[] } | { notebook: Notebook };

export const dragging: Dragging<Dragged> = createDragging();
