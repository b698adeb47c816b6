import type { NoteScope } from '@shn/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNoteCount } from '../note-list/queries';
import { useNotebooks } from '../notebooks/queries';
import { useNotebookActions } from '../notebooks/use-notebook-actions';
import { space } from '../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { ListHeading } from '../ui/ListHeading';
import { Text } from '../ui/Text';
import { PlaceRow } from './PlaceRow';
import { ScreenRows } from './ScreenRows';

interface Props {
  current: NoteScope['kind'] | null;
}

/** The top of the sidebar, down to the heading of the notebooks. */
export const FixedPlaces = memo(function FixedPlaces({ current }: Props): ReactNode {
  const { t } = useTranslation();
  const notebooks = useNotebooks();
  const notebookActions = useNotebookActions();
  const all = useNoteCount({ kind: 'all' });
  const unfiled = useNoteCount({ kind: 'unfiled' });
  const trashed = useNoteCount({ kind: 'trash' });
  const shared = useNoteCount({ kind: 'shared' });

  return (
    <>
      <PlaceRow
        to={{}}
        icon="allNotes"
        title={t('places.all')}
        count={all}
        isActive={current === 'all'}
      />
      {((!!unfiled && !!notebooks?.length) || current === 'unfiled') && (
        <PlaceRow
          to={{ view: 'unfiled' }}
          icon="unfiled"
          title={t('places.unfiled')}
          count={unfiled}
          isActive={current === 'unfiled'}
        />
      )}
      <ScreenRows />
      {(!!shared || current === 'shared') && (
        <PlaceRow
          to={{ view: 'shared' }}
          icon="people"
          title={t('places.shared')}
          count={shared}
          isActive={current === 'shared'}
        />
      )}
      <PlaceRow
        to={{ view: 'trash' }}
        icon="trash"
        title={t('places.trash')}
        count={trashed}
        isActive={current === 'trash'}
      />

      <ListHeading title={t('notebooks.heading')}>
        <IconButton
          icon="add"
          label={t('notebooks.new')}
          onPress={() => notebookActions.create()}
        />
      </ListHeading>
      {notebooks?.length === 0 && (
        <Text variant="small" color="muted" style={styles.hint}>
          {t('notebooks.none')}
        </Text>
      )}
    </>
  );
});

const styles = StyleSheet.create({ hint: { paddingHorizontal: space.md } });
