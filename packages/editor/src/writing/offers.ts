import { Annotation, type Extension, Transaction } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { changeBetween } from '@shn/markdown';
import type { BodyOffer, EditorHost } from '../contract';
import { whenNotComposing } from './composition';

/** Marks a change that came from elsewhere, with the id of its offer. */
const followedOffer = Annotation.define<number>();

/** Reports the user's changes, and the offers that were taken, in order. */
export function bodySync(host: EditorHost): Extension {
  return EditorView.updateListener.of(({ transactions }) => {
    for (const transaction of transactions) {
      const offerId = transaction.annotation(followedOffer);
      if (offerId !== undefined) host.onFollow(offerId, transaction.newDoc.toString());
      else if (transaction.docChanged) host.onChange(transaction.newDoc.toString());
    }
  });
}

export function offerBody(view: EditorView, { id, replaces, body }: BodyOffer): void {
  whenNotComposing(view, () => {
    const { state } = view;
    if (!state.doc.eq(state.toText(replaces))) return;
    view.dispatch({
      changes: changeBetween(state.doc.toString(), state.toText(body).toString()),
      annotations: [
        followedOffer.of(id),
        Transaction.addToHistory.of(false),
        Transaction.remote.of(true),
      ],
    });
  });
}
