import type { NoteDetails, NoteDraft } from '@shn/core';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../core/hooks';
import { useFollowFold } from '../daily/use-follow-fold';
import { goBack, type Place } from '../navigation/places';
import { EmptyState } from '../ui/EmptyState';
import { Pane } from '../ui/Pane';
import { useDiscardOnClosing } from './blank-notes';
import { OpenNote } from './OpenNote';
import { useNoteDetails } from './queries';
import { useDraft } from './use-draft';

export function NoteScreen(): ReactNode {
  const place = useLocalSearchParams<Place>();
  const id = place.id ?? '';
  useDiscardOnClosing(place.fresh && id);
  // A note further down the stack is saved and closed, so that each note has one editor at most.
  return <Pane>{useIsFocused() && <NoteLoader key={id} id={id} place={place} />}</Pane>;
}

function NoteLoader({ id, place }: { id: string; place: Place }) {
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

/** Typing brings back a note that another device has deleted, so the editor stays until it is saved. */
function useNoteBeingEdited(draft: NoteDraft): NoteDetails | null | undefined {
  const { hasUnsaved } = useSession().drafts;
  const note = useNoteDetails(useSyncExternalStore(draft.subscribe, () => draft.getState().noteId));
  const isAwaited = useSyncExternalStore(
    hasUnsaved.subscribe,
    () => note === null && hasUnsaved.get(),
  );
  const [lastSeen, setLastSeen] = useState(note);
  if (note && note !== lastSeen) setLastSeen(note);
  return isAwaited ? (lastSeen ?? null) : note;
}

function MissingNote({ place }: { place: Place }) {
  const { t } = useTranslation();
  useFollowFold(place);
  return (
    <EmptyState
      icon="note"
      title={t('note.missing')}
      advice={t('note.missingAdvice')}
      action={{ label: t('common.back'), onPress: () => goBack(place) }}
    />
  );
}
