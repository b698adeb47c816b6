import type { NoteDetails, NoteDraft } from '@shn/core';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../core/hooks';
import { useFollowFold } from '../daily/use-follow-fold';
import type { Place } from '../navigation/places';
import { useLostAccess } from '../sharing/LostAccess';
import { EmptyState } from '../ui/EmptyState';
import { useLeaveNote } from '../workspace/use-leave-note';
import { OpenNote } from './OpenNote';
import { useNoteDetails } from './queries';
import { useDraft } from './use-draft';

/** Opens the note for as long as it is drawn. Another note needs another `key`. */
export function NoteLoader({ id, place }: { id: string; place: Place }): ReactNode {
  const draft = useDraft(id);
  if (draft === undefined) return null;
  return draft ? <DraftedNote draft={draft} place={place} /> : <MissingNote place={place} />;
}

/** A conflict moves the draft to a copy, and the screen goes with it. */
function DraftedNote({ draft, place }: { draft: NoteDraft; place: Place }) {
  const note = useNoteBeingEdited(draft);
  if (note === undefined) return null;
  return note ? <OpenNote {...{ note, draft, place }} /> : <MissingNote place={place} />;
}

/**
 * Typing brings back a note that another device has deleted, and goes to a copy of one that may no
 * longer be edited. So the editor stays as it is until the typing is saved, and that note is read.
 */
function useNoteBeingEdited(draft: NoteDraft): NoteDetails | null | undefined {
  const { hasUnsaved } = useSession().drafts;
  const id = useSyncExternalStore(draft.subscribe, () => draft.getState().noteId);
  const note = useNoteDetails(id);
  const [lastSeen, setLastSeen] = useState(note);
  const isShutOut = !!lastSeen && (!note || (note.role === 'read' && lastSeen.role !== 'read'));
  const isAwaited = useSyncExternalStore(
    hasUnsaved.subscribe,
    () => isShutOut && (hasUnsaved.get() || id !== lastSeen.id),
  );
  if (note && note !== lastSeen && !isAwaited) setLastSeen(note);
  return isAwaited ? lastSeen : note;
}

function MissingNote({ place }: { place: Place }) {
  const { t } = useTranslation();
  const leave = useLeaveNote(place);
  useFollowFold(place);
  const [lost] = useLostAccess(place.id ?? '');
  const title = lost?.title || t('note.untitled');
  return (
    <EmptyState
      icon="note"
      title={t('note.missing')}
      advice={lost ? t('sharing.lost.revoked', { title }) : t('note.missingAdvice')}
      action={{ label: t('common.back'), onPress: leave }}
    />
  );
}
