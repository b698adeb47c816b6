import { createNanoEvents } from 'nanoevents';
import type { LiveState } from '../model/payloads';
import type { Stop } from '../ports';
import type { LiveDocument } from './document';

/** `editor` and `app` are this device's own edits, which it must save and pass on. */
export type Origin = 'editor' | 'app' | 'peer' | 'store';

export const isOwn = (origin: Origin): boolean => origin === 'editor' || origin === 'app';

/** The document of an open note, where the editor's, the peers' and the stored edits meet. */
export class OpenDocument {
  private readonly events = createNanoEvents<{ update: (update: string, from: Origin) => void }>();

  constructor(
    readonly id: string,
    readonly content: LiveDocument,
  ) {}

  get state(): LiveState {
    return { id: this.id, state: this.content.encode() };
  }

  apply(update: string, origin: Origin): void {
    this.announce(this.content.apply(update), origin);
  }

  rewrite(body: string): void {
    this.announce(this.content.rewrite(body), 'app');
  }

  onUpdate(listener: (update: string, origin: Origin) => void): Stop {
    return this.events.on('update', listener);
  }

  private announce(update: string | null, origin: Origin): void {
    if (update) this.events.emit('update', update, origin);
  }
}
