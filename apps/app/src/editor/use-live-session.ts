import type { LiveSession, NoteDraft } from '@shn/core';
import { useEffect, useState, useSyncExternalStore, type RefObject } from 'react';
import { useCore } from '../core/hooks';
import { log } from '../platform/log';
import type { EditorHandle, EditorPageProps } from './page/bridge';

interface Joined {
  noteId: string;
  documentId: string;
  session: LiveSession | null;
}

/**
 * Null for a note that is not edited live, and undefined while its document is being opened.
 *
 * Another session means another editor, which would drop the keys that are pressed while it starts. So
 * when the typing moves to a copy, the session is left, but still carries the editor's text to the draft.
 * It cannot bring the editor a newer version of the copy, so it serves only until there is one.
 */
export function useLiveSession(draft: NoteDraft): LiveSession | null | undefined {
  const core = useCore();
  const documentId = useSyncExternalStore(draft.subscribe, () => draft.getState().loaded.live?.id);
  const [joined, setJoined] = useState<Joined>();
  const copy = useSyncExternalStore(draft.subscribe, () => {
    const { noteId, incoming } = draft.getState();
    if (!joined || noteId === joined.noteId) return 'none';
    return incoming ? 'outdated' : 'current';
  });
  if (copy === 'outdated') setJoined(undefined);

  useEffect(() => {
    if (!documentId) return;
    // Without a session the note is edited like any other, and its versions merge all the same.
    const joining = core.joinLive(draft).catch(log.failed('joining a live note'));
    let isWanted = true;
    const { noteId } = draft.getState();
    void joining.then(
      (session) => isWanted && setJoined({ noteId, documentId, session: session ?? null }),
    );
    return () => {
      isWanted = false;
      joining.then((session) => session?.leave()).catch(log.failed('leaving a live note'));
    };
  }, [core, draft, documentId]);

  if (!documentId) return copy === 'current' ? joined?.session : null;
  return joined?.documentId === documentId ? joined.session : undefined;
}

type LiveProps = Pick<EditorPageProps, 'isLive' | 'loadLive' | 'onLiveUpdate' | 'onCursor'>;

/** Keeps the session's document and the editor's copy of it in step, in both directions. */
export function useLiveSync(
  session: LiveSession | null | undefined,
  editor: RefObject<EditorHandle | null>,
): LiveProps {
  useEffect(() => {
    if (!session) return;
    const stops = [
      session.onUpdate((update) => editor.current?.receive({ update })),
      session.subscribe(() => editor.current?.receive({ peers: session.getPeers() })),
    ];
    return () => stops.forEach((stop) => stop());
  }, [session, editor]);

  return {
    isLive: !!session,
    loadLive: () =>
      Promise.resolve({ update: session?.encode() ?? '', peers: session?.getPeers() }),
    onLiveUpdate: (update) => session?.type(update),
    onCursor: (cursor) => session?.moveCursor(cursor),
  };
}
