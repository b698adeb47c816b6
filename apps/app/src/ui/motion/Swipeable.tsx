import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsRtl } from '../../i18n/direction';
import { useTheme } from '../../theme/theme';
import { duration, size, space } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { callOnJsThread, createShared, glide, Moving } from './motion';
import { Pan } from './Pan';
import type { PanEvent } from './types';
import { useHandler } from '../use-handler';

export interface SwipeAction {
  icon: IconName;
  isDanger?: boolean;
  run: () => void;
}

interface Props {
  /** Of what the row shows. A list reuses its rows, and a swipe must not pass to the next item. */
  id: string;
  /** What a swipe uncovers at each end of the row. Each must also be in a menu. */
  start?: SwipeAction;
  end?: SwipeAction;
  children: ReactNode;
}

/** What a row's shift uncovers. */
interface Uncovered {
  isAtLeft: boolean;
  isEnough: boolean;
}

const ENOUGH = 2 * size.target;

function uncoveredBy(shift: number): Uncovered {
  'worklet';
  return { isAtLeft: shift > 0, isEnough: Math.abs(shift) >= ENOUGH };
}

function shiftedBy(shift: number) {
  'worklet';
  return { transform: [{ translateX: shift }] };
}

/** A row that does something when a finger draws it far enough aside and lets go. */
export function Swipeable({ id, start, end, children }: Props): ReactNode {
  const { colors } = useTheme();
  const [left, right] = useIsRtl() ? [end, start] : [start, end];
  const [{ shift, swipedId }] = useState(() => ({
    shift: createShared(0),
    swipedId: createShared(id),
  }));
  const [uncovered, setUncovered] = useState<Uncovered>();
  useEffect(() => shift.set(0), [shift, id]);

  const finish = useHandler((swiped: string, { isAtLeft, isEnough }: Uncovered) => {
    setUncovered({ isAtLeft, isEnough: false });
    if (isEnough && swiped === id) (isAtLeft ? left : right)?.run();
  });
  const [least, most] = [right ? -Infinity : 0, left ? Infinity : 0];
  const onStart = () => {
    'worklet';
    swipedId.set(id);
    shift.set(0);
  };
  const onMove = ({ moved }: PanEvent) => {
    'worklet';
    if (swipedId.get() !== id) return;
    const [from, to] = [shift.get(), Math.max(least, Math.min(moved.x, most))];
    shift.set(to);
    const now = uncoveredBy(to);
    if (Math.sign(to) !== Math.sign(from) || now.isEnough !== uncoveredBy(from).isEnough)
      callOnJsThread(setUncovered, now);
  };
  const onEnd = ({ moved }: PanEvent, isReleased: boolean) => {
    'worklet';
    const { isAtLeft, isEnough } = uncoveredBy(moved.x);
    callOnJsThread(finish, swipedId.get(), { isAtLeft, isEnough: isEnough && isReleased });
    glide(shift, 0, duration.leave);
  };

  const action = uncovered && (uncovered.isAtLeft ? left : right);
  const tint = action?.isDanger ? 'danger' : 'accent';
  return (
    <Pan
      testID="swipe"
      kind="sideways"
      only="finger"
      isDisabled={!start && !end}
      style={styles.row}
      {...{ onStart, onMove, onEnd }}
    >
      {action && (
        <View
          style={[
            styles.behind,
            { backgroundColor: colors[uncovered.isEnough ? tint : 'inset'] },
            action === end && styles.atEnd,
          ]}
        >
          <Icon name={action.icon} color={uncovered.isEnough ? 'onAccent' : tint} />
        </View>
      )}
      <Moving value={shift} styleAt={shiftedBy} style={{ backgroundColor: colors.page }}>
        {children}
      </Moving>
    </Pan>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
  behind: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    alignItems: 'flex-start',
    paddingHorizontal: space.xl,
  },
  atEnd: { alignItems: 'flex-end' },
});
