import type { BoardRef } from '@shn/core';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useCore, useLive } from '../core/hooks';
import { Direction } from '../i18n/direction';
import { followToNote } from '../navigation/places';
import { Screen } from '../navigation/Screen';
import { NoteMenuButton } from '../note/NoteMenuButton';
import { useNoteDetails } from '../note/queries';
import { isReadOnly } from '../sharing/is-read-only';
import { useMarkSeen } from '../sharing/use-mark-seen';
import { space } from '../theme/tokens';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { SteeredScrollView } from '../ui/motion/motion';
import { BOARD } from './aim';
import { LiftedCard } from './BoardCard';
import { BoardColumn } from './BoardColumn';
import { createBoardDrag } from './drag';
import { useBoardActions } from './use-board-actions';

/** The board of the note or the tag group in the address. */
export function BoardScreen(): ReactNode {
  const { t } = useTranslation();
  const { boards } = useCore();
  const { id = '', group } = useLocalSearchParams<{ id?: string; group?: string }>();
  const ref: BoardRef = group ? { kind: 'tags', group } : { kind: 'note', id };
  const board = boards.open(ref);
  const note = useNoteDetails(id);
  useMarkSeen(note);
  const columns = useLive({
    key: ['board', ref],
    topics: ['note', 'filing', 'tag'],
    read: () => board.columns(),
  });
  const [drag] = useState(createBoardDrag);
  const { state, steer, setOffset, setFrame } = drag;
  const frame = useRef<View>(null);
  const scroller = useRef<ScrollView>(null);
  // A new column goes last, which may be out of sight. It can be shown only once it is laid out.
  const awaitsColumn = useRef(false);
  const actions = useBoardActions(board, columns ?? [], () => (awaitsColumn.current = true));
  const isDragging = useSyncExternalStore(state.subscribe, () => state.get() !== null);
  useEffect(() => drag.setColumns(columns ?? []), [drag, columns]);
  const canChange = !!group || (!!note && !isReadOnly(note));
  const lines = canChange ? 'lines' : 'read-only lines';
  const addColumn = { label: t('boards.addColumn'), onPress: actions.addColumn };

  return (
    <Screen
      isNested
      title={group ?? note?.title ?? ''}
      actions={
        <>
          {note && (
            <IconButton
              icon={canChange ? 'edit' : 'note'}
              label={t(canChange ? 'boards.asMarkdown' : 'boards.asNote')}
              onPress={() => followToNote({}, id)}
            />
          )}
          {canChange && <IconButton icon="add" {...addColumn} />}
          {note && <NoteMenuButton note={note} />}
        </>
      }
    >
      {columns?.length === 0 ? (
        <EmptyState
          icon="board"
          title={t('boards.noColumns')}
          advice={t(group ? 'boards.tagsAdvice' : 'boards.noteAdvice')}
          action={canChange ? { ...addColumn, label: t('boards.firstColumn') } : undefined}
        />
      ) : (
        // A drag measures from the left, in every language.
        <Direction is="ltr">
          <View
            ref={frame}
            testID="board"
            onLayout={() =>
              frame.current?.measure((_x, _y, width, height, x, y) =>
                setFrame({ x, y, width, height }),
              )
            }
            collapsable={false}
            style={styles.board}
          >
            <SteeredScrollView
              horizontal
              ref={scroller}
              isSteered={isDragging}
              steer={() => {
                'worklet';
                return steer(BOARD);
              }}
              onScroll={({ contentOffset }) => {
                'worklet';
                setOffset(BOARD, contentOffset.x);
              }}
              onContentSizeChange={() => {
                if (awaitsColumn.current) scroller.current?.scrollToEnd({ animated: false });
                awaitsColumn.current = false;
              }}
              contentContainerStyle={styles.columns}
            >
              {columns?.map((column) => (
                <BoardColumn
                  key={column.id}
                  {...{ column, drag }}
                  board={group ? 'notes' : lines}
                  actions={actions.cards}
                  onAdd={() => actions.addCard(column)}
                  onMenu={(event) => actions.openColumnMenu(column, event)}
                />
              ))}
            </SteeredScrollView>
            <LiftedCard drag={drag} columns={columns ?? []} />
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
