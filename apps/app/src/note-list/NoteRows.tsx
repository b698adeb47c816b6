import { FlashList } from '@shopify/flash-list';
import type { NoteScope } from '@shn/core';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type GestureResponderEvent } from 'react-native';
import { useConnection, useSettings } from '../core/hooks';
import { useMenu } from '../dialogs/menu';
import { useNoteActions } from '../note/use-note-actions';
import { listOf, showBoard, useShowNote, type Place } from '../shell/places';
import { useSyncNow } from '../sync/use-sync-status';
import { size, space } from '../theme/tokens';
import { secondaryPress } from '../ui/secondary-press';
import { Swipeable } from '../ui/Swipeable';
import { NoteRow } from './NoteRow';
import { useNoteAt } from './queries';
import type { NoteSelection } from './use-selection';

interface ListProps {
  place: Place;
  scope: NoteScope;
  selection: NoteSelection;
}

interface Props extends ListProps {
  count: number;
  header?: ReactElement;
  empty: ReactElement;
}

/** The list is only its row numbers; each row in view fetches its own note. */
export function NoteRows({ count, header, empty, ...list }: Props): ReactNode {
  const [connection, syncNow] = [useConnection(), useSyncNow()];
  const [isRefreshing, setRefreshing] = useState(false);
  const positions = useMemo(() => Array.from({ length: count }, (_, index) => index), [count]);
  const refresh = () => {
    setRefreshing(true);
    void syncNow().then(() => setRefreshing(false));
  };

  return (
    <FlashList
      testID="note-list"
      data={positions}
      renderItem={({ item }) => <RowAt index={item} {...list} />}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={count === 0 ? styles.empty : styles.rows}
      drawDistance={800}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshing={isRefreshing}
      onRefresh={connection ? refresh : undefined}
    />
  );
}

function RowAt({ index, place, scope, selection }: ListProps & { index: number }) {
  const [{ t }, showNote, menu, actions] = [
    useTranslation(),
    useShowNote(),
    useMenu(),
    useNoteActions(),
  ];
  const note = useNoteAt(scope, useSettings().sort, index);
  if (!note) return <NoteRow note={undefined} />;

  const { id } = note;
  const found = scope.kind === 'search' ? scope.text : undefined;
  const onPress = ({ nativeEvent }: GestureResponderEvent) => {
    const { ctrlKey, metaKey, shiftKey } = nativeEvent as Partial<
      Record<`${'ctrl' | 'meta' | 'shift'}Key`, boolean>
    >;
    if (selection.ids || ctrlKey || metaKey || shiftKey) selection.toggle(id);
    else if (note.isBoard && !note.deletedAt && !found) showBoard({ id });
    else if (id !== place.id) showNote({ ...listOf(place), id, ...(found && { found }) });
  };
  const openMenu = (event: GestureResponderEvent) =>
    menu(note.title || t('note.untitled'), actions.menuItems([note]), event);

  return (
    <Swipeable {...(!selection.ids && actions.swipes(note))}>
      <NoteRow
        note={note}
        foundBy={found}
        isActive={id === place.id}
        isSelected={selection.ids?.has(id)}
        onPress={onPress}
        {...secondaryPress(openMenu, () => selection.toggle(id))}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  // Room for the floating button.
  rows: { paddingBottom: size.bar + space.xxl },
  empty: { flexGrow: 1 },
});
