import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';
import { PAN_SLOP, type PanEvent, type PanProps } from './types';

// On Android a Modal is a window of its own, whose touches never reach the app's gesture root.
export { GestureHandlerRootView as PanRoot } from 'react-native-gesture-handler';

function describe(event: PanGestureHandlerEventPayload): PanEvent {
  'worklet';
  return {
    at: { x: event.absoluteX, y: event.absoluteY },
    moved: { x: event.translationX, y: event.translationY },
    downwardSpeed: event.velocityY,
  };
}

/** A view that can be dragged. Once a pan starts, it cancels any press inside. */
export function Pan(props: PanProps): ReactNode {
  const { kind, only, isDisabled, onStart, onMove, onEnd, testID, ...view } = props;
  if (only === 'mouse') return <View {...view} testID={testID} />;

  const pan = Gesture.Pan()
    .enabled(!isDisabled)
    .maxPointers(1)
    .onStart((event) => onStart?.(describe(event)))
    .onUpdate((event) => onMove(describe(event)))
    .onEnd((event, isReleased) => onEnd(describe(event), isReleased));
  if (testID) pan.withTestId(testID);
  if (kind === 'free') pan.minDistance(PAN_SLOP.free);
  else
    pan
      .activeOffsetX([-PAN_SLOP.sideways, PAN_SLOP.sideways])
      .failOffsetY([-PAN_SLOP.acrossSideways, PAN_SLOP.acrossSideways]);
  return (
    <GestureDetector gesture={pan}>
      <View {...view} collapsable={false} />
    </GestureDetector>
  );
}
