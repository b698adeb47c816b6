import { createNanoEvents } from 'nanoevents';
import type { LiveState } from '../model/payloads';
import type { Stop } from '../ports';
import type { LiveDocument } from './document';

/**
 * `editor` and `app` are this device's own edits, which it must save and pass on. `mend` is a
 * merge of another copy that had to be mended, which only the others in the room need to hear of.
 */
export type Origin = 'editor' | 'app' | 'mend' | 'peer' | 'store';

export const isTyped = (origin: Origin): boolean => origin === 'editor' || origin === 'app';

/** `before` and `after` are the whole text. */
export interface DocumentUpdate {
  update: string;
  origin: Origin;
  before: string;
  after: string;
}

/** The document of an open note, where the editor's, the peers' and the stored edits meet. */
export class OpenDocument {
  private readonly events = createNanoEvents<{ update: (update: DocumentUpdate) => void }>();
  private text: string;
  /** Whether another device has it open too. */
  hasCompany = false;

  constructor(
    readonly id: string,
    readonly content: LiveDocument,
    private readonly Document: typeof LiveDocument,
  ) {
    this.text = content.body;
  }

  get body(): string {
    return this.text;
  }

  get state(): LiveState {
    return { id: this.id, state: this.content.encode() };
  }

  apply(update: string, origin: Origin): void {
    this.announce(
      this.content.record(() => this.content.apply(update)),
      origin,
    );
  }

  /** Takes in a whole copy that may have been edited apart, with the body that a script gave it, if any. */
  merge(state: string, origin: Origin, body?: string): void {
    const other = new this.Document(state);
    if (body !== undefined) other.rewrite(body);
    let from = origin;
    const update = this.content.record(() => {
      if (this.content.merge(other).isMended) from = 'mend';
    });
    this.announce(update, from);
  }

  /** Takes in a stored edit that was made without a document. */
  mergeEdit(before: string, after: string): void {
    this.rewrite(this.Document.mergeBodies(before, this.text, after), 'store');
  }

  rewrite(body: string, origin: Origin = 'app'): void {
    this.announce(
      this.content.record(() => this.content.rewrite(body)),
      origin,
    );
  }

  onUpdate(listener: (update: DocumentUpdate) => void): Stop {
    return this.events.on('update', listener);
  }

  private announce(update: string | null, origin: Origin): void {
    if (!update) return;
    const before = this.text;
    this.text = this.content.body;
    this.events.emit('update', { update, origin, before, after: this.text });
  }
}
