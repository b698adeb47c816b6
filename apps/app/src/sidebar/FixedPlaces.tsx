import type { NoteScope } from '@shn/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../core/hooks';
import { useNoteCount } from '../note-list/queries';
import { useNotebooks } from '../notebooks/queries';
import { PlaceRow } from './PlaceRow';
import { ScreenButtons } from './ScreenButtons';

interface Props {
  current: NoteScope['kind'] | null;
}

/** The top of the sidebar. */
export const FixedPlaces = memo(function FixedPlaces({ current }: Props): ReactNode {
  const { t } = useTranslation();
  const { hiddenPlaces } = useSettings();
  const notebooks = useNotebooks();
  const all = useNoteCount({ kind: 'all' });
  const unfiled = useNoteCount({ kind: 'unfiled' });
  const trashed = useNoteCount({ kind: 'trash' });
  const shared = useNoteCount({ kind: 'shared' });
  const archived = useNoteCount({ kind: 'archive' });
  const views = [
    {
      view: 'unfiled',
      icon: 'unfiled',
      count: unfiled,
      isWanted: !!unfiled && !!notebooks?.length,
    },
    { view: 'shared', icon: 'people', count: shared, isWanted: !!shared },
    { view: 'archive', icon: 'archive', count: archived, isWanted: !!archived },
    { view: 'trash', icon: 'trash', count: trashed, isWanted: true },
  ] as const;

  return (
    <>
      <ScreenButtons />
      <PlaceRow
        to={{}}
        icon="allNotes"
        title={t('places.all')}
        count={all}
        isActive={current === 'all'}
      />
      {views
        .filter(
          ({ view, isWanted }) => (isWanted && !hiddenPlaces.includes(view)) || view === current,
        )
        .map(({ view, icon, count }) => (
          <PlaceRow
            key={view}
            to={{ view }}
            title={t(`places.${view}`)}
            isActive={view === current}
            {...{ icon, count }}
          />
        ))}
    </>
  );
});
