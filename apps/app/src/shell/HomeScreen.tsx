import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Place } from '../navigation/places';
import { NoteList } from '../note-list/NoteList';
import { host } from '../platform/host';
import { keyboard } from '../platform/keyboard';
import { useIsWide } from '../theme/theme';
import { EmptyState } from '../ui/EmptyState';
import { Pane } from '../ui/Pane';

/** The note list; or, where that has a pane of its own, the space where a note will open. */
export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const place = useLocalSearchParams<Place>();
  if (!isWide) return <NoteList place={place} />;
  const keys = keyboard.spell && {
    palette: keyboard.spell('Mod-k'),
    list: keyboard.spell('Mod-/'),
  };
  const advice =
    t('note.noneOpenAdvice') + (keys && host.hasMouse ? `\n${t('keys.hint', keys)}` : '');
  return (
    <Pane>
      <EmptyState icon="note" title={t('note.noneOpen')} advice={advice} />
    </Pane>
  );
}
