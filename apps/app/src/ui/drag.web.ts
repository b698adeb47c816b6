import { host } from '../platform/host';
import type { Dragging, ViewRef } from './drag-types';

type Listeners = Partial<
  Record<'dragstart' | 'dragover' | 'dragleave' | 'drop', (event: DragEvent) => void>
>;

/** Tells this window's drags from those of a file, or of another window. */
const OWN_TYPE = `application/x-shn-${Date.now()}`;

const listening =
  (listeners: Listeners): ViewRef =>
  (view) => {
    if (!(view instanceof HTMLElement) || !host.hasMouse) return undefined;
    const stop = new AbortController();
    if (listeners.dragstart) view.draggable = true;
    for (const [type, listener] of Object.entries(listeners))
      view.addEventListener(type, listener as EventListener, { signal: stop.signal });
    return () => stop.abort();
  };

export function createDragging<Load>(): Dragging<Load> {
  // A browser shows what is dragged only at the drop, and a target must know sooner.
  let carried: Load | undefined;
  return {
    source: (pickUp) =>
      listening({
        dragstart({ dataTransfer }) {
          carried = pickUp();
          // Firefox starts no drag without data.
          dataTransfer?.setData(OWN_TYPE, 'item');
        },
      }),
    target(target) {
      const accepted = ({ dataTransfer }: DragEvent) =>
        dataTransfer?.types.includes(OWN_TYPE) && carried && target.accepts(carried)
          ? carried
          : undefined;
      return listening({
        dragover(event) {
          if (!accepted(event)) return;
          event.preventDefault();
          target.onHover(true);
        },
        dragleave: () => target.onHover(false),
        drop(event) {
          const load = accepted(event);
          target.onHover(false);
          if (load) target.onDrop(load);
        },
      });
    },
  };
}
