import type { NoteDraft } from '@shn/core';
import { Trail } from '@shn/editor/trail';
import { useEffect, useRef, useState } from 'react';
import type { EditorPageProps } from './page/bridge';

const MOST_NOTES = 20;

/** By note, the one edited longest ago first. They hold removed text, so they are never stored. */
const trails = new Map<string, Trail>();

function remember(noteId: string, trail: Trail): void {
  trails.delete(noteId);
  trails.set(noteId, trail);
  for (const id of [...trails.keys()].slice(0, -MOST_NOTES)) trails.delete(id);
}

type Reports = Pick<EditorPageProps, 'onChange' | 'onLiveUpdate'>;

/**
 * Carries Undo from one editor of a note to the next, unless the text has changed in between.
 * What the draft takes in through `reports` is the user's own doing, and all else is not.
 */
export function useTrail(
  draft: NoteDraft,
  reports: Reports,
): Reports & Pick<EditorPageProps, 'loadPast'> {
  const [trail] = useState(() => {
    const { noteId, text } = draft.getState();
    const kept = trails.get(noteId);
    return kept?.leadsTo(text.body) ? kept : new Trail(text.body);
  });
  const isOwn = useRef(false);
  useEffect(() => {
    const follow = () => trail.follow(draft.getState().text.body, isOwn.current, Date.now());
    follow();
    return draft.subscribe(follow);
  }, [draft, trail]);

  function asOwn(report: () => void) {
    isOwn.current = true;
    try {
      report();
    } finally {
      isOwn.current = false;
    }
    remember(draft.getState().noteId, trail);
  }

  return {
    loadPast: () => Promise.resolve(trail.past),
    onChange: (body) => asOwn(() => reports.onChange(body)),
    onLiveUpdate: (update) => asOwn(() => reports.onLiveUpdate(update)),
  };
}
