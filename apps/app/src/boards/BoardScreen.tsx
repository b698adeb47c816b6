import type { BoardRef } from '@shn/core';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCore, useLive } from '../core/hooks';
import { Direction } from '../i18n/direction';
import { NoteMenuButton } from '../note/NoteMenuButton';
import { useNoteDetails } from '../note/queries';
import { followToNote } from '../shell/places';
import { Screen } from '../shell/Screen';
import { space } from '../theme/tokens';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { LiftedCard } from './BoardCard';
import { BoardColumn } from './BoardColumn';
import { BoardDrag } from './drag';
import { useBoardActions } from './use-board-actions';

/** The board of the note or the tag group in the address. */
export function BoardScreen(): ReactNode {
  const { t } = useTranslation();
  const { boards } = useCore();
  const { id = '', group } = useLocalSearchParams<{ id?: string; group?: string }>();
  const ref: BoardRef = group ? { kind: 'tags', group } : { kind: 'note', id };
  const board = boards.open(ref);
  const note = useNoteDetails(id);
  const columns = useLive({
    key: ['board', ref],
    topics: ['note', 'filing', 'tag'],
    read: () => board.columns(),
  });
  const [drag] = useState(() => new BoardDrag());
  // A new column goes last, which may be out of sight. It can be shown only once it is laid out.
  const awaitsColumn = useRef(false);
  const actions = useBoardActions(board, columns ?? [], () => (awaitsColumn.current = true));
  const isHeld = useSyncExternalStore(drag.subscribe, () => drag.getState().isHeld);
  useEffect(() => drag.setColumns(columns ?? []), [drag, columns]);
  useEffect(() => () => void drag.end(), [drag]);
  const addColumn = { label: t('boards.addColumn'), onPress: actions.addColumn };

  return (
    <Screen
      isNested
      title={group ?? note?.title ?? ''}
      actions={
        <>
          {note && (
            <IconButton
              icon="edit"
              label={t('boards.asMarkdown')}
              onPress={() => followToNote({}, id)}
            />
          )}
          <IconButton icon="add" {...addColumn} />
          {note && <NoteMenuButton note={note} />}
        </>
      }
    >
      {columns?.length === 0 ? (
        <EmptyState
          icon="board"
          title={t('boards.noColumns')}
          advice={t(group ? 'boards.tagsAdvice' : 'boards.noteAdvice')}
          action={{ ...addColumn, label: t('boards.firstColumn') }}
        />
      ) : (
        // A drag measures from the left, in every language.
        <Direction is="ltr">
          <View ref={(view) => drag.setBoard(view)} collapsable={false} style={styles.board}>
            <ScrollView
              horizontal
              ref={(view) => drag.setScroller(null, { view })}
              scrollEnabled={!isHeld}
              scrollEventThrottle={16}
              onScroll={({ nativeEvent }) =>
                drag.setScroller(null, { offset: nativeEvent.contentOffset.x })
              }
              onContentSizeChange={() => {
                if (awaitsColumn.current) drag.showLastColumn();
                awaitsColumn.current = false;
              }}
              contentContainerStyle={styles.columns}
            >
              {columns?.map((column) => (
                <BoardColumn
                  key={column.id}
                  {...{ column, drag }}
                  actions={actions.cards}
                  onAdd={() => actions.addCard(column)}
                  onMenu={(event) => actions.openColumnMenu(column, event)}
                />
              ))}
            </ScrollView>
            <LiftedCard drag={drag} />
          </View>
        </Direction>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, overflow: 'hidden' },
  columns: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
