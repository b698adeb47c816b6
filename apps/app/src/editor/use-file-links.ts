import type { NoteDraft } from '@shn/core';
import type { Attachment } from '@shn/editor/contract';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { useAttempt } from '../actions/use-attempt';
import { useCore } from '../core/hooks';
import type { EditorHandle } from './page/bridge';

export interface FileLinks {
  /** Links a stored file at the cursor, or in place of the file that it `replaces`. */
  link: (file: Attachment, replaces?: string) => void;
  /** For a pasted file, which the page links by itself once `storing` is done, if it lasts. */
  watch: (storing: Promise<Attachment | null>) => Promise<Attachment | null>;
  /** A new page has taken the place of one that may have ended before it linked a file. */
  onStart: () => void;
}

interface Link {
  file: Attachment;
  replaces?: string;
}

/**
 * Links each file exactly once, whatever becomes of the editor's page. A link is owed until the
 * draft holds it: each new page is asked for it, and leaving the note puts it at the note's end.
 */
export function useFileLinks(draft: NoteDraft, editor: RefObject<EditorHandle | null>): FileLinks {
  const { notes } = useCore();
  const { attemptAlways } = useAttempt();
  const owed = useRef(new Set<Link>());
  const pagesStarted = useRef(0);
  const isOpen = useRef(false);

  const append = ({ file }: Link) =>
    attemptAlways(async () => {
      // Unsaved text would otherwise conflict with the link.
      await draft.flush();
      await notes.linkFile(draft.getState().noteId, file.id);
    });
  const ask = ({ file, replaces }: Link) =>
    replaces
      ? editor.current?.replaceAttachment(replaces, file)
      : editor.current?.insertAttachments([file]);

  const appendOnLeaving = useEffectEvent(append);
  useEffect(() => {
    const links = owed.current;
    isOpen.current = true;
    const stop = draft.subscribe(() => {
      const { body } = draft.getState().text;
      for (const link of links) if (body.includes(`:/${link.file.id}`)) links.delete(link);
    });
    return () => {
      stop();
      isOpen.current = false;
      for (const link of links) appendOnLeaving(link);
      links.clear();
    };
  }, [draft]);

  function owe(link: Link, isPageLinking = false) {
    // A large file may still be copying when the user leaves the note.
    if (!isOpen.current) append(link);
    else {
      owed.current.add(link);
      if (!isPageLinking) ask(link);
    }
  }

  return {
    link: (file, replaces) => owe({ file, replaces }),
    async watch(storing) {
      const page = pagesStarted.current;
      const file = await storing;
      if (file) owe({ file }, page === pagesStarted.current);
      return file;
    },
    onStart() {
      pagesStarted.current++;
      for (const link of [...owed.current]) ask(link);
    },
  };
}
