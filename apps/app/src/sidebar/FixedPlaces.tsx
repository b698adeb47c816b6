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
      {((!!unfiled && !!notebooks?.length && !hiddenPlaces.includes('unfiled')) ||
        current === 'unfiled') && (
        <PlaceRow
          to={{ view: 'unfiled' }}
          icon="unfiled"
          title={t('places.unfiled')}
          count={unfiled}
          isActive={current === 'unfiled'}
        />
      )}
      {(!!shared || current === 'shared') && (
        <PlaceRow
          to={{ view: 'shared' }}
          icon="people"
          title={t('places.shared')}
          count={shared}
          isActive={current === 'shared'}
        />
      )}
      {(!!archived || current === 'archive') && (
        <PlaceRow
          to={{ view: 'archive' }}
          icon="archive"
          title={t('places.archive')}
          count={archived}
          isActive={current === 'archive'}
        />
      )}
      {(!hiddenPlaces.includes('trash') || current === 'trash') && (
        <PlaceRow
          to={{ view: 'trash' }}
          icon="trash"
          title={t('places.trash')}
          count={trashed}
          isActive={current === 'trash'}
        />
      )}
    </>
  );
});
