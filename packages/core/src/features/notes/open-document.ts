import { createNanoEvents } from 'nanoevents';
import type { LiveState, Stop } from '../../model';
import type { LiveDocument } from '../../model/document/document';
import { mergeInto, type Text } from '../../model/merge/text';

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

  /** Takes in a peer's whole copy, which may have been edited apart. */
  mergePeer(state: string): void {
    this.merging('peer', () => this.content.merge(new this.Document(state)).isMended);
  }

  /** Takes in a stored version that has replaced `base`. */
  mergeStored(base: Text, stored: Text): void {
    this.merging('store', () => mergeInto(this.content, base, stored, this.Document) === 'mended');
  }

  rewrite(body: string): void {
    this.announce(
      this.content.record(() => this.content.rewrite(body)),
      'app',
    );
  }

  onUpdate(listener: (update: DocumentUpdate) => void): Stop {
    return this.events.on('update', listener);
  }

  private merging(source: Origin, mends: () => boolean): void {
    let origin = source;
    const update = this.content.record(() => {
      if (mends()) origin = 'mend';
    });
    this.announce(update, origin);
  }

  private announce(update: string | null, origin: Origin): void {
    if (!update) return;
    const before = this.text;
    this.text = this.content.body;
    this.events.emit('update', { update, origin, before, after: this.text });
  }
}
