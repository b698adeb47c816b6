import { useEffect, useImperativeHandle, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import Animated, {
  Easing,
  makeMutable,
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useFrameCallback,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { CallOnJsThread, CreateShared, Glide, MovingProps, SteeredScrollProps } from './types';

export const createShared: CreateShared = makeMutable;
export const callOnJsThread: CallOnJsThread = scheduleOnRN;

const easing = Easing.out(Easing.cubic);

export const glide: Glide = (value, target, duration, onEnd) => {
  'worklet';
  value.set(
    withTiming(target, { duration, easing }, () => {
      if (onEnd) scheduleOnRN(onEnd);
    }),
  );
};

export function Moving<Value>({ value, styleAt, style, ...view }: MovingProps<Value>): ReactNode {
  const moving = useAnimatedStyle(() => styleAt(value.get()));
  return <Animated.View {...view} style={[style, moving]} />;
}

export function SteeredScrollView(props: SteeredScrollProps): ReactNode {
  const { ref, isSteered, steer, onScroll, ...scrollView } = props;
  const view = useAnimatedRef<Animated.ScrollView>();
  useImperativeHandle(ref, () => view.current as ScrollView);
  const { horizontal } = props;
  const frames = useFrameCallback(() => {
    const offset = steer();
    if (offset !== null) scrollTo(view, horizontal ? offset : 0, horizontal ? 0 : offset, false);
  }, false);
  useEffect(() => frames.setActive(isSteered), [frames, isSteered]);
  return (
    <Animated.ScrollView {...scrollView} ref={view} onScroll={useAnimatedScrollHandler(onScroll)} />
  );
}
