import { Annotation, type Extension, Transaction } from '@codemirror/state';
import { EditorView, ViewPlugin } from '@codemirror/view';
import { changeBetween } from '@shn/markdown';
import type { BodyOffer, EditorHost } from '../contract';

/** Marks a change that came from elsewhere, with the id of its offer. */
const followedOffer = Annotation.define<number>();

/** CodeMirror reads the last of a composition from the DOM shortly after the event. */
const COMPOSITION_SETTLES_MS = 60;

class OfferQueue {
  private waiting: BodyOffer[] = [];
  private timer: number | undefined;

  constructor(private readonly view: EditorView) {}

  add(offer: BodyOffer): void {
    this.waiting.push(offer);
    this.follow();
  }

  destroy(): void {
    clearTimeout(this.timer);
  }

  private follow(): void {
    clearTimeout(this.timer);
    if (this.view.compositionStarted) {
      this.timer = window.setTimeout(() => this.follow(), COMPOSITION_SETTLES_MS);
      return;
    }
    for (const { id, replaces, body } of this.waiting.splice(0)) {
      const { state } = this.view;
      if (!state.doc.eq(state.toText(replaces))) continue;
      this.view.dispatch({
        changes: changeBetween(state.doc.toString(), state.toText(body).toString()),
        annotations: [
          followedOffer.of(id),
          Transaction.addToHistory.of(false),
          Transaction.remote.of(true),
        ],
      });
    }
  }
}

const offerQueue = ViewPlugin.fromClass(OfferQueue);

/** Reports the user's changes, and the offers that were taken, in order. */
export function bodySync(host: EditorHost): Extension {
  return [
    offerQueue,
    EditorView.updateListener.of(({ transactions }) => {
      for (const transaction of transactions) {
        const offerId = transaction.annotation(followedOffer);
        if (offerId !== undefined) host.onFollow(offerId);
        else if (transaction.docChanged) host.onChange(transaction.newDoc.toString());
      }
    }),
  ];
}

export function offerBody(view: EditorView, offer: BodyOffer): void {
  view.plugin(offerQueue)?.add(offer);
}
