import type { NoteDraft } from '@shn/core';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useAttempt } from '../actions/use-attempt';
import { useCore } from '../core/hooks';
import { host } from '../platform/host';

interface Renaming {
  type: (title: string) => void;
  /** Also happens when the note or the app is left. */
  finish: () => void;
}

/** Edits a note's title, and has the links to it follow once the typing is over. */
export function useRenaming(draft: NoteDraft): Renaming {
  const { links } = useCore();
  const { attemptAlways } = useAttempt();
  const before = useRef<{ noteId: string; title: string }>(null);

  const finish = () => {
    const old = before.current;
    before.current = null;
    if (!old?.title) return;
    attemptAlways(async () => {
      if (await draft.flush()) await links.followRename(old.noteId, old.title);
      else before.current = old;
    });
  };
  const leave = useEffectEvent(finish);
  useEffect(() => {
    const stop = host.onLeave(() => leave());
    return () => {
      stop();
      leave();
    };
  }, []);

  return {
    finish,
    type(title) {
      const { noteId, text } = draft.getState();
      before.current ??= { noteId, title: text.title };
      draft.edit({ title });
    },
  };
}
