import type { NoteDraft } from '@shn/core';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useRef, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../core/hooks';
import type { EditorHandle } from '../editor/bridge';
import { NoteEditor } from '../editor/NoteEditor';
import { goBack, type Place } from '../shell/places';
import { EmptyState } from '../ui/EmptyState';
import { Pane } from '../ui/Pane';
import { NoteBar } from './NoteBar';
import { NoteHeading } from './NoteHeading';
import { useNoteDetails } from './queries';
import { useDraft } from './use-draft';

export function NoteScreen(): ReactNode {
  const place = useLocalSearchParams<Place>();
  const id = place.id ?? '';
  // A note further down the stack is saved and closed, so that each note has one editor at most.
  return <Pane>{useIsFocused() && <NoteLoader key={id} id={id} place={place} />}</Pane>;
}

function NoteLoader({ id, place }: { id: string; place: Place }) {
  const draft = useDraft(id, !!place.fresh);
  if (draft === undefined) return null;
  return draft ? <OpenNote draft={draft} place={place} /> : <MissingNote place={place} />;
}

function OpenNote({ draft, place }: { draft: NoteDraft; place: Place }) {
  const note = useNoteDetails(useSyncExternalStore(draft.subscribe, () => draft.getState().noteId));
  const { editorMode } = useSettings();
  const editor = useRef<EditorHandle>(null);
  if (note === undefined) return null;
  if (note === null) return <MissingNote place={place} />;

  const mode = note.deletedAt ? 'preview' : editorMode;
  return (
    <>
      <NoteBar note={note} place={place} mode={mode} />
      <NoteHeading {...{ note, draft, place, mode }} onTitleDone={() => editor.current?.focus()} />
      <NoteEditor ref={editor} {...{ note, draft, place, mode }} />
    </>
  );
}

function MissingNote({ place }: { place: Place }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="note"
      title={t('note.missing')}
      advice={t('note.missingAdvice')}
      action={{ label: t('common.back'), onPress: () => goBack(place) }}
    />
  );
}
