import { type ChangeSpec, type Extension, type Text, Transaction } from '@codemirror/state';
import { type EditorView, ViewPlugin, type ViewUpdate } from '@codemirror/view';
import { fromBase64, toBase64 } from 'lib0/buffer';
import * as Y from 'yjs';
import type { LiveHost, LiveNews, LivePeer } from '../contract';
import { whenNotComposing } from '../writing/composition';
import { peerCursors, placeCursors, type PlacedCursor } from './cursors';

const TYPED = 'typed';

const splitsCharacter = (text: Text, position: number) =>
  /^[\udc00-\udfff]/.test(text.sliceString(position, position + 1));

/**
 * The editor's copy of a live note's document, which always holds the text on screen. Others' edits
 * stay out of the history, so undo takes back only the user's own.
 */
export class Replica {
  private readonly doc = new Y.Doc();
  private readonly text = this.doc.getText('body');
  private peers: LivePeer[] = [];

  constructor(
    state: string,
    private readonly host: LiveHost,
  ) {
    Y.applyUpdate(this.doc, fromBase64(state));
    this.doc.on('update', (update: Uint8Array, origin: unknown) => {
      if (origin === TYPED) host.onLiveUpdate(toBase64(update));
    });
  }

  get body(): string {
    return this.text.toJSON();
  }

  get extension(): Extension {
    return [peerCursors, ViewPlugin.define(() => ({ update: (update) => this.follow(update) }))];
  }

  receive(view: EditorView, { update, peers }: LiveNews): void {
    whenNotComposing(view, () => {
      this.peers = peers ?? this.peers;
      view.dispatch({
        changes: update ? this.apply(update) : [],
        effects: placeCursors.of(this.peers.flatMap((peer) => this.place(peer))),
        annotations: [Transaction.addToHistory.of(false), Transaction.remote.of(true)],
        filter: false,
      });
    });
  }

  /** Records a change that the user made on screen. */
  type(transaction: Transaction): void {
    this.doc.transact(() => this.record(transaction), TYPED);
  }

  /** Takes in someone else's edit, and returns the changes that the screen needs. */
  apply(update: string): ChangeSpec[] {
    const changes: ChangeSpec[] = [];
    const collect = ({ delta }: Y.YTextEvent) => {
      let from = 0;
      for (const { retain = 0, delete: removed = 0, insert } of delta) {
        if (typeof insert === 'string') changes.push({ from, insert });
        if (removed) changes.push({ from, to: from + removed });
        from += retain + removed;
      }
    };
    this.text.observe(collect);
    Y.applyUpdate(this.doc, fromBase64(update));
    this.text.unobserve(collect);
    return changes;
  }

  private follow(update: ViewUpdate): void {
    const { transactions, state, view } = update;
    const own = transactions.filter((it) => it.docChanged && !it.annotation(Transaction.remote));
    for (const transaction of own) this.type(transaction);
    if (own.length === 0 && !update.selectionSet && !update.focusChanged) return;
    const { anchor, head } = state.selection.main;
    const encode = (index: number) =>
      toBase64(Y.encodeRelativePosition(Y.createRelativePositionFromTypeIndex(this.text, index)));
    this.host.onCursor(view.hasFocus ? { anchor: encode(anchor), head: encode(head) } : null);
  }

  private record({ changes, startState: { doc: before }, newDoc: after }: Transaction): void {
    changes.iterChanges((fromA, toA, fromB, toB) => {
      // Yjs spoils a character that is cut in two, as by a change from one emoji to another.
      const lead = Number(splitsCharacter(before, fromA) || splitsCharacter(after, fromB));
      const trail = Number(splitsCharacter(before, toA));
      this.text.delete(fromB - lead, toA - fromA + lead + trail);
      this.text.insert(fromB - lead, after.sliceString(fromB - lead, toB + trail));
    });
  }

  /** A cursor in text that has yet to arrive, or one that is malformed, is not shown. */
  private place({ email, name, cursor }: LivePeer): PlacedCursor[] {
    const indexOf = (position: string) => {
      const relative = Y.decodeRelativePosition(fromBase64(position));
      const found = Y.createAbsolutePositionFromRelativePosition(relative, this.doc);
      return found?.type === this.text ? found.index : null;
    };
    try {
      const [anchor, head] = cursor ? [indexOf(cursor.anchor), indexOf(cursor.head)] : [null, null];
      return anchor === null || head === null ? [] : [{ email, name, anchor, head }];
    } catch {
      return [];
    }
  }
}
