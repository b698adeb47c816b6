// Gestures and animations are written once, as worklets, against these few parts. A phone runs them
// on its UI thread, through Reanimated and Gesture Handler. The web has only one thread, so its
// twins call them as ordinary functions, and the page does not have to load either library.
import type { ReactNode, Ref } from 'react';
import type {
  NativeScrollEvent,
  ScrollView,
  ScrollViewProps,
  ViewProps,
  ViewStyle,
} from 'react-native';

export interface Point {
  x: number;
  y: number;
}

/** A value that worklets and ordinary code can both use, and that changes without a render. */
export interface Shared<Value> {
  get(): Value;
  set(value: Value): void;
}

export type CreateShared = <Value>(initial: Value) => Shared<Value>;

/** Eases a value to `target`. `onEnd` runs on the JS thread, also if something interrupts it. */
export type Glide = (
  value: Shared<number>,
  target: number,
  milliseconds: number,
  onEnd?: () => void,
) => void;

/** How a worklet calls a function that is not one. */
export type CallOnJsThread = <Args extends unknown[]>(
  action: (...args: Args) => void,
  ...args: Args
) => void;

export interface MovingProps<Value> extends ViewProps {
  value: Shared<Value>;
  /** A worklet. */
  styleAt: (value: Value) => Pick<ViewStyle, 'opacity' | 'transform'>;
}

export interface SteeredScrollProps extends Omit<ScrollViewProps, 'onScroll'> {
  ref?: Ref<ScrollView>;
  isSteered: boolean;
  /** A worklet, asked on each frame while `isSteered`: the offset to scroll to, or null to stay. */
  steer: () => number | null;
  /** A worklet. */
  onScroll: (event: NativeScrollEvent) => void;
}

export interface PanEvent {
  /** Where the pointer is in the window. */
  at: Point;
  /** How far it has come. */
  moved: Point;
  /** In points a second. */
  downwardSpeed: number;
}

/** The handlers are worklets. */
export interface PanProps extends Pick<ViewProps, 'style' | 'testID'> {
  /** A sideways pan gives way to a list that scrolls up and down. A free one gives way to nothing. */
  kind: 'sideways' | 'free';
  /** Without it, either one pans. */
  only?: 'finger' | 'mouse';
  isDisabled?: boolean;
  onStart?: (event: PanEvent) => void;
  onMove: (event: PanEvent) => void;
  /** It was not released if the system took the touch away, as for an incoming call. */
  onEnd: (event: PanEvent, isReleased: boolean) => void;
  children: ReactNode;
}

/**
 * How far a pointer goes before it pans. A free pan must start before a scroll view would, which is
 * after 8 points on Android and 10 on iOS.
 */
export const PAN_SLOP = { free: 4, sideways: 12, acrossSideways: 8 } as const;
