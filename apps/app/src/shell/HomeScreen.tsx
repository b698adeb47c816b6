import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoteList } from '../note-list/NoteList';
import { useIsWide } from '../theme/theme';
import { EmptyState } from '../ui/EmptyState';
import { Pane } from '../ui/Pane';
import type { Place } from './places';

/** The note list; or, where that has a pane of its own, the space where a note will open. */
export function HomeScreen(): ReactNode {
  const [{ t }, isWide, place] = [useTranslation(), useIsWide(), useLocalSearchParams<Place>()];
  if (!isWide) return <NoteList place={place} />;
  return (
    <Pane>
      <EmptyState icon="note" title={t('note.noneOpen')} advice={t('note.noneOpenAdvice')} />
    </Pane>
  );
}
