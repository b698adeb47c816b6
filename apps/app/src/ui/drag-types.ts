/** A ref for a view. */
export type ViewRef = (view: object | null) => (() => void) | undefined;

export interface DropTarget<Load> {
  accepts(load: Load): boolean;
  /** Whether something that it accepts is over it. */
  onHover(isOver: boolean): void;
  onDrop(load: Load): void;
}

/** Carries things of one kind between views, with a mouse. Whatever a drop does is also in a menu. */
export interface Dragging<Load> {
  source(pickUp: () => Load): ViewRef;
  target(target: DropTarget<Load>): ViewRef;
}
