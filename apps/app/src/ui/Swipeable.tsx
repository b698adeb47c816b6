import { useRef, useState, type ReactNode } from 'react';
import {
  Animated,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type ViewProps,
} from 'react-native';
import { useIsRtl } from '../i18n/direction';
import { useTheme } from '../theme/theme';
import { size, space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';

export interface SwipeAction {
  icon: IconName;
  isDanger?: boolean;
  run: () => void;
}

interface Props {
  /** What a swipe uncovers at each end of the row. Each must also be in a menu. */
  start?: SwipeAction;
  end?: SwipeAction;
  children: ReactNode;
}

/** A finger that has gone this far, mostly sideways, is swiping and not scrolling. */
const SLOP = space.lg;
const ENOUGH = 2 * size.target;

/** A row that does something when a finger draws it far enough aside and lets go. */
export function Swipeable({ start, end, children }: Props): ReactNode {
  const { colors } = useTheme();
  const [left, right] = useIsRtl() ? [end, start] : [start, end];
  const [shift] = useState(() => new Animated.Value(0));
  const origin = useRef({ pageX: 0, pageY: 0 });
  const [shown, setShown] = useState<{ isAtLeft: boolean; isEnough: boolean }>();

  const distance = ({ nativeEvent }: GestureResponderEvent) =>
    nativeEvent.pageX - origin.current.pageX;
  const actionAt = (x: number) => (x > 0 ? left : right);
  const reset = () => {
    shift.setValue(0);
    setShown(undefined);
  };
  const gesture: ViewProps = {
    onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY } }) {
      origin.current = { pageX, pageY };
      return false;
    },
    onMoveShouldSetResponderCapture(event) {
      const [x, y] = [distance(event), event.nativeEvent.pageY - origin.current.pageY];
      const isMouse = 'type' in event.nativeEvent && event.nativeEvent.type === 'mousemove';
      return !isMouse && !!actionAt(x) && Math.abs(x) > Math.max(SLOP, 2 * Math.abs(y));
    },
    onResponderMove(event) {
      const x = distance(event);
      const [isAtLeft, isEnough] = [x > 0, Math.abs(x) >= ENOUGH];
      shift.setValue(actionAt(x) ? x : 0);
      if (isAtLeft !== shown?.isAtLeft || isEnough !== shown.isEnough)
        setShown({ isAtLeft, isEnough });
    },
    onResponderRelease(event) {
      const x = distance(event);
      if (Math.abs(x) >= ENOUGH) actionAt(x)?.run();
      reset();
    },
    onResponderTerminationRequest: () => false,
    onResponderTerminate: reset,
  };

  const action = shown && (shown.isAtLeft ? left : right);
  const tint = action?.isDanger ? 'danger' : 'accent';
  return (
    <View {...gesture} style={styles.row}>
      {action && (
        <View
          style={[
            styles.behind,
            { backgroundColor: colors[shown.isEnough ? tint : 'inset'] },
            action === end && styles.atEnd,
          ]}
        >
          <Icon name={action.icon} color={shown.isEnough ? 'onAccent' : tint} />
        </View>
      )}
      <Animated.View style={{ backgroundColor: colors.page, transform: [{ translateX: shift }] }}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A browser would otherwise take a sideways swipe for its own Back.
  row: { overflow: 'hidden', touchAction: 'pan-y' },
  behind: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    alignItems: 'flex-start',
    paddingHorizontal: space.xl,
  },
  atEnd: { alignItems: 'flex-end' },
});
