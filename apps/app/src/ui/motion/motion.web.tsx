import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { ScrollView, View } from 'react-native';
import { Store } from '../store';
import type { CallOnJsThread, CreateShared, Glide, MovingProps, SteeredScrollProps } from './types';

/** What every shared value is on the web. */
type Watchable<Value> = Pick<Store<Value>, 'get' | 'set' | 'subscribe'>;

export const createShared: CreateShared = (initial) => new Store(initial);
export const callOnJsThread: CallOnJsThread = (action, ...args) => action(...args);

const latestGlides = new WeakMap<object, unknown>();

export const glide: Glide = (value, target, duration, onEnd) => {
  const [from, startedAt] = [value.get(), performance.now()];
  let last = from;
  const step = () => {
    if (latestGlides.get(value) !== step || value.get() !== last) return onEnd?.();
    const left = duration && Math.max(0, 1 - (performance.now() - startedAt) / duration);
    last = target + (from - target) * left ** 3;
    value.set(last);
    if (left > 0) requestAnimationFrame(step);
    else onEnd?.();
  };
  latestGlides.set(value, step);
  step();
};

export function Moving<Value>({ value, styleAt, style, ...view }: MovingProps<Value>): ReactNode {
  const { subscribe, get } = value as Watchable<Value>;
  return <View {...view} style={[style, styleAt(useSyncExternalStore(subscribe, get))]} />;
}

export function SteeredScrollView({
  ref,
  isSteered,
  steer,
  onScroll,
  ...props
}: SteeredScrollProps): ReactNode {
  const view = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => view.current as ScrollView);
  const onFrame = useEffectEvent(() => {
    const offset = steer();
    if (offset !== null)
      view.current?.scrollTo({ [props.horizontal ? 'x' : 'y']: offset, animated: false });
  });
  useEffect(() => {
    if (!isSteered) return;
    let frame = requestAnimationFrame(function step() {
      frame = requestAnimationFrame(step);
      onFrame();
    });
    return () => cancelAnimationFrame(frame);
  }, [isSteered]);
  return (
    <ScrollView
      {...props}
      ref={view}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent)}
    />
  );
}
