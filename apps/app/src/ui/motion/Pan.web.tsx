import { useRef, type ReactNode } from 'react';
import { View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import { PAN_SLOP, type PanEvent, type PanProps } from './types';

export { View as PanRoot } from 'react-native';

/** A browser would otherwise scroll under the finger, or take a sideways swipe for its own Back. */
const TOUCH_ACTIONS = {
  sideways: { touchAction: 'pan-y' } as ViewStyle,
  free: { touchAction: 'none' } as ViewStyle,
};
/** A pointer that has rested for this long before it lets go is not flung. */
const RESTING_MS = 100;

const sampleOf = ({ nativeEvent, timeStamp }: GestureResponderEvent) => ({
  x: nativeEvent.pageX,
  y: nativeEvent.pageY,
  time: timeStamp,
});

/** A browser follows the release with a click, which is no press. */
function swallowClick(release: GestureResponderEvent) {
  release.preventDefault();
  const swallow = (click: Event) => click.stopPropagation();
  addEventListener('click', swallow, true);
  setTimeout(() => removeEventListener('click', swallow, true));
}

export function Pan(props: PanProps): ReactNode {
  const { kind, only, isDisabled, onStart, onMove, onEnd, style, ...view } = props;
  const origin = useRef({ x: 0, y: 0, time: 0 });
  const latest = useRef({ y: 0, time: 0, speed: 0 });

  const describe = (event: GestureResponderEvent): PanEvent => {
    const { x, y, time } = sampleOf(event);
    return {
      at: { x, y },
      moved: { x: x - origin.current.x, y: y - origin.current.y },
      downwardSpeed: time - latest.current.time < RESTING_MS ? latest.current.speed : 0,
    };
  };

  return (
    <View
      {...view}
      style={[only !== 'mouse' && TOUCH_ACTIONS[kind], style]}
      onStartShouldSetResponderCapture={(event) => {
        origin.current = sampleOf(event);
        latest.current = { ...origin.current, speed: 0 };
        return false;
      }}
      onMoveShouldSetResponderCapture={(event) => {
        const isMouse = (event.nativeEvent as { type?: string }).type === 'mousemove';
        if (isDisabled || only === (isMouse ? 'finger' : 'mouse')) return false;
        const { x, y } = describe(event).moved;
        return kind === 'free'
          ? Math.hypot(x, y) > PAN_SLOP.free
          : Math.abs(x) > Math.max(PAN_SLOP.sideways, 2 * Math.abs(y));
      }}
      onResponderGrant={(event) => onStart?.(describe(event))}
      onResponderMove={(event) => {
        const { y, time } = sampleOf(event);
        const seconds = Math.max(1, time - latest.current.time) / 1000;
        latest.current = { y, time, speed: (y - latest.current.y) / seconds };
        onMove(describe(event));
      }}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={(event) => onEnd(describe(event), false)}
      onResponderRelease={(event) => {
        swallowClick(event);
        onEnd(describe(event), true);
      }}
    />
  );
}
