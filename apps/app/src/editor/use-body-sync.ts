import type { NoteDraft, NotePayload } from '@shn/core';
import type { BodyOffer } from '@shn/editor/contract';
import { useEffect, useRef, useState } from 'react';
import type { EditorPageProps } from './page/bridge';

type BodySync = Pick<EditorPageProps, 'load' | 'onChange' | 'onFollow' | 'offer'>;

/** Keeps the draft and the editor's text in step, in both directions. */
export function useBodySync(draft: NoteDraft): BodySync {
  const [offer, setOffer] = useState<BodyOffer | null>(null);
  // The editor may take an offer after a newer one has been made.
  const offered = useRef(new Map<number, NotePayload>());

  useEffect(() => {
    let last: { id: number; version: NotePayload | null } = { id: 0, version: null };
    const offerIncoming = () => {
      const { incoming: version, text } = draft.getState();
      if (version === last.version) return;
      last = { id: last.id + 1, version };
      if (version) offered.current.set(last.id, version);
      setOffer(version && { id: last.id, replaces: text.body, body: version.body });
    };
    offerIncoming();
    return draft.subscribe(offerIncoming);
  }, [draft]);

  return {
    offer,
    load: () => Promise.resolve(draft.getState().text.body),
    onChange: (body) => draft.edit({ body }),
    onFollow(offerId) {
      const version = offered.current.get(offerId);
      for (const id of offered.current.keys()) if (id <= offerId) offered.current.delete(id);
      if (version) draft.follow(version);
    },
  };
}
