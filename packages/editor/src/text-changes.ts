// Carries the editor's text out of a web view as changes. The receiver holds a copy that only the
// sender writes to, so nothing that happens to the note meanwhile can move a change's positions.
import { changeBetween } from '@shn/markdown/text';

/** `length` is that of the text after the change. */
export type TextUpdate = { version: number } & (
  { from: number; to: number; insert: string; length: number } | { whole: string }
);

/** CodeMirror turns every line end into `\n` as it loads a text. */
export const asShown = (text: string): string => text.replace(/\r\n?/g, '\n');

export class TextSender {
  /** Counts the updates that have been made. */
  version = 0;
  private text: string;
  private lastWhole = 0;

  constructor(loaded: string) {
    this.text = asShown(loaded);
  }

  changeTo(text: string): TextUpdate {
    const change = changeBetween(this.text, text);
    this.text = text;
    return { version: ++this.version, ...change, length: text.length };
  }

  /** For a receiver that could not follow at this version. Null if the text has been sent since. */
  repair(failedVersion: number): TextUpdate | null {
    if (failedVersion < this.lastWhole) return null;
    this.lastWhole = ++this.version;
    return { version: this.version, whole: this.text };
  }
}

export class TextReceiver {
  /** Of the last update that was applied. */
  version = 0;
  private text: string;

  constructor(loaded: string) {
    this.text = asShown(loaded);
  }

  /** The sender's text; or null, with nothing changed, if the update was made for another text. */
  apply(update: TextUpdate): string | null {
    const text =
      'whole' in update
        ? update.whole
        : this.text.slice(0, update.from) + update.insert + this.text.slice(update.to);
    const fits =
      'whole' in update || (update.version === this.version + 1 && update.length === text.length);
    if (!fits) return null;
    this.version = update.version;
    return (this.text = text);
  }
}
