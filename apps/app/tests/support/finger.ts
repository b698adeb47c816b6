import { act } from '@testing-library/react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { onUiThread } from '../native/ui-thread';

export interface Finger {
  /** From where it came down. */
  moveBy: (x: number, y: number) => Promise<void>;
  lift: (options?: { downwardSpeed?: number; isCancelled?: boolean }) => Promise<void>;
}

/** Starts a pan at a point of the window. Unlike `fireGestureHandler`, it can pause half-way. */
export async function putFingerOn(testId: string, from = { x: 0, y: 0 }): Promise<Finger> {
  // A render may replace a gesture's handlers while it is under way.
  const gesture = () => getByGestureTestId(testId) as PanGesture;
  const isEnabled = gesture().config.enabled;
  let moved = { x: 0, y: 0 };
  const event = (velocityY = 0) =>
    ({
      absoluteX: from.x + moved.x,
      absoluteY: from.y + moved.y,
      translationX: moved.x,
      translationY: moved.y,
      velocityY,
    }) as never;
  const send = (call: (handlers: PanGesture['handlers']) => void) =>
    act(async () => {
      if (isEnabled) call(onUiThread(gesture().handlers));
      // What a worklet hands to the JS thread arrives a moment later.
      await Promise.resolve();
    });

  await send(({ onStart }) => onStart?.(event()));
  return {
    async moveBy(x, y) {
      moved = { x, y };
      await send(({ onUpdate }) => onUpdate?.(event()));
    },
    async lift({ downwardSpeed, isCancelled } = {}) {
      await send(({ onEnd }) => onEnd?.(event(downwardSpeed), !isCancelled));
    },
  };
}

export async function drag(
  testId: string,
  x: number,
  y: number,
  options?: Parameters<Finger['lift']>[0],
): Promise<void> {
  const finger = await putFingerOn(testId);
  await finger.moveBy(x, y);
  await finger.lift(options);
}
