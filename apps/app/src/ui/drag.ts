import type { Dragging } from './drag-types';

const nothing = () => undefined;

/** On a phone, holding a row selects it or opens its menu. */
export function createDragging<Load>(): Dragging<Load> {
  return { source: () => nothing, target: () => nothing };
}
