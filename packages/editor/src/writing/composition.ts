import { type EditorView, ViewPlugin } from '@codemirror/view';

/** CodeMirror reads the last of a composition from the DOM shortly after the event. */
const COMPOSITION_SETTLES_MS = 60;

class Queue {
  private waiting: (() => void)[] = [];
  private timer: number | undefined;

  constructor(private readonly view: EditorView) {}

  add(work: () => void): void {
    this.waiting.push(work);
    this.run();
  }

  destroy(): void {
    clearTimeout(this.timer);
  }

  private run(): void {
    clearTimeout(this.timer);
    if (this.view.compositionStarted)
      this.timer = window.setTimeout(() => this.run(), COMPOSITION_SETTLES_MS);
    else for (const work of this.waiting.splice(0)) work();
  }
}

export const compositionQueue = ViewPlugin.fromClass(Queue);

/** A change from elsewhere would break an IME composition, so it waits its turn. */
export function whenNotComposing(view: EditorView, work: () => void): void {
  view.plugin(compositionQueue)?.add(work);
}
