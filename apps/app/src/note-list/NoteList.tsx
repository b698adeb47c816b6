import type { NoteScope } from '@shn/core';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listOf, scopeOf, type Place } from '../navigation/places';
import { useWhyClosed } from '../notebooks/queries';
import { themedStyles, useIsWide } from '../theme/theme';
import { FLOATING_SHADOW, radius, size, space } from '../theme/tokens';
import { TrashHeader, useTrashedNotebooks } from '../trash/TrashHeader';
import { IconButton } from '../ui/IconButton';
import { Pane } from '../ui/Pane';
import { EmptyList } from './EmptyList';
import { ListBar } from './ListBar';
import { ListNotices } from './ListNotices';
import { NoteRows, OpenNoteContext } from './NoteRows';
import { useList } from './queries';
import { SearchField } from './SearchField';
import { SelectionBar } from './SelectionBar';
import { useNewNote } from './use-new-note';
import { useSelection } from './use-selection';

export function NoteList({ place }: { place: Place }): ReactNode {
  const list = listOf(place);
  // Another list starts at its top, with no search and no selection.
  return (
    <OpenNoteContext value={place.id}>
      <ListOfPlace key={JSON.stringify(list)} {...list} seek={place.seek} />
    </OpenNoteContext>
  );
}

const ListOfPlace = memo(function ListOfPlace(place: Place) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isWide = useIsWide();
  const newNote = useNewNote(place);
  const [text, setText] = useState(place.search ?? '');
  const wanted: NoteScope = text.trim()
    ? { kind: 'search', text }
    : scopeOf({ ...place, search: undefined });
  const list = useList(wanted);
  const scope = list?.listing.scope ?? wanted;
  const selection = useSelection(scope);
  const isTrash = scope.kind === 'trash';
  const whyClosed = useWhyClosed(place.notebook);
  const hasTrash = useTrashedNotebooks().length > 0 || !!list?.count;

  const header = isTrash && hasTrash ? <TrashHeader /> : undefined;
  const empty = header ? (
    <View />
  ) : (
    <EmptyList kind={scope.kind} whyClosed={whyClosed} onNewNote={() => newNote('note')} />
  );

  return (
    <Pane>
      {selection.ids ? (
        <SelectionBar scope={scope} selection={selection} />
      ) : (
        <ListBar place={place} onSelect={() => selection.set([])} />
      )}
      {!isTrash && <SearchField text={text} onChange={setText} seek={place.seek} />}
      <ListNotices query={text} notebookId={place.notebook} />
      <View style={styles.rows}>
        {list && (
          <NoteRows
            key={JSON.stringify(list.listing)}
            listing={list.listing}
            count={list.count}
            {...{ place, selection, header, empty }}
          />
        )}
        {!isWide && !isTrash && place.view !== 'archive' && !whyClosed && !selection.ids && (
          <IconButton
            isFilled
            icon="newNote"
            color="onAccent"
            label={t('list.newNote')}
            onPress={() => newNote('note')}
            style={styles.floating}
          />
        )}
      </View>
    </Pane>
  );
});

const useStyles = themedStyles((colors) => ({
  rows: { flex: 1 },
  floating: {
    position: 'absolute',
    end: space.lg,
    bottom: space.lg,
    width: size.bar,
    height: size.bar,
    borderRadius: radius.lg,
    backgroundColor: colors.accent,
    boxShadow: FLOATING_SHADOW,
  },
}));
