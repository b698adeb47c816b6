import type { Card, CardPlace, NoteDetails } from '@shn/core';
import { memo, useRef, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import { dayInFigures } from '../i18n/dates';
import { themedStyles } from '../theme/theme';
import { FLOATING_SHADOW, radius, size, space } from '../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CardFacts } from './CardFacts';
import type { BoardDrag, Point } from './drag';

export interface CardActions {
  open: (card: Card) => void;
  openMenu: (card: Card, event: GestureResponderEvent) => void;
  tick: (card: Card) => void;
  drop: (card: Card, to: CardPlace) => void;
}

interface Props {
  card: Card;
  /** The note that the card is, or links to. */
  note: NoteDetails | undefined;
  /** The title of its column. */
  column: string;
  drag: BoardDrag;
  actions: CardActions;
}

const SLOP = 4;
/** Keeps a browser from scrolling under a finger on the grip. */
const OWNS_TOUCHES = { touchAction: 'none' } as ViewStyle;
const pointOf = ({ nativeEvent }: GestureResponderEvent): Point => ({
  x: nativeEvent.pageX,
  y: nativeEvent.pageY,
});

/** A mouse drags it from anywhere. A finger scrolls the board, and drags by the grip. */
export const BoardCard = memo(function BoardCard({
  card,
  note,
  column,
  drag,
  actions,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isLifted = useSyncExternalStore(drag.subscribe, () => drag.getState().card?.id === card.id);
  const origin = useRef<Point>({ x: 0, y: 0 });
  const title = card.title || t('note.untitled');
  const unlessDropped =
    (act: (event: GestureResponderEvent) => void) => (event: GestureResponderEvent) => {
      if (!drag.hasJustDropped) act(event);
    };
  const letGo = () => {
    if (!drag.getState().card) drag.end();
  };

  return (
    <View
      onLayout={({ nativeEvent }) => drag.setHeight(card.id, nativeEvent.layout.height)}
      onStartShouldSetResponderCapture={(event) => {
        origin.current = pointOf(event);
        drag.press(false);
        return false;
      }}
      onMoveShouldSetResponderCapture={(event) => {
        const { x, y } = pointOf(event);
        const isMouse = (event.nativeEvent as { type?: string }).type === 'mousemove';
        const hasMoved = Math.hypot(x - origin.current.x, y - origin.current.y) > SLOP;
        return hasMoved && (isMouse || drag.getState().isHeld);
      }}
      onResponderGrant={() => drag.start(card, origin.current)}
      onResponderMove={(event) => drag.move(pointOf(event))}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={() => void drag.end()}
      onResponderRelease={() => {
        const target = drag.end();
        if (target) actions.drop(card, target);
      }}
    >
      <DropLine drag={drag} beforeId={card.id} />
      <View testID="card" style={[styles.card, isLifted && styles.left]}>
        {card.isDone !== null && (
          <IconButton
            role="checkbox"
            aria-checked={card.isDone}
            icon={card.isDone ? 'checked' : 'unchecked'}
            label={t('note.markDone', { title })}
            onPress={unlessDropped(() => actions.tick(card))}
          />
        )}
        <Touchable
          isFilled
          onPress={unlessDropped(() => actions.open(card))}
          style={[styles.text, card.isDone === null && styles.unticked]}
        >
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
        </Touchable>
        <View
          onTouchStart={() => drag.press(true)}
          onTouchEnd={letGo}
          onTouchCancel={letGo}
          style={OWNS_TOUCHES}
        >
          <IconButton
            icon="grip"
            label={t('boards.move', { title })}
            onPress={unlessDropped((event) => actions.openMenu(card, event))}
          />
        </View>
      </View>
    </View>
  );
});

/** The gap above a card, or at a column's end, which shows when a drop would land in it. */
export function DropLine({ drag, ...place }: { drag: BoardDrag } & Partial<CardPlace>): ReactNode {
  const styles = useStyles();
  const isTarget = useSyncExternalStore(drag.subscribe, () => {
    const { target } = drag.getState();
    return (
      !!target &&
      target.beforeId === place.beforeId &&
      (!!place.beforeId || target.columnId === place.columnId)
    );
  });
  return <View style={[styles.gap, isTarget && styles.target]} />;
}

/** The card under the pointer. */
export function LiftedCard({ drag }: { drag: BoardDrag }): ReactNode {
  const styles = useStyles();
  const card = useSyncExternalStore(drag.subscribe, () => drag.getState().card);
  if (!card) return null;
  return (
    <Animated.View
      aria-hidden
      style={[styles.card, styles.lifted, { transform: drag.position.getTranslateTransform() }]}
    >
      <Text variant="small" numberOfLines={3}>
        {card.title}
      </Text>
    </Animated.View>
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
