import type { Card, CardPlace, Column, NoteDetails } from '@shn/core';
import { memo, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { dayInFigures } from '../i18n/dates';
import { isReadOnly } from '../sharing/is-read-only';
import { themedStyles } from '../theme/theme';
import { FLOATING_SHADOW, radius, size, space } from '../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { callOnJsThread, Moving } from '../ui/motion/motion';
import { Pan } from '../ui/motion/Pan';
import type { PanEvent, Point } from '../ui/motion/types';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useHandler } from '../ui/use-handler';
import { CardFacts } from './CardFacts';
import type { BoardDrag } from './drag';

export interface CardActions {
  open: (card: Card) => void;
  openMenu: (card: Card, event: GestureResponderEvent) => void;
  tick: (card: Card) => void;
  drop: (card: Card, to: CardPlace) => void;
}

/** What a board's cards are. The lines of a note that may only be read can be opened, and no more. */
export type BoardKind = 'notes' | 'lines' | 'read-only lines';

interface Props {
  card: Card;
  /** The note that the card is, or links to. */
  note: NoteDetails | undefined;
  /** The title of its column. */
  column: string;
  board: BoardKind;
  drag: BoardDrag;
  actions: CardActions;
}

/** A mouse drags it from anywhere. A finger scrolls the board, and drags by the grip. */
export const BoardCard = memo(function BoardCard({
  card,
  note,
  column,
  board,
  drag,
  actions,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { id } = card;
  const { state, lift, move, end } = drag;
  const isLifted = useSyncExternalStore(state.subscribe, () => state.get()?.cardId === id);
  const title = card.title || t('note.untitled');
  const isFixed = board === 'read-only lines';
  // Where a note stands is the user's own affair, but its tick is in the note.
  const canTick = !isFixed && !(board === 'notes' && note && isReadOnly(note));
  const drop = useHandler((target: CardPlace) => actions.drop(card, target));
  const pan = {
    onStart: (event: PanEvent) => {
      'worklet';
      lift(id, event);
    },
    onMove: move,
    onEnd: (_event: PanEvent, isReleased: boolean) => {
      'worklet';
      const target = end();
      if (target && isReleased) callOnJsThread(drop, target);
    },
  };

  const faceStyle = [
    styles.text,
    card.isDone === null && styles.unticked,
    isFixed && styles.gripless,
  ];
  const face = (
    <>
      <Text variant="small" color={card.isDone ? 'muted' : 'text'} selectable={false}>
        {title}
      </Text>
      {!!card.details && (
        <Text variant="small" color="muted" numberOfLines={3} selectable={false}>
          {card.details}
        </Text>
      )}
      {!!card.day && (
        <Text variant="caption" color="muted" selectable={false}>
          {dayInFigures(card.day)}
        </Text>
      )}
      {note && <CardFacts note={note} column={column} />}
    </>
  );

  return (
    <View onLayout={({ nativeEvent }) => drag.setHeight(id, nativeEvent.layout.height)}>
      <DropLine drag={drag} beforeId={card.id} />
      <Pan
        testID="card"
        kind="free"
        only="mouse"
        isDisabled={isFixed}
        {...pan}
        style={[styles.card, isLifted && styles.left]}
      >
        {card.isDone !== null && (
          <IconButton
            role="checkbox"
            aria-checked={card.isDone}
            icon={card.isDone ? 'checked' : 'unchecked'}
            label={t('note.markDone', { title })}
            disabled={!canTick}
            onPress={() => actions.tick(card)}
          />
        )}
        {isFixed && !card.noteId ? (
          <View style={faceStyle}>{face}</View>
        ) : (
          <Touchable isFilled onPress={() => actions.open(card)} style={faceStyle}>
            {face}
          </Touchable>
        )}
        {!isFixed && (
          <Pan testID={`grip ${title}`} kind="free" only="finger" {...pan}>
            <IconButton
              icon="grip"
              label={t('boards.move', { title })}
              onPress={(event) => actions.openMenu(card, event)}
            />
          </Pan>
        )}
      </Pan>
    </View>
  );
});

/** The gap above a card, or at a column's end, which shows when a drop would land in it. */
export function DropLine({ drag, ...place }: { drag: BoardDrag } & Partial<CardPlace>): ReactNode {
  const styles = useStyles();
  const isTarget = useSyncExternalStore(drag.state.subscribe, () => {
    const target = drag.state.get()?.target;
    return (
      !!target &&
      target.beforeId === place.beforeId &&
      (!!place.beforeId || target.columnId === place.columnId)
    );
  });
  return <View style={[styles.gap, isTarget && styles.target]} />;
}

function placedAt({ x, y }: Point) {
  'worklet';
  return { transform: [{ translateX: x }, { translateY: y }] };
}

/** The card under the pointer. */
export function LiftedCard({ drag, columns }: { drag: BoardDrag; columns: Column[] }): ReactNode {
  const styles = useStyles();
  const id = useSyncExternalStore(drag.state.subscribe, () => drag.state.get()?.cardId);
  const card = id && columns.flatMap(({ cards }) => cards).find((one) => one.id === id);
  if (!card) return null;
  return (
    <Moving
      aria-hidden
      value={drag.position}
      styleAt={placedAt}
      style={[styles.card, styles.lifted]}
    >
      <Text variant="small" numberOfLines={3}>
        {card.title}
      </Text>
    </Moving>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: radius.sm,
    backgroundColor: colors.page,
  },
  left: { opacity: 0.4 },
  text: { flex: 1, paddingVertical: space.md },
  unticked: { paddingStart: space.md },
  gripless: { paddingEnd: space.md },
  gap: { height: 2, marginVertical: 2, borderRadius: radius.round },
  target: { backgroundColor: colors.accent },
  lifted: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: size.column - 2 * space.sm,
    padding: space.md,
    pointerEvents: 'none',
    boxShadow: FLOATING_SHADOW,
  },
}));
