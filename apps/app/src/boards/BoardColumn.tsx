import type { Column } from '@shn/core';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent, type NativeScrollEvent } from 'react-native';
import { useLive } from '../core/hooks';
import { inFigures } from '../i18n/numbers';
import { themedStyles } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { callOnJsThread, SteeredScrollView } from '../ui/motion/motion';
import { Text } from '../ui/Text';
import { BoardCard, DropLine, type BoardKind, type CardActions } from './BoardCard';
import type { BoardDrag } from './drag';

interface Props {
  column: Column;
  board: BoardKind;
  drag: BoardDrag;
  actions: CardActions;
  onAdd: () => void;
  onMenu: (event: GestureResponderEvent) => void;
}

/** Cards are added as the column scrolls and never taken away: a drag lives in its card's view. */
const CARDS_AT_ONCE = 30;

export function BoardColumn({ column, board, drag, actions, onAdd, onMenu }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [shown, setShown] = useState(CARDS_AT_ONCE);
  const { id, title, cards } = column;
  const { state, steer, setOffset } = drag;
  const isAimedAt = useSyncExternalStore(
    state.subscribe,
    () => state.get()?.target?.columnId === id,
  );
  const canChange = board !== 'read-only lines';
  const hasMore = shown < cards.length;
  const onScroll = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) => {
    'worklet';
    setOffset(id, contentOffset.y);
    const isNearEnd = contentOffset.y + 1.5 * layoutMeasurement.height > contentSize.height;
    if (isNearEnd && hasMore) callOnJsThread(setShown, shown + CARDS_AT_ONCE);
  };
  const drawn = cards.slice(0, shown);
  // Sorted, so that a move within the column asks nothing new.
  const noteIds = [...new Set(drawn.flatMap(({ noteId }) => noteId ?? []))].sort();
  const notes = useLive(
    {
      key: ['card notes', noteIds],
      topics: ['note', 'filing', 'tag'],
      read: async (core) => (noteIds.length > 0 ? core.notes.describe(noteIds) : []),
    },
    { keepPrevious: true },
  );
  const noteById = new Map(notes?.map((note) => [note.id, note]));

  return (
    <View role="group" aria-label={title} style={styles.column}>
      <View style={styles.heading}>
        <Text variant="label" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Text variant="small" color="muted" style={styles.count}>
          {inFigures(cards.length)}
        </Text>
        {canChange && (
          <IconButton icon="more" label={t('boards.columnActions', { title })} onPress={onMenu} />
        )}
      </View>
      <SteeredScrollView
        isSteered={isAimedAt}
        steer={() => {
          'worklet';
          return steer(id);
        }}
        onScroll={onScroll}
        style={styles.scroller}
        contentContainerStyle={styles.cards}
      >
        {drawn.map((card) => (
          <BoardCard
            key={card.id}
            note={noteById.get(card.noteId ?? '')}
            column={title}
            {...{ card, board, drag, actions }}
          />
        ))}
        <DropLine drag={drag} columnId={id} beforeId={null} />
      </SteeredScrollView>
      {canChange && (
        <Chip
          icon="add"
          label={t('boards.addCard')}
          aria-label={t('boards.addCardTo', { title })}
          onPress={onAdd}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  column: { width: size.column, borderRadius: radius.sm, backgroundColor: colors.inset },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    height: size.target,
    paddingStart: space.lg,
  },
  title: { flexShrink: 1 },
  count: { flexGrow: 1 },
  // The button that adds a card follows the last one.
  scroller: { flexGrow: 0 },
  cards: { paddingHorizontal: space.sm },
}));
