// The only way into Yjs in the core. Get it through `loadLiveDocument`.
import { fromByteArray, toByteArray } from 'base64-js';
import { dequal } from 'dequal';
import { digest as sha256 } from 'lib0/hash/sha256';
import * as Y from 'yjs';
import { findDoubledCompletions } from '../completions';
import { changesBetween, type Change } from '../diff/changes';
import { findMends } from '../diff/weave';
import type { LiveState } from '../payloads';
import { withUnixLineEnds } from '../text';
import { FIRST_MENDER, readWeave } from './read-weave';

/**
 * A note's body as a document whose copies can be edited apart and always merge. States and updates
 * are base64.
 */
export class LiveDocument {
  private readonly doc = new Y.Doc();
  private readonly text = this.doc.getText('body');
  /** The encoded state, until the next change. */
  private state: string | null = null;
  private changes = 0;

  constructor(state?: string) {
    if (state && this.read(toBytes(state))) this.state = state;
    this.doc.on('afterTransaction', ({ beforeState, afterState, deleteSet }) => {
      if (deleteSet.clients.size > 0 || !dequal(beforeState, afterState)) this.changes++;
    });
  }

  /** A document with no past. */
  static of(body: string, salt: string): LiveDocument {
    const document = new LiveDocument();
    document.writeAs(writerFor(`text ${salt}`), () =>
      document.text.insert(0, withUnixLineEnds(body)),
    );
    document.salt(salt);
    return document;
  }

  /** The stored document, brought to `body` in case a script wrote that and left the document alone. */
  static open({ state }: LiveState, body: string): LiveDocument {
    const document = new LiveDocument(state);
    document.rewrite(body);
    return document;
  }

  /** The stored document, once the body has been edited from `before` to `after`. */
  static afterEdit(live: LiveState, before: string, after: string): LiveState {
    const document = LiveDocument.open(live, before);
    document.rewrite(after);
    return { id: live.id, state: document.encode() };
  }

  /** Merges two edits of `base` that have no document in common, by the rules of those that do. */
  static mergeBodies(base: string, mine: string, theirs: string): string {
    const [merged, other] = [LiveDocument.of(base, ''), new LiveDocument()];
    other.read(Y.encodeStateAsUpdate(merged.doc));
    merged.rewrite(mine);
    other.rewrite(theirs);
    merged.merge(other);
    return merged.body;
  }

  get body(): string {
    return this.text.toJSON();
  }

  /** The same for two copies exactly if they hold the same edits. */
  get fingerprint(): string {
    return fromByteArray(sha256(Y.encodeSnapshot(Y.snapshot(this.doc))));
  }

  encode(): string {
    return (this.state ??= fromByteArray(Y.encodeStateAsUpdate(this.doc)));
  }

  /** Runs `change`, and returns what it did as one update, if it did anything. */
  record(change: () => void): string | null {
    const updates: Uint8Array[] = [];
    const listener = (update: Uint8Array) => updates.push(update);
    this.doc.on('update', listener);
    change();
    this.doc.off('update', listener);
    return updates.length > 0 ? fromByteArray(Y.mergeUpdates(updates)) : null;
  }

  /** Takes an edit as it is. That is right for one that was made to the lines as they stand here. */
  apply(update: string): void {
    this.read(toBytes(update));
  }

  /** Takes in a copy that was edited apart, and mends the lines that both sides changed. */
  merge(other: LiveDocument): { isMended: boolean } {
    const [sides, before] = [[this.body, other.body], this.changes];
    const weave = this.doc.transact((transaction) => {
      this.read(Y.encodeStateAsUpdate(other.doc, Y.encodeStateVector(this.doc)));
      return readWeave(this.text, transaction, other.doc);
    });
    if (this.changes === before) return { isMended: false };
    const unmended = this.changes;
    this.write(findMends(weave), FIRST_MENDER);
    this.write(findDoubledCompletions(this.body, sides).map((span) => ({ ...span, insert: '' })));
    return { isMended: this.changes > unmended };
  }

  /** Edits the text into `body`, and says whether that changed it. */
  rewrite(body: string): boolean {
    const [before, after] = [this.body, withUnixLineEnds(body)];
    if (before !== after) this.write(changesBetween(before, after));
    return before !== after;
  }

  /**
   * A writer's number would confirm a guess at text that has been removed since, but for the salt
   * that it also derives from. A new salt leaves no trace of the one before.
   */
  salt(random: string): void {
    this.writeAs(writerFor(random), () => this.doc.getMap('salt').set('salt', random));
  }

  /** What is malformed adds nothing. It came from someone else, who must not stop this device's sync. */
  private read(update: Uint8Array): boolean {
    this.state = null;
    try {
      Y.applyUpdate(this.doc, update);
      return true;
    } catch {
      return false;
    }
  }

  /**
   * The writer's number derives from the state and the changes, so two devices that make the same
   * changes to the same state make them once.
   */
  private write(changes: Change[], firstWriter = 0): void {
    if (changes.length === 0) return;
    const before = this.body;
    const identity = [this.doc.getMap('salt').get('salt'), this.fingerprint, changes];
    this.writeAs(firstWriter + writerFor(JSON.stringify(identity)), () => {
      for (const { from, to, insert } of [...changes].reverse()) {
        const at = from + placeIn(before.slice(from, to));
        this.text.insert(at, insert);
        this.text.delete(at + insert.length, to - at);
        this.text.delete(from, at - from);
      }
    });
  }

  private writeAs(writer: number, change: () => void): void {
    const own = this.doc.clientID;
    this.doc.clientID = writer;
    this.state = null;
    this.doc.transact(change);
    this.doc.clientID = own;
  }
}

function writerFor(identity: string): number {
  const hash = sha256(new TextEncoder().encode(identity));
  return hash.subarray(0, 4).reduce((number, byte) => number * 256 + byte, 0);
}

/** Text that is not base64 gives no bytes, which are no update. */
function toBytes(base64: string): Uint8Array {
  return base64.length % 4 === 0 ? toByteArray(base64) : new Uint8Array();
}

/**
 * Where in `old` the text goes that replaces it. Inside a phrase, it stays between whatever others add
 * at the two ends. Inside several lines, it would join a line that they add there.
 */
function placeIn(old: string): number {
  const [first = ''] = old;
  return old.includes('\n') ? old.length : first.length;
}
